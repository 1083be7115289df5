import type { ApiClient, ApiRequest } from '../../services/api/apiClient';
import { isNotFoundError } from '../../services/api/apiError';
import { encodePath } from '../../services/api/encodePath';
import { type Change, getImpliedChange } from './changes';

function buildRequest(change: Change): ApiRequest {
  switch (change.type) {
    case 'saveFavourite': {
      const { jobId, createdAt } = change.favourite;
      return { method: 'PUT', url: encodePath`/favourites/${jobId}`, data: { createdAt } };
    }
    case 'deleteFavourite':
      return { method: 'DELETE', url: encodePath`/favourites/${change.jobId}` };
    case 'saveInsight': {
      const { itemType, itemId, createdAt } = change.savedInsight;
      return { method: 'PUT', url: encodePath`/saved-insights/${itemType}/${itemId}`, data: { createdAt } };
    }
    case 'deleteSavedInsight':
      return { method: 'DELETE', url: encodePath`/saved-insights/${change.itemType}/${change.itemId}` };
    case 'saveCardState':
      return { method: 'POST', url: `/deck/${change.card.id}/state`, data: { state: change.state } };
    case 'saveApplication': {
      const { job, stage, note, changedAt } = change;
      return { method: 'PUT', url: encodePath`/applications/${job.id}`, data: { stage, note, changedAt } };
    }
    case 'deleteApplication':
      return { method: 'DELETE', url: encodePath`/applications/${change.jobId}` };
  }
}

export async function sendChange(apiClient: ApiClient, change: Change): Promise<void> {
  try {
    await apiClient.sendRequest(buildRequest(change));
  } catch (error) {
    if (change.type !== 'saveCardState' || !isNotFoundError(error)) throw error;
    // A rebuild replaced the card while its swipe was queued. The item is still to be saved or removed.
    const impliedChange = getImpliedChange(change);
    if (impliedChange) await sendChange(apiClient, impliedChange);
  }
}
