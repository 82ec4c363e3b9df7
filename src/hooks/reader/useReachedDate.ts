import { useStore } from 'jotai';
import { useEffect } from 'react';

import { reachedDateAtom } from '@/atoms/reachedDateAtom';
import { dateAtom } from '@/atoms/readerAtoms';
import type { TReaderStore } from '@/providers/ReaderContext';

/** Tells the screens beneath which day this reader has got to. */
const useReachedDate = (reader: TReaderStore): void => {
  const app = useStore();
  useEffect(() => {
    const tell = (): void => app.set(reachedDateAtom, reader.get(dateAtom));
    tell();
    return reader.sub(dateAtom, tell);
  }, [app, reader]);
};

export default useReachedDate;
