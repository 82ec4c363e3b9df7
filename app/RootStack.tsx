import {
  createStackNavigator,
  type StackNavigationOptions,
  TransitionSpecs
} from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import Column from '@/components/views/Column';
import Coverable from '@/components/views/Coverable';
import ScreenBoundary from '@/components/views/ScreenBoundary';
import { BACK_EDGE, ROTATING_SCREENS } from '@/lib/constants/reader';
import type { TRoutes } from '@/lib/types/TRoutes';

import {
  DayMapPage,
  EditorModal,
  EnvelopePage,
  FindModal,
  NumbersModal,
  PhotoModal,
  PurchaseModal,
  ReaderPage,
  RemovedPage,
  ResultPage,
  ShareDayPage,
  ShareWeekPage
} from './lateScreens';
import OpeningLayer from './OpeningLayer';
import Tabs from './Tabs';

const Stack = createStackNavigator<TRoutes>();

// Another day or week is another screen, never the same one with new parameters.
const getDayId = ({ params }: { params: { date: string } }): string => params.date;
const getWeekScreenId = ({ params }: { params: { weekId: string } }): string => params.weekId;

// The screen beneath shows through as a photo is pulled down.
const SEE_THROUGH: StackNavigationOptions = {
  presentation: 'transparentModal',
  gestureDirection: 'horizontal',
  gestureResponseDistance: BACK_EDGE,
  cardOverlayEnabled: false
};

// The stage shows a photo's arrival, so the navigator animates only the reader's leaving.
const ARRIVED: StackNavigationOptions['transitionSpec'] = {
  open: { animation: 'timing', config: { duration: 0 } },
  close:
    Platform.OS === 'ios'
      ? TransitionSpecs.TransitionIOSSpec
      : TransitionSpecs.FadeOutToBottomAndroidSpec
};

// The sheet slides and dims the screen beneath by itself.
const SHEET: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
  cardOverlayEnabled: false
};

// With no animation the stack hides a covered screen, and iOS then forgets where it was scrolled to.
const STILL: StackNavigationOptions = {
  animation: Platform.OS === 'ios' ? 'fade' : 'none',
  gestureDirection: 'horizontal'
};

const RootStack = (): ReactElement => {
  const isMotionReduced = useReducedMotion();

  const getSeeThrough = (onIos: StackNavigationOptions['animation']): StackNavigationOptions => ({
    ...SEE_THROUGH,
    animation: isMotionReduced
      ? 'none'
      : Platform.select({ ios: onIos, android: 'fade', default: 'none' })
  });

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        presentation: 'card',
        cardStyle: { flex: 1 },
        ...(isMotionReduced && STILL)
      }}
      layout={({ state, children }) => (
        <>
          {children}
          <OpeningLayer frontScreen={state.routes[state.index]?.name ?? ''} />
        </>
      )}
      screenLayout={({ navigation, route, children }) => (
        <ScreenBoundary onGoHome={() => navigation.popTo('Tabs', { screen: 'ThisWeek' })}>
          <Coverable>
            {ROTATING_SCREENS.includes(route.name) ? children : <Column>{children}</Column>}
          </Coverable>
        </ScreenBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Reader"
        component={ReaderPage}
        options={({ route }) => ({
          ...getSeeThrough('slide_from_right'),
          ...(route.params.offset === undefined && { transitionSpec: ARRIVED })
        })}
      />
      <Stack.Screen name="Photo" component={PhotoModal} options={getSeeThrough('fade')} />
      <Stack.Screen name="Editor" component={EditorModal} getId={getDayId} />
      <Stack.Screen name="DayMap" component={DayMapPage} getId={getDayId} />
      <Stack.Screen name="ShareDay" component={ShareDayPage} getId={getDayId} />
      <Stack.Screen name="Envelope" component={EnvelopePage} getId={getWeekScreenId} />
      <Stack.Screen name="Result" component={ResultPage} getId={getWeekScreenId} />
      <Stack.Screen name="ShareWeek" component={ShareWeekPage} getId={getWeekScreenId} />
      <Stack.Screen name="Removed" component={RemovedPage} />
      <Stack.Group screenOptions={SHEET}>
        <Stack.Screen name="Find" component={FindModal} />
        <Stack.Screen name="Numbers" component={NumbersModal} getId={getWeekScreenId} />
        <Stack.Screen name="Purchase" component={PurchaseModal} getId={getWeekScreenId} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default RootStack;
