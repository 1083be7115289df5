import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { scrollContentStyle } from '../../theme';
import { BottomActionBar } from './BottomActionBar';

/** The part of the bottom inset that the screen leaves to its scrolling content. */
const ScrollInsetContext = createContext(0);

interface ScreenProps {
  /** Buttons for the fixed bar at the bottom. */
  actions?: ReactNode;
  /** Set to `false` when a cover image extends under the status bar. */
  hasTopInset?: boolean;
  /** Set it unless the content scrolls with `useScrollContentStyle`, which lets it pass under the home bar. */
  hasBottomInset?: boolean;
}

/** The root of a route. With its scrolling content, it applies the safe-area insets that no bar does. */
export function Screen({
  actions,
  hasTopInset = true,
  hasBottomInset = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || actions ? 0 : insets.bottom;
  const padding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingBottom: hasBottomInset ? bottomInset : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, padding]}>
      <ScrollInsetContext value={hasBottomInset ? 0 : bottomInset}>
        <View style={styles.content}>{children}</View>
      </ScrollInsetContext>
      {actions && <BottomActionBar>{actions}</BottomActionBar>}
    </View>
  );
}

/** The `contentContainerStyle` of a screen's list or scroll view, whose end clears the home bar. */
export function useScrollContentStyle(): ViewStyle {
  return {
    ...scrollContentStyle,
    paddingBottom: scrollContentStyle.paddingBottom + useContext(ScrollInsetContext),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
