import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import Picture from '@/components/reader/parts/Picture';
import MovingPhoto from '@/components/reader/swipe/MovingPhoto';
import { openingAtom } from '@/hooks/reader/opening/opening';
import { type IPagerState, setPageFrame } from '@/hooks/reader/pager/pagerState';
import useReaderScreen from '@/hooks/reader/useReaderScreen';
import type { IStart } from '@/hooks/reader/useStart';
import { useToday } from '@/providers/ClockProvider';
import { getStackedLayout, getSwipeLayout } from '@/utils/reader/photoLayout';
import { createPages, findPlace, getRevision } from '@/utils/reader/windowUtils';

import OpeningWriting from './OpeningWriting';

interface IOpeningPageProps {
  start: IStart;
  pager: IPagerState;
}

/** The photo or the writing that the reader will open on, where it will lie. */
const OpeningPage = ({ start, pager }: IOpeningPageProps): ReactElement | null => {
  const openReader = useAtomValue(openingAtom)?.openReader;
  const screen = useReaderScreen();
  const pages = createPages(start.window, useToday());
  const [displayed, setDisplayed] = useState<string>();

  const place = findPlace(pages, start.position);
  const [page, after] = [pages[place], pages.length - 1 - place];
  const isPhoto = page?.kind === 'photo';
  const isReady = !isPhoto || displayed === page.key;

  useLayoutEffect(() => {
    pager.range.set([-place, after]);
    // A photo that was only touched has left its frame behind.
    if (!isPhoto) scheduleOnUI(setPageFrame, pager, 0, { photo: undefined });
  }, [pager, place, after, isPhoto]);

  // Not sooner, since the navigator's work would hold the picture up.
  useEffect(() => {
    if (isReady) openReader?.();
  }, [isReady, openReader]);

  if (page?.kind === 'writing') {
    // Its lines are placed once, and the next touch may aim elsewhere in the same day.
    const key = JSON.stringify([getRevision(page.day), start.mode, start.position]);
    return <OpeningWriting key={key} page={page} start={start} pager={pager} />;
  }
  if (!isPhoto) return null;
  const layout =
    start.mode === 'swipe'
      ? getSwipeLayout(page.photo, screen)
      : getStackedLayout(page.photo, screen, start.position.fraction);
  return (
    <MovingPhoto key={page.key} testID="reader-stage" pager={pager} index={0} layout={layout}>
      <Picture
        fileUri={page.photo.fileUri}
        detail="screen"
        onDisplay={() => setDisplayed(page.key)}
      />
    </MovingPhoto>
  );
};

export default OpeningPage;
