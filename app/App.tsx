import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { device as realDevice, type TDevice } from '@/device/device';
import useLaunch from '@/hooks/useLaunch';
import useThemeFonts from '@/hooks/useThemeFonts';

import { Shell } from './Shell';

void preventAutoHideAsync();

/** Starts on the database before anything else, so that the interface's code loads as it opens. */
const App = ({ device = realDevice }: { device?: TDevice }): ReactElement | null => {
  const launch = useLaunch(device);
  return useThemeFonts(device) ? <Shell device={device} launch={launch} /> : null;
};

export default App;
