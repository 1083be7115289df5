import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALES, typography, type ColorName, type TextVariant } from '../../theme';
import { useFontScaleLimit } from './FontScaleLimit';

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
  const fontScaleLimit = useFontScaleLimit();

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(fontScaleLimit, MAX_FONT_SCALES[variant] ?? fontScaleLimit)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
