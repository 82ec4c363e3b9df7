import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { deleteEntry } from '@/operations/deleteEntry';
import { eraseRemoved } from '@/operations/eraseRemoved';
import { sweepPhotoFiles } from '@/operations/photoStore';
import { saveDrafts } from '@/storage/draftsStorage';

import { createPhoto, openTestServices, seedEntry } from '../support/diary';
import { heldReferences } from '../support/nativeImage';
import { phone } from '../support/phone';

test('a thumbnail rebuilds itself after the cache is emptied, and holds no native memory', async () => {
  const services = await openTestServices();
  const { photoFiles } = services.device;
  const { fileUri } = await createPhoto(services);
  await photoFiles.getUri(fileUri, 'thumbnail');
  rmSync(join(phone.root, 'cache/thumbnails-2'), { recursive: true });
  expect(photoFiles.peekUri(fileUri, 'thumbnail')).toBeUndefined();

  const uris = await Promise.all([1, 2].map(() => photoFiles.getUri(fileUri, 'thumbnail')));

  expect(uris[0]).toBe(uris[1]);
  expect(await sharp(fileURLToPath(uris[0])).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64
  });
  expect(heldReferences.size).toBe(0);
});

test('a missing file has no address, and removing it is no error', async () => {
  const { photoFiles } = (await openTestServices()).device;
  expect(await photoFiles.getUri('photos/gone.jpg', 'thumbnail')).toBeNull();
  expect(await photoFiles.getUri('photos/gone.jpg', 'full')).toBeNull();
  await expect(photoFiles.remove(['photos/gone.jpg'])).resolves.toBeUndefined();
});

test('the sweep spares the files of entries, of drafts and of this run', async () => {
  const earlier = await openTestServices();
  const { photos } = await seedEntry(earlier, '2027-01-04');
  const drafted = await createPhoto(earlier);
  await earlier.database.write((sql) =>
    saveDrafts(sql, [{ date: '2027-01-05', body: '', photos: [drafted] }])
  );
  await createPhoto(earlier);

  const services = await openTestServices();
  const justCropped = await createPhoto(services);
  await sweepPhotoFiles(services);

  expect((await services.device.photoFiles.list()).sort()).toEqual(
    [photos[0], drafted, justCropped].map((photo) => photo.fileUri).sort()
  );
});

test('erasing a day deletes its files and no others', async () => {
  const services = await openTestServices();
  await seedEntry(services, '2027-01-04', { photos: [{}, {}] });
  const kept = await seedEntry(services, '2027-01-05');

  await eraseRemoved(services, [await deleteEntry(services, '2027-01-04')]);

  expect(await services.device.photoFiles.list()).toEqual([kept.photos[0].fileUri]);
});
