import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Provider as AtomProvider, useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { themeNameAtom } from '@/atoms/settingAtoms';
import TapShield from '@/components/buttons/TapShield';
import TextButton from '@/components/buttons/TextButton';
import Column from '@/components/views/Column';
import FailureView from '@/components/views/FailureView';
import ScreenBoundary from '@/components/views/ScreenBoundary';
import ThemeScope from '@/components/views/ThemeScope';
import { device as realDevice, type TDevice } from '@/device/device';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import useLaunch from '@/hooks/useLaunch';
import { THEMES } from '@/lib/constants/themes';
import { WORDING } from '@/lib/constants/wording';
import ClockProvider from '@/providers/ClockProvider';
import { RelaunchContext } from '@/providers/RelaunchContext';
import ServicesProvider from '@/providers/ServicesProvider';
import { isDamage } from '@/utils/errorUtils';

import Navigation from './Navigation';

const { common } = WORDING;

void preventAutoHideAsync();

const Diary = ({ device }: { device: TDevice }): ReactElement => {
  const { diary, error, handleRetry } = useLaunch(device);
  const width = useReaderWidth();
  const theme = THEMES[useAtomValue(themeNameAtom)];

  // The window shows behind the keyboard and between screens.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.ground);
  }, [theme]);

  return (
    <ThemeScope theme={theme} className="flex-1 bg-ground">
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {/* As wide as a sideways reader. Every other screen keeps to a column of its own. */}
      <Column maxWidth={width}>
        <RelaunchContext value={{ device, relaunch: handleRetry }}>
          {error !== undefined && (
            <FailureView title={common.cannotOpenTitle} note={common.cannotOpenNote} error={error}>
              <TextButton
                kind={isDamage(error) ? 'plain' : 'primary'}
                label={common.tryAgain}
                onPress={handleRetry}
              />
            </FailureView>
          )}
          {diary && (
            <ServicesProvider {...diary}>
              <ClockProvider>
                <ScreenBoundary>
                  <Navigation />
                </ScreenBoundary>
              </ClockProvider>
            </ServicesProvider>
          )}
        </RelaunchContext>
      </Column>
    </ThemeScope>
  );
};

const App = ({ device = realDevice }: { device?: TDevice }): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <AtomProvider>
          <Diary device={device} />
          <TapShield />
        </AtomProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
