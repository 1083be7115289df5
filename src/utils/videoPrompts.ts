const WORDS_PER_SEC = 2.5;
/** Chinese and Japanese have no spaces, and about two characters make a word. */
const WORD_PATTERN = /[\u3040-\u9fff]{1,2}|[^\s\u3000-\u9fff]+/g;

export const DEFAULT_PROMPTS = [
  { startSec: 0, text: 'Say who you are and what you study' },
  { startSec: 15, text: 'Share one thing you are proud of' },
  { startSec: 40, text: 'Finish with the role you want, and why' },
];

export function getPromptIndex(elapsedSec: number): number {
  return DEFAULT_PROMPTS.slice(1).filter(({ startSec }) => startSec <= elapsedSec).length;
}

export function estimateSpeakingTimeSec(script: string): number {
  const wordCount = script.match(WORD_PATTERN)?.length ?? 0;
  return Math.ceil(wordCount / WORDS_PER_SEC);
}
