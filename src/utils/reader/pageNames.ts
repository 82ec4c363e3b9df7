import { WORDING } from '@/lib/constants/wording';
import type { IPhotoPage, TPage } from '@/lib/types/reader/TPage';
import { formatStoredTime } from '@/utils/formatUtils';
import { getOneLine } from '@/utils/textUtils';

const words = WORDING.reader;

/** "Photo 2 of 5", "Writing" or "The week's close". */
export const getPageName = ({ kind, number, day }: TPage): string =>
  kind === 'photo' ? words.photoOf(number + 1, day.photos.length) : words[kind];

/** What a screen reader says of a photo. */
export const describePhoto = (page: IPhotoPage): string =>
  [getPageName(page), formatStoredTime(page.photo.takenAt), getOneLine(page.photo.caption)]
    .filter(Boolean)
    .join(', ');
