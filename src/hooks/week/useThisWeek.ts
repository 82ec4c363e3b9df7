import useReaderWarmUp from '@/hooks/reader/useReaderWarmUp';
import useDiaryQuery from '@/hooks/useDiaryQuery';
import useWeek from '@/hooks/useWeek';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { useToday } from '@/providers/ClockProvider';
import { getDraftDates } from '@/storage/draftsStorage';
import { getEntrySummaries } from '@/storage/entriesStorage';
import { addDays, getSaturday, getWeekDates, getWeekId } from '@/utils/dateUtils';
import { getDayAccess, type TDayAccess } from '@/utils/weekUtils';

export interface IDaySlot {
  date: string;
  entry: IEntrySummary | undefined;
  access: TDayAccess;
  hasDraft: boolean;
}

interface IThisWeek {
  weekId: string;
  week: IWeekWithBalls | undefined;
  slots: IDaySlot[] | undefined;
  /** Last week's id, if it has an envelope. */
  lastEnvelopeId: string | null;
}

const useThisWeek = (): IThisWeek => {
  const today = useToday();
  const weekId = getWeekId(today);
  const days = useDiaryQuery(['days', weekId], (sql) =>
    Promise.all([
      getEntrySummaries(sql, weekId, getSaturday(weekId)),
      getDraftDates(sql, weekId, getSaturday(weekId))
    ])
  );
  const week = useWeek(weekId);
  const lastWeek = useWeek(addDays(weekId, -7));
  useReaderWarmUp(weekId);

  const slots =
    days &&
    lastWeek &&
    getWeekDates(weekId).map((date) => ({
      date,
      entry: days[0].find((entry) => entry.date === date),
      access: getDayAccess(date, today),
      hasDraft: days[1].includes(date)
    }));

  return {
    weekId,
    week,
    slots,
    lastEnvelopeId: lastWeek?.status === 'delivered' ? lastWeek.id : null
  };
};

export default useThisWeek;
