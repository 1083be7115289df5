// Each function predicts the server's result for one change. It is idempotent, and returns its input
// when the change does not concern that data.
import type {
  Application,
  Deck,
  DeckCard,
  Favourite,
  InsightKey,
  SavedInsight,
} from '../../services/api/types';
import { type ApplicationChange, type Change, getImpliedChange } from './changes';

export function getInsightKey({ itemType, itemId }: InsightKey): string {
  return `${itemType}:${itemId}`;
}

export function isCardSwiped(card: DeckCard): boolean {
  return card.state === 'saved' || card.state === 'dismissed';
}

function insertNewestFirst<Item extends { createdAt: string }>(items: Item[], newItem: Item): Item[] {
  const createdAtMs = Date.parse(newItem.createdAt);
  const index = items.findIndex((item) => Date.parse(item.createdAt) <= createdAtMs);
  return index === -1 ? [...items, newItem] : [...items.slice(0, index), newItem, ...items.slice(index)];
}

export function applyChangeToFavourites(favourites: Favourite[], queuedChange: Change): Favourite[] {
  const change = getImpliedChange(queuedChange) ?? queuedChange;
  if (change.type === 'saveFavourite') {
    const isSaved = favourites.some(({ jobId }) => jobId === change.favourite.jobId);
    return isSaved ? favourites : insertNewestFirst(favourites, change.favourite);
  }
  if (change.type === 'deleteFavourite') {
    return favourites.filter(({ jobId }) => jobId !== change.jobId);
  }
  return favourites;
}

export function applyChangeToSavedInsights(insights: SavedInsight[], queuedChange: Change): SavedInsight[] {
  const change = getImpliedChange(queuedChange) ?? queuedChange;
  if (change.type === 'saveInsight') {
    const isSaved = insights.some((insight) => getInsightKey(insight) === getInsightKey(change.savedInsight));
    return isSaved ? insights : insertNewestFirst(insights, change.savedInsight);
  }
  if (change.type === 'deleteSavedInsight') {
    return insights.filter((insight) => getInsightKey(insight) !== getInsightKey(change));
  }
  return insights;
}

function buildApplication(previous: Application | undefined, change: ApplicationChange): Application {
  const { job, stage, note = previous?.note ?? '', changedAt } = change;
  const stageChanges = previous?.stageChanges ?? [];
  const isRecorded =
    previous?.stage === stage ||
    stageChanges.some((recorded) => recorded.stage === stage && recorded.changedAt === changedAt);
  return {
    jobId: job.id,
    job,
    stage,
    note,
    stageChanges: isRecorded ? stageChanges : [...stageChanges, { stage, changedAt }],
    updatedAt: changedAt,
  };
}

export function applyChangeToApplications(applications: Application[], change: Change): Application[] {
  if (change.type === 'saveApplication') {
    const previous = applications.find(({ jobId }) => jobId === change.job.id);
    return [
      buildApplication(previous, change),
      ...applications.filter((application) => application !== previous),
    ];
  }
  if (change.type === 'deleteApplication') {
    return applications.filter(({ jobId }) => jobId !== change.jobId);
  }
  return applications;
}

export function applyChangeToDeck(deck: Deck, change: Change): Deck {
  if (change.type === 'saveCardState') {
    const isAffected = (card: DeckCard): boolean =>
      card.id === change.card.id && !(change.state === 'opened' && isCardSwiped(card));
    return {
      ...deck,
      cards: deck.cards.map((card) => (isAffected(card) ? { ...card, state: change.state } : card)),
    };
  }
  if (change.type === 'saveApplication') {
    const isAppliedJob = (card: DeckCard): boolean =>
      card.itemType === 'job' && card.itemId === change.job.id;
    return { ...deck, cards: deck.cards.filter((card) => isCardSwiped(card) || !isAppliedJob(card)) };
  }
  return deck;
}
