import { readFileSync, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { WHOLE_PHOTO } from '@/lib/constants/cropping';
import { keepPhoto, openPhoto } from '@/operations/keepPhoto';

import { openTestServices } from '../support/diary';
import { gallery } from '../support/gallery';
import { heldReferences } from '../support/nativeImage';
import { getDistanceFromUpright, REAL_PHOTOS } from '../support/realPhotos';

const near = (degrees) => (degrees === null ? null : expect.closeTo(degrees, 5));

const check = async ({ path, zone, time, takenAtLocal, lat, lng, size, file }) => {
  const services = await openTestServices({ zone });
  const { photoLibrary, photoFiles } = services.device;
  gallery.picks.push({ path });
  const [pick] = (await photoLibrary.browse(zone)).photos;
  const fileDate = Math.floor(statSync(fileURLToPath(pick.uri)).mtimeMs);
  expect([path, pick.instant]).toEqual([path, takenAtLocal ? time.toMillis() : fileDate]);
  expect(pick.place).toEqual({ lat: near(lat), lng: near(lng) });
  // The decoder here is a stand-in, so a few pictures suffice. The browser's test decodes them all.
  if (!/orientation_[26]|cairn/.test(file)) return;

  const photo = await keepPhoto(services, await openPhoto(services, pick), WHOLE_PHOTO);

  const jpeg = readFileSync(fileURLToPath(await photoFiles.getUri(photo.fileUri, 'full')));
  const { width, height, exif } = await sharp(jpeg).metadata();
  if (takenAtLocal) expect(photo.takenAt).toBe(time.toISO());
  expect([photo, { width, height }, exif]).toMatchObject([size, size, undefined]);
  expect(await getDistanceFromUpright(jpeg, path)).toBeLessThan(3);
};

(REAL_PHOTOS.length > 0 ? test : test.skip)(
  'every real photo gives its time and place, and is kept upright (needs SAMPLE_DATA_DIR)',
  async () => {
    for (const row of REAL_PHOTOS) await check(row);
    expect(heldReferences.size).toBe(0);
  }
);
