import { type Atom, type createStore, useAtomValue } from 'jotai';
import { createContext, use } from 'react';

export type TReaderStore = ReturnType<typeof createStore>;

// Not jotai's own provider, which would also cut the reader off from the app's atoms.
export const ReaderContext = createContext<TReaderStore | null>(null);

export const useReaderStore = (): TReaderStore => {
  const store = use(ReaderContext);
  if (!store) throw new Error('useReaderStore needs a ReaderContext');
  return store;
};

export const useReaderValue = <TValue>(atom: Atom<TValue>): Awaited<TValue> =>
  useAtomValue(atom, { store: useReaderStore() });
