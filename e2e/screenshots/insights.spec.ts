import {
  captureScreen,
  generateUniqueWord,
  getApiUrl,
  getButton,
  goOffline,
  launchApp,
  openTab,
  relaunchApp,
  sendBackOfficeRequest,
  setAppState,
  test,
} from '../support';
import {
  getHeading,
  openSavedInsights,
  openSegment,
  publishBlogPost,
  publishInterview,
  publishNewsArticle,
  searchInsights,
  waitForVideoPosition,
} from '../support/insights';

const LONG_TITLE = 'What nobody tells you about moving between countries, industries and careers '
  .repeat(4)
  .slice(0, 249);
const LONG_NAME = 'Maximiliana Oluwadamilola Featherstonehaugh-Wolfeschlegelsen';

test('Insights: segments', async ({ page, user }) => {
  await launchApp(page, user);
  await openTab(page, 'Insights');
  await getHeading(page, 'More interviews').waitFor();
  await captureScreen(page, 'insights/interviews');
  await openSegment(page, 'Blog');
  await getButton(page, /min\sread/)
    .first()
    .waitFor();
  await captureScreen(page, 'insights/blog');
  await openSegment(page, 'News');
  await getButton(page, /Early Career Courier/)
    .first()
    .waitFor();
  await captureScreen(page, 'insights/news');
});

test('Insights: search and swipe mode', async ({ page, user }) => {
  await launchApp(page, user);
  await openTab(page, 'Insights');
  await searchInsights(page, 'zeppelin');
  await getHeading(page, 'No matches').waitFor();
  await captureScreen(page, 'insights/no-matches');
  await searchInsights(page, 'negotiation');
  await page.getByTestId('insight-row-blog').first().waitFor();
  await captureScreen(page, 'insights/search');
  await searchInsights(page, 'negotiation survey');
  await openSegment(page, 'News');
  await page
    .getByTestId('insight-results')
    .getByTestId(/^insight-row-/)
    .nth(1)
    .waitFor({ state: 'detached' });
  await getButton(page, /^Swipe mode/).tap();
  await getButton(page, 'Skip').waitFor();
  await captureScreen(page, 'insights/swipe');
  await getButton(page, 'Save').tap();
  await getHeading(page, 'You’re all caught up').waitFor();
  await captureScreen(page, 'insights/swipe-end');
});

test('Insights: loading, errors and offline', async ({ page, user }) => {
  await page.route(/\/insights\?segment=interviews/, () => {});
  await launchApp(page, user);
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights/loading');
  await openSegment(page, 'Blog');
  await getButton(page, /min\sread/)
    .first()
    .waitFor();
  await user.setFaults({ serverErrorPath: '/insights' });
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await page.getByText('We couldn’t refresh posts').waitFor();
  await captureScreen(page, 'insights/retry-banner');
  await openSegment(page, 'News');
  await getHeading(page, 'We couldn’t load headlines').waitFor();
  await captureScreen(page, 'insights/error');
  await goOffline(page);
  await searchInsights(page, 'negotiation');
  await page.getByRole('tab', { name: 'All' }).waitFor();
  await getHeading(page, "You're offline").waitFor();
  await captureScreen(page, 'insights/offline');
});

test('Swipe mode: loading and error', async ({ page, user }) => {
  await page.route(/\/insights\?segment=news/, () => {});
  await launchApp(page, user);
  await openTab(page, 'Insights');
  await openSegment(page, 'News');
  await getButton(page, /^Swipe mode/).tap();
  await page.getByLabel('Loading headlines').waitFor();
  await captureScreen(page, 'insights/swipe-loading');

  // The unanswered request times out.
  await getHeading(page, 'We couldn’t load headlines').waitFor();
  await captureScreen(page, 'insights/swipe-error');
});

test('Interview: playback', async ({ page, user }) => {
  await launchApp(page, user, { path: '/interviews/first-hire' });
  await getHeading(page, 'Transcript').waitFor();
  await captureScreen(page, 'insights/player-poster');
  await getButton(page, /^0:12/).tap();
  await waitForVideoPosition(page, 14);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await captureScreen(page, 'insights/player-transcript', getButton(page, /^Current line/));
  await getButton(page, 'Back').tap();
  await openTab(page, 'Insights');
  await getHeading(page, 'Latest interviews').waitFor();
  await captureScreen(page, 'insights/continue-watching');
  await getButton(page, /How to negotiate/).tap();
  await getButton(page, /^0:10/).tap();
  await waitForVideoPosition(page, 12);
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'insights/continue-watching-two');
});

test('Interview: buffering, failure and offline', async ({ page, user }) => {
  await launchApp(page, user, { path: '/interviews/negotiate-first-offer' });
  let abortVideoRequest = async () => {};
  await page.route(/\.mp4$/, (route) => void (abortVideoRequest = () => route.abort()));
  await getButton(page, 'Play').tap();
  await captureScreen(page, 'insights/player-buffering');
  await abortVideoRequest();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'insights/player-failure');
  await goOffline(page);
  await captureScreen(page, 'insights/player-offline');
});

test('Reader: CV tips, a post and an article', async ({ page, user }) => {
  await launchApp(page, user, { path: '/blog-posts/cv-bullet-points' });
  await getHeading(page, 'Related').waitFor();
  await captureScreen(page, 'insights/reader');
  await page.getByTestId('reader').evaluate((reader) => void (reader.scrollTop = 900));
  await captureScreen(page, 'insights/reader-body');
  await relaunchApp(page, '/news-articles/banks-bring-summer-internship-deadlines-forward-again');
  await getHeading(page, 'Related').waitFor();
  await captureScreen(page, 'insights/article');
  await getButton(page, 'Back').tap();
  await openTab(page, 'Profile');
  await getButton(page, /^CV tips/).tap();
  await getButton(page, /min\sread/)
    .first()
    .waitFor();
  await captureScreen(page, 'insights/cv-tips');
});

test('Reader: loading and offline', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/blog-posts/one-page-cv`, () => {});
  await launchApp(page, user, { path: '/blog-posts/one-page-cv' });
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, 'insights/reader-loading');
  await getButton(page, 'Back').tap();
  await openTab(page, 'Insights');
  await searchInsights(page, 'negotiation');
  const row = page.getByText('Negotiating my first salary');
  await row.waitFor();
  await goOffline(page);
  await row.tap();
  await page.getByText('This post will load when you reconnect.').waitFor();
  await captureScreen(page, 'insights/reader-offline');
});

test('Saved insights: empty, content and withdrawn', async ({ page, user }) => {
  const post = await publishBlogPost({ title: 'Five things I learnt at a careers fair' });
  await launchApp(page, user);
  await openTab(page, 'Saved');
  await openSavedInsights(page);
  await getHeading(page, 'Keep good advice here').waitFor();
  await captureScreen(page, 'insights/saved-empty');
  for (const path of ['blog/one-page-cv', `blog/${post.id}`, 'interview/first-hire']) {
    await user.sendRequest('PUT', `/saved-insights/${path}`, {});
  }
  await sendBackOfficeRequest('DELETE', `/back-office/blog-posts/${post.id}`);
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await getButton(page, /^No longer available/).waitFor();
  await captureScreen(page, 'insights/saved');
  await getButton(page, /^No longer available/).tap();
  await getButton(page, 'Remove from Saved').waitFor();
  await captureScreen(page, 'insights/withdrawn');
});

test('Insights: long text, CJK text and broken images', async ({ page, user }) => {
  const word = generateUniqueWord();
  const imageUrl = `${getApiUrl()}/dev/media/missing.webp`;
  const title = `${word} ${LONG_TITLE}`;
  const transcript = Array.from({ length: 20 }, (_, index) => ({
    startSec: index,
    text: '最初の面接で私が必ず聞くことがあります。',
  }));
  await publishInterview({
    title,
    leaderName: LONG_NAME,
    leaderRole: 'Global Head of Early Careers and Emerging Talent',
    thumbnailUrl: imageUrl,
    transcript,
  });
  await publishBlogPost({ title, authorName: LONG_NAME, imageUrl });
  await publishNewsArticle({
    headline: `${word} 新卒採用、大手企業の初任給が三年連続で上昇`,
    sourceName: '東京キャリア新聞',
    imageUrl,
  });
  await launchApp(page, user);
  await openTab(page, 'Insights');
  await searchInsights(page, word);
  await page.getByTestId('insight-row-news').waitFor();
  await captureScreen(page, 'insights/long-text-rows');
  for (const itemType of ['interview', 'blog']) {
    await page.getByTestId(`insight-row-${itemType}`).getByRole('button').first().tap();
    await captureScreen(page, `insights/long-text-${itemType}`);
    await getButton(page, 'Back').tap();
  }
});
