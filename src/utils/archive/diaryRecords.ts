import { ARCHIVE_FOLDERS } from '@/lib/constants/archive';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IDiaryRecords, IDiarySummary } from '@/lib/types/diary/IDiaryRecords';
import type { IEntry } from '@/lib/types/diary/IEntry';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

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

export const groupPhotosByEntry = ({ photos }: IDiaryRecords): Map<string, IPhoto[]> => {
  const groups = new Map<string, IPhoto[]>();
  for (const { entryId, ...photo } of photos) {
    groups.set(entryId, [...(groups.get(entryId) ?? []), photo]);
  }
  return groups;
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
      ...records.drafts.flatMap(({ date, photos }) => photos.map((photo) => ({ ...photo, date })))
    ].map((photo) => [photo.fileUri, photo])
  );
};

export const getArchivePath = (photoId: string): string =>
  `${ARCHIVE_FOLDERS.photos}/${photoId}.jpg`;

/** The name that each stored file takes in an archive. */
export const getArchivePaths = ({ photos, drafts }: IDiaryRecords): Map<string, string> =>
  new Map([
    // Not by id: a photo that was cropped again in a draft has its entry's id and another file.
    ...drafts.flatMap(({ date, photos: drafted }) =>
      drafted.map(
        ({ fileUri }, index) => [fileUri, `${ARCHIVE_FOLDERS.drafts}/${date}-${index}.jpg`] as const
      )
    ),
    ...photos.map(({ id, fileUri }) => [fileUri, getArchivePath(id)] as const)
  ]);

export const renameFiles = <TRecords extends IDiaryRecords>(
  records: TRecords,
  names: Map<string, string>
): TRecords => {
  const rename = <TPhoto extends IPhoto>(photo: TPhoto): TPhoto => ({
    ...photo,
    fileUri: names.get(photo.fileUri) ?? photo.fileUri
  });
  return {
    ...records,
    photos: records.photos.map(rename),
    drafts: records.drafts.map((draft) => ({ ...draft, photos: draft.photos.map(rename) }))
  };
};
