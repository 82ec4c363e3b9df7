import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { IPagerState } from './pagerState';

/** Calls back once, when a page has been pulled down and let go. */
const useDismissal = ({ isDismissed }: IPagerState, onDismiss: () => void): void => {
  const handleDismiss = useLatestCallback(onDismiss);
  useAnimatedReaction(
    () => isDismissed.get(),
    (isNow, was) => {
      if (isNow && !was) scheduleOnRN(handleDismiss);
    }
  );
};

export default useDismissal;
