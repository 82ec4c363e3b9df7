import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult, IDrawScore } from '@/lib/types/diary/IDrawResult';

import { getIssuedBalls } from './weekUtils';

export interface IComparedBall {
  ball: number;
  isMatched: boolean;
  isWinningBonus: boolean;
  /** The day from Sunday to Friday that issued it; null if none did, or its entry is gone. */
  weekday: number | null;
}

interface IComparison {
  yours: IComparedBall[];
  winning: IComparedBall[];
  bonus: IComparedBall;
}

const words = WORDING.result;

/** Marks follow the stored score, so a match outlives the deletion of its entry. */
export const compareLines = (balls: (number | null)[], result: IDrawResult): IComparison => {
  const main = balls.slice(0, MAIN_COUNT);
  const matched = [...result.matchedMain, ...(result.bonusMatched ? [result.winningBonus] : [])];
  const compare = (ball: number): IComparedBall => ({
    ball,
    isMatched: matched.includes(ball),
    isWinningBonus: ball === result.winningBonus,
    weekday: main.includes(ball) ? main.indexOf(ball) : null
  });
  const compareAll = (line: number[]): IComparedBall[] =>
    [...new Set(line)].sort((a, b) => a - b).map(compare);
  return {
    yours: compareAll([...getIssuedBalls(main), ...matched]),
    winning: compareAll(result.winning),
    bonus: compare(result.winningBonus)
  };
};

/** "4 matches". The bonus is named only where it decides the rank. */
export const formatMatches = ({ matchedMain, rank }: IDrawScore): string => {
  const matches = words.matches(matchedMain.length);
  return rank === 2 ? words.andBonus(matches) : matches;
};
