import { type ReactElement, useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { type IChrome, showChrome } from '@/hooks/reader/chrome';
import { turnBy } from '@/hooks/reader/pager/pageMotion';
import { createPagerState, type IPagerState } from '@/hooks/reader/pager/pagerState';
import useDismissal from '@/hooks/reader/pager/useDismissal';
import useEnlarged from '@/hooks/reader/pager/useEnlarged';
import useKeys from '@/hooks/reader/useKeys';
import useSlides from '@/hooks/reader/useSlides';

import PagerSurface from './PagerSurface';
import ProgressBar from './ProgressBar';
import SwipePage from './SwipePage';

interface ISwipeModeProps {
  chrome: IChrome;
  /** The opening's, which a finger may have moved already. */
  openingPager: IPagerState | undefined;
  onDismiss: () => void;
}

const SwipeMode = ({ chrome, openingPager, onDismiss }: ISwipeModeProps): ReactElement => {
  const [pager] = useState(() => openingPager ?? createPagerState(chrome));
  const { slides, current } = useSlides(pager);
  const enlarged = useEnlarged(pager);
  useDismissal(pager, onDismiss);

  const pageInView = slides.find(({ index }) => index === current)?.page;

  // Whatever comes next must not inherit a header hidden by a zoom.
  useEffect(() => () => scheduleOnUI(showChrome, chrome, true), [chrome]);

  const handleStep = (step: number): void => scheduleOnUI(turnBy, pager, step);

  useKeys({
    ArrowLeft: () => handleStep(-1),
    ArrowRight: () => handleStep(1),
    PageUp: () => handleStep(-1),
    PageDown: () => handleStep(1)
  });

  return (
    <>
      <PagerSurface pager={pager}>
        {slides.map(({ page, index }) => (
          <SwipePage
            key={page.key}
            page={page}
            pager={pager}
            index={index}
            isInView={index === current}
            isEnlarged={index === enlarged}
          />
        ))}
      </PagerSurface>
      {pageInView && <ProgressBar page={pageInView} chrome={chrome} onStep={handleStep} />}
    </>
  );
};

export default SwipeMode;
