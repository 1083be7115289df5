import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompanyHiding } from '../../hooks/useCompanyHiding';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { HiddenCompany } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { Card, CompanyLogo, OptionalArtwork, Text, TextLink } from '../ui';

export const HiddenCompanyRow = memo(function HiddenCompanyRow({
  companyId,
  companyName,
  companyLogoUrl,
  createdAt,
}: HiddenCompany): ReactElement {
  const { isSubmitting, setIsHidden } = useCompanyHiding(companyId, companyName);
  const isNarrow = useIsNarrowLayout();

  return (
    <Card style={isNarrow ? styles.column : styles.row}>
      <OptionalArtwork>
        <CompanyLogo name={companyName} logoUrl={companyLogoUrl} />
      </OptionalArtwork>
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

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
