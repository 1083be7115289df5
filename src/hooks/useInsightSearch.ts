import { useState } from 'react';

import type { InsightSegment } from '../services/api/types';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

export type SearchSegment = InsightSegment | 'all';

interface InsightSearchState {
  text: string;
  setText: (text: string) => void;
  /** The debounced, trimmed text. */
  q?: string;
  segment: SearchSegment;
  setSegment: (segment: SearchSegment) => void;
}

/** Each search starts in the All segment. Clearing it restores the segment that the user was browsing. */
export function useInsightSearch(): InsightSearchState {
  const [text, setText] = useState('');
  const [browseSegment, setBrowseSegment] = useState<SearchSegment>('interviews');
  const [searchSegment, setSearchSegment] = useState<SearchSegment>('all');
  const q = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS) || undefined;

  if (q === undefined && searchSegment !== 'all') setSearchSegment('all');

  return q === undefined
    ? { text, setText, segment: browseSegment, setSegment: setBrowseSegment }
    : { text, setText, q, segment: searchSegment, setSegment: setSearchSegment };
}
