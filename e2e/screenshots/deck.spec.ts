import {
  captureScreen,
  createUser,
  expect,
  getApiUrl,
  getButton,
  getDateFromNow,
  goOffline,
  launchApp,
  publishItems,
  publishJob,
  publishTopic,
  relaunchApp,
  startTouch,
  test,
} from '../support';
import { fetchCards, getTopCard } from '../support/deck';

test('each card type, then the end of the deck', async ({ page, user }) => {
  const cards = await fetchCards(user);
  await launchApp(page, user);

  for (const [index, { itemType }] of cards.entries()) {
    await expect(page.getByText(`${index}/20`, { exact: true })).toBeVisible();
    const isFirstOfType = itemType !== cards[index - 1]?.itemType;
    if (isFirstOfType) await captureScreen(page, `deck/${itemType}`);
    await getButton(page, isFirstOfType ? 'Save' : 'Skip').tap();
  }
  await expect(page.getByText("You're done for today")).toBeVisible();
  await captureScreen(page, 'deck/done');
});

test('a card held in each direction', async ({ page, user }) => {
  await launchApp(page, user);

  for (const direction of ['right', 'left'] as const) {
    const touch = await startTouch(getTopCard(page));
    await touch.drag(direction, 130);
    await captureScreen(page, `deck/drag-${direction}`);
    await touch.release();
    await relaunchApp(page);
  }
});

test('long text and a broken image, offline', async ({ page }) => {
  const topic = await publishTopic('International Development and Trade');
  const job = await publishJob({
    title: '夏季実習エンジニア Graduate Programme in Quantitative Research and Risk, '
      .repeat(5)
      .slice(0, 260),
    company: 'Worldwide Infrastructure and Renewable Energy Partners',
    location: 'London, United Kingdom; Paris; Berlin; Madrid; Rome; Dublin; Lisbon; Vienna; Oslo; Tokyo',
    topics: [topic.id],
    deadline: getDateFromNow(3),
    salary: { minimum: 38250, maximum: 42750, currency: 'GBP', period: 'year' },
    workMode: 'hybrid',
    visaSponsorship: true,
  });
  const brokenUrl = `${getApiUrl()}/health`;
  await publishItems('companies', [
    { id: job.companyId, name: job.company, logoUrl: brokenUrl, coverImageUrl: brokenUrl },
  ]);
  await launchApp(page, await createUser({ displayName: 'Maximiliana-'.repeat(5), topics: [topic.id] }));
  await expect(getTopCard(page)).toContainText('夏季実習');
  await captureScreen(page, 'deck/long-text');

  await goOffline(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'deck/offline');
});

test('errors', async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/deck' });
  await launchApp(page, user);
  await expect(page.getByText('We couldn’t load your deck')).toBeVisible();
  await captureScreen(page, 'deck/error');

  await user.setFaults({ serverErrorPath: null });
  await getButton(page, 'Retry').tap();
  await page.waitForFunction(() => localStorage.getItem('persist:deck')?.includes('cards'));
  await user.setFaults({ serverErrorPath: '/deck' });
  await relaunchApp(page);
  await expect(page.getByText('We couldn’t refresh your deck')).toBeVisible();
  await captureScreen(page, 'deck/retry-banner');
});

test('loading', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/{deck,feed*}`, () => {});
  await launchApp(page, user);
  await expect(page.getByLabel('Loading your deck')).toBeVisible();
  await captureScreen(page, 'deck/loading');

  await page.getByRole('tab', { name: 'Feed' }).tap();
  await captureScreen(page, 'feed/loading');
});

test('empty', async ({ page, user }) => {
  await page.route(`${getApiUrl()}/{deck,feed*}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), cards: [], items: [], nextCursor: null },
    });
  });
  await launchApp(page, user);
  await expect(page.getByText('No cards today')).toBeVisible();
  await captureScreen(page, 'deck/empty');

  await getButton(page, 'Browse the Feed').tap();
  await page.getByRole('checkbox', { name: 'Near me' }).tap();
  await expect(page.getByText('Nothing near you yet')).toBeVisible();
  await captureScreen(page, 'feed/empty');
});

test('feed', { tag: '@fixtures' }, async ({ page, user }) => {
  await user.setFaults({ serverErrorPath: '/feed' });
  await launchApp(page, user);
  await page.getByRole('tab', { name: 'Feed' }).tap();
  await expect(page.getByText('We couldn’t load your feed')).toBeVisible();
  await captureScreen(page, 'feed/error');

  await user.setFaults({ serverErrorPath: null });
  await getButton(page, 'Retry').tap();
  await expect(page.getByText(/^Matches /).first()).toBeVisible();
  await captureScreen(page, 'feed/content');

  await goOffline(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'feed/offline');
});
