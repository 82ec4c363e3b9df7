import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sweepLeftovers } from '@/operations/launch';
import { saveToJournal } from '@/storage/draftJournal';

import { createPicture } from '../../scripts/sampleDiary/pictures';
import { createPhoto, openTestServices } from '../support/diary';
import { gallery } from '../support/gallery';
import { phone } from '../support/phone';
import { listFiles } from '../support/zips';

const DATE = '2027-01-05';

test('the sweep spares a photo that a kill left in the journal alone', async () => {
  const photo = await createPhoto(await openTestServices());
  saveToJournal({ [DATE]: { date: DATE, body: '', photos: [photo] } });

  const services = await openTestServices();
  await sweepLeftovers(services);

  expect(await services.device.photoFiles.list()).toEqual([photo.fileUri]);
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
  expect(listFiles(join(phone.root, 'cache'))).toEqual([expect.stringMatching(/^ImagePicker/)]);

  await sweepLeftovers(services);
  expect(listFiles(join(phone.root, 'cache'))).toEqual([]);
});
