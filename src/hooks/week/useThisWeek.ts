import useReaderWarmUp from '@/hooks/reader/useReaderWarmUp';
import useWeek from '@/hooks/useWeek';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { useToday } from '@/providers/ClockProvider';
import { addDays, getSaturday, getWeekDates, getWeekId } from '@/utils/dateUtils';

import useDaySlots from './useDaySlots';

interface IThisWeek {
  weekId: string;
  week: IWeekWithBalls | undefined;
  slots: IDaySlot[] | undefined;
  /** Last week's id, if it has an envelope. */
  lastEnvelopeId: string | null;
}

const useThisWeek = (): IThisWeek => {
  const weekId = getWeekId(useToday());
  const getSlot = useDaySlots(weekId, getSaturday(weekId));
  const week = useWeek(weekId);
  const lastWeek = useWeek(addDays(weekId, -DAYS_IN_WEEK));
  useReaderWarmUp(weekId);

  return {
    weekId,
    week,
    // They wait for last week, whose link would otherwise push them down.
    slots: getSlot && lastWeek && getWeekDates(weekId).map(getSlot),
    lastEnvelopeId: lastWeek?.status === 'delivered' ? lastWeek.id : null
  };
};

export default useThisWeek;
