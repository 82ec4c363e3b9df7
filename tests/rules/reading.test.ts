import fc from 'fast-check';

import { addDays } from '@/utils/dateUtils';
import { createPages, findPage, getPagesInReach, widenOverKept } from '@/utils/reader/pageUtils';
import { getParagraphs } from '@/utils/reader/paragraphUtils';
import {
  carryPosition,
  countBlocks,
  findBlockAtLine,
  getLineInBlock,
  getOpeningPosition
} from '@/utils/reader/positionUtils';
import { getSettlingPage } from '@/utils/reader/swipeUtils';
import { getPanRanges, zoomAround } from '@/utils/reader/zoomUtils';

const DATE = '2027-01-03';
const names = fc.uniqueArray(fc.nat(30).map(String), { minLength: 1, maxLength: 8 });
const createDay = (photos, paragraphs, date = DATE) => ({
  date,
  paragraphs,
  photos: photos.map((id) => ({ id: `${date} ${id}`, width: 4, height: 3 }))
});
const day = fc.tuple(names, names).map(([photos, paragraphs]) => createDay(photos, paragraphs));
const days = fc
  .array(fc.tuple(names, names), { minLength: 1, maxLength: 6 })
  .map((outlines) =>
    outlines.map(([photos, paragraphs], index) =>
      createDay(photos, paragraphs, addDays(DATE, index * 40))
    )
  );
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('the position', () => {
  test('every block lies on exactly one page, in reading order', () => {
    fc.assert(
      fc.property(days, (diary) => {
        const pages = createPages(diary, false, false);
        const places = diary.flatMap((one) =>
          Array.from({ length: countBlocks(one) }, (_, block) =>
            findPage(pages, { date: one.date, block })
          )
        );
        expect([...new Set(places)]).toEqual([...pages.keys()]);
        expect(pages.filter((page) => page.isDiaryStart)).toEqual([pages[0]]);
        expect(pages.filter((page) => page.isDiaryEnd)).toEqual([pages.at(-1)]);
      })
    );
  });

  test('a scroll offset and a position convert both ways without drift, wherever the list starts', () => {
    const heights = fc.array(fc.integer({ min: 31, max: 4000 }), { minLength: 1, maxLength: 40 });
    fc.assert(
      fc.property(
        heights,
        between(0, 1),
        fc.integer({ min: -9000, max: 9000 }),
        (sizes, share, shift) => {
          const getSpan = (index, origin = 0) => ({
            top: sizes.slice(0, index).reduce((a, b) => a + b, origin),
            height: sizes[index]
          });
          const line = Math.round(share * getSpan(sizes.length).top);
          const found = findBlockAtLine(sizes.length, getSpan, line);

          expect(getLineInBlock(getSpan(found.index), found.fraction)).toBeCloseTo(line);
          expect(
            findBlockAtLine(sizes.length, (index) => getSpan(index, shift), line + shift)
          ).toEqual(found);
          // The block named is always on the screen.
          expect(getSpan(found.index).top - line).toBeLessThan(160);
          expect(found.fraction).toBeLessThanOrEqual(1);
        }
      )
    );
  });

  test('an edit keeps the same photo or paragraph, or else a block of the same kind', () => {
    fc.assert(
      fc.property(day, day, fc.nat(), between(0, 1), (before, after, pick, fraction) => {
        const getNames = (one) => [...one.photos.map(({ id }) => id), ...one.paragraphs];
        const position = { date: DATE, block: pick % countBlocks(before), fraction };
        const name = getNames(before)[position.block];
        const carried = carryPosition(position, before, after);

        expect(carryPosition(position, before, before)).toEqual(position);
        expect(carried.block).toBeLessThan(countBlocks(after));
        expect(carried.block < after.photos.length).toBe(position.block < before.photos.length);
        if (getNames(after).includes(name))
          expect([getNames(after)[carried.block], carried.fraction]).toEqual([name, fraction]);
      })
    );
  });

  test('a day opens where it was left only if that is its own and still there', () => {
    const one = createDay(['a'], ['b']);
    const start = { date: DATE, block: 0, fraction: 0 };
    const kept = { date: DATE, block: 1, fraction: 0.5 };
    expect(getOpeningPosition(one, kept)).toBe(kept);
    for (const other of [null, { ...kept, date: '2027-01-04' }, { ...kept, block: 2 }]) {
      expect(getOpeningPosition(one, other)).toEqual(start);
    }
  });

  test('the pages drawn surround the one in view, and are bounded', () => {
    fc.assert(
      fc.property(days, fc.nat(), (diary, pick) => {
        const pages = createPages(diary, true, true);
        const place = pick % pages.length;
        const [first, last] = getPagesInReach(pages, place, 390, 2000);
        expect(first).toBeLessThanOrEqual(Math.max(0, place - 4));
        expect(last).toBeGreaterThanOrEqual(Math.min(pages.length - 1, place + 4));
        expect(last - first).toBeLessThanOrEqual(24);
      })
    );
  });

  test('pages that were drawn stay, but only next to those in reach and within the limit', () => {
    fc.assert(
      fc.property(days, fc.nat(), fc.nat(), fc.nat(20), (diary, pick, start, length) => {
        const pages = createPages(diary, true, true);
        const getReach = (points) => getPagesInReach(pages, pick % pages.length, 390, points);
        const [least, most] = [getReach(600), getReach(3000)];
        const kept = pages.slice(start % pages.length).slice(0, length);
        const [first, last] = widenOverKept(pages, least, most, kept);

        expect([most[0], first, least[0], least[1], last, most[1]]).toEqual(
          [...most, ...least, first, last].sort((a, b) => a - b)
        );
        const added = [...pages.slice(first, least[0]), ...pages.slice(least[1] + 1, last + 1)];
        expect(kept).toEqual(expect.arrayContaining(added));
        if (first > most[0]) expect(kept).not.toContain(pages[first - 1]);
        if (last < most[1]) expect(kept).not.toContain(pages[last + 1]);
      })
    );
  });
});

describe('paragraphs', () => {
  test('every line and blank line of the writing is kept', () => {
    const body = fc.array(fc.constantFrom('a', '바람 ', '👨‍👩‍👧', '\n', '\n\n', ' '), {
      maxLength: 300,
      size: 'max'
    });
    fc.assert(
      fc.property(body, (parts) => {
        const text = parts.join('');
        expect(getParagraphs(text).join('\n').replaceAll('\u00A0', '')).toBe(text.trimEnd());
      })
    );
  });

  test.each([
    ['one word', 'x'.repeat(50_000)],
    ['sentences', 'It rained. '.repeat(4500).trim()],
    ['one-letter paragraphs', 'a\n\n'.repeat(16_000).trim()],
    ['emoji', '👨‍👩‍👧👍🏽😀'.repeat(4000)]
  ])('50,000 characters of %s make a bounded number of whole blocks', (_, body) => {
    const blocks = getParagraphs(body);
    expect(blocks.length).toBeLessThan(600);
    expect(Math.max(...blocks.map((block) => block.length))).toBeLessThan(2100);
    expect(blocks.join('').replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
    expect(blocks.filter((block) => /^([\uDC00-\uDFFF\u200D]|🏽)|\u200D$/.test(block))).toEqual([]);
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
    expect(
      getPanRanges({ width: 400, height: 300, centerY: 380 }, { width: 400, height: 800 }, 4)
    ).toEqual({ x: [-600, 600], y: [-180, 220] });
    expect(
      getPanRanges({ width: 400, height: 100, centerY: 380 }, { width: 400, height: 800 }, 2).y
    ).toEqual([0, 0]);
  });
});
