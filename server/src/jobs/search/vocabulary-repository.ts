import type { Queryable } from '../../database/pool.ts';
import type { VocabularyEntry } from './document.ts';
import type { TextScope } from './lexemes.ts';

/** Listings contain typos too, so a word this rare is corrected to one that is much more frequent. */
const MAX_TYPO_FREQUENCY = 10;
const MIN_CORRECTION_FREQUENCY_RATIO = 20;

/** Unlike LIKE, a range uses the index in a prepared statement. 1114111 is the last code point. */
const STARTS_WITH_FIRST_PARAMETER = 'word >= $1 AND word < $1 || chr(1114111)';

export async function addVocabulary(database: Queryable, entries: VocabularyEntry[]): Promise<void> {
  await database.query(
    `INSERT INTO job_search_words AS words (word, is_in_headline, frequency)
     SELECT * FROM json_to_recordset($1) AS entry (word text, "isInHeadline" boolean, frequency int)
     ON CONFLICT (word) DO UPDATE SET
       is_in_headline = words.is_in_headline OR excluded.is_in_headline,
       frequency = words.frequency + excluded.frequency`,
    [JSON.stringify(entries)],
  );
}

export async function listCompletions(
  database: Queryable,
  prefix: string,
  scope: TextScope,
  limit: number,
): Promise<string[]> {
  const { rows } = await database.query<{ word: string }>({
    name: 'list-job-search-completions',
    text: `SELECT word FROM job_search_words
           WHERE ${STARTS_WITH_FIRST_PARAMETER} AND (is_in_headline OR $2)
           ORDER BY word
           LIMIT $3`,
    values: [prefix, scope === 'fullText', limit],
  });
  return rows.map((row) => row.word);
}

export async function findFrequencies(database: Queryable, words: string[]): Promise<Map<string, number>> {
  const { rows } = await database.query<{ word: string; frequency: number }>({
    name: 'find-job-search-frequencies',
    text: 'SELECT word, frequency::float8 FROM job_search_words WHERE word = ANY($1)',
    values: [words],
  });
  return new Map(rows.map((row) => [row.word, row.frequency]));
}

/** Swapping two adjacent letters is one typing error, but a Levenshtein distance of two. */
function listTranspositions(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(1)
    .map((letter, index) => letters.toSpliced(index, 2, letter, letters[index]).join(''));
}

/** Returns the nearest indexed word with the same first letter, if `word` looks like a typo of it. */
export async function findCorrection(
  database: Queryable,
  word: string,
  maxEditDistance: number,
): Promise<string | undefined> {
  const { rows } = await database.query<{ word: string }>({
    name: 'find-job-search-correction',
    text: `WITH typed AS (
             SELECT coalesce(sum(frequency), 0)::bigint AS frequency
             FROM job_search_words
             WHERE ${STARTS_WITH_FIRST_PARAMETER}
           )
           SELECT word FROM job_search_words
           WHERE (SELECT frequency FROM typed) <= ${MAX_TYPO_FREQUENCY}
             AND frequency > (SELECT frequency FROM typed) * ${MIN_CORRECTION_FREQUENCY_RATIO}
             AND word >= left($1, 1) AND word < left($1, 1) || chr(1114111)
             AND (word = ANY($3) OR levenshtein_less_equal(word, $1, $2) <= $2)
           ORDER BY CASE WHEN word = ANY($3) THEN 1 ELSE levenshtein(word, $1) END, frequency DESC, word
           LIMIT 1`,
    values: [word, maxEditDistance, listTranspositions(word)],
  });
  return rows.at(0)?.word;
}
