import type { IEntrySummary } from './IEntrySummary';

/** Whether an unwritten day can issue a ball: `empty` is today, and the last two are locked. */
export type TDayAccess = 'empty' | 'backfillable' | 'future' | 'closed';

export interface IDaySlot {
  date: string;
  entry: IEntrySummary | undefined;
  access: TDayAccess;
  hasDraft: boolean;
  /** Nothing was written on or before this day, so it was never missed. */
  isBeforeDiary: boolean;
}

/** What is stored about a range of days. */
export interface IStoredDays {
  entries: IEntrySummary[];
  draftDates: string[];
  /** The first day on which anything was written. */
  diaryStart: string | null;
}
