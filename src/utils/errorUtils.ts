import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

const { common, failure } = WORDING;

// How SQLite, Android, browsers and iOS, which answers in the phone's language, say each of these.
const DISK_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota|공간이 (부족|없|충분)/i;
// All that SQLite in a browser says of a statement that failed.
const UNEXPLAINED = /Error finalizing statement/;
const DAMAGE = /image is malformed|malformed database|not a database|SQLITE_CORRUPT/i;
const KINDS: [RegExp, string][] = [
  [DAMAGE, failure.kinds.damagedDiary],
  [/out ?of ?memory|allocation failed|failed to allocate/i, failure.kinds.memory],
  [/EACCES|EPERM|permission|NotAllowedError|SecurityE|권한/i, failure.kinds.denied],
  [/ENOENT|no such file|NotFoundError|FileNotFound|파일이 없/i, failure.kinds.fileGone],
  [/\bEIO\b|I\/O error|NotReadableError/, failure.kinds.storage],
  [UNEXPLAINED, failure.kinds.storage]
];

/** A want of space that the app found for itself, and words better than the device would. */
export class SpaceError extends DiaryError {}

/** Damage that the app found for itself. */
export class DamageError extends DiaryError {
  message = failure.kinds.damagedDiary;
}

export const isUnexplained = (error: unknown): boolean => UNEXPLAINED.test(String(error));

export const isOutOfSpace = (error: unknown): boolean =>
  error instanceof DiaryError ? error instanceof SpaceError : DISK_FULL.test(String(error));

/** SQLite does not always know a full disk for what it is. */
export const mayBeOutOfSpace = (error: unknown): boolean =>
  isOutOfSpace(error) || isUnexplained(error) || /disk I\/O error/.test(String(error));

/** SQLite cannot read the diary's file. */
export const isDamage = (error: unknown): boolean =>
  error instanceof DiaryError ? error instanceof DamageError : DAMAGE.test(String(error));

/** What to tell the diarist about a failure. A library's own words are for programmers. */
export const getErrorMessage = (error: unknown): string => {
  if (error instanceof DiaryError) return error.message;
  if (isOutOfSpace(error)) return common.diskFull;
  return KINDS.find(([words]) => words.test(String(error)))?.[1] ?? failure.unknown;
};
