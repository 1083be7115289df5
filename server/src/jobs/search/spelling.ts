import type { Queryable } from '../../database/pool.ts';
import { foldText } from '../../text/fold-text.ts';
import { findCorrection } from './vocabulary-repository.ts';

const CORRECTABLE_WORD_PATTERN = /(?<![\p{L}\p{N}])\p{Ll}{4,30}(?![\p{L}\p{N}])/gu;

/** Returns `text` with its misspelt words replaced, or undefined when it has none. */
export async function correctSpelling(database: Queryable, text: string): Promise<string | undefined> {
  const foldedText = foldText(text).replace(/\s+/g, ' ');
  const correctionsByWord = new Map<string, string>();
  for (const word of new Set(foldedText.match(CORRECTABLE_WORD_PATTERN))) {
    const correction = await findCorrection(database, word, word.length > 4 ? 2 : 1);
    if (correction) correctionsByWord.set(word, correction);
  }
  if (correctionsByWord.size === 0) return undefined;
  return foldedText.replace(CORRECTABLE_WORD_PATTERN, (word) => correctionsByWord.get(word) ?? word);
}
