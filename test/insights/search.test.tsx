import { screen } from '@testing-library/react-native';

import {
  buildBlogItem,
  buildInterviewItem,
  buildJobSummary,
  buildNewsItem,
  device,
  pressButton,
} from '../support';
import { openSegment, renderInsightsTab, searchInsights } from './support';

const insights = [
  buildInterviewItem({ title: 'Negotiation for beginners' }),
  buildBlogItem({ title: 'My salary negotiation' }),
  buildNewsItem({ headline: 'Negotiation pays off' }),
];

function getResultTypes() {
  return screen
    .queryAllByTestId(/^insight-row-/)
    .map(({ props }) => props.testID.replace('insight-row-', ''));
}

test('acceptance 11: a search for "negotiation" finds interviews, blog posts and news, and no jobs', async () => {
  const jobs = [buildJobSummary({ title: 'Negotiation Analyst' })];
  const { api } = await renderInsightsTab({ data: { insights, jobs } });

  await searchInsights('negotiation');

  expect(getResultTypes()).toEqual(['interview', 'blog', 'news']);
  expect(screen.queryByText('Negotiation Analyst')).toBeNull();
  expect(api.getRequests('GET /jobs')).toEqual([]);
});

test('a segment narrows the results', async () => {
  await renderInsightsTab({ data: { insights } });
  await searchInsights('negotiation');

  await openSegment('Blog');

  expect(getResultTypes()).toEqual(['blog']);
});

test('clearing the query removes All and restores the earlier segment', async () => {
  await renderInsightsTab({ data: { insights } });
  await openSegment('News');
  await searchInsights('negotiation');

  await searchInsights('  ');

  expect(screen.queryByRole('tab', { name: 'All' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'News' })).toBeSelected();
});

test('a new search starts in All', async () => {
  await renderInsightsTab({ data: { insights } });
  await searchInsights('negotiation');
  await openSegment('Blog');
  await searchInsights('');

  await searchInsights('pays');

  expect(screen.getByRole('tab', { name: 'All' })).toBeSelected();
});

test('the query is trimmed', async () => {
  const { api } = await renderInsightsTab();

  await searchInsights('  salary ');

  expect(api.getRequests('GET /insights').at(-1)?.query).toEqual({ q: 'salary' });
});

test('the previous results stay while a changed query loads', async () => {
  const { api } = await renderInsightsTab({ data: { insights } });
  await searchInsights('salary');
  api.delayResponses('GET /insights');

  await searchInsights('pays');

  expect(getResultTypes()).toEqual(['blog']);
});

test('a segment without matches offers to search all insights', async () => {
  await renderInsightsTab({ data: { insights } });
  await searchInsights('salary');
  await openSegment('News');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressButton('Search all insights');

  expect(getResultTypes()).toEqual(['blog']);
});

test('an offline search replaces the previous results with "You\'re offline"', async () => {
  await renderInsightsTab({ data: { insights } });
  await searchInsights('salary');
  device.setOnline(false);

  await searchInsights('pays');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getResultTypes()).toEqual([]);
});
