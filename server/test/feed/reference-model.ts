// The rules of the feed and the deck in their plainest form: every row is read, filtered, scored and sorted.
import type { Schemas } from '../../src/api/types.ts';
import { DAY_MS } from '../../src/clock.ts';
import { resolveLocationQuery } from '../../src/locations/location-query.ts';
import { clock, database, dependencies } from '../support/server.ts';

async function listRows(tableName: string, userId?: string) {
  const { rows } = await database.query(`SELECT to_json(${tableName}) AS row FROM ${tableName}`);
  return rows.map(({ row }) => row).filter((row) => row.user_id === userId);
}

function getAgeMs(timestamp: string) {
  return clock.getNow().getTime() - Date.parse(timestamp);
}

async function listAvailableRows(userId: string) {
  const dismissals = (await listRows('seen_items', userId)).filter(
    (row) => row.dismissed_at && getAgeMs(row.dismissed_at) < 30 * DAY_MS,
  );
  const isDismissed = (itemType: string, itemId: string) =>
    dismissals.some((row) => row.item_type === itemType && row.item_id === itemId);
  const applications = await listRows('applications', userId);
  const hiddenCompanies = await listRows('hidden_companies', userId);

  const allJobs = await listRows('jobs');
  const openJobs = allJobs.filter(
    (job) => !job.is_withdrawn && (!job.closes_at || getAgeMs(job.closes_at) < 0),
  );
  const jobs = openJobs
    .map((job) => ({
      ...job,
      duplicateIds: openJobs
        .filter((other) => other.duplicate_key === job.duplicate_key)
        .map((other) => other.id),
    }))
    .filter((job) => job.listed_from === '-infinity' || getAgeMs(job.listed_from) >= 0)
    .filter(
      (job) =>
        !allJobs.some((other) => other.duplicate_key === job.duplicate_key && isDismissed('job', other.id)),
    )
    .filter((job) => !applications.some((row) => job.duplicateIds.includes(row.job_id)))
    .filter((job) => !hiddenCompanies.some((row) => row.company_id === job.company_id))
    .map((job) => ({ ...job, item_type: 'job', published_at: job.posted_at }));
  const insights = (await listRows('insights')).filter(
    (insight) => !insight.is_withdrawn && !isDismissed(insight.item_type, insight.id),
  );
  return [...jobs, ...insights];
}

export async function buildReferenceFeed(profile: Schemas['Profile']) {
  const { keys, remoteKeys, countryKeys } = resolveLocationQuery(dependencies.gazetteer, profile.location);
  const items = (await listAvailableRows(profile.userId)).map((row) => {
    const isJob = row.item_type === 'job';
    const ageMs = getAgeMs(row.published_at);
    const topicMatchCount = profile.topics.filter((topic) => row.topics.includes(topic)).length;
    const locationGroupIndex = [keys, remoteKeys, countryKeys].findIndex((group) =>
      group.some((key) => row.location_keys?.includes(key)),
    );
    const recency = Math.min(7, Math.max(0, 7 - Math.floor(ageMs / DAY_MS)));
    const weight = isJob && profile.seekingStatus === 'active' ? 1.5 : 1;
    const score = (3 * topicMatchCount + (locationGroupIndex === 0 ? 2 : 0) + recency) * weight;
    return {
      ...row,
      key: `${row.item_type}:${row.id}`,
      isJob,
      ageMs,
      topicMatchCount,
      locationGroupIndex,
      score,
    };
  });
  return items.sort(
    (left, right) =>
      right.score - left.score ||
      left.isJob - right.isJob ||
      left.ageMs - right.ageMs ||
      Buffer.from(right.key).compare(Buffer.from(left.key)),
  );
}

/** Returns the keys of a new deck's items, by position. */
export async function buildReferenceDeck(profile: Schemas['Profile']): Promise<string[]> {
  const listKeys = async (tableName: string) =>
    (await listRows(tableName, profile.userId)).map(
      (row) => `${row.item_type ?? 'job'}:${row.item_id ?? row.job_id}`,
    );
  const savedKeys = [...(await listKeys('favourites')), ...(await listKeys('saved_insights'))];
  const seenKeys = await listKeys('seen_items');
  const preferredKind = profile.graduationYear > clock.getNow().getUTCFullYear() ? 'internship' : 'job';

  const items = (await buildReferenceFeed(profile))
    .filter((item) => !savedKeys.includes(item.key))
    .filter((item) => !item.duplicateIds?.some((id: string) => savedKeys.includes(`job:${id}`)))
    .filter(
      (item) =>
        !item.isJob ||
        (item.topicMatchCount > 0 && item.locationGroupIndex >= 0 && item.ageMs <= 30 * DAY_MS),
    )
    .sort(
      (left, right) =>
        Number(seenKeys.includes(left.key)) - Number(seenKeys.includes(right.key)) ||
        left.locationGroupIndex - right.locationGroupIndex ||
        Number(right.kind === preferredKind) - Number(left.kind === preferredKind),
    );
  const [allJobs, ...insightLists] = ['job', 'interview', 'blog', 'news'].map((itemType) =>
    items.filter((item) => item.item_type === itemType),
  );
  const isExcess = (job: (typeof items)[number]) =>
    allJobs.filter((other) => other.company_id === job.company_id).indexOf(job) >= 2;
  const jobs = [...allJobs.filter((job) => !isExcess(job)), ...allJobs.filter(isExcess)];

  const jobQuota = profile.seekingStatus === 'not_looking' ? 4 : 8;
  const insightsInTurn = [...Array(20).keys()].flatMap((index) =>
    insightLists.flatMap((list) => list[index] ?? []),
  );
  const selection = [...jobs.slice(0, jobQuota), ...insightsInTurn, ...jobs.slice(jobQuota)].slice(0, 20);
  return [jobs, ...insightLists]
    .flat()
    .filter((item) => selection.includes(item))
    .map((item) => item.key);
}
