import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { trigger } from 'react-native-haptic-feedback';

import { getEntry } from '@/storage/entriesStorage';
import { getWindow } from '@/storage/readerStorage';
import { getSetting } from '@/storage/settingsStorage';

import { openTestServices, seedEntry, seedWeek } from '../support/diary';
import { press, renderApp } from '../support/renderApp';

const SUNDAY = '2027-01-03';
const TUESDAY = '2027-01-05';

const seed = async (services) => {
  await seedEntry(services, SUNDAY, {
    ball: 7,
    body: 'We left early.\n\n바람이 좋았다.',
    photos: [{ caption: 'The cables', lat: 37.75, lng: -119.53 }, {}]
  });
  await seedEntry(services, TUESDAY, { ball: 28, readMode: 'scroll' });
};

const expectHeader = (pattern) =>
  waitFor(() => expect(screen.getByTestId('reader-header')).toHaveTextContent(pattern));
const step = (testID, actionName) =>
  act(async () =>
    fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } })
  );

test('a screen reader hears the page in view, and turns on into the next day', async () => {
  await renderApp({ seed });
  await press(`slot-${SUNDAY}`);
  expect(await screen.findByLabelText('Photo 1 of 2, 10:00, The cables')).toBeOnTheScreen();
  expect(screen.queryByTestId(`reader-text-${SUNDAY}`)).toBeNull();

  await step('reader-progress', 'increment');
  await expectHeader(/Photo 2 of 2/);
  await step('reader-progress', 'increment');
  expect(await screen.findByTestId(`reader-text-${SUNDAY}`)).toHaveTextContent(
    /We left early.*바람이 좋았다/
  );
  await step('reader-progress', 'increment');
  await expectHeader(/Jan 5.*Photo 1 of 1.*28/);
  expect(screen.getByTestId('reader-mode-swipe')).toBeChecked();
});

test('the progress bar ticks as it passes each page', async () => {
  await renderApp({ seed, path: `read/${SUNDAY}` });
  await screen.findByTestId('reader-progress');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('reader-progress'), [
      { state: State.BEGAN, x: 20 },
      { state: State.ACTIVE, x: 20 },
      { state: State.ACTIVE, x: 240 },
      { state: State.ACTIVE, x: 460 },
      { state: State.END, x: 460 }
    ])
  );

  await expectHeader(/Writing/);
  expect(trigger.mock.calls).toEqual(Array(3).fill(['selection']));
});

test('the toggle keeps the photo in view, and stores the mode on that entry and for new ones', async () => {
  const app = await renderApp({ seed, path: `read/${SUNDAY}` });
  await screen.findByTestId('reader-progress');
  await step('reader-progress', 'increment');
  await expectHeader(/Photo 2 of 2/);

  await press('reader-mode-scroll');

  const scroller = await screen.findByTestId('reader-scroller');
  expect(await within(scroller).findByText('Tuesday, Jan 5')).toBeOnTheScreen();
  expect((await app.services.database.read((sql) => getEntry(sql, SUNDAY))).readMode).toBe(
    'scroll'
  );
  expect(getSetting('lastReadMode')).toBe('scroll');

  await app.restart(`read/${SUNDAY}`);
  await expectHeader(/Photo 2 of 2/);
  expect(screen.getByTestId('reader-mode-scroll')).toBeChecked();
});

test('continuous mode steps from day to day, and opens a photo with all its pixels', async () => {
  await renderApp({ seed, path: `read/${TUESDAY}` });
  await screen.findByTestId('reader-handle');
  await step('reader-handle', 'decrement');
  await expectHeader(/Jan 3/);

  fireEvent.press(await screen.findByLabelText(/^Photo 1 of 2/));

  const zoomed = within(await screen.findByTestId('reader-zoom'));
  expect((await zoomed.findByTestId('picture-full')).props.allowDownscaling).toBe(false);
});

test('Delete says what goes, withdraws the line and rests on a neighbour', async () => {
  const { services } = await renderApp({
    at: '2027-01-09T22:00',
    seed: (opened) => seedWeek(opened, SUNDAY, [1, 2, 3, 4, 5, 6, 7])
  });
  await screen.findByTestId('week-envelope');
  await press(`slot-${TUESDAY}`);
  await press('reader-menu');
  await press('reader-delete');
  expect(await screen.findByText(/ball 3 will go/)).toBeOnTheScreen();
  expect(screen.getByText(/cannot be written again/)).toBeOnTheScreen();
  expect(screen.getByText(/keeps this ball/)).toBeOnTheScreen();

  await press('delete-confirm');

  await expectHeader(/Jan 6/);
  expect(await services.database.read((sql) => sql.getAllAsync('SELECT * FROM weeks'))).toEqual([]);
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('No line this week')).toBeOnTheScreen();
});

test('the address of an unwritten day says so', async () => {
  await renderApp({ seed, path: 'read/2027-01-04' });
  expect(await screen.findByText('Nothing is written on this day.')).toBeOnTheScreen();
});

test('the window of days reaches across gaps of years, and knows the ends of the diary', async () => {
  const services = await openTestServices();
  const dates = ['2019-03-01', '2021-07-09', '2024-12-31', TUESDAY, '2031-01-01'];
  for (const date of dates) await seedEntry(services, date);

  const found = await services.database.read((sql) => getWindow(sql, SUNDAY, 2));

  expect(found).toMatchObject({ hasEarlier: true, hasLater: false });
  expect(found.days.map((entry) => entry.date)).toEqual(dates.slice(1));
});
