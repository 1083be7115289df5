import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { foldSearchText } from '../utils/foldSearchText';

const MAX_QUERY_COUNT = 6;

interface RecentSearches {
  /** Newest first. */
  queries: string[];
}

const initialState: RecentSearches = { queries: [] };

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    recentSearchAdded(state, { payload }: PayloadAction<string>) {
      const query = payload.trim();
      if (query === '') return;

      const otherQueries = state.queries.filter((other) => foldSearchText(other) !== foldSearchText(query));
      state.queries = [query, ...otherQueries].slice(0, MAX_QUERY_COUNT);
    },
    recentSearchesCleared(state) {
      state.queries = [];
    },
  },
});

export const { recentSearchAdded, recentSearchesCleared } = recentSearchesSlice.actions;
