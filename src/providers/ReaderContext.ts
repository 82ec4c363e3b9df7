import { type Atom, createStore, useAtomValue } from 'jotai';
import { createContext, use } from 'react';

export type TReaderStore = ReturnType<typeof createStore>;

// Not jotai's own provider, which would also cut the reader off from the app's atoms.
// The zoom view lies outside any reader, and sees an empty store.
export const ReaderContext = createContext<TReaderStore>(createStore());

/** The words that Find asked to have marked. */
export const MarksContext = createContext('');

export const useReaderStore = (): TReaderStore => use(ReaderContext);

export const useReaderValue = <TValue>(atom: Atom<TValue>): Awaited<TValue> =>
  useAtomValue(atom, { store: useReaderStore() });
