import { formatBlogCategory, formatDuration } from '../../src/utils/insightFormatting';
import { formatPlaybackTime } from '../../src/utils/timeFormatting';

test.each([
  [-3, '1\u00A0sec'],
  [59, '59\u00A0sec'],
  [60, '1\u00A0min'],
  [410, '7\u00A0min'],
])('formatDuration(%d) is "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [754, '12:34'],
])('formatPlaybackTime(%d) is "%s"', (positionSec, expected) => {
  expect(formatPlaybackTime(positionSec)).toBe(expected);
});

test.each([
  ['cv-tips', 'CV tips'],
  ['offers-and-pay', 'Offers and pay'],
  ['after-an-mba', 'After an MBA'],
  ['training', 'Training'],
])('formatBlogCategory("%s") is "%s"', (category, expected) => {
  expect(formatBlogCategory(category)).toBe(expected);
});
