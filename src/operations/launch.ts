import type { TDevice } from '@/device/device';
import { spareRoom } from '@/device/spareRoom/spareRoom';
import { applyImportedSettings } from '@/storage/backupStorage';
import { scrubJournal } from '@/storage/draftJournal';

import { storeJournal } from './autosave';
import { deleteLooseCopies, tidyUp } from './housekeeping';
import { sweepPhotoFiles } from './photoStore';
import { type IServices, openServices } from './services';

/** Opens the diary, and finishes an import whose last step a kill cut off. */
export const openDiary = async (device: TDevice): Promise<IServices> => {
  const services = await openServices(device);
  await tidyUp(() => services.database.read(applyImportedSettings));
  return services;
};

/** Deletes what earlier runs left, such as the photos of a day whose Undo a kill cut short. */
export const sweepLeftovers = async (services: IServices): Promise<void> => {
  await deleteLooseCopies(services);
  await tidyUp(() => storeJournal(services).then(scrubJournal));
  await tidyUp(() => sweepPhotoFiles(services));
  await tidyUp(services.device.photoFiles.sweep);
  await tidyUp(spareRoom.setAside);
};
