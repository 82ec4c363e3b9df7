import type { IEntryPhoto, IPhoto } from '@/lib/types/diary/IPhoto';
import { sortByTime } from '@/utils/photoUtils';

import type { TSql } from './database';
import { getJournalChanges } from './draftJournal';
import { insertRows } from './insertRows';

type TPhotoRow = Omit<IEntryPhoto, 'isCover' | 'cropRect' | 'sourceName'> & {
  isCover: number;
  cropRect: string;
  sourceName: string | null;
};

// Save

export const saveNewPhotos = async (sql: TSql, photos: IEntryPhoto[]): Promise<void> => {
  const { PHOTO_COLUMNS } = await import('./photoRecords');
  await insertRows(sql, 'photos', ['entryId', ...PHOTO_COLUMNS], photos);
};

/** Makes these the entry's only photos. */
export const saveEntryPhotos = async (
  sql: TSql,
  entryId: string,
  photos: IPhoto[]
): Promise<void> => {
  await sql.runAsync('DELETE FROM photos WHERE entryId = ?', entryId);
  await saveNewPhotos(
    sql,
    photos.map((photo) => ({ ...photo, entryId }))
  );
};

// Read

/** The photos of a range of days, by entry id and in time order. */
export const getPhotosBetween = async (
  sql: TSql,
  from: string,
  to: string
): Promise<Map<string, IPhoto[]>> => {
  const rows = await sql.getAllAsync<TPhotoRow>(
    `SELECT photos.* FROM entries JOIN photos ON entryId = entries.id
     WHERE date BETWEEN ? AND ? ORDER BY photos.rowid`,
    from,
    to
  );
  const byEntry = new Map<string, IPhoto[]>();
  for (const { entryId, isCover, cropRect, sourceName, ...rest } of sortByTime(rows)) {
    const photo: IPhoto = { ...rest, isCover: isCover === 1, cropRect: JSON.parse(cropRect) };
    if (sourceName !== null) photo.sourceName = sourceName;
    byEntry.set(entryId, [...(byEntry.get(entryId) ?? []), photo]);
  }
  return byEntry;
};

/** Those of the files that no entry, no draft and nothing in Recently removed refers to. */
export const getUnusedFileUris = async (sql: TSql, fileUris: string[]): Promise<string[]> => {
  const rows = await sql.getAllAsync<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT fileUri FROM photos)
       AND value NOT IN (
         SELECT photo.value ->> 'fileUri'
         FROM (SELECT photos FROM drafts UNION ALL SELECT photos FROM removed), json_each(photos) AS photo
       )`,
    JSON.stringify(fileUris)
  );
  const journalled = getJournalChanges().flatMap(({ draft, wiped }) => [
    ...(draft?.photos ?? []),
    ...(wiped?.photos ?? [])
  ]);
  return rows
    .map((row) => row.value)
    .filter((unused) => !journalled.some(({ fileUri }) => fileUri === unused));
};
