import type { Schemas } from '../api/types.ts';
import { DAY_MS } from '../clock.ts';
import type { AvailableItem } from '../feed/ranked-items.ts';
import { getLocationScopes } from '../feed/ranking-repository.ts';
import { matchesLocation, type Viewer } from '../feed/viewer.ts';
import { iterateEligibleItems, type SelectionContext } from './eligible-items.ts';
import { getLocalTime } from './local-date.ts';
import { listCompanyIds } from './repository.ts';

const MAX_JOB_AGE_MS = 30 * DAY_MS;
const MAX_JOB_COUNT_PER_COMPANY = 2;

function listKindsByPreference({ profile, now }: Viewer): Schemas['JobKind'][] {
  const isGraduatingLater = profile.graduationYear > getLocalTime(now, profile.timeZone).year;
  return isGraduatingLater ? ['internship', 'job'] : ['job', 'internship'];
}

/** Yields nearby jobs, remote jobs, then the rest of the country; within each, by kind and then by score. */
async function* iterateEligibleJobs(context: SelectionContext): AsyncGenerator<AvailableItem> {
  const { viewer } = context;
  const locationGroups = [viewer.location.keys, viewer.location.remoteKeys, viewer.location.countryKeys];
  for (const [groupIndex, locationKeys] of locationGroups.entries()) {
    for (const kind of listKindsByPreference(viewer)) {
      const jobs = iterateEligibleItems(context, {
        sources: [
          {
            scopes: getLocationScopes(kind, locationKeys),
            hasJobs: true,
            isNearby: groupIndex === 0,
            weight: 1,
          },
        ],
        topicMatches: context.topicMatches.filter((match) => match.topicMatchCount > 0),
        minPublishedAtMs: viewer.now.getTime() - MAX_JOB_AGE_MS,
      });
      for await (const job of jobs) {
        if (locationGroups.findIndex((keys) => matchesLocation(job, keys)) === groupIndex) yield job;
      }
    }
  }
}

/** Returns up to `jobCount` jobs: unseen ones, then seen ones, then those beyond the limit per company. */
export async function selectJobs(context: SelectionContext, jobCount: number): Promise<AvailableItem[]> {
  if (jobCount === 0) return [];

  const keptJobIds = context.keptCards.filter((card) => card.itemType === 'job').map((card) => card.itemId);
  const companyIds: (string | null)[] = await listCompanyIds(context.database, keptJobIds);
  const selectedJobs: AvailableItem[] = [];
  const seenJobs: AvailableItem[] = [];
  const excessJobs: AvailableItem[] = [];

  function addJob(job: AvailableItem): void {
    const companyJobCount = companyIds.filter((companyId) => companyId === job.companyId).length;
    if (companyJobCount >= MAX_JOB_COUNT_PER_COMPANY) {
      excessJobs.push(job);
      return;
    }
    selectedJobs.push(job);
    companyIds.push(job.companyId);
  }

  for await (const job of iterateEligibleJobs(context)) {
    if (job.isSeen) seenJobs.push(job);
    else addJob(job);
    if (selectedJobs.length === jobCount) return selectedJobs;
  }
  seenJobs.forEach(addJob);
  return [...selectedJobs, ...excessJobs].slice(0, jobCount);
}
