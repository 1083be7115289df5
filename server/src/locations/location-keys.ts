// A job matches a location query when they have a key in common. Jobs store their keys, so the formats are fixed.
import type { Country, Location } from './types.ts';

const MAX_PHRASE_WORD_COUNT = 3;

export const REMOTE_KEY = 'remote';
export const REMOTE_ANYWHERE_KEY = 'remote:anywhere';

export function getLocationKey(location: Location): string {
  return `${location.kind}:${location.id}`;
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
