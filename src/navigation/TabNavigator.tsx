import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useUnlockBadgeCount } from '../hooks/useUnlockAlerts';
import { screenLoaders } from './screenLoaders';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const unlockBadgeCount = useUnlockBadgeCount();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Deck" getComponent={screenLoaders.Deck} />
      <Tab.Screen name="Jobs" getComponent={screenLoaders.Jobs} />
      <Tab.Screen name="Insights" getComponent={screenLoaders.Insights} />
      <Tab.Screen name="Saved" getComponent={screenLoaders.Saved} />
      <Tab.Screen
        name="Profile"
        getComponent={screenLoaders.Profile}
        options={{ tabBarBadge: unlockBadgeCount }}
      />
    </Tab.Navigator>
  );
}
