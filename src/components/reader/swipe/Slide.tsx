import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { COVERED_PROPS, SLIDING_STYLE } from '@/device/views/views';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import { clampTo } from '@/utils/motionUtils';

interface IFrameProps {
  pager: IPagerState;
  index: number;
  width: number;
  isInView: boolean;
  children: ReactNode;
}

const GAP = 16;
const CLIPPED = { overflow: 'hidden' } as const;

/** One screen of the pager. Each moves by itself, because Android gives no touches to a child outside its parent. */
const Slide = ({
  pager: { offset },
  index,
  width,
  isInView,
  children
}: IFrameProps): ReactElement => {
  const stride = width + GAP;
  // A page that is out of sight holds still, and so costs nothing while the others move.
  const distance = useDerivedValue(() => clampTo(index - offset.get(), [-1, 1]));
  const motion = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() * stride }] }));
  return (
    <Animated.View
      aria-hidden={!isInView}
      {...(isInView ? undefined : COVERED_PROPS)}
      style={[StyleSheet.absoluteFill, SLIDING_STYLE, CLIPPED, motion]}
    >
      {children}
    </Animated.View>
  );
};

export default Slide;
