import type { Favourite } from '../../src/services/api/types';
import type { User } from './users';

/** Saves `jobs` so that Saved lists them in the given order. */
export async function saveJobs(user: User, jobs: { id: string }[]) {
  for (const job of [...jobs].reverse()) await user.sendRequest('PUT', `/favourites/${job.id}`);
}

export async function fetchFavouriteJobIds(user: User) {
  const { items } = await user.sendRequest<{ items: Favourite[] }>('GET', '/favourites');
  return items.map(({ jobId }) => jobId);
}
