import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { type IOpening, openingAtom } from './opening';

/** The opening that led to this reader, if any. However the reader goes, the stage goes with it. */
export const useArrival = (date: string): IOpening | undefined => {
  const store = useStore();
  const [opening] = useState(() => {
    const latest = store.get(openingAtom);
    return latest?.phase === 'tapped' && latest.target.date === date ? latest : undefined;
  });

  useEffect(
    () => () =>
      store.set(openingAtom, (latest) => (latest?.pager === opening?.pager ? null : latest)),
    [store, opening]
  );

  return opening;
};

/** Tells the stage that it may give way, once there is something behind it. */
export const useHandOver = (opening: IOpening | undefined, isDrawn: boolean): void => {
  const store = useStore();
  useEffect(() => {
    if (isDrawn && opening && store.get(openingAtom) === opening)
      store.set(openingAtom, { ...opening, phase: 'drawn' });
  }, [store, opening, isDrawn]);
};
