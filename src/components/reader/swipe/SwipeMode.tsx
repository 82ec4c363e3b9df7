import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { type IChrome, showChrome } from '@/hooks/reader/chrome';
import { turnBy } from '@/hooks/reader/pager/pageMotion';
import { isEndInViewAtom } from '@/atoms/readerAtoms';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import { useReaderStore } from '@/providers/ReaderContext';
import { isShortWriting } from '@/utils/reader/paragraphUtils';
import type { IOpening } from '@/hooks/reader/opening/opening';
import type { ITransition } from '@/hooks/reader/transition';
import { createPagerState } from '@/hooks/reader/pager/pagerState';
import useDismissal from '@/hooks/reader/pager/useDismissal';
import useEnlarged from '@/hooks/reader/pager/useEnlarged';
import useKeys from '@/hooks/reader/useKeys';
import useSlides from '@/hooks/reader/useSlides';

import PagerSurface from './PagerSurface';
import ProgressBar from './ProgressBar';
import SwipePage from './SwipePage';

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

  useEffect(() => {
    const hasWriting = pageInView?.kind === 'photo' && pageInView.hasWriting;
    // Writing under a photo hides with the chrome, and must not be turned past unseen.
    if (hasWriting) scheduleOnUI(showChrome, chrome, true);
    if (hasWriting || (pageInView?.kind === 'writing' && isShortWriting(pageInView.day.body)))
      store.set(isEndInViewAtom, true);
  }, [store, chrome, pageInView, width]);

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
        {drawn.map(({ page, index }) => (
          <SwipePage
            key={page.key}
            page={page}
            pager={pager}
            index={index}
            isInView={index === current}
            isEnlarged={index === enlarged}
            pushed={index === 0 ? opening?.pushed : undefined}
          />
        ))}
      </PagerSurface>
      {pageInView && <ProgressBar page={pageInView} chrome={chrome} onStep={handleStep} />}
    </>
  );
};

export default SwipeMode;
