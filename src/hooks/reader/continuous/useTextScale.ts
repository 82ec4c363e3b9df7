import { useSyncExternalStore } from 'react';

import { getSetting, watchSetting } from '@/storage/settingsStorage';

const watch = (onChange: () => void): (() => void) => watchSetting('readerTextScale', onChange);
const read = (): number => getSetting('readerTextScale');

/** The reader's text size. An atom's hook would render each new row a second time, as it subscribes. */
const useTextScale = (): number => useSyncExternalStore(watch, read);

export default useTextScale;
