import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useScrollContentStyle } from './Screen';

/** A scroll view with the screen gutter. It is focusable, so a hardware keyboard can scroll plain text. */
export function ContentScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const scrollContentStyle = useScrollContentStyle();

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[scrollContentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
