import '../support/layout/realSheet';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addDays } from '@/utils/dateUtils';

import { commits } from '../support/commits';
import { seedEntry, seedWeek } from '../support/diary';
import { settle } from '../support/layout/display';
import { findFaults } from '../support/layout/faults';
import { findTapObstacle, getBox, see, tap } from '../support/layout/finger';
import { getFrame, getScroller } from '../support/layout/frames';
import { changeWindow, holdPhone } from '../support/layout/holdPhone';
import { renderApp } from '../support/renderApp';

const [SUNDAY, MONDAY, TUESDAY] = ['2027-01-03', '2027-01-04', '2027-01-05'];
const SENTENCES = '퇴근하고 한강까지 걸었다.\n바람이 차가웠지만 하늘이 맑았다.';
const PROSE = Array(12).fill(SENTENCES).join('\n\n');

const expectHeader = (pattern) =>
  waitFor(() => expect(screen.getByTestId('reader-header')).toHaveTextContent(pattern));

const turn = async () => {
  const nativeEvent = { actionName: 'increment' };
  await act(async () =>
    fireEvent(screen.getByTestId('reader-progress'), 'accessibilityAction', { nativeEvent })
  );
  await settle();
};

beforeEach(() => holdPhone());

test('a day opens with its first lines, which lead to the writing, and a short day is one page', async () => {
  await renderApp({
    path: `read/${SUNDAY}`,
    seed: async (services) => {
      await seedEntry(services, SUNDAY, { body: PROSE, photos: [{ caption: PROSE }, {}, {}] });
      await seedEntry(services, MONDAY, { body: SENTENCES, photos: [{ caption: '노을' }] });
      await seedEntry(services, TUESDAY, { photos: [{}, {}] });
    }
  });
  await see('reader-lead');
  expect(screen.getByTestId('reader-lead')).toHaveTextContent(/^퇴근하고 한강까지 걸었다\. 바람이/);
  await tap('reader-caption');
  expect(findTapObstacle('reader-lead')).toBeUndefined();

  await tap('reader-lead');
  await expectHeader(/Jan 3.*Writing/);
  await turn();
  await expectHeader(/Jan 4.*Photo 1 of 1/);
  expect(screen.getByTestId(`reader-text-${MONDAY}`)).toHaveTextContent(SENTENCES);
  expect(screen.queryByTestId('reader-lead')).toBeNull();
  expect(findFaults()).toEqual([]);
  await tap(/Read on to/);
  await expectHeader(/Jan 5.*Photo 1 of 2/);
});

test('the menu’s actions share one row, and its map shows the photo in view', async () => {
  const photos = [
    { lat: 37.5, lng: 127 },
    { lat: 33.5, lng: 126.5 }
  ];
  await renderApp({
    path: `read/${SUNDAY}`,
    seed: (services) => seedEntry(services, SUNDAY, { photos })
  });
  await see('reader-lead');
  await turn();
  await tap('reader-menu');
  await see('reader-delete');
  expect(getFrame(getBox('reader-delete')).y).toBe(getFrame(getBox('reader-edit')).y);
  expect(findFaults()).toEqual([]);

  await tap('reader-map');
  await see('map-row');
  expect(
    screen.getAllByTestId('map-row').map((row) => row.props.accessibilityState.checked)
  ).toEqual([false, true]);
});

test('the week’s close fits upright and sideways, and is a page of its own on the progress bar', async () => {
  await renderApp({
    at: '2027-01-09T22:00',
    path: 'read/2027-01-09',
    seed: (services) => seedWeek(services, SUNDAY, [1, 2, 3, 4, 5, 6, 7])
  });
  await see('reader-progress');
  await turn();
  await see(`reader-close-${SUNDAY}`);
  expect(screen.getByTestId('reader-progress')).toHaveProp('aria-valuemax', 1);

  changeWindow({ width: 667, height: 375 });
  await settle();
  expect(findFaults()).toEqual([]);
});

test('a scroll on the stage, before there is a reader, scrolls the reader', async () => {
  await renderApp({
    seed: (services) =>
      seedEntry(services, SUNDAY, { readMode: 'scroll', body: PROSE, photos: [{}, {}, {}] })
  });
  await see(`slot-${SUNDAY}`);
  fireEvent(screen.getByTestId(`slot-${SUNDAY}`), 'pressIn');
  await screen.findByTestId('reader-stage', { includeHiddenElements: true });
  const { handlers } = getByGestureTestId('stage');
  const manager = { activate: jest.fn(), fail: jest.fn() };

  await act(async () => {
    fireEvent.press(screen.getByTestId(`slot-${SUNDAY}`));
    handlers.onTouchesDown({ allTouches: [{ x: 200, y: 500 }] }, manager);
    handlers.onTouchesMove({ allTouches: [{ x: 200, y: 400 }] }, manager);
  });
  await see('reader-scroller');
  const scroller = getScroller(getBox('reader-scroller').host);
  await waitFor(() => expect(scroller.offset).toBeGreaterThanOrEqual(100));
  const early = scroller.offset;

  await act(async () => handlers.onTouchesMove({ allTouches: [{ x: 200, y: 250 }] }, manager));
  await waitFor(() => expect(scroller.offset).toBeCloseTo(early + 150, 0));
});

test('a swiped page takes at most two commits', async () => {
  await renderApp({
    path: 'read/2026-12-08',
    seed: async (services) => {
      for (let day = 0; day < 5; day++)
        await seedEntry(services, addDays('2026-12-07', day), {
          body: PROSE,
          photos: [{ caption: '바람' }, {}, {}]
        });
    }
  });
  await see('reader-lead');
  const before = commits.count;

  for (let page = 0; page < 8; page++) await turn();

  await expectHeader(/Dec 10/);
  expect((commits.count - before) / 8).toBeLessThanOrEqual(2);
});
