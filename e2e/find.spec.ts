import AxeBuilder from '@axe-core/playwright';

import { addDays } from '../src/utils/dateUtils';
import { expect, test } from './support/test';

const filler = 'An ordinary paragraph about nothing much, to make the day a long one.\n\n'.repeat(
  30
);
const diary = {
  days: [
    { date: '2025-01-06', body: '첫눈이 왔다.' },
    ...Array.from({ length: 30 }, (_, index) => ({
      date: addDays('2026-03-01', index),
      readMode: 'scroll',
      body: `${filler}Rain, day ${index}.`
    })),
    {
      date: '2026-04-05',
      photos: [{}, {}, { caption: `${'긴 설명이 이어진다. '.repeat(40)}북한산 둘레길` }]
    },
    { date: '2027-01-03', body: `${filler}지수랑 북한산에 다녀왔다.\n\n${filler}` }
  ]
};

test('a search opens the reader at its words, comes back to the same results and stores nothing', async ({
  app,
  page,
  context
}) => {
  await app.launch({ at: '2027-01-06T12:00', diary, path: '/read/2027-01-03' });
  const results = page.getByTestId(/^find-result-/);
  const result = (date) => page.getByTestId(`find-result-${date}`);
  const top = (testID) => page.getByTestId(testID).filter({ visible: true }).last();
  await page.getByTestId('reader-date').tap();
  await expect(page.getByTestId('find-anniversary-2025-01-06')).toContainText('2 years ago today');

  const keyboard = await context.newCDPSession(page);
  await page.getByTestId('find-field').tap();
  for (const text of ['부', '북', '북ㅎ', '북하', '북한', '북한ㅅ', '북한사', '북한산']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length
    });
    await expect(results).toHaveCount(2);
  }
  await keyboard.send('Input.insertText', { text: '북한산' });
  await expect(page.getByTestId('find-status')).toHaveText('2 days');
  const { violations } = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);

  // The same day as the reader beneath Find.
  await result('2027-01-03').tap();
  await expect(top('reader-text-2027-01-03').getByTestId('marked-word')).toBeInViewport();
  expect(decodeURIComponent(page.url())).not.toContain('북한산');
  expect(
    await page.evaluate(() => JSON.stringify([history.state, localStorage, sessionStorage]))
  ).not.toContain('북한산');
  await page.goBack();
  await expect(page.getByTestId('find-field')).toHaveValue('북한산');

  await result('2026-04-05').tap();
  await expect(top('reader-photo-2026-04-05-2')).toBeInViewport();
  await expect(top('reader-caption').getByTestId('marked-word')).toBeInViewport();
  await top('reader-menu').tap();
  await page.getByTestId('reader-delete').tap();
  await page.getByTestId('delete-confirm').tap();
  await expect(result('2026-04-05')).toHaveCount(0);
  await page.getByTestId('delete-undo').tap();
  await expect(result('2026-04-05')).toHaveCount(1);
});

test('results keep their scroll behind the continuous reader, and a month turns the calendar or opens', async ({
  app,
  page
}) => {
  await app.launch({ at: '2027-01-06T12:00', diary, path: '/calendar' });
  await page.getByTestId('calendar-find').tap();
  await page.getByTestId('find-field').fill('RAIN');
  const far = page.getByTestId('find-result-2026-03-18');
  await far.waitFor();
  await expect(far).not.toBeInViewport();
  await far.tap();
  const mark = page.getByTestId('reader-text-2026-03-18').getByTestId('marked-word');
  await expect(mark).toBeInViewport({ ratio: 1 });
  await page.goBack();
  await expect(far).toBeInViewport();

  await page.getByTestId('find-clear').tap();
  await page.getByTestId('find-month-2025-01').tap();
  await expect(page.getByTestId('calendar-period')).toHaveText('January 2025');
  await expect(page.getByTestId('calendar-day-2025-01-06').locator('img')).toBeInViewport();

  await page.getByTestId('calendar-day-2025-01-06').tap();
  await page.getByTestId('reader-menu').tap();
  await page.getByTestId('reader-find').tap();
  await page.getByTestId('find-month-2026-04').tap();
  await expect(page.getByTestId('reader-photo-2026-04-05-0')).toBeInViewport();
});

test('a fling through hundreds of results runs on past the rows that were drawn', async ({
  app,
  page,
  fingers
}) => {
  const days = Array.from({ length: 200 }, (_, index) => ({
    date: addDays('2026-01-01', index),
    body: 'Rain.',
    photos: [{ width: 16, height: 16 }]
  }));
  await app.launch({ at: '2027-01-06T12:00', diary: { days }, path: '/find' });
  await page.getByTestId('find-field').fill('rain');
  await expect(page.getByTestId('find-status')).toHaveText('200 days');
  const rows = page.getByTestId(/^find-result-/);
  await rows.first().tap({ trial: true });
  const lastDrawn = await rows.last().getAttribute('data-testid');

  const fling = () => fingers.flick([195, 750], [195, 250], 48);
  await fling();
  await expect(page.getByTestId(lastDrawn)).toHaveCount(0);
  await expect(async () => {
    await fling();
    await expect(page.getByTestId('find-result-2026-01-01')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
