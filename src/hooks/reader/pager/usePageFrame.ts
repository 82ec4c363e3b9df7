import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { type IPageFrame, type IPagerState, setPageFrame } from './pagerState';

/** Returns the `onLayout` for a page's own controls, whose taps the pager must leave alone. */
const usePageFrame = (
  pager: IPagerState,
  index: number,
  known?: IPageFrame
): ((event: LayoutChangeEvent) => void) => {
  useEffect(() => () => scheduleOnUI(setPageFrame, pager, index, null), [pager, index]);

  return ({
    nativeEvent: {
      layout: { x, y, height }
    }
  }) => scheduleOnUI(setPageFrame, pager, index, { ...known, controls: { x, y, height } });
};

export default usePageFrame;
