import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import type { ContentItem } from '../services/api/types';
import { getImageUrls } from '../services/contentImages';

const PREFETCHED_CARD_COUNT = 4;

/** Loads the images of the cards that follow the first of `items` into the cache, once each. */
export function useImagePrefetch(items: ContentItem[] = []): void {
  const requestedUrls = useRef(new Set<string>());

  useEffect(() => {
    for (const url of items.slice(1, 1 + PREFETCHED_CARD_COUNT).flatMap(getImageUrls)) {
      if (!requestedUrls.current.has(url)) void Image.prefetch(url);
      requestedUrls.current.add(url);
    }
  }, [items]);
}
