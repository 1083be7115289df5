import type {
  ApplicationStage,
  CardState,
  DeckCard,
  Favourite,
  InsightItem,
  InsightKey,
  JobSummary,
  SavedInsight,
} from '../../services/api/types';

interface CardStateChange {
  type: 'saveCardState';
  /** The card as it was before this change, without its item's long text. */
  card: DeckCard;
  state: CardState;
  changedAt: string;
}

export interface ApplicationChange {
  type: 'saveApplication';
  job: JobSummary;
  stage: ApplicationStage;
  /** Omitted means unchanged. */
  note?: string;
  changedAt: string;
}

/** An idempotent write that can wait for a connection. Changes are persisted: a new shape needs a migration. */
export type Change =
  | { type: 'saveFavourite'; favourite: Favourite }
  | { type: 'deleteFavourite'; jobId: string }
  | { type: 'saveInsight'; savedInsight: SavedInsight }
  | ({ type: 'deleteSavedInsight' } & InsightKey)
  | CardStateChange
  | ApplicationChange
  | { type: 'deleteApplication'; jobId: string };

export function createSaveFavouriteChange(job: JobSummary, createdAt: string): Change {
  return { type: 'saveFavourite', favourite: { jobId: job.id, createdAt, job: omitLongText(job) } };
}

export function createSaveInsightChange({ itemType, itemId, item }: InsightItem, createdAt: string): Change {
  // Destructuring loses the correlation between itemType and item, which the assertion restores.
  const insight = { itemType, itemId, item: omitLongText(item) } as InsightItem;
  return { type: 'saveInsight', savedInsight: { ...insight, createdAt, isWithdrawn: false } };
}

export function createCardStateChange(card: DeckCard, state: CardState, changedAt: string): Change {
  const summaryCard = { ...card, item: omitLongText(card.item) } as DeckCard;
  return { type: 'saveCardState', card: summaryCard, state, changedAt };
}

/** Returns the save that a right swipe implies, or the removal that its undo implies. */
export function getImpliedChange(change: Change): Change | undefined {
  if (change.type !== 'saveCardState') return undefined;

  const { card, state, changedAt } = change;
  if (state === 'saved') {
    return card.itemType === 'job'
      ? createSaveFavouriteChange(card.item, changedAt)
      : createSaveInsightChange(card, changedAt);
  }
  if (state === 'pending' && card.state === 'saved') {
    return card.itemType === 'job'
      ? { type: 'deleteFavourite', jobId: card.itemId }
      : { type: 'deleteSavedInsight', itemType: card.itemType, itemId: card.itemId };
  }
  return undefined;
}

/** A detail screen passes a full entity as its summary; 500 of those would exceed a storage entry. */
export function omitLongText<Summary extends object>(
  entity: Summary & { description?: unknown; body?: unknown; transcript?: unknown },
): Summary {
  const summary = { ...entity };
  delete summary.description;
  delete summary.body;
  delete summary.transcript;
  return summary;
}
