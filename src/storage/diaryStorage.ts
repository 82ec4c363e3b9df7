import { ALL_DATES } from '@/lib/constants/dates';
import type { IDiaryRecords } from '@/lib/types/diary/IDiaryRecords';
import type { IDayInWeek } from '@/lib/types/diary/IWrittenDay';
import { flattenEntries } from '@/utils/archive/diaryRecords';
import { getWeekId } from '@/utils/dateUtils';

import type { TSql } from './database';
import { getDraft, getDraftsBetween, saveDrafts } from './draftsStorage';
import { getEntriesBetween, getEntry, getWeekBalls, saveNewEntries } from './entriesStorage';
import { saveNewPhotos } from './photosStorage';
import { getPurchasesBetween, savePurchases } from './purchasesStorage';
import { getRemovedBetween, saveRemoved } from './removedStorage';
import { getDrawResultsBetween, saveDrawResults } from './resultsStorage';
import { getDeliveriesBetween, type IDelivery, saveDeliveries } from './weeksStorage';

export interface IStoredDiary extends IDiaryRecords {
  deliveries: IDelivery[];
}

const TABLES = ['photos', 'entries', 'drafts', 'removed', 'weeks', 'drawResults', 'purchases'];

// Save

/** Puts these records in place of every one that is stored. */
export const saveWholeDiary = async (sql: TSql, diary: IStoredDiary): Promise<void> => {
  await sql.execAsync(TABLES.map((table) => `DELETE FROM ${table};`).join(''));
  await saveNewEntries(sql, diary.entries);
  await saveNewPhotos(sql, diary.photos);
  await saveDrafts(sql, diary.drafts);
  await saveRemoved(sql, diary.removed);
  await saveDeliveries(sql, diary.deliveries);
  await saveDrawResults(sql, diary.drawResults);
  await savePurchases(sql, diary.purchases);
};

// Read

export const getWholeDiary = async (sql: TSql): Promise<IStoredDiary> => ({
  ...flattenEntries(await getEntriesBetween(sql, ...ALL_DATES)),
  drafts: await getDraftsBetween(sql, ...ALL_DATES),
  removed: await getRemovedBetween(sql, ...ALL_DATES),
  deliveries: await getDeliveriesBetween(sql, ...ALL_DATES),
  drawResults: await getDrawResultsBetween(sql, ...ALL_DATES),
  purchases: await getPurchasesBetween(sql, ...ALL_DATES)
});

export const getDayInWeek = async (sql: TSql, date: string): Promise<IDayInWeek> => {
  const [entry, draft, balls] = await Promise.all([
    getEntry(sql, date),
    getDraft(sql, date),
    getWeekBalls(sql, getWeekId(date))
  ]);
  return { entry, draft, balls };
};
