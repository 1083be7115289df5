// PostgreSQL's `english` configuration drops "IT" and "US" as the pronouns "it" and "us". So each is also
// stored as an upper-case lexeme, which no folded word equals. Adding an abbreviation needs a migration.
import { splitWords } from '../text/split-words.ts';

const ABBREVIATIONS = ['IT', 'US'];
const ABBREVIATION_PATTERN = /\b(?:I\.?T|U\.?S)\b/g;
const PRECEDING_WORDS = ['in', 'into', 'the'];
const FOLLOWING_WORD_PATTERN = /^(?:career|graduate|intern|job|role|skill|visa)/;

/** Returns the abbreviations that `text` has in upper case, with or without dots. */
export function listAbbreviations(text: string): string[] {
  const matches = text.normalize('NFKC').match(ABBREVIATION_PATTERN) ?? [];
  return [...new Set(matches.map((match) => match.replace('.', '')))];
}

/** True for "it" in "it support", "careers in it" and "best it jobs"; false in "make it count". */
function isNounPosition(words: string[], index: number): boolean {
  if (index === 0 && words.length <= 2) return true;
  if (index === words.length - 1) return PRECEDING_WORDS.includes(words[index - 1]);
  return FOLLOWING_WORD_PATTERN.test(words[index + 1]);
}

/** A query is often typed in one case, so a word's position also identifies an abbreviation. */
export function listQueryAbbreviations(query: string): string[] {
  const words = splitWords(query);
  const nouns = words.filter((_word, index) => isNounPosition(words, index));
  const upperCaseAbbreviations = query === query.toUpperCase() ? [] : listAbbreviations(query);
  return ABBREVIATIONS.filter(
    (abbreviation) =>
      upperCaseAbbreviations.includes(abbreviation) || nouns.includes(abbreviation.toLowerCase()),
  );
}
