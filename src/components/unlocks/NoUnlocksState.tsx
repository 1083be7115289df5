import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { EmptyState } from '../ui';

export function NoUnlocksState({ hasVideoCv }: { hasVideoCv: boolean }): ReactElement {
  const navigation = useRootNavigation();

  if (hasVideoCv) {
    return (
      <EmptyState
        icon="lock-open"
        title="No unlocks yet"
        message="Your video CV is ready. Keep your topics and status current so the right recruiters find you."
        action={{ label: 'Edit profile', onPress: () => navigation.navigate('EditProfile') }}
      />
    );
  }

  return (
    <EmptyState
      icon="videocam"
      secondaryIcon="lock-open"
      tone="video"
      title="Add a video CV to stand out"
      message="When a company unlocks your profile, you’ll see it here."
      action={{ label: 'Record video CV', onPress: () => navigation.navigate('VideoCvRecorder') }}
    />
  );
}
