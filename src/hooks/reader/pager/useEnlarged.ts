import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { IPagerState } from './pagerState';

/** The index of the page whose zoom has come to rest, which needs all its pixels. */
const useEnlarged = ({ goal, scale, zoomedIndex }: IPagerState): number | null => {
  const [enlarged, setEnlarged] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      if (goal.get() === 1) return null;
      return scale.get() === goal.get() ? zoomedIndex.get() : 'moving';
    },
    (index, before) => {
      if (index !== 'moving' && index !== before) scheduleOnRN(setEnlarged, index);
    }
  );
  return enlarged;
};

export default useEnlarged;
