import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, type ColorName } from '../../theme';
import { useFontScaleLimit } from './FontScaleLimit';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** An icon within a line of text grows with that text. */
  isInline?: boolean;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The surrounding control supplies the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
  isInline = false,
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const fontScaleLimit = useFontScaleLimit();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={Math.min(fontScaleLimit, COMPACT_MAX_FONT_SCALE)}
      style={style}
    />
  );
}
