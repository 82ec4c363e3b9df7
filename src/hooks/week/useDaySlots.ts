import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { useToday } from '@/providers/ClockProvider';
import { getDraftDates } from '@/storage/draftsStorage';
import { getEntrySummaries } from '@/storage/entriesStorage';
import { getDiaryStart } from '@/storage/weeksStorage';
import { getDayAccess } from '@/utils/weekUtils';

/** Reads a range of days, and gives the slot of any date in it. Undefined while it loads. */
const useDaySlots = (from: string, to: string): ((date: string) => IDaySlot) | undefined => {
  const today = useToday();
  const days = useDiaryQuery(['days', from, to], (sql) =>
    Promise.all([
      getEntrySummaries(sql, from, to),
      getDraftDates(sql, from, to),
      getDiaryStart(sql)
    ])
  );
  if (!days) return undefined;

  const [entries, draftDates, diaryStart] = days;
  return (date) => ({
    date,
    entry: entries.find((entry) => entry.date === date),
    access: getDayAccess(date, today),
    hasDraft: draftDates.includes(date),
    isBeforeDiary: diaryStart === null || date < diaryStart
  });
};

export default useDaySlots;
