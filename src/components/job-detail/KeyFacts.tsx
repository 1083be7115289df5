import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import type { JobSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatDeadline } from '../../utils/jobDeadline';
import { formatJobLocation, formatPay, splitJobLocations, WORK_MODE_LABELS } from '../../utils/jobFormatting';
import { Card, Icon, type IconName, Text } from '../ui';

/** Gives two columns on every phone, and one with enlarged text. */
const MIN_COLUMN_WIDTH = 118;
/** A longer location takes a row of its own. */
const MAX_COLUMN_TEXT_LENGTH = 32;

interface FactProps {
  icon: IconName;
  label: string;
  value: string | undefined;
  missingText?: string;
  isFullWidth?: boolean;
}

function formatVisaSponsorship(visaSponsorship: boolean | null): string | undefined {
  if (visaSponsorship === null) return undefined;
  return visaSponsorship ? 'Sponsored' : 'Not sponsored';
}

/** Lists every location, then the work mode unless a location already names it. */
function formatWorkplace({ location, workMode }: JobSummary): string | undefined {
  const parts = splitJobLocations(location).map(formatJobLocation);
  const workModeLabel = workMode && WORK_MODE_LABELS[workMode];
  if (workModeLabel && !location.toLowerCase().includes(workModeLabel.toLowerCase()))
    parts.push(workModeLabel);
  return parts.length > 0 ? parts.join(' · ') : undefined;
}

export function KeyFacts({ job }: { job: JobSummary }): ReactElement {
  const workplace = formatWorkplace(job);
  const isWorkplaceLong = workplace !== undefined && workplace.length > MAX_COLUMN_TEXT_LENGTH;
  const locationFact = (
    <Fact icon="location-outline" label="Location" value={workplace} isFullWidth={isWorkplaceLong} />
  );

  return (
    <Card style={styles.card}>
      {isWorkplaceLong && locationFact}
      <Fact icon="cash-outline" label="Pay" value={formatPay(job.salary)} />
      {!isWorkplaceLong && locationFact}
      <Fact
        icon="calendar-outline"
        label="Deadline"
        value={job.deadline === null ? undefined : formatDeadline(job.deadline)}
        missingText={formatDeadline(null)}
      />
      <Fact icon="earth-outline" label="Visa" value={formatVisaSponsorship(job.visaSponsorship)} />
    </Card>
  );
}

function Fact({ icon, label, value, missingText = 'Not stated', isFullWidth }: FactProps): ReactElement {
  const columnWidth = MIN_COLUMN_WIDTH * useFontScale();

  return (
    <View
      accessible
      testID={`fact-${label}`}
      style={[styles.fact, { flexBasis: isFullWidth ? '100%' : columnWidth }]}
    >
      <Icon name={icon} color="accent" style={styles.icon} />
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="captionStrong" color={value === undefined ? 'textSecondary' : 'textPrimary'}>
          {value ?? missingText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  fact: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: spacing.sm },
  text: { flex: 1, gap: 2 },
});
