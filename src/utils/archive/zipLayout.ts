import {
  MAX_ARCHIVE_FILES,
  MAX_PHOTO_BYTES,
  MAX_RECORDS_BYTES,
  RECORDS_FILE
} from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IZipItem } from '@/lib/types/IZipItem';

import { formatBytes } from './formatArchive';

const { causes } = WORDING.archive;

const LEADS_OUTSIDE = /^\/|^[A-Za-z]:\/|(^|\/)\.\.(\/|$)/;

export interface IZipLayout {
  /** The folder that holds the diary, with its slash. Empty unless it was zipped again. */
  root: string;
  records: IZipItem;
  /** By path from the root. */
  items: Map<string, IZipItem>;
}

// Some Windows tools write backslashes.
const getPath = ({ name }: IZipItem): string => name.replaceAll('\\', '/');

const getDepth = (item: IZipItem): number => getPath(item).split('/').length;

const findRecords = (items: IZipItem[]): IZipItem => {
  const [first, second] = items
    .filter((item) => `/${getPath(item)}`.endsWith(`/${RECORDS_FILE}`))
    .sort((a, b) => getDepth(a) - getDepth(b));
  if (!first) throw new DiaryError(causes.otherApp);
  if (second && getDepth(second) === getDepth(first)) throw new DiaryError(causes.severalDiaries);
  return first;
};

const checkSize = ({ name, bytes }: IZipItem, limit: number): void => {
  if (bytes > limit) throw new DiaryError(causes.tooLarge(name, formatBytes(limit)));
};

export const checkPhotoSize = (item: IZipItem): void => checkSize(item, MAX_PHOTO_BYTES);

export const getTotalBytes = (items: Pick<IZipItem, 'bytes'>[]): number =>
  items.reduce((total, { bytes }) => total + bytes, 0);

/** Finds the diary in a zip from its list alone, and refuses one that must not be unpacked. */
export const getZipLayout = (items: IZipItem[]): IZipLayout => {
  if (items.length > MAX_ARCHIVE_FILES) {
    throw new DiaryError(causes.tooManyFiles(MAX_ARCHIVE_FILES));
  }
  const unsafe = items.find((item) => LEADS_OUTSIDE.test(getPath(item)));
  if (unsafe) throw new DiaryError(causes.unsafeName(unsafe.name.slice(0, 100)));

  const records = findRecords(items);
  if (items.some(({ isEncrypted }) => isEncrypted)) throw new DiaryError(causes.encrypted);
  checkSize(records, MAX_RECORDS_BYTES);
  const root = getPath(records).slice(0, -RECORDS_FILE.length);
  const inside = items.filter((item) => getPath(item).startsWith(root));
  return {
    root,
    records,
    items: new Map(inside.map((item) => [getPath(item).slice(root.length), item]))
  };
};

/** Free space is null where the device will not say. */
export const checkSpace = (needed: number, free: number | null): void => {
  if (free !== null && needed > free) {
    throw new DiaryError(causes.noSpace(formatBytes(needed), formatBytes(free)));
  }
};
