import type { Schemas } from '../api/types.ts';
import type { Gazetteer } from './gazetteer.ts';
import { getCountry } from './hierarchy.ts';
import {
  getLocationKey,
  getPhraseKey,
  getRemoteKey,
  listQueryKeys,
  REMOTE_ANYWHERE_KEY,
  REMOTE_KEY,
} from './location-keys.ts';
import { findNearestCity, isWithin, NEARBY_RADIUS_KM } from './nearby-cities.ts';
import { normaliseName } from './normalise-name.ts';
import { parseLocation, type ParsedLocation } from './parse-location.ts';

/** Each list of keys matches the jobs that have one of them in `JobLocation.keys`. */
export interface LocationQuery {
  /** Jobs in or near the location. */
  keys: string[];
  /** Remote jobs that are open to the location's country. */
  remoteKeys: string[];
  /** Jobs anywhere in the location's country. */
  countryKeys: string[];
  countryCode: string | null;
  /** A short name, for the reason on a card. */
  name: string;
}

/** Coordinates choose among namesakes and replace a label that does not resolve. They override no other label. */
function parseWithCoordinates(
  gazetteer: Gazetteer,
  { label, lat, lng }: Schemas['ProfileLocation'],
  userCountryCode: string | null,
): ParsedLocation {
  const parsedLabel = parseLocation(gazetteer, label, userCountryCode);
  if (typeof lat !== 'number' || typeof lng !== 'number') return parsedLabel;
  if (parsedLabel.isRemote || parsedLabel.locations.some((location) => location.kind !== 'city'))
    return parsedLabel;

  const namesakes = gazetteer.locationsByName.get(normaliseName(label)) ?? [];
  const city =
    parsedLabel.locations.length === 0
      ? findNearestCity(gazetteer, { lat, lng })
      : namesakes.find(
          (namesake) => namesake.kind === 'city' && isWithin({ lat, lng }, namesake, NEARBY_RADIUS_KM),
        );
  return city ? { ...parsedLabel, locations: [city] } : parsedLabel;
}

function listUnresolvedKeys({ isRemote, unresolvedWords }: ParsedLocation): string[] {
  if (unresolvedWords.length > 0) return [getPhraseKey(unresolvedWords)];
  return isRemote ? [REMOTE_KEY] : [];
}

/** Resolves a profile's location or a search filter to the keys of the jobs that it matches. */
export function resolveLocationQuery(
  gazetteer: Gazetteer,
  input: Schemas['ProfileLocation'],
  userCountryCode: string | null = null,
): LocationQuery {
  const parsedInput = parseWithCoordinates(gazetteer, input, userCountryCode);
  const { locations, isRemote } = parsedInput;
  if (locations.length === 0) {
    return {
      keys: listUnresolvedKeys(parsedInput),
      remoteKeys: [REMOTE_ANYWHERE_KEY],
      countryKeys: [],
      countryCode: null,
      name: input.label.trim(),
    };
  }

  const countries = [...new Set(locations.map(getCountry))];
  const remoteKeys = [...countries.map(getRemoteKey), REMOTE_ANYWHERE_KEY];
  // "Remote, UK" asks for remote jobs only; "London or remote" asks for London's jobs too.
  const onSiteKeys = locations
    .filter((location) => !isRemote || location.kind === 'city')
    .flatMap((location) => listQueryKeys(gazetteer, location));
  return {
    keys: [...new Set(onSiteKeys), ...(isRemote ? remoteKeys : [])],
    remoteKeys,
    countryKeys: countries.map(getLocationKey),
    countryCode: countries[0].id,
    name: locations.length === 1 && !isRemote ? locations[0].name : input.label.trim(),
  };
}
