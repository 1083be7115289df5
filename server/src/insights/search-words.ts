import { splitWords } from '../text/split-words.ts';

/** Adapts words to PostgreSQL, whose parser drops + and #, and whose stemmer keeps the "s" of "CVs". */
export function splitSearchWords(text: string): string[] {
  return splitWords(text).map((word) =>
    word
      .replaceAll('+', 'plus')
      .replaceAll('#', 'sharp')
      .replace(/^([^aeiouy]{2,})s$/, '$1'),
  );
}
