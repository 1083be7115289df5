import { describe, expect, it } from 'vitest';
import { loadGazetteer } from '../../src/locations/gazetteer.ts';
import { resolveJobLocation } from '../../src/locations/job-location.ts';
import { resolveLocationQuery } from '../../src/locations/location-query.ts';

const gazetteer = loadGazetteer();

function filterByKeys(jobLocations: string[], queryKeys: string[]) {
  return jobLocations.filter((text) =>
    resolveJobLocation(gazetteer, text).keys.some((key) => queryKeys.includes(key)),
  );
}

describe('a location query', () => {
  it.each([
    ['Remote', ['Work from home', 'US-IL-REMOTE'], ['Chicago, IL', 'Leeds (not remote)']],
    ['Detroit', ['Dearborn, MI'], ['Windsor, ON']],
    ['Texas', ['Austin', 'Remote - Texas'], ['Remote - Ohio']],
    ['Singapore, Singapore', ['Singapore'], ['Johor Bahru']],
    ['Remote, UK', ['Remote in UK', 'Remote'], ['London', 'Remote in USA']],
    ['Little Whinging', ['Little Whinging, England'], ['Great Whinging']],
    ['hogsmeade', ['Hogsmeade Station'], ['Hogsmeadestead']],
    ['%', [], ['London', '%']],
  ])('"%s" finds %j and not %j', (label, expected, excluded) => {
    const { keys } = resolveLocationQuery(gazetteer, { label }, 'GB');

    expect(filterByKeys([...expected, ...excluded], keys)).toEqual(expected);
  });

  it('has remote keys for the jobs that are open to its country', () => {
    const { remoteKeys } = resolveLocationQuery(gazetteer, { label: 'London' });
    const jobLocations = ['Remote', 'Remote in UK', 'Remote in USA', 'Remote - Americas', 'Leeds'];

    expect(filterByKeys(jobLocations, remoteKeys)).toEqual(['Remote', 'Remote in UK']);
  });

  it('has country keys for the rest of its country', () => {
    const { countryKeys } = resolveLocationQuery(gazetteer, { label: 'London' });

    expect(filterByKeys(['Leeds', 'Scotland', 'Dublin'], countryKeys)).toEqual(['Leeds', 'Scotland']);
  });

  it('has one key for a major city', () => {
    expect(resolveLocationQuery(gazetteer, { label: 'London' }).keys).toHaveLength(1);
  });
});

describe('coordinates', () => {
  const cambridgeMassachusetts = { lat: 42.38, lng: -71.11 };

  it('choose among cities of one name', () => {
    expect(
      resolveLocationQuery(gazetteer, { label: 'Cambridge', ...cambridgeMassachusetts }).countryCode,
    ).toBe('US');
  });

  it('replace a label that does not resolve', () => {
    expect(resolveLocationQuery(gazetteer, { label: 'My flat', ...cambridgeMassachusetts }).name).toBe(
      'Cambridge',
    );
  });

  it.each(['Berlin', 'Remote'])('do not override the label "%s"', (label) => {
    expect(resolveLocationQuery(gazetteer, { label, ...cambridgeMassachusetts })).toEqual(
      resolveLocationQuery(gazetteer, { label }),
    );
  });
});

describe('a job location', () => {
  it('has the time zone of its first location', () => {
    expect(resolveJobLocation(gazetteer, 'Auckland; London').timeZone).toBe('Pacific/Auckland');
  });

  it('has no time zone when it does not resolve', () => {
    expect(resolveJobLocation(gazetteer, 'Head office').timeZone).toBeNull();
  });

  it('is the published country when the text names none', () => {
    expect(resolveJobLocation(gazetteer, 'Remote', 'DE').keys).toEqual(['country:DE', 'remote', 'remote:DE']);
  });

  it('reads the country code UK as GB', () => {
    expect(resolveJobLocation(gazetteer, 'Remote', 'uk').countryCode).toBe('GB');
  });

  it('has one identity for two spellings', () => {
    expect(resolveJobLocation(gazetteer, 'Palo Alto, CA').identity).toBe(
      resolveJobLocation(gazetteer, 'PALO ALTO, California').identity,
    );
  });

  it('has different identities for two unknown towns of one region', () => {
    expect(resolveJobLocation(gazetteer, 'Nowhereville, TX').identity).not.toBe(
      resolveJobLocation(gazetteer, 'Elsewhereville, TX').identity,
    );
  });
});
