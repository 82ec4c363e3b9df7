import type { ISize } from './photoUtils';

// The maths of every pinch and flick in the app. All of it can run on the UI thread.

export interface IZoom {
  scale: number;
  x: number;
  y: number;
}

export type TRange = [low: number, high: number];

// Points a second.
const FLICK_SPEED = 300;
// A slow drag turns the page from 35% of the width.
const TURN_BIAS = 0.15;

export const clampTo = (value: number, [low, high]: TRange): number => {
  'worklet';
  return Math.min(high, Math.max(low, value));
};

/** Scales so that what lies under a point, measured from the picture's resting centre, stays there. */
export const zoomAround = (zoom: IZoom, scale: number, x: number, y: number): IZoom => {
  'worklet';
  const growth = scale / zoom.scale;
  return { scale, x: x - growth * (x - zoom.x), y: y - growth * (y - zoom.y) };
};

/** How far a zoomed picture may move from the middle of a frame before it would leave a gap. */
export const getPanRanges = (
  picture: ISize,
  frame: ISize,
  scale: number
): { x: TRange; y: TRange } => {
  'worklet';
  const across = Math.max(0, picture.width * scale - frame.width) / 2;
  const down = Math.max(0, picture.height * scale - frame.height) / 2;
  return { x: [-across, across], y: [-down, down] };
};

/** The nearest zoom of the same scale that leaves no needless gap in the frame. */
export const keepInFrame = ({ scale, x, y }: IZoom, picture: ISize, frame: ISize): IZoom => {
  'worklet';
  const ranges = getPanRanges(picture, frame, scale);
  return { scale, x: clampTo(x, ranges.x), y: clampTo(y, ranges.y) };
};

/**
 * The page to settle on when a finger lifts. `target` is where the pager was heading and `offset`
 * where it is, both in pages, so a flick counts once even when the last one has not landed.
 * `dragged` and `speed` are the finger's, in points and points a second, positive to the right.
 */
export const getSettlingPage = (
  target: number,
  offset: number,
  dragged: number,
  speed: number
): number => {
  'worklet';
  if (Math.abs(speed) < FLICK_SPEED)
    return clampTo(Math.round(offset - Math.sign(dragged) * TURN_BIAS), [target - 1, target + 1]);
  // A flick against the drag takes it back.
  return Math.sign(speed) === Math.sign(dragged) ? target - Math.sign(speed) : target;
};
