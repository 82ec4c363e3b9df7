import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { deleteDraftRow, getDraft, saveDrafts } from '@/storage/draftsStorage';
import { getEntry } from '@/storage/entriesStorage';
import { getLocalDate } from '@/utils/dateUtils';
import { joinTexts } from '@/utils/draftUtils';
import { formatDay } from '@/utils/formatUtils';
import { getLockReason } from '@/utils/lockUtils';

import { storeJournal } from './autosave';
import type { IServices } from './services';
import { writeWithJournal } from './writeWithJournal';

/** Adds one draft's writing to that of an open day. Photos belong to their day, so they stay. */
export const moveWriting = async (services: IServices, from: string, to: string): Promise<void> => {
  const lockReason = getLockReason(to, getLocalDate(services.device.clock.getMoment()));
  if (lockReason) throw new DiaryError(lockReason);

  // First, so that a second tap finds nothing left to move.
  await storeJournal(services);
  await writeWithJournal(services, async (sql) => {
    if (await getEntry(sql, to)) throw new DiaryError(WORDING.editor.move.filled(formatDay(to)));
    const source = await getDraft(sql, from);
    if (!source) return;
    const { body = '', photos = [] } = (await getDraft(sql, to)) ?? {};
    await saveDrafts(sql, [{ date: to, body: joinTexts([body, source.body]), photos }]);
    await (source.photos.length > 0
      ? saveDrafts(sql, [{ ...source, body: '' }])
      : deleteDraftRow(sql, from));
  });
};
