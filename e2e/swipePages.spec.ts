import {
  chooseFromMenu,
  createDays,
  DIARY,
  expectHeader,
  expectLanded,
  getPhoto,
  getRestingBox,
  getTop,
  SUNDAY,
  TUESDAY
} from './support/reader';
import { expect, test } from './support/test';

const SIDEWAYS = { width: 844, height: 390 };

test('one-page days and the week’s close turn at either edge, and the close is pulled down', async ({
  app,
  page,
  fingers
}) => {
  const days = createDays(8, {
    body: 'A quiet day. We walked to the river, and ate on the way back.'
  });
  await app.launch({ diary: { days }, path: `/read/${days[6].date}` });
  const close = page.getByTestId(`reader-close-${days[0].date}`);
  const tapEdge = async (x, across) => {
    const { y, height } = await expectLanded(across);
    await fingers.tap([x, y + height / 2]);
  };

  await tapEdge(350, page.getByTestId(`reader-text-${days[6].date}`));
  await expectHeader(page, 'End of the week');
  await expect(page.getByTestId('reader-progress').locator('svg')).toHaveCount(0);
  await tapEdge(350, close);
  await expectHeader(page, 'Dec 6', 'Photo 1 of 1');
  await tapEdge(40, page.getByTestId(`reader-text-${SUNDAY}`));
  await tapEdge(40, close);
  await expectHeader(page, 'Dec 5', 'Photo 1 of 1');

  await page.keyboard.press('ArrowRight');
  const { y } = await expectLanded(close);
  await fingers.drag([195, y + 20], [195, y + 280]);
  await expect(page).toHaveURL('/');
});

test('a long caption keeps its sentence at a new text size', async ({ app, page, fingers }) => {
  const caption = Array.from({ length: 80 }, (_, index) => `This is sentence ${index}.`).join(' ');
  await app.launch({
    diary: { days: [{ date: SUNDAY, photos: [{ caption }, {}] }] },
    path: `/read/${SUNDAY}`
  });
  const text = page.getByTestId('reader-caption');
  await text.tap();
  const top = (await getRestingBox(text)).top;
  await fingers.drag([195, top + 280], [195, top - 120]);
  const getSharePassed = async () => {
    const box = await getRestingBox(text);
    return ((await getTop(text.locator('../..'))) - box.top) / box.height;
  };
  const before = await getSharePassed();
  expect(before).toBeGreaterThan(0.2);

  await chooseFromMenu(page, 'size-larger');
  for (const size of ['larger', 'larger', 'smaller', 'smaller', 'smaller', 'smaller']) {
    await page.getByTestId(`reader-size-${size}`).tap();
    expect(Math.abs((await getSharePassed()) - before)).toBeLessThan(1 / 80);
  }
});

test('sideways, the writing starts high, and a tap beside the menu closes it', async ({
  app,
  page,
  fingers
}) => {
  await page.setViewportSize(SIDEWAYS);
  await app.launch({ diary: DIARY, path: `/read/${TUESDAY}?offset=0` });
  await page.getByTestId('reader-mode-swipe').tap();
  const first = page.getByTestId('reader-writing').getByText('Paragraph 0.');
  expect((await getRestingBox(first)).top).toBeLessThan(SIDEWAYS.height / 5);

  await page.getByTestId('reader-menu').tap();
  await getRestingBox(page.getByTestId('reader-find'));
  await fingers.tap([60, 250]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tall screenshot opens at the tapped part, and keeps it as the phone rotates', async ({
  app,
  page,
  fingers
}) => {
  const days = [{ date: SUNDAY, photos: [{ width: 270, height: 3000 }], readMode: 'scroll' }];
  await app.launch({ diary: { days }, path: `/read/${SUNDAY}` });
  await getRestingBox(getPhoto(page, SUNDAY, 0));
  await page.getByTestId('reader-scroller').evaluate((scroller) => (scroller.scrollTop += 2000));
  const getPart = async (photo, y) => {
    const { top, height } = await getRestingBox(photo);
    return (y - top) / height;
  };
  const tapped = await getPart(getPhoto(page, SUNDAY, 0), 500);

  await fingers.tap([195, 500]);
  const zoomed = getPhoto(page.getByTestId('reader-zoom'), SUNDAY, 0);
  expect(await getPart(zoomed, 422)).toBeCloseTo(tapped);
  expect((await zoomed.boundingBox()).width).toBeCloseTo(390, 0);

  await page.setViewportSize(SIDEWAYS);
  await expect.poll(async () => (await zoomed.boundingBox()).width).toBeCloseTo(844, 0);
  expect(await getPart(zoomed, 195)).toBeCloseTo(tapped);
});
