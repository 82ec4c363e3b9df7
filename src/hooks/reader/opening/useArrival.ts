import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { clearStageAtom, type IOpening, openingAtom } from './opening';

/** The opening that led to this reader, if any. Its stage gives way once the reader is drawn, or gone. */
const useArrival = (isDrawn: boolean): IOpening | undefined => {
  const store = useStore();
  const [opening] = useState(() => {
    const latest = store.get(openingAtom);
    return latest?.phase === 'tapped' ? latest : undefined;
  });

  useEffect(() => {
    if (isDrawn && opening && store.get(openingAtom) === opening)
      store.set(openingAtom, { ...opening, phase: 'drawn' });
  }, [store, opening, isDrawn]);

  useEffect(() => opening && (() => store.set(clearStageAtom, opening.id)), [store, opening]);

  return opening;
};

export default useArrival;
