import { expect, type Locator, type Page } from '@playwright/test';

/** `pauseAt` rejects a time that has passed when the call arrives. */
const PAUSE_OFFSET_MS = 30_000;
const STEP_DURATION_MS = 100;

/**
 * Stops the app's timers until `page.clock.resume()`, so that a toast or banner cannot expire between two
 * steps of a test. Requires `page.clock.install()` before the launch.
 */
export async function pauseClock(page: Page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(now + PAUSE_OFFSET_MS);
}

/** Advances the paused clock in short steps until `target` is visible. */
export async function advanceClockUntilVisible(target: Locator) {
  await expect(async () => {
    await target.page().clock.runFor(STEP_DURATION_MS);
    expect(await target.isVisible(), `${target} is visible`).toBe(true);
  }).toPass({ intervals: [STEP_DURATION_MS], timeout: 30_000 });
}
