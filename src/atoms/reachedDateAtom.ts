import { atom } from 'jotai';

/** The day last in view in any reader. It changes all through a reading, so ask it afterwards. */
export const reachedDateAtom = atom<string | null>(null);
