import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS has no trait for the `tablist` and `tab` roles. VoiceOver reads the native children of a `tabbar` as tabs.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

/** The container of controls that have the `tab` role. */
export function TabList(viewProps: ViewProps): ReactElement {
  return <View {...ROLE_PROPS} {...viewProps} />;
}
