import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

const PATIENCE_MS = 20_000;

export interface IPhotoWait {
  /** Notes a photo that is not on screen yet. Call the result once it is. */
  hold: () => () => void;
  /** Resolves once no photo is held. */
  finish: () => Promise<void>;
}

/** Keeps a card from being captured with a photo still to come. */
export const createPhotoWait = (): IPhotoWait => {
  let held = 0;
  let onClear: (() => void) | undefined;
  return {
    hold: () => {
      held++;
      return () => {
        if (--held === 0) onClear?.();
      };
    },
    finish: () =>
      new Promise((resolve, reject) => {
        if (held === 0) return resolve();
        const timer = setTimeout(
          () => reject(new DiaryError(WORDING.share.photosLate)),
          PATIENCE_MS
        );
        onClear = () => {
          clearTimeout(timer);
          resolve();
        };
      })
  };
};
