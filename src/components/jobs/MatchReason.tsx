import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text } from '../ui';

/** Why an item is suggested, such as "Matches Finance and London". */
export function MatchReason({ reason }: { reason: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="sparkles" size={14} color="accent" />
      <Text variant="captionStrong" color="accent" style={styles.text}>
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
