import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { getFittedSize, type ISize } from '@/utils/photoUtils';

import { type IPagerState, setPageFrame } from './pagerState';

/** Returns the `onLayout` for a page's main area, which tells gestures where its photo lies. */
const usePageFrame = (
  pager: IPagerState,
  index: number,
  photo: ISize | null
): ((event: LayoutChangeEvent) => void) => {
  useEffect(() => () => scheduleOnUI(setPageFrame, pager, index, undefined), [pager, index]);

  return ({ nativeEvent: { layout } }) =>
    scheduleOnUI(setPageFrame, pager, index, {
      photo: photo && { ...getFittedSize(photo, layout), centerY: layout.y + layout.height / 2 },
      bottom: layout.y + layout.height
    });
};

export default usePageFrame;
