import { lockUser } from '../accounts/repository.ts';
import type { Schemas } from '../api/types.ts';
import { MINUTE_MS } from '../clock.ts';
import type { Queryable } from '../database/pool.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { ForbiddenError, NotFoundError } from '../http/errors.ts';
import { enqueuePushMessage } from '../notifications/service.ts';
import { createPlaybackUrl, type PlaybackUrlDependencies } from '../video-cv/playback-url.ts';
import { findCandidate, type CandidateRow } from './candidate-repository.ts';
import { findUnlock, insertUnlock, type UnlockKey } from './repository.ts';

export type UnlockDependencies = Pick<Dependencies, 'database'> & PlaybackUrlDependencies;

/** Short, because a URL that a recruiter already has stays valid after the user hides the profile. */
const RECRUITER_URL_LIFETIME_MS = 15 * MINUTE_MS;

/** A hidden profile gets the same error as a missing one, so a company cannot tell that it was hidden. */
async function getVisibleCandidate(database: Queryable, key: UnlockKey): Promise<CandidateRow> {
  const candidate = await findCandidate(database, key);
  if (!candidate) {
    throw new NotFoundError(
      'candidate_not_found',
      `No candidate with userId ${key.userId} is available to companyId "${key.companyId}"`,
    );
  }
  return candidate;
}

export function unlockProfile(
  { database, clock }: UnlockDependencies,
  key: UnlockKey,
): Promise<Schemas['Unlock']> {
  return runInTransaction(database, async (transaction) => {
    // The lock keeps the account from being deleted between the check and the insert.
    await lockUser(transaction, key.userId);
    await getVisibleCandidate(transaction, key);
    const isNew = await insertUnlock(transaction, key, clock.getNow());
    const unlock = await findUnlock(transaction, key);
    if (!unlock) throw new NotFoundError('company_not_found', `No company has companyId "${key.companyId}"`);
    if (isNew) {
      await enqueuePushMessage(transaction, key.userId, {
        title: `${unlock.companyName} unlocked your profile`,
        body: 'Tap to see who is interested and browse their jobs.',
        data: { type: 'unlock', unlockId: unlock.id },
      });
    }
    return unlock;
  });
}

export async function getUnlockedCandidate(
  dependencies: UnlockDependencies,
  key: UnlockKey,
): Promise<Schemas['Candidate']> {
  const { confirmedEmail, videoCvId, ...candidate } = await getVisibleCandidate(dependencies.database, key);
  if (!(await findUnlock(dependencies.database, key))) {
    throw new ForbiddenError(
      'unlock_required',
      `companyId "${key.companyId}" has not unlocked userId ${key.userId}`,
    );
  }
  return {
    ...candidate,
    ...(confirmedEmail && { email: confirmedEmail }),
    ...(videoCvId && { videoUrl: createPlaybackUrl(dependencies, videoCvId, RECRUITER_URL_LIFETIME_MS) }),
  };
}
