import { accountApi } from '../api/accountEndpoints';
import { deckApi } from '../api/deckEndpoints';
import { profileApi } from '../api/profileEndpoints';
import { savedApi } from '../api/savedEndpoints';
import { persistUserSlice } from '../persistence';
import {
  applyChangeToApplications,
  applyChangeToDeck,
  applyChangeToFavourites,
  applyChangeToSavedInsights,
} from '../sync/applyChange';
import { createCacheSlice } from './createCacheSlice';
import { profileSlice } from './profileSlice';

const { listApplications, listFavourites, listSavedInsights } = savedApi.endpoints;

function isListWithField<Item>(items: Item[] | undefined, field: keyof Item): boolean {
  return Array.isArray(items) && items.every((item) => item?.[field]);
}

/** The server data that is readable offline and shown at launch before any response. */
export const cacheReducers = {
  account: persistUserSlice(createCacheSlice('account', accountApi.endpoints.getAccount), {
    fields: ['data'],
    isValid: ({ data }) => typeof data?.email === 'string',
  }),
  profile: persistUserSlice(profileSlice, {
    fields: ['data', 'isNotificationPromptPending'],
    isValid: ({ data }) => Array.isArray(data?.topics),
  }),
  topics: persistUserSlice(createCacheSlice('topics', profileApi.endpoints.listTopics), {
    fields: ['data'],
    isValid: ({ data }) => isListWithField(data, 'name'),
  }),
  deck: persistUserSlice(createCacheSlice('deck', deckApi.endpoints.getDeck, applyChangeToDeck), {
    fields: ['data'],
    isValid: ({ data }) => isListWithField(data?.cards, 'item'),
  }),
  favourites: persistUserSlice(createCacheSlice('favourites', listFavourites, applyChangeToFavourites), {
    fields: ['data'],
    isValid: ({ data }) => isListWithField(data, 'job'),
  }),
  savedInsights: persistUserSlice(
    createCacheSlice('savedInsights', listSavedInsights, applyChangeToSavedInsights),
    {
      fields: ['data'],
      isValid: ({ data }) => isListWithField(data, 'item'),
    },
  ),
  applications: persistUserSlice(
    createCacheSlice('applications', listApplications, applyChangeToApplications),
    {
      fields: ['data'],
      isValid: ({ data }) => isListWithField(data, 'job'),
    },
  ),
};
