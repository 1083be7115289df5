import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The surrounding control supplies the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary', style }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
