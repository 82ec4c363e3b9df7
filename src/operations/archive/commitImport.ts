import { uniqBy } from 'es-toolkit/array';

import { createId } from '@/device/crypto';
import { ALL_DATES } from '@/lib/constants/dates';
import {
  applyImportedSettings,
  getBackupState,
  getUnexportedDates,
  type ILastExport,
  saveImportedSettings,
  saveLastExport
} from '@/storage/backupStorage';
import type { TSql } from '@/storage/database';
import { getWholeDiary, type IStoredDiary, saveWholeDiary } from '@/storage/diaryStorage';
import { scrubJournal } from '@/storage/draftJournal';
import type { IDelivery } from '@/storage/weeksStorage';
import type { TArchive } from '@/utils/archive/archiveSchema';
import { getBallsByWeek } from '@/utils/archive/diaryRecords';
import { keepDays } from '@/utils/archive/keepDays';

import { deleteLooseCopies, tidyUp, withRoom } from '../housekeeping';
import { deleteUnusedPhotoFiles } from '../photoStore';
import { rescoreWeeks } from '../rescoreWeeks';
import type { IServices } from '../services';
import { writeWithJournal } from '../writeWithJournal';
import { discardImport, type IStagedImport } from './stageImport';

/** What becomes of the diary that this device has. */
export type TImportChoice = 'replace' | 'keep';

const getDeliveries = ({ weeks }: TArchive): IDelivery[] =>
  weeks.flatMap(({ id, deliveredAt, isOpened }) =>
    deliveredAt ? { id, deliveredAt, isOpened } : []
  );

/** Only a week with a line can have been delivered, and its rank follows from that line. */
const saveSettledDiary = async (sql: TSql, diary: IStoredDiary): Promise<void> => {
  const weeks = getBallsByWeek(diary.entries);
  const deliveries = diary.deliveries.filter(({ id }) => weeks.get(id)?.every(Boolean));
  await saveWholeDiary(sql, { ...diary, deliveries });
  await rescoreWeeks(sql, ...ALL_DATES);
};

const replaceDiary = async (sql: TSql, { archive }: IStagedImport): Promise<void> => {
  await saveSettledDiary(sql, { ...archive, deliveries: getDeliveries(archive) });
  await saveImportedSettings(sql, createId(), archive.settings);
  await saveLastExport(sql, { exportedAt: archive.exportedAt, via: 'import' });
};

const keepDiary = async (sql: TSql, staged: IStagedImport): Promise<void> => {
  const { archive } = staged;
  const present = await getWholeDiary(sql);
  const { lastExport } = await getBackupState(sql);
  const unexported = await getUnexportedDates(sql);
  const { records, archivedDates } = keepDays(archive, present, staged);
  const deliveries = uniqBy([...present.deliveries, ...getDeliveries(archive)], ({ id }) => id);
  await saveSettledDiary(sql, { ...records, deliveries });

  const imported: ILastExport = { exportedAt: archive.exportedAt, via: 'import' };
  const isOlder =
    lastExport && Date.parse(imported.exportedAt) <= Date.parse(lastExport.exportedAt);
  await saveLastExport(
    sql,
    isOlder ? lastExport : imported,
    unexported.filter((date) => !archivedDates.has(date))
  );
};

/** Takes in a staged archive in one transaction. It throws only if nothing has changed. */
export const commitImport = async (
  services: IServices,
  staged: IStagedImport,
  choice: TImportChoice
): Promise<void> => {
  const { database, device } = services;
  const takeIn = choice === 'keep' ? keepDiary : replaceDiary;
  await withRoom(services, () => writeWithJournal(services, (sql) => takeIn(sql, staged))).catch(
    async (error): Promise<never> => {
      await discardImport(services, staged);
      throw error;
    }
  );
  // What a kill or a failure cuts off from here on is done at the next launch.
  scrubJournal();
  await tidyUp(() => database.read(applyImportedSettings));
  await tidyUp(async () => deleteUnusedPhotoFiles(services, await device.photoFiles.list()));
  await deleteLooseCopies(services);
};
