import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState, TextLink } from '../ui';

const TITLE = 'No matches';

interface NoMatchesStateProps {
  suggestion?: string;
  hasFilters: boolean;
  onSelectSuggestion: (suggestion: string) => void;
  onClearFilters: () => void;
}

export function NoMatchesState({
  suggestion,
  hasFilters,
  onSelectSuggestion,
  onClearFilters,
}: NoMatchesStateProps): ReactElement {
  const clearAction = hasFilters ? { label: 'Clear filters', onPress: onClearFilters } : undefined;
  useAnnouncement(TITLE);

  if (suggestion !== undefined) {
    return (
      <EmptyState
        icon="search"
        secondaryIcon="text"
        title={TITLE}
        message={`Did you mean “${suggestion}”?`}
        action={{ label: `Search for “${suggestion}”`, onPress: () => onSelectSuggestion(suggestion) }}
      >
        {clearAction && <TextLink {...clearAction} />}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="search"
      secondaryIcon={hasFilters ? 'options' : 'briefcase'}
      title={TITLE}
      message={hasFilters ? 'Try clearing your filters to see more jobs.' : 'Try fewer or different words.'}
      action={clearAction}
    />
  );
}
