import { omit } from 'es-toolkit/object';

import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IKeptPosition, IPosition } from '@/lib/types/reader/IPosition';
import type { TRoutes } from '@/lib/types/TRoutes';
import { clampTo } from '@/utils/motionUtils';

/** Where a day opens: where the route says, else where it was left if it was the last in view. */
export const getStartPosition = (
  day: IEntryWithPhotos,
  { date, photoId, offset }: TRoutes['Reader'],
  kept: IKeptPosition | null
): IPosition => {
  if (photoId !== undefined) return { date, photoId };
  // An address gives it as text, and may give anything.
  if (offset !== undefined)
    return { date, offset: clampTo(Number(offset) || 0, [0, day.body.length]) };
  // A bookmark of version 1.0 counted blocks, and only its day still holds.
  return kept?.date !== date || 'block' in kept ? { date } : omit(kept, ['mode']);
};

/** A mode is kept only while the reader is open, so that a restart comes back in it. */
export const getStartMode = (
  day: IEntryWithPhotos,
  kept: IKeptPosition | null,
  fixedMode: TReadMode | null
): TReadMode => fixedMode ?? (kept?.date === day.date ? kept.mode : undefined) ?? day.readMode;
