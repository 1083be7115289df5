import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { BottomActionBar } from './BottomActionBar';

interface ScreenProps {
  /** Buttons for the fixed bar at the bottom. */
  actions?: ReactNode;
  /** Set to `false` when a cover image extends under the status bar. */
  hasTopInset?: boolean;
}

/** The root of a route. It applies every safe-area inset that the tab bar or the action bar does not. */
export function Screen({
  actions,
  hasTopInset = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: hasTabBar || actions ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.content}>{children}</View>
      {actions && <BottomActionBar>{actions}</BottomActionBar>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
