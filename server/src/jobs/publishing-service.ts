import type { Schemas } from '../api/types.ts';
import { assertKnownTopics, assertUniqueValues, createItemError } from '../back-office/batch-validation.ts';
import { insertMissingCompanies } from '../companies/repository.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Gazetteer } from '../locations/gazetteer.ts';
import { resolveJobLocation } from '../locations/job-location.ts';
import { buildJobRow } from './job-row.ts';
import {
  analyseGrownCatalogue,
  listDuplicateKeys,
  lockCatalogue,
  updateListingTimes,
  upsertJobs,
} from './publishing-repository.ts';
import { analyseJobs, type SearchableJob } from './search/document.ts';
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

function prepareJob(gazetteer: Gazetteer, job: Schemas['JobInput']): SearchableJob {
  // The "Remote" location filter also finds a job that states it only in workMode.
  const locationText = job.workMode === 'remote' ? `${job.location}; Remote` : job.location;
  const jobLocation = resolveJobLocation(gazetteer, locationText, job.country);
  return { row: buildJobRow(job, jobLocation), locationNames: jobLocation.names };
}

/** Upserts a batch in one transaction. An invalid job rejects the whole batch. */
export async function publishJobs(
  { database, clock, gazetteer }: Pick<Dependencies, 'database' | 'clock' | 'gazetteer'>,
  jobs: Schemas['JobInput'][],
): Promise<void> {
  assertUniqueValues(jobs, 'id');
  assertValidSalaries(jobs);
  await assertKnownTopics(database, jobs);
  const preparedJobs = jobs.map((job) => prepareJob(gazetteer, job));
  const jobRows = preparedJobs.map(({ row }) => row);
  const companies = jobs.map((job) => ({ id: job.companyId, name: job.company }));
  const jobIds = jobs.map((job) => job.id);

  await runInTransaction(database, async (transaction) => {
    // Batches run one at a time, so each sees every duplicate of its jobs and none can deadlock.
    await lockCatalogue(transaction);
    await insertMissingCompanies(transaction, companies);
    const previousKeys = await listDuplicateKeys(transaction, jobIds);
    const changedIds = new Set(await upsertJobs(transaction, jobRows, clock.getNow()));
    await updateListingTimes(transaction, [...previousKeys, ...jobRows.map((row) => row.duplicate_key)]);

    const { documents, vocabulary } = analyseJobs(preparedJobs.filter(({ row }) => changedIds.has(row.id)));
    await replaceSearchDocuments(transaction, documents);
    await addVocabulary(transaction, vocabulary);
    await analyseGrownCatalogue(transaction);
  });
}
