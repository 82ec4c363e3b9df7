import { useSyncExternalStore } from 'react';

import type { ISettings } from '@/lib/types/ISettings';
import { getSetting, watchSetting } from '@/storage/settingsStorage';

type TKey = 'theme' | 'lastReadMode' | 'isReaderDark' | 'readerTextScale';

/** For what mounts with every page. An atom's hook would render it a second time, as it subscribes. */
const useReaderSetting = <TName extends TKey>(key: TName): ISettings[TName] =>
  useSyncExternalStore(
    (onChange) => watchSetting(key, onChange),
    () => getSetting(key)
  );

export default useReaderSetting;
