import { scrubJournal } from '@/storage/draftJournal';
import { deleteRemovedRows, getRemovedSummaries } from '@/storage/removedStorage';
import { getDaysLeft } from '@/utils/removal/removedUtils';

import { deleteLooseCopies } from './housekeeping';
import { deleteUnusedPhotoFiles } from './photoStore';
import type { IServices } from './services';
import { writeOnFullDisk } from './writeOnFullDisk';

/** Destroys things in Recently removed, with their unused photos and every copy of either. */
export const eraseRemoved = async (services: IServices, ids: number[]): Promise<void> => {
  const fileUris = await writeOnFullDisk(services, (sql) => deleteRemovedRows(sql, ids));
  scrubJournal();
  await deleteUnusedPhotoFiles(services, fileUris);
  await deleteLooseCopies(services);
};

/** Erases what has had its time. */
export const eraseExpired = async (services: IServices): Promise<void> => {
  const { instant } = services.device.clock.getMoment();
  const items = await services.database.read(getRemovedSummaries);
  const ids = items.filter((item) => getDaysLeft(item, instant) <= 0).map(({ id }) => id);
  if (ids.length > 0) await eraseRemoved(services, ids);
};
