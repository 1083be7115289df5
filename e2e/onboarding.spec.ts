import type { Page } from '@playwright/test';
import type { Deck } from '../src/services/api/types';
import { completeHostedFlow, expect, generateCredentials, getApiUrl, test } from './support';

const LOCATION_LABEL = 'Where do you want to work?';
const TOPIC_NAMES_BY_ID = { finance: 'Finance', consulting: 'Consulting', 'data-ai': 'Data & AI' };

async function signUpAndOpenLastStep(page: Page) {
  await page.goto('/');
  await completeHostedFlow(page, 'Create account', generateCredentials());
  await page.getByLabel('Name').fill('Amara Okoye');
  await page.getByLabel('Graduation year').fill('2027');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('radio', { name: 'Actively looking' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
}

async function waitForDeck(page: Page): Promise<Deck> {
  const deckResponse = await page.waitForResponse(
    (response) => response.url() === `${getApiUrl()}/deck` && response.request().method() === 'GET',
  );
  return deckResponse.json();
}

test('acceptance 1: a new account that onboards with three topics gets 20 cards with matching jobs', async ({
  page,
}) => {
  await signUpAndOpenLastStep(page);
  for (const name of Object.values(TOPIC_NAMES_BY_ID)) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await page.getByLabel(LOCATION_LABEL).fill('lond');
  await page.getByRole('button', { name: /^London,.* United Kingdom$/ }).tap();

  const deckPromise = waitForDeck(page);
  await page.getByRole('button', { name: 'Finish' }).tap();
  await page.getByRole('button', { name: 'Not now' }).tap();

  const { cards } = await deckPromise;
  const jobs = cards.filter((card) => card.itemType === 'job').map((card) => card.item);
  expect(cards).toHaveLength(20);
  expect(jobs).toHaveLength(8);
  expect(jobs.filter((job) => !job.topics.some((topicId) => topicId in TOPIC_NAMES_BY_ID))).toEqual([]);
  await expect(page.getByText('0/20')).toBeVisible();
});

test('acceptance 2: without a topic, Finish is disabled and the hint reads "Pick at least one topic"', async ({
  page,
}) => {
  await signUpAndOpenLastStep(page);
  await page.getByLabel(LOCATION_LABEL).fill('London');
  const finishButton = page.getByRole('button', { name: 'Finish' });

  await finishButton.tap({ force: true });

  await expect(finishButton).toBeDisabled();
  await expect(page.getByText('Pick at least one topic')).toBeVisible();
});

test('"Use my location" fills in the nearest city', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.799712, longitude: -1.549234 });
  await signUpAndOpenLastStep(page);

  await page.getByRole('button', { name: 'Use my location' }).tap();

  await expect(page.getByLabel(LOCATION_LABEL)).toHaveValue(/^Leeds,.* United Kingdom$/);
});
