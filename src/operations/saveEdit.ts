import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IDraft } from '@/lib/types/diary/IDraft';
import { deleteDraftRow } from '@/storage/draftsStorage';
import { getEntry, saveEntryBody } from '@/storage/entriesStorage';
import { saveEntryPhotos } from '@/storage/photosStorage';
import { deleteWipedText } from '@/storage/removedStorage';
import { getUtcStamp } from '@/utils/dateUtils';
import { getFileUris } from '@/utils/draftPhotoUtils';
import { getFinishedDraft, isSameWriting } from '@/utils/draftUtils';

import { deleteUnusedPhotoFiles, requirePhotoFiles } from './photoStore';
import type { IServices } from './services';
import { writeWithJournal } from './writeWithJournal';

/** Gives a filled day the draft's writing and photos. Its ball and `writtenAt` stay. */
export const saveEdit = async (services: IServices, draft: IDraft): Promise<void> => {
  const edit = getFinishedDraft(draft);
  const { instant } = services.device.clock.getMoment();
  const earlierFiles = await writeWithJournal(services, async (sql) => {
    const entry = await getEntry(sql, edit.date);
    if (!entry) throw new DiaryError(WORDING.editor.entryGone);
    if (!isSameWriting(entry, edit)) {
      // A day that was imported without one of its files can still be edited.
      await requirePhotoFiles(services, edit.photos, entry.photos);
      // The reader knows an edit by this stamp, so it grows even if the clock was set back.
      const updatedAt = getUtcStamp(Math.max(instant, Date.parse(entry.updatedAt) + 1));
      await saveEntryBody(sql, entry.id, edit.body, updatedAt);
      await saveEntryPhotos(sql, entry.id, edit.photos);
    }
    await deleteDraftRow(sql, edit.date);
    return [...getFileUris(entry.photos), ...(await deleteWipedText(sql, edit.date))];
  });
  await deleteUnusedPhotoFiles(services, earlierFiles);
};
