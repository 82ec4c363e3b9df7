import { groupBy } from 'es-toolkit/array';

import type { IDiaryRecords } from '@/lib/types/diary/IDiaryRecords';
import type { IDraft } from '@/lib/types/diary/IDraft';

import {
  flattenEntries,
  getPhotosByFile,
  type IDatedPhoto,
  nestEntries,
  renameFiles
} from './diaryRecords';

/** The size of each `fileUri`. A missing file has none. */
export type TFileSizes = Map<string, number | null | undefined>;

// With a date before it, an id must stay within 64 characters.
const ID_TAIL = 53;

/** Other programs may number their records alike, so an archive's id can be another day's here. */
const separateIds = (archive: IDiaryRecords, present: IDiaryRecords): IDiaryRecords => {
  const owners = new Map<string, string>();
  const claim = <TRecord extends { id: string }>(record: TRecord, date: string): TRecord => {
    if ((owners.get(record.id) ?? date) !== date) {
      return { ...record, id: `${date}_${record.id.slice(-ID_TAIL)}` };
    }
    owners.set(record.id, date);
    return record;
  };
  const claimPhotos = <TWriting extends IDraft>(writing: TWriting): TWriting => ({
    ...writing,
    photos: writing.photos.map((photo) => claim(photo, writing.date))
  });
  const claimAll = (records: IDiaryRecords): IDiaryRecords => ({
    ...records,
    ...flattenEntries(nestEntries(records).map((entry) => claimPhotos(claim(entry, entry.date)))),
    drafts: records.drafts.map(claimPhotos),
    removed: records.removed.map((item) =>
      claimPhotos({ ...item, entry: item.entry && claim(item.entry, item.date) })
    )
  });
  claimAll(present);
  return claimAll(archive);
};

const getPictureKey = ({ date, id, takenAt, cropRect: { x, y, w, h } }: IDatedPhoto): string =>
  [date, id, takenAt, x, y, w, h].join();

/**
 * Makes two diaries comparable. A picture that both have gets one file: the device's, unless that
 * is missing. `mendedCount` is how many of the device's missing files the archive has.
 */
export const alignDiaries = (
  archived: IDiaryRecords,
  present: IDiaryRecords,
  sizes: TFileSizes
): { archive: IDiaryRecords; present: IDiaryRecords; mendedCount: number } => {
  const archive = separateIds(archived, present);
  const own = groupBy([...getPhotosByFile(present).values()], getPictureKey);
  const shared = new Map<string, string>();
  const mended = new Map<string, string>();
  for (const [fileUri, photo] of getPhotosByFile(archive)) {
    for (const { fileUri: ownUri } of own[getPictureKey(photo)] ?? []) {
      const [size, ownSize] = [sizes.get(fileUri), sizes.get(ownUri)];
      if (!size || size === ownSize) shared.set(fileUri, ownUri);
      else if (!ownSize) mended.set(ownUri, fileUri);
    }
  }
  return {
    archive: renameFiles(archive, shared),
    present: renameFiles(present, mended),
    mendedCount: mended.size
  };
};
