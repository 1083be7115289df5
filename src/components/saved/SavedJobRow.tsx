import { memo, type ReactElement } from 'react';

import { useFavouriteToggle } from '../../hooks/useFavourites';
import type { JobSummary } from '../../services/api/types';
import { JobCard } from '../jobs/JobCard';
import { SwipeToRemove } from './SwipeToRemove';

interface SavedJobRowProps {
  job: JobSummary;
  footerText: string;
}

export const SavedJobRow = memo(function SavedJobRow({ job, footerText }: SavedJobRowProps): ReactElement {
  const { toggleFavourite } = useFavouriteToggle(job);

  return (
    <SwipeToRemove testID={`saved-job-drag-${job.id}`} onRemove={toggleFavourite}>
      <JobCard job={job} footerText={footerText} hasBadges={false} />
    </SwipeToRemove>
  );
});
