import type { Schemas } from '../api/types.ts';
import { FOREIGN_POPULATION_RATIO } from './choose-candidate.ts';
import type { Gazetteer } from './gazetteer.ts';
import { getCountry, isCityState, isWorldCity, listWithAncestors } from './hierarchy.ts';
import { findNearestCity } from './nearby-cities.ts';
import { normaliseName } from './normalise-name.ts';
import { parseLocation } from './parse-location.ts';
import type { Coordinates, Location } from './types.ts';
import { UNAMBIGUOUS_COUNTRY_CODES } from './vocabulary.ts';

type Suggestion = Schemas['LocationSuggestion'];

const MAX_SUGGESTION_COUNT = 8;
/** Shorter text is more likely the start of a main name than a code, a small town or an alternate name. */
const MIN_COMPLETE_NAME_LENGTH = 5;
/** Per inhabitant, people search less for a region or country than for a city, and less by an alternate name. */
const AREA_WEIGHT = 0.1;
const ALIAS_WEIGHT = 0.02;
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
  if (isCityState(location.country) && location.name === location.country.name) return [];
  const shortLabel = `${location.name}, ${location.country.name}`;
  const needsRegion =
    REGION_LABEL_COUNTRY_CODES.includes(location.country.id) &&
    !location.region?.name.startsWith(location.name);
  return needsRegion ? [fullLabel, shortLabel] : [shortLabel, fullLabel];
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

function hasLabelPrefix(location: Location, prefix: string): boolean {
  return listLabels(location).some((label) => normaliseName(label).startsWith(prefix));
}

function getWeight(location: Location, userCountryCode: string | null): number {
  const kindWeight = location.kind === 'city' ? 1 : AREA_WEIGHT;
  const countryWeight = getCountry(location).id === userCountryCode ? FOREIGN_POPULATION_RATIO : 1;
  return location.population * kindWeight * countryWeight;
}

function sortByWeight(locations: Location[], getValue: (location: Location) => number): Location[] {
  return locations
    .map((location) => ({ location, weight: getValue(location) }))
    .sort((first, second) => second.weight - first.weight)
    .map(({ location }) => location);
}

/** Yields the locations that `text` can be the start of, the most likely first, some more than once. */
function* findMatches(
  gazetteer: Gazetteer,
  text: string,
  userCountryCode: string | null,
): Generator<Location> {
  const prefix = normaliseName(text);
  const names = gazetteer.namesByInitial.get(prefix[0]) ?? [];
  const listLocations = (isMatch: (name: string) => boolean): Location[] => [
    ...new Set(names.filter(isMatch).flatMap((name) => gazetteer.locationsByName.get(name) ?? [])),
  ];
  const completions = listLocations((name) => name.startsWith(prefix));
  const { locations, unresolvedWords } = parseLocation(gazetteer, text, userCountryCode);

  if (prefix.length < MIN_COMPLETE_NAME_LENGTH && !UNAMBIGUOUS_COUNTRY_CODES.has(prefix)) {
    for (const completion of sortByWeight(completions, (location) => getWeight(location, userCountryCode))) {
      if (hasLabelPrefix(completion, prefix) || locations.includes(completion)) yield completion;
    }
  } else {
    // "Singa" is a town in Sudan, but more often the start of Singapore.
    const isMinorCompletion = (location: Location): boolean =>
      location.kind === 'city' && !isWorldCity(location) && completions.includes(location);
    if (unresolvedWords.length === 0 && !locations.some(isMinorCompletion)) yield* locations;
    // In "london, ont", the name is complete and the region is not.
    const namesakes = listLocations((name) => prefix[name.length] === ' ' && prefix.startsWith(name));
    yield* sortByWeight(
      [...completions, ...namesakes.filter((location) => hasLabelPrefix(location, prefix))],
      (location) =>
        getWeight(location, userCountryCode) * (hasLabelPrefix(location, prefix) ? 1 : ALIAS_WEIGHT),
    );
  }
  yield* locations;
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
