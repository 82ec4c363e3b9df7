import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { device } from '@/device/device';
import { openDiary } from '@/operations/launch';
import { savePhotoFile } from '@/operations/photoStore';
import { saveNewEntries } from '@/storage/entriesStorage';
import { saveEntryPhotos } from '@/storage/photosStorage';
import { getWeekDates, getWeekdayIndex, getWeekId } from '@/utils/dateUtils';

import { createPicture } from '../../scripts/sampleDiary/pictures';
import { createFakeClock } from './fakeClock';
import { phone } from './phone';

/** The phone's own adapters, over the stand-ins, with a fake clock. */
export const createTestDevice = ({ at = undefined, zone = undefined, ...parts } = {}) => ({
  ...device,
  clock: createFakeClock(at, zone),
  ...parts
});

export const openTestServices = (options = {}) => openDiary(createTestDevice(options));

/** A photo record with a real file behind it. */
export const createPhoto = async (services, fields = {}) => {
  const path = join(phone.root, 'cache', `${randomUUID()}.jpg`);
  writeFileSync(path, await createPicture(0, 64, 48));
  return {
    id: randomUUID(),
    fileUri: await savePhotoFile(services, pathToFileURL(path).href),
    takenAt: '2027-01-06T12:00:00.000+09:00',
    caption: '',
    lat: null,
    lng: null,
    isCover: true,
    cropRect: { x: 0, y: 0, w: 1, h: 1 },
    width: 64,
    height: 48,
    ...fields
  };
};

/** Stores a finished day directly, whatever the date. `photos` holds each one's own fields. */
export const seedEntry = async (services, date, { photos = [{}], ...fields } = {}) => {
  const stamp = `${date}T12:00:00.000Z`;
  const entry = {
    id: randomUUID(),
    date,
    weekId: getWeekId(date),
    body: `Written on ${date}`,
    ball: getWeekdayIndex(date) + 1,
    ballIndex: getWeekdayIndex(date),
    readMode: 'swipe',
    writtenAt: stamp,
    createdAt: stamp,
    updatedAt: stamp,
    ...fields
  };
  const stored = [];
  for (const [index, photo] of photos.entries()) {
    const takenAt = `${date}T10:${String(index % 60).padStart(2, '0')}:00.000+09:00`;
    stored.push(await createPhoto(services, { takenAt, isCover: index === 0, ...photo }));
  }
  await services.database.write(async (sql) => {
    await saveNewEntries(sql, [entry]);
    await saveEntryPhotos(sql, entry.id, stored);
  });
  return { ...entry, photos: stored };
};

/** One entry for each ball, from Sunday. Null leaves a day out. */
export const seedWeek = async (services, weekId, balls) => {
  for (const [index, date] of getWeekDates(weekId).entries()) {
    if (balls[index]) await seedEntry(services, date, { ball: balls[index] });
  }
};
