import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { findAxeViolations, findSmallTargets } from './accessibility';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Covers the app's transitions, which JavaScript drives and Playwright therefore cannot finish early. */
const TRANSITION_DURATION_MS = 400;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const DEFAULT_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

const sessionsByPage = new WeakMap<Page, CDPSession>();

async function emulatePhone(page: Page, { width, height, insets }: typeof DEFAULT_PHONE) {
  // The override lasts only as long as the session that set it.
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Saves screenshots/NAME.WIDTH.SCHEME.png for both phone sizes and colour schemes. An axe violation or a
 * target under 44 points fails the test, which still runs to its end so that every image is saved.
 * `subject` is scrolled into view at each size.
 */
export async function captureScreen(page: Page, name: string, subject?: Locator) {
  // Each step changes either the phone or the scheme. The last is the default, which the test continues with.
  for (const [phone, colorScheme] of [
    [SMALL_PHONE, 'light'],
    [SMALL_PHONE, 'dark'],
    [DEFAULT_PHONE, 'dark'],
    [DEFAULT_PHONE, 'light'],
  ] as const) {
    const fileName = `${name}.${phone.width}.${colorScheme}.png`;
    await emulatePhone(page, phone);
    await page.emulateMedia({ colorScheme });
    await subject?.scrollIntoViewIfNeeded();
    await sleep(TRANSITION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
    expect.soft(await findSmallTargets(page), `small targets in ${fileName}`).toEqual([]);
    if (phone === DEFAULT_PHONE) {
      expect.soft(await findAxeViolations(page), `axe violations in ${fileName}`).toEqual([]);
    }
  }
}

/** axe waits for zero-delay timers, which a paused clock fires only when it is moved. */
export async function captureWhilePaused(page: Page, name: string) {
  const interval = setInterval(() => void page.clock.runFor(1), 100);
  await captureScreen(page, name).finally(() => clearInterval(interval));
}
