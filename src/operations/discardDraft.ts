import { getDayInWeek } from '@/storage/diaryStorage';
import { deleteDraftRow } from '@/storage/draftsStorage';
import { saveRemoved, saveWipedAsDiscarded } from '@/storage/removedStorage';
import { getUtcStamp } from '@/utils/dateUtils';
import { createRemoved } from '@/utils/removal/removedUtils';

import type { IServices } from './services';
import { writeOnFullDisk } from './writeOnFullDisk';

/** Sets a draft or an unsaved edit aside. */
export const discardDraft = (services: IServices, date: string): Promise<void> =>
  writeOnFullDisk(services, async (sql) => {
    const day = await getDayInWeek(sql, date);
    await deleteDraftRow(sql, date);
    await saveWipedAsDiscarded(sql, date);
    const removedAt = getUtcStamp(services.device.clock.getMoment().instant);
    const items = createRemoved(day, { reason: 'discarded', removedAt });
    await saveRemoved(
      sql,
      items.filter(({ entry }) => !entry)
    );
  });
