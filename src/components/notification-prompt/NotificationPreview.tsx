import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { GradientBackdrop, Icon, Text } from '../ui';

interface NotificationPreviewProps {
  title: string;
  body: string;
  time: string;
  style?: StyleProp<ViewStyle>;
}

/** A picture of a system notification. */
export function NotificationPreview({ title, body, time, style }: NotificationPreviewProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.notification, style]}>
      <View style={styles.appIcon}>
        <GradientBackdrop gradient="blue" />
        <Icon name="school" size={22} color="highlight" />
      </View>
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <Text variant="captionStrong" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  appIcon: { padding: spacing.sm, borderRadius: radii.tile, overflow: 'hidden' },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
}));
