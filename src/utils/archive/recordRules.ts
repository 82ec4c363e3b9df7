import { MAX_PHOTOS } from '@/lib/constants/limits';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';

import { getWeekdayIndex, getWeekId } from '../dateUtils';
import { getSixNumbers } from '../weekUtils';
import type { TArchive } from './archiveSchema';
import { getArchivePath, getBallsByWeek } from './diaryRecords';

const { faults } = WORDING.archive;

type TRule = (archive: TArchive) => string | undefined;

const findRepeat = <TRecord>(
  records: TRecord[],
  getKey: (record: TRecord) => unknown
): TRecord | undefined => {
  const seen = new Set();
  return records.find((record) => seen.size === seen.add(getKey(record)).size);
};

const findRepeatedKey = <TRecord>(
  what: string,
  records: TRecord[],
  key: keyof TRecord
): string | undefined => {
  const repeat = findRepeat(records, (record) => record[key]);
  return repeat ? faults.repeated(what, String(repeat[key])) : undefined;
};

const findKeyFault: TRule = ({ entries, photos, weeks, drawResults, purchases, drafts }) =>
  findRepeatedKey('entry', entries, 'id') ??
  findRepeatedKey('the entry of', entries, 'date') ??
  findRepeatedKey('photo', photos, 'id') ??
  findRepeatedKey('week', weeks, 'id') ??
  findRepeatedKey('the result of', drawResults, 'weekId') ??
  findRepeatedKey('the purchase of', purchases, 'weekId') ??
  findRepeatedKey('the draft of', drafts, 'date') ??
  drafts.map((draft) => findRepeatedKey('photo', draft.photos, 'id')).find(Boolean);

const findEntryFault: TRule = ({ entries }) => {
  const misplaced = entries.find(
    ({ date, weekId, ballIndex }) =>
      weekId !== getWeekId(date) || ballIndex !== getWeekdayIndex(date)
  );
  if (misplaced) return faults.wrongWeek(misplaced.date);
  const repeat = findRepeat(entries, ({ weekId, ball }) => `${weekId} ${ball}`);
  return repeat && faults.repeatedBall(repeat.ball, repeat.weekId);
};

const findPhotoFault: TRule = ({ entries, photos }) => {
  const tallies = new Map(entries.map(({ id, date }) => [id, { date, total: 0, covers: 0 }]));
  for (const { id, entryId, fileUri, isCover } of photos) {
    const tally = tallies.get(entryId);
    if (!tally) return faults.orphanPhoto(id);
    if (fileUri !== getArchivePath(id)) return faults.wrongFile(id);
    tally.total++;
    tally.covers += Number(isCover);
  }
  for (const { date, total, covers } of tallies.values()) {
    if (covers !== 1) return faults.covers(date);
    if (total > MAX_PHOTOS) return faults.tooManyPhotos(date, MAX_PHOTOS);
  }
  return undefined;
};

const findWeekFault: TRule = ({ entries, weeks, drawResults, purchases }) => {
  const ballsByWeek = getBallsByWeek(entries);
  for (const { id, mainNumbers, bonus } of weeks) {
    const balls = ballsByWeek.get(id) ?? [];
    const isLineRight =
      mainNumbers.length === 0 ||
      (mainNumbers.join() === getSixNumbers(balls).join() && bonus === balls[SATURDAY]);
    if (!isLineRight) return faults.wrongLine(id);
  }
  const known = new Set([...ballsByWeek.keys(), ...weeks.map(({ id }) => id)]);
  const orphan = [...drawResults, ...purchases].find(({ weekId }) => !known.has(weekId));
  return orphan && faults.orphanOfWeek(orphan.weekId);
};

/** The first rule between records that an archive breaks, in words. */
export const findRecordFault: TRule = (archive) =>
  findKeyFault(archive) ??
  findEntryFault(archive) ??
  findPhotoFault(archive) ??
  findWeekFault(archive);
