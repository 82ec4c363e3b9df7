import { DAYS_IN_WEEK, FIRST_DRAW_DATE, SALES_CLOSE_TIME } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawScore } from '@/lib/types/diary/IDrawResult';
import type { IMoment } from '@/lib/types/IMoment';

import { getDaysBetween, getSaturday } from './dateUtils';
import { formatFullDate, formatLocalDayTime } from './formatUtils';

const DRAW_AFTER_CLOSING_MS = 35 * 60_000;
const RANK_BY_MATCHES: Record<number, number> = { 6: 1, 5: 3, 4: 4, 3: 5 };

/** There has been one draw every Saturday since the first. */
export const getDrawNumber = (weekId: string): number =>
  getDaysBetween(FIRST_DRAW_DATE, getSaturday(weekId)) / DAYS_IN_WEEK + 1;

/** Draw 1258 · Jan 9, 2027 */
export const formatDraw = (weekId: string): string =>
  `${WORDING.common.draw(getDrawNumber(weekId))} · ${formatFullDate(getSaturday(weekId))}`;

/** Draw 1258 · 3, 7, 18, 28, 34, 41 */
export const formatNumbersOfDraw = (weekId: string, numbers: number[]): string =>
  `${WORDING.common.draw(getDrawNumber(weekId))} · ${numbers.join(', ')}`;

export const getSalesCloseInstant = (weekId: string): number =>
  Date.parse(getSaturday(weekId) + SALES_CLOSE_TIME);

export const getDrawInstant = (weekId: string): number =>
  getSalesCloseInstant(weekId) + DRAW_AFTER_CLOSING_MS;

/** When a week's sales close on the diarist's clock, or what it means that they have. */
export const formatSales = (weekId: string, { instant, zone }: IMoment): string => {
  const closing = getSalesCloseInstant(weekId);
  if (instant >= closing) return WORDING.envelope.salesClosed;
  return WORDING.envelope.salesOpen(formatLocalDayTime({ instant: closing, zone }));
};

/** Only the six main numbers play: a real ticket has no seventh. */
export const getDrawScore = (
  mainNumbers: number[],
  winning: number[],
  winningBonus: number
): IDrawScore => {
  const matchedMain = mainNumbers.filter((ball) => winning.includes(ball));
  const bonusMatched = mainNumbers.includes(winningBonus);
  const isSecond = matchedMain.length === 5 && bonusMatched;
  return {
    matchedMain,
    bonusMatched,
    rank: isSecond ? 2 : (RANK_BY_MATCHES[matchedMain.length] ?? null)
  };
};
