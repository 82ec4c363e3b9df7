import { logFailure } from '@/device/log';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import type { IMoment } from '@/lib/types/IMoment';
import type { TSql } from '@/storage/database';
import { getWeekBalls } from '@/storage/entriesStorage';
import { getDeliveriesBetween, saveDeliveries } from '@/storage/weeksStorage';
import { getUtcStamp } from '@/utils/dateUtils';
import { createWeek } from '@/utils/weekUtils';

export interface ISettledWeek extends IWeekWithBalls {
  isOpened: boolean;
}

/** A week as it stands now. The first time that it is found delivered, that is recorded. */
export const settleWeek = async (
  sql: TSql,
  weekId: string,
  moment: IMoment
): Promise<ISettledWeek> => {
  const [balls, [delivery]] = await Promise.all([
    getWeekBalls(sql, weekId),
    getDeliveriesBetween(sql, weekId, weekId)
  ]);
  const week = createWeek(weekId, balls, delivery?.deliveredAt ?? null, moment);
  if (week.status !== 'delivered' || delivery) {
    return { ...week, isOpened: delivery?.isOpened ?? false };
  }
  const found = { id: weekId, deliveredAt: getUtcStamp(moment.instant), isOpened: false };
  // A full disk must not keep the diarist from an envelope that is due.
  await saveDeliveries(sql, [found]).catch((error) => logFailure('Recording a delivery', error));
  return { ...week, ...found };
};
