import type { IReading, ISection, IStrip, IStripFrame, IStripRow } from './IStrip';
import { findRow, getHeight, getTop } from './stripLayout';

interface IReach {
  behind: number;
  ahead: number;
}

// In screens beyond the view.
const DRAWN: IReach = { behind: 2, ahead: 3 };
const SHARP: IReach = { behind: 0.25, ahead: 0.75 };
/** What is drawn moves in steps of this many screens, so that rows come and go in one commit. */
const STEP = 0.5;
/** A row with less than this left under the line, and less than half of it, has been read. */
const LEAST_REMAINDER = 160;

const getRange = <TRow>(
  strip: IStrip<TRow>,
  viewTop: number,
  { behind, ahead }: IReach
): [first: number, last: number] => {
  const [above, below] = strip.direction > 0 ? [behind, ahead] : [ahead, behind];
  return [
    findRow(strip, viewTop - above * strip.viewHeight),
    findRow(strip, viewTop + (1 + below) * strip.viewHeight)
  ];
};

const getDrawnRange = <TRow>(strip: IStrip<TRow>): [first: number, last: number] => {
  const step = strip.viewHeight * STEP;
  return strip.isReady
    ? getRange(strip, Math.round(strip.viewTop / step) * step, DRAWN)
    : getRange(strip, strip.viewTop, { behind: 0, ahead: 0 });
};

/** It always reaches the bottom of the view, so the scroll view has no cause to clamp its offset. */
export const getContentHeight = <TRow>(strip: IStrip<TRow>): number => {
  const { rows, tail, viewTop, viewHeight, origin } = strip;
  const length = getTop(strip, rows.length) + tail - origin;
  // A far end is rough, so that measuring a row need not commit a new height.
  const isFar = length + origin - viewTop > (DRAWN.ahead + 2) * viewHeight;
  const unit = isFar ? Math.round(viewHeight) : 1;
  return Math.max(Math.floor(length / unit) * unit, Math.floor(viewTop + viewHeight - origin));
};

export const getFrame = <TRow extends IStripRow>(strip: IStrip<TRow>): IStripFrame<TRow> => {
  const { rows, origin, isReady, pin } = strip;
  const [first, last] = getDrawnRange(strip);
  const [firstSharp, lastSharp] = getRange(strip, strip.focus, SHARP);

  const sections: ISection<TRow>[] = [];
  rows.slice(first, last + 1).forEach((row, step) => {
    const index = first + step;
    const getGroup = (testID: string): ISection<TRow>['group'] => {
      const top = getTop(
        strip,
        rows.findIndex(({ group }) => group === testID)
      );
      const end = getTop(strip, rows.findLastIndex(({ group }) => group === testID) + 1);
      return { testID, top: top - origin, height: end - top };
    };
    const open = sections.at(-1);
    const isJoining = open?.group && open.group.testID === row.group;
    const section = isJoining
      ? open
      : { group: row.group ? getGroup(row.group) : undefined, rows: [] };
    if (!isJoining) sections.push(section);
    section.rows.push({
      row,
      top: getTop(strip, index) - origin - (section.group?.top ?? 0),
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

export const getReading = <TRow>(strip: IStrip<TRow>): IReading<TRow> | undefined => {
  const { rows, pin, viewTop, viewHeight, direction } = strip;
  const height = getHeight(strip, pin.index);
  const remainder = (1 - pin.fraction) * height;
  const isRead = remainder < Math.min(height / 2, LEAST_REMAINDER) && pin.index < rows.length - 1;
  const index = pin.index + (isRead ? 1 : 0);
  const isAtStart = strip.hasStart && viewTop < getTop(strip, 0);
  const row = rows[index];
  return (
    row && {
      row,
      fraction: isRead ? -remainder / getHeight(strip, index) : pin.fraction,
      inView: rows.slice(index, findRow(strip, viewTop + viewHeight) + 1),
      direction,
      isOnwards: direction > 0 && !isAtStart && Math.abs(viewTop) > strip.head / 2
    }
  );
};
