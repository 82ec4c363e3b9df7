import { z } from 'zod';

import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';

import { getSaturday } from './dateUtils';
import { getDrawNumber } from './drawUtils';
import { formatFullDate } from './formatUtils';
import { parseWholeNumber } from './numberUtils';
import { ballSchema } from './recordSchemas';
import { isBlank } from './textUtils';

export interface IResultTexts {
  drawNo: string;
  /** The six winning numbers, then the bonus. */
  numbers: string[];
}

export type TWinningLine = Pick<IDrawResult, 'winning' | 'winningBonus'>;

const words = WORDING.result;

export const isBall = (text: string): boolean =>
  ballSchema.safeParse(parseWholeNumber(text)).success;

export const formatOwnDraw = (weekId: string): string =>
  words.wrongDraw(getDrawNumber(weekId), formatFullDate(getSaturday(weekId)));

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
          formatOwnDraw(weekId)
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
