import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Unlock } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/dateFormatting';
import { Badge, BadgeRow, Card, CompanyLogo, Icon, OptionalArtwork, Text, Touchable } from '../ui';

interface UnlockRowProps {
  unlock: Unlock;
  isNew: boolean;
}

export const UnlockRow = memo(function UnlockRow({ unlock, isNew }: UnlockRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { id, companyId, companyName, companyLogoUrl, unlockedAt } = unlock;

  return (
    <Touchable
      testID={`unlock-${id}`}
      accessibilityHint="Opens this company’s jobs"
      onPress={() => navigation.navigate('CompanyJobs', { companyId, companyName })}
    >
      <Card style={styles.card}>
        <OptionalArtwork>
          <CompanyLogo name={companyName} logoUrl={companyLogoUrl} />
        </OptionalArtwork>
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={3}>
            {companyName}
          </Text>
          <BadgeRow style={styles.details}>
            {isNew && <Badge label="New" tone="danger" />}
            <Text variant="caption" color="textSecondary">
              {formatCalendarDate(unlockedAt)}
            </Text>
          </BadgeRow>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  details: { alignItems: 'center' },
});
