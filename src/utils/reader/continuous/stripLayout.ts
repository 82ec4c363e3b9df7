// Rows are placed outwards from the one being read, so loading, dropping or measuring another moves
// nothing in view, and the scroll offset needs no correction.
import { clamp } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';

import type { IPin, IStrip, IStripContent } from './IStrip';
import type { TRow } from './TRow';

/** The room that is kept above for earlier rows, while the start is not known. */
const RUNWAY = 100_000;
/** In screens: how far a scroll may run on above the rows that are loaded. */
const MOST_OVERRUN = 2;

export const getTop = ({ tops }: IStrip, index: number): number => tops[index] ?? 0;

export const getHeight = (strip: IStrip, index: number): number =>
  getTop(strip, index + 1) - getTop(strip, index);

/** The row that covers a point of the strip, or else the nearest. */
export const findRow = ({ tops }: IStrip, point: number): number =>
  clamp(
    tops.findLastIndex((top) => top <= point),
    0,
    tops.length - 2
  );

/** Whether photos are going by too fast to be made out. */
export const isRushing = ({ focus, viewTop }: IStrip): boolean => focus !== viewTop;

export const getRowsInView = (strip: IStrip): TRow[] =>
  strip.rows.slice(
    findRow(strip, strip.viewTop),
    findRow(strip, strip.viewTop + strip.viewHeight) + 1
  );

/** Where the content ends: far enough down for the last page, past its date, to reach the reading line. */
export const getEnd = (strip: IStrip): number => {
  const { rows, head, tail, viewHeight } = strip;
  const lastPage =
    rows.findLastIndex(({ kind, page }) => kind === 'title' || page !== rows.at(-1)?.page) + 1;
  return Math.max(getTop(strip, rows.length) + tail, getTop(strip, lastPage) - head + viewHeight);
};

/** Pins a row where it now lies: by default, the one on the reading line. */
export const pinRow = (strip: IStrip, row?: number): IStrip => {
  const line = strip.viewTop + strip.head;
  const index = row ?? findRow(strip, line);
  const fraction = (line - getTop(strip, index)) / getHeight(strip, index);
  return { ...strip, pin: { index, fraction } };
};

/** Where the scroll view's content should begin: at the diary's start, or a runway above the view. */
export const getBestOrigin = (strip: IStrip): number =>
  Math.round(strip.hasStart ? getTop(strip, 0) - strip.head : strip.viewTop - RUNWAY);

/** How far the view has been scrolled above the highest place that it may show. */
export const getOverrun = (strip: IStrip): number =>
  getTop(strip, 0) -
  strip.head -
  strip.viewTop -
  (strip.hasStart ? 0 : MOST_OVERRUN * strip.viewHeight);

/** Places every row, with the pin on the reading line or as near to it as the ends allow. */
export const layOut = (strip: IStrip): IStrip => {
  const { rows, heights, guesses, pin, head, viewTop, viewHeight } = strip;
  let length = 0;
  const tops = [
    0,
    ...rows.map(({ key }, index) => (length += heights[key] ?? guesses[index] ?? 0))
  ];
  const stacked = { ...strip, tops };

  const pinned =
    viewTop + head - getTop(stacked, pin.index) - pin.fraction * getHeight(stacked, pin.index);
  const fillingTheView = viewTop + viewHeight - getEnd(stacked);
  const first = Math.round(Math.min(Math.max(pinned, fillingTheView), -getOverrun(stacked)));
  const placed = { ...strip, tops: tops.map((top) => top + first) };
  return {
    ...placed,
    isReady: strip.isReady || getRowsInView(placed).every((row) => row.key in heights)
  };
};

const guessAll = ({ rows, guessHeight }: IStripContent): number[] =>
  rows.map((row) => Math.ceil(guessHeight(row)));

export const openStrip = (content: IStripContent, pin: IPin, viewHeight: number): IStrip => {
  const strip = layOut({
    ...content,
    guesses: guessAll(content),
    heights: {},
    tops: [],
    pin,
    viewTop: 0,
    viewHeight,
    origin: 0,
    shift: null,
    isReady: false,
    direction: 1,
    isOnwards: false,
    furthest: 0,
    focus: 0,
    scrolledAt: 0
  });
  return { ...strip, origin: getBestOrigin(strip) };
};

export const changeContent = (strip: IStrip, content: IStripContent): IStrip => {
  const keys = content.rows.map(({ key }) => key);
  // If the pinned row has gone, the next that is left takes its place.
  const [pinned, ...later] = strip.rows.slice(strip.pin.index).map(({ key }) => keys.indexOf(key));
  const pin =
    pinned !== undefined && pinned >= 0
      ? { ...strip.pin, index: pinned }
      : { index: later.find((index) => index >= 0) ?? 0, fraction: 0 };
  return layOut({
    ...strip,
    ...content,
    guesses: guessAll(content),
    heights: pick(strip.heights, keys),
    pin
  });
};

// A browser gives no height to whatever lies under another screen, so both of these ignore a zero.
export const measureView = (strip: IStrip, viewHeight: number): IStrip =>
  viewHeight > 0 && viewHeight !== strip.viewHeight ? layOut({ ...strip, viewHeight }) : strip;

export const measureRow = (strip: IStrip, key: string, height: number): IStrip => {
  const { rows, pin } = strip;
  // A phone reports a row that has only moved, and rounds its height to pixels by where it lies.
  if (Math.abs(height - (strip.heights[key] ?? 0)) < 1 || height === 0) return strip;
  const heights = { ...strip.heights, [key]: Math.round(height) };
  // A fast scroll up can bring a row into view before it is measured. The rows below it stay put.
  const index = rows.findIndex((row) => row.key === key);
  const isOutrun = strip.direction < 0 && index >= pin.index && !(key in strip.heights);
  const shown = getRowsInView(strip).findLast((row) => row.key in strip.heights);
  if (isOutrun && shown) return pinRow(layOut({ ...pinRow(strip, rows.indexOf(shown)), heights }));
  return layOut({ ...strip, heights });
};
