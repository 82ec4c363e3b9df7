import fc from 'fast-check';
import { createStore } from 'jotai';

import {
  jumpsAtom,
  moveAtom,
  pageAtom,
  pagesAtom,
  positionAtom,
  showWindowAtom,
  slidesAtom,
  turnAtom
} from '@/atoms/readerAtoms';
import { addDays, getSaturday, getWeekId } from '@/utils/dateUtils';
import { getPanRanges, getSettlingPage, zoomAround } from '@/utils/motionUtils';
import { carryOffset } from '@/utils/reader/carryUtils';
import { getHeaderBottom, getPageLayout, getSwipeLayout } from '@/utils/reader/photoLayout';
import { getStartMode, getStartPosition } from '@/utils/reader/startUtils';
import { createPages, findPlace, getPageStart } from '@/utils/reader/windowUtils';
import { carryZoom, getMaxScale, getZoomAt } from '@/utils/reader/zoomUtils';

const DATE = '2027-01-03';
const TODAY = '2027-02-10';

const createDay = (date, photos = ['a'], body = 'Words', updatedAt = '1') => ({
  id: date,
  date,
  weekId: getWeekId(date),
  body,
  updatedAt,
  readMode: 'swipe',
  photos: photos.map((id) => ({ id: `${date} ${id}` }))
});
const createWindow = (days, date = DATE) => ({ weekId: getWeekId(date), days });
const open = (days, position) => {
  const store = createStore();
  const show = (next) =>
    store.set(showWindowAtom, createWindow(next, store.get(positionAtom).date), TODAY);
  store.set(positionAtom, position);
  show(days);
  store.set(moveAtom, position);
  return { store, show };
};

const names = fc.uniqueArray(fc.nat(12).map(String), { minLength: 1, maxLength: 4 });
const diaries = fc
  .uniqueArray(fc.tuple(fc.nat(40), names), {
    selector: ([day]) => day,
    minLength: 1,
    maxLength: 14
  })
  .map((days) =>
    days.sort(([a], [b]) => a - b).map(([day, photos]) => createDay(addDays(DATE, day), photos))
  );
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('pages', () => {
  test('each has a position of its own, and each finished week closes after its last day', () => {
    fc.assert(
      fc.property(diaries, (days) => {
        const pages = createPages(createWindow(days), TODAY);
        expect(pages.map((page) => findPlace(pages, getPageStart(page)))).toEqual([
          ...pages.keys()
        ]);
        expect(pages.filter((page) => page.isDiaryStart)).toEqual([pages[0]]);
        expect(pages.filter((page) => page.isDiaryEnd)).toEqual([pages.at(-1)]);

        const lastDays = new Map(days.map((day) => [day.weekId, day.date]));
        const isFinished = ([weekId, date]) =>
          getSaturday(weekId) < TODAY || getSaturday(weekId) === date;
        expect(pages.filter(({ kind }) => kind === 'close').map(({ day }) => day.date)).toEqual(
          [...lastDays].filter(isFinished).map(([, date]) => date)
        );
      })
    );
  });
});

describe('the position', () => {
  test('an index keeps its page through any turns, however the window moves', () => {
    fc.assert(
      fc.property(diaries, fc.array(fc.integer({ min: -2, max: 3 })), (days, steps) => {
        const all = createPages(createWindow(days), TODAY);
        const { store, show } = open(days, { date: days[0].date });
        for (const step of steps) {
          const { current, first, last } = store.get(slidesAtom);
          const index = Math.min(last, Math.max(first, current + step));
          store.set(turnAtom, index);
          const { weekId } = store.get(pageAtom).day;
          show(days.filter((day) => day.weekId >= addDays(weekId, -7)));

          expect(store.get(pageAtom).key).toBe(all[index].key);
          for (const slide of store.get(slidesAtom).slides)
            expect(slide.page.key).toBe(all[slide.index].key);
        }
        expect(store.get(jumpsAtom)).toBe(0);
      })
    );
  });

  test('reading the same days again changes nothing', () => {
    const { store, show } = open([createDay(DATE)], { date: DATE, offset: 2 });
    const pages = store.get(pagesAtom);
    show([createDay(DATE)]);
    expect(store.get(pagesAtom)).toBe(pages);
    expect(store.get(jumpsAtom)).toBe(0);
  });

  test('the line read last is still there after turning away and back', () => {
    const place = { date: DATE, offset: 3, fraction: 0.5 };
    const { store } = open([createDay(DATE, ['a', 'b', 'c'])], place);
    for (const index of [-1, -2, -3, 0]) store.set(turnAtom, index);
    expect(store.get(positionAtom)).toEqual(place);
  });

  test('an edit keeps the same photo, or else the one in its place', () => {
    fc.assert(
      fc.property(names, names, fc.nat(), (before, after, pick) => {
        const number = pick % before.length;
        const { store, show } = open([createDay(DATE, before)], {
          date: DATE,
          photoId: `${DATE} ${before[number]}`
        });
        show([createDay(DATE, after, 'Words', '2')]);
        const kept = after.includes(before[number])
          ? before[number]
          : (after[number] ?? after.at(-1));
        expect(store.get(pageAtom).photo.id).toBe(`${DATE} ${kept}`);
      })
    );
  });

  test('an edit keeps the same line, also one that it changed, with lines added above and below', () => {
    const lines = Array.from({ length: 15 }, (_, line) => `Paragraph ${line} of the day.`);
    const added = fc.array(fc.constantFrom('', 'New.', '새 줄'));
    fc.assert(
      fc.property(
        fc.nat(14),
        added,
        added,
        fc.boolean(),
        fc.constantFrom('\n', '\n\n'),
        (read, above, below, isChanged, gap) => {
          const edited = isChanged ? lines.with(read, `Paragraph ${read} of that day.`) : lines;
          const [before, after] = [lines.join(gap), [...above, ...edited, ...below].join(gap)];
          const find = (text) => text.indexOf(`Paragraph ${read} `) + 4;
          expect(carryOffset(find(before), before, after)).toBe(find(after));
        }
      )
    );
  });

  test('whatever an edit does, the place lies within the writing', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n') });
    fc.assert(
      fc.property(text, text, fc.nat(), (before, after, pick) => {
        const offset = pick % (before.length + 1);
        expect(carryOffset(offset, before, before)).toBe(offset);
        expect(carryOffset(offset, before, after)).toBeLessThanOrEqual(after.length);
      })
    );
  });

  test('a delete rests on a neighbour, and its Undo leads back to the same line', () => {
    const days = [DATE, '2027-01-04', '2027-01-05'].map((date) => createDay(date));
    const place = { date: '2027-01-04', offset: 3 };
    const { store, show } = open(days, place);

    show([days[0], days[2]]);
    expect(store.get(positionAtom)).toEqual({ date: '2027-01-05' });
    show(days);
    expect(store.get(positionAtom)).toEqual(place);
    show([days[0]]);
    expect(store.get(positionAtom)).toEqual({ date: DATE });
    expect(show([])).toBe(false);
  });

  test('a day opens where the route says, else where it was left, else at its start', () => {
    const day = createDay(DATE, ['a', 'b'], 'One.\n\nTwo.\nMore.\n\nThree.');
    const kept = { date: DATE, offset: 6, fraction: 0.5 };
    const start = (route, stored) => getStartPosition(day, { date: DATE, ...route }, stored);

    expect(start({}, { ...kept, mode: 'scroll' })).toEqual(kept);
    expect(start({}, { ...kept, date: '2027-01-04' })).toEqual({ date: DATE });
    expect(start({ photoId: 'x' }, kept)).toEqual({ date: DATE, photoId: 'x' });
    expect([9, -4, NaN, 1e9].map((offset) => start({ offset }, kept).offset)).toEqual([
      9, 0, 0, 24
    ]);
    // As version 1.0 kept it.
    expect(start({}, { date: DATE, block: 3, fraction: 0.2 })).toEqual({ date: DATE });

    expect(getStartMode(day, kept, null)).toBe('swipe');
    expect(getStartMode(day, { ...kept, mode: 'scroll' }, null)).toBe('scroll');
    expect(getStartMode(day, { ...kept, mode: 'swipe' }, 'scroll')).toBe('scroll');
  });
});

describe('a swiped photo', () => {
  const UPRIGHT = { width: 390, height: 844, top: 47, bottom: 34, side: 0 };
  const SIDEWAYS = { width: 844, height: 390, top: 0, bottom: 21, side: 47 };
  const side = fc.integer({ min: 8, max: 16_000 });
  const photos = fc.record({ width: side, height: side, caption: fc.string({ size: 'large' }) });
  const screens = fc.constantFrom(
    { width: 320, height: 568, top: 20, bottom: 0, side: 0 },
    UPRIGHT
  );

  test('a photo lies clear of the header, and no caption takes more than a few lines from it', () => {
    fc.assert(
      fc.property(photos, screens, (photo, screen) => {
        const { height, tuck } = getSwipeLayout(photo, screen);
        const top = (screen.height - height * tuck.scale) / 2 + tuck.y;
        expect(top).toBeGreaterThan(getHeaderBottom(screen) - 0.01);
        expect(top + height * tuck.scale).toBeLessThan(screen.height - screen.bottom - 43);
        expect(height * tuck.scale).toBeGreaterThan(Math.min(height, screen.height * 0.6) - 0.01);
      })
    );
  });

  test('any picture can be zoomed until it covers the screen', () => {
    fc.assert(
      fc.property(photos, screens, (photo, screen) => {
        const layout = getSwipeLayout(photo, screen);
        const most = getMaxScale(layout);
        expect(layout.width * most).toBeGreaterThanOrEqual(screen.width);
        expect(layout.height * most).toBeGreaterThanOrEqual(screen.height);
      })
    );
  });

  test('no words squeeze a first photo to under a quarter of the screen, or lie over it sideways', () => {
    const bodies = fc.string({ unit: fc.constantFrom('가', 'a', '\n'), size: 'large' });
    fc.assert(
      fc.property(photos, screens, bodies, fc.boolean(), (photo, screen, body, hasWriting) => {
        const page = { photo, day: { body }, number: 0, hasWriting, isDiaryEnd: true };
        const { height, tuck } = getPageLayout(page, screen);
        expect(height * tuck.scale).toBeGreaterThan(Math.min(height, screen.height / 4) - 0.01);

        const beside = getPageLayout({ ...page, hasWriting: true }, SIDEWAYS);
        expect(beside.tuck.x + (beside.width * beside.tuck.scale) / 2).toBeLessThan(0.01);
      })
    );
  });

  test('a tall screenshot opens at the tapped part, clear of the status bar, and stays there as the phone rotates', () => {
    const screenshot = { width: 1080, height: 12_000, caption: '' };
    const [upright, sideways] = [UPRIGHT, SIDEWAYS].map((screen) =>
      getSwipeLayout(screenshot, screen)
    );
    const getMiddle = ({ y, scale }, { height }) => 0.5 - y / (height * scale);

    fc.assert(
      fc.property(between(0.1, 0.9), (at) => {
        const zoom = getZoomAt(upright, UPRIGHT, at);
        const rotated = carryZoom(zoom, upright, sideways, SIDEWAYS);
        expect(upright.width * zoom.scale).toBeCloseTo(390);
        expect(sideways.width * rotated.scale).toBeCloseTo(844 - 2 * 47);
        expect(getMiddle(zoom, upright)).toBeCloseTo(at);
        expect(getMiddle(rotated, sideways)).toBeCloseTo(at);
      })
    );
    const { y, scale } = getZoomAt(upright, UPRIGHT, 0);
    expect((844 - upright.height * scale) / 2 + y).toBeCloseTo(47);
  });
});

describe('gestures', () => {
  test('a flick turns exactly one page, however far the last turn has got', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -500, max: 500 }),
        between(-3, 3),
        between(400, 9000),
        (target, lag, speed) => {
          expect(getSettlingPage(target, target + lag, -30, -speed)).toBe(target + 1);
          expect(getSettlingPage(target, target + lag, 30, speed)).toBe(target - 1);
          expect(getSettlingPage(target, target + lag, -30, speed)).toBe(target);
        }
      )
    );
  });

  test('a slow drag turns from 35% of the width', () => {
    expect([0.3, 0.4, -0.3, -0.4].map((moved) => getSettlingPage(5, 5 + moved, -moved, 0))).toEqual(
      [5, 6, 5, 4]
    );
  });

  test('zooming keeps the point under the fingers', () => {
    fc.assert(
      fc.property(
        between(1, 6),
        between(1, 6),
        between(-300, 300),
        between(-200, 200),
        (from, to, x, point) => {
          const zoomed = zoomAround({ scale: from, x, y: 0 }, to, point, 0);
          expect((point - zoomed.x) / to).toBeCloseTo((point - x) / from);
        }
      )
    );
  });

  test('a zoomed photo can show each of its edges, and no more', () => {
    const screen = { width: 400, height: 800 };
    expect(getPanRanges({ width: 400, height: 300 }, screen, 4)).toEqual({
      x: [-600, 600],
      y: [-200, 200]
    });
    expect(getPanRanges({ width: 400, height: 100 }, screen, 2).y[1]).toBe(0);
  });
});
