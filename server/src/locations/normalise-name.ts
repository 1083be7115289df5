import { foldText } from '../text/fold-text.ts';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const APOSTROPHE_PATTERN = /['’‘ʻʼ`]/g;
/** The full stops of "U.S." and "D.C.". */
const INITIAL_STOP_PATTERN = /(?<=\b[a-z])\./g;
const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

export function splitNameWords(text: string): string[] {
  const foldedText = foldText(text).replace(APOSTROPHE_PATTERN, '').replace(INITIAL_STOP_PATTERN, '');
  return (foldedText.match(WORD_PATTERN) ?? []).map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** Returns the form in which the gazetteer indexes a name. */
export function normaliseName(text: string): string {
  return splitNameWords(text).join(' ');
}
