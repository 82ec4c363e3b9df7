import { z } from 'zod';

import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';

import { getSaturday } from './dateUtils';
import { getDrawNumber } from './drawUtils';
import { formatFullDate } from './formatUtils';
import { getHalfWidthText, parseWholeNumber } from './numberUtils';
import { ballSchema } from './recordSchemas';
import { isBlank } from './textUtils';

export interface IResultTexts {
  drawNo: string;
  /** The six winning numbers, then the bonus. */
  numbers: string[];
}

export type TWinningLine = Pick<IDrawResult, 'winning' | 'winningBonus'>;

const words = WORDING.result;

const isBall = (text: string): boolean => ballSchema.safeParse(parseWholeNumber(text)).success;

const getNumberFault = (text: string, index: number, texts: string[]): string | null => {
  if (isBlank(text)) return index < MAIN_COUNT ? words.missingNumber : words.missingBonus;
  if (!isBall(text)) return words.notABall;
  const ball = parseWholeNumber(text);
  return texts.map(parseWholeNumber).indexOf(ball) < index ? words.repeated(ball) : null;
};

export const createResultFormSchema = (weekId: string): z.ZodType<TWinningLine, IResultTexts> => {
  const drawNo = getDrawNumber(weekId);
  return z
    .object({
      drawNo: z
        .string()
        .refine(
          (text) => parseWholeNumber(text.replace(/^\s*제|회\s*$/g, '')) === drawNo,
          words.wrongDraw(drawNo, formatFullDate(getSaturday(weekId)))
        ),
      numbers: z
        .array(z.string())
        .length(MAIN_COUNT + 1)
        .superRefine((texts, context) =>
          texts.forEach((text, index) => {
            const message = getNumberFault(text, index, texts);
            if (message) context.addIssue({ code: 'custom', path: [index], message });
          })
        )
    })
    .transform(({ numbers }) => ({
      winning: numbers
        .slice(0, MAIN_COUNT)
        .map(parseWholeNumber)
        .sort((a, b) => a - b),
      winningBonus: parseWholeNumber(numbers[MAIN_COUNT] ?? '')
    }));
};

export const getResultTexts = (weekId: string, stored: TWinningLine | null): IResultTexts => ({
  drawNo: String(getDrawNumber(weekId)),
  numbers: stored
    ? [...stored.winning, stored.winningBonus].map(String)
    : Array(MAIN_COUNT + 1).fill('')
});

/**
 * Deals what was typed or pasted into one box over the boxes that are left, and says how many of
 * them are finished. Text that would not fit stays whole, to be refused when it is checked.
 * Two digits finish a box only before an empty one: the next key must not land on a right number.
 */
export const dealNumbers = (
  text: string,
  boxesLeft: string[]
): { texts: string[]; finished: number } => {
  const plain = getHalfWidthText(text);
  const texts = plain.split(/[\s,+]+/).filter(Boolean);
  const last = texts.at(-1);
  if (last === undefined) return { texts: [''], finished: 0 };
  if (texts.length > boxesLeft.length) return { texts: [text], finished: 0 };
  const isNextEmpty = isBlank(boxesLeft[texts.length] ?? '');
  const isLastFinished =
    isBall(last) && (!plain.endsWith(last) || (last.length > 1 && isNextEmpty));
  return { texts, finished: texts.length - (isLastFinished ? 0 : 1) };
};
