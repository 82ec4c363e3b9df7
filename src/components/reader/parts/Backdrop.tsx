import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import Paper from '@/components/views/Paper';
import type { IChrome } from '@/hooks/reader/chrome';

const CLEAR_AT_PULL = 480;

/** The reader's ground, which thins as a photo is pulled down. */
const Backdrop = ({ chrome: { pull, entry } }: { chrome: IChrome }): ReactElement => {
  const motion = useAnimatedStyle(() => ({
    opacity: entry.get() * Math.max(0, 1 - pull.get() / CLEAR_AT_PULL)
  }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, motion]}>
      <Paper />
    </Animated.View>
  );
};

export default Backdrop;
