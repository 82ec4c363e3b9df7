import { isEqual } from 'es-toolkit/predicate';

import { createId } from '@/device/crypto';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IRemoved, IStoredRemoved } from '@/lib/types/diary/IRemoved';
import type { TSql } from '@/storage/database';
import { getDayInWeek } from '@/storage/diaryStorage';
import { deleteDraftRow, saveDrafts } from '@/storage/draftsStorage';
import { getWeekBalls, saveNewEntry } from '@/storage/entriesStorage';
import {
  deleteRemovedRows,
  getRemoved,
  getRemovedBetween,
  getWipedText
} from '@/storage/removedStorage';
import { saveDeliveries } from '@/storage/weeksStorage';
import { isSameWriting } from '@/utils/draftUtils';
import { type IReturn, planReturn } from '@/utils/removal/planReturn';
import { getVersion } from '@/utils/removal/removedUtils';

import { rescoreWeeks } from './rescoreWeeks';
import type { IServices } from './services';
import { writeOnFullDisk } from './writeOnFullDisk';
import { writeWithJournal } from './writeWithJournal';

export interface IPlannedReturn extends IReturn {
  item: IStoredRemoved;
  /** All that would leave the list: an entry takes along the unsaved edit that left with it. */
  ids: number[];
}

/** What bringing something back would do now. Null if it is no longer in Recently removed. */
export const getPlannedReturn = async (sql: TSql, id: number): Promise<IPlannedReturn | null> => {
  const item = await getRemoved(sql, id);
  if (!item) return null;
  const { date, entry, reason, removedAt } = item;
  const edit = (await getRemovedBetween(sql, date, date)).findLast(
    (other) =>
      entry &&
      other.editOf === getVersion(entry) &&
      other.reason === reason &&
      other.removedAt === removedAt
  );
  const plan = planReturn(item, edit, await getDayInWeek(sql, date), createId);
  return { ...plan, item, ids: plan.entry && edit ? [id, edit.id] : [id] };
};

const restoreEnvelope = async (
  sql: TSql,
  weekId: string,
  { envelope }: IRemoved
): Promise<void> => {
  if (envelope && isEqual(envelope.balls, await getWeekBalls(sql, weekId))) {
    await saveDeliveries(sql, [{ ...envelope, id: weekId }]);
  }
};

/** Returns writing to its day, locked or not, and says as what. No ball is issued. */
export const bringBack = (services: IServices, id: number): Promise<IReturn['as']> =>
  writeOnFullDisk(services, async (sql) => {
    const plan = await getPlannedReturn(sql, id);
    if (!plan) throw new DiaryError(WORDING.removed.gone);
    const { as, entry, draft, item } = plan;
    if (as === 'pastLimit') throw new DiaryError(WORDING.removed.returns.pastLimit);
    await deleteRemovedRows(sql, plan.ids);
    await (draft ? saveDrafts(sql, [draft]) : deleteDraftRow(sql, item.date));
    if (entry) {
      await saveNewEntry(sql, entry);
      await rescoreWeeks(sql, entry.weekId);
      await restoreEnvelope(sql, entry.weekId, item);
    }
    return as;
  });

/** Takes wiped text off the list, as the draft into which the editor has put it back is stored. */
export const unlistWiped = (services: IServices, wiped: IDraft): Promise<void> =>
  writeWithJournal(services, async (sql) => {
    const listed = await getWipedText(sql, wiped.date);
    if (listed && isSameWriting(listed, wiped)) await deleteRemovedRows(sql, [listed.id]);
  });
