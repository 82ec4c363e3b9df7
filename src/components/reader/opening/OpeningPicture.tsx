import { type ReactElement, useLayoutEffect } from 'react';

import Picture from '@/components/reader/parts/Picture';
import MovingPhoto from '@/components/reader/swipe/MovingPhoto';
import PagerSurface from '@/components/reader/swipe/PagerSurface';
import Slide from '@/components/reader/swipe/Slide';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import type { IStart } from '@/hooks/reader/useStart';
import { useToday } from '@/providers/ClockProvider';
import { getStackedLayout, getSwipeLayout } from '@/utils/reader/stageUtils';
import { createPages, findPlace } from '@/utils/reader/windowUtils';

interface IOpeningPictureProps {
  start: IStart;
  pager: IPagerState;
}

/** The photo that the reader will open on, where it will lie. In swipe mode it follows the finger. */
const OpeningPicture = ({ start, pager }: IOpeningPictureProps): ReactElement | null => {
  const screen = useReaderScreen();
  const pages = createPages(start.window, useToday());
  const place = findPlace(pages, start.position);
  const page = pages[place];
  const after = pages.length - 1 - place;
  const isSwipe = start.mode === 'swipe';

  useLayoutEffect(() => pager.range.set([-place, after]), [pager, place, after]);

  const picture = page?.kind === 'photo' && (
    <MovingPhoto
      testID="reader-stage"
      pager={pager}
      index={0}
      layout={
        isSwipe
          ? getSwipeLayout(page.photo, screen)
          : getStackedLayout(page.photo, screen, page.number === 0, start.position.fraction)
      }
    >
      <Picture isUrgent fileUri={page.photo.fileUri} detail="screen" />
    </MovingPhoto>
  );

  if (!isSwipe) return picture || null;
  return (
    <PagerSurface pager={pager}>
      <Slide isInView pager={pager} index={0}>
        {picture}
      </Slide>
    </PagerSurface>
  );
};

export default OpeningPicture;
