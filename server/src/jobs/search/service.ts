import { z } from 'zod';
import type { Schemas } from '../../api/types.ts';
import type { Queryable } from '../../database/pool.ts';
import { timestampSchema } from '../../http/date-schemas.ts';
import { buildPage, decodeCursor, PAGE_SIZE } from '../../http/pagination.ts';
import { splitWords } from '../../text/split-words.ts';
import { buildCriteria, resolveFilters, type Filters, type SearchDependencies } from './filters.ts';
import { TEXT_SCOPES, type TextScope } from './lexemes.ts';
import { countArrivedMatches, findNewestMatches, type ArrivalRange } from './repository.ts';
import { correctQuery } from './spelling.ts';
import { canMatchAsPrefix } from './terms.ts';
import { buildTextConditions, type SearchText } from './text-conditions.ts';
import { matchAll, negateQuery, type TsQuery } from './tsquery.ts';

const MIN_PREFIX_LENGTH = 4;

const cursorSchema = z.object({
  scope: z.enum(TEXT_SCOPES),
  isLastWordPrefix: z.boolean(),
  after: z.tuple([timestampSchema, z.string()]),
});
type Cursor = z.infer<typeof cursorSchema>;

interface Match {
  job: Schemas['JobSummary'];
  cursor: Cursor;
}

/** Returns headline matches, then matches that need the full text, each newest first. */
async function findRankedMatches(
  database: Queryable,
  filters: Filters,
  text: SearchText,
  limit: number,
  cursor?: Cursor,
): Promise<Match[]> {
  const scopes: readonly TextScope[] = text.words.length > 0 ? TEXT_SCOPES : ['headline'];
  const matches: Match[] = [];
  const exclusions: TsQuery[] = [];
  for (const scope of scopes) {
    const { indexed, unindexed } = await buildTextConditions(database, text, scope);
    const isOnEarlierPages = scope === 'headline' && cursor?.scope === 'fullText';
    if (!isOnEarlierPages) {
      const criteria = buildCriteria(filters, { indexed, unindexed: [...unindexed, ...exclusions] });
      const jobs = await findNewestMatches(database, criteria, {
        after: cursor?.scope === scope ? cursor.after : undefined,
        limit: limit - matches.length,
      });
      const { isLastWordPrefix } = text;
      for (const job of jobs)
        matches.push({ job, cursor: { scope, isLastWordPrefix, after: [job.postedAt, job.id] } });
    }
    if (matches.length === limit) break;
    exclusions.push(negateQuery(matchAll([...indexed, ...unindexed])));
  }
  return matches;
}

function hasOnlyPunctuation(query: string): boolean {
  return query.trim() !== '' && splitWords(query).length === 0;
}

/** Returns undefined for a short last word, which is a prefix only when it has no matches as a whole word. */
function decidePrefix(words: string[]): boolean | undefined {
  const lastWord = words.at(-1);
  if (!lastWord || !canMatchAsPrefix(lastWord)) return false;
  return lastWord.length >= MIN_PREFIX_LENGTH ? true : undefined;
}

async function findMatches(
  database: Queryable,
  filters: Filters,
  query: string,
  limit: number,
  cursor?: Cursor,
): Promise<Match[]> {
  if (hasOnlyPunctuation(query)) return [];
  const words = splitWords(query);
  const search = (isLastWordPrefix: boolean): Promise<Match[]> =>
    findRankedMatches(database, filters, { words, isLastWordPrefix }, limit, cursor);

  const isLastWordPrefix = decidePrefix(words) ?? cursor?.isLastWordPrefix;
  if (isLastWordPrefix !== undefined) return search(isLastWordPrefix);
  const wholeWordMatches = await search(false);
  return wholeWordMatches.length > 0 ? wholeWordMatches : search(true);
}

async function findSuggestion(database: Queryable, filters: Filters, query: string): Promise<string | null> {
  const correctedQuery = await correctQuery(database, query);
  if (!correctedQuery) return null;
  const matches = await findMatches(database, filters, correctedQuery, 1);
  return matches.length > 0 ? correctedQuery : null;
}

export async function searchJobs(
  dependencies: SearchDependencies,
  userId: string,
  { q = '', cursor: encodedCursor, ...search }: Schemas['JobSearch'] & { cursor?: string },
): Promise<Schemas['JobPage']> {
  const { database } = dependencies;
  const cursor = decodeCursor(encodedCursor, cursorSchema);
  const filters = await resolveFilters(dependencies, userId, search);
  const matches = await findMatches(database, filters, q, PAGE_SIZE + 1, cursor);
  const { items, nextCursor } = buildPage(matches, (match) => match.cursor);
  return {
    items: items.map((match) => match.job),
    nextCursor,
    suggestion: matches.length === 0 && !cursor ? await findSuggestion(database, filters, q) : null,
  };
}

/** Counts the results of `search` with `arrivedAfter < arrived_at <= arrivedUntil`, up to `limit`. */
export async function countArrivedJobs(
  dependencies: SearchDependencies,
  userId: string,
  { q = '', ...search }: Schemas['JobSearch'],
  arrivalRange: ArrivalRange,
): Promise<number> {
  const { database } = dependencies;
  const filters = await resolveFilters(dependencies, userId, search);
  const words = splitWords(q);
  // Where the words do not decide it, the search's first result shows whether the last one is a prefix.
  const isLastWordPrefix =
    decidePrefix(words) ?? (await findMatches(database, filters, q, 1)).at(0)?.cursor.isLastWordPrefix;
  if (isLastWordPrefix === undefined || hasOnlyPunctuation(q)) return 0;

  const conditions = await buildTextConditions(database, { words, isLastWordPrefix }, 'fullText');
  return countArrivedMatches(database, buildCriteria(filters, conditions), arrivalRange);
}
