import { WORDING } from '@/lib/constants/wording';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IReadingPosition } from '@/lib/types/IReadingPosition';
import type { IReaderDay, IReaderPage } from '@/lib/types/reader/IReaderPage';
import { formatStoredTime } from '@/utils/formatUtils';
import { getOneLine } from '@/utils/textUtils';

import { getParagraphs } from './paragraphUtils';

export const createReaderDay = ({
  date,
  ball,
  writtenAt,
  photos,
  body
}: IEntryWithPhotos): IReaderDay => ({
  date,
  ball,
  writtenAt,
  photos,
  paragraphs: getParagraphs(body)
});

export const createPages = (
  days: IReaderDay[],
  hasEarlier: boolean,
  hasLater: boolean
): IReaderPage[] =>
  days.flatMap((day, index) => {
    const nextDate = days[index + 1]?.date ?? null;
    return [...day.photos, null].map((photo, block) => ({
      key: photo ? `photo ${photo.id}` : `writing ${day.date}`,
      day,
      block,
      photo,
      nextDate: photo ? null : nextDate,
      isDiaryStart: index === 0 && block === 0 && !hasEarlier,
      isDiaryEnd: !photo && nextDate === null && !hasLater
    }));
  });

/** The place of the page that holds a position, or -1. */
export const findPage = (
  pages: IReaderPage[],
  { date, block }: Pick<IReadingPosition, 'date' | 'block'>
): number =>
  pages.findIndex((page) => page.day.date === date && (page.block === block || !page.photo));

/** A page and its neighbours, nearest first. */
export const getPagesAround = (pages: IReaderPage[], place: number, reach: number): IReaderPage[] =>
  Array.from(
    { length: reach * 2 + 1 },
    (_, turn) => place + (turn % 2 ? (turn + 1) / 2 : -turn / 2)
  ).flatMap((near) => pages[near] ?? []);

/** "Photo 2 of 5", or "Writing". */
export const getPageName = ({ photo, block, day }: IReaderPage): string =>
  photo ? WORDING.reader.photoOf(block + 1, day.photos.length) : WORDING.reader.writing;

/** What a screen reader says of a photo. */
export const describePhoto = (page: IReaderPage, { takenAt, caption }: IPhoto): string =>
  [getPageName(page), formatStoredTime(takenAt), getOneLine(caption)].filter(Boolean).join(', ');

// Less than the truth, so that the pages mounted always reach at least as far as asked.
const getLeastHeight = ({ photo, day }: IReaderPage, width: number): number =>
  photo
    ? (width * photo.height) / photo.width + 44
    : day.paragraphs.reduce(
        (height, text) => height + Math.max(31, (text.length * 200) / width),
        150
      );

/** The first and last place of the pages within `reach` points of a page, when they are stacked. */
export const getPagesInReach = (
  pages: IReaderPage[],
  place: number,
  width: number,
  reach: number
): [number, number] => {
  const walk = (step: number): number => {
    let edge = place;
    for (
      let covered = 0, page = pages[edge + step];
      page && covered < reach;
      page = pages[edge + step]
    ) {
      covered += getLeastHeight(page, width);
      edge += step;
    }
    return edge;
  };
  return [walk(-1), walk(1)];
};

/** Widens a range of places over the pages next to it that are to be kept, within limits. */
export const widenOverKept = (
  pages: IReaderPage[],
  [first, last]: [number, number],
  [least, most]: [number, number],
  kept: IReaderPage[]
): [number, number] => {
  const keys = new Set<string | undefined>(kept.map(({ key }) => key));
  const walk = (edge: number, step: number, limit: number): number =>
    edge !== limit && keys.has(pages[edge + step]?.key) ? walk(edge + step, step, limit) : edge;
  return [walk(first, -1, least), walk(last, 1, most)];
};
