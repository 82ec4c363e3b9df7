import { type ReactElement, useDeferredValue } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnUI } from 'react-native-worklets';

import ChromeLayer from '@/components/reader/parts/ChromeLayer';
import type { IChrome } from '@/hooks/reader/chrome';
import { turnBy } from '@/hooks/reader/pager/pageMotion';
import usePager from '@/hooks/reader/pager/usePager';
import useKeys from '@/hooks/reader/useKeys';
import useSwipePages from '@/hooks/reader/useSwipePages';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import type { IReaderModeProps } from '@/lib/types/reader/IReaderModeProps';

import PagerSurface from './PagerSurface';
import ProgressBar from './ProgressBar';
import SwipePage from './SwipePage';

interface ISwipeViewProps extends IReaderModeProps {
  chrome: IChrome;
}

const SwipeView = ({ chrome, ...reading }: ISwipeViewProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  const { pager, gesture, sharpIndex, handleLayout } = usePager(chrome);
  const { current, mounted, handleMove } = useSwipePages(reading, pager);

  const hasControls = useDeferredValue(true, false);

  const handleStep = (step: number): void => scheduleOnUI(turnBy, pager, step);

  useKeys({
    ArrowLeft: () => handleStep(-1),
    ArrowRight: () => handleStep(1),
    PageUp: () => handleStep(-1),
    PageDown: () => handleStep(1)
  });

  return (
    <>
      <PagerSurface pager={pager} gesture={gesture} onLayout={handleLayout}>
        {mounted.map(({ page, index }) => (
          <SwipePage
            key={page.key}
            page={page}
            pager={pager}
            index={index}
            isInView={index === current.index}
            hasAllPixels={index === sharpIndex}
            start={index === 0 ? reading.start : undefined}
            onMove={handleMove}
          />
        ))}
      </PagerSurface>
      {hasControls && current.page && (
        <ChromeLayer
          chrome={chrome}
          slide={-BAR_HEIGHT}
          style={{ position: 'absolute', top: top + BAR_HEIGHT, left: 0, right: 0 }}
        >
          <ProgressBar page={current.page} onStep={handleStep} />
        </ChromeLayer>
      )}
    </>
  );
};

export default SwipeView;
