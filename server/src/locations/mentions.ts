import { filterInside } from './hierarchy.ts';
import type { Token } from './tokenise-location.ts';
import type { Location } from './types.ts';

/** A reference to one location: a name or code, with the adjacent names that qualify it. */
export interface Mention {
  text: string;
  candidates: Location[];
  isCode: boolean;
  startsSegment: boolean;
  endsSegment: boolean;
  followsUnknownWord: boolean;
  /** Every meaning of the adjacent names that contain a candidate. Empty for a bare name. */
  qualifiers: Location[];
}

const SKIPPED_TOKEN_TYPES: Token['type'][] = ['remote', 'ignored', 'number'];

function listBareMentions(allTokens: Token[]): Mention[] {
  const tokens = allTokens.filter((token) => !SKIPPED_TOKEN_TYPES.includes(token.type));
  const mentions: Mention[] = [];
  let followsUnknownWord = false;
  tokens.forEach(({ type, text, candidates }, index) => {
    if (type === 'unknown') followsUnknownWord = true;
    if (candidates.length === 0) return;
    mentions.push({
      text,
      candidates,
      isCode: type === 'code',
      startsSegment: index === 0 || tokens[index - 1].type === 'separator',
      endsSegment: tokens[index + 1].type === 'separator',
      followsUnknownWord,
      qualifiers: [],
    });
    followsUnknownWord = false;
  });
  return mentions;
}

/** In "Milan, MI, Italy", the middle part is a province that the gazetteer lacks, and not Michigan. */
function dropUnknownSubdivision(mentions: Mention[]): Mention[] {
  if (mentions.length !== 3) return mentions;
  const [town, subdivision, area] = mentions;
  const countries = area.candidates.filter((candidate) => candidate.kind === 'country');
  const isUnknownSubdivision =
    filterInside(town.candidates, countries).length > 0 &&
    filterInside(subdivision.candidates, area.candidates).length === 0;
  return isUnknownSubdivision ? [town, area] : mentions;
}

/** Joins "Salem, OR", "Guildford, Surrey" and "WA-Seattle", but not "New York, London". */
function joinMentions(first: Mention, second: Mention): Mention | undefined {
  const firstInsideSecond = [
    ...filterInside(first.candidates, second.candidates),
    ...first.candidates.filter(
      (candidate) => candidate.kind === 'city' && candidate.countyName === second.text,
    ),
  ];
  if (firstInsideSecond.length > 0) {
    return {
      ...first,
      candidates: firstInsideSecond,
      qualifiers: [...first.qualifiers, ...second.candidates],
    };
  }
  const secondInsideFirst = filterInside(second.candidates, first.candidates);
  if (secondInsideFirst.length > 0) {
    return {
      ...second,
      candidates: secondInsideFirst,
      qualifiers: [...first.qualifiers, ...first.candidates],
    };
  }
  return undefined;
}

export function findMentions(tokens: Token[]): Mention[] {
  const mentions: Mention[] = [];
  for (const mention of dropUnknownSubdivision(listBareMentions(tokens))) {
    const previousMention = mentions.at(-1);
    const joinedMention = previousMention && joinMentions(previousMention, mention);
    if (joinedMention) mentions.pop();
    mentions.push(joinedMention ?? mention);
  }
  return mentions;
}

export function isQualified(mention: Mention): boolean {
  return mention.qualifiers.length > 0;
}
