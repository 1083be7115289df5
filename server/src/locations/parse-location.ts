import { chooseCandidate } from './choose-candidate.ts';
import type { Gazetteer } from './gazetteer.ts';
import { filterInside, getCountry, isWorldCity } from './hierarchy.ts';
import { findMentions, isQualified, type Mention } from './mentions.ts';
import { selectMentions } from './select-mentions.ts';
import { tokeniseLocation, type Token } from './tokenise-location.ts';
import type { Location } from './types.ts';

/** Names on different sides of these characters never qualify each other. */
const ENTRY_SEPARATOR_PATTERN = /[;|·\n]/;

export interface ParsedLocation {
  locations: Location[];
  isRemote: boolean;
  /** Normalised, in their original order. */
  unresolvedWords: string[];
}

/** In "Arlington or Reston, VA", the bare name prefers the region, then the country, of the qualified one. */
function chooseCandidateNear(mention: Mention, neighbour: Location): Location | undefined {
  const regions = neighbour.kind === 'city' && neighbour.region ? [neighbour.region] : [];
  const location = chooseCandidate(mention, getCountry(neighbour).id);
  if (location?.kind !== 'city' || isWorldCity(location)) return location;
  return filterInside(mention.candidates, regions).at(0) ?? location;
}

function chooseLocations(mentions: Mention[], countryCode: string | null): Location[] {
  const qualifiedMention = mentions.length > 1 && mentions.findLast(isQualified);
  const neighbour = qualifiedMention && chooseCandidate(qualifiedMention, countryCode);
  return mentions
    .map((mention) =>
      neighbour && !isQualified(mention)
        ? chooseCandidateNear(mention, neighbour)
        : chooseCandidate(mention, countryCode),
    )
    .filter((location) => location !== undefined);
}

function isUnresolved({ type, candidates }: Token, locations: Location[], mentions: Mention[]): boolean {
  if (type !== 'name' && type !== 'code') return type === 'unknown' || type === 'number';
  return !candidates.some(
    (candidate) =>
      locations.includes(candidate) || mentions.some(({ qualifiers }) => qualifiers.includes(candidate)),
  );
}

/** Resolves free text. An ambiguous name prefers the country `countryCode`. */
export function parseLocation(
  gazetteer: Gazetteer,
  text: string,
  countryCode: string | null,
): ParsedLocation {
  const locations: Location[] = [];
  const unresolvedWords: string[] = [];
  let isRemote = false;

  for (const entry of text.normalize('NFKC').split(ENTRY_SEPARATOR_PATTERN)) {
    const tokens = tokeniseLocation(gazetteer, entry);
    const mentions = selectMentions(findMentions(tokens), countryCode);
    const entryLocations = chooseLocations(mentions, countryCode);
    locations.push(...entryLocations);
    for (const token of tokens) {
      if (token.type === 'remote') isRemote = true;
      if (isUnresolved(token, entryLocations, mentions)) unresolvedWords.push(...token.text.split(' '));
    }
  }
  return { locations: [...new Set(locations)], isRemote, unresolvedWords };
}
