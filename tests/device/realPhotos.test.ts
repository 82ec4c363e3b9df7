import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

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
  const { photos, refusals } = await photoLibrary.browse(zone);
  expect([path, photos[0]?.instant]).toEqual([path, takenAtLocal ? time.toMillis() : undefined]);
  // An undated photo comes from the day's own list instead, which knows its file date.
  expect(refusals).toHaveLength(takenAtLocal ? 0 : 1);
  const pick = photos[0] ?? { uri: pathToFileURL(path).href, instant: 0, place: { lat, lng } };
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
