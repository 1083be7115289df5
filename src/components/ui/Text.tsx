import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type StyleProp,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, MAX_FONT_SCALES, typography, type ColorName, type TextVariant } from '../../theme';
import { useFontScaleLimit } from './FontScaleLimit';

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Limits how far the system's text size enlarges this text. */
  maxFontScale?: number;
}

function scaleText(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxFontScale = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const fontScaleLimit = Math.min(useFontScaleLimit(), maxFontScale);
  const isAtLimit = useWindowDimensions().fontScale > fontScaleLimit;
  const textStyle = [typography[variant], { color: colors[color], textAlign: align }, style];

  // On Android, maxFontSizeMultiplier does not limit lineHeight, so text at its limit is scaled here.
  return (
    <NativeText
      allowFontScaling={!isAtLimit}
      style={isAtLimit ? scaleText(textStyle, fontScaleLimit) : textStyle}
      {...textProps}
    />
  );
}
