import type { IDrawResult } from './IDrawResult';
import type { IPurchase } from './IPurchase';

/** All that is stored about a week. None of it depends on the clock. */
export interface IWeekFacts {
  id: string;
  /** Seven slots from Sunday; null where the day is unwritten. */
  balls: (number | null)[];
  /** The unwritten days that have a draft. */
  draftDates: string[];
  deliveredAt: string | null;
  isOpened: boolean;
  result: IDrawResult | null;
  purchase: IPurchase | null;
}

export interface IRecentWeeks {
  thisWeek: IWeekFacts;
  lastWeek: IWeekFacts;
  /** The first day on which anything was written. */
  diaryStart: string | null;
}
