import { compact, uniqBy } from 'es-toolkit/array';

import type { IDiaryRecords } from '@/lib/types/diary/IDiaryRecords';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

import {
  getKeptAs,
  holdsWriting,
  type IJoinTools,
  joinWritings,
  type TKeptAs
} from '../writingUtils';
import { getBallsByWeek, groupPhotosByEntry } from './diaryRecords';

/** A day on this device that an archive lacks, and how an import can keep it. */
export interface IKeptDay {
  date: string;
  /** `draft` if it was no more than that. */
  as: TKeptAs | 'draft';
}

interface IDay {
  entry?: IEntryWithPhotos;
  draft?: IDraft;
}

const getDays = (records: IDiaryRecords): Map<string, IDay> => {
  const photos = groupPhotosByEntry(records);
  const days = new Map<string, IDay>();
  for (const entry of records.entries) {
    days.set(entry.date, { entry: { ...entry, photos: photos.get(entry.id) ?? [] } });
  }
  for (const draft of records.drafts) days.set(draft.date, { ...days.get(draft.date), draft });
  return days;
};

const getPhotos = ({ entry, draft }: IDay): IPhoto[] =>
  compact([entry, draft]).flatMap(({ photos }) => photos);

/** Other programs may number their records alike, so an id can be another day's in the archive. */
const createIdGuard = (
  archived: Map<string, IDay>,
  createId: () => string
): ((date: string, day: IDay) => IDay) => {
  const owners = new Map<string, string>();
  for (const [date, day] of archived) {
    if (day.entry) owners.set(`entry ${day.entry.id}`, date);
    for (const { id } of getPhotos(day)) owners.set(`photo ${id}`, date);
  }
  return (date, { entry, draft }) => {
    const guard = <TRecord extends { id: string }>(kind: string, record: TRecord): TRecord =>
      (owners.get(`${kind} ${record.id}`) ?? date) === date
        ? record
        : { ...record, id: createId() };
    const guardPhotos = <TWriting extends IDraft>(writing: TWriting): TWriting => ({
      ...writing,
      photos: writing.photos.map((photo) => guard('photo', photo))
    });
    return {
      entry: entry && guardPhotos(guard('entry', entry)),
      draft: draft && guardPhotos(draft)
    };
  };
};

/**
 * An archive's records, with all of this device's writing that it lacks. Its own entries stay as
 * they are. A result or a purchase is the device's wherever it has one.
 */
export const keepDays = (
  archive: IDiaryRecords,
  present: IDiaryRecords,
  tools: IJoinTools
): { records: IDiaryRecords; kept: IKeptDay[] } => {
  const days = getDays(archive);
  const ballsByWeek = getBallsByWeek(archive.entries);
  const guardIds = createIdGuard(days, tools.createId);
  const holds = (whole: IDraft | undefined, part: IDraft): boolean =>
    holdsWriting(whole, part, tools.lost);
  const kept: IKeptDay[] = [];

  for (const [date, own] of getDays(present)) {
    const theirs = days.get(date) ?? {};
    const { entry, draft } = guardIds(date, own);
    const isEntryThere =
      !entry || (entry.body === theirs.entry?.body && holds(theirs.entry, entry));
    const isDraftThere = !draft || holds(theirs.entry, draft) || holds(theirs.draft, draft);
    if (isEntryThere && isDraftThere) continue;

    const as = isEntryThere ? 'draft' : getKeptAs(entry, ballsByWeek.get(entry.weekId) ?? []);
    // The draft from which a kept entry was made must not come back as an edit of it.
    const isOutgrown = as === 'entry' && theirs.draft && holds(entry, theirs.draft);
    const loose = compact([
      !isEntryThere && as !== 'entry' && entry,
      !isDraftThere && draft,
      !isOutgrown && theirs.draft
    ]);
    days.set(date, {
      entry: as === 'entry' ? entry : theirs.entry,
      draft: loose.length > 0 ? joinWritings(date, loose, tools) : undefined
    });
    kept.push({ date, as });
  }

  const entries = compact([...days.values()].map(({ entry }) => entry));
  return {
    kept: kept.sort((a, b) => (a.date < b.date ? -1 : 1)),
    records: {
      entries: entries.map(({ photos: _photos, ...entry }) => entry),
      photos: entries.flatMap(({ id, photos }) =>
        photos.map((photo) => ({ ...photo, entryId: id }))
      ),
      drafts: compact([...days.values()].map(({ draft }) => draft)),
      drawResults: uniqBy([...present.drawResults, ...archive.drawResults], ({ weekId }) => weekId),
      purchases: uniqBy([...present.purchases, ...archive.purchases], ({ weekId }) => weekId)
    }
  };
};
