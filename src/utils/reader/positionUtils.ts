import type { IReadingPosition } from '@/lib/types/IReadingPosition';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';

export interface IBlockSpan {
  top: number;
  height: number;
}

// A block with less than this left in view has been read past.
const LEAST_REMAINDER = 160;

export const getPageStart = (date: string, block: number = 0): IReadingPosition => ({
  date,
  block,
  fraction: 0
});

export const countBlocks = (day: IReaderDay): number => day.photos.length + day.paragraphs.length;

/** The day last in view opens where it was left. Any other opens at its start. */
export const getOpeningPosition = (
  day: IReaderDay,
  kept: IReadingPosition | null
): IReadingPosition =>
  kept?.date === day.date && kept.block < countBlocks(day) ? kept : getPageStart(day.date);

/** The same photo or paragraph after an edit. If that is gone, whatever has taken its place. */
export const carryPosition = (
  position: IReadingPosition,
  before: IReaderDay,
  after: IReaderDay
): IReadingPosition => {
  const isPhoto = position.block < before.photos.length;
  const getNames = (day: IReaderDay): string[] =>
    isPhoto ? day.photos.map(({ id }) => id) : day.paragraphs.map((text) => text.trim());
  const [oldNames, newNames] = [getNames(before), getNames(after)];
  const place = isPhoto ? position.block : position.block - before.photos.length;
  const firstBlock = isPhoto ? 0 : after.photos.length;

  const found =
    newNames[place] === oldNames[place] ? place : newNames.indexOf(oldNames[place] ?? '');
  if (found >= 0) return { ...position, block: firstBlock + found };
  return getPageStart(
    position.date,
    firstBlock + Math.max(0, Math.min(place, newNames.length - 1))
  );
};

/** Which of some stacked blocks is being read when the view's top is at `line`, and how far in. */
export const findBlockAtLine = (
  count: number,
  getSpan: (index: number) => IBlockSpan,
  line: number
): { index: number; fraction: number } => {
  // Halving, because each span is a measurement.
  let [low, high] = [0, count - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const { top, height } = getSpan(middle);
    if (top + height - line < Math.min(height / 2, LEAST_REMAINDER)) low = middle + 1;
    else high = middle;
  }
  const { top, height } = getSpan(low);
  return { index: low, fraction: (line - top) / Math.max(1, height) };
};

/** The inverse: where the view's top lies when a block is read this far. */
export const getLineInBlock = ({ top, height }: IBlockSpan, fraction: number): number =>
  top + fraction * height;
