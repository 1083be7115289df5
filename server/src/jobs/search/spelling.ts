import type { Queryable } from '../../database/pool.ts';
import { foldText } from '../../text/fold-text.ts';
import { findCorrection } from './vocabulary-repository.ts';

const CORRECTABLE_WORD_PATTERN = /^\p{Ll}{4,30}$/u;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** People type these around their keywords, as in "marketing jobs in London". */
const STOP_WORDS = new Set([
  'job',
  'jobs',
  'role',
  'roles',
  'vacancies',
  'in',
  'at',
  'near',
  'for',
  'and',
  'the',
]);

async function correctWord(database: Queryable, word: string): Promise<string> {
  if (STOP_WORDS.has(word)) return '';
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return word;
  return (await findCorrection(database, word, word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1)) ?? word;
}

/** Returns `query` without its typos and stop words, or undefined when it has neither. */
export async function correctQuery(database: Queryable, query: string): Promise<string | undefined> {
  const foldedQuery = foldText(query);
  let correctedQuery = '';
  // The capturing group keeps the separators, so that "c++" stays as typed.
  for (const token of foldedQuery.split(/([^\p{L}\p{N}&]+)/u))
    correctedQuery += await correctWord(database, token);
  return correctedQuery === foldedQuery ? undefined : correctedQuery.replace(/\s+/g, ' ').trim();
}
