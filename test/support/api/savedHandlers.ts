import { buildApplication, buildFavourite, buildSavedInsight } from '../builders';
import { buildProblem } from './responses';
import { findInsight, findJob, type ServerData } from './serverData';
import { type Handlers, RawResponse } from './types';

const MAX_FAVOURITE_COUNT = 500;

function sortNewestFirst<Item extends { createdAt: string }>(items: Item[]) {
  return items.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

function saveFavourite(data: ServerData, jobId: string, createdAt = new Date().toISOString()) {
  const existingFavourite = data.favourites.find((favourite) => favourite.jobId === jobId);
  if (existingFavourite) return existingFavourite;
  const job = findJob(data, jobId);
  if (!job) return buildProblem(404, 'job_not_found');
  if (data.favourites.length >= MAX_FAVOURITE_COUNT) return buildProblem(409, 'favourite_limit_reached');

  const favourite = buildFavourite(job, { createdAt });
  data.favourites = sortNewestFirst([favourite, ...data.favourites]);
  return favourite;
}

function deleteFavourite(data: ServerData, jobId: string) {
  const job = findJob(data, jobId);
  if (job) data.unlistedItems.push({ itemType: 'job', itemId: jobId, item: job });
  data.favourites = data.favourites.filter((favourite) => favourite.jobId !== jobId);
}

function saveInsight(
  data: ServerData,
  itemType: string,
  itemId: string,
  createdAt = new Date().toISOString(),
) {
  const existingInsight = data.savedInsights.find((insight) => insight.itemId === itemId);
  if (existingInsight) return existingInsight;
  const insight = findInsight(data, itemType, itemId);
  if (!insight) return buildProblem(404, 'insight_not_found');

  const savedInsight = buildSavedInsight(insight, { createdAt });
  data.savedInsights = sortNewestFirst([savedInsight, ...data.savedInsights]);
  return savedInsight;
}

function deleteSavedInsight(data: ServerData, itemType: string, itemId: string) {
  const insight = findInsight(data, itemType, itemId);
  if (insight) data.unlistedItems.push(insight);
  data.savedInsights = data.savedInsights.filter((savedInsight) => savedInsight.itemId !== itemId);
}

export const savedHandlers: Handlers = {
  'GET /favourites': (_request, data) => ({ items: data.favourites }),
  'PUT /favourites/{jobId}': ({ params, body }, data) => saveFavourite(data, params.jobId, body.createdAt),
  'DELETE /favourites/{jobId}': ({ params }, data) => deleteFavourite(data, params.jobId),

  'GET /saved-insights': (_request, data) => ({ items: data.savedInsights }),
  'PUT /saved-insights/{itemType}/{id}': ({ params, body }, data) =>
    saveInsight(data, params.itemType, params.id, body.createdAt),
  'DELETE /saved-insights/{itemType}/{id}': ({ params }, data) =>
    deleteSavedInsight(data, params.itemType, params.id),

  'POST /deck/{id}/state': ({ params, body: { state } }, data) => {
    const card = data.deck.cards.find(({ id }) => id === params.id);
    if (!card) return buildProblem(404, 'card_not_found');
    if (state === 'opened' && card.state !== 'pending') return { state: card.state };

    const { itemType, itemId } = card;
    if (state === 'saved') {
      const result = itemType === 'job' ? saveFavourite(data, itemId) : saveInsight(data, itemType, itemId);
      if (result instanceof RawResponse) return result;
    }
    if (state === 'pending' && card.state === 'saved') {
      if (itemType === 'job') deleteFavourite(data, itemId);
      else deleteSavedInsight(data, itemType, itemId);
    }
    card.state = state;
    return { state };
  },

  'GET /applications': (_request, data) => ({ items: data.applications }),
  'PUT /applications/{jobId}': ({ params, body }, data) => {
    const job = findJob(data, params.jobId);
    if (!job) return buildProblem(404, 'job_not_found');

    const previous = data.applications.find(({ jobId }) => jobId === job.id);
    const { stage, note = previous?.note ?? '', changedAt = new Date().toISOString() } = body;
    const stageChanges = [
      ...(previous?.stageChanges ?? []),
      ...(previous?.stage === stage ? [] : [{ stage, changedAt }]),
    ];
    const application = buildApplication(job, { stage, note, stageChanges, updatedAt: changedAt });
    data.applications = [application, ...data.applications.filter((other) => other !== previous)];
    return application;
  },
  'DELETE /applications/{jobId}': ({ params }, data) => {
    const job = findJob(data, params.jobId);
    if (job) data.unlistedItems.push({ itemType: 'job', itemId: job.id, item: job });
    data.applications = data.applications.filter(({ jobId }) => jobId !== params.jobId);
  },
};
