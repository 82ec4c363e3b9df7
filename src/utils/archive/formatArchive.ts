import { MEGABYTE } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import type { IDiarySummary } from '@/lib/types/diary/IDiaryRecords';

import { addDays } from '../dateUtils';
import { formatFullDate, formatStoredTime } from '../formatUtils';
import type { IDatedPhoto } from './diaryRecords';

const { archive } = WORDING;

const MOST_NAMED = 10;

/** 0.4 MB, 256 MB, 1.5 GB */
export const formatBytes = (bytes: number): string => {
  const megabytes = bytes / MEGABYTE;
  const [amount, unit] = megabytes < 1024 ? [megabytes, 'MB'] : [megabytes / 1024, 'GB'];
  return `${Math.ceil(amount * 10) / 10} ${unit}`;
};

/** 30 entries, the latest on Jan 3, 2027 */
export const formatSummary = ({ entryCount, latestDate }: IDiarySummary): string =>
  archive.summary(entryCount, latestDate && formatFullDate(latestDate));

/** Jan 3, 2027 at 14:02 */
export const formatPhoto = ({ date, takenAt }: Pick<IDatedPhoto, 'date' | 'takenAt'>): string =>
  archive.photoOfDay(formatFullDate(date), formatStoredTime(takenAt));

/** The first few by name, and how many more there are. */
export const formatPhotos = (photos: IDatedPhoto[]): string =>
  archive.list(photos.slice(0, MOST_NAMED).map(formatPhoto), photos.length - MOST_NAMED);

const formatRun = (dates: string[]): string =>
  dates
    .filter((_date, index) => index === 0 || index === dates.length - 1)
    .map(formatFullDate)
    .join(' – ');

/** The same for dates in order. Days that follow one another are named as a range. */
export const formatDates = (dates: string[]): string => {
  const runs: string[][] = [];
  for (const date of dates) {
    const run = runs.at(-1);
    if (run?.at(-1) === addDays(date, -1)) run.push(date);
    else runs.push([date]);
  }
  return archive.list(
    runs.slice(0, MOST_NAMED).map(formatRun),
    runs.slice(MOST_NAMED).flat().length
  );
};
