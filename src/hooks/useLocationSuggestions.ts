import { skipToken } from '@reduxjs/toolkit/query/react';
import type { LocationSuggestion } from '../services/api/types';
import { useListLocationsQuery } from '../store/api/locationEndpoints';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

/** Returns suggestions for `text`. A failed request gives none, because typed text is also a valid location. */
export function useLocationSuggestions(text: string): LocationSuggestion[] {
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const hasQuery = query !== '' && debouncedQuery !== '';
  const { data = [], isError } = useListLocationsQuery(hasQuery ? { q: debouncedQuery } : skipToken);

  return hasQuery && !isError ? data : [];
}
