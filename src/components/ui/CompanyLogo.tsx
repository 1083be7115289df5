import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { monogramColors, type ColorName } from '../../theme';
import { selectBySeed } from '../../utils/selectBySeed';
import { Monogram } from './Monogram';
import { RemoteImage } from './RemoteImage';

interface CompanyLogoProps {
  name: string;
  logoUrl?: string | null;
  size?: number;
  /** The colour of a ring that separates the logo from a cover that it overlaps. */
  ringColor?: ColorName;
  /** Greys the logo, as on a closed job. */
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The company's logo, or its monogram in a colour derived from `name`. */
export function CompanyLogo({
  name,
  logoUrl,
  size = 48,
  ringColor,
  isMuted = false,
  style,
}: CompanyLogoProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 4 };
  const monogramColor = isMuted ? colors.mutedMonogram : selectBySeed(monogramColors, name);

  return (
    <View style={[shape, ringColor && { boxShadow: `0 0 0 4px ${colors[ringColor]}` }, style]}>
      <RemoteImage
        url={logoUrl}
        contentFit="contain"
        style={[shape, { backgroundColor: colors.onMedia, opacity: isMuted ? 0.5 : 1 }]}
        fallback={
          <Monogram
            name={name}
            size={size}
            color="onMedia"
            style={[shape, { backgroundColor: monogramColor }]}
          />
        }
      />
    </View>
  );
}
