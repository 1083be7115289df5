import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenContentItem } from '../../hooks/useOpenContentItem';
import type { Application } from '../../services/api/types';
import { spacing } from '../../theme';
import { JobCardHeader } from '../jobs/JobCardHeader';
import { Card, Divider, Touchable } from '../ui';
import { ApplicationProgress } from './ApplicationProgress';

export const ApplicationRow = memo(function ApplicationRow({
  application,
}: {
  application: Application;
}): ReactElement {
  const openContentItem = useOpenContentItem();
  const { job } = application;

  return (
    <Card testID={`application-${job.id}`} style={styles.card}>
      <Touchable onPress={() => openContentItem({ itemType: 'job', itemId: job.id, item: job })}>
        <JobCardHeader job={job} isMuted={false} />
      </Touchable>
      <Divider />
      <ApplicationProgress application={application} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
