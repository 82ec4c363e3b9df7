import { isEqual } from 'es-toolkit/predicate';

import { MAX_BODY_LENGTH, MAX_CAPTION_LENGTH, MAX_PHOTOS } from '@/lib/constants/limits';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IMoment } from '@/lib/types/IMoment';

import { addDays, getInstantAt, getLocalDate, getWeekdayIndex } from './dateUtils';
import { formatWeekday } from './formatUtils';
import { sortByTime } from './photoUtils';
import { countCharacters, getStorableText, isBlank } from './textUtils';
import { getDayAccess, isFillable, isLockingTonight } from './weekUtils';

const LOCK_WARNING_MS = 15 * 60_000;

const words = WORDING.editor;

const formatCount = (count: number): string => count.toLocaleString('en-US');

// Photos

export const starPhoto = (photos: IPhoto[], id: string | undefined): IPhoto[] =>
  photos.map((photo) => ({ ...photo, isCover: photo.id === id }));

/** In time order, with exactly one cover: the last listed with a star, or else the earliest. */
export const arrangePhotos = (photos: IPhoto[]): IPhoto[] => {
  const sorted = sortByTime(photos);
  return starPhoto(sorted, (photos.findLast((photo) => photo.isCover) ?? sorted[0])?.id);
};

/** Tells one original from another. A file's time is known only to the second. */
export const getSourceKey = (instant: number, name?: string | null): string =>
  `${Math.floor(instant / 1000)} ${name ?? ''}`;

export const getSourceKeyOf = ({ takenAt, sourceName }: IPhoto): string =>
  getSourceKey(Date.parse(takenAt), sourceName);

export const getFileUris = (photos: IPhoto[]): string[] => photos.map((photo) => photo.fileUri);

// Writing

export const joinTexts = (texts: string[]): string =>
  texts.filter((text) => !isBlank(text)).join('\n\n');

export const isSameWriting = (a: IDraft, b: IDraft): boolean =>
  a.body === b.body && isEqual(a.photos, b.photos);

export const getStorableDraft = ({ date, body, photos }: IDraft): IDraft => ({
  date,
  body: getStorableText(body),
  photos: photos.map((photo) => ({ ...photo, caption: getStorableText(photo.caption) }))
});

/** The writing and the captions, as one text to copy. */
export const getAllText = ({ body, photos }: IDraft): string =>
  joinTexts([body, ...photos.map(({ caption }) => caption)]);

/** What to say beside a field that is past its limit. */
export const getLengthProblem = (text: string, limit: number): string | null => {
  if (text.length <= limit) return null;
  const excess = countCharacters(text) - limit;
  return excess > 0 ? words.tooLong(formatCount(limit), formatCount(excess)) : null;
};

export const getPhotoCountProblem = (count: number): string | null =>
  count > MAX_PHOTOS ? words.tooManyPhotos(MAX_PHOTOS, count - MAX_PHOTOS) : null;

const getDraftProblem = ({ body, photos }: IDraft): string | null => {
  if (isBlank(body)) return photos.length === 0 ? words.needsBoth : words.needsText;
  if (photos.length === 0) return words.needsPhoto;
  if (getLengthProblem(body, MAX_BODY_LENGTH)) {
    return words.bodyTooLong(formatCount(MAX_BODY_LENGTH));
  }
  const wordy = photos.findIndex(({ caption }) => getLengthProblem(caption, MAX_CAPTION_LENGTH));
  if (wordy >= 0) return words.captionTooLong(wordy + 1, formatCount(MAX_CAPTION_LENGTH));
  return getPhotoCountProblem(photos.length);
};

/** The draft as an entry holds it. Throws what is missing or past a limit. */
export const getFinishedDraft = (draft: IDraft): IDraft => {
  const finished = getStorableDraft({ ...draft, photos: arrangePhotos(draft.photos) });
  const problem = getDraftProblem(finished);
  if (problem) throw new DiaryError(problem);
  return finished;
};

// Locks

/** Why an unwritten day cannot issue a ball, or null if it can. */
export const getLockReason = (date: string, today: string): string | null => {
  const access = getDayAccess(date, today);
  return isFillable(access)
    ? null
    : WORDING.week.whyLocked[access](formatWeekday(getWeekdayIndex(date)));
};

/** True from 23:45 on the last day on which an unwritten day can be filled. */
export const isAboutToLock = (date: string, moment: IMoment): boolean => {
  const today = getLocalDate(moment);
  return (
    isLockingTonight(date, today) &&
    getInstantAt(addDays(today, 1), 0, moment.zone) - moment.instant <= LOCK_WARNING_MS
  );
};
