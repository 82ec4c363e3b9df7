import { logFailure } from '@/device/log';
import { photoSchema } from '@/lib/photoSchema';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

// Reach this only through `import()`. It keeps zod out of launch, and a browser's build gives a
// file of its own only to a module that nothing imports in the usual way.

export const PHOTO_COLUMNS = photoSchema.keyof().options;

export const parsePhoto = (photo: IPhoto): IPhoto => photoSchema.parse(photo);

/** A photo that is no longer well formed is left out, so that it cannot cost the writing. */
export const parseDraftPhotos = (stored: unknown[]): IPhoto[] =>
  stored.flatMap((photo) => {
    const { data, error } = photoSchema.safeParse(photo);
    if (error) logFailure('Reading a draft’s photo', error);
    return data ?? [];
  });
