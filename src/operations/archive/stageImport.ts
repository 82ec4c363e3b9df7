import type { IPickedZip, TBytes } from '@/device/archiveFiles/IArchiveFiles';
import { ARCHIVE_FOLDERS, MEGABYTE, RECORDS_FILE } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IDiarySummary } from '@/lib/types/diary/IDiaryRecords';
import type { IZipItem } from '@/lib/types/IZipItem';
import { getDiarySummary } from '@/storage/diaryStorage';
import type { TArchive } from '@/utils/archive/archiveSchema';
import { getPhotosByFile, type IDatedPhoto, renameFiles } from '@/utils/archive/diaryRecords';
import { formatPhoto } from '@/utils/archive/formatArchive';
import { parseArchive } from '@/utils/archive/parseArchive';
import {
  checkPhotoSize,
  checkSpace,
  getTotalBytes,
  getZipLayout,
  type IZipLayout
} from '@/utils/archive/zipLayout';
import { getErrorMessage } from '@/utils/errorUtils';

import { deleteUnusedPhotoFiles, reserveFileUri } from '../photoStore';
import type { IServices } from '../services';
import { forEachBatch, getFileFacts, type ITask, throwIfStopped, tidyUp } from './task';

const { causes } = WORDING.archive;

const NEARLY_FULL_BYTES = 4 * MEGABYTE;

/** A checked archive whose photos are in the store, where no record refers to them yet. */
export interface IStagedImport {
  /** Its `fileUri`s are the staged files' own. */
  archive: TArchive;
  missingPhotos: IDatedPhoto[];
  present: IDiarySummary;
}

interface IListedPhoto extends IZipItem {
  photo: IDatedPhoto;
  sha256: string;
}

/** The zip libraries' own messages mean nothing to a diarist, and iOS's hide a full disk. */
const blame =
  ({ device }: IServices, cause: string) =>
  async (error: unknown): Promise<never> => {
    const { diskFull } = WORDING.common;
    const free = (await device.archiveFiles.getFreeBytes()) ?? Infinity;
    const isDiskFull = free < NEARLY_FULL_BYTES || getErrorMessage(error) === diskFull;
    throw new DiaryError(isDiskFull ? diskFull : cause);
  };

const describe = (photo: IDatedPhoto): string => `${formatPhoto(photo)} (${photo.fileUri})`;

const openLayout = async (services: IServices, zip: IPickedZip): Promise<IZipLayout> => {
  const { device } = services;
  checkSpace(zip.loadBytes, await device.archiveFiles.getFreeBytes());
  const beginsAsZip = String.fromCharCode(...(await zip.load())) === 'PK';
  const items = await zip
    .list()
    .catch(blame(services, beginsAsZip ? causes.cutShort : causes.notZip));
  const layout = getZipLayout(items);
  // The records take room twice: unpacked, and in the database.
  checkSpace(getTotalBytes([...items, layout.records]), await device.archiveFiles.getFreeBytes());
  return layout;
};

const readRecords = async (
  services: IServices,
  zip: IPickedZip,
  { root, records }: IZipLayout
): Promise<TArchive> => {
  await zip.unpack([root + RECORDS_FILE]).catch(blame(services, causes.cutShort));
  return parseArchive(await zip.read(records).catch(blame(services, causes.cutShort)));
};

/** Each photo that the records say has a file, matched with that file in the zip's list. */
const getListedPhotos = (
  photos: IDatedPhoto[],
  { files }: TArchive,
  { items }: IZipLayout
): IListedPhoto[] =>
  photos.flatMap((photo) => {
    const facts = files[photo.fileUri];
    const item = items.get(photo.fileUri);
    if (!facts) return [];
    if (!item) throw new DiaryError(causes.missingPhoto(describe(photo)));
    if (item.bytes !== facts.bytes) throw new DiaryError(causes.damagedPhoto(describe(photo)));
    checkPhotoSize(item);
    return { ...item, photo, sha256: facts.sha256 };
  });

const readPhoto = async (
  zip: IPickedZip,
  { photo, sha256, ...item }: IListedPhoto
): Promise<TBytes> => {
  const content = await zip.read(item).catch(() => null);
  if (content && (await getFileFacts(content)).sha256 === sha256) return content;
  throw new DiaryError(causes.damagedPhoto(describe(photo)));
};

/** Checks all of an archive and stages its photos under fresh names. The diary is not touched. */
export const stageImport = async (
  services: IServices,
  zip: IPickedZip,
  task: ITask
): Promise<IStagedImport> => {
  const names = new Map<string, string>();
  try {
    task.onProgress({ stage: 'opening' });
    await tidyUp(services.device.archiveFiles.sweep);
    const layout = await openLayout(services, zip);
    const archive = await readRecords(services, zip, layout);
    const photos = [...getPhotosByFile(archive).values()];
    const listed = getListedPhotos(photos, archive, layout);
    for (const { fileUri } of photos) names.set(fileUri, reserveFileUri(services));
    throwIfStopped(task);

    if (listed.length > 0) {
      const folders = Object.values(ARCHIVE_FOLDERS).map((folder) => layout.root + folder);
      await zip
        .unpack(folders, (fraction) => task.onProgress({ stage: 'unpacking', fraction }))
        .catch(blame(services, causes.damagedFile));
    }
    await forEachBatch(task, 'checking', listed, async (batch) => {
      const checked = [];
      for (const item of batch) {
        const fileUri = names.get(item.photo.fileUri) as string;
        checked.push({ name: item.name, fileUri, content: await readPhoto(zip, item) });
      }
      await zip.storePhotos(checked);
    });
    throwIfStopped(task);

    return {
      archive: renameFiles(archive, names),
      missingPhotos: photos.filter(({ fileUri }) => !archive.files[fileUri]),
      present: await services.database.read(getDiarySummary)
    };
  } catch (error) {
    await deleteUnusedPhotoFiles(services, [...names.values()]);
    throw error;
  } finally {
    await tidyUp(zip.close);
  }
};

export const discardImport = (services: IServices, { archive }: IStagedImport): Promise<void> =>
  deleteUnusedPhotoFiles(services, [...getPhotosByFile(archive).keys()]);
