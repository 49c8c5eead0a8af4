import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { NotificationsScreen } from '@/app/screens/NotificationsScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { TicketListScreen } from '@/app/screens/TicketListScreen';
import { ConflictToast } from '@/components/sync/ConflictToast';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <ConflictToast />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Tickets" component={TicketListScreen} />
        <Tab.Screen name="Notifications" component={NotificationsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </>
  );
}
