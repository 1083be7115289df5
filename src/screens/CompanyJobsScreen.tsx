import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyHeader } from '../components/jobs/CompanyHeader';
import { HiddenCompanyState } from '../components/jobs/HiddenCompanyState';
import { JobList } from '../components/jobs/JobList';
import { BackHeader, EmptyState, Screen, SectionHeading } from '../components/ui';
import { useCompanyJobs } from '../hooks/useCompanyJobs';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';

export function CompanyJobsScreen({ navigation, route }: RootScreenProps<'CompanyJobs'>): ReactElement {
  const { companyId, companyName } = route.params;
  const { company, isHidden, jobsQuery } = useCompanyJobs(companyId);
  const name = company?.name ?? companyName;
  // A description would push "Unhide company" off a small screen.
  const description = isHidden ? null : company?.description;
  const hasJobs = Boolean(jobsQuery.data?.length);

  return (
    <Screen>
      <BackHeader title="Company" onBack={navigation.goBack} />
      <JobList
        testID="company-job-list"
        query={jobsQuery}
        header={
          <View style={styles.header}>
            {name !== undefined && (
              <CompanyHeader {...company} id={companyId} name={name} description={description} />
            )}
            {hasJobs && <SectionHeading title="Open jobs" />}
          </View>
        }
        emptyState={
          isHidden ? (
            <HiddenCompanyState companyId={companyId} companyName={name ?? 'This company'} />
          ) : (
            <EmptyState
              icon="briefcase"
              secondaryIcon="time"
              title="No open jobs right now"
              message="Check back soon, or see who else is hiring."
              action={{ label: 'Browse jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl },
});
