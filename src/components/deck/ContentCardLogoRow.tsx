import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobSummary } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatPay } from '../../utils/jobFormatting';
import { Badge, CompanyLogo } from '../ui';

const REGULAR_LAYOUT = { logoSize: 56, padding: spacing.xl };
const COMPACT_LAYOUT = { logoSize: 40, padding: spacing.lg };

interface ContentCardLogoRowProps {
  job: JobSummary;
  /** A compact card has no row of badges, so its pay is beside the logo. */
  isCompact: boolean;
}

/** Centred on the cover's lower edge. */
export function ContentCardLogoRow({ job, isCompact }: ContentCardLogoRowProps): ReactElement {
  const { logoSize, padding } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const pay = formatPay(job.salary);

  return (
    <View style={[styles.row, { marginTop: -logoSize / 2, paddingHorizontal: padding }]}>
      <CompanyLogo name={job.company} logoUrl={job.companyLogoUrl} size={logoSize} ringColor="surface" />
      {isCompact && pay !== undefined && <Badge label={pay} tone="success" style={styles.pay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md, marginBottom: -spacing.xs },
  pay: { alignSelf: 'center', flexShrink: 1 },
});
