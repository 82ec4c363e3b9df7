import { MAIN_COUNT, SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult, IDrawScore } from '@/lib/types/diary/IDrawResult';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';

import { getWeekdayIndex } from './dateUtils';
import { formatWon } from './numberUtils';
import { getFixedPrize } from './outcomeUtils';
import { getIssuedBalls } from './weekUtils';

export interface IComparedBall {
  ball: number;
  /** One of the diarist's six that is the winning bonus is no match. */
  mark: 'match' | 'bonus' | null;
  /** The day from Sunday to Friday that issued it; null if none did, or its entry is gone. */
  weekday: number | null;
}

export interface IComparedLine {
  /** Ascending. */
  main: IComparedBall[];
  /** Saturday's ball, or the winning bonus. */
  seventh: IComparedBall | null;
}

const words = WORDING.result;

/** Marks follow the stored score, so a match outlives the deletion of its entry. */
export const compareLines = (
  balls: (number | null)[],
  { matchedMain, bonusMatched, winning, winningBonus }: IDrawResult
): Record<'yours' | 'winning', IComparedLine> => {
  const main = balls.slice(0, MAIN_COUNT);
  const saturday = balls[SATURDAY];
  const heldBonus = bonusMatched ? [winningBonus] : [];
  const compare = (ball: number): IComparedBall => ({
    ball,
    mark: matchedMain.includes(ball) ? 'match' : heldBonus.includes(ball) ? 'bonus' : null,
    weekday: main.includes(ball) ? main.indexOf(ball) : null
  });
  const compareAll = (line: number[]): IComparedBall[] =>
    [...new Set(line)].sort((a, b) => a - b).map(compare);
  // Days that were deleted and written again can leave more than six. The marked ones stay.
  const yours = [...new Set([...matchedMain, ...heldBonus, ...getIssuedBalls(main)])];
  return {
    yours: {
      main: compareAll(yours.slice(0, MAIN_COUNT)),
      seventh: saturday ? { ball: saturday, mark: null, weekday: null } : null
    },
    winning: { main: compareAll(winning), seventh: compare(winningBonus) }
  };
};

/** The days whose balls count towards the rank. */
export const getMatchedDays = (
  entries: IEntrySummary[],
  { matchedMain, rank, winningBonus }: IDrawResult
): IEntrySummary[] => {
  const counted = rank === 2 ? [...matchedMain, winningBonus] : matchedMain;
  return entries.filter(
    ({ date, ball }) => counted.includes(ball) && getWeekdayIndex(date) !== SATURDAY
  );
};

/** "4 matches". The bonus is named only where it decides the rank. */
export const formatMatches = ({ matchedMain, rank }: IDrawScore): string => {
  const matches = words.matches(matchedMain.length);
  return rank === 2 ? words.andBonus(matches) : matches;
};

/** "3 matches · ₩5,000 a game" */
export const formatScore = (score: IDrawScore): string => {
  const prize = getFixedPrize(score.rank);
  const matches = formatMatches(score);
  return prize === null ? matches : `${matches} · ${words.fixedPrize(formatWon(prize))}`;
};
