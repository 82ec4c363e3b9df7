import { type ISettledWeek, settleWeek } from '@/operations/settleWeek';
import { useMoment } from '@/providers/ClockProvider';
import { getLocalDate, getSaturday } from '@/utils/dateUtils';
import { getEnvelopeInstant } from '@/utils/weekUtils';

import useDiaryQuery from './useDiaryQuery';

/** A week's balls, line and status, which follow the clock. */
const useWeek = (weekId: string): ISettledWeek | undefined => {
  const moment = useMoment();
  const isDue = moment.instant >= getEnvelopeInstant(weekId, moment.zone);
  const hasEnded = getLocalDate(moment) > getSaturday(weekId);
  return useDiaryQuery(
    ['week', weekId, isDue, hasEnded],
    (sql) => settleWeek(sql, weekId, moment),
    {
      // A kept copy from before the hour would deny a delivery if the clock went back.
      gcTime: 0,
      placeholderData: (previous) => (previous?.id === weekId ? previous : undefined)
    }
  );
};

export default useWeek;
