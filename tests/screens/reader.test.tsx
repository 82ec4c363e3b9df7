import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getOrientationLockAsync, OrientationLock } from 'expo-screen-orientation';
import { AccessibilityInfo, Dimensions, Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { trigger } from 'react-native-haptic-feedback';

import { THEMES } from '@/lib/constants/themes';
import * as entriesStorage from '@/storage/entriesStorage';
import { getWindow } from '@/storage/readerStorage';
import { getSetting } from '@/storage/settingsStorage';

import { cacheConfig } from '../standIns/expo-image';
import { openTestServices, seedEntry, seedWeek } from '../support/diary';
import { withLateSharedValues } from '../support/lateSharedValues';
import { press, renderApp } from '../support/renderApp';

const SUNDAY = '2027-01-03';
const TUESDAY = '2027-01-05';

const HIDDEN_TOO = { includeHiddenElements: true };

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
/** The pager reports a turn in its next frame. */
const waitForFrame = () => new Promise((resolve) => setTimeout(resolve, 40));
const step = (testID, actionName) =>
  act(async () => {
    fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });
    await waitForFrame();
  });

const holdPhone = (width, height) =>
  act(async () => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));

/** One finger, through these points. */
const touch = (testID, first, ...rest) => {
  const { handlers } = getByGestureTestId(testID);
  const manager = { activate: jest.fn(), fail: jest.fn() };
  handlers.onTouchesDown({ allTouches: [{ x: first[0], y: first[1] }] }, manager);
  for (const [x, y] of rest) handlers.onTouchesMove({ allTouches: [{ x, y }] }, manager);
  handlers.onTouchesUp({ numberOfTouches: 0 }, manager);
};

/** The animated style of the nearest view that has one, or of one further out. */
const getMotion = (element, skipped = 0) => {
  const style = typeof element.type === 'string' && element.props.jestAnimatedStyle?.value;
  return style && skipped === 0 ? style : getMotion(element.parent, skipped - (style ? 1 : 0));
};

beforeEach(() => holdPhone(390, 844));

test('a screen reader hears the page in view, and turns on into the next day', async () => {
  await renderApp({ seed });
  await press(`slot-${SUNDAY}`);
  expect(await screen.findByLabelText('Photo 1 of 2, 10:00, The cables')).toBeOnTheScreen();
  expect(screen.queryByTestId(`reader-text-${SUNDAY}`)).toBeNull();
  // VoiceOver finds a slider only by this role, and only if it has no other.
  expect(screen.getByTestId('reader-progress')).toHaveProp('accessibilityRole', 'adjustable');
  expect(screen.getByTestId('reader-progress')).not.toHaveProp('role');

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

test('the progress bar ticks as it passes each page, while shared values answer late', async () => {
  await renderApp({ seed, path: `read/${SUNDAY}` });
  await screen.findByTestId('reader-progress');

  await act(async () => {
    await withLateSharedValues(async () =>
      fireGestureHandler(getByGestureTestId('reader-progress'), [
        { state: State.BEGAN, x: 20 },
        { state: State.ACTIVE, x: 20 },
        { state: State.ACTIVE, x: 180 },
        { state: State.ACTIVE, x: 460 },
        { state: State.END, x: 460 }
      ])
    );
    await waitForFrame();
  });

  await expectHeader(/Writing/);
  expect(trigger.mock.calls).toEqual(Array(3).fill(['selection']));
});

test('the toggle keeps the photo in view, reads nothing again, and stores the mode on that entry and for new ones', async () => {
  const app = await renderApp({ seed, path: `read/${SUNDAY}` });
  await screen.findByTestId('reader-progress');
  await step('reader-progress', 'increment');
  await expectHeader(/Photo 2 of 2/);

  const reads = jest.spyOn(entriesStorage, 'getEntriesBetween');
  await press('reader-mode-scroll');

  const scroller = await screen.findByTestId('reader-scroller');
  expect(await within(scroller).findByText('Tuesday, Jan 5')).toBeOnTheScreen();
  expect(
    (await app.services.database.read((sql) => entriesStorage.getEntry(sql, SUNDAY))).readMode
  ).toBe('scroll');
  expect(reads).not.toHaveBeenCalled();
  expect(getSetting('lastReadMode')).toBe('scroll');

  await app.restart(`read/${SUNDAY}`);
  await expectHeader(/Photo 2 of 2/);
  expect(screen.getByTestId('reader-mode-scroll')).toBeChecked();
  expect(reads).toHaveBeenCalled();
});

test('the zoom view decodes what the screen shows, and every pixel only while zoomed', async () => {
  await renderApp({
    seed: (services) =>
      seedEntry(services, SUNDAY, {
        readMode: 'scroll',
        photos: [{ width: 1080, height: 12_000 }]
      }),
    path: `read/${SUNDAY}`
  });
  fireEvent.press(await screen.findByLabelText(/^Photo 1 of 1/));
  const zoomed = within(await screen.findByTestId('reader-zoom'));
  const expectAllPixels = (isAll) =>
    waitFor(() =>
      expect(zoomed.getByTestId('picture-full').props).toMatchObject({
        allowDownscaling: !isAll,
        enforceEarlyResizing: !isAll
      })
    );

  await expectAllPixels(true);
  fireEvent.press(zoomed.getByText('Show whole'));
  await expectAllPixels(false);
  fireEvent.press(zoomed.getByText('Enlarge'));
  await expectAllPixels(true);
  expect(cacheConfig.maxMemoryCost > 0).toBe(Platform.OS === 'ios');
});

test('a swipe on the stage, before there is a reader, turns the reader’s page', async () => {
  await renderApp({ seed });
  const slot = await screen.findByTestId(`slot-${SUNDAY}`);
  fireEvent(slot, 'pressIn');
  await screen.findByTestId('reader-stage', HIDDEN_TOO);

  await act(async () => {
    fireEvent.press(slot);
    touch('stage', [350, 400], [300, 400], [50, 400]);
  });

  await expectHeader(/Photo 2 of 2/);
  await waitFor(() => expect(screen.queryAllByTestId('reader-stage', HIDDEN_TOO).length).toBe(0));
});

test('an old day’s cover is drawn at the touch, before the day has been read', async () => {
  await renderApp({ seed: (services) => seedEntry(services, '2027-01-01'), path: 'calendar' });
  const cell = await screen.findByLabelText(/Jan 1, ball/);
  const reads = jest
    .spyOn(entriesStorage, 'getEntriesBetween')
    .mockReturnValue(new Promise(() => undefined));

  fireEvent(cell, 'pressIn');

  const stage = within(await screen.findByTestId('reader-stage', HIDDEN_TOO));
  expect(await stage.findByTestId('picture-full', HIDDEN_TOO)).toBeTruthy();
  reads.mockRestore();
});

test('a day whose photo can never be shown still opens, and so does the next one tapped', async () => {
  await renderApp({
    seed: async (services) => {
      await seedEntry(services, SUNDAY, { photos: [{ fileUri: 'photos/gone.jpg' }] });
      await seedEntry(services, TUESDAY);
    }
  });
  await press(`slot-${SUNDAY}`);
  await expectHeader(/Jan 3/);
  fireEvent.press(screen.getByLabelText('Back'));
  await press(`slot-${TUESDAY}`);
  await expectHeader(/Jan 5/);
});

test('a day that cannot be read says so, and leaves no stage in the way', async () => {
  await renderApp({ seed: (services) => seedEntry(services, '2027-01-01'), path: 'calendar' });
  await screen.findByLabelText(/Jan 1, ball/);
  const reads = jest.spyOn(entriesStorage, 'getEntriesBetween').mockRejectedValue(new Error('I/O'));
  const errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await press('calendar-day-2027-01-01');
  const retry = await screen.findByText('Try again');
  reads.mockRestore();
  errors.mockRestore();

  fireEvent.press(retry);
  await expectHeader(/Jan 1/);
  expect(screen.queryAllByTestId('reader-stage', HIDDEN_TOO).length).toBe(0);
});

test.each([false, true])(
  'sideways the photo has the whole screen, unless a screen reader needs Back (%s)',
  async (isReaderOn) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isReaderOn);
    await renderApp({ seed, path: `read/${SUNDAY}` });
    await expectHeader(/Photo 1 of 2/);
    await step('reader-progress', 'increment');
    await expectHeader(/Photo 2 of 2/);
    expect(await getOrientationLockAsync()).toBe(OrientationLock.DEFAULT);

    await holdPhone(844, 390);
    await step('reader-progress', 'decrement');
    await expectHeader(/Photo 1 of 2/);
    await waitFor(() =>
      expect(getMotion(screen.getByLabelText(/^Photo 1 of 2/), 1).transform).toEqual([
        { translateX: 0 }
      ])
    );
    await waitFor(() =>
      expect(getMotion(screen.getByLabelText('Back')).opacity).toBe(isReaderOn ? 1 : 0)
    );

    fireEvent(screen.getByLabelText('Back'), 'accessibilityEscape');
    await waitFor(async () =>
      expect(await getOrientationLockAsync()).toBe(OrientationLock.PORTRAIT_UP)
    );
  }
);

test('text size and the dark page apply behind the menu, and one mode can serve every day', async () => {
  const app = await renderApp({ seed, path: `read/${SUNDAY}?offset=0` });
  await press('reader-menu');
  const getLook = () =>
    StyleSheet.flatten(
      within(screen.getByTestId(`reader-text-${SUNDAY}`, HIDDEN_TOO)).getByText(
        /We left/,
        HIDDEN_TOO
      ).props.style
    );
  const { fontSize } = getLook();

  await step('reader-size', 'increment');
  await press('reader-size-larger');
  await press('reader-dark');
  await press('reader-fixed-mode');

  expect(getLook()).toMatchObject({
    fontSize: expect.closeTo(fontSize * 1.3),
    color: THEMES.night.colors.ink
  });
  expect(getSetting('theme')).toBe('retail');
  await app.restart(`read/${TUESDAY}`);
  expect(await screen.findByTestId('reader-mode-swipe')).toBeChecked();
  expect(
    (await app.services.database.read((sql) => entriesStorage.getEntry(sql, TUESDAY))).readMode
  ).toBe('scroll');
});

test('the week’s close is no entry, and leads to the envelope', async () => {
  await renderApp({
    at: '2027-01-09T22:00',
    seed: (services) => seedWeek(services, SUNDAY, [1, 2, 3, 4, 5, 6, 7]),
    path: 'read/2027-01-09'
  });
  await expectHeader(/Jan 9/);
  await step('reader-progress', 'increment');
  await expectHeader(/End of the week/);

  await press(`reader-close-${SUNDAY}`);
  await screen.findByTestId('envelope-open');
  fireEvent.press(screen.getByLabelText('Back'));
  await press('reader-menu');
  await screen.findByTestId('reader-find');
  expect(screen.queryByTestId(/^reader-(edit|delete)/)).toBeNull();
});

test('the menu copies the writing whole, and an unsaved edit says so and leads back to itself', async () => {
  await renderApp({ seed, path: `read/${SUNDAY}` });
  await press('reader-menu');
  await press('reader-copy');
  await screen.findByText('Copied');
  expect(await getStringAsync()).toBe('We left early.\n\n바람이 좋았다.');
  expect(screen.queryByTestId('reader-unsaved', HIDDEN_TOO)).toBeNull();

  await press('reader-edit');
  fireEvent.changeText(await screen.findByTestId('editor-body'), 'We left late.');
  fireEvent.press(screen.getByLabelText(/^(Back|Close)$/));
  await press('reader-unsaved');

  await waitFor(() =>
    expect(screen.getByTestId('editor-body')).toHaveProp('defaultValue', 'We left late.')
  );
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
  expect(screen.getByText(/keep its ball, use Edit/)).toBeOnTheScreen();

  await press('delete-confirm');

  await expectHeader(/Jan 6/);
  expect(await services.database.read((sql) => sql.getAllAsync('SELECT * FROM weeks'))).toEqual([]);
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('No line this week')).toBeOnTheScreen();
});

test('the address of an unwritten day says so, until the day is there', async () => {
  const mounting = jest.spyOn(QueryClient.prototype, 'mount');
  const { services } = await renderApp({ seed, path: 'read/2026-12-28' });
  expect(await screen.findByText('Nothing is written on this day.')).toBeOnTheScreen();
  expect(screen.getByText('Monday, Dec 28, 2026')).toBeOnTheScreen();

  await seedEntry(services, '2026-12-28');
  await act(() => mounting.mock.contexts.at(-1).invalidateQueries({ queryKey: ['diary'] }));
  await expectHeader(/Dec 28/);
});

test('the window of days reaches across gaps of years, and knows the ends of the diary', async () => {
  const services = await openTestServices();
  const dates = ['2019-03-01', '2021-07-09', '2024-12-31', TUESDAY, '2031-01-01'];
  for (const date of dates) await seedEntry(services, date);

  const found = await services.database.read((sql) => getWindow(sql, SUNDAY, 2));

  expect(found).toMatchObject({ hasEarlier: true, hasLater: false });
  expect(found.days.map((entry) => entry.date)).toEqual(dates.slice(1));
});
