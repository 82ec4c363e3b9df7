import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { isEndInViewAtom } from '@/atoms/readerAtoms';
import { type IChrome, showChrome } from '@/hooks/reader/chrome';
import type { IOpening } from '@/hooks/reader/opening/opening';
import { turnBy } from '@/hooks/reader/pager/pageMotion';
import { createPagerState } from '@/hooks/reader/pager/pagerState';
import useDismissal from '@/hooks/reader/pager/useDismissal';
import useEnlarged from '@/hooks/reader/pager/useEnlarged';
import type { ITransition } from '@/hooks/reader/transition';
import useKeys from '@/hooks/reader/useKeys';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import useSlides from '@/hooks/reader/useSlides';
import { useReaderStore } from '@/providers/ReaderContext';
import { isShortWriting } from '@/utils/reader/paragraphUtils';

import CloseSlide from './CloseSlide';
import PagerSurface from './PagerSurface';
import PhotoSlide from './PhotoSlide';
import ProgressBar from './ProgressBar';
import Slide from './Slide';
import WritingSlide from './WritingSlide';

interface ISwipeModeProps {
  chrome: IChrome;
  transition: ITransition;
  /** A finger may have turned or scrolled its first page already. */
  opening: IOpening | undefined;
  onDismiss: () => void;
}

const SwipeMode = ({ chrome, transition, opening, onDismiss }: ISwipeModeProps): ReactElement => {
  const store = useReaderStore();
  const width = useReaderWidth();
  const [pager] = useState(() => opening?.pager ?? createPagerState(chrome, transition));
  const { slides, current } = useSlides(pager);
  const enlarged = useEnlarged(pager);
  useDismissal(pager, onDismiss);
  // The page in view is drawn first, and its neighbours after it.
  const hasNeighbours = useDeferredValue(true, false);

  const drawn = slides.filter(({ index }) => hasNeighbours || index === current);
  const pageInView = slides.find(({ index }) => index === current)?.page;
  const hasWriting = pageInView?.kind === 'photo' && pageInView.hasWriting;

  // Writing under a photo hides with the chrome, and must not be missed after a turn or a rotation.
  useEffect(() => {
    if (hasWriting) scheduleOnUI(showChrome, chrome, true);
  }, [chrome, hasWriting, current, width]);

  useEffect(() => {
    if (hasWriting || (pageInView?.kind === 'writing' && isShortWriting(pageInView.day.body)))
      store.set(isEndInViewAtom, true);
  }, [store, hasWriting, pageInView]);

  // A zoom may have hidden the header, which the next mode or day needs.
  useEffect(() => () => scheduleOnUI(showChrome, chrome, true), [chrome]);

  const handleStep = (step: number): void => scheduleOnUI(turnBy, pager, step);

  useKeys({
    ArrowLeft: () => handleStep(-1),
    ArrowRight: () => handleStep(1),
    PageUp: () => handleStep(-1),
    PageDown: () => handleStep(1)
  });

  const renderSlide = ({ page, index }: (typeof slides)[number]): ReactElement => {
    const place = { pager, index };
    const isInView = index === current;
    const pushed = index === 0 ? opening?.pushed : undefined;
    return (
      <Slide key={page.key} {...place} width={width} isInView={isInView}>
        {page.kind === 'photo' && (
          <PhotoSlide
            {...place}
            page={page}
            hasWords={page.number === 0}
            isEnlarged={index === enlarged}
          />
        )}
        {page.kind === 'writing' && (
          <WritingSlide {...place} page={page} isInView={isInView} pushed={pushed} />
        )}
        {page.kind === 'close' && <CloseSlide {...place} page={page} />}
      </Slide>
    );
  };

  return (
    <>
      <PagerSurface pager={pager}>{drawn.map(renderSlide)}</PagerSurface>
      {pageInView && <ProgressBar page={pageInView} chrome={chrome} onStep={handleStep} />}
    </>
  );
};

export default SwipeMode;
