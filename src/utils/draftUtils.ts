import { isEqual } from 'es-toolkit/predicate';

import { MAX_BODY_LENGTH, MAX_CAPTION_LENGTH, MAX_PHOTOS } from '@/lib/constants/limits';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IDraft } from '@/lib/types/diary/IDraft';

import { arrangePhotos } from './draftPhotoUtils';
import { countCharacters, getStorableText, isBlank } from './textUtils';

const words = WORDING.editor;

const formatCount = (count: number): string => count.toLocaleString('en-US');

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

export const getLimitProblem = ({ body, photos }: IDraft): string | null => {
  if (getLengthProblem(body, MAX_BODY_LENGTH)) {
    return words.bodyTooLong(formatCount(MAX_BODY_LENGTH));
  }
  const wordy = photos.findIndex(({ caption }) => getLengthProblem(caption, MAX_CAPTION_LENGTH));
  if (wordy >= 0) return words.captionTooLong(wordy + 1, formatCount(MAX_CAPTION_LENGTH));
  return getPhotoCountProblem(photos.length);
};

/** Why a draft cannot be an entry, or null if it can. */
const getDraftProblem = (draft: IDraft): string | null => {
  const hasPhotos = draft.photos.length > 0;
  if (isBlank(draft.body)) return hasPhotos ? words.needsText : words.needsBoth;
  return hasPhotos ? getLimitProblem(draft) : words.needsPhoto;
};

/** The draft as an entry holds it. Throws what is missing or past a limit. */
export const getFinishedDraft = (draft: IDraft): IDraft => {
  const finished = getStorableDraft({ ...draft, photos: arrangePhotos(draft.photos) });
  const problem = getDraftProblem(finished);
  if (problem) throw new DiaryError(problem);
  return finished;
};
