import sharp from 'sharp';

import { browseFor, completeDay, keepSelection } from '../scripts/writeDay';
import { getStoredPhotos } from './support/storedPhotos';
import { expect, test } from './support/test';

const createFile = async (name, width, height) => ({
  name,
  mimeType: 'image/png',
  buffer: await sharp({ create: { width, height, channels: 4, background: 'transparent' } })
    .png()
    .withExif({ IFD2: { DateTimeOriginal: '2027:01:06 10:00:00' } })
    .toBuffer()
});

test('long pictures stay legible, in thumbnails too, and are white where they were clear', async ({
  app,
  page
}) => {
  await app.launch({ at: '2027-01-06T21:00', path: '/write/2027-01-06' });
  await page.getByTestId('editor-body').fill('A long day');
  await page.getByTestId('editor-add-photos').tap();
  await browseFor(page, [
    await createFile('screenshot.png', 1080, 12_000),
    await createFile('panorama.png', 7000, 1500)
  ]);
  await expect(page.getByTestId('sheet-confirm')).toContainText('2');
  await keepSelection(page, 2);
  await completeDay(page, '2027-01-06');

  const sizes = [];
  for (const jpeg of (await getStoredPhotos(page)).values()) {
    const { width, height } = await sharp(jpeg).metadata();
    const corner = sharp(jpeg).extract({ left: 0, top: 0, width: 1, height: 1 });
    expect([...(await corner.raw().toBuffer())]).toEqual([255, 255, 255]);
    sizes.push(`${width}×${height}`);
  }
  expect(sizes.sort()).toEqual(['1080×12000', '6720×1440']);
  await expect(
    page.getByTestId('slot-2027-01-06').locator('img[src^="blob:"]').first()
  ).toHaveJSProperty('naturalWidth', 212);
});
