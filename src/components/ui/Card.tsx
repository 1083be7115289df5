import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** Without padding, children reach the edges and are clipped to the corners. */
  hasPadding?: boolean;
  /** A flat, grey surface for unavailable content, such as a closed job. */
  isMuted?: boolean;
}

export function Card({ hasPadding = true, isMuted = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[isMuted ? styles.muted : styles.raised, hasPadding ? styles.padded : styles.clipped, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  raised: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
