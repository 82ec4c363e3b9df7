import {
  CENTER,
  createDays,
  createProse,
  deleteDayInView,
  DIARY,
  expectChrome,
  expectHeader,
  expectLanded,
  getPhoto,
  getRestingBox,
  getTop,
  SUNDAY,
  TUESDAY
} from './support/reader';
import { expect, test } from './support/test';

const open = async (app, page, diary = DIARY, date = SUNDAY) => {
  await app.launch({ at: '2027-01-06T12:00', diary, path: `/read/${date}` });
  await expect(page.getByTestId('picture-full').first()).toBeVisible();
  return expectLanded(getPhoto(page, date, 0));
};
const flickOn = (fingers) => fingers.flick([300, 400], [180, 400], 64);
const flickBack = (fingers) => fingers.flick([100, 400], [220, 400], 64);
const getScale = async (photo) => (await getRestingBox(photo)).width / 390;

test('the page follows the finger, turns on a flick or an edge tap, and reads on across days', async ({
  app,
  page,
  fingers
}) => {
  await open(app, page);
  const first = getPhoto(page, SUNDAY, 0);
  await expect(page.getByText('The diary begins here')).toBeVisible();

  await fingers.down([300, 400]);
  await fingers.move([[200, 400]], 160);
  await expect.poll(async () => (await first.boundingBox()).x).toBeLessThan(-85);
  await fingers.rest();
  await fingers.up();
  await expectLanded(first);

  await flickBack(fingers);
  await expectLanded(first);
  await flickOn(fingers);
  await expectHeader(page, 'Dec 6', 'Photo 2 of 3', '7');
  await fingers.tap([370, 300], 2);
  await expectHeader(page, 'Dec 6', 'Writing');
  await expect(page.getByTestId(`reader-text-${SUNDAY}`)).toHaveText(DIARY.days[0].body, {
    useInnerText: true
  });

  // Tuesday is stored as continuous, but reading on never flips the mode.
  await page.getByRole('button', { name: 'Read on to Tuesday, Dec 8' }).tap();
  await expectHeader(page, 'Dec 8', 'Photo 1 of 2', '28');
  await expect(page.getByTestId('reader-mode-swipe')).toBeChecked();
  for (const mode of ['scroll', 'swipe']) await page.getByTestId(`reader-mode-${mode}`).tap();
  await flickOn(fingers);
  await expectHeader(page, 'Dec 8', 'Photo 2 of 2');
  await fingers.tap([30, 300], 2);
  await expectHeader(page, 'Dec 6', 'Writing');

  for (let turn = 0; turn < 7; turn++) await flickOn(fingers);
  await expectHeader(page, 'Jan 4', 'Photo 1 of 1', '41');
  await expect(page.getByText('The diary ends here')).toBeInViewport();
});

test('thirty rapid swipes turn thirty pages, and a page can be caught in flight', async ({
  app,
  page,
  fingers
}) => {
  const days = createDays(20, { body: createProse(3) });
  await open(app, page, { days }, days[0].date);

  for (let turn = 0; turn < 30; turn++) await flickOn(fingers);
  // Two pages for each day, and two weeks' closes.
  const photo = getPhoto(page, days[14].date, 0);
  await expectLanded(photo);
  expect(await page.getByTestId('picture-full').count()).toBeLessThanOrEqual(5);

  await fingers.flickAndCatch([300, 400], [240, 400]);
  const caught = await getRestingBox(photo);
  expect(caught.x).toBeLessThan(-20);
  expect(caught.x).toBeGreaterThan(-400);
  await fingers.move([[360, 400]], 64);
  await fingers.up();
  await expectLanded(photo);
});

test('a pinch zooms around the fingers, and a pan past the edge turns the page', async ({
  app,
  page,
  fingers
}) => {
  const resting = await open(app, page);
  const photo = getPhoto(page, SUNDAY, 0);

  // The fingers also drift sideways, as far as a swipe would.
  await fingers.down([230, 400], [310, 400]);
  await fingers.move(
    [
      [20, 400],
      [260, 400]
    ],
    240
  );
  const pinched = await getRestingBox(photo);
  expect(pinched.width / 390).toBeCloseTo(3, 1);
  expect(Math.abs(pinched.x + 270 * 3 - 140)).toBeLessThan(12);
  expect(Math.abs(pinched.y + (400 - resting.y) * 3 - 400)).toBeLessThan(12);
  await fingers.up();
  await expectChrome(page, false);
  await expectHeader(page, 'Photo 1 of 3');

  // It coasts on after the finger, as far as its edge at most.
  await fingers.flick([100, 400], [200, 400], 64);
  const thrown = await getRestingBox(photo);
  expect(thrown.x).toBeGreaterThan(pinched.x + 140);
  expect(thrown.x).toBeLessThanOrEqual(0.5);
  await expectHeader(page, 'Photo 1 of 3');

  while ((await getRestingBox(photo)).right > 440) await fingers.drag([300, 400], [210, 400], 64);
  await fingers.drag([360, 400], [60, 400]);
  await expectHeader(page, 'Photo 2 of 3');
  await expectChrome(page, true);
  await flickBack(fingers);
  expect((await expectLanded(photo)).width).toBe(390);
});

test('taps zoom and hide the chrome, and pulling down closes the reader', async ({
  app,
  page,
  fingers
}) => {
  await open(app, page);
  const photo = getPhoto(page, SUNDAY, 0);

  // The progress bar must leave the top of the photo alone.
  await fingers.tap([195, 112]);
  await expectChrome(page, false);
  await expect(page.getByText('The cables', { exact: true })).not.toBeInViewport();
  await fingers.tap(CENTER);
  await expectChrome(page, true);

  await fingers.tap([120, 400], 2);
  await expect.poll(() => getScale(photo)).toBeCloseTo(2.5);
  expect((await photo.boundingBox()).x + 120 * 2.5).toBeCloseTo(120, 0);
  await expectChrome(page, false);
  await fingers.tap([120, 400], 2);
  await expect.poll(() => getScale(photo)).toBe(1);
  await expectChrome(page, true);

  const top = await getTop(photo);
  await fingers.drag([195, 300], [195, 360]);
  await expect.poll(() => getTop(photo)).toBe(top);
  await fingers.drag([195, 300], [195, 560]);
  await expect(page.getByTestId('reader-header')).toBeHidden();
  await expect(page).toHaveURL('/');
});

test('the progress bar scrubs through 100 photos, with a thumbnail and ticks', async ({
  app,
  page,
  fingers
}) => {
  await page.addInitScript(
    () => (navigator.vibrate = () => (window.ticks = (window.ticks ?? 0) + 1))
  );
  await open(app, page, {
    days: [{ date: SUNDAY, photos: Array(100).fill({ width: 64, height: 48 }) }]
  });
  const { y } = await page.getByTestId('reader-progress').boundingBox();
  const getPoint = (number) => [16 + (358 * (number - 0.5)) / 101, y + 10];

  await fingers.tap(getPoint(30));
  await expectHeader(page, 'Photo 30 of 100');
  await fingers.down(getPoint(30));
  await fingers.move([getPoint(77)], 240);
  await expect(page.getByTestId('reader-preview')).toHaveText('77 / 100');
  await expect(page.getByTestId('reader-preview').locator('img')).toBeVisible();
  await fingers.up();

  await expectLanded(getPhoto(page, SUNDAY, 76));
  expect(await page.evaluate(() => window.ticks)).toBeGreaterThan(1);
  expect(await page.getByTestId('picture-full').count()).toBeLessThanOrEqual(5);
});

test('a long caption and long writing scroll without fighting the pager, and the place outlasts turning away', async ({
  app,
  page,
  fingers
}) => {
  await open(app, page);
  await flickOn(fingers);
  const photo = getPhoto(page, SUNDAY, 1);
  const resting = await expectLanded(photo);
  const caption = page.getByRole('button', { name: /^A long caption/ });
  expect((await caption.boundingBox()).height).toBeLessThan(4 * 25);

  await caption.tap();
  await expect(caption).toHaveAttribute('aria-expanded', 'true');
  const opened = await getRestingBox(caption);
  expect(await getRestingBox(photo)).toEqual(resting);
  await fingers.drag([195, 750], [195, 600]);
  await expect.poll(() => getTop(caption)).toBeLessThan(opened.top - 100);
  await expectHeader(page, 'Photo 2 of 3');

  for (let turn = 0; turn < 5; turn++) await flickOn(fingers);
  const text = page.getByTestId(`reader-text-${TUESDAY}`);
  const { x, top } = await expectLanded(text);
  await fingers.drag([195, 700], [230, 300]);
  await expect.poll(() => getTop(text)).toBeLessThan(top - 300);
  expect((await getRestingBox(text)).x).toBe(x);

  const read = await getRestingBox(text.getByText('Paragraph 4.'));
  for (let turn = 0; turn < 3; turn++) await flickBack(fingers);
  await expect(text).not.toBeAttached();
  for (let turn = 0; turn < 3; turn++) await flickOn(fingers);
  expect(
    Math.abs((await expectLanded(text.getByText('Paragraph 4.'))).top - read.top)
  ).toBeLessThan(2);
  await flickOn(fingers);
  await expectHeader(page, 'End of the week');
});

test('controls are legible over a zoomed photo, Delete rests on a neighbour, and the last one closes the reader', async ({
  app,
  page,
  fingers
}) => {
  await open(app, page, { days: [DIARY.days[0], DIARY.days[2]] });
  await fingers.pinch(CENTER, 80, 240);
  await expectChrome(page, false);
  await fingers.tap(CENTER);
  await expectChrome(page, true);
  // Light words on a dark veil, whatever the photo and the theme.
  await expect(page.getByTestId('reader-header')).toHaveCSS(
    'background-color',
    'rgba(20, 17, 14, 0.8)'
  );
  await expect(page.getByText('Dec 6, 2026')).toHaveCSS('color', 'rgb(245, 239, 227)');

  await deleteDayInView(page);
  await expectHeader(page, 'Jan 4', 'Photo 1 of 1');
  expect((await expectLanded(getPhoto(page, '2027-01-04', 0))).width).toBe(390);

  await deleteDayInView(page);
  await expect(page).toHaveURL('/');
});

test('a pinch goes on unbroken while the thumbnail sharpens', async ({ app, page, fingers }) => {
  // A slow disk: full-size files get no address until the test lets them.
  await page.addInitScript(() => {
    const released = new Promise((resolve) => (window.releasePhotos = resolve));
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...parts) {
      const isHeld = sessionStorage.isSlow && JSON.stringify(parts[0]).includes('"full"');
      if (isHeld) released.then(() => postMessage.apply(this, parts));
      else postMessage.apply(this, parts);
    };
  });
  await open(app, page);
  const photo = getPhoto(page, SUNDAY, 0);
  await expect(photo.getByTestId('picture-thumbnail')).toBeVisible();
  await page.evaluate(() => (sessionStorage.isSlow = true));
  await page.reload();
  await expect(photo.getByTestId('picture-thumbnail')).toBeVisible();
  await expectLanded(photo);

  await fingers.down([155, 400], [235, 400]);
  await fingers.move(
    [
      [115, 400],
      [275, 400]
    ],
    160
  );
  await expect(photo.getByTestId('picture-full')).toHaveCount(0);
  await page.evaluate(() => window.releasePhotos());
  await expect(photo.getByTestId('picture-full')).toBeVisible();
  await fingers.move(
    [
      [75, 400],
      [315, 400]
    ],
    160
  );
  await fingers.up();

  expect(await getScale(photo)).toBeCloseTo(3, 1);
});
