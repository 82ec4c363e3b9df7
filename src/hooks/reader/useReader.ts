import { startTransition, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useRouter from '@/hooks/useRouter';
import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IReadingPosition } from '@/lib/types/IReadingPosition';
import type { IReaderModeProps, TReportPosition } from '@/lib/types/reader/IReaderModeProps';
import type { IReaderDay, IReaderPage } from '@/lib/types/reader/IReaderPage';
import { saveReadMode } from '@/storage/entriesStorage';
import { getSetting, saveSetting } from '@/storage/settingsStorage';
import { getWeekId } from '@/utils/dateUtils';
import { findPage, getPagesAround } from '@/utils/reader/pageUtils';
import { carryPosition, getOpeningPosition, getPageStart } from '@/utils/reader/positionUtils';

import useFollowingAddress from './useFollowingAddress';
import usePhotoPreparation from './usePhotoPreparation';
import usePositionKeeper from './usePositionKeeper';
import useReaderWindow from './useReaderWindow';

interface IReader extends IReaderModeProps {
  /** The page in view. Undefined while a far-off day loads. */
  page: IReaderPage | undefined;
  date: string;
  mode: TReadMode;
  /** Changes whenever the mode must be mounted anew at `start`. */
  visit: number;
  handleModeChange: (mode: TReadMode) => void;
  handleGoToDay: (date: string) => void;
}

// More than either mode mounts, on each side of the page in view.
const PAGES_PREPARED = 8;

/** The one position that both modes share, and the pages around it. */
const useReader = (firstDay: IReaderDay, firstMode: TReadMode): IReader => {
  const router = useRouter();
  const keepPosition = usePositionKeeper();
  const followAddress = useFollowingAddress(firstDay.date);
  const { mutate: storeMode } = useDiaryMutation(
    ({ database }, chosen: { date: string; mode: TReadMode }) =>
      database.write((sql) => saveReadMode(sql, chosen.date, chosen.mode))
  );

  const [view, setView] = useState(() => ({
    start: getOpeningPosition(firstDay, getSetting('readingPosition')),
    mode: firstMode,
    visit: 0
  }));
  // The exact position changes with every scroll, so only its date and block are state.
  const position = useRef(view.start);
  const [date, setDate] = useState(view.start.date);
  const [block, setBlock] = useState(view.start.block);
  const shownDay = useRef(firstDay);

  const weekId = getWeekId(date);
  const loaded = useReaderWindow(weekId);
  const pages = loaded?.pages ?? [];
  const place = findPage(pages, { date, block });
  const page = pages[place];
  const day = page?.day;
  const isDayGone = !day && loaded?.weekId === weekId;

  usePhotoPreparation(place < 0 ? [] : getPagesAround(pages, place, PAGES_PREPARED));

  const keep: TReportPosition = (next, isEndInView) => {
    position.current = next;
    followAddress(next.date);
    keepPosition(isEndInView ? null : next);
  };

  const jumpTo = (start: IReadingPosition, mode?: TReadMode): void => {
    if (start !== position.current) keep(start, false);
    setDate(start.date);
    setBlock(start.block);
    setView((old) => ({ start, mode: mode ?? old.mode, visit: old.visit + 1 }));
  };

  const followWrite = useEffectEvent(() => {
    const before = shownDay.current;
    if (day) shownDay.current = day;
    if (before.date !== date || day === before) return;
    if (day) return jumpTo(carryPosition(position.current, before, day));
    if (!isDayGone) return;
    const neighbour = pages.find((other) => other.day.date > date) ?? pages.at(-1);
    if (neighbour) jumpTo(getPageStart(neighbour.day.date));
    else router.goBack();
  });
  useLayoutEffect(() => followWrite(), [day, isDayGone]);

  // Only one position is kept, so opening this day gives up any other's.
  const keepOpening = useEffectEvent(
    () => position.current === view.start && keep(view.start, false)
  );
  useLayoutEffect(() => void keepOpening(), []);

  const handleMove = useLatestCallback<TReportPosition>((next, isEndInView) => {
    keep(next, isEndInView);
    startTransition(() => {
      setDate(next.date);
      setBlock(next.block);
    });
  });

  const handleModeChange = useLatestCallback((mode: TReadMode): void => {
    if (mode !== view.mode) jumpTo(position.current, mode);
    saveSetting('lastReadMode', mode);
    storeMode({ date: position.current.date, mode });
  });

  const handleGoToDay = useLatestCallback((chosen: string) => jumpTo(getPageStart(chosen)));

  return {
    ...view,
    pages,
    page,
    date,
    onMove: handleMove,
    handleModeChange,
    handleGoToDay
  };
};

export default useReader;
