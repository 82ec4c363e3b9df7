import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { waitFor } from '@testing-library/react-native';

import { deleteLooseCopies } from '@/operations/housekeeping';
import { recoverShot } from '@/operations/recoverShot';

import { createCapturedPicture } from '../../scripts/sampleDiary/createCapturedPicture';
import { openTestServices } from '../support/diary';
import { gallery } from '../support/gallery';
import { phone } from '../support/phone';
import { listFiles } from '../support/zips';

const DAY = '2027-01-06';

const createFile = (name, bytes) => {
  const path = join(phone.root, name);
  writeFileSync(path, bytes);
  return path;
};
const createShot = async () =>
  createFile('shot.jpg', await createCapturedPicture('2027:01:06 20:58:00', 80, 60));

/** Picks a photo, whose copy stays in the cache, and then opens a camera that never returns. */
const killBehindCamera = async (path) => {
  const services = await openTestServices({ at: `${DAY}T20:58` });
  const { photoLibrary, clock } = services.device;
  await photoLibrary.requestAccess();
  const pick = await createCapturedPicture('2027:01:06 09:00:00', 8, 6);
  gallery.picks.push({ path: createFile('pick.jpg', pick) });
  await photoLibrary.browse('Asia/Seoul');
  gallery.shots.push({ path, isKilled: true });
  void photoLibrary.takePhoto(clock.getMoment);
  await waitFor(() => expect(gallery.shots).toEqual([]), { timeout: 20_000 });
  return services;
};

test('a shot outlives a kill, a sweep and a full disk, and reaches the library once', async () => {
  const path = await createShot();
  const services = await killBehindCamera(path);
  services.device.clock.set('2027-01-07T00:01');

  phone.isDiskFull = true;
  expect(await recoverShot(services)).toBeNull();
  await deleteLooseCopies(services);
  phone.isDiskFull = false;

  expect([await recoverShot(services), await recoverShot(services)]).toEqual([DAY, null]);
  expect(gallery.saved.map(({ bytes }) => bytes)).toEqual([readFileSync(path)]);
  await deleteLooseCopies(services);
  expect(listFiles(join(phone.root, 'cache'))).toEqual([]);
});

test.each([
  [`${DAY}T21:00`, DAY],
  ['2027-01-07T09:00', null]
])('with no shot taken, a launch at %s saves nothing and returns to %s', async (at, date) => {
  const services = await killBehindCamera(createFile('unfilled.jpg', ''));
  services.device.clock.set(at);

  expect(await recoverShot(services)).toBe(date);
  expect(gallery.saved).toEqual([]);
});

test('a camera that has returned leaves nothing to recover', async () => {
  const services = await openTestServices({ at: `${DAY}T20:58` });
  const { photoLibrary, clock } = services.device;
  await photoLibrary.requestAccess();
  gallery.shots.push({ path: await createShot() });
  await photoLibrary.takePhoto(clock.getMoment);

  expect(await recoverShot(services)).toBeNull();
  expect(gallery.saved).toHaveLength(1);
});
