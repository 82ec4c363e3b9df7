import { createId, sha256 } from '@/device/crypto';
import { DiaryError } from '@/lib/DiaryError';
import type { IDraft } from '@/lib/types/diary/IDraft';
import { deleteDraftRow } from '@/storage/draftsStorage';
import { getWeekBalls, saveNewEntry } from '@/storage/entriesStorage';
import { deleteWipedText } from '@/storage/removedStorage';
import { getSetting } from '@/storage/settingsStorage';
import { createBall } from '@/utils/ballUtils';
import { getLocalDate, getUtcStamp, getWeekdayIndex, getWeekId } from '@/utils/dateUtils';
import { getFinishedDraft } from '@/utils/draftUtils';
import { getLockReason } from '@/utils/lockUtils';
import { getIssuedBalls } from '@/utils/weekUtils';

import { requirePhotoFiles } from './photoStore';
import { rescoreWeeks } from './rescoreWeeks';
import type { IServices } from './services';
import { writeWithJournal } from './writeWithJournal';

/** Makes a draft its day's entry and returns the ball. Asked again, it returns the same ball. */
export const completeEntry = async (services: IServices, draft: IDraft): Promise<number> => {
  const moment = services.device.clock.getMoment();
  const { date, body, photos } = getFinishedDraft(draft);
  const weekId = getWeekId(date);
  const ballIndex = getWeekdayIndex(date);

  return writeWithJournal(services, async (sql) => {
    const balls = await getWeekBalls(sql, weekId);
    const issued = balls[ballIndex];
    if (issued) return issued;

    const lockReason = getLockReason(date, getLocalDate(moment));
    if (lockReason) throw new DiaryError(lockReason);
    await requirePhotoFiles(services, photos);

    const writtenAt = getUtcStamp(moment.instant);
    const ball = await createBall({ body, writtenAt, date }, getIssuedBalls(balls), sha256);
    // First, so that the entry takes the draft's room and the file need not grow.
    await deleteDraftRow(sql, date);
    await deleteWipedText(sql, date);
    await saveNewEntry(sql, {
      id: createId(),
      date,
      weekId,
      body,
      photos,
      ball,
      ballIndex,
      readMode: getSetting('lastReadMode'),
      writtenAt,
      createdAt: writtenAt,
      updatedAt: writtenAt
    });
    await rescoreWeeks(sql, weekId);
    return ball;
  });
};
