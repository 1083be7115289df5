import type { Clock } from '../clock.ts';

/** An offline change keeps the time at which the user made it, unless the device's clock is ahead. */
export function clampClientTime(clock: Clock, clientTimestamp: string | undefined): Date {
  const now = clock.getNow();
  const clientTime = new Date(clientTimestamp ?? now);
  return clientTime < now ? clientTime : now;
}
