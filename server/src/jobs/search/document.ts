import { splitWords } from '../../text/split-words.ts';
import type { JobRow } from '../job-row.ts';
import { getFilterLexeme, getPeriodLexeme, getTermLexeme, PERIOD_DURATIONS_MS } from './lexemes.ts';
import { getTerm } from './terms.ts';

const INNER_PUNCTUATION_PATTERN = /(?<=\p{L})[-‐‑.&'’](?=\p{L})/gu;
const HAN_CHARACTER_PATTERN = /\p{sc=Han}/gu;

export interface SearchDocument {
  jobId: string;
  headlineWords: Set<string>;
  allWords: Set<string>;
  lexemes: string[];
}

/** Adds the forms that people also type: "ecommerce" for "e-commerce", and each Han character alone. */
function listSearchableWords(text: string): string[] {
  const joinedCompounds = text.split(/\s+/).flatMap((chunk) => {
    const joinedChunk = chunk.replace(INNER_PUNCTUATION_PATTERN, '');
    return joinedChunk === chunk ? [] : [joinedChunk];
  });
  return splitWords([text, ...joinedCompounds, ...(text.match(HAN_CHARACTER_PATTERN) ?? [])].join(' '));
}

function listFilterLexemes(job: JobRow): string[] {
  return [
    getFilterLexeme('kind', job.kind),
    getFilterLexeme('company', job.company_id),
    ...job.topics.map((topicId) => getFilterLexeme('topic', topicId)),
    ...job.location_keys.map((key) => getFilterLexeme('location', key)),
    ...(job.work_mode === null ? [] : [getFilterLexeme('workMode', job.work_mode)]),
    ...(job.visa_sponsorship === null ? [] : [getFilterLexeme('visaSponsorship', job.visa_sponsorship)]),
  ];
}

/** `locationNames` are the gazetteer's, so that "munich" and "germany" find a job published in "München". */
export function buildSearchDocument(job: JobRow, locationNames: string[]): SearchDocument {
  const headlineWords = new Set(listSearchableWords(`${job.title} ${job.company_name} ${job.location}`));
  const allWords = new Set([...headlineWords, ...listSearchableWords(job.description)]);
  const lexemes = [
    ...Array.from(headlineWords, (word) => getTermLexeme('headline', getTerm(word))),
    ...Array.from(allWords, (word) => getTermLexeme('fullText', getTerm(word))),
    ...splitWords(locationNames.join(' ')).map((word) => getFilterLexeme('locationName', word)),
    ...listFilterLexemes(job),
    ...PERIOD_DURATIONS_MS.map((durationMs) => getPeriodLexeme(durationMs, Date.parse(job.posted_at))),
  ];
  return { jobId: job.id, headlineWords, allWords, lexemes };
}
