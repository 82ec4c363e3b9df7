import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { getStepProps } from '@/components/reader/parts/getStepProps';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER, TOUCH_TARGET } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { useServices } from '@/providers/ServicesProvider';
import { getPageName } from '@/utils/reader/pageUtils';
import { clampTo } from '@/utils/reader/zoomUtils';

import ProgressPreview from './ProgressPreview';
import ProgressTrack from './ProgressTrack';

interface IProgressBarProps {
  page: IReaderPage;
  /** Moves by a number of pages. */
  onStep: (step: number) => void;
}

const NOT_HELD = -1;

/** One segment for each page of the day. A tap or a drag chooses one. */
const ProgressBar = ({ page, onStep }: IProgressBarProps): ReactElement => {
  const { haptics } = useServices().device;
  const width = useColumnWidth() - GUTTER * 2;
  const [held, setHeld] = useState<number | null>(null);
  // Touches can come faster than renders.
  const underFinger = useSharedValue(NOT_HELD);

  const count = page.day.photos.length + 1;

  const handleTouch = useLatestCallback(({ x }: { x: number }): void => {
    const block = clampTo(Math.floor(((x - GUTTER) / width) * count), [0, count - 1]);
    if (block === underFinger.get()) return;
    underFinger.set(block);
    haptics.tick();
    setHeld(block);
  });

  const handleLift = useLatestCallback(() => {
    if (underFinger.get() !== NOT_HELD) onStep(underFinger.get() - page.block);
    underFinger.set(NOT_HELD);
    setHeld(null);
  });

  const gesture = Gesture.Pan()
    .withTestId('progress')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(handleLift);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="slider"
          tabIndex={0}
          testID="reader-progress"
          aria-label={WORDING.reader.progress}
          aria-valuemin={1}
          aria-valuemax={count}
          aria-valuenow={page.block + 1}
          aria-valuetext={getPageName(page)}
          style={{ height: TOUCH_TARGET, paddingHorizontal: GUTTER, paddingTop: 8 }}
          {...getStepProps(onStep)}
        >
          <ProgressTrack count={count} current={held ?? page.block} width={width} />
        </View>
      </GestureDetector>
      {held !== null && (
        <ProgressPreview
          day={page.day}
          block={held}
          center={GUTTER + ((held + 0.5) * width) / count}
        />
      )}
    </>
  );
};

export default ProgressBar;
