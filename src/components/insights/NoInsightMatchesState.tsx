import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from '../ui';

const TITLE = 'No matches';

interface NoInsightMatchesStateProps {
  isNarrowed: boolean;
  onSearchAll: () => void;
  onClear: () => void;
}

export function NoInsightMatchesState({
  isNarrowed,
  onSearchAll,
  onClear,
}: NoInsightMatchesStateProps): ReactElement {
  useAnnouncement(TITLE);

  return (
    <EmptyState
      icon="search"
      secondaryIcon="play"
      title={TITLE}
      message={
        isNarrowed ? 'Try searching interviews, blog and news together.' : 'Try fewer or different words.'
      }
      action={
        isNarrowed
          ? { label: 'Search all insights', onPress: onSearchAll }
          : { label: 'Browse insights', onPress: onClear }
      }
    />
  );
}
