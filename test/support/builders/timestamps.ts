const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the ISO timestamp `dayCount` days from now; negative values are in the past. */
export function getRelativeTimestamp(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}
