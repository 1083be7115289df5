import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS } from '../../src/clock.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { NotFoundError } from '../../src/http/errors.ts';
import { getJob } from '../../src/jobs/repository.ts';
import type { ApiClient } from '../api-client.ts';

/** A date this long ago has ended in every time zone. */
const EXPIRED_DEADLINE_AGE_MS = 2 * DAY_MS;

type BackOfficeDependencies = Pick<Dependencies, 'database' | 'clock'> & { backOfficeClient: ApiClient };

/** Unlocks the profile for a company that has not unlocked it yet and that the user has not hidden. */
export async function unlockProfile(
  { database, backOfficeClient }: BackOfficeDependencies,
  userId: string,
): Promise<Schemas['Unlock']> {
  const { rows } = await database.query<{ companyId: string }>(
    `SELECT id AS "companyId" FROM companies
     EXCEPT SELECT company_id FROM unlocks WHERE user_id = $1
     EXCEPT SELECT company_id FROM hidden_companies WHERE user_id = $1
     LIMIT 1`,
    [userId],
  );
  if (rows.length === 0) {
    throw new NotFoundError('company_not_found', `No company is left to unlock userId ${userId}`);
  }
  return backOfficeClient.sendRequest('POST', '/back-office/unlocks', { userId, ...rows[0] });
}

/** Republishes the user's newest saved job whose deadline has not passed, with one that has. */
export async function expireSavedJob(
  { database, clock, backOfficeClient }: BackOfficeDependencies,
  userId: string,
): Promise<Schemas['JobInput']> {
  const now = clock.getNow();
  const deadline = new Date(now.getTime() - EXPIRED_DEADLINE_AGE_MS).toISOString().slice(0, 10);
  const { rows } = await database.query<{ jobId: string }>(
    `SELECT jobs.id AS "jobId"
     FROM favourites JOIN jobs ON jobs.id = favourites.job_id
     WHERE favourites.user_id = $1 AND (jobs.deadline IS NULL OR jobs.deadline > $2)
     ORDER BY favourites.created_at DESC
     LIMIT 1`,
    [userId, deadline],
  );
  if (rows.length === 0) {
    throw new NotFoundError('favourite_not_found', `userId ${userId} has no open saved job`);
  }
  const job = { ...(await getJob(database, rows[0].jobId, now)), deadline };
  await backOfficeClient.sendRequest('PUT', '/back-office/jobs', { items: [job] });
  return job;
}
