import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radii, tones, type Tone } from '../../theme';
import { ArtTile } from './ArtTile';
import type { IconName } from './Icon';

export interface IllustrationProps {
  icon: IconName;
  /** The icon on the small yellow tile. */
  secondaryIcon?: IconName;
  tone?: Tone;
}

export function Illustration({
  icon,
  secondaryIcon = 'sparkles',
  tone = 'accent',
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const size = useIsCompactLayout() ? 104 : 168;
  const { foreground, background } = tones[tone];

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: colors[background] }}
    >
      <ArtTile
        icon={icon}
        size={size * 0.5}
        centerX={size * 0.47}
        centerY={size * 0.53}
        rotationDegrees={-8}
        iconColor={colors.onAccent}
        backgroundColor={colors[foreground]}
      />
      <ArtTile
        icon={secondaryIcon}
        size={size * 0.28}
        centerX={size * 0.79}
        centerY={size * 0.26}
        rotationDegrees={12}
        iconColor={colors.onHighlight}
        backgroundColor={colors.highlight}
      />
    </View>
  );
}
