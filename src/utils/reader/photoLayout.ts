import { BAR_HEIGHT, TOUCH_TARGET } from '@/lib/constants/layout';
import { SWIPE_HEADER_HEIGHT } from '@/lib/constants/reader';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { clampTo, type IZoom } from '@/utils/motionUtils';
import { getFittedSize, type ISize } from '@/utils/photoUtils';
import { isBlank } from '@/utils/textUtils';

import { getPhotoSize } from './continuous/rowSizes';

/** The reader's size, and what the system's bars and the notch take of it. */
export interface IScreen extends ISize {
  top: number;
  bottom: number;
  side: number;
}

/** A photo is laid out once, as large as the screen allows and in its middle. The rest is motion. */
export interface IPhotoLayout extends ISize {
  /** How it makes room for the controls while they show. */
  tuck: IZoom;
}

type TShape = Pick<IPhoto, 'width' | 'height' | 'caption'>;

export const UNZOOMED: IZoom = { scale: 1, x: 0, y: 0 };

const CAPTION_LINE = 25;
const CAPTION_GAP = 4;
const CHARACTER_WIDTH = 14;

/** A long screenshot or a panorama, which cannot be made out until it is enlarged. */
export const isLongPicture = ({ width, height }: ISize): boolean =>
  Math.max(width / height, height / width) > 2.5;

export const getFoldedLines = (screen: ISize): number => (screen.height < 700 ? 2 : 3);

// At the usual text size. Larger details rise over the photo, and so can never squeeze it away.
const getDetailsHeight = (caption: string, screen: ISize): number => {
  const lines = Math.ceil((caption.length * CHARACTER_WIDTH) / screen.width);
  const text = CAPTION_GAP + CAPTION_LINE * Math.min(lines, getFoldedLines(screen));
  return TOUCH_TARGET + (isBlank(caption) ? 0 : text);
};

/** Between the header and its own details. Sideways there is no room for that, and they lie over it. */
export const getSwipeLayout = (photo: TShape, screen: IScreen): IPhotoLayout => {
  const full = getFittedSize(photo, screen);
  if (screen.width > screen.height) return { ...full, tuck: UNZOOMED };
  const top = screen.top + SWIPE_HEADER_HEIGHT;
  const bottom = screen.height - screen.bottom - getDetailsHeight(photo.caption, screen);
  const height = Math.min(full.height, bottom - top);
  const center = clampTo(screen.height / 2, [top + height / 2, bottom - height / 2]);
  return { ...full, tuck: { scale: height / full.height, x: 0, y: center - screen.height / 2 } };
};

/** Where continuous mode will draw the photo that it opens on. */
export const getStackedLayout = (
  photo: ISize,
  screen: IScreen,
  fraction: number = 0
): IPhotoLayout => {
  const full = getFittedSize(photo, screen);
  const { width, height } = getPhotoSize(photo, screen);
  const top = screen.top + BAR_HEIGHT;
  const x = Math.max(0, width - screen.width) / 2;
  const y = top + height * (0.5 - fraction) - screen.height / 2;
  return { ...full, tuck: { scale: width / full.width, x, y } };
};

/** A long screenshot fills the width, a panorama half the height, and a photo grows 2.5 times. */
export const getDoubleTapScale = (photo: ISize, screen: ISize): number => {
  'worklet';
  const acrossScreen = screen.width / photo.width;
  const isTall = acrossScreen > 1.5 && photo.height > photo.width * 2;
  return isTall ? acrossScreen : Math.max(2.5, screen.height / 2 / photo.height);
};

export const getMaxScale = (photo: ISize, screen: ISize): number => {
  'worklet';
  return getDoubleTapScale(photo, screen) * 2.4;
};

export const mixZooms = (from: IZoom, to: IZoom, share: number): IZoom => {
  'worklet';
  return {
    scale: from.scale + (to.scale - from.scale) * share,
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share
  };
};
