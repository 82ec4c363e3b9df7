import type { MMKV } from 'react-native-mmkv';

import { logFailure } from '@/device/log';

/** Null if there is none, or if it was cut short: that must not keep the diary shut. */
export const getStoredJson = <TValue>(store: MMKV, key: string): TValue | null => {
  try {
    return JSON.parse(store.getString(key) ?? 'null');
  } catch (error) {
    logFailure(`Reading ${key}`, error);
    return null;
  }
};
