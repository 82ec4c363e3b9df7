import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { TDevice } from '@/device/device';
import { logFailure } from '@/device/log';
import { THEMES } from '@/lib/constants/themes';
import { openDiary, sweepLeftovers } from '@/operations/launch';
import type { IServices } from '@/operations/services';
import { getSetting } from '@/storage/settingsStorage';

// After the first screen is up, so that launch does not grow with the diary.
const SWEEP_DELAY_MS = 3000;

interface ILaunch {
  services?: IServices;
  error?: unknown;
}

const launch = async (device: TDevice): Promise<ILaunch> => {
  const fontsLoaded = device.fonts
    .prepare(THEMES[getSetting('theme')])
    .catch((error) => logFailure('Loading fonts', error));
  const outcome = await openDiary(device).then(
    (services) => ({ services }),
    (error) => ({ error })
  );
  await fontsLoaded;
  return outcome;
};

/** Opens the diary and loads the fonts, behind the splash screen. */
const useLaunch = (device: TDevice): ILaunch & { handleRetry: () => void } => {
  const [outcome, setOutcome] = useState<ILaunch | null>(null);

  useEffect(() => {
    if (!outcome) {
      void launch(device).then(setOutcome);
      return;
    }
    void hideAsync();
    const { services } = outcome;
    if (!services) return;
    const timer = setTimeout(() => sweepLeftovers(services), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, outcome]);

  return { ...outcome, handleRetry: () => setOutcome(null) };
};

export default useLaunch;
