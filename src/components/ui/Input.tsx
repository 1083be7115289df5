import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { fontFamilies, radii, sizes, spacing, typography } from '../../theme';
import { useFontScaleLimit } from './FontScaleLimit';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Content at the trailing edge, inside the border. */
  accessory?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The bordered text input that TextField and SearchField share. */
export function Input({
  icon,
  accessory,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fontScaleLimit = useFontScaleLimit();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
      <TextInput
        maxFontSizeMultiplier={fontScaleLimit}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          Boolean(accessory) && styles.inputBeforeAccessory,
          inputProps.multiline && styles.multiline,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.lg },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The container's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  inputBeforeAccessory: { paddingRight: 0 },
  multiline: { minHeight: 120, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  accessory: { minWidth: sizes.touchTarget, alignItems: 'center', marginRight: spacing.xs },
}));
