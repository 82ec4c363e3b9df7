import { useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { getSettlingPage } from '@/utils/motionUtils';

interface IPageSwipe {
  offset: SharedValue<number>;
  handleConfigurePan: (pan: CarouselPanGesture) => void;
  /** True for the click that a browser sends as a mouse ends a drag. */
  isEndingDrag: () => boolean;
}

const SWIPE_SLOP = 12;
const SLIDE = { duration: 200 };

/**
 * Keeps a carousel on the page at `index`, and says where a swipe lands. The carousel's own choice
 * would undo a drag that rests before it lifts, and lose the second of two quick flicks.
 */
const usePageSwipe = (
  index: number,
  width: number,
  onSwipeTo: (index: number) => void
): IPageSwipe => {
  const offset = useSharedValue(-index * width);
  const target = useSharedValue(index);
  const pressedAt = useSharedValue(0);
  const wasDragged = useRef(false);

  useEffect(() => {
    if (target.get() === index) return;
    target.set(index);
    offset.set(-index * width);
  }, [index, width, offset, target]);

  const handleRelease = (landing: number): void => {
    wasDragged.current = true;
    setTimeout(() => {
      wasDragged.current = false;
    });
    onSwipeTo(landing);
  };

  const handleConfigurePan = (pan: CarouselPanGesture): void => {
    // Up and down is left to the screen's own scrolling.
    pan.config.touchAction = 'pan-y';
    pan
      .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
      .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
      .onBegin(({ absoluteX }) => {
        'worklet';
        pressedAt.set(absoluteX);
      })
      .onEnd(({ absoluteX, velocityX }) => {
        'worklet';
        // From the first touch: a busy browser recognises a swipe when most of it is over.
        const distance = absoluteX - pressedAt.get();
        // Speed only ever helps: from few samples a browser can get even its sign wrong.
        const speed = velocityX * distance > 0 ? velocityX : 0;
        const from = target.get();
        const landing = getSettlingPage(from, from - distance / width, distance, speed);
        target.set(landing);
        offset.set(withTiming(-landing * width, SLIDE));
        scheduleOnRN(handleRelease, landing);
      });
  };

  return { offset, handleConfigurePan, isEndingDrag: () => wasDragged.current };
};

export default usePageSwipe;
