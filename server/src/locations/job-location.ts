import type { Gazetteer } from './gazetteer.ts';
import { getCountry, listWithAncestors } from './hierarchy.ts';
import {
  getRemoteKey,
  listJobKeys,
  listPhraseKeys,
  REMOTE_ANYWHERE_KEY,
  REMOTE_KEY,
} from './location-keys.ts';
import { parseLocation } from './parse-location.ts';
import type { Location } from './types.ts';

export interface JobLocation {
  /** Sorted. The job matches a `LocationQuery` that has one of them. */
  keys: string[];
  /** Equal for two spellings of one location, such as "Palo Alto, CA" and "PALO ALTO, California". */
  identity: string;
  /** The published country, or else that of the first location. */
  countryCode: string | null;
  isRemote: boolean;
  /** The time zone of the first location. */
  timeZone: string | null;
  /** The gazetteer's names for the job's cities, regions and countries. */
  names: string[];
}

function listRemoteKeys(locations: Location[], unresolvedWords: string[]): string[] {
  // Unresolved words can be a restriction, as in "Remote - Americas".
  const isOpenAnywhere = locations.length === 0 && unresolvedWords.length === 0;
  if (isOpenAnywhere) return [REMOTE_KEY, REMOTE_ANYWHERE_KEY];
  return [REMOTE_KEY, ...locations.map(getCountry).map(getRemoteKey)];
}

export function resolveJobLocation(
  gazetteer: Gazetteer,
  text: string,
  publishedCountryCode?: string | null,
): JobLocation {
  // Intl.Locale canonicalises the case and aliases such as UK.
  const countryCode = (publishedCountryCode && new Intl.Locale(`und-${publishedCountryCode}`).region) || null;
  const { locations, isRemote, unresolvedWords } = parseLocation(gazetteer, text, countryCode);
  const publishedCountry = countryCode && gazetteer.countriesById.get(countryCode);
  if (locations.length === 0 && publishedCountry) locations.push(publishedCountry);

  const firstLocation = locations.at(0);
  const keys = [
    ...locations.flatMap((location) => listJobKeys(gazetteer, location)),
    ...(isRemote ? listRemoteKeys(locations, unresolvedWords) : []),
    ...listPhraseKeys(unresolvedWords),
  ];
  const sortedKeys = [...new Set(keys)].sort();
  return {
    keys: sortedKeys,
    identity: sortedKeys.join(' '),
    countryCode: countryCode ?? (firstLocation ? getCountry(firstLocation).id : null),
    isRemote,
    timeZone: firstLocation?.timeZone ?? null,
    names: [...new Set(locations.flatMap(listWithAncestors).map((location) => location.name))],
  };
}
