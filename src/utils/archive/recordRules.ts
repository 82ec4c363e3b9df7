import { MAX_PHOTOS } from '@/lib/constants/limits';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';

import { getWeekdayIndex, getWeekId } from '../dateUtils';
import { getSixNumbers } from '../weekUtils';
import type { TArchive } from './archiveSchema';
import { getArchivePath, getBallsByWeek } from './diaryRecords';
import { describeFault, type TRecordKind } from './recordFaults';

const { faults } = WORDING.damage;

type TRule = (archive: TArchive) => string | undefined;

const findRepeat = <TRecord>(
  records: TRecord[],
  getKey: (record: TRecord) => unknown
): TRecord | undefined => {
  const seen = new Set();
  return records.find((record) => seen.size === seen.add(getKey(record)).size);
};

const findKeyFault: TRule = (archive) => {
  const findRepeated = <TKind extends TRecordKind>(
    kind: TKind,
    key: keyof TArchive[TKind][number]
  ): string | undefined => {
    const repeat = findRepeat<TArchive[TKind][number]>(archive[kind], (record) => record[key]);
    return repeat && describeFault(kind, repeat, faults.repeated);
  };
  const findRepeatedPhoto = (kind: 'drafts' | 'removed'): string | undefined => {
    const writing = archive[kind].find(({ photos }) => findRepeat(photos, ({ id }) => id));
    return writing && describeFault(kind, writing, faults.repeatedPhoto);
  };
  return (
    findRepeated('entries', 'id') ??
    findRepeated('entries', 'date') ??
    findRepeated('photos', 'id') ??
    findRepeated('weeks', 'id') ??
    findRepeated('drawResults', 'weekId') ??
    findRepeated('purchases', 'weekId') ??
    findRepeated('drafts', 'date') ??
    findRepeatedPhoto('drafts') ??
    findRepeatedPhoto('removed')
  );
};

const findEntryFault: TRule = ({ entries }) => {
  const misplaced = entries.find(
    ({ date, weekId, ballIndex }) =>
      weekId !== getWeekId(date) || ballIndex !== getWeekdayIndex(date)
  );
  if (misplaced) return describeFault('entries', misplaced, faults.wrongWeek);
  const repeat = findRepeat(entries, ({ weekId, ball }) => `${weekId} ${ball}`);
  return repeat && describeFault('weeks', { id: repeat.weekId }, faults.repeatedBall(repeat.ball));
};

const findPhotoFault: TRule = ({ entries, photos }) => {
  const tallies = new Map(entries.map(({ id, date }) => [id, { date, total: 0, covers: 0 }]));
  for (const photo of photos) {
    const tally = tallies.get(photo.entryId);
    if (!tally) return describeFault('photos', photo, faults.orphanPhoto);
    if (photo.fileUri !== getArchivePath(photo.id)) {
      return describeFault('photos', photo, faults.wrongFile);
    }
    tally.total++;
    tally.covers += Number(photo.isCover);
  }
  for (const day of tallies.values()) {
    if (day.covers !== 1) return describeFault('entries', day, faults.covers);
    if (day.total > MAX_PHOTOS) {
      return describeFault('entries', day, faults.tooManyPhotos(MAX_PHOTOS));
    }
  }
  return undefined;
};

const findWeekFault: TRule = (archive) => {
  const ballsByWeek = getBallsByWeek(archive.entries);
  const wrong = archive.weeks.find(({ id, mainNumbers, bonus }) => {
    const balls = ballsByWeek.get(id) ?? [];
    const isRight = mainNumbers.join() === getSixNumbers(balls).join() && bonus === balls[SATURDAY];
    return mainNumbers.length > 0 && !isRight;
  });
  if (wrong) return describeFault('weeks', wrong, faults.wrongLine);
  const known = new Set([...ballsByWeek.keys(), ...archive.weeks.map(({ id }) => id)]);
  for (const kind of ['drawResults', 'purchases'] as const) {
    const orphan = archive[kind].find(({ weekId }) => !known.has(weekId));
    if (orphan) return describeFault(kind, orphan, faults.orphanOfWeek);
  }
  return undefined;
};

/** The first rule between records that an archive breaks, in words. */
export const findRecordFault: TRule = (archive) =>
  findKeyFault(archive) ??
  findEntryFault(archive) ??
  findPhotoFault(archive) ??
  findWeekFault(archive);
