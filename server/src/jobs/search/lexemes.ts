// A job's words, filter values and posting time share one tsvector, so that one index scan applies them all.
// A leading symbol that no word contains separates the kinds. Changing a format needs a migration.
import { HOUR_MS } from '../../clock.ts';

/** The headline is the title, company and location. The full text adds the description and topic names. */
export const TEXT_SCOPES = ['headline', 'fullText'] as const;
export type TextScope = (typeof TEXT_SCOPES)[number];

export type FilterName =
  'kind' | 'location' | 'locationName' | 'topic' | 'company' | 'workMode' | 'visaSponsorship';

/** Time is divided into periods of each duration, and a job has a lexeme for each period that it was posted in. */
export const PERIOD_DURATIONS_MS = [4, 32, 256, 2048].map((hourCount) => hourCount * HOUR_MS);

export function getTermLexeme(scope: TextScope, term: string): string {
  return scope === 'headline' ? `^${term}` : term;
}

export function getFilterLexeme(filterName: FilterName, value: string | boolean): string {
  return `=${filterName}:${value}`;
}

export function getPeriodLexeme(durationMs: number, timeMs: number): string {
  return `@${durationMs / HOUR_MS}:${Math.floor(timeMs / durationMs)}`;
}
