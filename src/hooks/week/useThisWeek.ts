import useReaderWarmUp from '@/hooks/reader/useReaderWarmUp';
import useDiaryQuery, { type TDiaryRead } from '@/hooks/useDiaryQuery';
import type { IDaySlot, IStoredDays } from '@/lib/types/diary/IDaySlot';
import type { IRecentWeeks } from '@/lib/types/diary/IRecentWeeks';
import { useToday } from '@/providers/ClockProvider';
import { getRecentWeeks } from '@/storage/week/weekReads';
import { getWeekDates, getWeekId } from '@/utils/dateUtils';
import { createDaySlot } from '@/utils/weekUtils';

interface IThisWeek {
  weekId: string;
  /** Undefined while it loads. */
  weeks: IRecentWeeks | undefined;
  slots: IDaySlot[];
}

export const getWeeksRead = (weekId: string): TDiaryRead<IRecentWeeks & IStoredDays> => [
  ['recentWeeks', weekId],
  (sql) => getRecentWeeks(sql, weekId)
];

const useThisWeek = (): IThisWeek => {
  const today = useToday();
  const weekId = getWeekId(today);
  const weeks = useDiaryQuery(...getWeeksRead(weekId));
  useReaderWarmUp(weekId);

  const slots = weeks ? getWeekDates(weekId).map((date) => createDaySlot(weeks, date, today)) : [];
  return { weekId, weeks, slots };
};

export default useThisWeek;
