import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
