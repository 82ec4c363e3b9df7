export interface IDrawScore {
  matchedMain: number[];
  /** The winning bonus is among the six main numbers. */
  bonusMatched: boolean;
  rank: number | null;
}

export interface IDrawResult extends IDrawScore {
  weekId: string;
  drawNo: number;
  winning: number[];
  winningBonus: number;
  checkedAt: string;
}
