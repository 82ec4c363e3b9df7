import { useEffect } from 'react';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { settleWeek } from '@/operations/settleWeek';

/**
 * Records a delivery once a screen finds it due, so that no later clock or zone takes it back.
 * The screen does not wait: a full disk must not keep the diarist from an envelope.
 */
const useDeliveryRecord = (week: IWeekWithBalls | undefined): void => {
  const { mutate } = useDiaryMutation(({ database, device }, weekId: string) =>
    database.write((sql) => settleWeek(sql, weekId, device.clock.getMoment()))
  );

  const dueId = week?.status === 'delivered' && week.deliveredAt === null ? week.id : null;

  useEffect(() => {
    if (dueId !== null) mutate(dueId);
  }, [dueId, mutate]);
};

export default useDeliveryRecord;
