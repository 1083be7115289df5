import type { Schemas } from '../api/types.ts';
import { assertKnownTopics, assertUniqueValues, createItemError } from '../back-office/batch-validation.ts';
import { insertMissingCompanies } from '../companies/repository.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { resolveJobLocation } from '../locations/job-location.ts';
import { buildJobRow } from './job-row.ts';
import {
  analyseGrownCatalogue,
  listDuplicateKeys,
  lockCatalogue,
  updateListingTimes,
  upsertJobs,
} from './publishing-repository.ts';
import { buildSearchDocument } from './search/document.ts';
import { replaceSearchDocuments } from './search/indexing-repository.ts';
import { addVocabulary } from './search/vocabulary-repository.ts';

function assertValidSalaries(jobs: Schemas['JobInput'][]): void {
  for (const [index, { salary }] of jobs.entries()) {
    if (!salary) continue;
    const { minimum = null, maximum = null } = salary;
    if (minimum === null && maximum === null)
      throw createItemError(index, 'salary', 'must have minimum or maximum');
    if (minimum !== null && maximum !== null && minimum > maximum) {
      throw createItemError(index, 'salary', `has minimum ${minimum} above maximum ${maximum}`);
    }
  }
}

/** The "Remote" location filter also finds a job that states it only in `workMode`. */
function getLocationText({ location, workMode }: Schemas['JobInput']): string {
  return workMode === 'remote' ? `${location}; Remote` : location;
}

/** Upserts a batch in one transaction. An invalid job rejects the whole batch. */
export async function publishJobs(
  { database, clock, gazetteer }: Pick<Dependencies, 'database' | 'clock' | 'gazetteer'>,
  jobs: Schemas['JobInput'][],
): Promise<void> {
  assertUniqueValues(jobs, 'id');
  assertValidSalaries(jobs);
  await assertKnownTopics(database, jobs);
  const jobLocations = jobs.map((job) => resolveJobLocation(gazetteer, getLocationText(job), job.country));
  const jobRows = jobs.map((job, index) => buildJobRow(job, jobLocations[index]));
  const companies = jobs.map((job) => ({ id: job.companyId, name: job.company }));
  const jobIds = jobs.map((job) => job.id);

  await runInTransaction(database, async (transaction) => {
    // Batches run one at a time, so each sees every duplicate of its jobs and none can deadlock.
    await lockCatalogue(transaction);
    await insertMissingCompanies(transaction, companies);
    const previousKeys = await listDuplicateKeys(transaction, jobIds);
    const changedIds = new Set(await upsertJobs(transaction, jobRows, clock.getNow()));
    await updateListingTimes(transaction, [...previousKeys, ...jobRows.map((row) => row.duplicate_key)]);

    const documents = jobRows.flatMap((row, index) =>
      changedIds.has(row.id) ? [buildSearchDocument(row, jobLocations[index].names)] : [],
    );
    await replaceSearchDocuments(transaction, documents);
    await addVocabulary(transaction, documents);
    await analyseGrownCatalogue(transaction);
  });
}
