import { logFailure } from '@/device/log';
import { mayBeOutOfSpace } from '@/utils/errorUtils';

import type { IServices } from './services';

/** A failure to tidy must not hide the outcome. The next sweep takes what is left. */
export const tidyUp = (work: () => Promise<void>): Promise<void> =>
  work().catch((error) => logFailure('Tidying up', error));

/** Deletes what was copied on its way in or out: zips, cards, and the picker's originals. */
export const deleteLooseCopies = async ({ device }: Pick<IServices, 'device'>): Promise<void> => {
  await tidyUp(device.archiveFiles.sweep);
  await tidyUp(device.cardImages.sweep);
  await tidyUp(device.photoLibrary.sweep);
};

/** Runs work, and once more after giving up the app's own caches if storage was full. */
export const withRoom = async <TResult>(
  services: Pick<IServices, 'device'>,
  work: () => Promise<TResult>,
  freeMore?: () => Promise<void>
): Promise<TResult> => {
  try {
    return await work();
  } catch (error) {
    if (!mayBeOutOfSpace(error)) throw error;
  }
  // First, since a browser needs room even to empty a cache.
  if (freeMore) await tidyUp(freeMore);
  await deleteLooseCopies(services);
  await tidyUp(services.device.photoFiles.clearCaches);
  return work();
};
