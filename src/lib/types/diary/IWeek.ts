export type TWeekStatus = 'open' | 'complete' | 'incomplete' | 'delivered';

interface IWeek {
  /** The date of its Sunday. */
  id: string;
  status: TWeekStatus;
  /** Sunday to Friday's balls, ascending. Empty unless all seven days are written. */
  mainNumbers: number[];
  bonus: number | null;
  deliveredAt: string | null;
}

export interface IWeekWithBalls extends IWeek {
  /** Seven slots from Sunday; null where the day is unwritten. */
  balls: (number | null)[];
}
