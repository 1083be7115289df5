import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api/types.ts';
import { parseLocation } from '../../src/locations/parse-location.ts';
import { suggestLocations } from '../../src/locations/suggestions.ts';
import { createAccount } from '../support/accounts.ts';
import { requestAs } from '../support/client.ts';
import { dependencies } from '../support/server.ts';
import { createUser, type TestUser } from '../support/users.ts';

async function listLabels(query: object, user?: TestUser) {
  const client = requestAs(user ?? (await createAccount()));
  const response = await client.get('/locations').query(query).expect(200);
  return response.body.items.map((suggestion: Schemas['LocationSuggestion']) => suggestion.label);
}

describe('GET /locations?q=', () => {
  it.each([
    ['lon', 'London, United Kingdom'],
    ['London, Ont', 'London, Ontario, Canada'],
    ['portland me', 'Portland, Maine, United States'],
    ['san fran', 'San Francisco, California, United States'],
    ['new york', 'New York, United States'],
    ['nyc', 'New York, United States'],
    ['münch', 'Munich, Germany'],
    ['germ', 'Germany'],
    ['singa', 'Singapore'],
    ['uk', 'United Kingdom'],
    ['texas', 'Texas, United States'],
    ['remo', 'Remote'],
  ])('completes "%s" to "%s" first', async (q, expectedLabel) => {
    const [label] = await listLabels({ q });

    expect(label).toBe(expectedLabel);
  });

  it("prefers a city in the user's country", async () => {
    const user = await createUser({ location: { label: 'Boston, MA' } });

    const [label] = await listLabels({ q: 'cambr' }, user);

    expect(label).toBe('Cambridge, Massachusetts, United States');
  });

  it.each(['', '%', 'zzzzzz'])('suggests nothing for "%s"', async (q) => {
    expect(await listLabels({ q })).toEqual([]);
  });

  it('returns labels that resolve to the suggested location in any country', () => {
    const { gazetteer } = dependencies;
    const names = [...gazetteer.locationsByName.keys()];
    const countryCodes = fc.constantFrom(null, 'US', 'GB', 'IN', 'CA');

    fc.assert(
      fc.property(fc.nat(names.length - 1), countryCodes, (index, countryCode) => {
        for (const { label, name, kind, lat } of suggestLocations(gazetteer, names[index], null)) {
          expect(parseLocation(gazetteer, label, countryCode).locations).toMatchObject([
            { name, kind, ...(lat && { lat }) },
          ]);
        }
      }),
      { seed: 20270110, numRuns: 1000 },
    );
  });
});

describe('GET /locations?lat=&lng=', () => {
  it.each([
    [51.52, -0.1, 'London, United Kingdom'],
    [51.24, -0.58, 'Guildford, United Kingdom'],
    [42.31, -83.02, 'Windsor, Ontario, Canada'],
    [-23.0, 133.5, 'Alice Springs, Northern Territory, Australia'],
  ])('names %d, %d as %s', async (lat, lng, expectedLabel) => {
    expect(await listLabels({ lat, lng })).toEqual([expectedLabel]);
  });

  it('finds no city in mid-ocean', async () => {
    expect(await listLabels({ lat: -48, lng: -123 })).toEqual([]);
  });

  it('returns 400 for lat without lng', async () => {
    const account = await createAccount();

    const response = await requestAs(account).get('/locations?lat=51.5');

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('lng') });
  });
});
