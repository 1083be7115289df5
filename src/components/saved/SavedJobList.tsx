import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { useSavedJobs } from '../../hooks/useSavedJobs';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { JobCardSkeleton } from '../jobs/JobCardSkeleton';
import { QueryList } from '../query';
import { EmptyState } from '../ui';
import { SavedJobFilters } from './SavedJobFilters';
import { SavedJobRow } from './SavedJobRow';

interface SavedJobListProps {
  isClosingSoon: boolean;
  onFilterChange: (isClosingSoon: boolean) => void;
  onBrowseJobs: () => void;
}

export function SavedJobList({
  isClosingSoon,
  onFilterChange,
  onBrowseJobs,
}: SavedJobListProps): ReactElement {
  const now = useNow();
  const { query, ...counts } = useSavedJobs(isClosingSoon, now);
  const hasFavourites = counts.totalCount > 0;

  return (
    <QueryList
      testID="saved-job-list"
      query={query}
      contentName="your saved jobs"
      skeleton={<JobCardSkeleton />}
      header={
        hasFavourites ? (
          <SavedJobFilters {...counts} isClosingSoon={isClosingSoon} onChange={onFilterChange} />
        ) : undefined
      }
      emptyState={
        hasFavourites ? (
          <EmptyState
            icon="time"
            secondaryIcon="checkmark"
            title="Nothing is closing soon"
            message="Saved jobs appear here during the last week before their deadline."
            action={{ label: 'Show all saved jobs', onPress: () => onFilterChange(false) }}
          />
        ) : (
          <EmptyState
            icon="briefcase"
            secondaryIcon="heart"
            title="Long-press a job to save it"
            message="Your saved jobs stay here, even when you’re offline."
            action={{ label: 'Browse jobs', onPress: onBrowseJobs }}
          />
        )
      }
      scrollResetKey={String(isClosingSoon)}
      keyExtractor={({ jobId }) => jobId}
      renderItem={({ job, createdAt }) => (
        <SavedJobRow job={job} footerText={`Saved ${formatRelativeDate(createdAt, now)}`} />
      )}
    />
  );
}
