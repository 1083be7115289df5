import { screen } from '@testing-library/react-native';

import type { SavedInsight } from '../../src/services/api/types';
import {
  advanceTime,
  buildBlogItem,
  buildInterviewItem,
  buildNewsItem,
  buildSavedInsight,
  device,
  flushUpdates,
  openTab,
  pressButton,
  pressText,
  renderApp,
} from '../support';
import { dragAndRelease } from '../support/cardStack';
import { openSegment } from './support';

async function openSavedInsights() {
  await openTab('Saved');
  await openSegment('Insights');
}

async function renderSavedInsights(savedInsights: SavedInsight[]) {
  const app = await renderApp({ data: { savedInsights } });
  await openSavedInsights();
  return app;
}

test.each([
  ['interviews', buildInterviewItem({ title: 'Good advice' })],
  ['blog-posts', buildBlogItem({ title: 'Good advice' })],
  ['news-articles', buildNewsItem({ headline: 'Good advice' })],
])('the heart on %s/:id adds the item to Saved', async (collection, insight) => {
  await renderApp({ data: { insights: [insight] }, path: `${collection}/${insight.itemId}` });

  await pressButton('Save Good advice');
  await pressButton('Back');
  await openSavedInsights();

  expect(screen.getByText('Good advice')).toBeOnTheScreen();
});

test('a save made offline reaches the server after reconnection', async () => {
  const post = buildBlogItem({ title: 'Good advice' });
  const { api } = await renderApp({ data: { insights: [post] }, path: `blog-posts/${post.itemId}` });
  device.setOnline(false);
  await pressButton('Save Good advice');

  device.setOnline(true);
  await flushUpdates();

  expect(api.data.savedInsights).toMatchObject([{ itemId: post.itemId }]);
});

test('a left swipe removes a saved row', async () => {
  const savedInsight = buildSavedInsight();
  const { api } = await renderSavedInsights([savedInsight]);

  await dragAndRelease(`saved-insight-drag-${savedInsight.itemId}`, { translationX: -200 });
  await advanceTime(1000);

  expect(api.data.savedInsights).toEqual([]);
});

test('the empty list links to the Insights tab', async () => {
  await renderSavedInsights([]);

  await pressButton('Browse insights');

  expect(screen.getByLabelText('Search insights')).toBeOnTheScreen();
});

describe('a withdrawn article', () => {
  const savedInsights = [buildSavedInsight(buildNewsItem(), { isWithdrawn: true })];

  test('opens as no longer available, without its source', async () => {
    await renderSavedInsights(savedInsights);

    await pressText('No longer available');

    expect(screen.getByText('This article is no longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Open at source')).toBeNull();
  });

  test('can be removed from its screen', async () => {
    const { api } = await renderSavedInsights(savedInsights);
    await pressText('No longer available');

    await pressButton('Remove from Saved');

    expect(api.data.savedInsights).toEqual([]);
  });
});
