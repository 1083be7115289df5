import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBlogItem,
  buildInterviewItem,
  buildNewsItem,
  buildProblem,
  openTab,
  pressButton,
  pressText,
  renderApp,
  scrollToEnd,
  selectOption,
} from '../support';
import { openSegment, renderInsightsTab } from './support';

const insights = [
  buildInterviewItem({ title: 'Leading a team' }),
  buildBlogItem({ title: 'My one-page CV', category: 'cv-tips' }),
  buildBlogItem({ title: 'My first week', category: 'first-job' }),
  buildNewsItem({ headline: 'Hiring rises' }),
];

function getVisibleTitles() {
  return screen.queryAllByText(/^(Leading a team|My .*|Hiring rises)$/).map(({ props }) => props.children);
}

test.each([
  ['Interviews', ['Leading a team']],
  ['Blog', ['My one-page CV', 'My first week']],
  ['News', ['Hiring rises']],
])('the %s segment lists only its own type', async (segment, expectedTitles) => {
  await renderInsightsTab({ data: { insights } });

  await openSegment(segment);

  expect(getVisibleTitles()).toEqual(expectedTitles);
});

test('a category chip narrows the blog', async () => {
  await renderInsightsTab({ data: { insights } });
  await openSegment('Blog');

  await selectOption('First job');

  expect(getVisibleTitles()).toEqual(['My first week']);
});

test('CV tips opens from Profile and lists only that category', async () => {
  await renderApp({ data: { insights } });
  await openTab('Profile');

  await pressText('CV tips');

  expect(getVisibleTitles()).toEqual(['My one-page CV']);
});

test('the end of a list requests the next page', async () => {
  const { api } = await renderInsightsTab({
    data: { insights: Array.from({ length: 21 }, () => buildInterviewItem()) },
  });

  await scrollToEnd('insight-list');

  expect(api.getRequests('GET /insights').at(-1)?.query).toEqual({ segment: 'interviews', cursor: '20' });
});

test('a segment without items shows its empty state', async () => {
  await renderInsightsTab();

  expect(screen.getByText('No interviews yet')).toBeOnTheScreen();
});

test('Retry reloads the posts and their categories after a server error', async () => {
  const handlers = {
    'GET /insights': () => buildProblem(500),
    'GET /blog-categories': () => buildProblem(500),
  };
  const { api } = await renderInsightsTab({ data: { insights }, handlers });
  await openSegment('Blog');
  api.resetHandler('GET /insights');
  api.resetHandler('GET /blog-categories');

  await pressButton('Retry');

  expect(await screen.findByText('My first week')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'CV tips' })).toBeOnTheScreen();
});

test('a double tap on a row opens one screen', async () => {
  await renderInsightsTab({ data: { insights } });
  await openSegment('Blog');
  const row = screen.getByText('My first week');

  fireEvent.press(row);
  fireEvent.press(row);
  await pressButton('Back');

  expect(screen.getByLabelText('Search insights')).toBeOnTheScreen();
});
