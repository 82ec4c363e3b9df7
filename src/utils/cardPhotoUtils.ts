import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import type { IPhoto } from '@/lib/types/diary/IPhoto';

import { getFittedSize, type ISize, sortByTime } from './photoUtils';

/** Wider than this, a photo that filled a story would lose a third of its width. */
const WIDEST_TO_FILL = 0.85;
/** Taller than this, a picture is a page, such as a long screenshot, and begins at its top. */
const TALLEST_PHOTO = 0.4;

type TTimed = Pick<IPhoto, 'takenAt'>;

/**
 * A day's photos, best first: the cover, then always the one furthest in time from those before
 * it. However few of them a template takes, they span the day.
 */
export const rankPhotos = <TPhoto extends TTimed & Pick<IPhoto, 'isCover'>>(
  photos: TPhoto[]
): TPhoto[] => {
  // The index spreads out photos that bear the same time.
  const waiting = new Set(
    photos.map((photo, index) => ({ photo, at: Date.parse(photo.takenAt) + index, gap: Infinity }))
  );
  const ranked: TPhoto[] = [];
  let next = maxBy([...waiting], ({ photo }) => Number(photo.isCover));
  while (next) {
    ranked.push(next.photo);
    waiting.delete(next);
    for (const other of waiting) other.gap = Math.min(other.gap, Math.abs(other.at - next.at));
    next = maxBy([...waiting], ({ gap }) => gap);
  }
  return ranked;
};

/** The best few of ranked photos, from morning to night. */
export const getBestInOrder = <TPhoto extends TTimed>(ranked: TPhoto[], count: number): TPhoto[] =>
  sortByTime(ranked.slice(0, count));

export const isTooWideToFill = (photo: ISize | undefined): photo is ISize =>
  photo !== undefined && photo.width / photo.height > WIDEST_TO_FILL;

export const isLongPage = ({ width, height }: ISize): boolean => width / height < TALLEST_PHOTO;

/** A frame that shows all of a photo within a space, or the head of a long page. */
export const getWholeFrame = (photo: ISize, space: ISize): ISize =>
  getFittedSize(isLongPage(photo) ? { width: 1, height: 2 } : photo, space);

/** The height that shows all of a photo at a width, kept within limits. */
export const getFrameHeight = (
  photo: ISize | undefined,
  width: number,
  [least, most]: [number, number]
): number => Math.round(photo ? clamp((width * photo.height) / photo.width, least, most) : most);
