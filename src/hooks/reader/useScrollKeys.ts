import { useReducedMotion } from 'react-native-reanimated';

import type { BlockScroller } from './BlockScroller';

const LINE = 80;
const PAGE_SHARE = 0.8;

/** The keys that scroll a scroller, for `useKeys`. */
const useScrollKeys = (
  scroller: BlockScroller
): Record<'ArrowUp' | 'ArrowDown' | 'PageUp' | 'PageDown', () => void> => {
  const isAnimated = !useReducedMotion();
  const turn = (direction: number): void =>
    scroller.scrollBy(direction * scroller.getView().height * PAGE_SHARE, isAnimated);
  return {
    ArrowUp: () => scroller.scrollBy(-LINE, false),
    ArrowDown: () => scroller.scrollBy(LINE, false),
    PageUp: () => turn(-1),
    PageDown: () => turn(1)
  };
};

export default useScrollKeys;
