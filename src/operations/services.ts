import type { TDevice } from '@/device/device';
import { type IDatabase, openDatabase } from '@/storage/database';

/** What every operation works with. */
export interface IServices {
  database: IDatabase;
  device: TDevice;
  /** Photo files written since launch. No record may refer to them yet, so the sweep spares them. */
  freshFiles: Set<string>;
  /** Photo files that an Undo could still bring back. Nothing deletes them. */
  fileHolds: Set<Set<string>>;
}

export const openServices = async (device: TDevice): Promise<IServices> => {
  await device.diaryLock.acquire();
  const database = await openDatabase(async () => (await device.photoFiles.list()).length > 0);
  return { database, device, freshFiles: new Set(), fileHolds: new Set() };
};
