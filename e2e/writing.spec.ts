import sharp from 'sharp';

import { createCapturedPicture } from '../scripts/sampleDiary/createCapturedPicture';
import { addPhotos, browseFor, completeDay, writeDay } from '../scripts/writeDay';
import { getPoint } from './support/getPoint';
import { getStoredPhotos } from './support/storedPhotos';
import { expect, test } from './support/test';

const MONDAY = '2027-01-04';
const WEDNESDAY = '2027-01-06';
const WRITING = { at: '2027-01-06T21:00', path: `/write/${WEDNESDAY}` };

const getSlotBall = (page, date) => page.getByTestId(`slot-${date}`).getByTestId('ball');

const asJpeg = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });

test('acceptance check 2 and acceptance check 3: Wednesday and a backfilled Monday get different balls', async ({
  app,
  page
}) => {
  await app.launch({ at: '2027-01-06T21:00' });

  const wednesday = await writeDay(page, WEDNESDAY, { body: 'The same words' });
  expect(wednesday).toBeGreaterThanOrEqual(1);
  expect(wednesday).toBeLessThanOrEqual(45);

  await expect(page.getByTestId(`slot-${MONDAY}`)).toHaveAccessibleName(/backfillable$/);
  const monday = await writeDay(page, MONDAY, { body: 'The same words' });
  expect(monday).not.toBe(wednesday);

  await page.reload();
  await expect(getSlotBall(page, MONDAY)).toHaveText(String(monday));
  await expect(getSlotBall(page, WEDNESDAY)).toHaveText(String(wednesday));
});

test('acceptance check 9: removing the starred photo makes the earliest the cover', async ({
  app,
  page
}) => {
  await app.launch(WRITING);
  await addPhotos(page, 3);
  const stars = page.getByTestId('editor-cover');
  await stars.nth(1).tap();
  await expect(stars.nth(1)).toBeChecked();
  await expect(stars.first()).not.toBeChecked();

  await page.getByTestId('editor-remove').nth(1).tap();

  await expect(stars).toHaveCount(2);
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/photo 1, 08:/);
});

test('composed text and a caption survive Back and a reload right after the last key', async ({
  app,
  page,
  context
}) => {
  await app.launch(WRITING);
  const body = page.getByTestId('editor-body');
  const slot = page.getByTestId(`slot-${WEDNESDAY}`);
  await addPhotos(page);
  await page.getByTestId('editor-caption').fill('저녁상');
  await body.fill('오늘 저녁을 먹었다');
  await body.evaluate((field) => field.setSelectionRange(3, 3));
  const keyboard = await context.newCDPSession(page);
  const compose = async (...steps) => {
    for (const text of steps) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
      // The draft is saved and the editor drawn again in the middle of the syllable.
      await expect
        .poll(() => page.evaluate(() => localStorage['draftJournal\\journal'] ?? '[]'), {
          intervals: [50]
        })
        .toBe('[]');
    }
    await keyboard.send('Input.insertText', { text: steps.at(-1) });
  };
  await compose('마', '맛');
  await compose('있');
  await compose('는');
  await page.keyboard.type(' ');
  await page.reload();
  await expect(body).toHaveValue('오늘 맛있는 저녁을 먹었다');

  await body.fill('Changed before Back');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(slot).toHaveAccessibleName(/Draft, empty$/);
  await slot.tap();
  await expect(body).toHaveValue('Changed before Back');
  await expect(page.getByTestId('editor-caption')).toHaveValue('저녁상');
  await expect(page.getByTestId('editor-photo').locator('img').last()).toBeVisible();
});

test('a day begun at 23:59 is still that day at 00:01, unless Saturday has come', async ({
  app,
  page,
  context
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch({ at: '2027-01-05T23:59', path: '/write/2027-01-05' });
  await page.getByTestId('editor-body').fill('Tuesday, just');
  await addPhotos(page);
  await app.setTime('2027-01-06T00:01');
  await page.getByTestId('editor-complete').evaluate((button) => [1, 2].map(() => button.click()));
  await expect(page.getByRole('heading', { name: 'This Week' })).toBeVisible();
  await expect(page.getByTestId('slot-2027-01-05')).toHaveAccessibleName(/just, ball \d+$/);
  await expect(page.getByTestId(/^slot-/).getByTestId('ball')).toHaveCount(1);

  await app.setTime('2027-01-08T23:50');
  await page.goto('/write/2027-01-08');
  await page.getByTestId('editor-body').fill('Friday, too late');
  await expect(page.getByRole('alert')).toContainText('locks at midnight');
  await app.setTime('2027-01-09T00:01');
  await expect(page.getByText('Friday is locked')).toBeVisible();
  await expect(page.getByTestId('editor-complete')).toHaveCount(0);
  await expect(page.getByTestId('editor-body')).not.toBeEditable();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByTestId('editor-copy').tap();
  await expect(page.getByTestId('editor-copy')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Friday, too late');

  await page.getByTestId('editor-move').tap();
  await page.getByTestId('move-to-2027-01-09').tap();
  await expect(page.getByRole('heading', { name: 'Saturday, Jan 9' })).toBeVisible();
  await expect(page.getByTestId('editor-body')).toHaveValue('Friday, too late');
});

test('bad picks are refused by name, and a drag and a pinch choose what is kept', async ({
  app,
  page,
  fingers
}) => {
  // Red on the left and blue on the right.
  const halves = await sharp(Buffer.from([255, 0, 0, 0, 0, 255]), {
    raw: { width: 2, height: 1, channels: 3 }
  })
    .resize(1600, 800, { kernel: 'nearest' })
    .withExif({ IFD2: { DateTimeOriginal: '2027:01:06 14:02:00' } })
    .jpeg()
    .toBuffer();
  await app.launch(WRITING);
  await page.getByTestId('editor-add-photos').tap();
  await browseFor(page, [
    asJpeg('notes.jpg', Buffer.from('not a picture')),
    asJpeg('old.jpg', await createCapturedPicture('2026:12:25 10:00:00', 40, 30)),
    asJpeg('halves.jpg', halves)
  ]);
  await expect(page.getByRole('alert')).toContainText('notes.jpg is not a picture');
  await expect(page.getByRole('alert')).toContainText('old.jpg is from Dec 25, 2026');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(/14:02/);
  await page.getByTestId('sheet-confirm').tap();

  await page.getByRole('radio', { name: '1:1' }).tap();
  const picture = page.getByTestId('crop-area').locator('img');
  await expect.poll(async () => (await picture.boundingBox()).height).toBeCloseTo(358, 0);
  await fingers.pinch([195, 400], 100, 240);
  const zoomed = await picture.boundingBox();
  expect(Math.abs(zoomed.x + zoomed.width / 2 - 195)).toBeLessThan(25);
  await fingers.drag([370, 400], [20, 400]);
  const shown = await picture.boundingBox();
  await page.getByTestId('crop-confirm').tap();
  await page.getByTestId('editor-body').fill('Cropped');
  await completeDay(page, WEDNESDAY);

  const [jpeg] = (await getStoredPhotos(page)).values();
  const { width, height } = await sharp(jpeg).metadata();
  const [red, , blue] = (await sharp(jpeg).stats()).channels;
  expect(width).toBe(height);
  expect(width).toBeLessThan(600);
  expect(Math.abs(width - (800 * 358) / shown.height)).toBeLessThan(2);
  expect([red.max < 40, blue.min > 215]).toEqual([true, true]);
});

test('the second half of a double tap skips no crop, removes no photo and issues no ball', async ({
  app,
  page,
  fingers
}) => {
  const doubleTap = async (testID, across) =>
    fingers.doubleTap(await getPoint(page.getByTestId(testID).first(), across));
  const photos = page.getByTestId('editor-photo');
  await app.launch(WRITING);
  await page.getByTestId('editor-body').fill('Half a sen');
  await page.getByTestId('editor-add-photos').tap();
  const cells = [];
  for (const index of [0, 1, 2])
    cells.push(await getPoint(page.getByTestId('sheet-photo').nth(index)));
  // Choosing is meant to be quick: on, off and on again all count.
  await fingers.tap(cells[0], 3);
  for (const cell of cells.slice(1)) await fingers.tap(cell);
  await expect(page.getByTestId('sheet-confirm')).toHaveText('Add 3');

  await doubleTap('sheet-confirm');
  for (const position of [1, 2, 3]) {
    await getPoint(page.getByTestId('crop-whole'));
    await expect(page.getByText(`${position} of 3`)).toBeVisible();
    await doubleTap('crop-whole', 0.75);
    await expect(photos).toHaveCount(position);
  }
  await getPoint(page.getByTestId('editor-complete'), 0.6);
  await expect(page.getByText('Draft saved')).toBeVisible();

  await doubleTap('editor-remove');
  await getPoint(page.getByTestId('editor-remove').first());
  await expect(photos).toHaveCount(2);

  await page.getByTestId('editor-view').first().tap();
  await expect(page.getByTestId('editor-whole').locator('img')).toBeVisible();
  await fingers.doubleTap(await getPoint(page.getByRole('button', { name: 'Close' })));
  await expect(page.getByTestId('editor-whole')).toHaveCount(0);

  // The ball reaches its place only if its arrival was not skipped.
  const placed = page.getByTestId('arrival-line').getByTestId('ball').waitFor();
  await doubleTap('editor-complete');
  await placed;
});

test('Complete, which lies under the cropper’s Done, is shielded for a second once uncovered', async ({
  app,
  page
}) => {
  await app.launch(WRITING);
  await page.getByTestId('editor-body').fill('Half a sen');
  await page.getByTestId('editor-add-photos').tap();
  await page.getByTestId('sheet-photo').first().tap();
  await page.getByTestId('sheet-confirm').tap();
  await getPoint(page.getByTestId('crop-confirm'));

  // Timed in the page, where a busy machine can only lengthen it.
  const shieldedFor = page.evaluate(
    () =>
      new Promise((resolve) => {
        const has = (testID) => document.querySelector(`[data-testid="${testID}"]`);
        let uncoveredAt;
        new MutationObserver(() => {
          if (has('crop-confirm')) return;
          if (uncoveredAt && !has('tap-shield')) resolve(performance.now() - uncoveredAt);
          uncoveredAt ??= performance.now();
        }).observe(document.body, { childList: true, subtree: true });
      })
  );
  await page.getByTestId('crop-confirm').tap();

  expect(await shieldedFor).toBeGreaterThan(900);
});

test('with a shot and three samples, nine taps make the entry, and no photo is added twice', async ({
  app,
  page
}) => {
  const shot = asJpeg('shot.jpg', await createCapturedPicture('2027:01:06 20:58:00', 80, 60));
  await app.launch(WRITING);
  await page.getByTestId('editor-add-photos').tap();
  const [camera] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('sheet-camera').tap()
  ]);
  await camera.setFiles(shot);
  await expect(page.getByText('1 of 1')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  const photo = page.getByTestId('sheet-photo');
  await page.getByTestId(`slot-${WEDNESDAY}`).tap();
  await page.getByTestId('editor-body').fill('Four photos');
  const taps = [
    page.getByTestId('editor-add-photos'),
    ...[0, 1, 2, 3].map((index) => photo.nth(index)),
    ...['sheet-confirm', 'crop-all', 'editor-complete'].map((id) => page.getByTestId(id))
  ];
  for (const control of taps) await control.tap();
  await expect(getSlotBall(page, WEDNESDAY)).toHaveCount(1);

  await page.goto(WRITING.path);
  await expect(page.getByTestId('editor-photo')).toHaveCount(4);
  await page.getByTestId('editor-add-photos').tap();
  await browseFor(page, [shot]);
  await expect(page.getByRole('alert')).toHaveText('shot.jpg is in this entry already.');
  await expect(photo).toHaveText(Array(3).fill(/Added/));
  await expect(page.getByTestId('sheet-confirm')).toBeDisabled();
});

test('the sheet draws only a screenful of a busy day, also while it slides up', async ({
  app,
  page
}) => {
  const picture = await createCapturedPicture('2027:01:06 09:00:00', 8, 6);
  const files = Array.from({ length: 90 }, (_, index) => asJpeg(`${index}.jpg`, picture));
  await app.launch(WRITING);
  await page.getByTestId('editor-add-photos').tap();
  await browseFor(page, files);
  await expect(page.getByTestId('sheet-confirm')).toHaveText('Add 90');
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByTestId('sheet-confirm')).toHaveCount(0);

  const counts = await page.evaluateHandle(() => {
    const seen = [];
    new MutationObserver(() =>
      seen.push(document.querySelectorAll('[data-testid=sheet-photo]').length)
    ).observe(document.body, { childList: true, subtree: true });
    return seen;
  });
  await page.getByTestId('editor-add-photos').tap();
  await page.getByTestId('sheet-photo').first().tap();

  expect(Math.max(...(await counts.jsonValue()))).toBeLessThan(60);
});

test.describe('with a mouse and a keyboard', () => {
  test.use({ viewport: { width: 1280, height: 720 }, hasTouch: false, isMobile: false });

  test('a double click leaves the caret in the page, and Space chooses a photo', async ({
    app,
    page
  }) => {
    await app.launch({ at: WRITING.at });
    const body = page.getByTestId('editor-body');
    await page.getByTestId(`slot-${WEDNESDAY}`).dblclick({ delay: 80 });
    await expect(body).toBeFocused();

    await page.getByTestId('editor-add-photos').click();
    const photo = page.getByTestId('sheet-photo').first();
    await photo.press('Space');
    await expect(photo).toBeChecked();
  });
});
