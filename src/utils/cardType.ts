import type { ISize } from './photoUtils';

const FIRST_WIDE_CHARACTER = 0x1100;
const SPACE_EMS = 0.31;
const ELLIPSIS_EMS = 1;
const EMOJI_EMS = 1.3;
/** A longer run, such as Korean typed without spaces, is no word, and may break anywhere. */
const LONGEST_WORD_EMS = 9;

export interface ITypeRange {
  sizes: [least: number, most: number];
  /** On ruled paper, a line takes a whole number of rules this high. */
  ruling?: number;
  /** Line height, as a multiple of the size. */
  leading: number;
  /** The usual width of a Latin letter and of a Hangul syllable, in ems. */
  widths: [narrow: number, wide: number];
}

interface IFittedType {
  /** All of it, or as many whole words as fit. */
  text: string;
  size: number;
  lineHeight: number;
  /** How many the box holds at that size. */
  lines: number;
  /** The text runs over even at the least size. */
  isCut: boolean;
}

const measureEms = (word: string, [narrow, wide]: ITypeRange['widths']): number =>
  [...word].reduce((ems, character) => {
    if (character.length > 1) return ems + EMOJI_EMS;
    if (character.charCodeAt(0) >= FIRST_WIDE_CHARACTER)
      return ems + (/[가-힣]/.test(character) ? wide : 1);
    return ems + (/[A-Zmw]/.test(character) ? narrow * 1.4 : narrow);
  }, 0);

const countWrappedLines = (words: number[], lineEms: number): number => {
  let [lines, used] = [1, 0];
  for (const [index, word] of words.entries()) {
    used += word + (index === 0 ? 0 : SPACE_EMS);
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
  { sizes: [least, most], ruling = 1, leading, widths }: ITypeRange
): IFittedType => {
  const words = text.split(' ');
  const ems = words.map((word) => measureEms(word, widths));
  const getLineHeight = (size: number): number =>
    Math.ceil(Math.round(size * leading) / ruling) * ruling;
  const getLines = (size: number): number =>
    Math.max(1, Math.floor(box.height / getLineHeight(size)));
  const holds = (some: number[], size: number): boolean =>
    countWrappedLines(some, box.width / size) <= getLines(size);
  const fits = (size: number): boolean =>
    ems.every((word) => Math.min(word, LONGEST_WORD_EMS) <= box.width / size) && holds(ems, size);

  let size = most;
  while (size > least && !fits(size)) size -= 1;
  const type = { size, lineHeight: getLineHeight(size), lines: getLines(size), isCut: !fits(size) };

  // A phone's own ellipsis falls in mid-word, so it is left only the runs that are no words.
  const firstLeftOut = type.isCut
    ? ems.findIndex((word, index) => !holds([...ems.slice(0, index), word + ELLIPSIS_EMS], size))
    : -1;
  const endsInWord = firstLeftOut > 0 && (ems[firstLeftOut] ?? 0) <= LONGEST_WORD_EMS;
  return { ...type, text: endsInWord ? `${words.slice(0, firstLeftOut).join(' ')}…` : text };
};
