import type { Queryable } from '../database/pool.ts';
import { listAbbreviations } from './abbreviations.ts';
import type { InsightRecord } from './insight-records.ts';
import type { InsightKey } from './repository.ts';
import { splitSearchWords } from './search-words.ts';

export async function upsertInsights(database: Queryable, records: InsightRecord[]): Promise<void> {
  const rows = records.map(({ titleText, otherText, ...record }) => ({
    ...record.summaryFields,
    ...record,
    titleWords: splitSearchWords(titleText).join(' '),
    allWords: splitSearchWords([titleText, otherText, ...record.summaryFields.topics].join(' ')).join(' '),
    titleAbbreviations: listAbbreviations(titleText),
    allAbbreviations: listAbbreviations(`${titleText} ${otherText}`),
  }));
  // Stems match word forms; the unstemmed words match a partly typed word that is longer than its stem.
  // Ordering by ID makes concurrent batches lock rows in the same order.
  await database.query(
    `INSERT INTO insights
       (item_type, id, topics, category, published_at, summary_fields, detail_fields, title_terms, all_terms)
     SELECT "itemType", id, topics, category, "publishedAt", "summaryFields", "detailFields",
            strip(to_tsvector('english', "titleWords") || to_tsvector('simple', "titleWords"))
              || array_to_tsvector("titleAbbreviations"),
            strip(to_tsvector('english', "allWords") || to_tsvector('simple', "allWords"))
              || array_to_tsvector("allAbbreviations")
     FROM json_to_recordset($1) AS record (
       "itemType" text, id text, topics text[], category text, "publishedAt" timestamptz,
       "summaryFields" json, "detailFields" json, "titleWords" text, "allWords" text,
       "titleAbbreviations" text[], "allAbbreviations" text[]
     )
     ORDER BY id
     ON CONFLICT (item_type, id) DO UPDATE
     SET topics = excluded.topics, category = excluded.category, published_at = excluded.published_at,
         summary_fields = excluded.summary_fields, detail_fields = excluded.detail_fields,
         title_terms = excluded.title_terms, all_terms = excluded.all_terms, is_withdrawn = false`,
    [JSON.stringify(rows)],
  );
}

/** The row stays, so that users who saved the item can see that it is no longer available. */
export async function withdrawInsight(database: Queryable, { itemType, itemId }: InsightKey): Promise<void> {
  await database.query('UPDATE insights SET is_withdrawn = true WHERE item_type = $1 AND id = $2', [
    itemType,
    itemId,
  ]);
}
