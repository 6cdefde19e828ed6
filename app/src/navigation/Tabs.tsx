import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { CampfiresScreen, useUnsentEntryCount } from '@/features/campfires';
import { InsightScreen } from '@/features/insight';
import { SettingsScreen } from '@/features/settings';
import { PhotosScreen } from '@/features/timeline';
import type { TabParams } from '@/lib/routes';

import { HiddenWhenCovered } from './HiddenWhenCovered';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function Settings(): ReactElement {
  return <SettingsScreen unsentEntryCount={useUnsentEntryCount()} />;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      // In a browser each tab that was visited is then a step of Back.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
      // As in the root stack: a detached list would mount every row.
      detachInactiveScreens={false}
    >
      <Tab.Screen name="Photos" component={PhotosScreen} />
      <Tab.Screen name="Campfires" component={CampfiresScreen} />
      <Tab.Screen name="Insight" component={InsightScreen} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
