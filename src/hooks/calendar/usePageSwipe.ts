import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSettlingPage } from '@/utils/motionUtils';

interface IPageSwipe {
  offset: SharedValue<number>;
  pan: PanGesture;
  /** Also for the click that a browser sends as a mouse ends a drag. */
  isDragging: () => boolean;
}

const SWIPE_SLOP = 12;
const SLIDE = { duration: 200 };

/**
 * Slides a row of pages under a finger, and keeps it on the page at `index`. A swipe reports a step
 * and not a page, so that it adds up with an arrow's in either order.
 */
const usePageSwipe = (
  index: number,
  width: number,
  onStep: (pages: number) => void
): IPageSwipe => {
  const offset = useSharedValue(-index * width);
  const heading = useSharedValue(index);
  const pressedAt = useSharedValue(0);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (heading.get() === index) return;
    heading.set(index);
    offset.set(-index * width);
  }, [index, width, offset, heading]);

  const handleRelease = (pages: number): void => {
    setTimeout(() => isDragging.set(false));
    if (pages !== 0) onStep(pages);
  };

  const pan = Gesture.Pan()
    .withTestId('calendar-swipe')
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onBegin(({ absoluteX }) => {
      'worklet';
      pressedAt.set(absoluteX);
    })
    .onStart(() => {
      'worklet';
      isDragging.set(true);
    })
    .onChange(({ changeX }) => {
      'worklet';
      offset.set(offset.get() + changeX);
    })
    .onEnd(({ absoluteX, velocityX }, isFinished) => {
      'worklet';
      // From the first touch: a busy browser recognises a swipe when most of it is over.
      const distance = absoluteX - pressedAt.get();
      // Speed only ever helps: from few samples a browser can get even its sign wrong.
      const speed = velocityX * distance > 0 ? velocityX : 0;
      const pages = isFinished ? getSettlingPage(0, -distance / width, distance, speed) : 0;
      heading.set(heading.get() + pages);
      offset.set(withTiming(-heading.get() * width, SLIDE));
      scheduleOnRN(handleRelease, pages);
    });

  return { offset, pan, isDragging: () => isDragging.get() };
};

export default usePageSwipe;
