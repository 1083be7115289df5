import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompanyHiding } from '../../hooks/useCompanyHiding';
import type { HiddenCompany } from '../../services/api/types';
import { radii, spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { Card, CompanyLogo, Skeleton, SkeletonGroup, Text, TextLink } from '../ui';

const LOGO_SIZE = 44;
const SKELETON_NAME_WIDTHS = ['60%', '75%', '45%'] as const;

export const HiddenCompanyRow = memo(function HiddenCompanyRow({
  companyId,
  companyName,
  companyLogoUrl,
  createdAt,
}: HiddenCompany): ReactElement {
  const { isSubmitting, setIsHidden } = useCompanyHiding(companyId, companyName);

  return (
    <Card style={styles.card}>
      <CompanyLogo name={companyName} logoUrl={companyLogoUrl} size={LOGO_SIZE} />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={3}>
          {companyName}
        </Text>
        <Text variant="caption" color="textSecondary">
          Hidden {formatRelativeDate(createdAt)}
        </Text>
      </View>
      <TextLink
        label="Unhide"
        aria-label={`Unhide ${companyName}`}
        size="small"
        isSubmitting={isSubmitting}
        onPress={() => setIsHidden(false)}
      />
    </Card>
  );
});

export function HiddenCompanySkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading companies" style={styles.skeletonList}>
      {SKELETON_NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} style={styles.card}>
          <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} radius={radii.tile} />
          <View style={styles.skeletonText}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  skeletonList: { gap: spacing.md },
  skeletonText: { flex: 1, gap: spacing.sm },
});
