import { splitWords } from '../../text/split-words.ts';
import type { JobRow } from '../job-row.ts';
import { getFilterLexeme, getTermLexeme } from './lexemes.ts';
import { getTerm } from './terms.ts';

const COMPOUND_PATTERN = /(?<!\p{L})\p{L}+(?:[-‐‑.'’]\p{L}+)+/gu;
const HAN_CHARACTER_PATTERN = /\p{sc=Han}/gu;

export interface SearchableJob {
  row: JobRow;
  /** The gazetteer's names, so that "munich" and "germany" find a job published in "München". */
  locationNames: string[];
}

export interface SearchDocument {
  jobId: string;
  lexemes: string[];
}

export interface VocabularyEntry {
  word: string;
  term: string;
  isInHeadline: boolean;
  frequency: number;
}

/** Adds the forms that people also type: "ecommerce" for "e-commerce", and each Han character alone. */
function listSearchableWords(text: string): string[] {
  const compounds = (text.match(COMPOUND_PATTERN) ?? []).map((compound) => compound.replace(/\P{L}/gu, ''));
  return splitWords([text, ...compounds, ...(text.match(HAN_CHARACTER_PATTERN) ?? [])].join(' '));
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

/** Returns each job's document, and the distinct words of all the jobs. */
export function analyseJobs(jobs: SearchableJob[]): {
  documents: SearchDocument[];
  vocabulary: VocabularyEntry[];
} {
  const documents: SearchDocument[] = [];
  const entriesByWord = new Map<string, VocabularyEntry>();
  for (const { row, locationNames } of jobs) {
    const lexemes = [
      ...listFilterLexemes(row),
      ...splitWords(locationNames.join(' ')).map((word) => getFilterLexeme('locationName', getTerm(word))),
    ];
    const headlineWords = new Set(listSearchableWords(`${row.title} ${row.company_name} ${row.location}`));
    for (const word of new Set([...headlineWords, ...listSearchableWords(row.description)])) {
      const entry = entriesByWord.get(word) ?? {
        word,
        term: getTerm(word),
        isInHeadline: false,
        frequency: 0,
      };
      entriesByWord.set(word, entry);
      entry.frequency += 1;
      lexemes.push(getTermLexeme('fullText', entry.term));
      if (headlineWords.has(word)) {
        entry.isInHeadline = true;
        lexemes.push(getTermLexeme('headline', entry.term));
      }
    }
    documents.push({ jobId: row.id, lexemes });
  }
  return { documents, vocabulary: [...entriesByWord.values()] };
}
