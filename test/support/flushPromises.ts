import { setImmediate } from 'node:timers/promises';

/** Resolves after every pending promise continuation has run. Fake timers do not affect it. */
export async function flushPromises() {
  await setImmediate();
}
