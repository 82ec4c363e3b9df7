import type { TDevice } from '@/device/device';
import { type IDatabase, openDatabase } from '@/storage/database';

/** What every operation works with. */
export interface IServices {
  database: IDatabase;
  device: TDevice;
  /** Photo files written since launch. No record may refer to them yet, so the sweep spares them. */
  freshFiles: Set<string>;
}

export const openServices = async (device: TDevice): Promise<IServices> => {
  await device.diaryLock.acquire();
  return { database: await openDatabase(), device, freshFiles: new Set() };
};
