import type { Gazetteer } from './gazetteer.ts';
import { splitNameWords } from './normalise-name.ts';
import type { Location } from './types.ts';
import {
  CONJUNCTIONS,
  GENERIC_NAMES,
  IGNORED_PHRASES,
  NAME_PREFIXES,
  NAME_SUFFIXES,
  REMOTE_PHRASES,
} from './vocabulary.ts';

const MAX_PHRASE_WORD_COUNT = 7;
const SEGMENT_SEPARATOR_PATTERN = /[,、•/()[\]:>+–—]|\s-|-\s/;
const UPPER_CASE_CODE_PATTERN = /\b[A-Z]{2,3}\b/g;

export interface Token {
  type: 'name' | 'code' | 'remote' | 'separator' | 'ignored' | 'number' | 'unknown';
  /** Normalised. */
  text: string;
  /** What a name or code can mean. */
  candidates: Location[];
}

const SEPARATOR: Token = { type: 'separator', text: '', candidates: [] };

function classifyPhrase(gazetteer: Gazetteer, text: string, possibleCodes: string[]): Token | undefined {
  if (REMOTE_PHRASES.has(text)) return { type: 'remote', text, candidates: [] };
  if (IGNORED_PHRASES.has(text)) return { type: 'ignored', text, candidates: [] };
  if (GENERIC_NAMES.has(text)) return undefined;

  const locations = gazetteer.locationsByName.get(text);
  const areas = possibleCodes.includes(text) ? gazetteer.areasByCode.get(text) : undefined;
  if (areas) return { type: 'code', text, candidates: [...areas, ...(locations ?? [])] };
  if (CONJUNCTIONS.has(text)) return { type: 'separator', text, candidates: [] };
  return locations && { type: 'name', text, candidates: locations };
}

/** Reads the longest known phrase that starts at `startIndex`, or else one word. */
function readToken(
  gazetteer: Gazetteer,
  words: string[],
  startIndex: number,
  possibleCodes: string[],
): Token {
  const maxEndIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
    const token = classifyPhrase(gazetteer, words.slice(startIndex, endIndex).join(' '), possibleCodes);
    if (!token) continue;
    const isPartOfLongerName = NAME_PREFIXES.has(words[startIndex - 1]) || NAME_SUFFIXES.has(words[endIndex]);
    return token.type === 'name' && isPartOfLongerName
      ? { ...token, type: 'unknown', candidates: [] }
      : token;
  }
  const text = words[startIndex];
  return { type: /\d/.test(text) ? 'number' : 'unknown', text, candidates: [] };
}

function tokeniseSegment(gazetteer: Gazetteer, segment: string): Token[] {
  const words = splitNameWords(segment.replaceAll('&', ' and '));
  // "IN", "OR" and "de" are also ordinary words, so a code must be in upper case or end its segment.
  const upperCaseWords = segment.match(UPPER_CASE_CODE_PATTERN) ?? [];
  const possibleCodes = [...upperCaseWords.map((word) => word.toLowerCase()), ...words.slice(-1)];

  const tokens: Token[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const token = readToken(gazetteer, words, wordIndex, possibleCodes);
    tokens.push(token);
    wordIndex += token.text.split(' ').length;
  }
  return tokens;
}

/** Splits `text` into phrases of whole words. No phrase spans punctuation such as a comma. */
export function tokeniseLocation(gazetteer: Gazetteer, text: string): Token[] {
  const tokens: Token[] = [];
  for (const segment of text.split(SEGMENT_SEPARATOR_PATTERN)) {
    tokens.push(...tokeniseSegment(gazetteer, segment), SEPARATOR);
  }
  return tokens;
}
