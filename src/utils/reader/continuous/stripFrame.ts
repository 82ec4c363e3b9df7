import { difference } from 'es-toolkit/array';

import type { ISection, IStrip, IStripFrame } from './IStrip';
import { isWritingRow } from './rows';
import { findRow, getEnd, getRowsInView, getTop, isRushing } from './stripLayout';
import type { TRow } from './TRow';

interface IReach {
  behind: number;
  ahead: number;
}

type TRange = [first: number, last: number];

// In screens beyond the view. More is drawn than is needed, so that a drawing lasts for a while.
const DRAWN: IReach = { behind: 2, ahead: 4 };
const NEEDED: IReach = { behind: 1, ahead: 2.75 };
const SHARP: IReach = { behind: 0.25, ahead: 0.75 };
const IN_VIEW: IReach = { behind: 0, ahead: 0 };

const getRange = (strip: IStrip, viewTop: number, { behind, ahead }: IReach): TRange => {
  const [above, below] = strip.direction > 0 ? [behind, ahead] : [ahead, behind];
  return [
    findRow(strip, viewTop - above * strip.viewHeight),
    findRow(strip, viewTop + (1 + below) * strip.viewHeight)
  ];
};

const getDrawnRange = (strip: IStrip): TRange =>
  getRange(strip, strip.viewTop, strip.isReady ? DRAWN : IN_VIEW);

/** It always reaches the bottom of the view, so the scroll view has no cause to clamp its offset. */
export const getContentHeight = (strip: IStrip): number => {
  const { viewTop, viewHeight, origin } = strip;
  const length = getEnd(strip) - origin;
  // A far end is given in whole screens, so that it never has the length that marks a shift.
  const isFar = length + origin - viewTop > (DRAWN.ahead + 2) * viewHeight;
  const unit = isFar ? Math.round(viewHeight) : 1;
  return Math.max(Math.floor(length / unit) * unit, Math.floor(viewTop + viewHeight - origin));
};

const getBox = (strip: IStrip, { kind, page }: TRow): ISection['box'] => {
  if (kind !== 'paragraph') return undefined;
  const isOfPage = (row: TRow): boolean => row.page === page && isWritingRow(row);
  const top = getTop(strip, strip.rows.findIndex(isOfPage));
  const ending = getTop(strip, strip.rows.findLastIndex(isOfPage));
  return { date: page.day.date, top: top - strip.origin, height: ending - top };
};

export const getFrame = (strip: IStrip): IStripFrame => {
  const { rows, origin, isReady, pin } = strip;
  const [first, last] = getDrawnRange(strip);
  const [firstSharp, lastSharp] = getRange(strip, strip.focus, SHARP);

  const sections: ISection[] = [];
  let section: ISection | undefined;
  rows.slice(first, last + 1).forEach((row, step) => {
    const index = first + step;
    if (row.kind !== 'paragraph' || !section?.box) {
      section = { box: getBox(strip, row), rows: [] };
      sections.push(section);
    }
    section.rows.push({
      row,
      top: getTop(strip, index) - origin - (section.box?.top ?? 0),
      // Until then, only a row that starts on the line is sure of its place.
      isShown: isReady || (index === pin.index && pin.fraction === 0),
      isSharp: index >= firstSharp && index <= lastSharp
    });
  });
  return {
    origin,
    isReady,
    sections,
    contentHeight: strip.shift?.contentHeight ?? getContentHeight(strip)
  };
};

/** Whether near the view a strip differs from the one that was drawn. What lies further off can wait. */
export const isOutdated = (drawn: IStrip, strip: IStrip): boolean => {
  if (
    drawn.isReady !== strip.isReady ||
    drawn.origin !== strip.origin ||
    drawn.shift !== strip.shift
  )
    return true;
  // At first, rows are hidden, and drawn only to be measured.
  if (!strip.isReady) return difference(getRowsInView(strip), getRowsInView(drawn)).length > 0;
  const [drawnEnd, end] = [getContentHeight(drawn), getContentHeight(strip)];
  const horizon = strip.viewTop - strip.origin + (1 + NEEDED.ahead) * strip.viewHeight;
  if (drawnEnd !== end && Math.min(drawnEnd, end) < horizon) return true;

  const lacks = ([first, last]: TRange, [firstDrawn, lastDrawn]: TRange): boolean =>
    strip.rows.slice(first, last + 1).some((row, step) => {
      const index = drawn.rows.indexOf(row, firstDrawn);
      return index < 0 || index > lastDrawn || getTop(drawn, index) !== getTop(strip, first + step);
    });
  return (
    lacks(getRange(strip, strip.viewTop, NEEDED), getDrawnRange(drawn)) ||
    (!isRushing(strip) &&
      lacks(getRange(strip, strip.viewTop, IN_VIEW), getRange(drawn, drawn.focus, SHARP)))
  );
};
