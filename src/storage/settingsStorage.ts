import { createMMKV } from 'react-native-mmkv';

import type { ISettings } from '@/lib/types/ISettings';

import { getStoredJson } from './getStoredJson';

const DEFAULTS: ISettings = {
  theme: 'retail',
  reminderOn: false,
  noticeLedger: { pending: [], shown: [] },
  disclaimerAccepted: false,
  appliedImport: null,
  exportPutOffAt: null,
  lastReadMode: 'swipe',
  fixedReadMode: null,
  readerTextScale: 1,
  isReaderDark: false,
  readingPosition: null
};

const store = createMMKV({ id: 'settings' });

// Save

export const saveSetting = <TKey extends keyof ISettings>(
  key: TKey,
  value: ISettings[TKey]
): void => store.set(key, JSON.stringify(value));

// Read

export const getSetting = <TKey extends keyof ISettings>(key: TKey): ISettings[TKey] =>
  getStoredJson(store, key) ?? DEFAULTS[key];

/** Returns the function that stops watching. */
export const watchSetting = (key: keyof ISettings, onChange: () => void): (() => void) => {
  const listener = store.addOnValueChangedListener((changed) => changed === key && onChange());
  return () => listener.remove();
};
