import { clamp } from 'es-toolkit/math';

import type { IStrip } from './IStrip';
import { getContentHeight } from './stripFrame';
import { getBestOrigin, getOverrun, isRushing, layOut, pinRow } from './stripLayout';

/** What a scroll event says. */
interface IScroll {
  offset: number;
  contentHeight: number;
  viewHeight: number;
  time: number;
}

/** Less than this is rounding to pixels. */
const ROUNDING = 1;
/** A scroll has changed direction once it has come back this far. */
const REVERSAL = 24;
// In points a millisecond. Photos that rush past are not worth decoding at full size.
const RUSHING_FROM = 1.5;
const RUSHING_UNTIL = 0.5;
/** In screens from the top of the content. */
const NEAR_THE_TOP = 1.5;

/**
 * Moves the content's top when the view comes near it: down to the diary's start, or up for a new
 * runway. The scroll view then moves its offset to match, but a phone would first clamp it to
 * shorter content, so the content is made longer until that is done. Scroll events report that
 * length, which tells those from after the move from those before it.
 * It runs only on a scroll event, which proves that the scroll view is mounted and will follow.
 */
const shiftOrigin = (strip: IStrip): IStrip => {
  const origin = getBestOrigin(strip);
  const room = strip.viewTop - Math.max(origin, strip.origin);
  if (strip.shift || origin === strip.origin || room > NEAR_THE_TOP * strip.viewHeight)
    return strip;
  const shifted = { ...strip, origin };
  const longest = Math.max(getContentHeight(strip), getContentHeight(shifted));
  const contentHeight = longest + Math.round(1.5 * strip.viewHeight);
  return { ...shifted, shift: { from: strip.origin, contentHeight } };
};

const followMotion = (strip: IStrip, viewTop: number, time: number): IStrip => {
  const limit = isRushing(strip) ? RUSHING_UNTIL : RUSHING_FROM;
  const isFast = Math.abs(viewTop - strip.viewTop) > limit * (time - strip.scrolledAt);
  const gain = (viewTop - strip.furthest) * strip.direction;
  const isReversing = gain < -REVERSAL;
  const direction = isReversing ? (-strip.direction as 1 | -1) : strip.direction;
  return {
    ...strip,
    viewTop,
    scrolledAt: time,
    focus: isFast ? strip.focus : viewTop,
    furthest: gain > 0 || isReversing ? viewTop : strip.furthest,
    direction,
    isOnwards: direction > 0 && (strip.isOnwards || isReversing || viewTop > REVERSAL)
  };
};

/** The strip after a scroll event. Its pin is a new object only if the diarist has moved. */
export const followScroll = (
  before: IStrip,
  { offset, contentHeight, viewHeight, time }: IScroll
): IStrip => {
  const isAsLongAs = (length: number = 0): boolean => Math.abs(contentHeight - length) <= ROUNDING;
  const end = Math.max(0, contentHeight - viewHeight);
  // iOS recycles scroll views, and one can first report an offset past its former content.
  if (offset > end + ROUNDING && !isAsLongAs(getContentHeight(before))) return before;
  const shift = isAsLongAs(before.shift?.contentHeight) ? null : before.shift;
  // A bounce past either end is no move.
  const reported = (shift?.from ?? before.origin) + clamp(offset, 0, end);
  const isStill = Math.abs(reported - before.viewTop) < ROUNDING;
  const viewTop = isStill ? before.viewTop : reported;
  // The view has grown, so the scroll view has pulled its offset back. The rows go back with it.
  const isClamped = offset >= end - ROUNDING && viewTop < before.viewTop;
  if (isClamped) {
    const pushed = { ...before, shift, viewTop, viewHeight, focus: viewTop, furthest: viewTop };
    return shiftOrigin(layOut(pushed));
  }

  const moved = followMotion({ ...before, shift }, viewTop, time);
  if (isStill) return shiftOrigin(moved);
  const pinned = pinRow(moved);
  return shiftOrigin(getOverrun(pinned) > ROUNDING ? pinRow(layOut(pinned)) : pinned);
};
