import { atom } from 'jotai';

/** How far the second half of a double tap may stray from the first, in points. */
export const SHIELD_REACH = 32;
/** A little longer than the gap that phones allow in a double tap. */
const SHORT_MS = 400;
/** Longer than it takes to think that a tap has missed, and to tap again. */
const LONG_MS = 1000;

/** In window coordinates. */
interface ITap {
  x: number;
  y: number;
}

const lastTapAtom = atom<ITap | null>(null);
const finalControlCountAtom = atom(0);

export const tapShieldAtom = atom<(ITap & { duration: number }) | null>(null);

/** Shields a tap's place. False if it is shielded already, which makes this tap a second half. */
export const raiseShieldAtom = atom(null, (get, set, x: number, y: number): boolean => {
  const shield = get(tapShieldAtom);
  if (shield && Math.max(Math.abs(shield.x - x), Math.abs(shield.y - y)) < SHIELD_REACH) {
    return false;
  }
  set(lastTapAtom, { x, y });
  set(tapShieldAtom, { x, y, duration: SHORT_MS });
  return true;
});

/** Shields the last tap's place anew, and for longer, if a final control may have come to lie there. */
export const renewShieldAtom = atom(null, (get, set): void => {
  const tap = get(lastTapAtom);
  if (tap && get(finalControlCountAtom) > 0) set(tapShieldAtom, { ...tap, duration: LONG_MS });
});

/** Notes a control whose tap cannot be undone. Returns the function to call when it goes. */
export const showFinalControlAtom = atom(null, (_, set): (() => void) => {
  set(finalControlCountAtom, (count) => count + 1);
  set(renewShieldAtom);
  return () => set(finalControlCountAtom, (count) => count - 1);
});
