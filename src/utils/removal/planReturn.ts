import { uniq } from 'es-toolkit/array';

import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IRemoved } from '@/lib/types/diary/IRemoved';
import type { IDayInWeek, IWrittenDay } from '@/lib/types/diary/IWrittenDay';

import { getWeekdayIndex, getWeekId } from '../dateUtils';
import { arrangePhotos } from '../draftPhotoUtils';
import { getLimitProblem, isSameWriting, joinTexts } from '../draftUtils';
import { getVersion } from './removedUtils';

/** What a day holds once something is brought back. `entry` is given only if that is what returns. */
export interface IReturn extends IWrittenDay {
  as: 'entry' | 'edit' | 'draft' | 'addedToEntry' | 'addedToDraft' | 'ballTaken' | 'pastLimit';
}

type TCreateId = () => string;

const joinOnce = (text: string, added: string): string => joinTexts(uniq([text, added]));

/** `base` with the words and photos of `added` after its own. The cover stays. */
export const addWriting = (base: IDraft, added: IDraft, createId: TCreateId): IDraft => {
  const photos = new Map(base.photos.map((photo) => [photo.fileUri, photo]));
  for (const photo of added.photos) {
    const twin = photos.get(photo.fileUri);
    const id = base.photos.some((other) => other.id === photo.id) ? createId() : photo.id;
    photos.set(
      photo.fileUri,
      twin
        ? { ...twin, caption: joinOnce(twin.caption, photo.caption) }
        : { ...photo, id, isCover: photo.isCover && base.photos.length === 0 }
    );
  }
  return {
    date: base.date,
    body: joinOnce(base.body, added.body),
    photos: arrangePhotos([...photos.values()])
  };
};

const getDraftOf = ({ date, body, photos }: IDraft): IDraft => ({
  date,
  body,
  photos: arrangePhotos(photos)
});

/**
 * An entry returns whole if its date and ball are free, with the unsaved `edit` that left with it.
 * Anything else is added to what the day has, so that an edit always starts from its entry.
 */
export const planReturn = (
  item: IRemoved,
  edit: IRemoved | undefined,
  { entry, draft, balls }: IDayInWeek,
  createId: TCreateId
): IReturn => {
  const writing = getDraftOf(item);
  if (item.entry && !entry && !balls.includes(item.entry.ball)) {
    const place = { weekId: getWeekId(item.date), ballIndex: getWeekdayIndex(item.date) };
    return {
      as: 'entry',
      entry: { ...item.entry, ...place, ...writing },
      draft: draft ? addWriting(edit ?? writing, draft, createId) : edit && getDraftOf(edit)
    };
  }
  const base = draft ?? entry;
  if (!base) return { as: item.entry ? 'ballTaken' : 'draft', draft: writing };
  if (!draft && entry && item.editOf === getVersion(entry)) return { as: 'edit', draft: writing };

  const joined = addWriting(base, writing, createId);
  if (getLimitProblem(joined)) return { as: 'pastLimit' };
  if (!entry) return { as: 'addedToDraft', draft: joined };
  return { as: 'addedToEntry', draft: isSameWriting(joined, entry) ? null : joined };
};
