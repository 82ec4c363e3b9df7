import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { diskCache } from 'expo-image';

import { deleteEntry } from '@/operations/deleteEntry';
import { sweepLeftovers } from '@/operations/launch';
import { saveToJournal } from '@/storage/draftJournal';
import { getDraft } from '@/storage/draftsStorage';

import { createPicture } from '../../scripts/sampleDiary/pictures';
import { createPhoto, openTestServices, seedEntry } from '../support/diary';
import { gallery } from '../support/gallery';
import { phone } from '../support/phone';

const DATE = '2027-01-05';

test('the sweep spares a photo that a kill left in the journal alone', async () => {
  const photo = await createPhoto(await openTestServices());
  saveToJournal({ [DATE]: { date: DATE, body: '', photos: [photo] } });

  const services = await openTestServices();
  await sweepLeftovers(services);

  expect(await services.device.photoFiles.list()).toEqual([photo.fileUri]);
});

test('deleting a day also deletes an edit that a kill left in the journal', async () => {
  const services = await openTestServices();
  const { photos } = await seedEntry(services, DATE);
  saveToJournal({ [DATE]: { date: DATE, body: 'An edit', photos } });

  await deleteEntry(services, DATE);

  expect(await services.database.read((sql) => getDraft(sql, DATE))).toBeNull();
  expect(await services.device.photoFiles.list()).toEqual([]);
});

test('decoding a photo leaves no copy in the image cache', async () => {
  const services = await openTestServices();
  const { photoFiles, photoCropper } = services.device;
  const { fileUri } = await createPhoto(services);

  await photoFiles.getUri(fileUri, 'thumbnail');
  expect([...diskCache]).toEqual([]);
  await photoCropper.getShape(await photoFiles.getUri(fileUri, 'full'));
  expect([...diskCache]).toEqual([]);
});

test("an undated pick is not dated by the picker's copy, and that copy is swept", async () => {
  const services = await openTestServices();
  const path = join(phone.root, 'scan.jpg');
  writeFileSync(path, await createPicture(0, 64, 48));
  gallery.picks.push({ path });

  const picks = await services.device.photoLibrary.browse('Asia/Seoul');
  expect(picks).toEqual({
    photos: [],
    refusals: [expect.stringMatching(/^scan.jpg holds no date/)]
  });
  expect(readdirSync(join(phone.root, 'cache'))).toEqual(['ImagePicker']);

  await sweepLeftovers(services);
  expect(readdirSync(join(phone.root, 'cache'))).toEqual([]);
});
