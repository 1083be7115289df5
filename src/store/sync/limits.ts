import type { RootState } from '../rootReducer';
import { type Change, getImpliedChange } from './changes';
import {
  selectApplication,
  selectApplications,
  selectFavourites,
  selectIsFavourite,
  selectIsInsightSaved,
  selectSavedInsights,
} from './selectors';

/** The server's limit for each of favourites, saved insights and applications. */
const MAX_ITEM_COUNT = 500;

/** Keyed by the API's error code. */
export const LIMIT_MESSAGES: Record<string, string | undefined> = {
  favourite_limit_reached: `You’ve saved ${MAX_ITEM_COUNT} jobs. Remove some to save more.`,
  saved_insight_limit_reached: `You’ve saved ${MAX_ITEM_COUNT} insights. Remove some to save more.`,
  application_limit_reached: `You’re tracking ${MAX_ITEM_COUNT} applications. Remove some to add more.`,
};

/** Returns the message to show if `requestedChange` would add an item to a full list. */
export function selectLimitMessage(state: RootState, requestedChange: Change): string | undefined {
  const change = getImpliedChange(requestedChange) ?? requestedChange;
  const isFull = (items: unknown[]): boolean => items.length >= MAX_ITEM_COUNT;

  if (change.type === 'saveFavourite' && !selectIsFavourite(state, change.favourite.jobId)) {
    return isFull(selectFavourites(state)) ? LIMIT_MESSAGES.favourite_limit_reached : undefined;
  }
  if (change.type === 'saveInsight' && !selectIsInsightSaved(state, change.savedInsight)) {
    return isFull(selectSavedInsights(state)) ? LIMIT_MESSAGES.saved_insight_limit_reached : undefined;
  }
  if (change.type === 'saveApplication' && !selectApplication(state, change.job.id)) {
    return isFull(selectApplications(state)) ? LIMIT_MESSAGES.application_limit_reached : undefined;
  }
  return undefined;
}
