import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { GradientBackdrop, Icon, OptionalArtwork, Text, type IconName } from '../ui';

interface GradientPanelProps {
  icon: IconName;
  title: string;
  message: string;
  accessory?: ReactNode;
}

/** An illustrated introduction at the top of a list. */
export function GradientPanel({ icon, title, message, accessory }: GradientPanelProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      <GradientBackdrop gradient="navy" focusX={-0.15} />
      <OptionalArtwork>
        <View style={styles.tile}>
          <Icon name={icon} size={24} color="onHighlight" />
        </View>
      </OptionalArtwork>
      <View style={styles.text}>
        <Text variant="cardTitle" color="onMedia">
          {title}
        </Text>
        <Text variant="caption" color="onMedia">
          {message}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  tile: {
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.highlight,
    transform: [{ rotate: '-8deg' }],
  },
  text: { flex: 1 },
}));
