import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { DevSettings } from '../../dev/settings';
import { configureDevice } from './device';
import { createUser, type User } from './users';

/** Chromium's own line for each failed request, which the tests of errors and offline use cause. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

interface Fixtures {
  notificationPromptAnswer: DevSettings['notificationPromptAnswer'];
  /** Uncaught errors, and console errors and warnings, of every device. Any entry fails the test. */
  pageProblems: string[];
  /** A new user who has finished onboarding. */
  user: User;
  /** A page in a second browser context, with its own storage and network. */
  secondPage: Page;
}

function collectProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (webError) => problems.push(webError.error().stack || String(webError.error())));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !FAILED_REQUEST_PATTERN.test(message.text())) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  notificationPromptAnswer: ['granted', { option: true }],

  baseURL: ({}, provide) => provide(process.env.E2E_APP_URL),

  async pageProblems({}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'page errors and console warnings').toEqual([]);
  },

  async context({ context, pageProblems, notificationPromptAnswer }, provide) {
    collectProblems(context, pageProblems);
    await configureDevice(context, notificationPromptAnswer);
    await provide(context);
  },

  async page({ page }, provide) {
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  user: async ({}, provide) => provide(await createUser()),

  async secondPage({ browser, pageProblems, notificationPromptAnswer }, provide) {
    const context = await browser.newContext();
    collectProblems(context, pageProblems);
    await configureDevice(context, notificationPromptAnswer);
    const page = await context.newPage();
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  },
});
