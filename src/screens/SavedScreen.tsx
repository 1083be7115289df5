import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ApplicationList } from '../components/applications/ApplicationList';
import { SavedInsightList } from '../components/insights/SavedInsightList';
import { SavedJobList } from '../components/saved/SavedJobList';
import { LargeTitleHeader, Screen, SegmentedControl } from '../components/ui';
import type { TabScreenProps } from '../navigation/types';
import { spacing } from '../theme';

const SEGMENTS = [
  { value: 'jobs', label: 'Jobs' },
  { value: 'applications', label: 'Applications' },
  { value: 'insights', label: 'Insights' },
] as const;

/** The segment and the filter are route parameters, so that a notification can select them. */
export function SavedScreen({ navigation, route }: TabScreenProps<'Saved'>): ReactElement {
  const { segment = 'jobs', isClosingSoon = false } = route.params ?? {};

  return (
    <Screen>
      <LargeTitleHeader title="Saved">
        <SegmentedControl
          label="Saved lists"
          segments={SEGMENTS}
          value={segment}
          style={styles.segments}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </LargeTitleHeader>
      {segment === 'jobs' && (
        <SavedJobList
          isClosingSoon={isClosingSoon}
          onFilterChange={(value) => navigation.setParams({ isClosingSoon: value })}
          onBrowseJobs={() => navigation.navigate('Jobs')}
        />
      )}
      {segment === 'applications' && <ApplicationList />}
      {segment === 'insights' && <SavedInsightList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: spacing.sm },
});
