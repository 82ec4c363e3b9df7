import { atom } from 'jotai';

import type { IDeletedDay } from '@/operations/deleteEntry';

/** The days whose Undo is on offer, oldest first. */
export const deletedDaysAtom = atom<IDeletedDay[]>([]);
