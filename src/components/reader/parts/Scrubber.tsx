import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { TOUCH_TARGET } from '@/lib/constants/layout';
import { useServices } from '@/providers/ServicesProvider';
import { clampTo } from '@/utils/motionUtils';

import { getStepProps } from './getStepProps';

interface IScrubberProps {
  testID: string;
  label: string;
  width: number;
  count: number;
  /** The chosen stop, from 0, and what a screen reader calls it. */
  value: number;
  valueText: string;
  /** The finger is over another stop. */
  onHold: (stop: number) => void;
  onLift?: (stop: number) => void;
  onStep: (step: number) => void;
  children: ReactNode;
}

/** A row of equal stops that a tap or a drag chooses among, with a tick at each. */
const Scrubber = (props: IScrubberProps): ReactElement => {
  const { testID, label, width, count, value, valueText, onHold, onLift, onStep, children } = props;
  const { haptics } = useServices().device;
  // Touches can come faster than renders.
  const underFinger = useRef<number>(null);

  const handleTouch = useLatestCallback(({ x }: { x: number }): void => {
    const stop = clampTo(Math.floor((x / width) * count), [0, count - 1]);
    if (stop === underFinger.current) return;
    underFinger.current = stop;
    haptics.tick();
    onHold(stop);
  });

  const handleLift = useLatestCallback((): void => {
    if (underFinger.current !== null) onLift?.(underFinger.current);
    underFinger.current = null;
  });

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(handleLift);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        testID={testID}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={Math.min(count, value + 1)}
        aria-valuetext={valueText}
        style={{ width, height: TOUCH_TARGET, justifyContent: 'center' }}
        {...getStepProps(onStep)}
      >
        {children}
      </View>
    </GestureDetector>
  );
};

export default Scrubber;
