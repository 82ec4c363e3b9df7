import { difference } from 'es-toolkit/array';
import { createStore, useAtomValue } from 'jotai';
import { useEffect, useLayoutEffect, useState } from 'react';

import {
  modeAtom,
  moveAtom,
  pagesAtom,
  placeAtom,
  positionAtom,
  showWindowAtom,
  weekIdAtom
} from '@/atoms/readerAtoms';
import useRouter from '@/hooks/useRouter';
import type { TPage } from '@/lib/types/reader/TPage';
import { useToday } from '@/providers/ClockProvider';
import type { TReaderStore } from '@/providers/ReaderContext';
import { useServices } from '@/providers/ServicesProvider';
import { getPagesAround } from '@/utils/reader/windowUtils';

import { preparePhotos } from './preparePhotos';
import useKeptPosition from './useKeptPosition';
import useReaderWindow from './useReaderWindow';
import type { IStart } from './useStart';

// On each side of the page in view: further than either mode draws.
const PAGES_PREPARED = { swipe: 8, scroll: 20 };

const createReaderStore = ({ window, position, mode }: IStart, today: string): TReaderStore => {
  const store = createStore();
  store.set(modeAtom, mode);
  store.set(positionAtom, position);
  store.set(showWindowAtom, window, today);
  store.set(moveAtom, position);
  return store;
};

/** One reader's store. The days in memory, the photos at hand and the kept position follow it. */
const useOpenReader = (start: IStart): TReaderStore => {
  const router = useRouter();
  const today = useToday();
  const { photoFiles } = useServices().device;
  const [store] = useState(() => createReaderStore(start, today));
  const window = useReaderWindow(useAtomValue(weekIdAtom, { store }));
  useKeptPosition(store);

  useLayoutEffect(() => {
    if (window && !store.set(showWindowAtom, window, today)) router.goBack();
  }, [store, window, today, router]);

  useEffect(() => {
    let prepared: TPage[] = [];
    const prepare = (): void => {
      const reach = PAGES_PREPARED[store.get(modeAtom)];
      const near = getPagesAround(store.get(pagesAtom), store.get(placeAtom), reach);
      preparePhotos(
        photoFiles,
        difference(near, prepared).flatMap((page) => (page.kind === 'photo' ? page.photo : []))
      );
      prepared = near;
    };
    prepare();
    return store.sub(placeAtom, prepare);
  }, [store, photoFiles]);

  return store;
};

export default useOpenReader;
