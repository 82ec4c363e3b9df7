import { createContext } from 'react';

import { device, type TDevice } from '@/device/device';

interface IRelaunch {
  device: TDevice;
  relaunch: () => void;
}

/** What is left to work with when the database will not open. */
export const RelaunchContext = createContext<IRelaunch>({ device, relaunch: () => undefined });
