import type { TDevice } from '@/device/device';

import { applyImportedSettings } from './archive/applyImportedSettings';
import { tidyUp } from './archive/task';
import { sweepPhotoFiles } from './photoStore';
import { type IServices, openServices } from './services';

/** Opens the diary, and finishes an import whose last step a kill cut off. */
export const openDiary = async (device: TDevice): Promise<IServices> => {
  const services = await openServices(device);
  await applyImportedSettings(services.database);
  return services;
};

/** Deletes what earlier runs left: temporary zips, the picker's copies and unused photos. */
export const sweepLeftovers = async (services: IServices): Promise<void> => {
  await tidyUp(services.device.archiveFiles.sweep);
  await tidyUp(services.device.photoLibrary.sweep);
  await tidyUp(() => sweepPhotoFiles(services));
};
