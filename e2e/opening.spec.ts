import { createProse, expectHeader, expectLanded, getPhoto, getRestingBox } from './support/reader';
import { expect, test } from './support/test';

const [SUNDAY, MONDAY] = ['2027-01-03', '2027-01-04'];
const STAGE = '[data-testid=reader-stage]';
const caption = `${'걷고 또 걸었다.\n'.repeat(40)}드디어 백운대`;
const LAUNCH = {
  at: '2027-01-06T12:00',
  diary: {
    days: [
      { date: SUNDAY, photos: [{}, { caption }] },
      { date: MONDAY, photos: [{}], readMode: 'scroll' }
    ]
  }
};

/** Where an element was drawn and how opaque, at each change, from its coming until its going. */
const follow = async (page, followed, work) => {
  const watcher = await page.evaluateHandle((selector) => {
    const steps = [];
    const getOpacity = (element) =>
      element ? getComputedStyle(element).opacity * getOpacity(element.parentElement) : 1;
    const gone = new Promise((resolve) => {
      const observer = new MutationObserver(() => {
        const element = document.querySelector(selector);
        if (!element) return steps.length > 0 && (observer.disconnect(), resolve(steps));
        const { x, y, width, height } = element.getBoundingClientRect();
        const behind = document.querySelector('[data-testid^=reader-photo] img');
        steps.push({
          x,
          y,
          width,
          height,
          opacity: getOpacity(element),
          isBacked: !!behind && getOpacity(behind) === 1
        });
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    });
    return { gone };
  }, followed);
  await work();
  return watcher.evaluate(({ gone }) => gone);
};

const getDistance = (one, other) =>
  Math.hypot(
    one.x - other.x + (one.width - other.width) / 2,
    one.y - other.y + (one.height - other.height) / 2
  );

const expectGrowth = async (page, link, photo) => {
  const thumbnail = await getRestingBox(link.locator('img'));
  const all = await follow(page, STAGE, () => link.tap());
  const steps = all
    .slice(all.findIndex(({ opacity }) => opacity === 1))
    .filter(({ width }) => width > 0);
  const landed = await expectLanded(photo);

  expect(getDistance(steps[0], thumbnail)).toBeLessThan(25);
  expect(steps[0].width).toBeLessThan(100);
  expect(getDistance(steps.at(-1), landed)).toBeLessThan(2);
  expect(steps.at(-1).width).toBeCloseTo(landed.width, 0);
  expect(steps.filter(({ opacity, isBacked }) => opacity < 1 && !isBacked)).toEqual([]);
};

const expectReturn = async (page, fingers, photoId, link) => {
  const steps = await follow(page, `[data-testid=reader-photo-${photoId}]`, () =>
    fingers.drag([195, 300], [195, 560])
  );
  expect(getDistance(steps.at(-1), await link.locator('img').boundingBox())).toBeLessThan(2);
  expect(steps.at(-1).width).toBeLessThan(100);
};

test('a picture grows from its thumbnail to its place in either mode, and is pulled back to that of the day in view', async ({
  app,
  page,
  fingers
}) => {
  await app.launch(LAUNCH);
  const getRow = (date) => page.getByTestId(`slot-${date}`);

  await expectGrowth(page, getRow(MONDAY), getPhoto(page, MONDAY, 0));
  await page.getByRole('button', { name: 'Back' }).tap();
  await expectGrowth(page, getRow(SUNDAY), getPhoto(page, SUNDAY, 0));

  for (let turn = 0; turn < 3; turn++) await page.keyboard.press('ArrowRight');
  await expectLanded(getPhoto(page, MONDAY, 0));
  await expectReturn(page, fingers, `${MONDAY}-0`, getRow(MONDAY));
});

test('a drag begun on the stage turns the reader’s page, and a touch that becomes no tap opens nothing', async ({
  app,
  page,
  fingers
}) => {
  await app.launch(LAUNCH);
  const { y } = await getRestingBox(page.getByTestId(`slot-${MONDAY}`));
  await fingers.drag([195, y + 20], [195, y + 200]);
  await expect(page).toHaveURL('/');

  await page.getByTestId(`slot-${SUNDAY}`).tap();
  await fingers.down([340, 480]);
  await fingers.move([[280, 480]], 48);
  await expectHeader(page, 'Jan 3', 'Photo 1 of 2');
  await fingers.move([[80, 480]], 96);
  await fingers.up();

  await expectLanded(getPhoto(page, SUNDAY, 1));
  await expect(page.getByTestId('reader-stage')).not.toBeAttached();
});

test('a result of Find opens on the words at the end of a long caption, and is pulled back to its row', async ({
  app,
  page,
  fingers
}) => {
  await app.launch({ ...LAUNCH, path: '/find' });
  await page.getByTestId('find-field').fill('백운대');
  const result = page.getByTestId(`find-result-${SUNDAY}`);

  await expectGrowth(page, result, getPhoto(page, SUNDAY, 1));
  await expect(page.getByTestId('reader-caption').getByTestId('marked-word')).toBeInViewport();
  await expectReturn(page, fingers, `${SUNDAY}-1`, result);
});

for (const readMode of ['swipe', 'scroll']) {
  test(`the reader opens at a found word wherever it lies, in ${readMode} mode`, async ({
    app,
    page
  }) => {
    const bodies = [
      '드디어 백운대',
      `${createProse(12)}\n드디어 백운대\n${createProse(12)}`,
      `${'걷고 또 걸었다. '.repeat(70)}드디어 백운대. ${'내려왔다. '.repeat(200)}`,
      `${createProse(12)}\n일기의 끝은 백운대`
    ];
    const days = bodies.map((body, index) => ({ date: `2027-01-0${index + 1}`, body, readMode }));
    await app.launch({ at: LAUNCH.at, diary: { days }, path: '/find' });
    await page.getByTestId('find-field').fill('백운대');

    for (const { date } of days) {
      await page.getByTestId(`find-result-${date}`).tap();
      await expect(
        page.getByTestId(`reader-text-${date}`).getByTestId('marked-word')
      ).toBeInViewport();
      await page.goBack();
    }
  });
}

test('a scroll begun on the stage scrolls the reader, before and after it is drawn', async ({
  app,
  page,
  fingers
}) => {
  const days = [{ date: MONDAY, photos: [{}, {}, {}], body: createProse(12), readMode: 'scroll' }];
  await app.launch({ at: LAUNCH.at, diary: { days } });
  const photo = getPhoto(page, MONDAY, 0);
  const { x, y } = await getRestingBox(page.getByTestId(`slot-${MONDAY}`));
  await page.waitForLoadState('networkidle');

  await fingers.tap([x + 60, y + 20]);
  await fingers.down([300, 700]);
  await fingers.move([[300, 600]], 48);
  const early = await getRestingBox(photo);
  await expect(page.getByTestId('reader-stage')).toBeAttached();
  await fingers.move([[300, 450]], 96);
  // The test's clock stamps each touch as it arrives, so the finger rests in real time.
  await page.waitForTimeout(200);
  await fingers.up();

  await expect(page.getByTestId('reader-stage')).not.toBeAttached();
  expect((await getRestingBox(photo)).top).toBeCloseTo(early.top - 150, -1);
  expect(early.top).toBeLessThan(56);
});
