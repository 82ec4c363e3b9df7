import { useEffect, useState } from 'react';

import type { TDevice } from '@/device/device';
import { logFailure } from '@/device/log';
import { THEMES } from '@/lib/constants/themes';
import { getSetting } from '@/storage/settingsStorage';

/** True once the first screen can be drawn, in the saved theme's fonts if they would load. */
const useThemeFonts = ({ fonts }: TDevice): boolean => {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void fonts
      .prepare(THEMES[getSetting('theme')])
      .catch((error) => logFailure('Loading fonts', error))
      .then(() => setIsReady(true));
  }, [fonts]);

  return isReady;
};

export default useThemeFonts;
