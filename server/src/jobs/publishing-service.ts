import type { Schemas } from '../api/types.ts';
import { assertKnownTopics, assertUniqueValues, createItemError } from '../back-office/batch-validation.ts';
import { insertMissingCompanies } from '../companies/repository.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { resolveJobLocation } from '../locations/job-location.ts';
import { buildJobRow } from './job-row.ts';
import { listDuplicateKeys, lockCatalogue, updateListingTimes, upsertJobs } from './publishing-repository.ts';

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

/** Upserts a batch in one transaction. An invalid job rejects the whole batch. */
export async function publishJobs(
  { database, clock, gazetteer }: Pick<Dependencies, 'database' | 'clock' | 'gazetteer'>,
  jobs: Schemas['JobInput'][],
): Promise<void> {
  assertUniqueValues(jobs, 'id');
  assertValidSalaries(jobs);
  await assertKnownTopics(database, jobs);
  const jobRows = jobs.map((job) =>
    buildJobRow(job, resolveJobLocation(gazetteer, job.location, job.country)),
  );

  await runInTransaction(database, async (transaction) => {
    // Batches run one at a time, so each sees every duplicate of its jobs and none can deadlock.
    await lockCatalogue(transaction);
    await insertMissingCompanies(
      transaction,
      jobs.map((job) => ({ id: job.companyId, name: job.company })),
    );
    const previousKeys = await listDuplicateKeys(
      transaction,
      jobs.map((job) => job.id),
    );
    await upsertJobs(transaction, jobRows, clock.getNow());
    await updateListingTimes(transaction, [...previousKeys, ...jobRows.map((row) => row.duplicate_key)]);
  });
}
