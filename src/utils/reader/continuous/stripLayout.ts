// Rows are placed outwards from the one being read, so loading, dropping or measuring another moves
// nothing in view, and the scroll offset needs no correction.
import { clamp } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';

import type { IPin, IStrip, IStripContent, IStripRow } from './IStrip';

/** The room that is kept above for earlier rows, while the start is not known. */
const RUNWAY = 100_000;
/** In screens: how far a scroll may run on above the rows that are loaded. */
const MOST_OVERRUN = 2;

type TAnyStrip = Pick<IStrip<unknown>, 'tops' | 'head' | 'hasStart' | 'viewTop' | 'viewHeight'>;

export const getTop = ({ tops }: TAnyStrip, index: number): number => tops[index] ?? 0;

export const getHeight = (strip: TAnyStrip, index: number): number =>
  getTop(strip, index + 1) - getTop(strip, index);

/** The row that covers a point of the strip, or else the nearest. */
export const findRow = ({ tops }: TAnyStrip, point: number): number =>
  clamp(
    tops.findLastIndex((top) => top <= point),
    0,
    tops.length - 2
  );

/** Where the scroll view's content would best begin. */
export const getBestOrigin = (strip: TAnyStrip): number =>
  Math.round(strip.hasStart ? getTop(strip, 0) - strip.head : strip.viewTop - RUNWAY);

/** How far the view is above the place where a scroll must stop. */
export const getOverrun = (strip: TAnyStrip): number =>
  getTop(strip, 0) -
  strip.head -
  strip.viewTop -
  (strip.hasStart ? 0 : MOST_OVERRUN * strip.viewHeight);

/** Places every row, with the pin on the reading line or as near to it as the ends allow. */
export const layOut = <TRow extends IStripRow>(strip: IStrip<TRow>): IStrip<TRow> => {
  const { rows, heights, guessHeight, pin, head, tail, viewTop, viewHeight } = strip;
  let length = 0;
  const tops = [
    0,
    ...rows.map((row) => (length += heights[row.key] ?? Math.ceil(guessHeight(row))))
  ];
  const stacked = { ...strip, tops };

  const pinned =
    viewTop + head - getTop(stacked, pin.index) - pin.fraction * getHeight(stacked, pin.index);
  const fillingTheView = viewTop + viewHeight - tail - length;
  const first = Math.round(Math.min(Math.max(pinned, fillingTheView), -getOverrun(stacked)));
  return { ...strip, tops: tops.map((top) => top + first) };
};

export const openStrip = <TRow extends IStripRow>(
  content: IStripContent<TRow>,
  pin: IPin,
  viewHeight: number
): IStrip<TRow> => {
  const strip = layOut({
    ...content,
    heights: {},
    tops: [],
    pin,
    viewTop: 0,
    viewHeight,
    origin: 0,
    shift: null,
    isReady: false,
    direction: 1,
    furthest: 0,
    focus: 0,
    scrolledAt: 0
  });
  return { ...strip, origin: getBestOrigin(strip) };
};

export const changeContent = <TRow extends IStripRow>(
  strip: IStrip<TRow>,
  content: IStripContent<TRow>
): IStrip<TRow> => {
  const keys = content.rows.map(({ key }) => key);
  const index = keys.indexOf(strip.rows[strip.pin.index]?.key ?? '');
  return layOut({
    ...strip,
    ...content,
    heights: pick(strip.heights, keys),
    pin: index < 0 ? { index: 0, fraction: 0 } : { ...strip.pin, index }
  });
};

export const measureRow = <TRow extends IStripRow>(
  strip: IStrip<TRow>,
  key: string,
  height: number
): IStrip<TRow> => {
  const next = layOut({ ...strip, heights: { ...strip.heights, [key]: Math.round(height) } });
  const isReady =
    next.isReady ||
    next.rows
      .slice(findRow(next, next.viewTop), findRow(next, next.viewTop + next.viewHeight) + 1)
      .every((row) => row.key in next.heights);
  return { ...next, isReady };
};
