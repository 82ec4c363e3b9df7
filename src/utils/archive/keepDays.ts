import { compact, groupBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IDiaryRecords } from '@/lib/types/diary/IDiaryRecords';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IRemoved } from '@/lib/types/diary/IRemoved';
import type { IWrittenDay } from '@/lib/types/diary/IWrittenDay';

import { isSameWriting } from '../draftUtils';
import { getDrawScore } from '../drawUtils';
import { createRemoved, isLasting } from '../removal/removedUtils';
import { getSixNumbers } from '../weekUtils';
import { alignDiaries, type TFileSizes } from './alignDiaries';
import { flattenEntries, getBallsByWeek, nestEntries } from './diaryRecords';

type TBalls = (number | null)[];

/** What Keep does, as dates in order. A week goes by its Sunday. */
export interface IKeepOutcome {
  added: string[];
  /** Entries of which the archive has a newer edit. */
  updated: string[];
  setAside: string[];
  /** Weeks that gain a result or a purchase. */
  logged: string[];
  /** Weeks that have a line in the archive, and will not have that line here. */
  lostLines: string[];
  mendedCount: number;
}

interface IKept {
  records: IDiaryRecords;
  outcome: IKeepOutcome;
  /** The dates whose entry the archive holds just as it will be here. */
  archivedDates: Set<string>;
}

const getDays = (records: IDiaryRecords): Map<string, IWrittenDay> => {
  const days = new Map<string, IWrittenDay>();
  for (const entry of nestEntries(records)) days.set(entry.date, { entry });
  for (const draft of records.drafts) days.set(draft.date, { ...days.get(draft.date), draft });
  return days;
};

const isNewerEdit = ({ entry: theirs }: IWrittenDay, { entry: own }: IWrittenDay): boolean =>
  !!theirs &&
  theirs.id === own?.id &&
  theirs.ball === own.ball &&
  Date.parse(theirs.updatedAt) > Date.parse(own.updatedAt) &&
  !isSameWriting(theirs, own);

/** Gives an entry its place in the week, unless its ball is taken or it would alter a rank. */
const takePlace = (
  weeks: Map<string, TBalls>,
  { weekId, ballIndex, ball }: IEntryWithPhotos,
  results: IDrawResult[]
): boolean => {
  const balls = [...(weeks.get(weekId) ?? Array(DAYS_IN_WEEK).fill(null))];
  if (balls.includes(ball)) return false;
  balls[ballIndex] = ball;
  const result = !balls.includes(null) && results.find((each) => each.weekId === weekId);
  const score = result && getDrawScore(getSixNumbers(balls), result.winning, result.winningBonus);
  if (result && score && score.rank !== result.rank) return false;
  weeks.set(weekId, balls);
  return true;
};

/** Those of `items` that say something which is not `held` already, nor said by an earlier one. */
const dropRepeats = (items: IRemoved[], held: IRemoved[]): IRemoved[] => {
  const byDate: Partial<Record<string, IRemoved[]>> = groupBy(held, ({ date }) => date);
  return items.filter((item) => {
    const others = (byDate[item.date] ??= []);
    const isRepeat = others.some(
      (other) =>
        isSameWriting(item, other) && (!item.entry || item.entry.ball === other.entry?.ball)
    );
    if (!isRepeat) others.push(item);
    return !isRepeat;
  });
};

const getLacking = <TRecord extends { weekId: string }>(
  theirs: TRecord[],
  own: TRecord[]
): TRecord[] => {
  const weekIds = new Set(own.map(({ weekId }) => weekId));
  return theirs.filter(({ weekId }) => !weekIds.has(weekId));
};

/**
 * This device's records, with what an archive has and it lacks. Only a newer edit of an entry takes
 * the place of anything. Whatever finds no place is set aside.
 */
export const keepDays = (
  archived: IDiaryRecords,
  stored: IDiaryRecords,
  { sizes, removedAt }: { sizes: TFileSizes; removedAt: string }
): IKept => {
  const { archive, present, mendedCount } = alignDiaries(archived, stored, sizes);
  const days = getDays(present);
  const weeks = getBallsByWeek(present.entries);
  const added: string[] = [];
  const updated: string[] = [];
  const archivedDates = new Set<string>();
  const loose: IRemoved[] = [];
  const held = present.removed.filter(isLasting);

  for (const [date, theirs] of getDays(archive)) {
    const own = days.get(date);
    const isTaken = own
      ? isNewerEdit(theirs, own)
      : !theirs.entry || takePlace(weeks, theirs.entry, present.drawResults);
    if (isTaken) (own ? updated : added).push(date);
    const [stays, leaves] = isTaken ? [theirs, own] : [own, theirs];
    const removal = { reason: isTaken ? 'replaced' : 'unplaced', removedAt } as const;
    days.set(date, stays ?? {});
    loose.push(...createRemoved(leaves ?? {}, removal));
    if (stays?.entry && theirs.entry && isSameWriting(stays.entry, theirs.entry))
      archivedDates.add(date);
  }
  for (const day of days.values())
    held.push(...createRemoved(day, { reason: 'unplaced', removedAt }));

  const setAside = dropRepeats([...loose, ...archive.removed], held);
  const drawResults = getLacking(archive.drawResults, present.drawResults);
  const purchases = getLacking(archive.purchases, present.purchases);
  const lostLines = [...getBallsByWeek(archive.entries)].flatMap(([weekId, balls]) =>
    balls.includes(null) || isEqual(balls, weeks.get(weekId)) ? [] : weekId
  );
  return {
    records: {
      ...flattenEntries(compact([...days.values()].map(({ entry }) => entry))),
      drafts: compact([...days.values()].map(({ draft }) => draft)),
      removed: [...present.removed, ...setAside],
      drawResults: [...present.drawResults, ...drawResults],
      purchases: [...present.purchases, ...purchases]
    },
    outcome: {
      added: added.sort(),
      updated: updated.sort(),
      setAside: uniq(setAside.map(({ date }) => date)).sort(),
      logged: uniq([...drawResults, ...purchases].map(({ weekId }) => weekId)).sort(),
      lostLines: lostLines.sort(),
      mendedCount
    },
    archivedDates
  };
};
