import type { Schemas } from '../../api/types.ts';
import { DAY_MS } from '../../clock.ts';
import type { Queryable } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { resolveLocationQuery } from '../../locations/location-query.ts';
import { findUserCountryCode } from '../../locations/service.ts';
import { getFilterLexeme, type FilterName } from './lexemes.ts';
import type { Conditions, MatchCriteria, SearchViewer } from './repository.ts';
import { matchAny, matchLexeme, type TsQuery } from './tsquery.ts';

export type SearchDependencies = Pick<Dependencies, 'clock' | 'gazetteer'> & { database: Queryable };

/** Everything that restricts a search, apart from its text. */
export interface Filters {
  viewer: SearchViewer;
  /** Company and location, which usually match few jobs. */
  selectiveQueries: TsQuery[];
  otherQueries: TsQuery[];
  postedSince: Date | undefined;
}

export function matchFilter(filterName: FilterName, values: (string | boolean)[]): TsQuery {
  return matchAny(values.map((value) => matchLexeme(getFilterLexeme(filterName, value))));
}

export async function resolveFilters(
  dependencies: SearchDependencies,
  userId: string,
  { companyId, location, topic, workMode, visaSponsorship, kind, postedWithin = 'any' }: Schemas['JobSearch'],
): Promise<Filters> {
  const selectiveQueries: TsQuery[] = [];
  if (companyId) selectiveQueries.push(matchFilter('company', [companyId]));
  if (location?.trim()) {
    // The user's own country decides between cities of the same name.
    const userCountryCode = await findUserCountryCode(dependencies, userId);
    const { keys } = resolveLocationQuery(dependencies.gazetteer, { label: location }, userCountryCode);
    selectiveQueries.push(matchFilter('location', keys));
  }

  const otherQueries: TsQuery[] = [];
  if (topic) otherQueries.push(matchFilter('topic', [topic]));
  if (workMode) otherQueries.push(matchFilter('workMode', [workMode]));
  if (visaSponsorship !== undefined) otherQueries.push(matchFilter('visaSponsorship', [visaSponsorship]));
  if (kind) otherQueries.push(matchFilter('kind', [kind]));

  const now = dependencies.clock.getNow();
  const postedSince =
    postedWithin === 'any' ? undefined : new Date(now.getTime() - Number(postedWithin) * DAY_MS);
  return { viewer: { userId, now }, selectiveQueries, otherQueries, postedSince };
}

/** The index tests conditions in order, so the selective filters precede the words and the others follow. */
export function buildCriteria(
  { viewer, selectiveQueries, otherQueries, postedSince }: Filters,
  { indexed, unindexed }: Conditions,
): MatchCriteria {
  return {
    viewer,
    postedSince,
    conditions: { indexed: [...selectiveQueries, ...indexed, ...otherQueries], unindexed },
  };
}
