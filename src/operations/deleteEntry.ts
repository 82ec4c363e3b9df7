import { deleteDraftRow, getDraft } from '@/storage/draftsStorage';
import { deleteEntryRow, getEntry } from '@/storage/entriesStorage';
import { deleteDelivery } from '@/storage/weeksStorage';

import { storeJournal } from './autosave';
import { deleteUnusedPhotoFiles } from './photoStore';
import type { IServices } from './services';

/** Removes a day with its ball and withdraws its week's line. The result and purchase stay. */
export const deleteEntry = async (services: IServices, date: string): Promise<void> => {
  await storeJournal(services);
  const photos = await services.database.write(async (sql) => {
    const entry = await getEntry(sql, date);
    if (!entry) return [];
    const unsavedEdit = await getDraft(sql, date);
    await deleteEntryRow(sql, entry.id);
    await deleteDraftRow(sql, date);
    await deleteDelivery(sql, entry.weekId);
    return [...entry.photos, ...(unsavedEdit?.photos ?? [])];
  });
  await deleteUnusedPhotoFiles(
    services,
    photos.map((photo) => photo.fileUri)
  );
};
