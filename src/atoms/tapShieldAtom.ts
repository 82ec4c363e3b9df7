import { atom } from 'jotai';

/** How far the second half of a double tap may stray from the first, in points. */
export const SHIELD_REACH = 32;

/** Where a finger has just tapped, in window coordinates. */
export const tapShieldAtom = atom<{ x: number; y: number } | null>(null);

/** Shields a tap's place. False if it is shielded already, which makes this tap a second half. */
export const raiseShieldAtom = atom(null, (get, set, x: number, y: number): boolean => {
  const shield = get(tapShieldAtom);
  if (shield && Math.max(Math.abs(shield.x - x), Math.abs(shield.y - y)) < SHIELD_REACH) {
    return false;
  }
  set(tapShieldAtom, { x, y });
  return true;
});
