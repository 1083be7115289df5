import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/ui/Icon';
import { TabList } from '../components/ui/TabList';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import type { TabParamList } from './types';

const ICONS_BY_TAB: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Deck: { selected: 'albums', unselected: 'albums-outline' },
  Jobs: { selected: 'briefcase', unselected: 'briefcase-outline' },
  Insights: { selected: 'play-circle', unselected: 'play-circle-outline' },
  Saved: { selected: 'heart', unselected: 'heart-outline' },
  Profile: { selected: 'person', unselected: 'person-outline' },
};

// Five labels share 320 points on the smallest phone.
const MAX_LABEL_FONT_SCALE = 1.25;

/** Unlike the default tab bar, this one is read as tabs by VoiceOver and grows with the text size. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function pressTab(route: Route<string>, isSelected: boolean): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const icons = ICONS_BY_TAB[route.name as keyof TabParamList];
        const badge = descriptors[route.key].options.tabBarBadge;

        return (
          <Touchable
            key={route.key}
            testID={`tab-${route.name}`}
            role="tab"
            aria-selected={isSelected}
            aria-label={badge ? `${route.name}, ${badge} new` : route.name}
            style={styles.tab}
            onPress={() => pressTab(route, isSelected)}
          >
            <Icon name={isSelected ? icons.selected : icons.unselected} size={24} color={color} />
            {Boolean(badge) && (
              <View style={styles.badge}>
                <Text variant="badge" color="surface" maxFontScale={MAX_LABEL_FONT_SCALE}>
                  {badge}
                </Text>
              </View>
            )}
            <Text variant="badge" color={color} maxFontScale={MAX_LABEL_FONT_SCALE}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.control, paddingTop: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '56%',
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
