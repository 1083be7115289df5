import type { Queryable } from '../database/pool.ts';
import { findProfile } from '../profiles/repository.ts';
import type { Gazetteer } from './gazetteer.ts';
import { resolveLocationQuery } from './location-query.ts';

/** Returns null when the user has no profile, or its location does not resolve. */
export async function findUserCountryCode(
  { database, gazetteer }: { database: Queryable; gazetteer: Gazetteer },
  userId: string,
): Promise<string | null> {
  const profile = await findProfile(database, userId);
  return profile ? resolveLocationQuery(gazetteer, profile.location).countryCode : null;
}
