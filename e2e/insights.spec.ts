import type { Page } from '@playwright/test';
import type { ContentItem, FeedPage, InsightPage, SavedInsight } from '../src/services/api/types';
import {
  createUser,
  expect,
  getButton,
  goOffline,
  goOnline,
  launchApp,
  openTab,
  publishJob,
  publishTopic,
  relaunchApp,
  sendBackOfficeRequest,
  swipe,
  test,
  type User,
} from './support';
import { dismissCards, fetchCards, getTitle, getTopCard } from './support/deck';
import {
  getHeading,
  getVideoState,
  openSavedInsights,
  openSegment,
  publishBlogPost,
  publishInterview,
  publishNewsArticle,
  searchInsights,
  waitForVideoPosition,
} from './support/insights';

const ITEM_TYPES = ['job', 'interview', 'blog', 'news'] as const;

/** Returns an element that only this type's detail screen has. */
function getDetailElement(page: Page, itemType: ContentItem['itemType']) {
  return {
    job: getButton(page, /^Apply/),
    interview: getButton(page, 'Play'),
    blog: page.getByTestId('reader').getByText(/\d{4} · \d+\smin\sread/),
    news: getButton(page, 'Open at source'),
  }[itemType];
}

async function expectDetailScreen(page: Page, content: ContentItem) {
  await expect(getHeading(page, getTitle(content)).first()).toBeVisible();
  await expect(getDetailElement(page, content.itemType)).toBeVisible();
}

async function fetchSavedIds(user: User) {
  const { items } = await user.sendRequest<{ items: SavedInsight[] }>('GET', '/saved-insights');
  return items.map(({ itemId }) => itemId);
}

test('acceptance 11: a search for "negotiation" finds interviews, blog posts and news, and no jobs', async ({
  page,
  user,
}) => {
  const job = await publishJob({ title: 'Contract Negotiation Trainee' });
  await launchApp(page, user);
  await openTab(page, 'Insights');

  await searchInsights(page, 'negotiation');

  const results = page.getByTestId('insight-results');
  await expect(results.getByText('How to negotiate your first offer')).toBeVisible();
  await expect(results.getByText('Negotiating my first salary took eleven minutes')).toBeVisible();
  await expect(
    results.getByText('Only one graduate in three tries to negotiate a first offer'),
  ).toBeVisible();
  await expect(results.getByText(job.title)).toHaveCount(0);
  await expect(results.getByTestId(/^job-card-/)).toHaveCount(0);
});

test('an offline search says so, and runs when the connection returns', async ({ page, user }) => {
  await launchApp(page, user);
  await openTab(page, 'Insights');
  await goOffline(page);

  await searchInsights(page, 'bakery');
  await expect(getHeading(page, "You're offline")).toBeVisible();
  await goOnline(page);

  await expect(
    page.getByTestId('insight-results').getByText('What I look for in a first hire'),
  ).toBeVisible();
});

test('a video plays, and resumes from Continue watching after a restart', async ({ page, user }) => {
  await launchApp(page, user, { path: '/interviews/first-hire' });
  await getButton(page, 'Play').tap();
  await expect(getButton(page, /^Current line, 0:(?!00)/)).toBeVisible({ timeout: 45_000 });
  expect((await getVideoState(page)).frameCount).toBeGreaterThan(1);
  await getButton(page, 'Back').tap();

  await relaunchApp(page);
  await openTab(page, 'Insights');
  await getButton(page, /Continue watching/).tap();

  await expect.poll(async () => (await getVideoState(page)).firstPlayedSec).toBeGreaterThanOrEqual(6);
});

test('a transcript line plays the video from its time', async ({ page, user }) => {
  await launchApp(page, user, { path: '/interviews/first-hire' });

  await getButton(page, /^0:12 One candidate/).tap();

  await waitForVideoPosition(page, 13);
  expect((await getVideoState(page)).firstPlayedSec).toBeCloseTo(12.8, 0);
});

test('the video pauses when a related item opens', async ({ page, user }) => {
  await launchApp(page, user, { path: '/interviews/first-hire' });
  await getButton(page, 'Play').tap();
  await waitForVideoPosition(page, 0);

  await page
    .getByTestId(/^insight-row-/)
    .getByRole('button')
    .first()
    .tap();

  await expect.poll(async () => (await getVideoState(page)).isPaused).toBe(true);
});

test('every card type in the deck opens its detail screen', async ({ page, user }) => {
  const cards = await fetchCards(user);
  const firstCards = cards.filter((card, index) => card.itemType !== cards[index - 1]?.itemType);
  const otherCards = cards.filter((card) => !firstCards.includes(card));
  await dismissCards(user, otherCards);
  expect(firstCards.map(({ itemType }) => itemType)).toEqual(ITEM_TYPES);
  await launchApp(page, user);

  for (const card of firstCards) {
    await getTopCard(page).getByText(getTitle(card)).tap();
    await expectDetailScreen(page, card);
    await getButton(page, 'Back').tap();
    await getButton(page, 'Skip').tap();
  }
});

test('every row type in the feed opens its detail screen', async ({ page }) => {
  // Five matching topics outscore every other item, whatever its age.
  const topics = (await Promise.all(Array.from({ length: 5 }, () => publishTopic()))).map(({ id }) => id);
  await Promise.all(
    [publishJob, publishInterview, publishBlogPost, publishNewsArticle].map((publishItem) =>
      publishItem({ topics }),
    ),
  );
  const user = await createUser({ topics });
  const firstItems = (await user.sendRequest<FeedPage>('GET', '/feed')).items.slice(0, ITEM_TYPES.length);
  expect(new Set(firstItems.map(({ itemType }) => itemType))).toEqual(new Set(ITEM_TYPES));
  await launchApp(page, user);
  await page.getByRole('tab', { name: 'Feed' }).tap();

  for (const feedItem of firstItems) {
    await page.getByTestId('feed-list').getByText(getTitle(feedItem), { exact: true }).first().tap();
    await expectDetailScreen(page, feedItem);
    await getButton(page, 'Back').tap();
  }
});

test('a right swipe in News swipe mode saves the article', async ({ page, user }) => {
  const [article] = (await user.sendRequest<InsightPage>('GET', '/insights?segment=news')).items;
  await launchApp(page, user);
  await openTab(page, 'Insights');
  await openSegment(page, 'News');
  await getButton(page, /^Swipe mode/).tap();

  await swipe(getTopCard(page).filter({ hasText: getTitle(article) }), 'right');

  await expect.poll(() => fetchSavedIds(user)).toEqual([article.itemId]);
});

test('a post that is withdrawn after it was saved is no longer available', async ({ page, user }) => {
  const post = await publishBlogPost();
  await launchApp(page, user, { path: `/blog-posts/${post.id}` });
  await getButton(page, `Save ${post.title}`).tap();
  await expect.poll(() => fetchSavedIds(user)).toEqual([post.id]);

  await sendBackOfficeRequest('DELETE', `/back-office/blog-posts/${post.id}`);
  await relaunchApp(page);
  await openTab(page, 'Saved');
  await openSavedInsights(page);
  await getButton(page, /^No longer available/).tap();

  await expect(getHeading(page, 'This post is no longer available')).toBeVisible();
});
