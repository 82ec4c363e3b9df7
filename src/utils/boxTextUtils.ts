import { compact, maxBy } from 'es-toolkit/array';

import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';

import { readAnnouncement } from './announcementUtils';
import { getDrawNumber } from './drawUtils';
import { getHalfWidthText } from './numberUtils';
import { formatOwnDraw, isBall } from './resultForm';

/** What a change in one box of the result form does to its seven numbers. */
export type TDeal =
  | { refusal: string }
  | {
      /** The first box that takes one of the texts. */
      from: number;
      texts: string[];
      /** The box to go on in. */
      next: number;
      /** That box has been given the first digit of its number, and waits for the second. */
      isCarried?: boolean;
    };

const FEW_NUMBERS = /^[\s,]*(?:\d\d?[\s,+]+){0,4}(?:\d\d?[\s,+.-]*)?$/;
/** The length of what a key can make of a full box. */
const TYPED_LENGTH = 3;

const words = WORDING.result;

/** Fills the form from a pasted text. `held` is what its box had, which may still cling to it. */
export const dealPaste = (text: string, held: string, weekId: string): TDeal => {
  const readings = [
    text,
    text.startsWith(held) && text.slice(held.length),
    text.endsWith(held) && text.slice(0, text.length - held.length)
  ];
  const found = maxBy(
    compact(compact(readings).map(readAnnouncement)),
    ({ numbers }) => numbers.filter(isBall).length
  );
  if (!found) return { refusal: words.unclearText };
  if (found.drawNo !== null && found.drawNo !== getDrawNumber(weekId)) {
    return { refusal: `${words.otherDraw(found.drawNo)} ${formatOwnDraw(weekId)}` };
  }
  return { from: 0, texts: found.numbers, next: MAIN_COUNT };
};

/**
 * Deals what was typed or pasted into the box at `from`. Two digits move on only to an empty box,
 * so that mending one number spares its neighbour. A third digit then begins the next number.
 */
export const dealText = (text: string, from: number, boxes: string[], weekId: string): TDeal => {
  const plain = getHalfWidthText(text);
  const held = boxes[from] ?? '';

  if (held.length === 2 && plain.startsWith(held) && /^\d{3,4}$/.test(plain)) {
    if (from === MAIN_COUNT) return { from, texts: [held], next: from };
    return { from, texts: [held, plain.slice(2)], next: from + 1, isCarried: true };
  }
  const texts = plain.match(/\d+/g) ?? [''];
  const end = from + texts.length;
  if (!FEW_NUMBERS.test(plain) || end > boxes.length) {
    return plain.length > TYPED_LENGTH
      ? dealPaste(text, held, weekId)
      : { refusal: words.notABall };
  }
  const last = texts.at(-1) ?? '';
  const isFinished = isBall(last) && (!plain.endsWith(last) || (last.length > 1 && !boxes[end]));
  return { from, texts, next: Math.min(isFinished ? end : end - 1, MAIN_COUNT) };
};
