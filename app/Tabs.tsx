import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import Coverable from '@/components/views/Coverable';
import ScreenBoundary from '@/components/views/ScreenBoundary';
import type { TIconName } from '@/lib/constants/icons';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { TTabRoutes } from '@/lib/types/TRoutes';

import { CalendarTab, SettingsTab, StatsTab } from './lateScreens';
import ThisWeekTab from './tabs/ThisWeekTab';

const TAB_ICONS: Record<keyof TTabRoutes, TIconName> = {
  ThisWeek: 'ticket',
  Calendar: 'calendar',
  Stats: 'stats',
  Settings: 'settings'
};

const Tab = createBottomTabNavigator<TTabRoutes>();

const Tabs = (): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>
          <Coverable>{children}</Coverable>
        </ScreenBoundary>
      )}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelPosition: 'below-icon',
        tabBarButtonTestID: `tab-${name}`,
        tabBarAccessibilityLabel: WORDING.common.tabs[name],
        tabBarIcon: ({ focused }) => (
          <Glyph name={TAB_ICONS[name]} color={focused ? 'accent' : 'soft'} />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText
            variant="label"
            color={focused ? 'accent' : 'soft'}
            maxScale={1.1}
            numberOfLines={1}
          >
            {WORDING.common.tabs[name]}
          </AppText>
        )
      })}
    >
      <Tab.Screen name="ThisWeek" component={ThisWeekTab} />
      <Tab.Screen name="Calendar" component={CalendarTab} />
      <Tab.Screen name="Stats" component={StatsTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
};

export default Tabs;
