import { Settings } from 'react-native';

import type { IDayMarker } from './IDayMarker';

const KEY = 'writtenDays';

export const dayMarker: IDayMarker = {
  get: () => Settings.get(KEY) ?? 0,
  set: (days) => Settings.set({ [KEY]: days })
};
