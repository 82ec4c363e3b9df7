import { atom, type WritableAtom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { ISettings } from '@/lib/types/ISettings';
import { getSetting, saveSetting, watchSetting } from '@/storage/settingsStorage';

/** Follows one stored setting, whoever writes it. It is right from the first render. */
const createSettingAtom = <TKey extends keyof ISettings>(
  key: TKey
): WritableAtom<ISettings[TKey], [ISettings[TKey]], void> => {
  const current = atomWithLazy(() => getSetting(key));
  current.onMount = (setCurrent) => {
    const refresh = (): void => setCurrent(getSetting(key));
    refresh();
    return watchSetting(key, refresh);
  };
  return atom(
    (get) => get(current),
    (_get, _set, value: ISettings[TKey]) => saveSetting(key, value)
  );
};

export const themeNameAtom = createSettingAtom('theme');
export const reminderOnAtom = createSettingAtom('reminderOn');
export const disclaimerAcceptedAtom = createSettingAtom('disclaimerAccepted');
export const fixedReadModeAtom = createSettingAtom('fixedReadMode');
export const readerTextScaleAtom = createSettingAtom('readerTextScale');
export const isReaderDarkAtom = createSettingAtom('isReaderDark');
export const exportPutOffAtom = createSettingAtom('exportPutOffAt');
