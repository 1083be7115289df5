import { chooseCandidate } from './choose-candidate.ts';
import type { Gazetteer } from './gazetteer.ts';
import { getCountry, isMajorCity, isMajorRegion } from './hierarchy.ts';
import { findMentions, isQualified, type Mention } from './mentions.ts';
import { tokeniseLocation, type Token } from './tokenise-location.ts';
import type { Location } from './types.ts';

/** Names on different sides of these characters never qualify each other. */
const ENTRY_SEPARATOR_PATTERN = /[;|·•\n]/;
/** Before a foreign country's name, a city of this size is a list item rather than an unknown namesake. */
const MIN_WORLD_CITY_POPULATION = 1_000_000;
const UNAMBIGUOUS_COUNTRY_CODES = ['us', 'usa', 'uk'];

export interface ParsedLocation {
  locations: Location[];
  isRemote: boolean;
  /** Normalised, in their original order. */
  unresolvedWords: string[];
}

/** A name that shares its segment with other words needs a qualifier: "Buck Mason HQ" is not Mason, Ohio. */
function isReliable(mention: Mention): boolean {
  return isQualified(mention) || (mention.startsSegment && mention.endsSegment);
}

/** A major city or a country, followed by the name of a site: "Bangalore Bagmane Tech Park". */
function isSiteName(mention: Mention, countryCode: string | null): boolean {
  if (!mention.startsSegment) return false;
  if (mention.isCode) return UNAMBIGUOUS_COUNTRY_CODES.includes(mention.text);
  const location = chooseCandidate(mention, countryCode);
  return location !== undefined && (location.kind === 'country' || isMajorCity(location));
}

/** Whether `mention` reads as the region or country of an address, rather than as the next city of a list. */
function isAddressArea(mention: Mention, countryCode: string | null): boolean {
  if (isQualified(mention)) return mention.candidates.some((candidate) => candidate.kind === 'region');
  const location = chooseCandidate(mention, countryCode);
  return (
    location !== undefined &&
    location.kind !== 'city' &&
    (mention.isCode || !mention.candidates.some(isMajorCity))
  );
}

/** "Berlin, VT" is a town in Vermont that the gazetteer lacks, and not the German city. */
function isUnknownNamesake(mention: Mention, laterMentions: Mention[], countryCode: string | null): boolean {
  const [areaMention] = laterMentions;
  if (!areaMention || mention.isCode || isQualified(mention) || !isAddressArea(areaMention, countryCode))
    return false;

  const location = chooseCandidate(mention, countryCode);
  if (!location) return false;
  if (!areaMention.candidates.some(isMajorRegion)) {
    return location.kind === 'city' && location.population < MIN_WORLD_CITY_POPULATION;
  }
  const endsEntry = laterMentions.length === 1;
  if (location.kind === 'country' || isMajorRegion(location))
    return endsEntry && (areaMention.isCode || isQualified(areaMention));
  return endsEntry || !isMajorCity(location);
}

function selectMentions(mentions: Mention[], countryCode: string | null): Mention[] {
  const reliableMentions = mentions.filter(isReliable);
  if (reliableMentions.length === 0) return mentions.filter((mention) => isSiteName(mention, countryCode));

  const selectedMentions: Mention[] = [];
  let followsNamesake = false;
  reliableMentions.forEach((mention, index) => {
    const isNamesake = isUnknownNamesake(mention, reliableMentions.slice(index + 1), countryCode);
    if (!isNamesake)
      selectedMentions.push(followsNamesake ? { ...mention, followsUnknownWord: true } : mention);
    followsNamesake = isNamesake;
  });
  return selectedMentions;
}

/** In "Cambridge or Boston, MA", the qualified name gives the country of the bare one. */
function findEntryCountryCode(mentions: Mention[], countryCode: string | null): string | null {
  const qualifiedMention = mentions.length > 1 && mentions.findLast(isQualified);
  const location = qualifiedMention && chooseCandidate(qualifiedMention, countryCode);
  return location ? getCountry(location).id : countryCode;
}

function isUnresolved({ type, candidates }: Token, resolvedLocations: Location[]): boolean {
  if (type === 'unknown' || type === 'number') return true;
  return candidates.length > 0 && !candidates.some((candidate) => resolvedLocations.includes(candidate));
}

/** Resolves free text. An ambiguous name prefers the country `countryCode`. */
export function parseLocation(
  gazetteer: Gazetteer,
  text: string,
  countryCode: string | null,
): ParsedLocation {
  const locations = new Set<Location>();
  const unresolvedWords: string[] = [];
  let isRemote = false;

  for (const entry of text.normalize('NFKC').split(ENTRY_SEPARATOR_PATTERN)) {
    const tokens = tokeniseLocation(gazetteer, entry);
    const mentions = selectMentions(findMentions(tokens), countryCode);
    const entryCountryCode = findEntryCountryCode(mentions, countryCode);
    const resolvedLocations: Location[] = [];
    for (const mention of mentions) {
      const location = chooseCandidate(mention, isQualified(mention) ? countryCode : entryCountryCode);
      if (!location) continue;
      locations.add(location);
      resolvedLocations.push(location, ...mention.qualifiers);
    }
    for (const token of tokens) {
      if (token.type === 'remote') isRemote = true;
      if (isUnresolved(token, resolvedLocations)) unresolvedWords.push(...token.text.split(' '));
    }
  }
  return { locations: [...locations], isRemote, unresolvedWords };
}
