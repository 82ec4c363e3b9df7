import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

/** Calls once, when its sheet is up. A box that is focused during the slide scrolls out of sight. */
const FirstFocus = ({ onRisen }: { onRisen: () => void }): null => {
  const { animatedIndex } = useBottomSheet();
  const hasRisen = useRef(false);

  const handleRisen = useLatestCallback(() => {
    if (!hasRisen.current) onRisen();
    hasRisen.current = true;
  });

  useAnimatedReaction(
    () => animatedIndex.get() >= 0,
    (isUp) => {
      if (isUp) scheduleOnRN(handleRisen);
    }
  );

  return null;
};

export default FirstFocus;
