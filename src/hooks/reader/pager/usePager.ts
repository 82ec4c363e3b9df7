import { useEffect, useEffectEvent, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { type IChrome, showChrome } from '@/hooks/reader/chrome';
import useColumnWidth from '@/hooks/useColumnWidth';
import useRouter from '@/hooks/useRouter';

import { createPagerGesture } from './createPagerGesture';
import { createPagerState, type IPagerState } from './pagerState';
import { isZoomed, resetZoom } from './zoomMotion';

export interface IPager {
  pager: IPagerState;
  gesture: PanGesture;
  /** The page that has been zoomed and let go, which needs all its pixels. */
  sharpIndex: number | null;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** The motion of pages that swipe and zoom. It starts at index 0, and pulling down leaves the screen. */
const usePager = (chrome: IChrome): IPager => {
  const router = useRouter();
  const width = useColumnWidth();
  const { height } = useWindowDimensions();

  const [pager] = useState(() => createPagerState(chrome, { width, height }));
  const [gesture] = useState(() => createPagerGesture(pager, () => router.goBack()));
  const [sharpIndex, setSharpIndex] = useState<number | null>(null);

  useAnimatedReaction(
    () =>
      isZoomed(pager) &&
      pager.scale.get() === pager.goal.get() &&
      pager.touch.get().action === 'none'
        ? pager.target.get()
        : null,
    (index) => {
      if (index !== null) scheduleOnRN(setSharpIndex, index);
    }
  );

  // Whatever comes next must not inherit a header hidden by a zoom.
  const restoreChrome = useEffectEvent(() => scheduleOnUI(showChrome, chrome, true));
  useEffect(() => () => restoreChrome(), []);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    pager.screen.set({ width: layout.width, height: layout.height });
    if (isZoomed(pager)) scheduleOnUI(resetZoom, pager);
  };

  return { pager, gesture, sharpIndex, handleLayout };
};

export default usePager;
