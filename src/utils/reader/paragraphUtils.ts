import { getOneLine } from '@/utils/textUtils';

// A phone cannot draw one text view of any height, so longer runs are cut.
const MAX_CHARACTERS = 1000;
const MAX_LINES = 30;
// Very short paragraphs of a long text share a block, to bound the number of views.
const USUAL_MOST_BLOCKS = 150;
// Widths are in Latin letters.
const SHORT = { width: 140, lines: 5 };
const SHORT_CAPTION = { width: 200, lines: 4 };
const FEW_SENTENCES = { width: 280, lines: 6 };
export const LEAD_LINES = 2;
/** More than the lead's lines can hold at the widest. */
const LEAD_CHARACTERS = 300;

// A sentence's end, else a space, else anything but the middle of an emoji or an accented letter.
const BREAKS = [
  /^[^]*[.!?。]\s/,
  /^[^]*\s/,
  /^[^]*[^\u200D](?=[^\u0300-\u036F\u200D\uFE0F\uD83C\uDC00-\uDFFF])/
];

const cutLongLine = (line: string): string[] => {
  const pieces: string[] = [];
  let rest = line;
  while (rest.length > MAX_CHARACTERS) {
    const head = rest.slice(0, MAX_CHARACTERS);
    const lengths = BREAKS.map((pattern) => pattern.exec(head)?.[0].length ?? 0);
    const length =
      lengths.find((found) => found > MAX_CHARACTERS / 2) ??
      head.replace(/[\uD800-\uDBFF]$/, '').length;
    pieces.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return [...pieces, rest];
};

interface IParagraph {
  /** Where it begins in the body, as stored. */
  start: number;
  text: string;
}

/**
 * Cuts writing at its line breaks into pieces that, drawn one under another, show every line and
 * blank line of it. A blank line stays with the paragraph before it.
 */
export const cutParagraphs = (body: string): IParagraph[] => {
  const written = body.trimEnd();
  const hasManyLines = written.split(/\r\n?|\n/).length > USUAL_MOST_BLOCKS;
  const shortest = hasManyLines ? written.length / USUAL_MOST_BLOCKS : 0;
  const blocks: { start: number; lines: string[] }[] = [];
  for (const { 1: line = '', index } of written.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    if (index === written.length && index > 0) break;
    let start = index;
    for (const piece of cutLongLine(line)) {
      const block = start === index ? blocks.at(-1) : undefined;
      const length = start - (block?.start ?? 0);
      const isJoining =
        piece === '' || (length < shortest && length + piece.length < MAX_CHARACTERS);
      if (block && isJoining && block.lines.length < MAX_LINES) block.lines.push(piece);
      else blocks.push({ start, lines: [piece] });
      start += piece.length;
    }
  }
  // A last line with nothing on it would not be drawn.
  return blocks.map(({ start, lines }) => ({
    start,
    text: lines.join('\n') + (lines.at(-1) === '' ? '\u00A0' : '')
  }));
};

/** In Latin letters, of which a Hangul syllable or an emoji is as wide as two. */
export const getTextWidth = (text: string): number =>
  text.length + (text.match(/[\u1100-\uD7FF]/g)?.length ?? 0);

const isWithin = (text: string, { width, lines }: typeof SHORT): boolean => {
  const written = text.trimEnd();
  return getTextWidth(written.slice(0, width + 1)) <= width && written.split('\n').length <= lines;
};

/** Whether it would look lost on a page at the usual size. */
export const isShortWriting = (body: string): boolean => isWithin(body, SHORT);

/** Whether it is long enough to have a place in it. */
export const isLongCaption = (caption: string): boolean => !isWithin(caption, SHORT_CAPTION);

/** Whether it fits on one page with a photo. */
export const isFewSentences = (body: string): boolean => isWithin(body, FEW_SENTENCES);

/** How writing begins, run together so that a short first line or a blank one wastes no room. */
export const getLead = (body: string): string =>
  getOneLine(body.trimStart().slice(0, LEAD_CHARACTERS));
