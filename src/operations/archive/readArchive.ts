import type { IPickedZip, TBytes } from '@/device/archiveFiles/IArchiveFiles';
import { MAX_PHOTO_BYTES, MEGABYTE } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IZipItem } from '@/lib/types/IZipItem';
import type { TArchive } from '@/utils/archive/archiveSchema';
import { getPhotosByFile, type IDatedPhoto } from '@/utils/archive/diaryRecords';
import { formatBytes, formatPhoto } from '@/utils/archive/formatArchive';
import { parseArchive } from '@/utils/archive/parseArchive';
import {
  checkSpace,
  getPath,
  getTotalBytes,
  getZipLayout,
  type IZipLayout
} from '@/utils/archive/zipLayout';
import { isOutOfSpace, SpaceError } from '@/utils/errorUtils';

import { withRoom } from '../housekeeping';
import type { IServices } from '../services';
import { getFileFacts, type ITask } from './task';

const { causes } = WORDING.archive;

const NEARLY_FULL_BYTES = 4 * MEGABYTE;

interface IListedPhoto extends IZipItem {
  photo: IDatedPhoto;
  sha256: string;
}

/** The libraries' own messages mean nothing to a diarist, and iOS's hide a full disk. */
const findCause = async ({ device }: IServices, error: unknown): Promise<DiaryError | null> => {
  if (error instanceof DiaryError) return error;
  const free = (await device.archiveFiles.getFreeBytes()) ?? Infinity;
  const isFull = free < NEARLY_FULL_BYTES || isOutOfSpace(error);
  return isFull ? new SpaceError(WORDING.common.diskFull) : null;
};

const blame =
  (services: IServices, likelyCause: string) =>
  async (error: unknown): Promise<never> => {
    throw (await findCause(services, error)) ?? new DiaryError(likelyCause);
  };

const requireSpace = (services: IServices, bytes: number): Promise<void> =>
  withRoom(services, async () =>
    checkSpace(bytes, await services.device.archiveFiles.getFreeBytes())
  );

const listZip = async (services: IServices, zip: IPickedZip): Promise<IZipItem[]> => {
  await requireSpace(services, zip.loadBytes);
  const start = await zip.load().catch(blame(services, causes.notFetched));
  const beginsAsZip = String.fromCharCode(...start) === 'PK';
  return zip.list().catch(blame(services, beginsAsZip ? causes.cutShort : causes.notZip));
};

/** Each photo that the records say has a file, with that file, in the order of the zip's list. */
const getListedPhotos = (
  archive: TArchive,
  items: IZipItem[],
  layout: IZipLayout
): IListedPhoto[] => {
  const listed = new Map<IZipItem, IListedPhoto>();
  for (const photo of getPhotosByFile(archive).values()) {
    const facts = archive.files[photo.fileUri];
    const item = layout.find(photo.fileUri);
    if (!facts) continue;
    if (!item || listed.has(item)) throw new DiaryError(causes.missingPhoto(formatPhoto(photo)));
    if (item.bytes !== facts.bytes) throw new DiaryError(causes.damagedPhoto(formatPhoto(photo)));
    if (item.bytes > MAX_PHOTO_BYTES) {
      throw new DiaryError(causes.photoTooLarge(formatPhoto(photo), formatBytes(MAX_PHOTO_BYTES)));
    }
    listed.set(item, { ...item, photo, sha256: facts.sha256 });
  }
  return items.flatMap((item) => listed.get(item) ?? []);
};

/** Checks a zip's list and its records. No photo is unpacked yet. */
export const readRecords = async (
  services: IServices,
  zip: IPickedZip
): Promise<{ records: TArchive; listed: IListedPhoto[] }> => {
  const items = await listZip(services, zip);
  const layout = getZipLayout(items);
  // The records take room twice: unpacked, and in the database.
  await requireSpace(services, getTotalBytes([...items, layout.records]));
  const bytes = await zip
    .unpack([getPath(layout.records)])
    .then(() => zip.read(layout.records))
    .catch(blame(services, causes.cutShort));
  const records = parseArchive(bytes);
  return { records, listed: getListedPhotos(records, items, layout) };
};

/** Unpacking stops at a damaged file without naming it. Checking in the same order then does. */
export const unpackPhotos = async (
  services: IServices,
  zip: IPickedZip,
  listed: IListedPhoto[],
  task: ITask
): Promise<void> => {
  const folders = new Set(listed.map((item) => getPath(item).replace(/\/[^/]*$/, '')));
  if (folders.size === 0) return;
  try {
    await zip.unpack([...folders], (fraction) =>
      task.onProgress({ activity: 'unpacking', fraction })
    );
  } catch (error) {
    const cause = await findCause(services, error);
    if (cause) throw cause;
  }
};

export const readPhoto = async (
  zip: IPickedZip,
  { photo, sha256, ...item }: IListedPhoto
): Promise<TBytes> => {
  const content = await zip.read(item).catch(() => null);
  if (content && (await getFileFacts(content)).sha256 === sha256) return content;
  throw new DiaryError(causes.damagedPhoto(formatPhoto(photo)));
};
