import type { Page } from '@playwright/test';
import type { Deck } from '../src/services/api/types';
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

const getTopCard = (page: Page) => page.getByTestId('top-card');

async function getCards(user: User) {
  return (await user.sendRequest<Deck>('GET', '/deck')).cards;
}

async function getCardStates(user: User, cardCount: number) {
  return (await getCards(user)).slice(0, cardCount).map(({ state }) => state);
}

async function getCardTitles(user: User) {
  return (await getCards(user)).map(({ item }) => ('headline' in item ? item.headline : (item.title ?? '')));
}

async function waitForStoredText(page: Page, sliceName: string, expectedText: string) {
  const readSlice = () => page.evaluate((key) => localStorage.getItem(key) ?? '', `persist:${sliceName}`);
  await expect.poll(readSlice).toContain(expectedText);
}

test('acceptance 5: a right swipe marks the card saved and lists its job in Saved', async ({
  page,
  user,
}) => {
  const [jobTitle] = await getCardTitles(user);
  await launchApp(page, user);

  await swipe(getTopCard(page), 'right');

  await expect.poll(() => getCardStates(user, 2)).toEqual(['saved', 'pending']);
  expect((await readDeviceLog(page)).haptics).toHaveLength(1);
  await openTab(page, 'Saved');
  await expect(getButton(page, `Remove ${jobTitle} from Saved`)).toBeVisible();
});

test('a user swipes all 20 cards, then scrolls the feed', async ({ page, user }) => {
  test.setTimeout(5 * test.info().timeout);
  const titles = await getCardTitles(user);
  const expectedStates = titles.map((_, index) => (index % 4 === 0 ? 'saved' : 'dismissed'));
  await launchApp(page, user);

  for (const [index, title] of titles.entries()) {
    await expect(page.getByText(`${index}/20`, { exact: true })).toBeVisible();
    await expect(getTopCard(page)).toContainText(title);
    await swipe(getTopCard(page), expectedStates[index] === 'saved' ? 'right' : 'left');
  }
  await expect(page.getByRole('heading', { name: "You're done for today" })).toBeVisible();
  await expect(page.getByText('You saved 5 cards.')).toBeVisible();
  await expect.poll(() => getCardStates(user, 20)).toEqual(expectedStates);

  await getButton(page, 'Browse the Feed').tap();
  const feed = page.getByTestId('feed-list');
  await expect(feed.getByText(/^Matches /).first()).toBeVisible();
  const nextPageStatuses: number[] = [];
  page.on('response', (response) => {
    if (/\/feed\?.*cursor=/.test(response.url())) nextPageStatuses.push(response.status());
  });
  await expect(async () => {
    await feed.evaluate((list) => void (list.scrollTop = list.scrollHeight));
    expect(nextPageStatuses).toContain(200);
  }).toPass();
});

test('rapid taps swipe each card once, and Undo restores the last', async ({ page, user }) => {
  await launchApp(page, user);

  await getButton(page, 'Save').click({ clickCount: 3 });
  await getButton(page, 'Skip').click({ clickCount: 3 });
  await getButton(page, 'Undo last swipe').tap();

  await expect(page.getByText('5/20')).toBeVisible();
  await expect(getTopCard(page)).toBeInViewport({ ratio: 0.99 });
  await expect
    .poll(() => getCardStates(user, 6))
    .toEqual(['saved', 'saved', 'saved', 'dismissed', 'dismissed', 'pending']);
});

test('a tap opens the card’s detail and marks it opened', async ({ page, user }) => {
  await launchApp(page, user);

  await getTopCard(page).tap();

  await expect(getButton(page, 'Apply')).toBeVisible();
  await expect.poll(() => getCardStates(user, 1)).toEqual(['opened']);
});

test('an offline relaunch shows the deck and Saved, and their changes sync later', async ({ page, user }) => {
  const titles = await getCardTitles(user);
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
  await expect.poll(() => getCardStates(user, 1)).toEqual(['saved']);
});
