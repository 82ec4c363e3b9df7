// Points a second.
const FLICK_SPEED = 300;
// A slow drag turns the page from 35% of the width.
const TURN_BIAS = 0.15;

/**
 * The page to settle on when a finger lifts. `target` is where the pager was heading and `offset`
 * where it is, so a flick counts once even when the last one has not landed.
 */
export const getSettlingPage = (
  target: number,
  offset: number,
  dragged: number,
  speed: number
): number => {
  'worklet';
  if (Math.abs(speed) < FLICK_SPEED) {
    return Math.min(
      target + 1,
      Math.max(target - 1, Math.round(offset - Math.sign(dragged) * TURN_BIAS))
    );
  }
  // A flick against the drag takes it back.
  return Math.sign(speed) === Math.sign(dragged) ? target - Math.sign(speed) : target;
};
