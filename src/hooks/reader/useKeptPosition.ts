import { useRoute } from '@react-navigation/native';
import { debounce } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';

import { isEndInViewAtom, modeAtom, pageAtom, positionAtom } from '@/atoms/readerAtoms';
import { logFailure } from '@/device/log';
import useRouter from '@/hooks/useRouter';
import type { IKeptPosition } from '@/lib/types/reader/IPosition';
import type { TRoutes } from '@/lib/types/TRoutes';
import type { TReaderStore } from '@/providers/ReaderContext';
import { saveSetting } from '@/storage/settingsStorage';

const PAUSE_MS = 600;

const savePosition = (position: IKeptPosition | null): void => {
  try {
    saveSetting('readingPosition', position);
  } catch (error) {
    logFailure('Keeping the reading position', error);
  }
};

/**
 * Stores each new page at once. The exact line and the route wait for a pause, since a change of
 * route draws the whole navigator.
 */
const useKeptPosition = (store: TReaderStore): void => {
  const router = useRouter();
  const shown = useRoute().params as TRoutes['Reader'];

  const followRoute = useEffectEvent((): void => {
    const { date } = store.get(positionAtom);
    if (shown.date !== date || (shown.photoId ?? shown.offset) !== undefined)
      router.setParams({ date, photoId: undefined, offset: undefined });
  });

  useEffect(() => {
    const keep = (): void => {
      // Another reader may lie over this one.
      if (router.isFocused())
        savePosition({ ...store.get(positionAtom), mode: store.get(modeAtom) });
    };
    const handlePause = debounce(() => {
      keep();
      if (router.isFocused()) followRoute();
    }, PAUSE_MS);
    const handleClose = (): void => {
      const position = store.get(positionAtom);
      savePosition(store.get(isEndInViewAtom) || position.isClose ? null : position);
    };

    keep();
    const stops = [
      store.sub(pageAtom, keep),
      store.sub(modeAtom, keep),
      store.sub(positionAtom, handlePause),
      router.addListener('focus', keep),
      router.addListener('beforeRemove', handleClose),
      handlePause.cancel
    ];
    return () => stops.forEach((stop) => stop());
  }, [store, router]);
};

export default useKeptPosition;
