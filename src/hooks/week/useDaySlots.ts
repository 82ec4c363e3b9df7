import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { useToday } from '@/providers/ClockProvider';
import { getStoredDays } from '@/storage/week/weekReads';
import { createDaySlot } from '@/utils/weekUtils';

/** Reads a range of days, and gives the slot of any date in it. Undefined while it loads. */
const useDaySlots = (from: string, to: string): ((date: string) => IDaySlot) | undefined => {
  const today = useToday();
  const days = useDiaryQuery(['days', from, to], (sql) => getStoredDays(sql, from, to));
  return days && ((date) => createDaySlot(days, date, today));
};

export default useDaySlots;
