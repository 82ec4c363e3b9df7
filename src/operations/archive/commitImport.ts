import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import { type IStoredDiary, saveWholeDiary } from '@/storage/diaryStorage';
import { saveImportedSettings } from '@/storage/importedSettingsStorage';
import type { TArchive } from '@/utils/archive/archiveSchema';
import { getBallsByWeek } from '@/utils/archive/diaryRecords';
import { getDrawScore } from '@/utils/drawUtils';
import { getPlace } from '@/utils/photoUtils';
import { getIssuedBalls, getSixNumbers } from '@/utils/weekUtils';

import { storeJournal } from '../autosave';
import { deleteUnusedPhotoFiles } from '../photoStore';
import type { IServices } from '../services';
import { applyImportedSettings } from './applyImportedSettings';
import { discardImport, type IStagedImport } from './stageImport';
import { tidyUp } from './task';

/** Only a week with a line can have been delivered, and its rank follows from that line. */
const createStoredDiary = (archive: TArchive): IStoredDiary => {
  const lines = new Map(
    [...getBallsByWeek(archive.entries)]
      .filter(([, balls]) => getIssuedBalls(balls).length === DAYS_IN_WEEK)
      .map(([weekId, balls]) => [weekId, getSixNumbers(balls)])
  );
  return {
    ...archive,
    photos: archive.photos.map((photo) => ({
      ...photo,
      ...getPlace(photo.lat ?? undefined, photo.lng ?? undefined)
    })),
    deliveries: archive.weeks.flatMap(({ id, deliveredAt, isOpened }) =>
      deliveredAt && lines.has(id) ? { id, deliveredAt, isOpened } : []
    ),
    drawResults: archive.drawResults.map((result) => {
      const line = lines.get(result.weekId);
      return { ...result, ...(line && getDrawScore(line, result.winning, result.winningBonus)) };
    })
  };
};

/** Switches to a staged archive in one transaction. It throws only if nothing has changed. */
export const commitImport = async (services: IServices, staged: IStagedImport): Promise<void> => {
  const { database, device } = services;
  try {
    // A draft left in the journal would outlast the diary that it belongs to.
    await storeJournal(services);
    await database.write(async (sql) => {
      await saveWholeDiary(sql, createStoredDiary(staged.archive));
      await saveImportedSettings(sql, staged.archive.settings);
    });
  } catch (error) {
    await discardImport(services, staged);
    throw error;
  }
  await applyImportedSettings(database);
  await tidyUp(async () => deleteUnusedPhotoFiles(services, await device.photoFiles.list()));
};
