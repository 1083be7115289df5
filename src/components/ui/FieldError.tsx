import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon isInline name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
