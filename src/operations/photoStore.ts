import { createId } from '@/device/crypto';
import { logFailure } from '@/device/log';
import { PHOTO_FOLDER } from '@/device/photoFiles/IPhotoFiles';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { getUnusedFileUris } from '@/storage/photosStorage';

import type { IServices } from './services';

interface IFileHold {
  add: (photos: IPhoto[]) => void;
  /** Ends the hold, and deletes those of its files that nothing refers to. */
  release: () => Promise<void>;
}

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

/** Throws if a photo's file has gone, unless that photo is among those `stored` already. */
export const requirePhotoFiles = async (
  { device }: IServices,
  photos: IPhoto[],
  stored: IPhoto[] = []
): Promise<void> => {
  const found = await Promise.all(
    photos.map(
      async ({ fileUri }) =>
        stored.some((photo) => photo.fileUri === fileUri) ||
        (await device.photoFiles.getUri(fileUri, 'full')) !== null
    )
  );
  if (found.includes(false)) {
    throw new DiaryError(WORDING.editor.fileMissing(found.indexOf(false) + 1));
  }
};

/** Deletes those of the files that nothing refers to. What fails here is left for the next sweep. */
export const deleteUnusedPhotoFiles = async (
  { database, device, fileHolds }: IServices,
  fileUris: string[]
): Promise<void> => {
  if (fileUris.length === 0) return;
  try {
    const unused = await database.read((sql) => getUnusedFileUris(sql, fileUris));
    const holds = [...fileHolds];
    await device.photoFiles.remove(unused.filter((uri) => !holds.some((held) => held.has(uri))));
  } catch (error) {
    logFailure('Deleting unused photos', error);
  }
};

/** Keeps files that no record may refer to for a while. After a kill the sweep takes them. */
export const createFileHold = (services: IServices): IFileHold => {
  const held = new Set<string>();
  return {
    add: (photos) => {
      photos.forEach(({ fileUri }) => held.add(fileUri));
      services.fileHolds.add(held);
    },
    release: () => {
      services.fileHolds.delete(held);
      return deleteUnusedPhotoFiles(services, [...held]);
    }
  };
};

/** Clears what a kill or a failure left behind in an earlier run. */
export const sweepPhotoFiles = async (services: IServices): Promise<void> => {
  const fileUris = await services.device.photoFiles.list();
  await deleteUnusedPhotoFiles(
    services,
    fileUris.filter((fileUri) => !services.freshFiles.has(fileUri))
  );
};
