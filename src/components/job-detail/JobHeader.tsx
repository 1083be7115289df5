import type { ReactElement } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import type { JobSummary } from '../../services/api/types';
import { showToast } from '../../services/toast';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { isLongTitle } from '../../utils/isLongTitle';
import { JOB_KIND_LABELS } from '../../utils/jobFormatting';
import { DeadlineBadge } from '../jobs/DeadlineBadge';
import { BadgeRow, CompanyLogo, IconButton, Text, TextLink } from '../ui';
import { JobMenu } from './JobMenu';

const LOGO_SIZE = 64;

async function shareJob({ title, company, applyUrl }: JobSummary): Promise<void> {
  try {
    await Share.share({ message: `${title} at ${company}\n${applyUrl}` });
  } catch {
    showToast('We couldn’t share this job.');
  }
}

interface JobHeaderProps {
  job: JobSummary;
  onOpenCompany: () => void;
}

export function JobHeader({ job, onOpenCompany }: JobHeaderProps): ReactElement {
  const now = useNow();

  return (
    <View>
      <View style={styles.logoRow}>
        <CompanyLogo
          name={job.company}
          logoUrl={job.companyLogoUrl}
          size={LOGO_SIZE}
          ringColor="background"
          style={styles.logo}
        />
        <IconButton icon="share-outline" label="Share" onPress={() => shareJob(job)} />
        <JobMenu job={job} />
      </View>
      <Text role="heading" variant={isLongTitle(job.title) ? 'subheading' : 'heading'}>
        {job.title}
      </Text>
      <TextLink role="link" label={job.company} style={styles.companyLink} onPress={() => onOpenCompany()} />
      <BadgeRow style={styles.dates}>
        <Text color="textSecondary" style={styles.postedText}>
          {JOB_KIND_LABELS[job.kind]} · Posted {formatRelativeDate(job.postedAt, now)}
        </Text>
        <DeadlineBadge job={job} />
      </BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  logoRow: { flexDirection: 'row', marginRight: -spacing.sm, paddingVertical: spacing.xs },
  logo: { marginTop: -LOGO_SIZE / 2, marginRight: 'auto' },
  companyLink: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: spacing.sm },
  dates: { alignItems: 'center', marginTop: -spacing.sm, pointerEvents: 'none' },
  postedText: { flexGrow: 1, flexShrink: 1 },
});
