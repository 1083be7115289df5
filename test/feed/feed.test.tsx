import { screen } from '@testing-library/react-native';

import {
  buildBlogItem,
  buildFeedItem,
  buildJobItem,
  buildProblem,
  device,
  pressButton,
  pressElement,
  pullToRefresh,
  renderApp,
  type RenderAppOptions,
  scrollToEnd,
} from '../support';

function openFeed() {
  return pressElement(screen.getByRole('tab', { name: 'Feed' }));
}

async function renderFeed(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openFeed();
  return app;
}

function toggleNearMe() {
  return pressElement(screen.getByRole('checkbox', { name: 'Near me' }));
}

test('the feed is not requested until it is opened', async () => {
  const { api } = await renderApp();

  expect(api.getRequests('GET /feed')).toEqual([]);
});

test('job and insight rows each show their reason', async () => {
  const feed = [
    buildFeedItem(buildJobItem(), { reason: 'Matches Finance and London' }),
    buildFeedItem(buildBlogItem(), { reason: 'Matches Consulting' }),
  ];

  await renderFeed({ data: { feed } });

  expect(screen.getByText('Matches Finance and London')).toBeOnTheScreen();
  expect(screen.getByText('Matches Consulting')).toBeOnTheScreen();
});

test('scrolling to the end appends the next page', async () => {
  const feed = Array.from({ length: 25 }, () => buildFeedItem());
  await renderFeed({ data: { feed } });
  expect(screen.getByTestId('feed-list').props.data).toHaveLength(20);

  await scrollToEnd('feed-list');

  expect(screen.getByTestId('feed-list').props.data).toEqual(feed);
});

test('pull-to-refresh shows new items', async () => {
  const { api } = await renderFeed({ data: { feed: [buildFeedItem()] } });
  api.data.feed.unshift(buildFeedItem(buildJobItem({ title: 'New job' })));

  await pullToRefresh('feed-list');

  expect(await screen.findByText('New job')).toBeOnTheScreen();
});

test('"Near me" filters the request', async () => {
  const { api } = await renderFeed();

  await toggleNearMe();

  expect(api.getRequests('GET /feed').map(({ query }) => query.nearMe)).toEqual(['false', 'true']);
});

test('"Near me" is remembered after a relaunch', async () => {
  const { api, relaunchApp } = await renderFeed();
  await toggleNearMe();

  await relaunchApp();
  await openFeed();

  expect(screen.getByRole('checkbox', { name: 'Near me' })).toBeChecked();
  expect(api.getRequests('GET /feed').map(({ query }) => query.nearMe)).toEqual(['false', 'true', 'true']);
});

test('an empty "Near me" feed offers every location', async () => {
  await renderFeed();
  await toggleNearMe();

  await pressButton('Show all locations');

  expect(await screen.findByText('Nothing in your feed yet')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked();
});

test('a server error is not shown as an empty feed', async () => {
  await renderFeed({ handlers: { 'GET /feed': () => buildProblem(500) } });

  expect(await screen.findByText('We couldn’t load your feed')).toBeOnTheScreen();
});

test('a feed opened offline loads on reconnection', async () => {
  await renderApp({ data: { feed: [buildFeedItem(buildJobItem({ title: 'Feed job' }))] } });
  device.setOnline(false);
  await openFeed();
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  device.setOnline(true);

  expect(await screen.findByText('Feed job')).toBeOnTheScreen();
});
