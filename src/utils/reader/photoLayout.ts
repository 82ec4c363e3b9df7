import { BAR_HEIGHT, TOUCH_TARGET } from '@/lib/constants/layout';
import { PROGRESS_TOP, SHEET_MARGIN } from '@/lib/constants/reader';
import { TYPE_SCALE } from '@/lib/constants/typeScale';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IPosition } from '@/lib/types/reader/IPosition';
import type { IPhotoPage } from '@/lib/types/reader/TPage';
import { clampTo, type IZoom } from '@/utils/motionUtils';
import { getFittedSize, type ISize } from '@/utils/photoUtils';
import { isBlank } from '@/utils/textUtils';

import { getLeadHeight, getPhotoSize, guessText, type IRowSpace } from './continuous/rowSizes';
import { LEAD_LINES } from './paragraphUtils';

/** The reader's size, and what the system's bars and the notch take of it. */
export interface IScreen extends ISize {
  top: number;
  bottom: number;
  side: number;
}

/** A photo is laid out once, as large as the screen allows and in its middle. Transforms do the rest. */
export interface IPhotoLayout extends ISize {
  /** How it shrinks and shifts to make room for the chrome. */
  tuck: IZoom;
  /** The scale that a double tap gives it. */
  enlargement: number;
}

type TShape = Pick<IPhoto, 'width' | 'height' | 'caption'>;

export const UNZOOMED: IZoom = { scale: 1, x: 0, y: 0 };

const CAPTION_GAP = 4;
const SLIP_PADDING = 22;
const WRITING_END = 56;

export const isSideways = ({ width, height }: ISize): boolean => width > height;

/** A long screenshot or a panorama, which cannot be made out until it is enlarged. */
export const isLongPicture = ({ width, height }: ISize): boolean =>
  Math.max(width / height, height / width) > 2.5;

export const getFoldedLines = (screen: ISize): number => (screen.height < 700 ? 2 : 3);

/** The most that writing takes from its photo, upright. It ends mid-line, to show that it scrolls. */
export const getWritingRoom = (screen: ISize): number => {
  const { leading } = TYPE_SCALE.prose;
  return (Math.floor(screen.height / 2 / leading) - 4.5) * leading;
};

/** Where swipe mode's header ends. Its progress bar has a row of its own, unless it is sideways. */
export const getHeaderBottom = (screen: IScreen): number =>
  screen.top + (isSideways(screen) ? BAR_HEIGHT : PROGRESS_TOP + TOUCH_TARGET);

// At the usual text size. Larger text rises over the photo, and so can never squeeze it away.
const guessTextHeight = (
  text: string,
  role: 'prose' | 'caption',
  screen: ISize,
  mostLines: number = Infinity
): number =>
  Math.min(
    guessText(text, role, { ...screen, textScale: 1 }),
    mostLines * TYPE_SCALE[role].leading
  );

const guessWordsHeight = (page: IPhotoPage, screen: ISize): number => {
  const { day, number, hasWriting } = page;
  if (number > 0) return 0;
  const slip = { ...screen, width: screen.width - 2 * SHEET_MARGIN };
  if (!hasWriting) return SLIP_PADDING + guessTextHeight(day.body, 'caption', slip, LEAD_LINES);
  const writing = guessTextHeight(day.body.trim(), 'prose', slip) + WRITING_END;
  const onward = page.nextDate || page.isDiaryEnd ? TOUCH_TARGET : 0;
  return SLIP_PADDING + Math.min(writing, getWritingRoom(screen)) + onward;
};

/** A long screenshot fills the width, a panorama half the height, and a photo grows 2.5 times. */
const getFullLayout = (photo: ISize, screen: IScreen): IPhotoLayout => {
  const { width, height } = getFittedSize(photo, screen);
  const across = (screen.width - 2 * screen.side) / width;
  const isTall = isLongPicture(photo) && across > 1.1 && height > width;
  const enlargement = isTall ? across : Math.max(2.5, screen.height / 2 / height);
  return { width, height, enlargement, tuck: UNZOOMED };
};

/** Between the header and its own details. Sideways there is no room for that, and they lie over it. */
export const getSwipeLayout = (
  photo: TShape,
  screen: IScreen,
  wordsHeight: number = 0
): IPhotoLayout => {
  const full = getFullLayout(photo, screen);
  if (isSideways(screen)) return full;
  const caption = isBlank(photo.caption)
    ? 0
    : CAPTION_GAP + guessTextHeight(photo.caption, 'caption', screen, getFoldedLines(screen));
  const top = getHeaderBottom(screen);
  const bottom = screen.height - screen.bottom - TOUCH_TARGET - caption - wordsHeight;
  const height = Math.min(full.height, bottom - top);
  const center = clampTo(screen.height / 2, [top + height / 2, bottom - height / 2]);
  return { ...full, tuck: { scale: height / full.height, x: 0, y: center - screen.height / 2 } };
};

/** A day's first photo also makes room for its words. Sideways they take the right half. */
export const getPageLayout = (page: IPhotoPage, screen: IScreen): IPhotoLayout => {
  const layout = getSwipeLayout(page.photo, screen, guessWordsHeight(page, screen));
  if (page.number > 0 || !isSideways(screen)) return layout;
  const top = getHeaderBottom(screen);
  const half = { width: screen.width / 2 - screen.side, height: screen.height - top };
  const scale = getFittedSize(layout, half).width / layout.width;
  return { ...layout, tuck: { scale, x: -half.width / 2, y: top / 2 } };
};

/** Where continuous mode will draw the photo that it opens on. */
export const getStackedLayout = (
  { day, number, photo }: IPhotoPage,
  { fraction, captionOffset }: IPosition,
  screen: IScreen & IRowSpace
): IPhotoLayout => {
  const full = getFullLayout(photo, screen);
  const { width, height } = getPhotoSize(photo, screen);
  const lead = number === 0 && fraction === undefined ? getLeadHeight(day, screen) : 0;
  const passed = captionOffset === undefined ? (fraction ?? 0) : 1;
  const x = Math.max(0, width - screen.width) / 2;
  const y = screen.top + BAR_HEIGHT + lead + height * (0.5 - passed) - screen.height / 2;
  return { ...full, tuck: { scale: width / full.width, x, y } };
};
