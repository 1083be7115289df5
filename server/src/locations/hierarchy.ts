import type { Country, Location } from './types.ts';

/** Countries whose regions are commonly named alone ("Texas") or after a town ("Salem, OR"). */
export const REGION_FIRST_COUNTRY_CODES = ['US', 'CA', 'AU', 'GB'];

const CITY_STATE_CODES = ['GI', 'HK', 'MC', 'MO', 'SG'];
const MIN_MAJOR_CITY_POPULATION = 250_000;
const MIN_WORLD_CITY_POPULATION = 1_000_000;

export function getCountry(location: Location): Country {
  return location.kind === 'country' ? location : location.country;
}

/** Returns `location`, then its region and its country. */
export function listWithAncestors(location: Location): Location[] {
  if (location.kind === 'country') return [location];
  if (location.kind === 'city' && location.region) return [location, location.region, location.country];
  return [location, location.country];
}

export function isInside(location: Location, area: Location): boolean {
  if (location.kind === 'country') return false;
  return location.country === area || (location.kind === 'city' && location.region === area);
}

export function filterInside(locations: Location[], areas: Location[]): Location[] {
  return locations.filter((location) => areas.some((area) => isInside(location, area)));
}

export function isCityState(country: Country): boolean {
  return CITY_STATE_CODES.includes(country.id);
}

export function isMajorRegion(location: Location): boolean {
  return location.kind === 'region' && REGION_FIRST_COUNTRY_CODES.includes(location.country.id);
}

export function isMajorCity(location: Location): boolean {
  return location.kind === 'city' && location.population >= MIN_MAJOR_CITY_POPULATION;
}

/** A city so well known that its name in a list does not mean a namesake. */
export function isWorldCity(location: Location): boolean {
  return location.kind === 'city' && location.population >= MIN_WORLD_CITY_POPULATION;
}
