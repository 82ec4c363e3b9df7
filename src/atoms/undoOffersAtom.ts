import { atom } from 'jotai';

import type { IStoredRemoved } from '@/lib/types/diary/IRemoved';

export type TUndoOffer = Pick<IStoredRemoved, 'id' | 'date'>;

/** The days in Recently removed to which the Undo bar is a shortcut, oldest first. */
export const undoOffersAtom = atom<TUndoOffer[]>([]);

export const withdrawOfferAtom = atom(null, (_get, set, id: number) =>
  set(undoOffersAtom, (offers) => offers.filter((offer) => offer.id !== id))
);
