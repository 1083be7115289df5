import type { Queryable } from '../../database/pool.ts';
import type { SearchDocument } from './document.ts';
import type { TextScope } from './lexemes.ts';

/** Listings contain typos too, so a word this rare is corrected to one that is much more frequent. */
const MAX_TYPO_FREQUENCY = 10;
const MIN_CORRECTION_FREQUENCY_RATIO = 20;

/** Unlike LIKE, a range uses the index in a prepared statement. 1114111 is the last code point. */
const STARTS_WITH_FIRST_PARAMETER = 'word >= $1 AND word < $1 || chr(1114111)';

export async function addVocabulary(database: Queryable, documents: SearchDocument[]): Promise<void> {
  const entriesByWord = new Map<string, { word: string; is_in_headline: boolean; frequency: number }>();
  for (const { headlineWords, allWords } of documents) {
    for (const word of allWords) {
      const entry = entriesByWord.get(word) ?? { word, is_in_headline: false, frequency: 0 };
      entry.is_in_headline ||= headlineWords.has(word);
      entry.frequency += 1;
      entriesByWord.set(word, entry);
    }
  }
  await database.query(
    `INSERT INTO job_search_words AS words
     SELECT * FROM json_populate_recordset(NULL::job_search_words, $1)
     ON CONFLICT (word) DO UPDATE SET
       is_in_headline = words.is_in_headline OR excluded.is_in_headline,
       frequency = words.frequency + excluded.frequency`,
    [JSON.stringify([...entriesByWord.values()])],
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
             AND levenshtein_less_equal(word, $1, $2) <= $2
           ORDER BY levenshtein(word, $1), frequency DESC, word
           LIMIT 1`,
    values: [word, maxEditDistance],
  });
  return rows.at(0)?.word;
}
