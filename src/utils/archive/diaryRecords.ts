import { ARCHIVE_FOLDERS } from '@/lib/constants/archive';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IDiaryRecords, IDiarySummary } from '@/lib/types/diary/IDiaryRecords';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IEntry, IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import { sortByTime } from '../photoUtils';

type TFlatEntries = Pick<IDiaryRecords, 'entries' | 'photos'>;

export interface IDatedPhoto extends IPhoto {
  date: string;
}

/** Each written week's seven slots from Sunday; null where the day is unwritten. */
export const getBallsByWeek = (entries: IEntry[]): Map<string, (number | null)[]> => {
  const weeks = new Map<string, (number | null)[]>();
  for (const { weekId, ballIndex, ball } of entries) {
    const balls = weeks.get(weekId) ?? Array(DAYS_IN_WEEK).fill(null);
    balls[ballIndex] = ball;
    weeks.set(weekId, balls);
  }
  return weeks;
};

export const flattenEntries = (entries: IEntryWithPhotos[]): TFlatEntries => ({
  entries: entries.map(({ photos: _photos, ...entry }) => entry),
  photos: entries.flatMap(({ id, photos }) => photos.map((photo) => ({ ...photo, entryId: id })))
});

export const nestEntries = ({ entries, photos }: TFlatEntries): IEntryWithPhotos[] => {
  const groups = new Map(entries.map(({ id }) => [id, [] as IPhoto[]]));
  for (const { entryId, ...photo } of photos) groups.get(entryId)?.push(photo);
  return entries.map((entry) => ({ ...entry, photos: sortByTime(groups.get(entry.id) ?? []) }));
};

export const getSummary = (entries: IEntry[]): IDiarySummary => ({
  entryCount: entries.length,
  latestDate:
    entries
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? null
});

/** One photo for each file. The draft of an edit shares files with its entry. */
export const getPhotosByFile = (records: IDiaryRecords): Map<string, IDatedPhoto> => {
  const dates = new Map(records.entries.map(({ id, date }) => [id, date]));
  return new Map(
    [
      ...records.photos.map((photo) => ({ ...photo, date: dates.get(photo.entryId) ?? '' })),
      ...[...records.drafts, ...records.removed].flatMap(({ date, photos }) =>
        photos.map((photo) => ({ ...photo, date }))
      )
    ].map((photo) => [photo.fileUri, photo])
  );
};

export const getArchivePath = (photoId: string): string =>
  `${ARCHIVE_FOLDERS.photos}/${photoId}.jpg`;

// Not by id: a photo that was cropped again in a draft has its entry's id and another file.
const getPathsByPlace = (prefix: string, { photos }: IDraft): [string, string][] =>
  photos.map(({ fileUri }, index) => [fileUri, `${prefix}-${index}.jpg`]);

/** The name that each stored file takes in an archive. A shared file takes the last. */
export const getArchivePaths = ({ photos, drafts, removed }: IDiaryRecords): Map<string, string> =>
  new Map([
    ...removed.flatMap((item, index) =>
      getPathsByPlace(`${ARCHIVE_FOLDERS.removed}/${item.date}-${index}`, item)
    ),
    ...drafts.flatMap((draft) => getPathsByPlace(`${ARCHIVE_FOLDERS.drafts}/${draft.date}`, draft)),
    ...photos.map(({ id, fileUri }) => [fileUri, getArchivePath(id)] as const)
  ]);

/** The same records, with some fields of each photo changed. */
export const changePhotos = <TRecords extends IDiaryRecords>(
  records: TRecords,
  getChange: (photo: IPhoto) => Partial<IPhoto>
): TRecords => {
  const change = <TPhoto extends IPhoto>(photo: TPhoto): TPhoto => ({
    ...photo,
    ...getChange(photo)
  });
  const changeIn = <TWriting extends IDraft>(writing: TWriting): TWriting => ({
    ...writing,
    photos: writing.photos.map(change)
  });
  return {
    ...records,
    photos: records.photos.map(change),
    drafts: records.drafts.map(changeIn),
    removed: records.removed.map(changeIn)
  };
};

export const renameFiles = <TRecords extends IDiaryRecords>(
  records: TRecords,
  names: Map<string, string>
): TRecords => changePhotos(records, ({ fileUri }) => ({ fileUri: names.get(fileUri) ?? fileUri }));
