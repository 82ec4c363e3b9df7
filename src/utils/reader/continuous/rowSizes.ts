import { sumBy } from 'es-toolkit/math';

import { TOUCH_TARGET } from '@/lib/constants/layout';
import { MAX_MEASURE, TEXT_MARGIN } from '@/lib/constants/reader';
import { TYPE_SCALE } from '@/lib/constants/typeScale';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { ISize } from '@/utils/photoUtils';
import { getLead, getTextWidth, isLongCaption, LEAD_LINES } from '@/utils/reader/paragraphUtils';
import { isBlank } from '@/utils/textUtils';

import type { TRow } from './TRow';

/** The screen that rows are laid out on, and the size of their text. */
export interface IRowSpace extends ISize {
  textScale: number;
}

const PANORAMA_HEIGHT = 240;
/** A picture that would be only a little wider than the screen is shown whole instead. */
const LEAST_PANNED = 1.5;
/** Its height over its width, from which a picture is read down like a page. */
const TALL_FROM = 2;

const GUESSED = { title: 60, facts: 52, ending: 64, close: 210 };
/** A Latin letter's width, as a share of the text's size. */
const LETTER_WIDTH = 0.5;
/** Writing that starts within this share of the screen's height has its first lines in view. */
const IN_VIEW_SHARE = 0.75;
const LEAD_PADDING = 20;

/** The size at which a photo is stacked. A panorama is wider than the screen. */
export const getPhotoSize = (photo: ISize, screen: ISize): ISize => {
  const shape = photo.height / photo.width;
  // At two pixels to a point or more, since enlarging makes nothing more legible.
  const panned = Math.min(PANORAMA_HEIGHT, photo.height / 2) / shape;
  const column = Math.min(screen.width, MAX_MEASURE);
  const fitted = Math.min(screen.width, shape > TALL_FROM ? column : screen.height / shape);
  const width = panned > screen.width * LEAST_PANNED ? panned : fitted;
  return { width: Math.round(width), height: Math.max(TOUCH_TARGET, Math.round(width * shape)) };
};

const countLines = (text: string, size: number, screen: ISize): number => {
  const measure = Math.min(screen.width - 2 * TEXT_MARGIN, MAX_MEASURE);
  const inALine = measure / (LETTER_WIDTH * size);
  return sumBy(text.split('\n'), (line) => Math.ceil((getTextWidth(line) || 1) / inALine));
};

export const guessText = (
  text: string,
  variant: 'prose' | 'caption',
  { textScale, ...screen }: IRowSpace
): number => {
  const { size, leading } = TYPE_SCALE[variant];
  return countLines(text, size * textScale, screen) * leading * textScale;
};

const guessPhoto = (photo: IPhoto, space: IRowSpace): number =>
  getPhotoSize(photo, space).height +
  GUESSED.facts +
  (isBlank(photo.caption) ? 0 : guessText(photo.caption, 'caption', space));

/** The room that a day's lead takes. It has none if its writing begins on its first screen. */
export const getLeadHeight = ({ photos, body }: IEntryWithPhotos, space: IRowSpace): number => {
  const writingTop = sumBy(photos, (photo) => guessPhoto(photo, space));
  if (writingTop < IN_VIEW_SHARE * space.height) return 0;
  const most = LEAD_LINES * TYPE_SCALE.prose.leading * space.textScale;
  return Math.ceil(Math.min(most, guessText(getLead(body), 'prose', space))) + LEAD_PADDING;
};

/** Near enough to say which rows are near the view. */
export const guessRowHeight = (row: TRow, space: IRowSpace): number => {
  if (row.kind === 'paragraph') return guessText(row.text, 'prose', space);
  if (row.kind === 'caption') return guessText(row.text, 'caption', space);
  if (row.kind === 'lead') return getLeadHeight(row.page.day, space);
  if (row.kind !== 'photo') return GUESSED[row.kind];
  const { photo } = row.page;
  return guessPhoto(isLongCaption(photo.caption) ? { ...photo, caption: '' } : photo, space);
};
