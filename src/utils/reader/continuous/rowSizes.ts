import { sumBy } from 'es-toolkit/math';

import { TOUCH_TARGET } from '@/lib/constants/layout';
import { MAX_MEASURE, TEXT_MARGIN } from '@/lib/constants/reader';
import { TYPE_SCALE } from '@/lib/constants/typeScale';
import type { ISize } from '@/utils/photoUtils';

import type { TRow } from './TRow';

const PANORAMA_HEIGHT = 240;
/** A picture that would be only a little wider than the screen is shown whole instead. */
const LEAST_PANNED = 1.5;
/** Its height over its width, from which a picture is read down like a page. */
const TALL_FROM = 2;

const GUESSED = { title: 60, facts: 52, ending: 64, close: 190 };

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

/** Near enough to say which rows are near the view. */
export const guessRowHeight = (row: TRow, screen: ISize, textScale: number): number => {
  if (row.kind === 'photo') return getPhotoSize(row.page.photo, screen).height + GUESSED.facts;
  if (row.kind !== 'paragraph') return GUESSED[row.kind];
  const { size, leading } = TYPE_SCALE.prose;
  const measure = Math.min(screen.width - 2 * TEXT_MARGIN, MAX_MEASURE);
  // Between a Latin letter's width and a Hangul syllable's.
  const inALine = measure / (0.7 * size * textScale);
  const lines = sumBy(row.text.split('\n'), ({ length }) => Math.ceil((length || 1) / inALine));
  return lines * leading * textScale;
};
