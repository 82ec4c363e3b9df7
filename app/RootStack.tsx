import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import ScreenBoundary from '@/components/views/ScreenBoundary';
import useReminders from '@/hooks/reminder/useReminders';
import type { TRoutes } from '@/lib/types/TRoutes';

import EditorModal from './modals/EditorModal';
import PurchaseModal from './modals/PurchaseModal';
import DayMapPage from './pages/DayMapPage';
import EnvelopePage from './pages/EnvelopePage';
import ReaderPage from './pages/ReaderPage';
import ResultPage from './pages/ResultPage';
import ShareDayPage from './pages/ShareDayPage';
import ShareWeekPage from './pages/ShareWeekPage';
import Tabs from './Tabs';

const Stack = createStackNavigator<TRoutes>();

// Another day or week is another screen, never the same one with new parameters.
const getDayId = ({ params }: { params: { date: string } }): string => params.date;
const getWeekScreenId = ({ params }: { params: { weekId: string } }): string => params.weekId;

const RootStack = (): ReactElement => {
  const isMotionReduced = useReducedMotion();
  useReminders();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: 'none' })
      }}
      screenLayout={({ navigation, children }) => (
        <ScreenBoundary onGoHome={() => navigation.popTo('Tabs', { screen: 'ThisWeek' })}>
          {children}
        </ScreenBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Reader" component={ReaderPage} getId={getDayId} />
      <Stack.Screen name="Editor" component={EditorModal} getId={getDayId} />
      <Stack.Screen name="DayMap" component={DayMapPage} getId={getDayId} />
      <Stack.Screen name="ShareDay" component={ShareDayPage} getId={getDayId} />
      <Stack.Screen name="Envelope" component={EnvelopePage} getId={getWeekScreenId} />
      <Stack.Screen name="Result" component={ResultPage} getId={getWeekScreenId} />
      <Stack.Screen name="Purchase" component={PurchaseModal} getId={getWeekScreenId} />
      <Stack.Screen name="ShareWeek" component={ShareWeekPage} getId={getWeekScreenId} />
    </Stack.Navigator>
  );
};

export default RootStack;
