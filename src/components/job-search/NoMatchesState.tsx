import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from '../ui';

const TITLE = 'No matches';

interface NoMatchesStateProps {
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function NoMatchesState({ hasFilters, onClearFilters }: NoMatchesStateProps): ReactElement {
  useAnnouncement(TITLE);

  return (
    <EmptyState
      icon="search"
      secondaryIcon={hasFilters ? 'options' : 'text'}
      title={TITLE}
      message={hasFilters ? 'Try clearing your filters.' : 'Try fewer or different words.'}
      action={hasFilters ? { label: 'Clear filters', onPress: onClearFilters } : undefined}
    />
  );
}
