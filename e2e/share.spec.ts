import sharp from 'sharp';

import { mapStyles, saveCard } from '../scripts/saveCards';
import { expect, test } from './support/test';

const AT = '2027-01-12T12:00';
const WEEK = '2027-01-03';
const PLACE = { lat: 37.75, lng: -119.53 };

const createWeek = (sunday = {}) => ({
  days: [3, 4, 5, 6, 7, 8, 9].map((day) => ({ date: `2027-01-0${day}`, ...(day === 3 && sunday) }))
});

const getPixels = (image, width) => sharp(image).resize(width).removeAlpha().raw().toBuffer();
const getDistance = (a, b) =>
  a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;

/** What is wrong with the preview, in the saved image's pixels. */
const findFaults = (page) =>
  page.getByTestId('share-card').evaluate(async (card) => {
    await document.fonts.ready;
    const frame = card.getBoundingClientRect();
    const toPixels = (y) => ((y - frame.top) * 1920) / frame.height;
    const isSolid = (element) =>
      element.matches('img') || getComputedStyle(element).backgroundColor.startsWith('rgb(');
    const isDrawnOver = (text) => {
      const range = new Range();
      range.selectNodeContents(text);
      const [{ left, top, width, height }] = range.getClientRects();
      return [0.1, 0.3, 0.5, 0.7, 0.9].some((across) => {
        const stack = document.elementsFromPoint(left + width * across, top + height / 2);
        return stack.includes(text) && stack.slice(0, stack.indexOf(text)).some(isSolid);
      });
    };
    // A card lets touches through, which would also hide it from `elementsFromPoint`.
    for (const part of card.querySelectorAll('*')) {
      part.style.setProperty('pointer-events', 'auto', 'important');
    }
    const faults = [];
    for (const text of card.querySelectorAll('[dir="auto"]')) {
      if (!text.textContent) continue;
      const { top, bottom, left, right } = text.getBoundingClientRect();
      const words = text.textContent.slice(0, 30);
      if (toPixels(top) < 250 || toPixels(bottom) > 1670) faults.push(`covered: ${words}`);
      if (left < frame.left - 1 || right > frame.right + 1) faults.push(`outside: ${words}`);
      if (text.offsetHeight > text.parentElement.offsetHeight + 1) faults.push(`spills: ${words}`);
      if (text.textContent.length < 30 && text.scrollWidth > text.clientWidth)
        faults.push(`cut: ${words}`);
      if (isDrawnOver(text)) faults.push(`drawn over: ${words}`);
      if (/°|37\.7|119\.5/.test(text.textContent)) faults.push(`place: ${words}`);
    }
    for (const photo of card.querySelectorAll('img[src^="blob:"]')) {
      if (getComputedStyle(photo).objectFit !== 'cover') faults.push('stretched photo');
    }
    return faults;
  });

test('acceptance check 10: all twenty cards save as different 1080×1920 images', async ({
  app,
  page
}) => {
  test.slow();
  const photos = [PLACE, { ...PLACE, width: 300, height: 400 }, PLACE];
  const body = 'We left early. 바람이 좋았다 🌇';
  await app.launch({ at: AT, diary: createWeek({ body, photos }), path: `/share/day/${WEEK}` });
  const cards = await mapStyles(page, saveCard);
  expect(cards).toHaveLength(16);
  await expect(page.getByRole('status')).toHaveText('Image downloaded');

  await page.goto(`/envelope/${WEEK}`);
  await page.getByTestId('envelope-open').tap();
  await page.getByTestId('envelope-share').tap();
  cards.push(...(await mapStyles(page, saveCard)));
  expect(cards).toHaveLength(20);
  expect(cards[0].name).toBe('lucky-diary-2027-01-03-photo.png');

  const seen = [];
  for (const { name, image } of cards) {
    const { width, height, exif, xmp } = await sharp(image).metadata();
    expect({ width, height, exif, xmp }, name).toEqual({ width: 1080, height: 1920 });
    const { isOpaque, channels } = await sharp(await sharp(image).resize(270).toBuffer()).stats();
    expect(isOpaque, name).toBe(true);
    expect(channels[1].stdev, name).toBeGreaterThan(12);

    const pixels = await getPixels(image, 54);
    for (const other of seen) expect(getDistance(pixels, other), name).toBeGreaterThan(5);
    seen.push(pixels);
  }
});

test('the saved image is the preview, at any text size', async ({ app, page }) => {
  const body = 'A long day, told at length. '.repeat(200);
  await app.launch({ at: AT, diary: createWeek({ body }), path: `/share/day/${WEEK}` });
  await page.getByRole('radio', { name: 'Notebook' }).tap();
  const { image } = await saveCard(page);

  await page.getByRole('radio', { name: 'Notebook' }).tap();
  await expect(page.getByRole('status')).toBeHidden();
  const preview = await page.getByTestId('share-card').screenshot();
  const shrink = (png) => sharp(png).resize(54, 96, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  expect(getDistance(await shrink(preview), await shrink(image))).toBeLessThan(5);

  await page.evaluate(() => (document.documentElement.style.fontSize = '32px'));
  expect(
    getDistance(await getPixels((await saveCard(page)).image, 270), await getPixels(image, 270))
  ).toBe(0);
});

test('every card holds the least and the most that a day can have', async ({ app, page }) => {
  const caption = '집으로 가는 길 on the way home 🌇 '.repeat(60);
  const diary = createWeek({
    body: '하루 종일 rain and more rain 🌇 '.repeat(2000).slice(0, 50_000),
    photos: Array(100).fill({ ...PLACE, width: 60, height: 160, caption })
  });
  // A Wednesday in September has the longest names.
  diary.days.unshift({ date: '2026-09-30', body: 'a', photos: [{ width: 800, height: 100 }] });
  await app.launch({ at: AT, diary });

  for (const path of ['day/2026-09-30', `day/${WEEK}`, `week/${WEEK}`]) {
    await page.goto(`/share/${path}`);
    const faults = await mapStyles(page, findFaults);
    expect(faults, path).toEqual(faults.map(() => []));
  }
  await page.getByRole('radio', { name: 'Sunday' }).tap();
  await expect(page.getByTestId('share-card')).toContainText('하루 종일');
  expect(await findFaults(page)).toEqual([]);
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('every card fits, has no English, and spans the day, and a wide cover stays whole', async ({
    app,
    page
  }) => {
    const photos = Array(10).fill({ width: 600, height: 400, caption: '산책' });
    // Its digits are among the widest.
    const day = { date: '2024-10-24', body: '가'.repeat(40), photos };
    const week = createWeek().days.map(({ date }) => ({ date, body: '똠얌꿍을 먹었다.' }));
    const diary = { days: [day, ...week] };
    await app.launch({ at: AT, diary, path: `/share/week/${WEEK}` });
    const card = page.getByTestId('share-card');
    const inspect = async () => {
      await expect(card).not.toContainText(/(?!LUCKY|DIARY|A면)(?<![a-z])[a-z]/i);
      expect(await findFaults(page)).toEqual([]);
    };
    await mapStyles(page, inspect);
    await page.goto(`/share/day/${day.date}`);
    await mapStyles(page, inspect);

    for (const name of ['타임라인', '레코드']) {
      await page.getByRole('radio', { name }).click();
      await expect(card).toContainText(/08:00.*12:48.*18:48/);
    }
    for (const name of ['사진', '잡지']) {
      await page.getByRole('radio', { name, exact: true }).click();
      await expect(card.locator('img')).toBeVisible();
      const cover = await card.locator('img').boundingBox();
      expect(cover.width / cover.height).toBeCloseTo(1.5, 1);
      const writing = await card.getByText(/가가/).boundingBox();
      expect(writing.y).toBeGreaterThanOrEqual(cover.y + cover.height);
    }
    await page.getByRole('radio', { name: '글', exact: true }).click();
    const getSize = (text) => parseFloat(getComputedStyle(text).fontSize);
    expect(await card.getByText(/가가/).evaluate(getSize)).toBeGreaterThan(40);
  });
});

test('very long pictures are saved like any other', async ({ app, page }) => {
  const photos = [
    { width: 1080, height: 12_000 },
    { width: 13_000, height: 1500 }
  ];
  await app.launch({
    at: AT,
    diary: { days: [{ date: WEEK, photos }] },
    path: `/share/day/${WEEK}`
  });
  await page.getByRole('radio', { name: 'Grid' }).tap();
  const { image } = await saveCard(page);

  for (const top of [100, 1300]) {
    const frame = await sharp(image).extract({ left: 0, top, width: 1080, height: 500 }).toBuffer();
    const { channels } = await sharp(frame).stats();
    // Neither the plain grey of an empty frame nor the white behind it.
    expect(Math.max(...channels.slice(0, 3).map(({ stdev }) => stdev))).toBeGreaterThan(0.5);
  }
});

test('writing that is cut ends in an ellipsis in the saved image', async ({ app, page }) => {
  // One word to a line, in white on the plain ground around a panorama.
  const sunday = { body: 'mmmmmmmmmmmm '.repeat(50), photos: [{ width: 800, height: 100 }] };
  await app.launch({ at: AT, diary: createWeek(sunday), path: `/share/day/${WEEK}` });
  const { image } = await saveCard(page);

  const measureLine = async (top) => {
    const strip = await sharp(image).extract({ left: 0, top, width: 1080, height: 66 }).toBuffer();
    return (await sharp(strip).trim().toBuffer({ resolveWithObject: true })).info.width;
  };
  expect((await measureLine(1454)) - (await measureLine(1388))).toBeGreaterThan(25);
});

test('the reader is where it was after a card is shared', async ({ app, page, fingers }) => {
  await app.launch({ at: AT, diary: createWeek({ photos: [{}, {}, {}] }), path: `/read/${WEEK}` });
  await expect(page.getByTestId(`reader-photo-${WEEK}-0`)).toBeInViewport();
  await fingers.flick([330, 400], [60, 400]);
  const second = page.getByTestId(`reader-photo-${WEEK}-1`);
  await expect(second).toBeInViewport({ ratio: 0.99 });

  await page.getByTestId('reader-menu').tap();
  await page.getByTestId('reader-share').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('share-send').tap()
  ]);
  expect(download.suggestedFilename()).toBe(`lucky-diary-${WEEK}-photo.png`);
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByTestId('share-card')).toBeHidden();
  await expect(second).toBeInViewport({ ratio: 0.99 });
});
