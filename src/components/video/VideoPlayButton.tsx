import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { formatPlaybackTime } from '../../utils/timeFormatting';
import { Icon, Text, Touchable } from '../ui';

interface VideoPlayButtonProps {
  startPositionSec: number;
  onPress: () => void;
}

/** Its touch target is the whole poster. */
export function VideoPlayButton({ startPositionSec, onPress }: VideoPlayButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable style={[StyleSheet.absoluteFill, styles.target]} onPress={() => onPress()}>
      <View style={styles.button}>
        <Icon name="play" color="onHighlight" />
        <Text variant="bodyStrong" color="onHighlight" maxFontScale={COMPACT_MAX_FONT_SCALE}>
          {startPositionSec > 0 ? `Resume at ${formatPlaybackTime(startPositionSec)}` : 'Play'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: spacing.gutter },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.onMedia,
    boxShadow: shadows.raised,
  },
}));
