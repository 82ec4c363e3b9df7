import { useMoment } from '@/providers/ClockProvider';
import { getWeek, type IStoredWeek } from '@/storage/week/weekReads';
import { getLocalDate, getSaturday } from '@/utils/dateUtils';
import { getEnvelopeInstant } from '@/utils/weekUtils';

import useDiaryQuery from './useDiaryQuery';
import useDeliveryRecord from './week/useDeliveryRecord';

/** A week's balls, line and status, which follow the clock. */
const useWeek = (weekId: string): IStoredWeek | undefined => {
  const moment = useMoment();
  const isDue = moment.instant >= getEnvelopeInstant(weekId, moment.zone);
  const hasEnded = getLocalDate(moment) > getSaturday(weekId);
  const week = useDiaryQuery(
    ['week', weekId, isDue, hasEnded],
    (sql) => getWeek(sql, weekId, moment),
    {
      // A kept copy from before the hour would deny a delivery if the clock went back.
      gcTime: 0,
      placeholderData: (previous) => (previous?.id === weekId ? previous : undefined)
    }
  );
  useDeliveryRecord(week);
  return week;
};

export default useWeek;
