import { createId } from '@/device/crypto';
import { logFailure } from '@/device/log';
import { PHOTO_FOLDER } from '@/device/photoFiles/IPhotoFiles';
import { getUnusedFileUris } from '@/storage/photosStorage';

import type { IServices } from './services';

/** A fresh name in the photo store, which the sweep spares. */
export const reserveFileUri = ({ freshFiles }: IServices): string => {
  const fileUri = `${PHOTO_FOLDER}/${createId()}.jpg`;
  freshFiles.add(fileUri);
  return fileUri;
};

/** Keeps a temporary JPEG under a fresh name, and returns that `fileUri`. */
export const savePhotoFile = async (services: IServices, temporaryUri: string): Promise<string> => {
  const fileUri = reserveFileUri(services);
  await services.device.photoFiles.save(fileUri, temporaryUri);
  return fileUri;
};

/** Deletes those of the files that nothing refers to. What fails here is left for the next sweep. */
export const deleteUnusedPhotoFiles = async (
  { database, device }: IServices,
  fileUris: string[]
): Promise<void> => {
  if (fileUris.length === 0) return;
  try {
    await device.photoFiles.remove(await database.read((sql) => getUnusedFileUris(sql, fileUris)));
  } catch (error) {
    logFailure('Deleting unused photos', error);
  }
};

/** Clears what a kill or a failure left behind in an earlier run. */
export const sweepPhotoFiles = async (services: IServices): Promise<void> => {
  const fileUris = await services.device.photoFiles.list();
  await deleteUnusedPhotoFiles(
    services,
    fileUris.filter((fileUri) => !services.freshFiles.has(fileUri))
  );
};
