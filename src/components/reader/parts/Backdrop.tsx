import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import Paper from '@/components/views/Paper';
import type { ITransition } from '@/hooks/reader/transition';

const CLEAR_AT_PULL = 480;

/** The reader's ground, which thins as a page is pulled down. */
const Backdrop = ({ transition: { pull, growth } }: { transition: ITransition }): ReactElement => {
  const motion = useAnimatedStyle(() => ({
    opacity: growth.get() * Math.max(0, 1 - pull.get() / CLEAR_AT_PULL)
  }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, motion]}>
      <Paper />
    </Animated.View>
  );
};

export default Backdrop;
