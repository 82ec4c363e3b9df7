import type { IDraft } from '@/lib/types/diary/IDraft';

import { getStorableDraft } from '../draftUtils';
import { countCharacters } from '../textUtils';
import { addWriting } from './planReturn';

export interface IWipe {
  /** The body alone, or one photo with its caption, as it was before. */
  wiped: IDraft;
  /** What the change left in that field, if that is known. */
  left?: string;
}

const MUCH_TEXT = 200;
const SHORT_TEXT = 20;
// What is typed over a whole text may begin or end as it did.
const ALIKE_BY_CHANCE = 4;

/** By halving, since this runs at each key and Hermes is slow to walk a long text letter by letter. */
const findLongest = (most: number, isAlike: (length: number) => boolean): number => {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isAlike(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
};

/** Whether one change removed over 200 characters of a text, or all of one of over 20. */
const isWiped = (before: string, after: string): boolean => {
  if (before === after) return false;
  const shorter = Math.min(before.length, after.length);
  const start = findLongest(
    shorter,
    (length) => before.slice(0, length) === after.slice(0, length)
  );
  const end = findLongest(
    shorter - start,
    (length) => before.slice(-length) === after.slice(-length)
  );
  const removed = countCharacters(before.slice(start, before.length - end));
  return start + end <= ALIKE_BY_CHANCE
    ? countCharacters(before) > SHORT_TEXT
    : removed > MUCH_TEXT;
};

export const getWipe = (before: IDraft, after: IDraft): IWipe | null => {
  if (isWiped(before.body, after.body)) {
    return { wiped: getStorableDraft({ ...before, photos: [] }), left: after.body };
  }
  for (const photo of before.photos) {
    const left = after.photos.find(({ id }) => id === photo.id)?.caption ?? photo.caption;
    if (isWiped(photo.caption, left)) {
      return { wiped: getStorableDraft({ ...before, body: '', photos: [photo] }), left };
    }
  }
  return null;
};

/** Puts the text back in place of what the change left, or after whatever has been typed since. */
export const undoWipe = (draft: IDraft, { wiped, left }: IWipe, createId: () => string): IDraft => {
  const clear = (text: string, isField: boolean): string => (isField && text === left ? '' : text);
  const [photo] = wiped.photos;
  const cleared = {
    ...draft,
    body: clear(draft.body, !photo),
    photos: draft.photos.map((each) => ({
      ...each,
      caption: clear(each.caption, each.id === photo?.id)
    }))
  };
  return addWriting(cleared, wiped, createId);
};
