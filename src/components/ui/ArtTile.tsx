import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon, type IconName } from './Icon';

interface ArtTileProps {
  icon: IconName;
  size: number;
  centerX: number;
  centerY: number;
  rotationDegrees: number;
  iconColor: string;
  backgroundColor: string;
  hasShadow?: boolean;
}

/** The rotated, absolutely positioned icon tile from which illustrations and cover art are composed. */
export function ArtTile({
  icon,
  size,
  centerX,
  centerY,
  rotationDegrees,
  iconColor,
  backgroundColor,
  hasShadow = true,
}: ArtTileProps): ReactElement {
  const styles = useStyles();
  const geometry: StyleProp<ViewStyle> = {
    left: centerX - size / 2,
    top: centerY - size / 2,
    width: size,
    height: size,
    borderRadius: size * 0.28,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };

  return (
    <View style={[styles.tile, geometry, { backgroundColor }, hasShadow && styles.shadow]}>
      <Icon name={icon} size={Math.ceil(size * 0.54)} style={{ color: iconColor }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  shadow: { boxShadow: shadows.raised },
}));
