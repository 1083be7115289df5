import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator } from '@playwright/test';

const SWIPE_STEP_COUNT = 6;
const FRAME_DURATION_MS = 16;
const RELEASE_DELAY_MS = 200;
const LONG_PRESS_DURATION_MS = 900;
const DIRECTION_VECTORS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] };

/** Puts a finger on the centre of `target`. Playwright's own touchscreen can only tap. */
export async function startTouch(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });

  return {
    async drag(direction: keyof typeof DIRECTION_VECTORS, distance: number) {
      const [unitX, unitY] = DIRECTION_VECTORS[direction];
      for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
        const offset = (distance * step) / SWIPE_STEP_COUNT;
        const point = { x: origin.x + unitX * offset, y: origin.y + unitY * offset };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await sleep(FRAME_DURATION_MS);
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function swipe(target: Locator, direction: keyof typeof DIRECTION_VECTORS, distance = 180) {
  const touch = await startTouch(target);
  await touch.drag(direction, distance);
  // Releasing a moving finger starts a fling, during which Chromium sends no click for the next tap.
  await sleep(RELEASE_DELAY_MS);
  await touch.release();
}

export async function longPress(target: Locator) {
  const touch = await startTouch(target);
  // The page's own timer fires after the app's long-press timer, however busy the machine is.
  await target
    .page()
    .evaluate(
      (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
      LONG_PRESS_DURATION_MS,
    );
  await touch.release();
}
