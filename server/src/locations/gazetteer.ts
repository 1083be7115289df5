import { readFileSync } from 'node:fs';
import { isMajorCity } from './hierarchy.ts';
import type { AreaRow, City, CityRow, Country, Location, Region } from './types.ts';

/** Names and codes are normalised. */
export interface Gazetteer {
  countriesById: Map<string, Country>;
  /** In each list, countries precede regions, and cities follow by descending population. */
  locationsByName: Map<string, Location[]>;
  areasByCode: Map<string, Location[]>;
  namesByInitial: Map<string, string[]>;
  /** Keyed by `Math.floor(lat)`. */
  citiesByLatitude: Map<number, City[]>;
  majorCitiesByCountry: Map<Country, City[]>;
}

function* readRows<Row>(fileName: string): Generator<Row> {
  const text = readFileSync(new URL(`../../data/gazetteer/${fileName}`, import.meta.url), 'utf8');
  for (const line of text.trimEnd().split('\n')) yield JSON.parse(line);
}

function addToIndex<Key, Value>(index: Map<Key, Value[]>, keys: Key[], value: Value): void {
  for (const key of keys) {
    const values = index.get(key);
    if (values) values.push(value);
    else index.set(key, [value]);
  }
}

export function loadGazetteer(): Gazetteer {
  const countriesById = new Map<string, Country>();
  const regionsById = new Map<string, Region>();
  const locationsByName = new Map<string, Location[]>();
  const areasByCode = new Map<string, Location[]>();
  const namesByInitial = new Map<string, string[]>();
  const citiesByLatitude = new Map<number, City[]>();
  const majorCitiesByCountry = new Map<Country, City[]>();

  function getRegionCountry(regionId: string): Country {
    const country = countriesById.get(regionId.slice(0, 2));
    if (!country) throw new Error(`regionId ${regionId} has no row in countries.jsonl`);
    return country;
  }

  for (const [id, name, population, timeZone, names, codes] of readRows<AreaRow>('countries.jsonl')) {
    const country: Country = { kind: 'country', id, name, population, timeZone };
    countriesById.set(id, country);
    addToIndex(locationsByName, names, country);
    addToIndex(areasByCode, codes, country);
  }

  for (const [id, name, population, timeZone, names, codes] of readRows<AreaRow>('regions.jsonl')) {
    const region: Region = { kind: 'region', id, name, population, timeZone, country: getRegionCountry(id) };
    regionsById.set(id, region);
    addToIndex(locationsByName, names, region);
    addToIndex(areasByCode, codes, region);
  }

  for (const row of readRows<CityRow>('cities.jsonl')) {
    const [id, name, population, timeZone, names, regionId, lat, lng, countyName] = row;
    const region = regionsById.get(regionId);
    const country = getRegionCountry(regionId);
    const city: City = {
      kind: 'city',
      id,
      name,
      population,
      timeZone,
      lat,
      lng,
      countyName,
      region,
      country,
    };
    addToIndex(locationsByName, names, city);
    addToIndex(citiesByLatitude, [Math.floor(lat)], city);
    if (isMajorCity(city)) addToIndex(majorCitiesByCountry, [country], city);
  }

  for (const name of locationsByName.keys()) addToIndex(namesByInitial, [name[0]], name);

  return {
    countriesById,
    locationsByName,
    areasByCode,
    namesByInitial,
    citiesByLatitude,
    majorCitiesByCountry,
  };
}
