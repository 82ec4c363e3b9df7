import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IWindow } from '@/lib/types/reader/IWindow';
import type { TPage } from '@/lib/types/reader/TPage';
import { getSaturday } from '@/utils/dateUtils';

import { isFewSentences } from './paragraphUtils';

const createDayPages = (
  { days, hasEarlier, hasLater }: IWindow,
  day: IEntryWithPhotos,
  index: number,
  today: string
): TPage[] => {
  const { weekId, date, photos } = day;
  const next = days[index + 1];
  const saturday = next?.weekId === weekId ? null : getSaturday(weekId);
  const isClosing = saturday !== null && (date === saturday || today > saturday);
  const hasWriting = photos.length === 1 && isFewSentences(day.body);

  const parts = [
    ...photos.map((photo) => ({
      kind: 'photo' as const,
      key: `photo ${photo.id}`,
      photo,
      hasWriting
    })),
    ...(hasWriting ? [] : [{ kind: 'writing' as const, key: `writing ${date}` }]),
    {
      kind: 'close' as const,
      key: `close ${weekId}`,
      weekId,
      days: days.filter((other) => other.weekId === weekId)
    }
  ];
  const last = parts.length - (isClosing ? 1 : 2);
  return parts.slice(0, last + 1).map((part, number) => ({
    ...part,
    day,
    number,
    nextDate: (number === last && next?.date) || null,
    isDiaryStart: index === 0 && number === 0 && !hasEarlier,
    isDiaryEnd: number === last && !next && !hasLater
  }));
};

/** Equal for two reads of a day unless it was edited, or deleted and written again, in between. */
export const getRevision = ({ id, updatedAt }: IEntryWithPhotos): string => `${id} ${updatedAt}`;

const getSignature = (page: TPage): string =>
  [
    page.key,
    (page.kind === 'close' ? page.days : [page.day]).map(getRevision),
    page.nextDate,
    page.isDiaryStart,
    page.isDiaryEnd
  ].join();

/** A page among `known` that has not changed is used again, and so is not drawn again. */
export const createPages = (window: IWindow, today: string, known: TPage[] = []): TPage[] => {
  const unchanged = new Map(known.map((page) => [getSignature(page), page]));
  return window.days
    .flatMap((day, index) => createDayPages(window, day, index, today))
    .map((page) => unchanged.get(getSignature(page)) ?? page);
};

const isOnPage = (page: TPage, { photoId, offset, isClose }: IPosition): boolean => {
  if (page.kind === 'photo') return page.photo.id === photoId;
  return page.kind === 'writing' ? offset !== undefined : !!isClose;
};

/** The place of the page that holds a position, else of its day's first page, else -1. */
export const findPlace = (pages: TPage[], position: IPosition): number => {
  const place = pages.findIndex(
    (page) => page.day.date === position.date && isOnPage(page, position)
  );
  return place < 0 ? pages.findIndex((page) => page.day.date === position.date) : place;
};

export const getPageStart = (page: TPage): IPosition => {
  const { date } = page.day;
  if (page.kind === 'photo') return { date, photoId: page.photo.id };
  return page.kind === 'writing' ? { date, offset: 0 } : { date, isClose: true };
};

/** A page and its neighbours, nearest first. */
export const getPagesAround = (pages: TPage[], place: number, reach: number): TPage[] =>
  Array.from(
    { length: place < 0 ? 0 : reach * 2 + 1 },
    (_, turn) => place + (turn % 2 ? (turn + 1) / 2 : -turn / 2)
  ).flatMap((near) => pages[near] ?? []);
