import { useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { watchScreenReader } from '@/device/views/views';

import { createChrome, type IChrome, showChrome } from './chrome';

/** A screen's chrome, new or taken over from the stage. It stays shown for a screen reader. */
const useChrome = (given?: IChrome): IChrome => {
  const [chrome] = useState(() => given ?? createChrome());

  useEffect(
    () =>
      watchScreenReader((isOn) => {
        chrome.isPinned.set(isOn);
        if (isOn) scheduleOnUI(showChrome, chrome, true);
      }),
    [chrome]
  );

  return chrome;
};

export default useChrome;
