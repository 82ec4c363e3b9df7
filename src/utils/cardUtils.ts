import { MAX_CARD_CHARACTERS } from '@/lib/constants/cards';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IStory, TCardPhoto } from '@/lib/types/share/IStory';

import type { ISize } from './photoUtils';
import { getOneLine } from './textUtils';

// A full stop after a digit or a short capitalised word ("1.", "Dr.") ends no sentence.
const SENTENCE_END = /(?<!\d|\b[A-Z][a-z]{0,2})\.+["'”’)]*(?=\s)|[!?…]+["'”’)]*(?=\s)|[。！？\r\n]/;
const FIRST_WIDE_CHARACTER = 0x1100;
const EMOJI_EMS = 1.3;
/** A longer run, such as Korean typed without spaces, is no word, and may break anywhere. */
const LONGEST_WORD_EMS = 9;

/** One paragraph. A card cuts it to its own space, so the ellipsis here is seldom reached. */
const getExcerpt = (text: string): string => {
  const line = getOneLine(text);
  if (line.length <= MAX_CARD_CHARACTERS) return line;
  return `${line.slice(0, MAX_CARD_CHARACTERS).replace(/[\uD800-\uDBFF]$/, '')}…`;
};

export const getStoryText = (body: string): Pick<IStory, 'text' | 'headline' | 'rest'> => {
  const writing = body.trim();
  const end = SENTENCE_END.exec(writing.slice(0, MAX_CARD_CHARACTERS));
  const cut = end ? end.index + end[0].length : writing.length;
  return {
    text: getExcerpt(writing),
    headline: getExcerpt(writing.slice(0, cut)),
    rest: getExcerpt(writing.slice(cut))
  };
};

export const getCardPhoto = ({ fileUri, takenAt, caption, width, height }: IPhoto): TCardPhoto => ({
  fileUri,
  takenAt,
  caption: getExcerpt(caption),
  width,
  height
});

export interface ITypeRange {
  sizes: [least: number, most: number];
  /** Only every so many sizes will do, as on ruled paper. */
  step?: number;
  /** Line height, as a multiple of the size. */
  leading: number;
  /** The usual width of a Latin letter and of a Hangul syllable, in ems. */
  widths: [narrow: number, wide: number];
}

interface IFittedType {
  size: number;
  /** How many the box holds at that size. */
  lines: number;
  /** The text is likely to run over even at the least size. */
  isCut: boolean;
}

const measureEms = (word: string, [narrow, wide]: ITypeRange['widths']): number =>
  [...word].reduce((ems, character) => {
    if (character.length > 1) return ems + EMOJI_EMS;
    if (character.charCodeAt(0) >= FIRST_WIDE_CHARACTER) return ems + wide;
    return ems + (/[A-Zmw]/.test(character) ? narrow * 1.4 : narrow);
  }, 0);

const countWrappedLines = (words: number[], space: number, lineEms: number): number => {
  let [lines, used] = [1, 0];
  for (const [index, word] of words.entries()) {
    used += word + (index === 0 ? 0 : space);
    if (used <= lineEms) continue;
    // A run that no line holds starts on a new one, and leaves part of a letter free on each.
    const breaks = Math.max(0, Math.ceil((word - lineEms) / (lineEms - 1)));
    lines += breaks + (index === 0 ? 0 : 1);
    used = word - breaks * (lineEms - 1);
  }
  return lines;
};

/**
 * The largest size at which a text is likely to fit a box with no word broken. It is an estimate,
 * because a phone cannot measure text before drawing it.
 */
export const getFittedType = (
  text: string,
  box: ISize,
  { sizes: [least, most], step = 1, leading, widths }: ITypeRange
): IFittedType => {
  const words = text.split(' ').map((word) => measureEms(word, widths));
  const getLines = (size: number): number =>
    Math.max(1, Math.floor(box.height / Math.round(size * leading)));
  const fits = (size: number): boolean =>
    words.every((word) => Math.min(word, LONGEST_WORD_EMS) <= box.width / size) &&
    countWrappedLines(words, widths[0], box.width / size) <= getLines(size);

  let size = most;
  while (size > least && !fits(size)) size -= step;
  return { size, lines: getLines(size), isCut: !fits(size) };
};
