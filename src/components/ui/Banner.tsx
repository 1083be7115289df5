import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { radii, sizes, spacing, tones, type Tone } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action & { isSubmitting?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'accent',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {!isNarrow && <Icon name={icon} color={foreground} />}
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        variant="caption"
        color={foreground}
        style={[styles.message, isNarrow && styles.narrowMessage]}
      >
        {message}
      </Text>
      {action && (
        <TextLink {...action} color={foreground} style={styles.action} onPress={() => action.onPress()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  // The action wraps when it would leave the message less than its flexBasis.
  message: { flexGrow: 1, flexBasis: '50%', minWidth: 0, paddingVertical: spacing.md },
  narrowMessage: { flexBasis: '68%' },
  action: { justifyContent: 'flex-end', marginLeft: 'auto', maxWidth: '100%', paddingVertical: spacing.sm },
});
