import type { IZipInProgress } from '@/device/archiveFiles/IArchiveFiles';
import { createId } from '@/device/crypto';
import { dayMarker } from '@/device/dayMarker/dayMarker';
import type { TDevice } from '@/device/device';
import { diaryFiles } from '@/device/diaryFiles/diaryFiles';
import { DATABASE_FOLDER, SET_ASIDE_FOLDER } from '@/device/diaryFiles/IDiaryFiles';
import { getJournalChanges } from '@/storage/draftJournal';
import { saveSetting } from '@/storage/settingsStorage';
import { checkSpace, getTotalBytes } from '@/utils/archive/zipLayout';
import { getLocalTime } from '@/utils/dateUtils';

import { forEachBatch, type ITask, throwIfStopped } from './archive/task';
import { tidyUp, withRoom } from './housekeeping';
import { closeDiary } from './launch';

/** The diary that will not open, or those that were set aside earlier. */
export type TDamagedFiles = 'current' | 'setAside';

const addDatabase = async (zip: IZipInProgress): Promise<void> => {
  for (const file of await diaryFiles.getDatabaseFiles()) {
    await zip.addBytes(`${DATABASE_FOLDER}/${file.name}`, new Uint8Array(await file.arrayBuffer()));
  }
  await zip.addBytes('unsaved.json', new TextEncoder().encode(JSON.stringify(getJournalChanges())));
};

/** Zips the files as they are, and hands the zip over. False if the diarist backed out. */
export const saveDamagedFiles = async (
  device: TDevice,
  which: TDamagedFiles,
  task: ITask
): Promise<boolean> => {
  const { archiveFiles, clock, photoFiles } = device;
  task.onProgress({ activity: 'reading' });
  const paths = await (which === 'current' ? photoFiles.list() : diaryFiles.listSetAside());
  const sizes = await archiveFiles.getPhotoSizes(paths);
  const files = paths.map((name, index) => ({ name, fileUri: name, bytes: sizes[index] ?? 0 }));
  const needed = getTotalBytes(files) * archiveFiles.copiesWhileZipping;
  await withRoom({ device }, async () => checkSpace(needed, await archiveFiles.getFreeBytes()));

  const stamp = getLocalTime(clock.getMoment()).toFormat('yyyy-MM-dd-HHmmss');
  const zip = await archiveFiles.create(`lucky-diary-damaged-${stamp}.zip`);
  try {
    if (which === 'current') await addDatabase(zip);
    await forEachBatch(task, 'copying', files, (batch) =>
      zip.addPhotos(batch, async () => undefined)
    );
    await zip.finish((fraction) => task.onProgress({ activity: 'packing', fraction }));
    throwIfStopped(task);
    const [surest = 'share'] = archiveFiles.destinations;
    return await zip.deliver(surest);
  } finally {
    await tidyUp(zip.close);
  }
};

/** Moves the diary's files out of the way, so that the next launch is a first one. */
export const setDiaryAside = async (device: TDevice): Promise<void> => {
  await closeDiary(device);
  await diaryFiles.setAside(`${SET_ASIDE_FOLDER}/${createId()}`);
  dayMarker.set(0);
  saveSetting('disclaimerAccepted', false);
  await tidyUp(device.photoFiles.clearCaches);
};
