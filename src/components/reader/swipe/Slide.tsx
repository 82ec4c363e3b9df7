import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SLIDING_STYLE } from '@/device/views/views';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import useColumnWidth from '@/hooks/useColumnWidth';
import { SWIPE_HEADER_HEIGHT } from '@/lib/constants/reader';

interface ISlideProps {
  pager: IPagerState;
  index: number;
  isInView: boolean;
  children: ReactNode;
}

const GAP = 16;

/** One screen of the pager. Each moves by itself, because Android gives no touches to a child outside its parent. */
const Slide = ({ pager: { offset }, index, isInView, children }: ISlideProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  const stride = useColumnWidth() + GAP;
  // A page that is out of sight holds still, and so costs nothing while the others move.
  const distance = useDerivedValue(() => Math.min(1, Math.max(-1, index - offset.get())));
  const motion = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() * stride }] }));
  return (
    <Animated.View
      aria-hidden={!isInView}
      style={[
        StyleSheet.absoluteFill,
        SLIDING_STYLE,
        { overflow: 'hidden', paddingTop: top + SWIPE_HEADER_HEIGHT, paddingBottom: bottom },
        motion
      ]}
    >
      {children}
    </Animated.View>
  );
};

export default Slide;
