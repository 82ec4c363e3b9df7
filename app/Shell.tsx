import { hideAsync } from 'expo-splash-screen';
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
import type { TDevice } from '@/device/device';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import type { ILaunch } from '@/hooks/useLaunch';
import { THEMES } from '@/lib/constants/themes';
import { WORDING } from '@/lib/constants/wording';
import ClockProvider from '@/providers/ClockProvider';
import { RelaunchContext } from '@/providers/RelaunchContext';
import ServicesProvider from '@/providers/ServicesProvider';
import { isDamage } from '@/utils/errorUtils';

import Navigation from './Navigation';

const { common } = WORDING;

interface IShellProps {
  device: TDevice;
  launch: ILaunch;
}

const Diary = ({ device, launch }: IShellProps): ReactElement => {
  const { diary, error, handleRetry } = launch;
  const width = useReaderWidth();
  const theme = THEMES[useAtomValue(themeNameAtom)];

  useEffect(() => {
    if (diary || error !== undefined) void hideAsync();
  }, [diary, error]);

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

/** All that is drawn. A named export, since Metro evaluates a default one with its importer. */
export const Shell = (props: IShellProps): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <AtomProvider>
          <Diary {...props} />
          <TapShield />
        </AtomProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
