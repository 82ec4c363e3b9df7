import { minBy } from 'es-toolkit/array';

import type { IPosition } from '@/lib/types/reader/IPosition';
import type { TPage } from '@/lib/types/reader/TPage';

import { findPlace, getPageStart, getRevision } from './windowUtils';

const getLines = (text: string): { text: string; start: number }[] => {
  let end = 0;
  return text.split('\n').map((line) => {
    const start = end;
    end += line.length + 1;
    return { text: line, start };
  });
};

/**
 * Where a character is after an edit. The nearest line that the edit left alone, and that occurs
 * only once, is the landmark from which lines are counted.
 */
export const carryOffset = (offset: number, before: string, after: string): number => {
  const [oldLines, newLines] = [getLines(before), getLines(after)];
  const place = Math.max(
    0,
    oldLines.findLastIndex(({ start }) => start <= offset)
  );
  const getSinglePlaces = (lines: typeof oldLines): Map<string, number> => {
    const places = new Map<string, number>();
    lines.forEach(({ text }, index) => places.set(text, places.has(text) ? -1 : index));
    return places;
  };
  const newPlaces = getSinglePlaces(newLines);
  const landmarks = [...getSinglePlaces(oldLines)]
    .map(([text, from]) => ({ from, to: newPlaces.get(text) ?? -1 }))
    .filter(({ from, to }) => from >= 0 && to >= 0);
  const { from, to } = minBy(landmarks, (mark) => Math.abs(mark.from - place)) ?? {
    from: 0,
    to: 0
  };
  const line = newLines[Math.max(0, place + to - from)] ?? newLines.at(-1);
  const within = offset - (oldLines[place]?.start ?? 0);
  return line ? line.start + Math.min(within, line.text.length) : 0;
};

/**
 * The position once the pages have been read again. It is the same object if its page is as it
 * was. After an edit it is the same photo or line, or whatever took its place; after a delete, the
 * next day or the last. Null if nothing is left to read.
 */
export const carryPosition = (
  position: IPosition,
  before: TPage | undefined,
  pages: TPage[]
): IPosition | null => {
  const after = pages[findPlace(pages, position)];
  if (before?.kind === 'close') {
    const close = pages.find(({ key }) => key === before.key);
    if (close) return close === after ? position : getPageStart(close);
  }
  if (!after) {
    const neighbour = pages.find(({ day }) => day.date > position.date) ?? pages.at(-1);
    return neighbour ? { date: neighbour.day.date } : null;
  }
  if (!before || getRevision(before.day) === getRevision(after.day)) return position;
  if (position.offset !== undefined)
    return { ...position, offset: carryOffset(position.offset, before.day.body, after.day.body) };
  if (after.key === before.key) return { ...position };
  const { photos, date } = after.day;
  return { date, photoId: (photos[before.number] ?? photos.at(-1))?.id };
};
