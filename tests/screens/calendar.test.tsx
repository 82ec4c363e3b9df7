import { screen, within } from '@testing-library/react-native';

import { photoFiles } from '@/device/photoFiles/photoFiles';
import { saveDrafts } from '@/storage/draftsStorage';

import { seedEntry } from '../support/diary';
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

  await press('calendar-today');
  await press('calendar-envelope');
  expect(await screen.findByText(/This envelope arrives on Saturday/)).toBeOnTheScreen();
});
