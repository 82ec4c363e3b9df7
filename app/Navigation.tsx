import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { disclaimerAcceptedAtom } from '@/atoms/settingAtoms';
import { runAfterPaint } from '@/device/views/views';
import { WORDING } from '@/lib/constants/wording';
import type { IServices } from '@/operations/services';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeContext';

import { Background } from './Background';
import { WelcomePage } from './lateScreens';
import { LINKING } from './linking';
import RootStack from './RootStack';

// So that the diarist is on the same screen after Android has recreated the activity.
const lastStates = new WeakMap<IServices, NavigationState | undefined>();

const Navigation = (): ReactElement => {
  const services = useServices();
  const { colors, isDark } = useTheme();
  const [isWelcomed, setIsWelcomed] = useState(useAtomValue(disclaimerAcceptedAtom));

  const [isShown, setIsShown] = useState(false);

  if (!isWelcomed) return <WelcomePage onDone={() => setIsWelcomed(true)} />;
  return (
    <NavigationContainer
      linking={LINKING}
      onReady={() => runAfterPaint(() => setIsShown(true))}
      initialState={lastStates.get(services)}
      onStateChange={(state) => lastStates.set(services, state)}
      documentTitle={{ formatter: () => WORDING.common.appName }}
      theme={{
        dark: isDark,
        fonts: DefaultTheme.fonts,
        colors: {
          primary: colors.accent,
          notification: colors.accent,
          background: colors.ground,
          card: colors.surface,
          text: colors.ink,
          border: colors.line
        }
      }}
    >
      <RootStack />
      {isShown && <Background />}
    </NavigationContainer>
  );
};

export default Navigation;
