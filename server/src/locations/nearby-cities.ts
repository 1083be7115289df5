import type { Gazetteer } from './gazetteer.ts';
import type { City, Coordinates } from './types.ts';

export const NEARBY_RADIUS_KM = 40;
const MAX_NEAREST_CITY_DISTANCE_KM = 500;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latTerm + lngScale * lngTerm));
}

export function isWithin(from: Coordinates, to: Coordinates, radiusKm: number): boolean {
  // The difference in latitude excludes most cities without trigonometry.
  return (
    Math.abs(to.lat - from.lat) * KM_PER_LATITUDE_DEGREE <= radiusKm && getDistanceKm(from, to) <= radiusKm
  );
}

/** Returns a superset of the cities within `radiusKm` of `centre`. */
function listCitiesAtLatitude(gazetteer: Gazetteer, centre: Coordinates, radiusKm: number): City[] {
  const radiusDegrees = radiusKm / KM_PER_LATITUDE_DEGREE;
  const cities: City[] = [];
  for (let lat = Math.floor(centre.lat - radiusDegrees); lat <= centre.lat + radiusDegrees; lat++) {
    cities.push(...(gazetteer.citiesByLatitude.get(lat) ?? []));
  }
  return cities;
}

function isNearby(centre: City, city: City): boolean {
  return city.country === centre.country && isWithin(centre, city, NEARBY_RADIUS_KM);
}

/** Includes `centre`. */
export function listNearbyCities(gazetteer: Gazetteer, centre: City): City[] {
  return listCitiesAtLatitude(gazetteer, centre, NEARBY_RADIUS_KM).filter((city) => isNearby(centre, city));
}

export function listNearbyMajorCities(gazetteer: Gazetteer, centre: City): City[] {
  const majorCities = gazetteer.majorCitiesByCountry.get(centre.country) ?? [];
  return majorCities.filter((city) => isNearby(centre, city));
}

function findMinimum(cities: City[], getValue: (city: City) => number): City {
  const values = cities.map(getValue);
  return cities[values.indexOf(Math.min(...values))];
}

/**
 * A city's radius grows with the square root of its population. Distance is measured in those units, so that
 * a point in central London gives London rather than the closest of its districts.
 */
export function findNearestCity(gazetteer: Gazetteer, point: Coordinates): City | undefined {
  for (const radiusKm of [NEARBY_RADIUS_KM, MAX_NEAREST_CITY_DISTANCE_KM]) {
    const cities = listCitiesAtLatitude(gazetteer, point, radiusKm).filter((city) =>
      isWithin(point, city, radiusKm),
    );
    if (cities.length === 0) continue;
    const closestCity = findMinimum(cities, (city) => getDistanceKm(point, city));
    const neighbours = cities.filter((city) => isNearby(closestCity, city));
    return findMinimum(neighbours, (city) => getDistanceKm(point, city) / Math.sqrt(city.population + 1));
  }
  return undefined;
}
