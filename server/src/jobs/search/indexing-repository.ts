import type { Queryable } from '../../database/pool.ts';
import type { SearchDocument } from './document.ts';
import { buildPeriodLexemeSql, PERIOD_LENGTHS_SQL } from './lexemes.ts';

/** Replaces the documents of jobs that are already stored. A withdrawn job is left without one. */
export async function replaceSearchDocuments(
  database: Queryable,
  documents: SearchDocument[],
): Promise<void> {
  const jobIds = documents.map((document) => document.jobId);
  await database.query('DELETE FROM job_search_documents WHERE job_id = ANY($1)', [jobIds]);
  // Rows of one period are written next to each other, which lets an index scan skip the other periods.
  await database.query(
    `INSERT INTO job_search_documents (job_id, posted_at, arrived_at, lexemes)
     SELECT jobs.id, jobs.posted_at, jobs.arrived_at, array_to_tsvector(
       document.lexemes || ARRAY(SELECT ${buildPeriodLexemeSql('jobs.posted_at')} FROM ${PERIOD_LENGTHS_SQL})
     )
     FROM json_to_recordset($1) AS document ("jobId" text, lexemes text[])
     JOIN jobs ON jobs.id = document."jobId"
     WHERE NOT jobs.is_withdrawn
     ORDER BY jobs.posted_at`,
    [JSON.stringify(documents)],
  );
  // New entries go to an unsorted list that every search would read in full. This merges them in bulk.
  await database.query(`SELECT gin_clean_pending_list('job_search_documents_lexemes_index')`);
}
