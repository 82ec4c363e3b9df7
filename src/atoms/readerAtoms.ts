import { atom } from 'jotai';

import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IWindow } from '@/lib/types/reader/IWindow';
import type { TPage } from '@/lib/types/reader/TPage';
import { getWeekId } from '@/utils/dateUtils';
import { carryOffset, carryPosition } from '@/utils/reader/carryUtils';
import { createPages, findPlace, getPageStart } from '@/utils/reader/windowUtils';

// Each open reader keeps these in a store of its own.

interface IMove {
  direction?: 1 | -1;
  isEndInView?: boolean;
}

/** The one position. It changes with every scroll, so draw from what is derived from it. */
export const positionAtom = atom<IPosition>({ date: '' });
const directionAtom = atom<1 | -1>(1);
/** Whether the day has been read to the end of its writing. */
export const isEndInViewAtom = atom(false);
/** Goes up whenever the position is changed by anything but the mode in view. */
export const jumpsAtom = atom(0);
export const modeAtom = atom<TReadMode>('swipe');
export const pagesAtom = atom<TPage[]>([]);

/** The index of swipe mode's page: pages turned since the last jump, less those turned back. */
const turnsAtom = atom(0);
/** How far each day's writing was read, and the text that this refers to. */
const bookmarksAtom = atom<Record<string, { offset: number; fraction?: number; body: string }>>({});
/** The position in a day that was deleted while it was being read. Undo leads back there. */
const deletedAtom = atom<IPosition | null>(null);

/** Where reading was before the handle was first dragged. */
export const wayBackAtom = atom<IPosition | null>(null);

export const dateAtom = atom((get) => get(positionAtom).date);
export const weekIdAtom = atom((get) => getWeekId(get(dateAtom)));
/** -1 while a far-off day loads. */
export const placeAtom = atom((get) => findPlace(get(pagesAtom), get(positionAtom)));
export const pageAtom = atom((get): TPage | undefined => get(pagesAtom)[get(placeAtom)]);

/** Where a day's writing opens: at the line that was last read in it. */
export const getBookmarkAtom = atom((get) => ({ day: { date, body } }: TPage): IPosition => {
  const mark = get(bookmarksAtom)[date];
  if (!mark) return { date, offset: 0 };
  const offset = mark.body === body ? mark.offset : carryOffset(mark.offset, mark.body, body);
  return { date, offset, fraction: mark.fraction };
});

/** The mode in view says where the diarist has got to. */
export const moveAtom = atom(
  null,
  (get, set, position: IPosition, { direction, isEndInView = false }: IMove = {}) => {
    set(positionAtom, position);
    set(isEndInViewAtom, isEndInView);
    if (direction) set(directionAtom, direction);
    const { date, offset, fraction } = position;
    const body = get(pageAtom)?.day.body;
    if (offset !== undefined && body !== undefined)
      set(bookmarksAtom, (marks) => ({ ...marks, [date]: { offset, fraction, body } }));
  }
);

/** Sends the mode in view to a position. */
export const jumpAtom = atom(null, (_get, set, position: IPosition) => {
  set(moveAtom, position, { direction: 1 });
  set(turnsAtom, 0);
  set(jumpsAtom, (count) => count + 1);
});

export const switchModeAtom = atom(null, (get, set, mode: TReadMode) => {
  if (mode === get(modeAtom)) return;
  set(modeAtom, mode);
  set(jumpAtom, get(positionAtom));
});

/** What swipe mode draws: one page behind and two ahead. An index keeps its page as the window moves. */
export const slidesAtom = atom((get) => {
  const [pages, place, current] = [get(pagesAtom), get(placeAtom), get(turnsAtom)];
  const steps = get(directionAtom) > 0 ? [-1, 0, 1, 2] : [-2, -1, 0, 1];
  return {
    current,
    first: current - place,
    last: current - place + pages.length - 1,
    slides: steps.flatMap((step) => {
      const page = pages[place + step];
      return page ? [{ page, index: current + step }] : [];
    })
  };
});

/** Swipe mode has turned to an index. Returns the page, if it is another. */
export const turnAtom = atom(null, (get, set, index: number): TPage | undefined => {
  const step = index - get(turnsAtom);
  const page = get(pagesAtom)[get(placeAtom) + step];
  if (!page || step === 0) return undefined;
  const position = page.kind === 'writing' ? get(getBookmarkAtom)(page) : getPageStart(page);
  set(moveAtom, position, { direction: step > 0 ? 1 : -1 });
  set(turnsAtom, index);
  return page;
});

/** Takes a fresh read of the diary, and follows an edit, a delete or its Undo. False if it is empty. */
export const showWindowAtom = atom(null, (get, set, window: IWindow, today: string): boolean => {
  const [position, before, deleted] = [get(positionAtom), get(pageAtom), get(deletedAtom)];
  const known = get(pagesAtom);
  const pages = createPages(window, today, known);
  const isLoaded = findPlace(pages, position) >= 0;
  // Reading has outrun this read, and the next is on its way.
  if (!isLoaded && window.weekId !== get(weekIdAtom)) return true;
  const isSame = pages.length === known.length && pages.every((page, at) => page === known[at]);
  if (!isSame) set(pagesAtom, pages);

  const isUndone = deleted !== null && findPlace(pages, deleted) >= 0;
  if (isUndone || !isLoaded) set(deletedAtom, isUndone ? null : position);
  const carried = isUndone ? deleted : carryPosition(position, before, pages);
  if (carried && carried !== position) set(jumpAtom, carried);
  return carried !== null;
});
