import { atom } from 'jotai';

/** Whether the phone refused the latest change of the app's icon. */
export const hasIconFailedAtom = atom(false);
