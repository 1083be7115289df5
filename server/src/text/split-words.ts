import { foldText } from './fold-text.ts';

/** Longer words are truncated, to stay within PostgreSQL's size limits for lexemes and index entries. */
const MAX_WORD_LENGTH = 64;

const CJK_LETTER = String.raw`[[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]&&\p{L}]`;
const WORD_CHARACTER = String.raw`[[\p{L}\p{N}]--${CJK_LETTER}]`;

const CJK_PATTERN = new RegExp(CJK_LETTER, 'v');
const WORD_PATTERN = new RegExp(
  [
    String.raw`${CJK_LETTER}+`,
    // C++, C#, F# and .NET: the punctuation distinguishes them from other words.
    String.raw`c\+\+|[cf]#|\.net(?!${WORD_CHARACTER})`,
    // R&D, M&A and AT&T, whose letters mean nothing alone.
    String.raw`[a-z]{1,2}&[a-z](?![+#${WORD_CHARACTER}])`,
    String.raw`${WORD_CHARACTER}[${WORD_CHARACTER}\p{M}]*`,
  ].join('|'),
  'gv',
);
// Soft hyphens, zero-width joiners and emoji variation selectors.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200b)\p{Default_Ignorable_Code_Point}/gu;

const POSSESSIVE_PATTERN = /(?<=\p{L})['’]s(?![\p{L}\p{N}])/gu;
// The dots of "U.S." and the spaces of "R & D".
const INITIALS_PATTERN = /(?<![\p{L}\p{N}'’])[a-z](?:(?:\.[a-z])+| & [a-z])(?![\p{L}\p{N}+#])/gu;

function splitBigrams(text: string): string[] {
  const letters = [...text];
  return letters.length === 1 ? letters : letters.slice(1).map((letter, index) => letters[index] + letter);
}

/**
 * Returns the folded words of `text`, in order. CJK text has no spaces, so it yields overlapping
 * bigrams. A word never contains a space, a quote or a backslash.
 */
export function splitWords(text: string): string[] {
  const foldedText = foldText(text)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(POSSESSIVE_PATTERN, '')
    .replace(INITIALS_PATTERN, (initials) => initials.replace(/[. ]/g, ''));
  const words: string[] = [];
  for (const word of foldedText.match(WORD_PATTERN) ?? []) {
    if (CJK_PATTERN.test(word)) splitBigrams(word).forEach((bigram) => words.push(bigram));
    else words.push(word.length > MAX_WORD_LENGTH ? word.slice(0, MAX_WORD_LENGTH).toWellFormed() : word);
  }
  return words;
}
