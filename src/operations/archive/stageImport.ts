import type { IPickedZip } from '@/device/archiveFiles/IArchiveFiles';
import type { IDiarySummary } from '@/lib/types/diary/IDiaryRecords';
import { getWholeDiary } from '@/storage/diaryStorage';
import type { TFileSizes } from '@/utils/archive/alignDiaries';
import type { TArchive } from '@/utils/archive/archiveSchema';
import {
  changePhotos,
  getPhotosByFile,
  getSummary,
  type IDatedPhoto,
  renameFiles
} from '@/utils/archive/diaryRecords';
import { type IKeepOutcome, keepDays } from '@/utils/archive/keepDays';
import { getUtcStamp } from '@/utils/dateUtils';
import { getPlace } from '@/utils/photoUtils';

import { tidyUp } from '../housekeeping';
import { deleteUnusedPhotoFiles, reserveFileUri } from '../photoStore';
import type { IServices } from '../services';
import { readPhoto, readRecords, unpackPhotos } from './readArchive';
import { forEachBatch, type ITask, throwIfStopped } from './task';

/** A checked archive whose photos are in the store, where no record refers to them yet. */
export interface IStagedImport {
  /** Its `fileUri`s are the staged files' own. */
  archive: TArchive;
  summary: IDiarySummary;
  missingPhotos: IDatedPhoto[];
  /** Null if this device holds no record at all. */
  present: { summary: IDiarySummary; keeping: IKeepOutcome } | null;
  /** Of the files of both diaries. */
  sizes: TFileSizes;
  /** The time that Keep gives to what it sets aside. */
  removedAt: string;
}

const compareWithDevice = async (
  { database, device }: IServices,
  archive: TArchive
): Promise<Pick<IStagedImport, 'present' | 'sizes' | 'removedAt'>> => {
  const removedAt = getUtcStamp(device.clock.getMoment().instant);
  const diary = await database.read(getWholeDiary);
  if (Object.values(diary).every((records) => records.length === 0)) {
    return { present: null, sizes: new Map(), removedAt };
  }
  const fileUris = [archive, diary].flatMap((each) => [...getPhotosByFile(each).keys()]);
  const bytes = await device.archiveFiles.getPhotoSizes(fileUris);
  const sizes = new Map(fileUris.map((fileUri, index) => [fileUri, bytes[index]]));
  const { outcome } = keepDays(archive, diary, { sizes, removedAt });
  return { present: { summary: getSummary(diary.entries), keeping: outcome }, sizes, removedAt };
};

/** Checks all of an archive and stages its photos under fresh names. The diary is not touched. */
export const stageImport = async (
  services: IServices,
  zip: IPickedZip,
  task: ITask
): Promise<IStagedImport> => {
  const names = new Map<string, string>();
  try {
    task.onProgress({ activity: 'opening' });
    await tidyUp(services.device.archiveFiles.sweep);
    const { records, listed } = await readRecords(services, zip);
    const photos = [...getPhotosByFile(records).values()];
    for (const { fileUri } of photos) names.set(fileUri, reserveFileUri(services));
    throwIfStopped(task);

    await unpackPhotos(services, zip, listed, task);
    await forEachBatch(task, 'checking', listed, async (batch) => {
      const checked = [];
      for (const each of batch) {
        const fileUri = names.get(each.photo.fileUri) as string;
        checked.push({ name: each.name, fileUri, content: await readPhoto(zip, each) });
      }
      await zip.storePhotos(checked);
    });

    const archive = changePhotos(renameFiles(records, names), ({ lat, lng }) =>
      getPlace(lat ?? undefined, lng ?? undefined)
    );
    const comparison = await compareWithDevice(services, archive);
    throwIfStopped(task);
    return {
      archive,
      summary: getSummary(archive.entries),
      missingPhotos: photos.filter(({ fileUri }) => !records.files[fileUri]),
      ...comparison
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
