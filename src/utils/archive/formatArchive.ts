import { MEGABYTE } from '@/lib/constants/archive';
import { WORDING } from '@/lib/constants/wording';
import type { IDiarySummary } from '@/lib/types/diary/IDiaryRecords';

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
export const formatSome = <TItem>(items: TItem[], format: (item: TItem) => string): string =>
  archive.list(items.slice(0, MOST_NAMED).map(format), items.length - MOST_NAMED);
