import { createAction, type PayloadAction, type Reducer } from '@reduxjs/toolkit';

import type { Change } from '../sync/changes';
import { changeAcknowledged } from '../sync/syncQueueSlice';

interface CacheState<Data> {
  /** The server's last known state; undefined until the first response. */
  data?: Data;
  /** The changes acknowledged since the latest request started, which its response may predate. */
  acknowledgedChanges: Change[];
}

export const cacheDiscarded = createAction('cache/discarded');

interface QueryMatchers<Data> {
  matchPending: (action: unknown) => boolean;
  matchFulfilled: (action: unknown) => action is PayloadAction<Data>;
}

/**
 * Keeps a copy of an endpoint's latest response. Unlike an RTK Query entry, the copy is never evicted,
 * and its stored form does not depend on that library's internals.
 */
export function createCacheSlice<Data>(
  name: string,
  endpoint: QueryMatchers<Data>,
  applyChange: (data: Data, change: Change) => Data = (data) => data,
): { name: string; reducer: Reducer<CacheState<Data>> } {
  const reducer: Reducer<CacheState<Data>> = (state = { acknowledgedChanges: [] }, action) => {
    if (cacheDiscarded.match(action)) {
      return { acknowledgedChanges: [] };
    }
    if (endpoint.matchPending(action)) {
      return { data: state.data, acknowledgedChanges: [] };
    }
    if (endpoint.matchFulfilled(action)) {
      return { data: state.acknowledgedChanges.reduce(applyChange, action.payload), acknowledgedChanges: [] };
    }
    if (changeAcknowledged.match(action)) {
      const { change } = action.payload;
      return {
        data: state.data && applyChange(state.data, change),
        acknowledgedChanges: [...state.acknowledgedChanges, change],
      };
    }
    return state;
  };

  return { name, reducer };
}
