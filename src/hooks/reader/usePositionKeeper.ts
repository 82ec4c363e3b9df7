import { useEffect, useState } from 'react';

import { logFailure } from '@/device/log';
import type { IReadingPosition } from '@/lib/types/IReadingPosition';
import { saveSetting } from '@/storage/settingsStorage';

type TKept = IReadingPosition | null;

const PAUSE_MS = 150;

const createKeeper = (): { keep: (next: TKept) => void; flush: () => void } => {
  let latest: TKept | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const save = (): void => {
    timer = undefined;
    try {
      saveSetting('readingPosition', latest ?? null);
    } catch (error) {
      logFailure('Keeping the reading position', error);
    }
  };

  return {
    keep: (next) => {
      const isSameBlock =
        latest !== undefined && next?.date === latest?.date && next?.block === latest?.block;
      latest = next;
      clearTimeout(timer);
      if (isSameBlock) timer = setTimeout(save, PAUSE_MS);
      else save();
    },
    flush: () => {
      clearTimeout(timer);
      if (timer !== undefined) save();
    }
  };
};

/** Stores the position: a new block at once, and a move within one when the scroll pauses. */
const usePositionKeeper = (): ((next: TKept) => void) => {
  const [{ keep, flush }] = useState(createKeeper);
  useEffect(() => flush, [flush]);
  return keep;
};

export default usePositionKeeper;
