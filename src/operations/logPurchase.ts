import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { savePurchases } from '@/storage/purchasesStorage';
import { getLocalDate } from '@/utils/dateUtils';

import type { IServices } from './services';

/** Records the purchase of a week that has started, in place of any earlier one. */
export const logPurchase = async (
  { database, device }: IServices,
  purchase: IPurchase
): Promise<void> => {
  if (purchase.weekId > getLocalDate(device.clock.getMoment())) {
    throw new DiaryError(WORDING.purchase.notStarted);
  }
  await database.write((sql) => savePurchases(sql, [purchase]));
};
