import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadGazetteer } from '../../src/locations/gazetteer.ts';
import { resolveJobLocation } from '../../src/locations/job-location.ts';
import { resolveLocationQuery } from '../../src/locations/location-query.ts';
import { parseLocation } from '../../src/locations/parse-location.ts';
import { suggestLocations } from '../../src/locations/suggestions.ts';

const gazetteer = loadGazetteer();

/** Formats a US city with its state, any other city with its country, and an area as its name. */
function formatLocations(text: string, countryCode: string | null = null) {
  return parseLocation(gazetteer, text, countryCode).locations.map((location) => {
    if (location.kind !== 'city') return location.name;
    return `${location.name} (${location.country.id === 'US' ? location.region?.id : location.country.id})`;
  });
}

const CASES_BY_RULE: Record<string, [text: string, expected: string[]][]> = {
  'a bare name is a country, then a major region, then the largest city': [
    ['India', ['India']],
    ['Georgia', ['Georgia']],
    ['Holland', ['Netherlands']],
    ['Ontario', ['Ontario']],
    ['Washington', ['Washington']],
    ['Scotland', ['Scotland']],
    ['New York', ['New York (US.NY)']],
    ['Paris', ['Paris (FR)']],
    ['York', ['York (GB)']],
    ['Buenos Aires', ['Buenos Aires (AR)']],
    ['Bavaria', ['Bavaria']],
  ],
  'a part qualifies a city that lies inside it': [
    ['Salem, OR', ['Salem (US.OR)']],
    ['Lyon, FR', ['Lyon (FR)']],
    ['Paris, TX', ['Paris (US.TX)']],
    ['Ontario, CA', ['Ontario (US.CA)']],
    ['Perth, WA', ['Perth (AU)']],
    ['Belém, PA', ['Belém (BR)']],
    ['Washington, D.C.', ['Washington (US.DC)']],
    ['New York, New York, USA', ['New York (US.NY)']],
    ['US-IN-Columbus', ['Columbus (US.IN)']],
    ['Guildford, Surrey', ['Guildford (GB)']],
    ['Milan, MI, Italy', ['Milan (IT)']],
  ],
  'any other part is another location': [
    ['New York, London', ['New York (US.NY)', 'London (GB)']],
    ['London, Germany', ['London (GB)', 'Germany']],
    ['California, Texas', ['California', 'Texas']],
    ['NYC, LA', ['New York (US.NY)', 'Los Angeles (US.CA)']],
    ['Leeds or Bristol', ['Leeds (GB)', 'Bristol (GB)']],
    ['Texas; Paris', ['Texas', 'Paris (FR)']],
    ['Arlington or Reston, VA', ['Arlington (US.VA)', 'Reston (US.VA)']],
    ['Paris or Austin, TX', ['Paris (FR)', 'Austin (US.TX)']],
  ],
  'an unknown town resolves to its region or country': [
    ['Nowhereville, TX', ['Texas']],
    ['Nowhereville, CA', ['California']],
    ['Nowhereville, LA', ['Louisiana']],
    ['Nowhereville, New York, United States', ['New York State']],
    ['Nowhereville, TM, RO', ['Romania']],
    ['Berlin, VT', ['Vermont']],
    ['Peru, VT', ['Vermont']],
    ['Norwood, LA', ['Louisiana']],
  ],
  'spelling does not matter': [
    ['  são   PAULO ', ['São Paulo (BR)']],
    ['austin tx', ['Austin (US.TX)']],
    ['Saint Louis', ['St. Louis (US.MO)']],
    ['Köln', ['Cologne (DE)']],
    ['Ｔｏｋｙｏ', ['Tokyo (JP)']],
    ['東京', ['Tokyo (JP)']],
    ['U.S.A.', ['United States']],
    ['Deutschland', ['Germany']],
    ['Trinidad & Tobago', ['Trinidad and Tobago']],
  ],
  'addresses and site names are ignored': [
    ['Greater Boston Area', ['Boston (US.MA)']],
    ['12 Dallas Parkway, Ste 4, Plano, TX 75024', ['Plano (US.TX)']],
    ['Bangalore Tech Park', ['Bengaluru (IN)']],
    ['Johannesburg, SA', ['Johannesburg (ZA)']],
    ['Mumbai, India, APAC', ['Mumbai (IN)']],
  ],
  'a name inside another name is not a location': [
    ['Londonderry Road', []],
    ['London Road', []],
    ['Perry Mason Building', []],
    ['Van Dyke Library', []],
    ['Central', []],
    ['Multiple locations', []],
    ['', []],
  ],
};

describe.each(Object.entries(CASES_BY_RULE))('%s', (_rule, cases) => {
  it.each(cases)('resolves "%s" to %j', (text, expected) => {
    expect(formatLocations(text)).toEqual(expected);
  });
});

describe('the preferred country', () => {
  it('decides between cities of similar size', () => {
    expect(formatLocations('Cambridge', 'US')).toEqual(['Cambridge (US.MA)']);
  });

  it('yields to a city that is ten times larger', () => {
    expect(formatLocations('London', 'CA')).toEqual(['London (GB)']);
  });

  it('decides between a state code and a country code', () => {
    expect(formatLocations('Salem, IN', 'IN')).toEqual(['Salem (IN)']);
  });

  it('decides between a state and a country of one name', () => {
    expect(parseLocation(gazetteer, 'Georgia', 'US').locations).toMatchObject([{ id: 'US.GA' }]);
  });
});

describe('arbitrary text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'London',
      'New York',
      'CA',
      'in',
      'OR',
      'US',
      'Remote',
      'constructor',
      ',',
      ';',
      ' - ',
      '(',
      '\0',
    ),
    fc.string16bits({ maxLength: 6 }),
    fc.fullUnicodeString({ maxLength: 6 }),
  );
  const locationText = fc.array(fragment, { maxLength: 12 }).map((fragments) => fragments.join(' '));
  const parameters = { seed: 20270110, numRuns: 1000 };

  it('gives keys of only letters, digits and separators', () => {
    fc.assert(
      fc.property(locationText, (text) => {
        const keys = [
          ...resolveJobLocation(gazetteer, text).keys,
          ...resolveLocationQuery(gazetteer, { label: text }).keys,
        ];
        expect(keys.join('')).toMatch(/^[\p{L}\p{M}\p{N}:.-]*$/u);
      }),
      parameters,
    );
  });

  it('matches a job with the same text, unless it has no key', () => {
    fc.assert(
      fc.property(locationText, (text) => {
        const jobKeys = resolveJobLocation(gazetteer, text).keys;
        const queryKeys = resolveLocationQuery(gazetteer, { label: text }).keys;
        expect(queryKeys.some((key) => jobKeys.includes(key))).toBe(jobKeys.length > 0);
      }),
      parameters,
    );
  });

  it('gives at most eight suggestions', () => {
    fc.assert(
      fc.property(locationText, (text) => {
        expect(suggestLocations(gazetteer, text, null).length).toBeLessThanOrEqual(8);
      }),
      parameters,
    );
  });
});
