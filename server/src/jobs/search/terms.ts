import { readFileSync } from 'node:fs';
import pluralize from 'pluralize';
import { splitWords } from '../../text/split-words.ts';

/** Shorter words that end in "s" are mostly abbreviations, such as AWS and iOS. */
const PLURAL_PATTERN = /^[a-z]{2,}[a-rt-z]s$/;

/** Returns the comma-separated entries of each line that is not a comment. */
function readWordLists(fileName: string): string[][] {
  return readFileSync(new URL(`../../../data/search/${fileName}`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.split(',').map((entry) => entry.trim()));
}

const NON_PLURALS = new Set(readWordLists('non-plurals.txt').flat());
const WHOLE_WORDS = new Set(readWordLists('whole-words.txt').flat());
const GENERIC_TITLE_WORDS = new Set(readWordLists('generic-title-words.txt').flat());

/** Returns the form in which a folded word is indexed and searched: its singular. */
export function getTerm(word: string): string {
  return PLURAL_PATTERN.test(word) && !NON_PLURALS.has(word) ? pluralize.singular(word) : word;
}

const SYNONYMS_BY_PHRASE = new Map(
  readWordLists('synonyms.txt').flatMap((entries) => {
    const phrases = entries.map((entry) => splitWords(entry).map(getTerm));
    return phrases.map((phrase) => [phrase.join(' '), phrases.filter((other) => other !== phrase)]);
  }),
);

/** Returns the other phrases that mean the same as `terms`, each as its terms. */
export function listSynonyms(terms: string[]): string[][] {
  return SYNONYMS_BY_PHRASE.get(terms.join(' ')) ?? [];
}

export function canMatchAsPrefix(word: string): boolean {
  return !WHOLE_WORDS.has(word);
}

/** False for single letters, numbers and words that most titles have. */
export function isRoleTerm(term: string): boolean {
  return term.length > 1 && !/^\d+$/.test(term) && !GENERIC_TITLE_WORDS.has(term);
}
