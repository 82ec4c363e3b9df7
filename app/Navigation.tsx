import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { disclaimerAcceptedAtom } from '@/atoms/settingAtoms';
import UndoBar from '@/components/deletion/UndoBar';
import useAppIcon from '@/hooks/settings/useAppIcon';
import { WORDING } from '@/lib/constants/wording';
import { useTheme } from '@/providers/ThemeContext';

import { WelcomePage } from './lateScreens';
import { LINKING } from './linking';
import RootStack from './RootStack';

const Navigation = (): ReactElement => {
  const { colors, isDark } = useTheme();
  const [isWelcomed, setIsWelcomed] = useState(useAtomValue(disclaimerAcceptedAtom));
  useAppIcon();

  if (!isWelcomed) return <WelcomePage onDone={() => setIsWelcomed(true)} />;
  return (
    <NavigationContainer
      linking={LINKING}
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
      <UndoBar />
    </NavigationContainer>
  );
};

export default Navigation;
