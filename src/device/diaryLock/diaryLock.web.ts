import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

import type { IDiaryLock } from './IDiaryLock';

// Long enough for a reloading page to let go.
const PATIENCE_MS = 1500;

let isHeld = false;

export const diaryLock: IDiaryLock = {
  acquire: () =>
    new Promise((resolve, reject) => {
      if (isHeld) return resolve();
      navigator.locks
        .request('diary', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
          isHeld = true;
          resolve();
          // Asks the browser not to evict the diary when the disk runs low.
          void navigator.storage.persist();
          return new Promise(() => undefined);
        })
        .catch(() => reject(new DiaryError(WORDING.common.openElsewhere)));
    })
};
