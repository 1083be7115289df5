// Normalised words and phrases that have a meaning of their own in a location text.

function parseList(text: string): Set<string> {
  return new Set(text.split(/,\s*/));
}

export const REMOTE_PHRASES =
  parseList(`remote, remote friendly, remotely, remoto, remota, work from home, work at home, wfh,
  home based, homebased, virtual, anywhere, telecommute, telework, teletrabajo, teletravail`);

/** These end one name and start another. */
export const CONJUNCTIONS = parseList('and, or, in, near');

/** These leave the meaning of the name beside them unchanged: "Greater Boston Area". */
export const IGNORED_PHRASES = parseList(`area, based, campus, downtown, first, flexible, from, fully, global,
  greater, head office, headquarters, hq, hybrid, location, locations, metro, metropolitan, multiple,
  nationwide, no remote, non remote, not remote, office, offices, on site, only, onsite, plant, store, the, various, within,
  work from, worldwide`);

/** Names of some town or region that, in a job listing, almost always mean something else. */
export const GENERIC_NAMES =
  parseList(`airport, america, apac, asia, capital, center, central, centre, centro, city,
  city center, city centre, coast, college, district, east, east coast, eastern, home, midlands, midtown, north,
  north east, north west, northeast, northern, northwest, pacific, park, south, south east, south west,
  southeast, southern, southwest, ste, university, west, west coast, western`);

/** After a name, these make it the name of something else: "Dallas Parkway", "Bergen County". */
export const NAME_SUFFIXES = parseList(`ave, avenue, blvd, boulevard, county, dr, drive, highway, hwy, lane,
  parkway, pkwy, rd, road, square, st, street, way`);

/** Before a name, these make it the name of another town: "New Pekin". */
export const NAME_PREFIXES = parseList(
  'ft, lake, little, mt, new, nova, novo, nueva, port, san, santa, sao, st',
);

/** Names of both a city and a region that mean the city. */
export const CITY_FIRST_NAMES = parseList('new york, la');

/** Country codes that job listings use for nothing else. */
export const UNAMBIGUOUS_COUNTRY_CODES = parseList('uae, uk, us, usa');
