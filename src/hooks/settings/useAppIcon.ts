import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { hasIconFailedAtom } from '@/atoms/hasIconFailedAtom';
import { themeNameAtom } from '@/atoms/settingAtoms';
import { logFailure } from '@/device/log';
import { useServices } from '@/providers/ServicesProvider';

/** The icon follows the setting rather than a tap, since an import or a new phone sets it too. */
const useAppIcon = (): void => {
  const { appIcon } = useServices().device;
  const theme = useAtomValue(themeNameAtom);
  const setHasFailed = useSetAtom(hasIconFailedAtom);

  useEffect(() => {
    const showIcon = (): void => {
      appIcon.show(theme).then(
        () => setHasFailed(false),
        (error) => {
          logFailure('Changing the icon', error);
          setHasFailed(true);
        }
      );
    };
    showIcon();
    // iOS refuses while the app is away, as it may be when a long import ends.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') showIcon();
    });
    return () => foreground.remove();
  }, [appIcon, theme, setHasFailed]);
};

export default useAppIcon;
