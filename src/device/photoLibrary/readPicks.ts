import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

import type { ILibraryPhoto, IPicks } from './IPhotoLibrary';

const words = WORDING.photos;

/** Reads one pick at a time, to bound memory. A bad one costs only itself. */
export const readPicks = async <TPick>(
  picks: TPick[],
  read: (pick: TPick) => Promise<ILibraryPhoto>,
  getName: (pick: TPick) => string | null | undefined
): Promise<IPicks> => {
  const outcome: IPicks = { photos: [], refusals: [] };
  for (const pick of picks) {
    try {
      outcome.photos.push(await read(pick));
    } catch (error) {
      outcome.refusals.push(
        error instanceof DiaryError
          ? error.message
          : words.notPicture(getName(pick) ?? words.unnamed)
      );
    }
  }
  return outcome;
};
