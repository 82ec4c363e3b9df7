import { type ReactElement, useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { type IChrome, showChrome } from '@/hooks/reader/chrome';
import { turnBy } from '@/hooks/reader/pager/pageMotion';
import { createPagerState, type IPagerState } from '@/hooks/reader/pager/pagerState';
import useDismissal from '@/hooks/reader/pager/useDismissal';
import useKeys from '@/hooks/reader/useKeys';
import useSlides from '@/hooks/reader/useSlides';

import CloseSlide from './CloseSlide';
import PagerSurface from './PagerSurface';
import PhotoSlide from './PhotoSlide';
import ProgressBar from './ProgressBar';
import Slide from './Slide';
import WritingSlide from './WritingSlide';

interface ISwipeModeProps {
  chrome: IChrome;
  /** The opening's, which a finger may have moved already. */
  openingPager: IPagerState | undefined;
  onDismiss: () => void;
}

const SwipeMode = ({ chrome, openingPager, onDismiss }: ISwipeModeProps): ReactElement => {
  const [pager] = useState(() => openingPager ?? createPagerState(chrome));
  const { slides, current, enlarged } = useSlides(pager);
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
          <Slide key={page.key} pager={pager} index={index} isInView={index === current}>
            {page.kind === 'photo' && (
              <PhotoSlide page={page} pager={pager} index={index} isEnlarged={index === enlarged} />
            )}
            {page.kind === 'writing' && (
              <WritingSlide page={page} pager={pager} index={index} isInView={index === current} />
            )}
            {page.kind === 'close' && <CloseSlide page={page} pager={pager} index={index} />}
          </Slide>
        ))}
      </PagerSurface>
      {pageInView && <ProgressBar page={pageInView} chrome={chrome} onStep={handleStep} />}
    </>
  );
};

export default SwipeMode;
