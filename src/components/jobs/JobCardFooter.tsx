import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplicationStage } from '../../hooks/useApplications';
import type { JobSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { ApplicationStageBadge } from './ApplicationStageBadge';
import { DeadlineBadge } from './DeadlineBadge';

interface JobCardFooterProps {
  job: JobSummary;
  text: string;
  isClosed: boolean;
}

/** An application's stage replaces the countdown to the deadline, but not "Closed". */
export function JobCardFooter({ job, text, isClosed }: JobCardFooterProps): ReactElement {
  const stage = useApplicationStage(job.id);

  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {stage && <ApplicationStageBadge stage={stage} />}
      {(isClosed || !stage) && <DeadlineBadge job={job} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
