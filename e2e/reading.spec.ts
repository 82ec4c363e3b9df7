import {
  CENTER,
  chooseFromMenu,
  createProse,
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

const setMode = async (page, mode) => {
  // Not by touch, since the header may have slipped away.
  await page.getByTestId(`reader-mode-${mode}`).dispatchEvent('click');
  await expect(page.getByTestId(`reader-mode-${mode}`)).toBeChecked();
};

const scrollToParagraph = async (page, number) => {
  const paragraph = page.getByTestId(`reader-text-${TUESDAY}`).getByText(`Paragraph ${number}.`);
  await getRestingBox(paragraph);
  await page
    .getByTestId('reader-scroller')
    .evaluate((scroller, by) => (scroller.scrollTop += by), (await getTop(paragraph)) - 30);
  await expectHeader(page, 'Writing');
  return paragraph;
};

test('switching mode twenty times does not drift, on a photo or in the writing', async ({
  app,
  page,
  fingers
}) => {
  await app.launch({ diary: DIARY, path: `/read/${TUESDAY}` });
  const photo = getPhoto(page, TUESDAY, 1);
  await getRestingBox(photo);
  await fingers.drag([150, 700], [150, 300]);
  await expectHeader(page, 'Photo 2 of 2');

  const switchBackAndForth = async (target) => {
    const { top } = await getRestingBox(target);
    for (let round = 0; round < 10; round++) {
      await setMode(page, 'swipe');
      await expect(target).toBeInViewport();
      await setMode(page, 'scroll');
    }
    expect(Math.abs((await getRestingBox(target)).top - top)).toBeLessThanOrEqual(1);
  };
  await switchBackAndForth(photo);
  await switchBackAndForth(await scrollToParagraph(page, 12));
});

test('the paragraph stays in view through a new size, a new text size, other screens and a restart', async ({
  app,
  page
}) => {
  await app.launch({ diary: DIARY, path: `/read/${TUESDAY}` });
  const paragraph = await scrollToParagraph(page, 12);
  const expectInPlace = () =>
    expect
      .poll(async () => {
        const { top, bottom } = await getRestingBox(paragraph);
        return top < 110 && bottom > 110;
      })
      .toBe(true);

  await page.setViewportSize({ width: 320, height: 640 });
  await expectInPlace();
  await page.evaluate(() => (document.documentElement.style.fontSize = '32px'));
  await expectInPlace();
  await setMode(page, 'swipe');
  await expectInPlace();
  await page.reload();
  await expect(page.getByTestId('reader-mode-swipe')).toBeChecked();
  await expectInPlace();

  await chooseFromMenu(page, 'map');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expectInPlace();

  await chooseFromMenu(page, 'edit');
  await page
    .getByTestId('editor-body')
    .fill(
      `A new opening.\n\n${createProse(3).replaceAll('Paragraph', 'More')}\n\n${createProse(30).replaceAll('blue. \n\nParagraph 13', 'grey. \n\nParagraph 13')}`
    );
  await page.getByTestId('editor-complete').tap();
  await expect(paragraph).toContainText('went grey');
  await expectInPlace();
});

test('only the last day in view is resumed, and not if it was closed at its end', async ({
  app,
  page
}) => {
  await app.launch({ diary: DIARY, path: `/read/${SUNDAY}` });
  const turnOnce = async (name) => {
    await expectHeader(page, 'Photo');
    await page.keyboard.press('ArrowRight');
    await expectHeader(page, name);
  };

  await turnOnce('Photo 2 of 3');
  await page.reload();
  await expectHeader(page, 'Photo 2 of 3');
  await page.goto('/read/2027-01-04');
  await expectHeader(page, 'Jan 4');
  await page.goto(`/read/${SUNDAY}`);
  await expectHeader(page, 'Photo 1 of 3');

  for (const name of ['Photo 2', 'Photo 3', 'Writing']) await turnOnce(name);
  await expect(page.getByText(/^Written at/).first()).toBeInViewport();
  await page.reload();
  await expectHeader(page, 'Writing');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page).toHaveURL('/');
  await page.goto(`/read/${SUNDAY}`);
  await expectHeader(page, 'Photo 1 of 3');
});

test('keys turn and close, and a screen reader hears only the page in view', async ({
  app,
  page
}) => {
  await app.launch({ diary: DIARY, path: `/read/${SUNDAY}` });
  await expect(getPhoto(page, SUNDAY, 2)).toBeAttached();
  await expect(page.getByRole('img', { name: /^Photo/ })).toHaveAccessibleName(
    'Photo 1 of 3, 08:00, The cables'
  );

  for (const [key, name] of [
    ['PageDown', '2'],
    ['ArrowRight', '3'],
    ['PageUp', '2'],
    ['ArrowLeft', '1']
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', `Photo ${name} of 3`);
  }

  await page.getByRole('button', { name: /^37.75° N, 119.53° W/ }).tap();
  await expect(page.getByTestId('map-row')).toHaveCount(1);
  await page.goBack();

  await setMode(page, 'scroll');
  await getRestingBox(getPhoto(page, SUNDAY, 1));
  await page.keyboard.press('PageDown');
  await expectHeader(page, 'Photo 2 of 3');
  await page.getByTestId('reader-menu').dispatchEvent('click');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL('/');
});

test('with reduced motion a page turns without gliding', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch({ diary: DIARY, path: `/read/${SUNDAY}` });
  const next = getPhoto(page, SUNDAY, 1);
  await getRestingBox(next);
  const watcher = await next.evaluateHandle((element) => {
    const places = new Set();
    const watch = () =>
      places.add(element.getBoundingClientRect().x) && requestAnimationFrame(watch);
    watch();
    return places;
  });

  await page.keyboard.press('ArrowRight');
  await expectLanded(next);
  expect(await watcher.evaluate((places) => [...places])).toEqual([406, 0]);
});

test('odd photos, a missing file and 50,000 characters read well at 320 points and 200% text', async ({
  app,
  page
}) => {
  const photos = [
    { width: 600, height: 800, caption: 'A long caption. '.repeat(120), lat: 37.75, lng: -119.53 },
    { width: 2560, height: 300 },
    { width: 240, height: 2560 },
    { width: 8, height: 8 },
    { isMissing: true, caption: 'It was a good one' }
  ];
  const body = `${'가나다라 마바사 '.repeat(5500)}${'x'.repeat(490)}\nThe end!`;
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ diary: { days: [{ date: SUNDAY, body, photos }] }, path: `/read/${SUNDAY}` });
  await page.evaluate(() => (document.documentElement.style.fontSize = '32px'));
  await page.getByRole('button', { name: /^A long caption/ }).tap();

  for (const index of photos.keys()) {
    const { width, height } = await expectLanded(getPhoto(page, SUNDAY, index));
    expect(Math.max(width, height)).toBeGreaterThan(300);
    await expect(getPhoto(page, SUNDAY, index)).toBeInViewport({ ratio: 1 });
    if (index === 4) await expect(page.getByText('This photo’s file is missing')).toBeInViewport();
    if (index === 4) await expect(page.getByText('It was a good one')).toBeInViewport();
    await page.keyboard.press('ArrowRight');
  }
  const text = page.getByTestId(`reader-text-${SUNDAY}`);
  await expectHeader(page, 'Writing');
  await page.goto(`/read/${SUNDAY}?offset=${body.length}`);
  await expect(text.getByText('The end!')).toBeInViewport();
  await expect(text.getByText('The end!')).toHaveCSS('user-select', 'text');
  expect(await text.evaluate((element) => element.scrollWidth)).toBeLessThan(320);
});

test('a long screenshot enlarges from its top, and a double tap on Close leaves only the zoom view', async ({
  app,
  page,
  fingers
}) => {
  const photos = [{ width: 270, height: 3000 }];
  await app.launch({
    diary: { days: [{ date: SUNDAY, photos, readMode: 'scroll' }] },
    path: `/read/${SUNDAY}`
  });
  await getRestingBox(getPhoto(page, SUNDAY, 0));
  await fingers.tap(CENTER);
  const zoom = page.getByTestId('reader-zoom');

  await zoom.getByText('Show whole').tap();
  await zoom.getByText('Enlarge').tap();
  await expect(zoom.getByText('Show whole')).toBeAttached();
  expect(await getRestingBox(getPhoto(zoom, SUNDAY, 0))).toMatchObject({
    top: expect.closeTo(0, 0),
    width: expect.closeTo(390, 0)
  });

  await fingers.tap([195, 500]);
  const close = zoom.getByRole('button', { name: 'Close' });
  await close.tap({ trial: true });
  await fingers.doubleTap([26, 28]);
  await expect(zoom).toBeHidden();
  await page.getByTestId('reader-date').tap();
  await expect(page.getByTestId('find-field')).toBeVisible();
});
