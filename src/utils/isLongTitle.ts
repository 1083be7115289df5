const LONG_TITLE_LENGTH = 90;

/** A detail screen sets a long title in smaller type. */
export function isLongTitle(title: string): boolean {
  return title.length > LONG_TITLE_LENGTH;
}
