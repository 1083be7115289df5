import type { Queryable } from '../../database/pool.ts';
import { splitWords } from '../../text/split-words.ts';
import { listTopics } from '../../topics/repository.ts';
import { getFilterLexeme, getTermLexeme, type TextScope } from './lexemes.ts';
import type { Conditions } from './repository.ts';
import { getTerm, listSynonyms } from './terms.ts';
import { matchAll, matchAny, matchLexeme, matchPrefix, type TsQuery } from './tsquery.ts';
import { findFrequencies, listCompletions } from './vocabulary-repository.ts';

/**
 * The index finds a list of whole words much faster than a prefix, so a prefix is replaced by its
 * completions. One with more completions than this is common, and is tested on the rows.
 */
export const MAX_COMPLETION_COUNT = 50;

export interface SearchText {
  words: string[];
  isLastWordPrefix: boolean;
}

/** Returns the single terms that stand for two adjacent words, such as "fintech", "r&d" or "hr". */
function listJoinedTerms(words: string[]): string[][] {
  // "data s" is not the plural of "data".
  if (words.length !== 2 || words[1] === 's') return [];
  const abbreviations = listSynonyms(words.map(getTerm)).filter((terms) => terms.length === 1);
  return [[getTerm(words.join(''))], ...(words[1].length === 1 ? [[words.join('&')]] : []), ...abbreviations];
}

/** Returns the phrases that satisfy the word at `index`, each as terms that must all be present. */
function listAlternatives(words: string[], index: number): string[][] {
  const term = getTerm(words[index]);
  return [
    [term],
    ...listSynonyms([term]),
    ...listJoinedTerms(words.slice(Math.max(0, index - 1), index + 1)),
    ...listJoinedTerms(words.slice(index, index + 2)),
  ];
}

function matchTerm(scope: TextScope, term: string): TsQuery {
  const lexemes = [
    getTermLexeme(scope, term),
    ...(scope === 'fullText' ? [getFilterLexeme('locationName', term)] : []),
  ];
  return matchAny(lexemes.map(matchLexeme));
}

/** Topics can be renamed, so documents store their IDs and names are compared when searching. */
function isTopicMatch(nameWords: string[], alternatives: string[][], prefix: string | undefined): boolean {
  const nameTerms = nameWords.map(getTerm);
  return (
    alternatives.some((terms) => terms.every((term) => nameTerms.includes(term))) ||
    (prefix !== undefined && nameWords.some((word) => word.startsWith(prefix)))
  );
}

interface WordCondition {
  query: TsQuery;
  /** The typed word and its completions. */
  words: string[];
}

/** The index tests conditions in order, and skips furthest when the rarest comes first. */
async function sortRarestFirst(database: Queryable, conditions: WordCondition[]): Promise<WordCondition[]> {
  if (conditions.length < 2) return conditions;
  const frequencies = await findFrequencies(
    database,
    conditions.flatMap(({ words }) => words),
  );
  const getFrequency = ({ words }: WordCondition): number =>
    Math.max(...words.map((word) => frequencies.get(word) ?? 0));
  return conditions.toSorted((left, right) => getFrequency(left) - getFrequency(right));
}

/** Returns one condition for each word. */
export async function buildTextConditions(
  database: Queryable,
  { words, isLastWordPrefix }: SearchText,
  scope: TextScope,
): Promise<Conditions> {
  const topics = scope === 'fullText' ? await listTopics(database) : [];
  const indexed: WordCondition[] = [];
  const unindexed: TsQuery[] = [];

  for (const [index, word] of words.entries()) {
    const prefix = isLastWordPrefix && index === words.length - 1 ? word : undefined;
    const completions = prefix
      ? await listCompletions(database, prefix, scope, MAX_COMPLETION_COUNT + 1)
      : [];
    const alternatives = listAlternatives(words, index);
    const queries = [
      ...alternatives.map((terms) => matchAll(terms.map((term) => matchTerm(scope, term)))),
      ...completions.map((completion) => matchLexeme(getTermLexeme(scope, getTerm(completion)))),
      ...topics
        .filter((topic) => isTopicMatch(splitWords(topic.name), alternatives, prefix))
        .map((topic) => matchLexeme(getFilterLexeme('topic', topic.id))),
    ];
    if (completions.length <= MAX_COMPLETION_COUNT)
      indexed.push({ query: matchAny(queries), words: [word, ...completions] });
    else unindexed.push(matchAny([...queries, matchPrefix(getTermLexeme(scope, word))]));
  }
  return { indexed: (await sortRarestFirst(database, indexed)).map(({ query }) => query), unindexed };
}
