import { hash } from 'node:crypto';
import type { Schemas } from '../api/types.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { countArrivedJobs } from '../jobs/search/service.ts';
import { getProfile } from '../profiles/repository.ts';
import { writeWithinRowLimit } from '../saved-items/row-limit.ts';
import { foldText } from '../text/fold-text.ts';
import { getMessageDate, MAX_NEW_JOB_COUNT } from './daily-message.ts';
import { listJobAlertRows, upsertJobAlert, type JobAlertRow } from './repository.ts';

export type JobAlertDependencies = Pick<Dependencies, 'database' | 'clock' | 'gazetteer'>;

function computeSearchKey({
  q = '',
  location = '',
  postedWithin = 'any',
  ...filters
}: Schemas['JobSearch']): string {
  const words = [q, location].map((text) => foldText(text).trim().split(/\s+/));
  return hash('sha256', JSON.stringify([words, postedWithin, Object.entries(filters).sort()]));
}

async function addNewJobCount(
  dependencies: JobAlertDependencies,
  userId: string,
  { seenAt, ...alert }: JobAlertRow,
): Promise<Schemas['JobAlert']> {
  const newJobCount = await countArrivedJobs(dependencies, userId, alert.search, {
    arrivedAfter: seenAt,
    arrivedUntil: dependencies.clock.getNow(),
    limit: MAX_NEW_JOB_COUNT,
  });
  return { ...alert, newJobCount };
}

export async function listJobAlerts(
  dependencies: JobAlertDependencies,
  userId: string,
): Promise<Schemas['JobAlert'][]> {
  const rows = await listJobAlertRows(dependencies.database, userId);
  return Promise.all(rows.map((row) => addNewJobCount(dependencies, userId, row)));
}

export async function createJobAlert(
  dependencies: JobAlertDependencies,
  userId: string,
  search: Schemas['JobSearch'],
): Promise<Schemas['JobAlert']> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const { timeZone } = await getProfile(database, userId);
  const alert = {
    userId,
    search,
    searchKey: computeSearchKey(search),
    checkedDate: getMessageDate(now, timeZone),
  };
  const row = await runInTransaction(database, (transaction) =>
    writeWithinRowLimit(transaction, userId, 'job_alerts', () => upsertJobAlert(transaction, alert, now)),
  );
  return addNewJobCount(dependencies, userId, row);
}
