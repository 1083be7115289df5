import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  goOffline,
  goOnline,
  launchApp,
  openTab,
  readDeviceLog,
  relaunchApp,
  swipe,
  test,
  type User,
} from './support';
import { dismissCards, fetchCards, getTitle, getTopCard } from './support/deck';

async function fetchCardStates(user: User, cardCount: number) {
  return (await fetchCards(user)).slice(0, cardCount).map(({ state }) => state);
}

async function fetchCardTitles(user: User) {
  return (await fetchCards(user)).map(getTitle);
}

async function waitForStoredText(page: Page, sliceName: string, expectedText: string) {
  const readSlice = () => page.evaluate((key) => localStorage.getItem(key) ?? '', `persist:${sliceName}`);
  await expect.poll(readSlice).toContain(expectedText);
}

test('acceptance 5: a right swipe marks the card saved and lists its job in Saved', async ({
  page,
  user,
}) => {
  const [jobTitle] = await fetchCardTitles(user);
  await launchApp(page, user);

  await swipe(getTopCard(page), 'right');

  await expect.poll(() => fetchCardStates(user, 2)).toEqual(['saved', 'pending']);
  expect((await readDeviceLog(page)).haptics).toHaveLength(1);
  await openTab(page, 'Saved');
  await expect(getButton(page, `Remove ${jobTitle} from Saved`)).toBeVisible();
});

test('swiping all 20 cards records each swipe and ends the deck', async ({ page, user }) => {
  const titles = await fetchCardTitles(user);
  const expectedStates = titles.map((_, index) => (index % 4 === 0 ? 'saved' : 'dismissed'));
  // Each swipe waits until the card is still, which takes about a second with the stack's springs.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchApp(page, user);

  for (const [index, title] of titles.entries()) {
    await expect(page.getByText(`${index}/20`, { exact: true })).toBeVisible();
    await expect(getTopCard(page)).toContainText(title);
    await swipe(getTopCard(page), expectedStates[index] === 'saved' ? 'right' : 'left');
  }
  await expect(page.getByRole('heading', { name: "You're done for today" })).toBeVisible();
  await expect(page.getByText('You saved 5 cards.')).toBeVisible();
  await expect.poll(() => fetchCardStates(user, 20)).toEqual(expectedStates);
});

test('the feed after a finished deck loads its next page on scroll', async ({ page, user }) => {
  await dismissCards(user, await fetchCards(user));
  const nextPageStatuses: number[] = [];
  page.on('response', (response) => {
    if (/\/feed\?.*cursor=/.test(response.url())) nextPageStatuses.push(response.status());
  });
  await launchApp(page, user);
  await getButton(page, 'Browse the Feed').tap();
  const feed = page.getByTestId('feed-list');
  await expect(feed.getByText(/^Matches /).first()).toBeVisible();

  await expect(async () => {
    await feed.evaluate((list) => void (list.scrollTop = list.scrollHeight));
    expect(nextPageStatuses).toContain(200);
  }).toPass();
});

test.describe('with a mouse', () => {
  test.use({ isMobile: false, hasTouch: false });

  test('a drag that starts on a card’s image swipes the card', async ({ page, user }) => {
    const cards = await fetchCards(user);
    // Every interview in the fixtures has a thumbnail.
    const interviewIndex = cards.findIndex(({ itemType }) => itemType === 'interview');
    await dismissCards(user, cards.slice(0, interviewIndex));
    await launchApp(page, user);
    const image = getTopCard(page).locator('img');
    await image.hover({ position: { x: 30, y: 100 } });
    const imageBox = (await image.boundingBox())!;

    await page.mouse.down();
    await page.mouse.move(imageBox.x + 280, imageBox.y + 100, { steps: 10 });
    await page.mouse.up();

    await expect.poll(async () => (await fetchCards(user))[interviewIndex].state).toBe('saved');
  });
});

test('rapid taps swipe each card once, and Undo restores the last', async ({ page, user }) => {
  await launchApp(page, user);

  await getButton(page, 'Save').click({ clickCount: 3 });
  await getButton(page, 'Skip').click({ clickCount: 3 });
  await getButton(page, 'Undo last swipe').tap();

  await expect(page.getByText('5/20')).toBeVisible();
  await expect(getTopCard(page)).toBeInViewport({ ratio: 0.99 });
  await expect
    .poll(() => fetchCardStates(user, 6))
    .toEqual(['saved', 'saved', 'saved', 'dismissed', 'dismissed', 'pending']);
});

test('a tap opens the card’s detail and marks it opened', async ({ page, user }) => {
  await launchApp(page, user);

  await getTopCard(page).tap();

  await expect(getButton(page, 'Apply')).toBeVisible();
  await expect.poll(() => fetchCardStates(user, 1)).toEqual(['opened']);
});

test('an offline relaunch shows the deck and Saved, and their changes sync later', async ({ page, user }) => {
  const titles = await fetchCardTitles(user);
  await launchApp(page, user);
  for (const sliceName of ['deck', 'favourites']) await waitForStoredText(page, sliceName, '"data"');
  await goOffline(page);
  await getButton(page, 'Save').tap();
  await waitForStoredText(page, 'syncQueue', 'saveCardState');

  await relaunchApp(page);

  await expect(page.getByText('1/20')).toBeVisible();
  await expect(getTopCard(page)).toContainText(titles[1]);
  await openTab(page, 'Saved');
  await expect(getButton(page, `Remove ${titles[0]} from Saved`)).toBeVisible();
  await goOnline(page);
  await expect.poll(() => fetchCardStates(user, 1)).toEqual(['saved']);
});
