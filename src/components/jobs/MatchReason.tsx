import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text } from '../ui';

interface MatchReasonProps {
  reason: string;
  numberOfLines?: number;
}

/** Why an item is suggested, such as "Matches Finance and London". */
export function MatchReason({ reason, numberOfLines }: MatchReasonProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon isInline name="sparkles" size={14} color="accent" />
      <Text variant="captionStrong" color="accent" numberOfLines={numberOfLines} style={styles.text}>
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
