import type { IPurchase } from './IPurchase';

export interface IStatTotals {
  checkedWeeks: number;
  winningWeeks: number;
  loggedWeeks: number;
  bestMatchCount: number | null;
  highestRank: number | null;
  spent: number;
  won: number;
}

export interface IWeekMatches {
  weekId: string;
  matches: number;
}

export interface IBallTally {
  ball: number;
  times: number;
}

export interface IWinningWeek {
  weekId: string;
  rank: number;
  /** Null where nothing was logged. */
  purchase: Pick<IPurchase, 'bought' | 'won'> | null;
}
