import { addDays } from '@/utils/dateUtils';

import { expect } from './test';

export const SUNDAY = '2026-12-06';
export const TUESDAY = '2026-12-08';
export const CENTER = [195, 400];

export const createProse = (count) =>
  Array.from(
    { length: count },
    (_, index) => `Paragraph ${index}. ${'바람이 좋았다 and the hills went blue. '.repeat(4)}`
  ).join('\n\n');

/** Three written days, with a gap and a new year between them. */
export const DIARY = {
  days: [
    {
      date: SUNDAY,
      ball: 7,
      body: 'We left early.\nVery early. ☃️\n\n바람이 좋았다.',
      photos: [
        { width: 600, height: 800, caption: 'The cables', lat: 37.75, lng: -119.53 },
        { width: 800, height: 600, caption: 'A long caption. '.repeat(120) },
        { width: 600, height: 800 }
      ]
    },
    { date: TUESDAY, ball: 28, body: createProse(30), photos: [{}, {}], readMode: 'scroll' },
    { date: '2027-01-04', ball: 41, body: 'a', photos: [{}] }
  ]
};

export const createDays = (count, day = {}) =>
  Array.from({ length: count }, (_, index) => ({
    date: addDays(SUNDAY, index + 1 - count),
    photos: [{ width: 64, height: 48 }],
    ...day
  }));

export const getPhoto = (page, date, index) => page.getByTestId(`reader-photo-${date}-${index}`);

export const getTop = async (locator) => (await locator.boundingBox()).y;

export const expectHeader = (page, ...parts) =>
  expect(page.getByTestId('reader-header')).toContainText(new RegExp(parts.join('.*')));

/** Waits until a box has stopped moving for a few frames, and returns it. */
export const getRestingBox = (locator) =>
  locator.evaluate(async (element) => {
    let [last, still] = ['', 0];
    while (still < 6) {
      await new Promise(requestAnimationFrame);
      const now = JSON.stringify(element.getBoundingClientRect());
      [last, still] = [now, now === last ? still + 1 : 0];
    }
    return JSON.parse(last);
  });

/** Waits until a swipe page has landed. */
export const expectLanded = async (locator) => {
  const getMiddle = () => locator.boundingBox().then(({ x, width }) => x + width / 2);
  await expect.poll(getMiddle).toBeCloseTo(locator.page().viewportSize().width / 2, 0);
  return getRestingBox(locator);
};

export const expectChrome = (page, isShown) =>
  expect(page.getByTestId('reader-header').locator('..')).toHaveCSS('opacity', isShown ? '1' : '0');

export const chooseFromMenu = async (page, action) => {
  await page.getByTestId('reader-menu').tap();
  await page.getByTestId(`reader-${action}`).tap();
};

export const deleteDayInView = async (page) => {
  await chooseFromMenu(page, 'delete');
  await page.getByTestId('delete-confirm').tap();
  await expect(page.getByTestId('delete-confirm')).toBeHidden();
};
