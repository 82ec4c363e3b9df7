import { spareRoom } from '@/device/spareRoom/spareRoom';
import type { TSql } from '@/storage/database';

import { tidyUp, withRoom } from './housekeeping';
import type { IServices } from './services';
import { writeWithJournal } from './writeWithJournal';

/** A transaction that may borrow the spare room, because even moving or erasing a day takes some. */
export const writeOnFullDisk = async <TResult>(
  services: IServices,
  work: (sql: TSql) => Promise<TResult>
): Promise<TResult> => {
  const result = await withRoom(
    services,
    () => writeWithJournal(services, work),
    spareRoom.release
  );
  await tidyUp(spareRoom.setAside);
  return result;
};
