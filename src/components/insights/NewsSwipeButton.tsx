import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Icon, Touchable } from '../ui';
import { GradientPanel } from './GradientPanel';

/** Opens swipe mode for all news, or for the articles that match `q`. */
export function NewsSwipeButton({ q }: { q?: string }): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('NewsSwipe', { q })}>
      <GradientPanel
        icon="albums"
        title="Swipe mode"
        message="One headline at a time"
        accessory={<Icon name="chevron-forward" color="onMedia" />}
      />
    </Touchable>
  );
}
