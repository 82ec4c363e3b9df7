import sharp from 'sharp';

import { browseFor, keepSelection } from '../scripts/writeDay';
import { formatPlace } from '../src/utils/formatUtils';
import { getDistanceFromUpright, REAL_PHOTOS } from '../tests/support/realPhotos';
import { getStoredPhotos } from './support/storedPhotos';
import { expect, test } from './support/test';

const getDistinct = (values) => [...new Set(values)];

const isKeptCopy = async (jpeg, { path, size }) => {
  const { width, height } = await sharp(jpeg).metadata();
  return (
    width === size.width && height === size.height && (await getDistanceFromUpright(jpeg, path)) < 3
  );
};

const checkDay = async (page, rows) => {
  await page.getByTestId('editor-add-photos').tap();
  await browseFor(
    page,
    rows.map((row) => row.path)
  );
  if (rows[0].isHeic) {
    await expect(page.getByRole('alert')).toContainText('cannot open HEIC');
    return;
  }
  await expect(page.getByTestId('sheet-confirm')).toHaveText(`Add ${rows.length}`);
  await keepSelection(page, rows.length);

  for (const [index, { time, lat, lng }] of rows.entries()) {
    const card = page.getByTestId('editor-photo').nth(index);
    await expect(card).toContainText(time.toFormat('HH:mm'));
    if (lat === null) await expect(card).not.toContainText('°');
    else await expect(card).toContainText(formatPlace(lat, lng));
  }
};

if (REAL_PHOTOS.length === 0) test.skip('real photos need SAMPLE_DATA_DIR', () => undefined);

for (const zone of getDistinct(REAL_PHOTOS.map((row) => row.zone))) {
  test.describe(zone, () => {
    test.use({ timezoneId: zone });

    test('real photos give their day, time, place and upright picture', async ({ app, page }) => {
      test.slow();
      const rows = REAL_PHOTOS.filter((row) => row.zone === zone).sort((a, b) => a.time - b.time);
      for (const [index, date] of getDistinct(rows.map((row) => row.time.toISODate())).entries()) {
        await app.setTime(`${date}T22:00`);
        const path = `/write/${date}`;
        await (index === 0 ? app.launch({ path }) : page.goto(path));
        await checkDay(
          page,
          rows.filter((row) => row.time.toISODate() === date)
        );
      }

      const unmatched = rows.filter((row) => !row.isHeic);
      if (unmatched.length === 0) return;
      for (const jpeg of (await getStoredPhotos(page)).values()) {
        const matches = await Promise.all(unmatched.map((row) => isKeptCopy(jpeg, row)));
        expect(matches).toContain(true);
        unmatched.splice(matches.indexOf(true), 1);
      }
      expect(unmatched).toEqual([]);
    });
  });
}
