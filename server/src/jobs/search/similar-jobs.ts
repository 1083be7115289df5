import type { Schemas } from '../../api/types.ts';
import { resolveLocationQuery } from '../../locations/location-query.ts';
import { splitWords } from '../../text/split-words.ts';
import { getJob, listDuplicateIds } from '../repository.ts';
import { matchFilter, type SearchDependencies } from './filters.ts';
import { getTermLexeme } from './lexemes.ts';
import { findNewestMatches } from './repository.ts';
import { getTerm, isRoleTerm } from './terms.ts';
import { matchAny, matchLexeme, type TsQuery } from './tsquery.ts';

const SIMILAR_JOB_COUNT = 5;
const CANDIDATE_COUNT = 40;

type JobSummary = Schemas['JobSummary'];

function listRoleTerms(job: JobSummary): string[] {
  return [...new Set(splitWords(job.title).map(getTerm).filter(isRoleTerm))];
}

/** A similar job shares a topic or, for a job without topics, a word of its title. */
function matchRelatedJobs(job: JobSummary): TsQuery {
  if (job.topics.length > 0) return matchFilter('topic', job.topics);
  return matchAny(listRoleTerms(job).map((term) => matchLexeme(getTermLexeme('headline', term))));
}

/** One point for each title word, topic and kind in common. Ties keep their order. */
function sortBySimilarity(candidates: JobSummary[], job: JobSummary): JobSummary[] {
  const listFeatures = (summary: JobSummary): string[] => [
    ...listRoleTerms(summary),
    ...summary.topics,
    summary.kind,
  ];
  const features = new Set(listFeatures(job));
  return candidates
    .map((candidate) => ({
      candidate,
      score: listFeatures(candidate).filter((feature) => features.has(feature)).length,
    }))
    .sort((left, right) => right.score - left.score)
    .map(({ candidate }) => candidate);
}

/** Takes jobs near the job's location first, then the rest of its country, then other countries. */
export async function listSimilarJobs(
  { database, clock, gazetteer }: SearchDependencies,
  userId: string,
  jobId: string,
): Promise<JobSummary[]> {
  const viewer = { userId, now: clock.getNow() };
  const job = await getJob(database, jobId, viewer.now);
  const excludedIds = new Set(await listDuplicateIds(database, jobId));
  const { keys, countryKeys } = resolveLocationQuery(gazetteer, { label: job.location }, job.country);

  const similarJobs: JobSummary[] = [];
  for (const areaQueries of [[matchFilter('location', keys)], [matchFilter('location', countryKeys)], []]) {
    const conditions = { indexed: [...areaQueries, matchRelatedJobs(job)], unindexed: [] };
    const candidates = await findNewestMatches(database, { viewer, conditions }, { limit: CANDIDATE_COUNT });
    similarJobs.push(
      ...sortBySimilarity(
        candidates.filter(({ id }) => !excludedIds.has(id)),
        job,
      ),
    );
    if (similarJobs.length >= SIMILAR_JOB_COUNT) break;
    for (const { id } of candidates) excludedIds.add(id);
  }
  return similarJobs.slice(0, SIMILAR_JOB_COUNT);
}
