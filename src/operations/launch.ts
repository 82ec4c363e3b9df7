import type { TDevice } from '@/device/device';
import { diaryFiles } from '@/device/diaryFiles/diaryFiles';
import { spareRoom } from '@/device/spareRoom/spareRoom';
import { MEGABYTE } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import { applyImportedSettings } from '@/storage/backupStorage';
import { scrubJournal } from '@/storage/draftJournal';
import { mayBeOutOfSpace, SpaceError } from '@/utils/errorUtils';

import { storeJournal } from './autosave';
import { eraseExpired } from './eraseRemoved';
import { deleteLooseCopies, tidyUp, withRoom } from './housekeeping';
import { sweepPhotoFiles } from './photoStore';
import { type IServices, openServices } from './services';

// The database's own size covers SQLite's copy of each page that an upgrade changes.
const UPGRADE_EXTRA_BYTES = 6 * MEGABYTE;

const openDiaries = new WeakMap<TDevice, Promise<IServices>>();

const explainWantOfRoom = async (error: unknown): Promise<never> => {
  if (!mayBeOutOfSpace(error)) throw error;
  const files = await diaryFiles.getDatabaseFiles();
  const needed = files.reduce((total, { size }) => total + size, 0) + UPGRADE_EXTRA_BYTES;
  throw new SpaceError(WORDING.failure.needsRoom(Math.ceil(needed / MEGABYTE)));
};

/** Opens the diary, and finishes an import whose last step a kill cut off. */
export const openDiary = async (device: TDevice): Promise<IServices> => {
  const services = await withRoom({ device }, () => openServices(device), spareRoom.release).catch(
    explainWantOfRoom
  );
  await tidyUp(() => services.database.read(applyImportedSettings));
  return services;
};

/**
 * Android mounts the app again in the same runtime when it recreates the activity. A second handle
 * would share the first's connection, which is closed as soon as either is collected.
 */
export const openDiaryOnce = (device: TDevice): Promise<IServices> => {
  const opening = openDiaries.get(device) ?? openDiary(device);
  openDiaries.set(device, opening);
  opening.catch(() => openDiaries.delete(device));
  return opening;
};

export const closeDiary = async (device: TDevice): Promise<void> => {
  const services = await openDiaries.get(device);
  openDiaries.delete(device);
  await services?.database.close();
};

/** Deletes what earlier runs left, and what has had its time in Recently removed. */
export const sweepLeftovers = async (services: IServices): Promise<void> => {
  await deleteLooseCopies(services);
  await tidyUp(() => storeJournal(services).then(scrubJournal));
  await tidyUp(() => eraseExpired(services));
  await tidyUp(() => sweepPhotoFiles(services));
  await tidyUp(services.device.photoFiles.sweep);
  await tidyUp(spareRoom.setAside);
};
