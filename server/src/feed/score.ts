import { DAY_MS } from '../clock.ts';
import { formatItemKey, type ItemKey } from './item-key.ts';

const TOPIC_POINTS = 3;
const LOCATION_POINTS = 2;
const MAX_RECENCY_POINTS = 7;

export interface DatedItem extends ItemKey {
  publishedAtMs: number;
}

export interface RankedItem extends DatedItem {
  score: number;
}

/** Everything that decides an item's score, apart from its publication time. */
export interface ScoreFactors {
  topicMatchCount: number;
  isNearby: boolean;
  weight: number;
  scoredAtMs: number;
}

function getMatchPoints({ topicMatchCount, isNearby }: ScoreFactors): number {
  return TOPIC_POINTS * topicMatchCount + (isNearby ? LOCATION_POINTS : 0);
}

export function getRecencyPoints(publishedAtMs: number, scoredAtMs: number): number {
  const ageDays = Math.max(0, Math.floor((scoredAtMs - publishedAtMs) / DAY_MS));
  return Math.max(0, MAX_RECENCY_POINTS - ageDays);
}

export function getScore(factors: ScoreFactors, publishedAtMs: number): number {
  return (getMatchPoints(factors) + getRecencyPoints(publishedAtMs, factors.scoredAtMs)) * factors.weight;
}

function getEarliestTimeMs(minRecencyPoints: number, scoredAtMs: number): number {
  if (minRecencyPoints <= 0) return -Infinity;
  if (minRecencyPoints > MAX_RECENCY_POINTS) return Infinity;
  return scoredAtMs - (MAX_RECENCY_POINTS - minRecencyPoints + 1) * DAY_MS + 1;
}

/**
 * The inverse of `getScore`. Items published before `startMs` score less than `score`, and items published at
 * or after `endMs` score more. Either bound can be infinite.
 */
export function getTimeRange(factors: ScoreFactors, score: number): { startMs: number; endMs: number } {
  const recencyPoints = score / factors.weight - getMatchPoints(factors);
  return {
    startMs: getEarliestTimeMs(Math.ceil(recencyPoints), factors.scoredAtMs),
    endMs: getEarliestTimeMs(Math.floor(recencyPoints) + 1, factors.scoredAtMs),
  };
}

/** Feed order: the higher score, then insights, then the newer item. */
export function compareRankedItems(left: RankedItem, right: RankedItem): number {
  return (
    right.score - left.score ||
    Number(left.itemType === 'job') - Number(right.itemType === 'job') ||
    right.publishedAtMs - left.publishedAtMs ||
    // UTF-8 byte order, as in the "C" collation of ranking_entries.
    Buffer.compare(Buffer.from(formatItemKey(right)), Buffer.from(formatItemKey(left)))
  );
}
