// A job's words, filter values and posting time share one tsvector, so that one index scan applies them all.
// A leading symbol that no word contains separates the kinds. Changing a format needs a migration.

/** The headline is the title, company and location. The full text adds the description, topics and region. */
export const TEXT_SCOPES = ['headline', 'fullText'] as const;
export type TextScope = (typeof TEXT_SCOPES)[number];

export type FilterName =
  'kind' | 'location' | 'locationName' | 'topic' | 'company' | 'workMode' | 'visaSponsorship';

export function getTermLexeme(scope: TextScope, term: string): string {
  return scope === 'headline' ? `^${term}` : term;
}

export function getFilterLexeme(filterName: FilterName, value: string | boolean): string {
  return `=${filterName}:${value}`;
}

/**
 * Time is divided into periods of each of these lengths, and a job has the lexeme of each period in which it
 * was posted. The SQL builders below read `hour_count` from this FROM item.
 */
export const PERIOD_LENGTHS_SQL = 'unnest(ARRAY[4, 32, 256, 2048]) AS hour_count';

function buildPeriodNumberSql(timeSql: string): string {
  return `floor(date_part('epoch', ${timeSql}) / (hour_count * 3600))`;
}

export function buildPeriodStartSql(timeSql: string): string {
  return `to_timestamp(${buildPeriodNumberSql(timeSql)} * hour_count * 3600)`;
}

export function buildPeriodLexemeSql(timeSql: string): string {
  return `format('@%s:%s', hour_count, ${buildPeriodNumberSql(timeSql)})`;
}
