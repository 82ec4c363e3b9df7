import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';

import { getEntry, saveEntryBody } from '@/storage/entriesStorage';
import { saveSetting } from '@/storage/settingsStorage';
import { addDays } from '@/utils/dateUtils';
import { formatMonthDay, formatWeekRange } from '@/utils/formatUtils';

import { commits } from '../support/commits';
import { seedEntry } from '../support/diary';
import { withLateSharedValues } from '../support/lateSharedValues';
import { tap } from '../support/layout/finger';
import { changeWindow, holdPhone } from '../support/layout/holdPhone';
import { IPHONE } from '../support/layout/phones';
import { NativeScroller } from '../support/nativeScroller';
import { press, renderApp } from '../support/renderApp';
import { ScrolledScreen } from '../support/scrolledScreen';

const FIRST = '2026-11-01';
const LINE = 56;
const START = 'The diary begins here';

// At Android's density a row's height depends on where it lies.
const PHONE = { ...IPHONE, window: { ...IPHONE.window, scale: Platform.OS === 'ios' ? 3 : 2.625 } };
const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 844, height: 390 };

beforeEach(() => holdPhone(PHONE));

/** Equal but for the rounding to pixels. */
const near = (place) => expect.closeTo(place, -0.3);

const createBody = (date, count, words = 12) =>
  Array.from(
    { length: count },
    (_, index) => `${date} #${index} ${'바람이 불었다 '.repeat(words)}`
  ).join('\n');

/** Every photo and paragraph is named after its day. */
const seedDays = (count, getLength) => async (services) => {
  for (let day = 0; day < count; day++) {
    const date = addDays(FIRST, day);
    const body = createBody(date, getLength(day));
    await seedEntry(services, date, { body, readMode: 'scroll', photos: [{ id: `${date}-0` }] });
  }
};

const getDate = ({ name }) => /\d{4}-\d\d-\d\d/.exec(name)?.[0];
const getHeader = () => screen.getByTestId('reader-header');
const getAtLine = (view, line = LINE) =>
  view.inView.find((item) => getDate(item) && item.bottom > line + 1);

const getPlaces = (view) =>
  view.inView
    .filter((item) => getDate(item) && item.bottom > LINE)
    .map(({ name, top }) => `${name} at ${Math.round(top)}`);

/** Scrolls frame by frame, and fails if anything in view moves other than with the finger. */
const scroll = async (view, distances, lag = 1) => {
  let before = view.inView;
  const expectMoved = (distance = 0) => {
    const tops = new Map(view.drawn.map(({ id, top }) => [id, top]));
    for (const { id, name, top } of before)
      expect([name, tops.get(id)]).toEqual([name, near(top - distance)]);
    before = view.inView;
  };
  for (const [frame, distance] of distances.entries()) {
    expectMoved(view.native.scrollBy(distance));
    if ((frame + 1) % lag > 0) continue;
    // Two commits mount as one.
    await view.deliver();
    await view.deliver();
    view.mount();
    expectMoved();
  }
  await view.release();
  await view.settle(expectMoved);
};

const getTitle = (item) =>
  item.name.startsWith('reader-close')
    ? formatWeekRange(getDate(item))
    : `${formatMonthDay(getDate(item))}, 2026`;

const expectHeaderOnView = (view) => {
  const atLine = getAtLine(view);
  // Its last lines count for a day. A ball, or the last strip of a week's close, may go either way.
  const isPlain = atLine.top <= LINE && !atLine.name.startsWith('reader-close');
  const named = view.drawn.filter(getDate);
  const place = named.findIndex(({ id }) => id === atLine.id);
  const allowed = isPlain
    ? [atLine]
    : [atLine, named[place + (atLine.top > LINE ? -1 : 1)] ?? atLine];
  expect(getHeader()).toHaveTextContent(new RegExp(allowed.map(getTitle).join('|')));
};

test('the stand-in is as awkward as a phone', async () => {
  const native = new NativeScroller();
  const mount = (top) =>
    native.mount({
      props: { maintainVisibleContentPosition: { minIndexForVisible: 0 }, scrollEventThrottle: 48 },
      viewHeight: 800,
      contentHeight: top + 1500,
      children: [{ id: 'page', top, height: 1500 }]
    });
  mount(5000);
  [4900, 100].forEach((distance) => native.scrollBy(distance));
  expect(native.events.map(({ offset }) => offset)).toEqual([4900]);
  // Dropping 1,000 points above should leave it at 4,000.
  mount(4000);
  expect(native.offset).toBe(3700);

  const shared = makeMutable(0);
  await withLateSharedValues(() => {
    shared.set(1);
    expect(shared.get()).toBe(0);
  });
  expect(shared.get()).toBe(1);
});

test('through any scrolls, flings, edits and switches nothing jumps, and the header names the day in view', async () => {
  const mounting = jest.spyOn(QueryClient.prototype, 'mount');
  const { services } = await renderApp({
    seed: seedDays(35, (day) => [1, 1, 6, 2, 1][day % 5]),
    path: `read/${addDays(FIRST, 15)}`
  });
  let view = await ScrolledScreen.find('reader-scroller');
  expect(getAtLine(view).name).toBe(`reader-photo-${addDays(FIRST, 15)}-0`);

  const edit = async (date, stamp) => {
    const { id, body } = await services.database.read((sql) => getEntry(sql, date));
    await services.database.write((sql) =>
      saveEntryBody(sql, id, `${date} added ${stamp}\n${body}`, `${stamp}`)
    );
    await act(() => mounting.mock.contexts.at(-1).invalidateQueries({ queryKey: ['diary'] }));
  };
  const reopen = async (work) => {
    const [header] = /\w+ \d+/.exec(getHeaderText());
    await work();
    view = await ScrolledScreen.find('reader-scroller');
    expect(getHeaderText()).toContain(header);
  };
  const getHeaderText = () =>
    getHeader()
      .findAllByType('Text')
      .map(({ children }) => children.filter((child) => typeof child === 'string').join(''))
      .join(' | ');

  const step = fc.record({
    kind: fc.constantFrom('drag', 'drag', 'fling', 'fling', 'fling', 'edit', 'switch'),
    speed: fc.integer({ min: 40, max: 400 }),
    lag: fc.integer({ min: 1, max: 2 })
  });
  const steps = fc.sample(fc.noBias(step), 56);
  const seen = new Set();
  for (const [turn, { kind, speed, lag }] of steps.entries()) {
    // Up to the diary's start, then down until weeks are dropped above. Each fifth goes back.
    const way = seen.has(START) === (turn % 5 !== 4) ? 1 : -1;
    if (kind === 'drag') await scroll(view, Array(2).fill(way * Math.round(speed / 2)), lag);
    if (kind === 'fling')
      await scroll(view, Array(6).fill(way * (200 + Math.round(speed / 2))), lag);
    if (kind === 'edit') {
      const next = addDays(getDate(view.inView.findLast(getDate)), 1);
      await edit(next, turn);
      await scroll(view, []);
      // What is being read is on the line, or comes just after it.
      const read = getPlaces(view).slice(0, 2);
      await reopen(() => edit(getDate(getAtLine(view)), turn));
      expect(getPlaces(view).filter((place) => read.includes(place))).not.toEqual([]);
    }
    if (kind === 'switch') {
      await reopen(async () => {
        await press('reader-mode-swipe');
        await waitFor(() => expect(screen.queryByTestId('reader-scroller')).toBeNull());
        await press('reader-mode-scroll');
      });
    }
    expectHeaderOnView(view);
    const photos = view.inView.filter(({ name }) => name.startsWith('reader-photo'));
    expect(photos.filter(({ isSharp }) => !isSharp)).toEqual([]);
    view.inView.forEach(({ name }) => seen.add(name));
  }
  expect(new Set(steps.map(({ kind }) => kind)).size).toBe(4);
  expect([...seen]).toContain(START);
  expect(getDate(getAtLine(view)) > addDays(FIRST, 14)).toBe(true);
});

test('with a day’s last lines in view, the header and Delete stay with that day', async () => {
  await renderApp({ seed: seedDays(2, () => 3), path: `read/${FIRST}` });
  const view = await ScrolledScreen.find('reader-scroller');
  const last = view.drawn.find(({ name }) => name.startsWith(`${FIRST} #2`));

  await scroll(view, [last.bottom - LINE - 31]);

  expect(getHeader()).toHaveTextContent(/Nov 1/);
  await press('reader-menu');
  await press('reader-delete');
  expect(await screen.findByText(/^Delete .*Nov 1/)).toBeOnTheScreen();
});

test.each([
  ['scroll', 'reader-scroller', LINE],
  ['swipe', 'reader-writing', 24]
])(
  'in %s mode 50,000 characters mount a few screens, and the place outlasts text size and rotation',
  async (readMode, testID, line) => {
    const body = createBody(FIRST, 440);
    const offset = body.indexOf('#300 ');
    await renderApp({
      seed: (services) => seedEntry(services, FIRST, { body, readMode }),
      path: `read/${FIRST}?offset=${offset}`
    });
    const view = await ScrolledScreen.find(testID);
    const expectPlace = async (number) => {
      await view.settle();
      expect(getAtLine(view, line).name).toContain(`#${number} `);
      expect(view.drawn.length).toBeLessThan(50);
      const paragraphs = view.inView.filter(getDate);
      expect(paragraphs.slice(1).map(({ top }) => top)).toEqual(
        paragraphs.slice(0, -1).map(({ bottom }) => near(bottom))
      );
    };
    await expectPlace(300);
    await scroll(view, [view.drawn.find(({ name }) => name.includes('#297 ')).top - line + 40]);

    await act(async () => saveSetting('readerTextScale', 1.6));
    await expectPlace(297);
    changeWindow(SIDEWAYS);
    await expectPlace(297);
    changeWindow(UPRIGHT);
    await expectPlace(297);

    // On Android a swipe would select a word, and a tap would scroll its paragraph into view.
    const isSelectable = readMode === 'scroll' || Platform.OS === 'ios';
    expect(screen.getByText(/#297 /).props.selectable).toBe(isSelectable);
    expect(view.element.props.scrollsChildToFocus).toBe(false);
  }
);

test('today’s short entry opens on the reading line, like any other day', async () => {
  const last = addDays(FIRST, 2);
  await renderApp({ at: `${last}T22:00`, seed: seedDays(3, () => 1), path: `read/${last}` });
  const view = await ScrolledScreen.find('reader-scroller');
  expect(view.inView.find(({ name }) => name === `reader-photo-${last}-0`).top).toEqual(near(LINE));
});

test('the place in a long caption outlasts a change of text size and of mode', async () => {
  const caption = Array.from(
    { length: 50 },
    (_, index) => `#${index} ${'바람이 불었다 '.repeat(4)}`
  ).join('');
  await renderApp({
    seed: (services) =>
      seedEntry(services, FIRST, { readMode: 'scroll', photos: [{ caption, height: 85 }, {}, {}] }),
    path: `read/${FIRST}`
  });
  let view = await ScrolledScreen.find('reader-scroller');
  const getCharacterAtLine = () => {
    const { name, top, bottom } = view.inView.find((item) => item.bottom > LINE);
    return caption.indexOf(name) + (name.length * (LINE - top)) / (bottom - top);
  };
  await scroll(view, [view.drawn.find(({ name }) => name.startsWith('#0 ')).top + 300]);
  const before = getCharacterAtLine();

  await act(async () => saveSetting('readerTextScale', 1.6));
  await view.settle();
  expect(Math.abs(getCharacterAtLine() - before)).toBeLessThan(20);

  await press('reader-mode-swipe');
  await press('reader-mode-scroll');
  view = await ScrolledScreen.find('reader-scroller');
  expect(Math.abs(getCharacterAtLine() - before)).toBeLessThan(20);
});

test('a day opens with its first two lines, unless its writing is in view, and a tap goes to it', async () => {
  const NEXT = addDays(FIRST, 1);
  await renderApp({
    seed: async (services) => {
      const day = { readMode: 'scroll', body: `Sunday\n\n${createBody(FIRST, 8)}` };
      await seedEntry(services, FIRST, { ...day, photos: [{ id: 'first' }, {}, {}] });
      await seedEntry(services, NEXT, { ...day, body: createBody(NEXT, 8) });
    },
    path: `read/${FIRST}`
  });
  const { inView } = await ScrolledScreen.find('reader-scroller');
  const [lead, photo] = inView.filter(({ top }) => top >= LINE);
  expect(lead.name).toMatch(`Sunday ${FIRST} #0`);
  expect(lead.bottom - lead.top).toEqual(near(2 * 31));
  expect(photo.name).toBe('reader-photo-first');
  expect(screen.getByText(new RegExp(`^${NEXT} #0`))).toBeOnTheScreen();
  expect(screen.getAllByTestId('reader-lead')).toHaveLength(1);

  await tap('reader-lead');

  const view = await ScrolledScreen.find('reader-scroller');
  expect(view.inView.find(({ name }) => name.startsWith('Sunday\n')).top).toEqual(near(LINE));
  expect(getHeader()).toHaveTextContent(/Nov 1.*Writing/);
});

test.each([
  ['layouts', 'scrolls'],
  ['scrolls', 'layouts']
])('rotated upright at the diary’s end it keeps the day, with %s before %s', async (...order) => {
  const last = addDays(FIRST, 2);
  changeWindow(SIDEWAYS);
  await renderApp({ at: `${last}T22:00`, seed: seedDays(3, () => 3), path: `read/${last}` });
  const view = await ScrolledScreen.find('reader-scroller');
  await scroll(view, [2000]);

  changeWindow(UPRIGHT);
  view.mount();
  expect(view.native.events).toHaveLength(1);
  await view.deliver(order);
  await view.settle();

  expect(getAtLine(view).name).toContain(`${last} #0`);
  expect(getHeader()).toHaveTextContent(/Nov 3.*Writing/);
});

test.each([
  ['flung', (frame) => 110 * 0.95 ** (frame % 45)],
  ['read slowly', () => 20]
])(
  'a screenful %s takes at most three commits, and shows no blank paper',
  async (_, getDistance) => {
    await renderApp({
      seed: async (services) => {
        for (let day = 0; day < 16; day++) {
          const date = addDays(FIRST, day);
          const photos = [
            { caption: '바람', lat: 37, lng: 127 },
            { height: 85 },
            {},
            { height: 85 }
          ];
          const entry = await seedEntry(services, date, {
            readMode: 'scroll',
            body: createBody(date, 3),
            photos
          });
          // As in a diary that has been read before.
          for (const { fileUri } of entry.photos)
            await services.device.photoFiles.getUri(fileUri, 'thumbnail');
        }
      },
      path: `read/${addDays(FIRST, 5)}`
    });
    const view = await ScrolledScreen.find('reader-scroller');
    const { offset, mounted } = view.native;
    const before = commits.count;

    for (let frame = 0; frame < 200; frame++) {
      view.native.scrollBy(getDistance(frame));
      expect(view.drawn.at(-1).top).toBeGreaterThan(mounted.viewHeight);
      await view.deliver();
      view.mount();
      await act(() => new Promise((resolve) => setTimeout(resolve)));
    }

    const screenfuls = (view.native.offset - offset) / mounted.viewHeight;
    expect(screenfuls).toBeGreaterThan(5);
    expect((commits.count - before) / screenfuls).toBeLessThanOrEqual(3);
  }
);

test('the handle follows a drag while shared values answer late, ignores a tap, and offers the way back in both modes', async () => {
  await renderApp({ seed: seedDays(21, () => 3), path: `read/${FIRST}` });
  const view = await ScrolledScreen.find('reader-scroller');
  await scroll(view, [500]);
  const left = getAtLine(view);
  const getHandle = () => screen.getByRole('adjustable', { name: 'Go to a day' });
  const drag = (...distances) =>
    withLateSharedValues(() =>
      act(async () =>
        fireGestureHandler(getByGestureTestId('day-handle'), [
          { state: State.BEGAN, translationY: 0 },
          ...[0, ...distances].map((translationY) => ({ state: State.ACTIVE, translationY })),
          { state: State.END, translationY: distances.at(-1) }
        ])
      )
    );

  await drag(4);
  expect(screen.queryByTestId('reader-way-back')).toBeNull();
  await drag(100, 200, 270);
  await waitFor(() => expect(getHeader()).toHaveTextContent(/Nov 11/));
  await drag(54);
  await waitFor(() => expect(getHeader()).toHaveTextContent(/Nov 13/));

  await tap('reader-mode-swipe');
  expect(screen.getByText('Back to Nov 1, 2026')).toBeOnTheScreen();
  await tap('reader-mode-scroll');
  await tap('reader-way-back');
  await waitFor(() => expect(getHeader()).toHaveTextContent(/Nov 1\D/));
  expect(getAtLine(await ScrolledScreen.find('reader-scroller'))).toMatchObject({
    name: left.name,
    top: near(left.top)
  });
  expect(screen.queryByTestId('reader-way-back')).toBeNull();

  fireEvent(getHandle(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitFor(() =>
    expect(getHandle()).toHaveAccessibilityValue({ now: 2, text: 'Nov 2, 2026' })
  );
});
