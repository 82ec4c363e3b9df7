import { useAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { themeNameAtom } from '@/atoms/settingAtoms';
import type { IAppIcon } from '@/device/appIcon/appIcon';
import { logFailure } from '@/device/log';
import type { TThemeName } from '@/lib/types/ITheme';
import { useServices } from '@/providers/ServicesProvider';

interface IThemeChoice {
  chosen: TThemeName;
  iconChanges: IAppIcon['changes'];
  hasIconFailed: boolean;
  handleChoose: (name: TThemeName) => void;
}

/** The theme. The icon follows the setting rather than the tap, since an import sets it too. */
const useThemeChoice = (): IThemeChoice => {
  const { appIcon } = useServices().device;
  const [chosen, handleChoose] = useAtom(themeNameAtom);
  const [hasIconFailed, setHasIconFailed] = useState(false);

  useEffect(() => {
    const showIcon = (): void => {
      appIcon.show(chosen).then(
        () => setHasIconFailed(false),
        (error) => {
          logFailure('Changing the icon', error);
          setHasIconFailed(true);
        }
      );
    };
    showIcon();
    // iOS refuses while the app is away, as it may be when a long import ends.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') showIcon();
    });
    return () => foreground.remove();
  }, [appIcon, chosen]);

  return { chosen, iconChanges: appIcon.changes, hasIconFailed, handleChoose };
};

export default useThemeChoice;
