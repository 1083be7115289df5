import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import {
  buildBlogItem,
  buildDeck,
  buildDeckCard,
  buildNewsItem,
  buildProblem,
  device,
  flushUpdates,
  type Handlers,
  pressButton,
  pressText,
  renderApp,
} from '../support';
import { openSegment, renderInsightsTab } from './support';

const post = buildBlogItem({
  title: 'My one-page CV',
  authorName: 'Priya Nair',
  publishedAt: '2026-03-12T11:00:00',
  readingTimeMin: 4,
  body: 'Read [the guide](https://example.com/guide) or [call me](tel:123).',
});
const article = buildNewsItem({
  summary: 'Intakes grow.',
  sourceName: 'Campus Ledger',
  sourceUrl: 'https://news.example.com/hiring',
});
const data = { insights: [post, article] };

describe('a blog post', () => {
  const path = `blog-posts/${post.itemId}`;
  const listedPost = { ...post, item: { ...post.item, body: undefined } };
  const handlers: Handlers = {
    'GET /insights': ({ query }) => ({
      items: query.segment === 'blog' ? [listedPost] : [],
      nextCursor: null,
    }),
  };

  test('shows its title, author, date and reading time before its body arrives', async () => {
    const { api } = await renderInsightsTab({ data, handlers });
    await openSegment('Blog');
    api.delayResponses('GET /blog-posts/{id}');

    await pressText('My one-page CV');

    expect(screen.getByRole('heading', { name: 'My one-page CV' })).toBeOnTheScreen();
    expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
    expect(screen.getByText('12 Mar 2026 · 4 min read')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading the post')).toBeOnTheScreen();
  });

  test('opens only its web links', async () => {
    await renderApp({ data, path });

    await pressText('call me');
    await pressText('the guide');

    expect(jest.mocked(openBrowserAsync).mock.calls).toEqual([['https://example.com/guide']]);
  });

  test('loads its body on Retry after a server error', async () => {
    const { api } = await renderInsightsTab({
      data,
      handlers: { ...handlers, 'GET /blog-posts/{id}': () => buildProblem(500) },
    });
    await openSegment('Blog');
    await pressText('My one-page CV');
    api.resetHandler('GET /blog-posts/{id}');

    await pressButton('Retry');

    expect(await screen.findByText('the guide')).toBeOnTheScreen();
  });

  test('that was opened offline loads on reconnection', async () => {
    await renderInsightsTab({ data, handlers });
    await openSegment('Blog');
    device.setOnline(false);
    await pressText('My one-page CV');
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();

    device.setOnline(true);

    expect(await screen.findByText('the guide')).toBeOnTheScreen();
  });

  test('on an unopened deck card is readable offline', async () => {
    await renderApp({ data: { deck: buildDeck([buildDeckCard(post)]) } });
    device.setOnline(false);

    await pressText('My one-page CV');

    expect(await screen.findByText('the guide')).toBeOnTheScreen();
  });

  test('disappears while a deep link loads another post', async () => {
    const { api } = await renderApp({ data, path });
    api.delayResponses('GET /blog-posts/{id}');

    device.openUrl('com.graddeck.app://blog-posts/another-post');
    await flushUpdates();

    expect(screen.queryByText('My one-page CV')).toBeNull();
  });
});

describe('a news article', () => {
  const path = `news-articles/${article.itemId}`;

  test('shows its headline, source and summary', async () => {
    await renderApp({ data, path });

    expect(screen.getByRole('heading', { name: article.item.headline })).toBeOnTheScreen();
    expect(screen.getByText('Campus Ledger')).toBeOnTheScreen();
    expect(screen.getByText('Intakes grow.')).toBeOnTheScreen();
  });

  test('opens at its source', async () => {
    await renderApp({ data, path });

    await pressButton('Open at source');

    expect(openBrowserAsync).toHaveBeenLastCalledWith('https://news.example.com/hiring');
  });

  test('reports a browser that fails to open', async () => {
    await renderApp({ data, path });
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity found'));

    await pressButton('Open at source');

    expect(await screen.findByText('We couldn’t open this page in a browser.')).toBeOnTheScreen();
  });
});
