import {
  createDays,
  DIARY,
  expectChrome,
  expectHeader,
  getPhoto,
  getRestingBox,
  getTop,
  SUNDAY,
  TUESDAY
} from './support/reader';
import { expect, test } from './support/test';

test('photos keep their proportions, the header follows the scroll, and a photo opens and closes in place', async ({
  app,
  page,
  fingers
}) => {
  await app.launch({ diary: DIARY, path: `/read/${TUESDAY}` });
  await expect(page.getByTestId('reader-mode-scroll')).toBeChecked();
  const photo = getPhoto(page, TUESDAY, 1);
  await expect(getPhoto(page, SUNDAY, 2)).toBeAttached();
  const start = await getRestingBox(photo);
  expect([start.width, start.height]).toEqual([390, 293]);

  await fingers.drag([150, 700], [150, 400]);
  await expectChrome(page, false);
  await fingers.drag([150, 400], [150, 480]);
  await expectChrome(page, true);

  const { top } = await getRestingBox(photo);
  await photo.tap();
  const zoomed = page.getByTestId('reader-zoom').getByRole('img', { name: /^Photo 2 of 2/ });
  await getRestingBox(zoomed);
  await fingers.pinch([195, 400], 80, 160);
  expect((await getRestingBox(zoomed)).width).toBeCloseTo(780, -1);
  await page.goBack();
  await expect(zoomed).toBeHidden();
  expect(await getTop(photo)).toBe(top);

  await photo.tap();
  await getRestingBox(zoomed);
  await fingers.drag([195, 300], [195, 560]);
  await expect(zoomed).toBeHidden();
  expect(await getTop(photo)).toBe(top);

  await fingers.drag([150, 200], [150, 700]);
  await expectHeader(page, 'Dec 6', '7');
});

test('the map and Share leave the reader where it was', async ({ app, page, fingers }) => {
  await app.launch({ diary: DIARY, path: `/read/${TUESDAY}` });
  const photo = getPhoto(page, TUESDAY, 1);
  await getRestingBox(photo);
  await fingers.drag([150, 700], [150, 400]);
  await fingers.drag([150, 400], [150, 480]);
  const { top } = await getRestingBox(photo);

  for (const screen of ['share', 'map']) {
    await page.getByTestId('reader-menu').tap();
    await page.getByTestId(`reader-${screen}`).tap();
    await expect(page).toHaveURL(new RegExp(`/${screen}/`));
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(photo).toBeVisible();
    expect((await getRestingBox(photo)).top).toBe(top);
  }
});

test('nothing jumps while scrolling up through 200 earlier days', async ({ app, page }) => {
  await app.launch({
    diary: { days: createDays(201, { readMode: 'scroll' }) },
    path: `/read/${SUNDAY}`
  });
  await expect(getPhoto(page, '2026-12-04', 0)).toBeAttached();

  const outcome = await page.getByTestId('reader-scroller').evaluate(async (scroller) => {
    const seen = { jumps: [], days: new Set(), mostSharp: 0 };
    while (scroller.scrollTop > 0 || !scroller.textContent.includes('The diary begins here')) {
      scroller.scrollTop -= 600;
      const photos = [...scroller.querySelectorAll('[data-testid^=reader-photo]')];
      const photo = photos.find((one) => one.getBoundingClientRect().bottom > 0);
      const { top } = photo.getBoundingClientRect();
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const moved = photo.getBoundingClientRect().top - top;
      if (Math.abs(moved) > 0.5) seen.jumps.push(moved);
      photos.forEach((one) => seen.days.add(one.dataset.testid));
      seen.mostSharp = Math.max(
        seen.mostSharp,
        scroller.querySelectorAll('[data-testid=picture-full]').length
      );
    }
    return { ...seen, days: seen.days.size };
  });

  expect(outcome).toMatchObject({ jumps: [], days: 201 });
  expect(outcome.mostSharp).toBeLessThanOrEqual(8);
  await expectHeader(page, 'May 20');
  await expect(page.getByText('The diary begins here')).toBeInViewport();
});

test('a rest draws the pages ahead, and short days never outrun them', async ({ app, page }) => {
  const photos = [{ width: 1200, height: 200 }];
  const days = createDays(60, { readMode: 'scroll', photos, body: 'A short day.' });
  await app.launch({ diary: { days }, path: `/read/${days[0].date}` });
  await expect(getPhoto(page, days[6].date, 0)).toBeAttached();

  const blankFrames = await page.getByTestId('reader-scroller').evaluate(async (scroller) => {
    let blank = 0;
    while (!scroller.textContent.includes('The diary ends here')) {
      scroller.scrollTop += 300;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      if (!scroller.querySelector('[data-testid^=reader-photo]')) blank++;
    }
    return blank;
  });
  expect(blankFrames).toBe(0);

  const last = getPhoto(page, SUNDAY, 0);
  await last.scrollIntoViewIfNeeded();
  await expect(last.getByTestId('picture-full')).toBeVisible();
});

test('the handle reaches any day in years of entries', async ({ app, page, fingers }) => {
  const photos = [{ isMissing: true }];
  await app.launch({
    diary: { days: createDays(1100, { readMode: 'scroll', photos }) },
    path: `/read/${SUNDAY}`
  });
  const label = page.getByTestId('reader-handle-label');
  const { x, y } = await getRestingBox(page.getByTestId('reader-handle'));

  await fingers.down([x + 30, y + 24]);
  await fingers.move([[x + 30, 60]], 160);
  await expect(label).toContainText('Dec 3, 2023');
  await fingers.move([[200, 60]], 64);
  await fingers.move([[200, 60 + 5 * 12]], 160);
  await expect(label).toContainText('Dec 8, 2023');
  await fingers.up();

  await expectHeader(page, 'Dec 8, 2023', 'Photo 1 of 1');
  await expect(page.getByRole('heading', { name: 'Friday, Dec 8' })).toBeInViewport();
  await expect(page).toHaveURL('/read/2023-12-08');
});
