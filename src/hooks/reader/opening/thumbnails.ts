import type { RefObject } from 'react';
import { Dimensions, type View } from 'react-native';

/** A thumbnail's middle, measured from the screen's, and the length of its side. */
export interface IThumbnailPlace {
  x: number;
  y: number;
  side: number;
}

/** Every mounted thumbnail that leads to the reader. */
export const thumbnails = new Set<{ screen: string; date: string; ref: RefObject<View | null> }>();

/** Null unless it is in view. */
export const measureThumbnail = (view: View | null): IThumbnailPlace | null => {
  const box = view?.getBoundingClientRect();
  if (!box?.width) return null;
  const { width, height } = Dimensions.get('window');
  const [x, y] = [box.left + (box.width - width) / 2, box.top + (box.height - height) / 2];
  const isInView = Math.abs(x) < width / 2 && Math.abs(y) < height / 2;
  return isInView ? { x, y, side: Math.sqrt(box.width * box.height) } : null;
};

export const findThumbnail = (screen: string | undefined, date: string): IThumbnailPlace | null =>
  [...thumbnails]
    .filter((thumbnail) => thumbnail.screen === screen && thumbnail.date === date)
    .map(({ ref }) => measureThumbnail(ref.current))
    .find(Boolean) ?? null;
