export const ARCHIVE_FORMAT = 'lucky-diary-lottery';
export const SCHEMA_VERSION = 1;
export const RECORDS_FILE = 'diary.json';
export const PAGE_FILE = 'diary.html';
/** Where an archive keeps the photos of entries, and those that only other writing has. */
export const ARCHIVE_FOLDERS = { photos: 'photos', drafts: 'drafts', removed: 'removed' } as const;
export const ZIP_MIME_TYPE = 'application/zip';

export const MEGABYTE = 2 ** 20;
export const MAX_ARCHIVE_FILES = 200_000;
export const MAX_RECORDS_BYTES = 256 * MEGABYTE;
/** A photo is hashed in one piece. The app's own are a tenth of this at most. */
export const MAX_PHOTO_BYTES = 64 * MEGABYTE;
