import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListSimilarJobsQuery } from '../../store/api/jobEndpoints';
import { spacing } from '../../theme';
import { JobCard } from '../jobs/JobCard';
import { SectionHeading } from '../ui';

/** An optional section: it renders nothing until it has jobs. */
export function SimilarJobs({ jobId }: { jobId: string }): ReactElement | null {
  const { currentData: jobs = [] } = useListSimilarJobsQuery(jobId);

  if (jobs.length === 0) return null;
  return (
    <>
      <SectionHeading title="Similar jobs" style={styles.heading} />
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
});
