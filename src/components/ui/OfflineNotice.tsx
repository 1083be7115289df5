import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineNoticeProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineNotice({
  message = 'Offline. Changes will sync later.',
  style,
}: OfflineNoticeProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.notice, style]}>
      <Icon isInline name="cloud-offline-outline" size={16} color="warning" />
      <Text role="status" variant="badge" color="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
}));
