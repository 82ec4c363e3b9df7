import type { IRemoved } from '@/lib/types/diary/IRemoved';
import type { TSql } from '@/storage/database';
import { getDayInWeek } from '@/storage/diaryStorage';
import { deleteDraftRow } from '@/storage/draftsStorage';
import { deleteEntryRow } from '@/storage/entriesStorage';
import { getRemovedBetween, saveRemoved, saveWipedAsDiscarded } from '@/storage/removedStorage';
import { deleteDelivery, getDeliveriesBetween } from '@/storage/weeksStorage';
import { getSaturday, getUtcStamp, getWeekId } from '@/utils/dateUtils';
import { createRemoved } from '@/utils/removal/removedUtils';

import type { IServices } from './services';
import { writeOnFullDisk } from './writeOnFullDisk';

const withdrawEnvelope = async (
  sql: TSql,
  weekId: string,
  balls: (number | null)[]
): Promise<IRemoved['envelope']> => {
  const [delivery] = await getDeliveriesBetween(sql, weekId, weekId);
  await deleteDelivery(sql, weekId);
  if (delivery) return { deliveredAt: delivery.deliveredAt, isOpened: delivery.isOpened, balls };
  // An earlier deletion may have taken it. Whichever day returns last must bring it back.
  const others = await getRemovedBetween(sql, weekId, getSaturday(weekId));
  return others.findLast(({ envelope }) => envelope)?.envelope;
};

/**
 * Sets a day aside with its ball and its unsaved edit, and withdraws its week's line. The result and
 * purchase stay. Returns the day's id in Recently removed, or null if there was no such day.
 */
export const deleteEntry = (services: IServices, date: string): Promise<number | null> =>
  writeOnFullDisk(services, async (sql) => {
    const day = await getDayInWeek(sql, date);
    if (!day.entry) return null;
    const envelope = await withdrawEnvelope(sql, getWeekId(date), day.balls);
    // First, so that what is set aside takes their room and the file need not grow.
    await deleteEntryRow(sql, day.entry.id);
    await deleteDraftRow(sql, date);
    await saveWipedAsDiscarded(sql, date);
    const removedAt = getUtcStamp(services.device.clock.getMoment().instant);
    const items = createRemoved(day, { reason: 'deleted', removedAt });
    await saveRemoved(
      sql,
      items.map((item) => ({ ...item, envelope }))
    );
    return (await getRemovedBetween(sql, date, date)).findLast(({ entry }) => entry)?.id ?? null;
  });
