import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApplications } from '../../hooks/useApplications';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { ApplicationStage } from '../../services/api/types';
import { spacing } from '../../theme';
import { APPLICATION_STAGES } from '../jobs/applicationStages';
import { JobCardSkeleton } from '../jobs/JobCardSkeleton';
import { QueryList } from '../query';
import { EmptyState, SectionHeading } from '../ui';
import { ApplicationRow } from './ApplicationRow';
import { StageCounts } from './StageCounts';
import { filterByStage, STAGE_ORDER } from './stageOrder';

/** The user's applications, grouped by stage, below counts that also filter the list. */
export function ApplicationList(): ReactElement {
  const navigation = useRootNavigation();
  const applicationsQuery = useApplications();
  const [selectedStage, setSelectedStage] = useState<ApplicationStage>();
  const applications = applicationsQuery.data ?? [];
  const hasApplications = applications.length > 0;
  const listedStages = selectedStage ? [selectedStage] : STAGE_ORDER;
  const rows = listedStages.flatMap((stage) => filterByStage(applications, stage));

  return (
    <QueryList
      testID="application-list"
      query={{ ...applicationsQuery, data: applicationsQuery.data && rows }}
      contentName="your applications"
      skeleton={<JobCardSkeleton />}
      header={
        hasApplications ? (
          <StageCounts
            applications={applications}
            selectedStage={selectedStage}
            onSelect={setSelectedStage}
          />
        ) : undefined
      }
      emptyState={
        hasApplications ? (
          <EmptyState
            icon="file-tray"
            secondaryIcon="funnel"
            title="Nothing at this stage"
            message="Tap “Change stage” on an application when you hear back."
            action={{ label: 'Show all applications', onPress: () => setSelectedStage(undefined) }}
          />
        ) : (
          <EmptyState
            icon="paper-plane"
            secondaryIcon="checkmark"
            title="Track every application"
            message="Apply for a job, then follow it here from first reply to offer."
            action={{ label: 'Browse jobs', onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }) }}
          />
        )
      }
      keyExtractor={({ jobId }) => jobId}
      renderItem={(application, index) => (
        <>
          {application.stage !== rows[index - 1]?.stage && (
            <SectionHeading title={APPLICATION_STAGES[application.stage].label} style={styles.heading} />
          )}
          <ApplicationRow application={application} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
});
