export interface Coordinates {
  lat: number;
  lng: number;
}

interface LocationBase {
  /** A GeoNames ID for a city, a GeoNames admin1 code for a region, ISO 3166-1 alpha-2 for a country. */
  id: string;
  name: string;
  population: number;
  /** For a region or country, the time zone of its most populous city. */
  timeZone: string;
}

export interface Country extends LocationBase {
  kind: 'country';
}

export interface Region extends LocationBase {
  kind: 'region';
  country: Country;
}

export interface City extends LocationBase, Coordinates {
  kind: 'city';
  /** Normalised. Only in the UK, where an address names the county in place of the region. */
  countyName: string | undefined;
  region: Region | undefined;
  country: Country;
}

export type Location = City | Region | Country;

/** A line of countries.jsonl or regions.jsonl. `names` and `codes` are normalised. */
export type AreaRow = [
  id: string,
  name: string,
  population: number,
  timeZone: string,
  names: string[],
  codes: string[],
];

/** A line of cities.jsonl. `names` and `countyName` are normalised. */
export type CityRow = [
  id: string,
  name: string,
  population: number,
  timeZone: string,
  names: string[],
  regionId: string,
  lat: number,
  lng: number,
  countyName?: string,
];
