import { ALL_DATES } from '@/lib/constants/dates';
import type { IDiaryRecords } from '@/lib/types/diary/IDiaryRecords';

import type { TSql } from './database';
import { getDraftsBetween, saveDrafts } from './draftsStorage';
import { getEntriesBetween, saveNewEntries } from './entriesStorage';
import { saveNewPhotos } from './photosStorage';
import { getPurchasesBetween, savePurchases } from './purchasesStorage';
import { getDrawResultsBetween, saveDrawResults } from './resultsStorage';
import { getDeliveriesBetween, type IDelivery, saveDeliveries } from './weeksStorage';

export interface IStoredDiary extends IDiaryRecords {
  deliveries: IDelivery[];
}

const TABLES = ['photos', 'entries', 'drafts', 'weeks', 'drawResults', 'purchases'];

// Save

/** Puts these records in place of every one that is stored. */
export const saveWholeDiary = async (sql: TSql, diary: IStoredDiary): Promise<void> => {
  await sql.execAsync(TABLES.map((table) => `DELETE FROM ${table};`).join(''));
  await saveNewEntries(sql, diary.entries);
  await saveNewPhotos(sql, diary.photos);
  await saveDrafts(sql, diary.drafts);
  await saveDeliveries(sql, diary.deliveries);
  await saveDrawResults(sql, diary.drawResults);
  await savePurchases(sql, diary.purchases);
};

// Read

export const getWholeDiary = async (sql: TSql): Promise<IStoredDiary> => {
  const entries = await getEntriesBetween(sql, ...ALL_DATES);
  return {
    entries: entries.map(({ photos: _photos, ...entry }) => entry),
    photos: entries.flatMap(({ id, photos }) => photos.map((photo) => ({ ...photo, entryId: id }))),
    drafts: await getDraftsBetween(sql, ...ALL_DATES),
    deliveries: await getDeliveriesBetween(sql, ...ALL_DATES),
    drawResults: await getDrawResultsBetween(sql, ...ALL_DATES),
    purchases: await getPurchasesBetween(sql, ...ALL_DATES)
  };
};
