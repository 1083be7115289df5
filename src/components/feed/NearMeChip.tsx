import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { Chip } from '../ui';

/** Limits the feed's jobs to the user's location. The device remembers the choice. */
export function NearMeChip(): ReactElement {
  const [isEnabled, setIsEnabled] = useSetting('isNearMeEnabled');

  return (
    <Chip
      role="checkbox"
      label="Near me"
      icon={isEnabled ? 'location' : 'location-outline'}
      isSelected={isEnabled}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}
