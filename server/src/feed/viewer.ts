import type { Schemas } from '../api/types.ts';
import type { Dependencies } from '../dependencies.ts';
import { resolveLocationQuery, type LocationQuery } from '../locations/location-query.ts';

export type ViewerDependencies = Pick<Dependencies, 'clock' | 'gazetteer'>;
export type RankingDependencies = ViewerDependencies & Pick<Dependencies, 'database'>;

/** The user for whom items are ranked, at the time of one request. */
export interface Viewer {
  profile: Schemas['Profile'];
  location: LocationQuery;
  now: Date;
}

export function createViewer({ clock, gazetteer }: ViewerDependencies, profile: Schemas['Profile']): Viewer {
  return { profile, location: resolveLocationQuery(gazetteer, profile.location), now: clock.getNow() };
}

export function matchesLocation(item: { locationKeys: string[] }, queryKeys: string[]): boolean {
  return item.locationKeys.some((key) => queryKeys.includes(key));
}
