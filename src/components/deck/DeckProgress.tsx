import type { ReactElement } from 'react';

import type { CardStackState } from '../../hooks/useCardStack';
import { typography } from '../../theme';
import { ProgressRing } from '../ui';

/** The height of the greeting and the title, so the header is as tall with the ring as without it. */
const RING_SIZE = typography.caption.lineHeight + typography.title.lineHeight;

export function DeckProgress({
  items = [],
  swipes = [],
}: Partial<CardStackState<unknown>>): ReactElement | null {
  const cardCount = items.length + swipes.length;

  if (cardCount === 0) return null;
  return (
    <ProgressRing
      label="Cards swiped"
      value={swipes.length}
      maximum={cardCount}
      size={RING_SIZE}
      thickness={4}
      color={items.length === 0 ? 'success' : 'accent'}
    />
  );
}
