import type { IZipInProgress, TBytes } from '@/device/archiveFiles/IArchiveFiles';
import { ARCHIVE_FORMAT, PAGE_FILE, RECORDS_FILE, SCHEMA_VERSION } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IDiarySummary } from '@/lib/types/diary/IDiaryRecords';
import type { IMoment } from '@/lib/types/IMoment';
import type { IZipItem } from '@/lib/types/IZipItem';
import { getWholeDiary, type IStoredDiary } from '@/storage/diaryStorage';
import { getSetting } from '@/storage/settingsStorage';
import type { TArchive } from '@/utils/archive/archiveSchema';
import { createDiaryPage } from '@/utils/archive/diaryPage';
import {
  getArchivePaths,
  getBallsByWeek,
  getPhotosByFile,
  getSummary,
  type IDatedPhoto,
  renameFiles
} from '@/utils/archive/diaryRecords';
import { formatBytes } from '@/utils/archive/formatArchive';
import { checkArchive } from '@/utils/archive/parseArchive';
import { checkSpace, getTotalBytes, getZipLayout } from '@/utils/archive/zipLayout';
import { getLocalTime, getUtcStamp } from '@/utils/dateUtils';
import { isOutOfSpace, SpaceError } from '@/utils/errorUtils';
import { isLasting } from '@/utils/removal/removedUtils';
import { createWeek } from '@/utils/weekUtils';

import { tidyUp, withRoom } from '../housekeeping';
import type { IServices } from '../services';
import { forEachBatch, getFileFacts, type ITask, throwIfStopped } from './task';

/** A photo's headers in the zip and its row in `files`, with room to spare. */
const BYTES_BESIDE_A_PHOTO = 512;

export interface IExport extends Pick<IZipInProgress, 'deliver' | 'close'> {
  exportedAt: string;
  fileName: string;
  bytes: number;
  summary: IDiarySummary;
  missingPhotos: IDatedPhoto[];
}

const createWeeks = (diary: IStoredDiary, moment: IMoment): TArchive['weeks'] => {
  const ballsByWeek = getBallsByWeek(diary.entries);
  const deliveries = new Map(diary.deliveries.map((delivery) => [delivery.id, delivery]));
  const named = [...diary.entries, ...diary.drawResults, ...diary.purchases];
  return [...new Set(named.map(({ weekId }) => weekId))].sort().map((id) => {
    const { deliveredAt = null, isOpened = false } = deliveries.get(id) ?? {};
    return { ...createWeek(id, ballsByWeek.get(id) ?? [], deliveredAt, moment), isOpened };
  });
};

/** Put through the import's own checks, so that the app writes nothing that it cannot read. */
const createRecords = (diary: IStoredDiary, moment: IMoment): TArchive =>
  checkArchive({
    ...diary,
    format: ARCHIVE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: getUtcStamp(moment.instant),
    weeks: createWeeks(diary, moment),
    settings: {
      theme: getSetting('theme'),
      reminderOn: getSetting('reminderOn'),
      disclaimerAccepted: getSetting('disclaimerAccepted')
    },
    files: {}
  });

const encode = (text: string): TBytes => new TextEncoder().encode(text);

const encodeRecords = ({ removed, ...records }: TArchive): TBytes =>
  encode(JSON.stringify(removed.length > 0 ? { ...records, removed } : records));

/** A zip library can report success for a file that a full disk cut short. */
const isWhole = (written: IZipItem[], expected: Record<string, { bytes: number }>): boolean => {
  const sizes = new Map(written.map(({ name, bytes }) => [name, bytes]));
  return Object.entries(expected).every(([name, { bytes }]) => sizes.get(name) === bytes);
};

const writeZip = async (
  { database, device: { archiveFiles, clock } }: IServices,
  task: ITask
): Promise<IExport> => {
  task.onProgress({ activity: 'reading' });
  await tidyUp(archiveFiles.sweep);
  const moment = clock.getMoment();
  // Photo files are never rewritten, so one reading of the records is a whole snapshot.
  const stored = await database.read(getWholeDiary);
  const diary = { ...stored, removed: stored.removed.filter(isLasting) };
  const paths = getArchivePaths(diary);
  const records = createRecords(renameFiles(diary, paths), moment);

  const sizes = await archiveFiles.getPhotoSizes([...paths.keys()]);
  const photos = [...paths].flatMap(([fileUri, name], index) => {
    const bytes = sizes[index];
    return bytes ? { fileUri, name, bytes } : [];
  });
  const page = encode(createDiaryPage(records, new Set(photos.map(({ name }) => name))));
  const textBytes = encodeRecords(records).length + page.length;
  const bytes = getTotalBytes(photos) + photos.length * BYTES_BESIDE_A_PHOTO + textBytes;
  const needed = bytes * archiveFiles.copiesWhileZipping;
  checkSpace(needed, await archiveFiles.getFreeBytes());
  const cutShort = new SpaceError(WORDING.archive.incomplete(formatBytes(needed)));

  const fileName = `lucky-diary-${getLocalTime(moment).toFormat('yyyy-MM-dd-HHmmss')}.zip`;
  const zip = await archiveFiles.create(fileName);
  try {
    await forEachBatch(task, 'copying', photos, (batch) =>
      zip.addPhotos(batch, async (name, content) => {
        records.files[name] = await getFileFacts(content);
      })
    );
    task.onProgress({ activity: 'packing' });
    const json = encodeRecords(records);
    await zip.addBytes(RECORDS_FILE, json);
    await zip.addBytes(PAGE_FILE, page);
    const written = await zip
      .finish((fraction) => task.onProgress({ activity: 'packing', fraction }))
      // iOS does not say why it could not write.
      .catch((error): never => {
        throw error instanceof DiaryError ? error : cutShort;
      });
    const texts = { [RECORDS_FILE]: { bytes: json.length }, [PAGE_FILE]: { bytes: page.length } };
    if (!isWhole(written, { ...records.files, ...texts })) throw cutShort;
    // An import would refuse a zip that is past a limit.
    getZipLayout(written);
    throwIfStopped(task);
    return {
      exportedAt: records.exportedAt,
      fileName,
      bytes: getTotalBytes(written),
      summary: getSummary(records.entries),
      missingPhotos: [...getPhotosByFile(records).values()].filter(
        ({ fileUri }) => !records.files[fileUri]
      ),
      deliver: zip.deliver,
      close: () => tidyUp(zip.close)
    };
  } catch (error) {
    await tidyUp(zip.close);
    throw isOutOfSpace(error) ? cutShort : error;
  }
};

/** Writes the whole diary to a temporary zip, which the caller delivers and then closes. */
export const exportDiary = (services: IServices, task: ITask): Promise<IExport> =>
  withRoom(services, () => writeZip(services, task));
