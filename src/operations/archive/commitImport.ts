import { uniqBy } from 'es-toolkit/array';

import { createId } from '@/device/crypto';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import {
  applyImportedSettings,
  saveImportedSettings,
  saveLastExport
} from '@/storage/backupStorage';
import type { TSql } from '@/storage/database';
import { getWholeDiary, type IStoredDiary, saveWholeDiary } from '@/storage/diaryStorage';
import type { TArchive } from '@/utils/archive/archiveSchema';
import { getBallsByWeek } from '@/utils/archive/diaryRecords';
import { type IKeptDay, keepDays } from '@/utils/archive/keepDays';
import { getDrawScore } from '@/utils/drawUtils';
import { getPlace } from '@/utils/photoUtils';
import { getIssuedBalls, getSixNumbers } from '@/utils/weekUtils';

import { eraseWithJournal } from '../autosave';
import { deleteLooseCopies, tidyUp, withRoom } from '../housekeeping';
import { deleteUnusedPhotoFiles } from '../photoStore';
import type { IServices } from '../services';
import { discardImport, type IStagedImport } from './stageImport';

/** What becomes of the days that only this device has. */
export type TImportChoice = 'replace' | 'keep';

const getArchivedDiary = (archive: TArchive): IStoredDiary => ({
  ...archive,
  photos: archive.photos.map((photo) => ({
    ...photo,
    ...getPlace(photo.lat ?? undefined, photo.lng ?? undefined)
  })),
  deliveries: archive.weeks.flatMap(({ id, deliveredAt, isOpened }) =>
    deliveredAt ? { id, deliveredAt, isOpened } : []
  )
});

/** Only a week with a line can have been delivered, and its rank follows from that line. */
const settleWeeks = (diary: IStoredDiary): IStoredDiary => {
  const lines = new Map(
    [...getBallsByWeek(diary.entries)]
      .filter(([, balls]) => getIssuedBalls(balls).length === DAYS_IN_WEEK)
      .map(([weekId, balls]) => [weekId, getSixNumbers(balls)])
  );
  return {
    ...diary,
    deliveries: diary.deliveries.filter(({ id }) => lines.has(id)),
    drawResults: diary.drawResults.map((result) => {
      const line = lines.get(result.weekId);
      return { ...result, ...(line && getDrawScore(line, result.winning, result.winningBonus)) };
    })
  };
};

const switchDiary = async (
  sql: TSql,
  { archive, lost }: IStagedImport,
  choice: TImportChoice
): Promise<IKeptDay[]> => {
  let diary = getArchivedDiary(archive);
  let kept: IKeptDay[] = [];
  if (choice === 'keep') {
    const present = await getWholeDiary(sql);
    const merged = keepDays(diary, present, { createId, lost });
    const deliveries = uniqBy([...present.deliveries, ...diary.deliveries], ({ id }) => id);
    diary = { ...merged.records, deliveries };
    kept = merged.kept;
  }
  await saveWholeDiary(sql, settleWeeks(diary));
  await saveImportedSettings(sql, createId(), archive.settings);
  await saveLastExport(
    sql,
    { exportedAt: archive.exportedAt, via: 'import' },
    kept.map(({ date }) => date)
  );
  return kept;
};

/**
 * Switches to a staged archive in one transaction, and returns the days that were kept. It throws
 * only if nothing has changed.
 */
export const commitImport = async (
  services: IServices,
  staged: IStagedImport,
  choice: TImportChoice
): Promise<IKeptDay[]> => {
  const { database, device } = services;
  const kept = await withRoom(services, () =>
    eraseWithJournal(
      services,
      () => true,
      (sql) => switchDiary(sql, staged, choice)
    )
  ).catch(async (error): Promise<never> => {
    await discardImport(services, staged);
    throw error;
  });
  // What a kill or a failure cuts off from here on is done at the next launch.
  await tidyUp(() => database.read(applyImportedSettings));
  await tidyUp(async () => deleteUnusedPhotoFiles(services, await device.photoFiles.list()));
  await deleteLooseCopies(services);
  return kept;
};
