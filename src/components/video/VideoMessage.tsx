import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { Button, Icon, Text } from '../ui';

const MESSAGES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: "You're offline",
    detail: 'Reconnect to watch this video.',
  },
  failure: { icon: 'alert-circle-outline', title: 'We couldn’t play this video', detail: undefined },
} as const;

interface VideoMessageProps {
  kind: keyof typeof MESSAGES;
  onRetry?: () => void;
}

/** Covers the player with the reason why the video is not playing. */
export function VideoMessage({ kind, onRetry }: VideoMessageProps): ReactElement {
  const styles = useStyles();
  const { icon, title, detail } = MESSAGES[kind];
  const textProps = {
    color: 'onMedia',
    align: 'center',
    maxFontScale: COMPACT_MAX_FONT_SCALE,
  } as const;
  useAnnouncement(title);

  return (
    <View style={[StyleSheet.absoluteFill, styles.message]}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Icon name={icon} size={30} color="onMedia" />
      <Text role="alert" variant="cardTitle" {...textProps}>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" {...textProps}>
          {detail}
        </Text>
      )}
      {onRetry && (
        <Button
          label="Try again"
          icon="refresh"
          size="small"
          style={styles.button}
          onPress={() => onRetry()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
  scrim: { backgroundColor: colors.mediaBackground, opacity: 0.86 },
  button: { marginTop: spacing.sm },
}));
