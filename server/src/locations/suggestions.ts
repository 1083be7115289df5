import type { Schemas } from '../api/types.ts';
import { FOREIGN_POPULATION_RATIO } from './choose-candidate.ts';
import type { Gazetteer } from './gazetteer.ts';
import { getCountry, listWithAncestors } from './hierarchy.ts';
import { findNearestCity } from './nearby-cities.ts';
import { normaliseName } from './normalise-name.ts';
import { parseLocation } from './parse-location.ts';
import type { Coordinates, Location } from './types.ts';

type Suggestion = Schemas['LocationSuggestion'];

const MAX_SUGGESTION_COUNT = 8;
/** Shorter text is more likely the start of a main name than a code, a small town or an alternate name. */
const MIN_COMPLETE_NAME_LENGTH = 5;
const AREA_POPULATION_DIVISOR = 10;
const MIN_REMOTE_PREFIX_LENGTH = 3;
/** Countries where a city is customarily written with its state or province. */
const REGION_LABEL_COUNTRY_CODES = ['US', 'CA', 'AU'];

const REMOTE_SUGGESTION: Suggestion = {
  label: 'Remote',
  name: 'Remote',
  kind: 'remote',
  regionName: null,
  countryName: null,
  lat: null,
  lng: null,
};

/** Returns the labels that can describe `location`, the preferred one first. */
function listLabels(location: Location): string[] {
  const fullLabel = listWithAncestors(location)
    .map(({ name }) => name)
    .join(', ');
  if (location.kind !== 'city') return [fullLabel];
  const shortLabel = `${location.name}, ${location.country.name}`;
  return REGION_LABEL_COUNTRY_CODES.includes(location.country.id)
    ? [fullLabel, shortLabel]
    : [shortLabel, fullLabel];
}

/** Returns a label that resolves to `location`. The smaller of two namesakes in one region has none. */
function findLabel(gazetteer: Gazetteer, location: Location): string | undefined {
  return listLabels(location).find((label) => {
    const { locations } = parseLocation(gazetteer, label, null);
    return locations.length === 1 && locations[0] === location;
  });
}

function buildSuggestion(location: Location, label: string): Suggestion {
  const city = location.kind === 'city' ? location : undefined;
  return {
    label,
    name: location.name,
    kind: location.kind,
    regionName: city?.region?.name ?? null,
    countryName: location.kind === 'country' ? null : location.country.name,
    lat: city?.lat ?? null,
    lng: city?.lng ?? null,
  };
}

/** Returns the locations that have one of `names`, the most likely first. */
function listByName(gazetteer: Gazetteer, names: string[], userCountryCode: string | null): Location[] {
  const getWeight = (location: Location): number => {
    // People search for cities more often than for the regions and countries that outnumber them.
    const population =
      location.kind === 'city' ? location.population : location.population / AREA_POPULATION_DIVISOR;
    return getCountry(location).id === userCountryCode ? population * FOREIGN_POPULATION_RATIO : population;
  };
  const locations = new Set(names.flatMap((name) => gazetteer.locationsByName.get(name) ?? []));
  return [...locations].sort((first, second) => getWeight(second) - getWeight(first));
}

function hasLabelPrefix(location: Location, prefix: string): boolean {
  return listLabels(location).some((label) => normaliseName(label).startsWith(prefix));
}

/** Yields the locations that `text` can be the start of, the most likely first, some more than once. */
function* findMatches(
  gazetteer: Gazetteer,
  text: string,
  userCountryCode: string | null,
): Generator<Location> {
  const prefix = normaliseName(text);
  const names = gazetteer.namesByInitial.get(prefix[0]) ?? [];
  const completions = listByName(
    gazetteer,
    names.filter((name) => name.startsWith(prefix)),
    userCountryCode,
  );
  // In "london, ont", the name is complete and the region is not.
  const completeNames = names.filter((name) => prefix[name.length] === ' ' && prefix.startsWith(name));
  const resolvedLocations = parseLocation(gazetteer, text, userCountryCode).locations;

  if (prefix.length >= MIN_COMPLETE_NAME_LENGTH) yield* resolvedLocations;
  else
    yield* resolvedLocations.filter(
      (location) => location.kind === 'country' && gazetteer.locationsByName.get(prefix)?.includes(location),
    );
  for (const location of [...completions, ...listByName(gazetteer, completeNames, userCountryCode)]) {
    if (hasLabelPrefix(location, prefix)) yield location;
  }
  yield* resolvedLocations.filter((location) => completions.includes(location));
  if (prefix.length >= MIN_COMPLETE_NAME_LENGTH) yield* completions;
}

export function suggestLocations(
  gazetteer: Gazetteer,
  text: string,
  userCountryCode: string | null,
): Suggestion[] {
  const prefix = normaliseName(text);
  const suggestions =
    prefix.length >= MIN_REMOTE_PREFIX_LENGTH && 'remote'.startsWith(prefix) ? [REMOTE_SUGGESTION] : [];
  for (const location of findMatches(gazetteer, text, userCountryCode)) {
    const label = findLabel(gazetteer, location);
    if (!label || suggestions.some((suggestion) => suggestion.label === label)) continue;
    suggestions.push(buildSuggestion(location, label));
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}

export function suggestNearestCity(gazetteer: Gazetteer, point: Coordinates): Suggestion[] {
  const city = findNearestCity(gazetteer, point);
  // With its coordinates, a bare name identifies a city that has no label of its own.
  return city ? [buildSuggestion(city, findLabel(gazetteer, city) ?? city.name)] : [];
}
