import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type CDPSession, type Page } from '@playwright/test';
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
 */
export async function captureScreen(page: Page, name: string) {
  // Both loops end with the default, which the test continues with.
  for (const phone of [SMALL_PHONE, DEFAULT_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      const fileName = `${name}.${phone.width}.${colorScheme}.png`;
      await page.emulateMedia({ colorScheme });
      await sleep(TRANSITION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
      if (phone === DEFAULT_PHONE) {
        expect.soft(await findAxeViolations(page), `axe violations in ${fileName}`).toEqual([]);
      }
    }
    expect.soft(await findSmallTargets(page), `small targets in ${name} at width ${phone.width}`).toEqual([]);
  }
}
