export const START_TIME = '2027-01-10T12:00:00.000Z';

let now = new Date(START_TIME);

export const clock = {
  getNow: () => now,
  setNow(time: string | Date) {
    now = new Date(time);
  },
  advance(durationMs: number) {
    now = new Date(now.getTime() + durationMs);
  },
};

/** Returns the timestamp `durationMs` before the test clock's current time. */
export function getTimeAgo(durationMs: number) {
  return new Date(now.getTime() - durationMs).toISOString();
}
