import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompanyHiding } from '../../hooks/useCompanyHiding';
import type { HiddenCompany } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { Card, CompanyLogo, Text, TextLink } from '../ui';

export const HiddenCompanyRow = memo(function HiddenCompanyRow({
  companyId,
  companyName,
  companyLogoUrl,
  createdAt,
}: HiddenCompany): ReactElement {
  const { isSubmitting, setIsHidden } = useCompanyHiding(companyId, companyName);

  return (
    <Card style={styles.card}>
      <CompanyLogo name={companyName} logoUrl={companyLogoUrl} />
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
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
