import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { photoFiles } from '@/device/photoFiles/photoFiles';
import { saveDrafts } from '@/storage/draftsStorage';
import { savePurchases } from '@/storage/purchasesStorage';
import { saveDrawResults } from '@/storage/resultsStorage';

import { seedEntry, seedWeek } from '../support/diary';
import { press, renderApp } from '../support/renderApp';

const getLabel = async (date) =>
  (await screen.findByTestId(`calendar-day-${date}`)).props.accessibilityLabel;
const getPeriod = () => screen.getByTestId('calendar-period').props.children;

test('days show their state, only nearby thumbnails load, and a locked day keeps its draft', async () => {
  let near;
  const getUri = jest.fn(photoFiles.getUri);
  await renderApp({
    path: 'calendar',
    photoFiles: { ...photoFiles, getUri },
    seed: async (services) => {
      near = await seedEntry(services, '2027-01-01', { ball: 33, photos: [{}, {}] });
      await seedEntry(services, '2026-06-01');
      await services.database.write((sql) =>
        saveDrafts(sql, [{ date: '2027-01-02', body: 'Unfinished', photos: [] }])
      );
    }
  });

  expect(await getLabel('2027-01-01')).toBe('Friday, Jan 1, ball 33');
  expect(await getLabel('2027-01-02')).toBe('Saturday, Jan 2, Draft, locked');
  expect(await getLabel('2027-01-04')).toBe('Monday, Jan 4, backfillable');
  expect(await getLabel('2027-01-06')).toBe('Wednesday, Jan 6, today, empty');
  expect(within(screen.getByTestId('calendar-day-2027-01-01')).getByText('33')).toBeOnTheScreen();

  await press('calendar-day-2027-01-20');
  expect(screen.getByRole('alert')).toHaveTextContent(/Jan 20 has not come yet/);
  expect(getUri.mock.calls).toEqual([[near.photos[0].fileUri, 'thumbnail']]);

  await press('calendar-day-2027-01-02');
  expect((await screen.findByTestId('editor-body')).props.defaultValue).toBe('Unfinished');
  expect(screen.queryByTestId('editor-complete')).toBeNull();
});

test('buttons turn months and weeks, keep the place between views, and lead back to today', async () => {
  await renderApp({ path: 'calendar' });
  await press('calendar-previous');
  expect(getPeriod()).toBe('December 2026');

  await press('calendar-week-2026-11-29');
  expect(getPeriod()).toBe('Nov 29 – Dec 5, 2026');
  await press('calendar-view-month');
  expect(getPeriod()).toBe('December 2026');

  await press('calendar-view-week');
  await press('calendar-today');
  expect(getPeriod()).toBe('Jan 3 – Jan 9, 2027');
  await press('calendar-next');
  expect(screen.getByText('This week has not started')).toBeOnTheScreen();
});

test('a swipe and an arrow add up, even before either is drawn', async () => {
  await renderApp({ path: 'calendar' });
  const arrow = await screen.findByTestId('calendar-previous');
  await act(async () => {
    fireGestureHandler(getByGestureTestId('calendar-swipe'), [
      { state: State.BEGAN, absoluteX: 60 },
      { state: State.ACTIVE, absoluteX: 80 },
      { state: State.END, absoluteX: 260, velocityX: 900 }
    ]);
    fireEvent.press(arrow);
  });
  await screen.findByText('November 2026');
});

test('it follows today past midnight, unless it was left elsewhere', async () => {
  const app = await renderApp({ path: 'calendar', at: '2026-08-31T23:50' });
  await screen.findByTestId('calendar-day-2026-08-31');
  await app.setTime('2026-09-01T00:10');
  expect(getPeriod()).toBe('September 2026');

  await press('calendar-previous');
  await app.setTime('2026-09-24T09:00');
  expect(getPeriod()).toBe('August 2026');
});

test('each week of a month says what it came to, and a broken one is promised no envelope', async () => {
  await renderApp({
    path: 'calendar',
    at: '2027-01-30T10:00',
    seed: async (services) => {
      await seedWeek(services, '2027-01-03', [9, 8, 7, 6, 5, 4, 3]);
      await seedWeek(services, '2027-01-10', [1, 2, 3, 4, 5, 6, 7]);
      await seedWeek(services, '2027-01-24', [1, 2]);
      const draw = { drawNo: 1258, winning: [4, 5, 6, 20, 21, 22], winningBonus: 45 };
      const score = { matchedMain: [4, 5, 6], bonusMatched: false, rank: 5 };
      const weekId = '2027-01-03';
      await services.database.write(async (sql) => {
        await saveDrawResults(sql, [{ weekId, ...draw, ...score, checkedAt: '2027-01-10T00:00Z' }]);
        await savePurchases(sql, [{ weekId, bought: true, tickets: 1, spent: 1000, won: 5000 }]);
      });
    }
  });

  await screen.findByText('5th prize · Won ₩5,000');
  const getSaid = (weekId) =>
    screen.getByTestId(`calendar-week-${weekId}`).props.accessibilityLabel;
  expect(['2026-12-27', '2027-01-03', '2027-01-10', '2027-01-24'].map(getSaid)).toEqual([
    'Dec 27 – Jan 2, No entries',
    'Jan 3 – Jan 9, 4, 5, 6, 7, 8, 9, bonus 3, 5th prize · Won ₩5,000',
    'Jan 10 – Jan 16, 1, 2, 3, 4, 5, 6, bonus 7, Result not checked',
    'Jan 24 – Jan 30, No line · 2 of 7 days written'
  ]);

  await press('calendar-day-2027-01-01');
  expect(screen.getByRole('alert')).not.toHaveTextContent(/missed/i);
  await press('calendar-week-2027-01-24');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await screen.findByTestId('calendar-envelope')).toHaveTextContent(/No line this week/);
});
