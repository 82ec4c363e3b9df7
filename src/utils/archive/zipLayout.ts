import { MAX_ARCHIVE_FILES, MAX_RECORDS_BYTES, RECORDS_FILE } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IZipItem } from '@/lib/types/IZipItem';

import { SpaceError } from '../errorUtils';
import { formatBytes } from './formatArchive';

const { causes } = WORDING.archive;

const LEADS_OUTSIDE = /^\/|^[A-Za-z]:\/|(^|\/)\.\.(\/|$)/;

export interface IZipLayout {
  records: IZipItem;
  /** By path from the folder that holds the records, in any letter case. */
  find: (path: string) => IZipItem | undefined;
}

// Some Windows tools write backslashes.
export const getPath = ({ name }: IZipItem): string => name.replaceAll('\\', '/');

const getDepth = (item: IZipItem): number => getPath(item).split('/').length;

const getShortName = ({ name }: IZipItem): string => name.slice(0, 100);

// A Mac adds a hidden twin of each file.
const isZip = (item: IZipItem): boolean => /(^|\/)[^./][^/]*\.zip$/i.test(getPath(item));

const findRecords = (items: IZipItem[]): IZipItem => {
  const [first, second] = items
    .filter((item) => `/${getPath(item).toLowerCase()}`.endsWith(`/${RECORDS_FILE}`))
    .sort((a, b) => getDepth(a) - getDepth(b));
  if (!first) {
    const inner = items.find(isZip);
    throw new DiaryError(inner ? causes.zipInside(getShortName(inner)) : causes.otherApp);
  }
  if (second && getDepth(second) === getDepth(first)) throw new DiaryError(causes.severalDiaries);
  return first;
};

export const checkFileCount = (count: number): void => {
  if (count > MAX_ARCHIVE_FILES) throw new DiaryError(causes.tooManyFiles(MAX_ARCHIVE_FILES));
};

export const getTotalBytes = (items: Pick<IZipItem, 'bytes'>[]): number =>
  items.reduce((total, { bytes }) => total + bytes, 0);

/** Finds the diary in a zip from its list alone, and refuses one that must not be unpacked. */
export const getZipLayout = (items: IZipItem[]): IZipLayout => {
  checkFileCount(items.length);
  const unsafe = items.find((item) => LEADS_OUTSIDE.test(getPath(item)));
  if (unsafe) throw new DiaryError(causes.unsafeName(getShortName(unsafe)));

  const records = findRecords(items);
  if (items.some(({ isEncrypted }) => isEncrypted)) throw new DiaryError(causes.encrypted);
  if (records.bytes > MAX_RECORDS_BYTES) {
    throw new DiaryError(causes.recordsTooLarge(formatBytes(MAX_RECORDS_BYTES)));
  }
  const root = getPath(records).slice(0, -RECORDS_FILE.length);
  // The exact name comes first, because two ids may differ in case alone.
  const exact = new Map(items.map((item) => [getPath(item), item]));
  const folded = new Map(items.map((item) => [getPath(item).toLowerCase(), item]));
  return {
    records,
    find: (path) => exact.get(root + path) ?? folded.get((root + path).toLowerCase())
  };
};

/** Free space is null where the device will not say. */
export const checkSpace = (needed: number, free: number | null): void => {
  if (free !== null && needed > free) {
    throw new SpaceError(causes.noSpace(formatBytes(needed), formatBytes(needed - free)));
  }
};
