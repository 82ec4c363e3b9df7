import { addDays } from '@/utils/dateUtils';

import {
  chooseFromMenu,
  createDays,
  createProse,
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

const openShortDays = async (app, count) => {
  const photos = [{ width: 600, height: 200 }];
  const days = createDays(count, { readMode: 'scroll', photos, body: 'A short day.' });
  await app.launch({ diary: { days }, path: `/read/${days[0].date}` });
  return days;
};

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
  await fingers.drag([100, 300], [100, 560]);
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

test('nothing jumps while a slow browser scrolls up through 60 earlier days', async ({
  app,
  page,
  context
}) => {
  await app.launch({
    diary: { days: createDays(61, { readMode: 'scroll' }) },
    path: `/read/${SUNDAY}`
  });
  await expect(getPhoto(page, '2026-12-04', 0)).toBeAttached();
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 3 });

  const outcome = await page.getByTestId('reader-scroller').evaluate(async (scroller) => {
    const seen = { jumps: [], days: new Set(), mostSharp: 0 };
    scroller.scrollTop -= 100;
    while (scroller.scrollTop > 0) {
      const photos = [...scroller.querySelectorAll('[data-testid^=reader-photo]')];
      // It waits for the days above, as a finger would.
      const drawnFrom = scroller.firstChild.firstChild.getBoundingClientRect().top;
      if (drawnFrom < -2200 || scroller.textContent.includes('begins')) scroller.scrollTop -= 600;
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

  expect(outcome).toMatchObject({ jumps: [], days: 61 });
  expect(outcome.mostSharp).toBeLessThanOrEqual(8);
  await expectHeader(page, 'Oct 7');
  await expect(page.getByText('The diary begins here')).toBeInViewport();
});

test('short days never outrun what is drawn, and the last one can be reached', async ({
  app,
  page
}) => {
  const days = await openShortDays(app, 40);
  await expect(getPhoto(page, days[6].date, 0)).toBeAttached();

  const blankFrames = await page.getByTestId('reader-scroller').evaluate(async (scroller) => {
    const isInView = (photo) => {
      const { top, bottom } = photo.getBoundingClientRect();
      return bottom > 0 && top < innerHeight;
    };
    let blank = 0;
    while (!scroller.textContent.includes('The diary ends here')) {
      scroller.scrollTop += 200;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const isLoaded = scroller.scrollHeight - scroller.scrollTop > 2 * innerHeight;
      const photos = [...scroller.querySelectorAll('[data-testid^=reader-photo]')];
      if (isLoaded && !photos.some(isInView)) blank++;
    }
    return blank;
  });
  expect(blankFrames).toBe(0);

  const last = getPhoto(page, SUNDAY, 0);
  await last.scrollIntoViewIfNeeded();
  await expect(last.getByTestId('picture-full')).toBeVisible();
  await page.getByTestId('reader-scroller').evaluate((scroller) => scroller.scrollBy(0, 5000));
  await expectHeader(page, 'Dec 6 – Dec 12');
});

test('a rush whose last two events come close together still ends on a sharp photo', async ({
  app,
  page
}) => {
  const days = await openShortDays(app, 12);
  const photo = getPhoto(page, days[6].date, 0);
  await expect(photo.getByTestId('picture-thumbnail')).toBeAttached();
  await expect(photo.getByTestId('picture-full')).toHaveCount(0);

  await photo.evaluate((element) => {
    const scroller = element.closest('[data-testid=reader-scroller]');
    addEventListener('scroll', (event) => event.isTrusted && event.stopPropagation(), true);
    scroller.dispatchEvent(new Event('scroll'));
    for (const start = Date.now(); Date.now() - start < 2;) element.scrollIntoView();
    scroller.dispatchEvent(new Event('scroll'));
  });

  await expect(photo.getByTestId('picture-full')).toBeVisible();
});

test('Edit acts on the day whose last lines are read, and saving returns to the same line', async ({
  app,
  page
}) => {
  const body = createProse(15).replaceAll('\n\n', '\n');
  const days = createDays(2, { readMode: 'scroll', body });
  await app.launch({ diary: { days }, path: `/read/${days[0].date}` });
  const getParagraph = (number) =>
    page.getByTestId(`reader-text-${days[0].date}`).getByText(`Paragraph ${number}.`);
  // It ends with a scroll up, which brings the header back.
  const bringToTop = async (number, top) => {
    await getRestingBox(getParagraph(number));
    for (const place of [top - 40, top]) {
      await getParagraph(number).evaluate((text, wanted) => {
        const distance = text.getBoundingClientRect().top - wanted;
        text.closest('[data-testid=reader-scroller]').scrollBy(0, distance);
      }, place);
      await getRestingBox(getParagraph(number));
    }
  };

  await bringToTop(10, 40);
  await chooseFromMenu(page, 'edit');
  await page
    .getByTestId('editor-body')
    .fill(`A new line.\n${body.replace('10. 바람', '10. 구름')}`);
  await page.getByTestId('editor-complete').tap();
  await expect(getParagraph(10)).toContainText('구름');
  await expect.poll(async () => (await getRestingBox(getParagraph(10))).top).toBeCloseTo(40, -1);

  const { height } = await getRestingBox(getParagraph(14));
  await bringToTop(14, 56 + 31 - height);
  await expectHeader(page, 'Dec 5', 'Writing');
  await chooseFromMenu(page, 'edit');
  await expect(page).toHaveURL(`/write/${days[0].date}`);
});

test('the line outlasts text size, rotation, and an edit made from a reader above this one', async ({
  app,
  page
}) => {
  const body = createProse(30);
  await app.launch({
    diary: { days: createDays(20, { readMode: 'scroll', body }) },
    path: `/read/${SUNDAY}?offset=${body.indexOf('Paragraph 12.')}`
  });
  const getParagraph = (number) =>
    page.getByTestId(`reader-text-${SUNDAY}`).getByText(`Paragraph ${number}.`);
  const expectPlace = () =>
    expect(async () => {
      const { top, bottom, width } = await getRestingBox(getParagraph(12));
      expect([top, await getTop(getParagraph(13))]).toEqual([56, bottom]);
      expect(width).toBeLessThan(620);
    }).toPass();
  const tapInFront = (testID) => page.getByTestId(testID).last().tap();

  await expectPlace();
  await tapInFront('reader-menu');
  await tapInFront('reader-size-larger');
  await expect(getParagraph(12)).not.toHaveCSS('font-size', '18px');
  await expectPlace();
  for (const [width, height] of [
    [844, 390],
    [390, 844]
  ]) {
    await page.setViewportSize({ width, height });
    await expectPlace();
  }

  await tapInFront('reader-find');
  await page.getByTestId('find-field').fill('hills');
  await tapInFront(`find-result-${SUNDAY}`);
  await expect(page.getByTestId('reader-menu')).toHaveCount(2);
  await tapInFront('reader-menu');
  await tapInFront('reader-edit');
  await page.getByTestId('editor-body').fill(`A new line.\n${body}`);
  await tapInFront('editor-complete');
  await expect(page.getByTestId('editor-body')).toBeHidden();
  await page.goBack();
  await expect(page.getByTestId('reader-menu')).toHaveCount(1);
  await page.goBack();
  await expect(page.getByTestId('find-field')).toBeHidden();
  await expectPlace();
});

test('after three jumps through Find the way back is as short as after one', async ({
  app,
  page
}) => {
  const days = await openShortDays(app, 4);
  const getDates = () => page.getByTestId('reader-date');
  // An earlier Find lies beneath, with the same field and results.
  const getInFront = (testID) => page.getByTestId(testID).and(page.locator(':not([inert] *)'));

  for (const { date } of days.slice(1)) {
    await getDates().last().tap();
    await getInFront('find-field').fill('short');
    await getInFront(`find-result-${date}`).tap();
    await expect(page).toHaveURL(new RegExp(`/read/${date}`));
    await expect(page.getByTestId('reader-stage')).toHaveCount(0);
    await expect(getDates()).toHaveCount(2);
  }

  await page.getByRole('button', { name: 'Back' }).last().tap();
  await expect(page.getByTestId('find-field')).toHaveValue('short');
  await page.getByTestId('find-close').tap();
  await expect(page).toHaveURL(`/read/${days[0].date}`);
  await expectHeader(page, 'Dec 3');
});

test('rotating upright at the diary’s end keeps the day, however late the browser tells of its scroll', async ({
  app,
  page
}) => {
  const days = createDays(3, { readMode: 'scroll', body: 'A short day.\n'.repeat(7) }).map(
    (day) => ({ ...day, date: addDays(day.date, 31) })
  );
  await page.setViewportSize({ width: 844, height: 390 });
  await app.launch({ at: '2027-01-06T22:00', diary: { days }, path: `/read/${days[2].date}` });
  const scroller = page.getByTestId('reader-scroller');
  const text = page.getByTestId(`reader-text-${days[2].date}`);
  await getRestingBox(text);
  await scroller.evaluate((element) => element.scrollBy(0, 9000));
  await getRestingBox(text);
  await expectHeader(page, 'Jan 6', 'Writing');
  await scroller.evaluate((element) => {
    const delay = (event) => {
      if (!event.isTrusted) return;
      event.stopPropagation();
      setTimeout(() => element.dispatchEvent(new Event('scroll')), 300);
    };
    addEventListener('scroll', delay, true);
  });

  await page.setViewportSize({ width: 390, height: 844 });
  await page.waitForTimeout(1000);

  expect((await getRestingBox(text)).top).toBe(56);
  await expectHeader(page, 'Jan 6', 'Writing');
});

test('a week closes with its line, which leads to the envelope, and long pictures can be read', async ({
  app,
  page,
  fingers
}) => {
  const day = { readMode: 'scroll', body: 'A day.' };
  const long = [
    { width: 3360, height: 720 },
    { width: 540, height: 6000 }
  ];
  const [short, ...week] = createDays(9, day).slice(0, -1);
  const days = [
    short,
    ...week.map((one, index) => ({ ...one, ball: index + 1 })),
    { ...day, date: SUNDAY, photos: long }
  ];
  const draws = [{ weekId: '2026-11-29', winning: [1, 2, 3, 20, 21, 22], winningBonus: 30 }];
  await app.launch({ diary: { days, draws }, path: `/read/${short.date}` });

  await expect(page.getByTestId('reader-close-2026-11-22')).toHaveText(/Nov 22 – Nov 28.*No line/);
  await expect(page.getByTestId('reader-close-2026-11-22').getByTestId('ball')).toHaveCount(1);

  await page.goto('/read/2026-12-05');
  const close = page.getByTestId('reader-close-2026-11-29');
  await expect(close).toContainText(/Draw 1253.*5th prize/);
  await expect(close.getByTestId('ball')).toHaveText(['1', '2', '3', '4', '5', '6', '7']);
  await expect(close.locator('img')).toHaveCount(7);
  await close.tap();
  await expect(page).toHaveURL('/envelope/2026-11-29');

  await page.goto(`/read/${SUNDAY}`);
  const panorama = getPhoto(page, SUNDAY, 0);
  expect(await getRestingBox(panorama)).toMatchObject({ x: 0, width: 1120, height: 240 });
  await fingers.drag([300, 230], [60, 230]);
  expect((await getRestingBox(panorama)).x).toBeLessThan(-200);
  expect(await getRestingBox(getPhoto(page, SUNDAY, 1))).toMatchObject({
    width: 390,
    height: 4333
  });
  await expect(getPhoto(page, SUNDAY, 1).getByTestId('picture-full')).toBeVisible();
});

test('the handle reaches any day in years of entries, takes no scroll beside it, and offers the way back', async ({
  app,
  page,
  fingers
}) => {
  const photos = [{ isMissing: true }];
  await app.launch({
    diary: { days: createDays(1100, { readMode: 'scroll', photos }) },
    path: `/read/${SUNDAY}`
  });
  const handle = page.getByRole('slider', { name: 'Go to a day' });
  const label = page.getByTestId('reader-handle-label');
  const knob = await getRestingBox(handle);

  const { top } = await getRestingBox(getPhoto(page, SUNDAY, 0));
  await fingers.drag([knob.x - 14, knob.y + 18], [knob.x - 14, knob.y + 88]);
  const left = await getRestingBox(getPhoto(page, SUNDAY, 0));
  expect(left.top - top).toBeGreaterThan(40);
  await expect(page.getByTestId('reader-way-back')).toBeHidden();

  const writing = await getRestingBox(page.getByTestId(`reader-text-${SUNDAY}`));
  expect((await getRestingBox(handle.locator('> *'))).x).toBeGreaterThan(writing.right - 24);

  const { x, y } = await getRestingBox(handle);
  await fingers.down([x + 22, y + 22]);
  await fingers.move([[x + 22, 60]], 160);
  await expect(label).toContainText('Dec 3, 2023');
  await fingers.move([[200, 60]], 64);
  await fingers.move([[200, 60 + 5 * 12]], 160);
  await expect(label).toContainText('Dec 8, 2023');
  await fingers.up();

  await expectHeader(page, 'Dec 8, 2023', 'Photo 1 of 1');
  await expect(page.getByRole('heading', { name: 'Friday, Dec 8, 2023' })).toBeInViewport();
  await expect(page).toHaveURL('/read/2023-12-08');

  await page.getByTestId('reader-way-back').tap();
  await expectHeader(page, 'Dec 6');
  expect((await getRestingBox(getPhoto(page, SUNDAY, 0))).top).toBe(left.top);
});
