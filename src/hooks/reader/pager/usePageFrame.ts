import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { type IPagerState, setPageFrame } from './pagerState';

/** Returns the `onLayout` for a page's own controls, whose taps the pager must leave alone. */
const usePageFrame = (
  pager: IPagerState,
  index: number,
  isCard: boolean = false
): ((event: LayoutChangeEvent) => void) => {
  useEffect(() => () => scheduleOnUI(setPageFrame, pager, index, null), [pager, index]);

  return ({ nativeEvent: { layout } }) =>
    scheduleOnUI(setPageFrame, pager, index, {
      isCard,
      controls: [layout.y, layout.y + layout.height]
    });
};

export default usePageFrame;
