import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IKeptPosition, IPosition } from '@/lib/types/reader/IPosition';
import type { TRoutes } from '@/lib/types/TRoutes';
import { clampTo } from '@/utils/motionUtils';

// Version 1.0 began a block at each blank line.
const getBlockPosition = ({ date, photos, body }: IEntryWithPhotos, block: number): IPosition => {
  if (block < photos.length) return { date, photoId: photos[block]?.id };
  const starts = [0, ...[...body.matchAll(/\n\s*\n/g)].map((gap) => gap.index + gap[0].length)];
  return { date, offset: starts[block - photos.length] ?? starts.at(-1) };
};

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
  if (kept?.date !== date) return { date };
  const { block, mode: _, ...position } = kept;
  return block === undefined ? position : getBlockPosition(day, block);
};

/** A mode is kept only while the reader is open, so that a restart comes back in it. */
export const getStartMode = (
  day: IEntryWithPhotos,
  kept: IKeptPosition | null,
  fixedMode: TReadMode | null
): TReadMode => fixedMode ?? (kept?.date === day.date ? kept.mode : undefined) ?? day.readMode;
