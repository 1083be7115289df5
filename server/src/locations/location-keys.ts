// A job matches a location query when they have a key in common. Jobs store their keys, so the formats are fixed.
import type { Gazetteer } from './gazetteer.ts';
import { isCityState, isMajorCity, listWithAncestors } from './hierarchy.ts';
import { listNearbyCities, listNearbyMajorCities } from './nearby-cities.ts';
import type { City, Country, Location } from './types.ts';

const MAX_PHRASE_WORD_COUNT = 3;

export const REMOTE_KEY = 'remote';
export const REMOTE_ANYWHERE_KEY = 'remote:anywhere';

export function getLocationKey(location: Location): string {
  return `${location.kind}:${location.id}`;
}

/** Stands for the hundreds of towns around a major city, whose keys would make a query slow. */
function getVicinityKey(majorCity: City): string {
  return `near:${majorCity.id}`;
}

/** Returns the keys of a job in `location`. */
export function listJobKeys(gazetteer: Gazetteer, location: Location): string[] {
  const majorCities = location.kind === 'city' ? listNearbyMajorCities(gazetteer, location) : [];
  return [...listWithAncestors(location).map(getLocationKey), ...majorCities.map(getVicinityKey)];
}

/** Returns the keys that match jobs near a city, or inside a region or country. */
export function listQueryKeys(gazetteer: Gazetteer, location: Location): string[] {
  if (location.kind !== 'city') return [getLocationKey(location)];
  // A job in "Singapore" resolves to the country, and is still near every part of it.
  if (isCityState(location.country)) return [getLocationKey(location.country)];
  if (isMajorCity(location)) return [getVicinityKey(location)];
  return listNearbyCities(gazetteer, location).map(getLocationKey);
}

export function getRemoteKey(country: Country): string {
  return `remote:${country.id}`;
}

/** Identifies unresolved text by its first MAX_PHRASE_WORD_COUNT words. */
export function getPhraseKey(words: string[]): string {
  return `text:${words.slice(0, MAX_PHRASE_WORD_COUNT).join('-')}`;
}

/** Returns the key of every sequence of adjacent `words`. */
export function listPhraseKeys(words: string[]): string[] {
  return words.flatMap((_word, startIndex) => {
    const phrase = words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT);
    return phrase.map((_lastWord, lastIndex) => getPhraseKey(phrase.slice(0, lastIndex + 1)));
  });
}
