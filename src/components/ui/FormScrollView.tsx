import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { useScrollContentStyle } from './Screen';

// Leaves room for the field's error message.
const DEFAULT_BOTTOM_OFFSET = 64;

/** Keeps the focused input `bottomOffset` points above the keyboard. */
export function FormScrollView({
  bottomOffset = DEFAULT_BOTTOM_OFFSET,
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollContentStyle = useScrollContentStyle();

  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[scrollContentStyle, styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
