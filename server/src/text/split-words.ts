import { foldText } from './fold-text.ts';

/** Longer words are truncated, to stay within PostgreSQL's size limits for lexemes and index entries. */
const MAX_WORD_LENGTH = 64;

const CJK_LETTER = String.raw`[[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]&&\p{L}]`;
const WORD_CHARACTER = String.raw`[[\p{L}\p{N}]--${CJK_LETTER}]`;

const WORD_PATTERN = new RegExp(
  [
    String.raw`(?<cjkText>${CJK_LETTER}+)`,
    // C++, C#, F# and .NET: the punctuation distinguishes them from other words.
    String.raw`c\+\+|[cf]#|\.net(?!${WORD_CHARACTER})`,
    String.raw`${WORD_CHARACTER}[${WORD_CHARACTER}\p{M}]*`,
  ].join('|'),
  'gv',
);
// Soft hyphens, zero-width joiners and emoji variation selectors.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200b)\p{Default_Ignorable_Code_Point}/gu;

function splitBigrams(text: string): string[] {
  const letters = [...text];
  return letters.length === 1 ? letters : letters.slice(1).map((letter, index) => letters[index] + letter);
}

/**
 * Returns the folded words of `text`, in order. CJK text has no spaces, so it yields overlapping
 * bigrams. A word never contains a space, a quote or a backslash.
 */
export function splitWords(text: string): string[] {
  const foldedText = foldText(text).replace(INVISIBLE_CHARACTER_PATTERN, '');
  const words: string[] = [];
  for (const { 0: word, groups } of foldedText.matchAll(WORD_PATTERN)) {
    if (groups?.cjkText) words.push(...splitBigrams(word));
    else words.push(word.slice(0, MAX_WORD_LENGTH).toWellFormed());
  }
  return words;
}
