import type { IMoment } from '@/lib/types/IMoment';
import type { TSql } from '@/storage/database';
import { getWeek, type IStoredWeek } from '@/storage/week/weekReads';
import { saveDeliveries } from '@/storage/weeksStorage';
import { getUtcStamp } from '@/utils/dateUtils';

/** A week as it stands now, within a write. The first time it is found delivered, that is recorded. */
export const settleWeek = async (
  sql: TSql,
  weekId: string,
  moment: IMoment
): Promise<IStoredWeek> => {
  const week = await getWeek(sql, weekId, moment);
  if (week.status !== 'delivered' || week.deliveredAt !== null) return week;
  const delivery = { id: weekId, deliveredAt: getUtcStamp(moment.instant), isOpened: false };
  await saveDeliveries(sql, [delivery]);
  return { ...week, ...delivery };
};
