import { screen } from '@testing-library/react-native';

import {
  buildNewsItem,
  buildProblem,
  buildSavedInsight,
  pressButton,
  pressText,
  type ServerData,
} from '../support';
import { getTopCard, swipeTopCard } from '../support/cardStack';
import { openSegment, renderInsightsTab, searchInsights } from './support';

const articles = Array.from({ length: 21 }, (_, index) => buildNewsItem({ headline: `Story ${index}.` }));

async function openSwipeMode(data: Partial<ServerData> = { insights: articles.slice(0, 2) }) {
  const app = await renderInsightsTab({ data });
  await openSegment('News');
  await pressText('Swipe mode');
  return app;
}

test('a right swipe saves the article, and a left swipe does not', async () => {
  const { api } = await openSwipeMode();

  await swipeTopCard('left');
  await swipeTopCard('right');

  expect(api.data.savedInsights).toMatchObject([{ itemId: articles[1].itemId }]);
});

test('Undo restores the card and reverses its save', async () => {
  const { api } = await openSwipeMode();
  await swipeTopCard('right');

  await pressButton('Undo last swipe');

  expect(getTopCard()).toHaveTextContent(/Story 0\./);
  expect(api.data.savedInsights).toEqual([]);
});

test('an article that is already saved has no card', async () => {
  await openSwipeMode({ insights: articles, savedInsights: [buildSavedInsight(articles[0])] });

  expect(getTopCard()).toHaveTextContent(/Story 1\./);
});

test('a press opens the article', async () => {
  await openSwipeMode();

  await pressText('Story 0.');

  expect(screen.getByText('Open at source')).toBeOnTheScreen();
});

test('the end state counts the saved articles', async () => {
  await openSwipeMode();

  await swipeTopCard('right');
  await swipeTopCard('left');

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  expect(screen.getByText('You added 1 article to Saved.')).toBeOnTheScreen();
});

test('during a search, the stack has only the matching articles', async () => {
  await renderInsightsTab({ data: { insights: articles } });
  await searchInsights('Story 7');
  await openSegment('News');

  await pressText('Swipe mode');

  expect(getTopCard()).toHaveTextContent(/Story 7\./);
});

describe('with one card left on the first page', () => {
  const data = {
    insights: articles,
    savedInsights: articles.slice(0, 19).map((article) => buildSavedInsight(article)),
  };

  test('the stack continues with the next page', async () => {
    await openSwipeMode(data);

    await swipeTopCard('left');

    expect(getTopCard()).toHaveTextContent(/Story 20\./);
  });

  test('Retry loads a next page that failed', async () => {
    const { api } = await renderInsightsTab({ data });
    await openSegment('News');
    api.setHandler('GET /insights', () => buildProblem(500));
    await pressText('Swipe mode');
    await swipeTopCard('left');
    api.resetHandler('GET /insights');

    await pressButton('Retry');

    expect(await screen.findByText('Story 20.')).toBeOnTheScreen();
  });
});
