import fc from 'fast-check';

import { getPhotoSize } from '@/utils/reader/continuous/rowSizes';
import { getFrame, isOutdated } from '@/utils/reader/continuous/stripFrame';
import {
  changeContent,
  measureRow,
  measureView,
  openStrip
} from '@/utils/reader/continuous/stripLayout';
import { getReading } from '@/utils/reader/continuous/stripReading';
import { followScroll } from '@/utils/reader/continuous/stripScroll';
import { cutParagraphs } from '@/utils/reader/paragraphUtils';

import { NativeScroller } from '../support/nativeScroller';

const VIEW = 800;
const HEAD = 56;
const LOADED = 40;
const PLAIN = {
  rows: Array.from({ length: 40 }, (_, index) => ({ key: `${index}`, page: 0 })),
  hasStart: true,
  head: HEAD,
  tail: 0,
  guessHeight: () => 300
};

/** A strip over `count` rows, of which those near the one being read are loaded, on a phone. */
const createPhone = (count, start, sizes, { viewHeight = VIEW, tail = 600 } = {}) => {
  const all = Array.from({ length: count }, (_, index) => ({
    key: `${index}`,
    index,
    page: index
  }));
  const getHeight = ({ index }) => sizes[index % sizes.length];
  const load = (index) => {
    const first = Math.max(0, index - (index % 10) - LOADED);
    const rows = all.slice(first, index + LOADED + 10 - (index % 10));
    return { rows, hasStart: first === 0, head: HEAD, tail, guessHeight: () => 300 };
  };
  const content = load(start);
  let strip = openStrip(content, { index: start - content.rows[0].index, fraction: 0 }, viewHeight);
  let drawn = strip;
  const update = (next) => {
    strip = next;
    if (isOutdated(drawn, strip)) drawn = strip;
  };
  const props = {
    contentOffset: { y: -strip.origin },
    maintainVisibleContentPosition: { minIndexForVisible: 1 }
  };
  const native = new NativeScroller();
  let shown = [];
  const getDrawn = () => getFrame(drawn).sections.flatMap(({ rows }) => rows);

  const phone = {
    native,
    getReading: () => getReading(strip),
    getDrawn,
    getInView: () =>
      shown
        .map(({ row, top }) => ({ ...row, top: top - native.offset, height: getHeight(row) }))
        .filter(({ top, height }) => top + height > 0 && top < viewHeight),
    deliver: () => native.events.splice(0).forEach((event) => update(followScroll(strip, event))),
    load: () => update(changeContent(strip, load(getReading(strip).row.index))),
    resize: (height) => (viewHeight = height),
    measureView: () => update(measureView(strip, viewHeight)),
    measure: () => {
      for (let row; (row = getDrawn().find((one) => !(one.row.key in strip.heights))?.row);)
        update(measureRow(strip, row.key, getHeight(row)));
    },
    mount: () => {
      const { origin, contentHeight } = getFrame(drawn);
      shown = getDrawn().filter(({ isShown }) => isShown);
      const children = [
        { id: 'rows', top: 0, height: contentHeight },
        { id: 'marker', top: -origin, height: 0 }
      ];
      native.mount({ props, viewHeight, contentHeight, children });
    },
    catchUp: () => ['deliver', 'load', 'measure', 'mount'].forEach((step) => phone[step]())
  };
  phone.measure();
  phone.mount();
  return phone;
};

const expectStill = (phone, work) => {
  const before = phone.getInView();
  work();
  expect(phone.getInView()).toEqual(before);
};

describe('the strip', () => {
  const sizes = fc.array(fc.integer({ min: 60, max: 900 }), { minLength: 1, maxLength: 9 });
  const step = fc.oneof(
    fc.integer({ min: -400, max: 400 }),
    fc.constantFrom('deliver', 'load', 'measure', 'mount')
  );

  test('opens on its row, and nothing moves but by the finger, in whatever order events come', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 70 }),
        sizes,
        fc.constantFrom(-300, 0, 300),
        fc.array(step, { minLength: 150, maxLength: 150 }),
        (start, heights, drift, steps) => {
          const phone = createPhone(400, start, heights);
          expect(phone.getInView().find(({ index }) => index === start).top).toBe(HEAD);
          for (const [turn, next] of steps.entries()) {
            if (typeof next === 'number') phone.native.scrollBy(Math.round((next + drift) / 2));
            else expectStill(phone, phone[next]);
            if (turn % 3 === 2) expectStill(phone, phone.catchUp);
          }
          phone.catchUp();
          const inView = phone.getInView();
          const atLine = inView.findIndex(({ top, height }) => top + height > HEAD);
          expect(inView.slice(atLine, atLine + 2).map(({ index }) => index)).toContain(
            phone.getReading().row.index
          );
          inView
            .slice(1)
            .forEach(({ top }, at) => expect(top).toBe(inView[at].top + inView[at].height));
        }
      ),
      { numRuns: 60 }
    );
  });

  test('shows its rows once they are measured, however late the view gives its own height', () => {
    fc.assert(
      fc.property(fc.nat(39), fc.integer({ min: 90, max: 400 }), fc.nat(6), (index, size, late) => {
        let strip = openStrip(PLAIN, { index, fraction: 0 }, VIEW);
        const getDrawn = () => getFrame(strip).sections.flatMap((section) => section.rows);
        for (let turn = 0; turn < PLAIN.rows.length; turn++) {
          if (turn === late) strip = measureView(strip, VIEW - 160);
          const next = getDrawn().find(({ row }) => !(row.key in strip.heights));
          if (next) strip = measureRow(strip, next.row.key, size);
        }
        expect(getDrawn().filter(({ isShown }) => !isShown)).toEqual([]);
      }),
      { numRuns: 400 }
    );
  });

  test('scrolls up past the end of its runway without a jump, and stops at the start', () => {
    const phone = createPhone(700, 650, [420, 90, 333]);
    for (let frame = 0; frame < 500; frame++) {
      phone.native.scrollBy(-500);
      expectStill(phone, phone.catchUp);
      expect(phone.getDrawn().length).toBeLessThan(25);
    }
    expect(phone.native.offset).toBe(0);
    expect(phone.getInView()[0]).toMatchObject({ index: 0, top: HEAD });
  });

  test('a scroll up that outruns the layout moves nothing that was on show', () => {
    const phone = createPhone(400, 200, [120, 90, 333]);
    phone.native.scrollBy(-1);
    phone.catchUp();
    const [{ row, top }] = phone.getDrawn();
    phone.native.scrollBy(top - phone.native.offset - 700);
    phone.catchUp();
    expect(phone.getInView().find(({ key }) => key === row.key).top).toBe(700);
  });

  test.each([-60_000, 9000])(
    'a leap of %i points, past all that is drawn, ends on rows',
    (leap) => {
      const phone = createPhone(400, 200, [420, 90, 333]);
      phone.native.scrollBy(leap);
      for (let turn = 0; turn < 3; turn++) phone.catchUp();
      const inView = phone.getInView();
      expect(inView[0].top).toBeLessThanOrEqual(0);
      expect(inView.map(({ index }) => index)).toContain(phone.getReading().row.index);
    }
  );

  test.each([1.5, 2.625, 2.75, 3.5])(
    'at density %d a row comes to rest, though its height rounds by where it lies',
    (density) => {
      fc.assert(
        fc.property(fc.integer({ min: 60, max: 3000 }), (pixels) => {
          const [less, more] = [pixels / density, (pixels + 1) / density];
          const measureBoth = (strip) => measureRow(measureRow(strip, '1', less), '1', more);
          const rested = measureBoth(openStrip(PLAIN, { index: 0, fraction: 0 }, VIEW));
          expect(measureBoth(rested)).toBe(rested);
        })
      );
    }
  );

  test.each([
    ['no content', 100_000, 0],
    ['a short page', 100_000, 2400],
    ['an older strip', 3000, 3400]
  ])('a recycled scroll view that first reports %s moves nothing', (_, offset, contentHeight) => {
    const phone = createPhone(400, 200, [420]);
    phone.native.events.unshift({ offset, contentHeight, viewHeight: VIEW, time: 0 });
    expectStill(phone, phone.catchUp);
    expect(phone.getReading().row.index).toBe(200);
  });

  test.each([
    ['layout first', ['measureView', 'deliver']],
    ['layout first, and mounted', ['measureView', 'mount', 'deliver']],
    ['scroll first', ['deliver', 'measureView']],
    ['scroll first, and mounted', ['deliver', 'mount', 'deliver', 'mount', 'measureView']]
  ])('at the end, a view that grows keeps its place: %s', (_, order) => {
    const phone = createPhone(400, 398, [420], { viewHeight: 390, tail: 0 });
    phone.native.scrollBy(9000);
    phone.catchUp();
    expect(phone.getInView()).toMatchObject([{ index: 399, top: -30 }]);

    phone.resize(844);
    ['mount', ...order, 'catchUp', 'catchUp'].forEach((step) => phone[step]());

    expect(phone.getReading().row.index).toBe(399);
    expect(phone.getInView().at(-1)).toMatchObject({ index: 399, top: HEAD });
  });

  test('reading on begins with a scroll down, and lasts past the place where it opened', () => {
    const phone = createPhone(400, 200, [420]);
    const seen = [10, -210, 100, 100, 100, -30].map((distance) => {
      phone.native.scrollBy(distance);
      phone.catchUp();
      return phone.getReading().isOnwards;
    });
    expect(seen).toEqual([false, false, true, true, true, false]);
  });

  test('photos that rush past stay thumbnails, and sharpen as the fling slows', () => {
    const phone = createPhone(400, 200, [420]);
    const isReadSharp = () =>
      phone.getDrawn().find(({ row }) => row === phone.getReading().row).isSharp;
    for (let frame = 0; frame < 60; frame++) {
      phone.native.scrollBy(80);
      phone.catchUp();
    }
    expect(isReadSharp()).toBe(false);
    phone.native.scrollBy(4);
    phone.catchUp();
    expect(isReadSharp()).toBe(true);
  });
});

describe('paragraphs', () => {
  test('every line and blank line of the writing is kept, and each piece knows its place', () => {
    const part = fc.constantFrom('a', '바람 ', '👨‍👩‍👧', '\n', '\n\n', '\r\n', ' ');
    fc.assert(
      fc.property(fc.array(part, { maxLength: 600, size: 'max' }), (parts) => {
        const body = parts.join('');
        const paragraphs = cutParagraphs(body);
        const texts = paragraphs.map(({ text }) => text.replaceAll('\u00A0', ''));
        expect(texts.join('\n')).toBe(body.trimEnd().replaceAll('\r', ''));
        paragraphs.forEach(({ start }, index) =>
          expect(body.slice(start).replaceAll('\r', '').startsWith(texts[index])).toBe(true)
        );
      })
    );
  });

  test('a single line break begins a paragraph', () => {
    expect(cutParagraphs('하나\n둘\n\n셋')).toEqual([
      { start: 0, text: '하나' },
      { start: 3, text: '둘\n\u00A0' },
      { start: 6, text: '셋' }
    ]);
  });

  test.each([
    ['one word', 'x'.repeat(50_000)],
    ['sentences', 'It rained. '.repeat(4500).trim()],
    ['one-letter paragraphs', 'a\n\n'.repeat(16_000).trim()],
    ['emoji', '👨‍👩‍👧👍🏽😀'.repeat(3000)]
  ])('50,000 characters of %s make a bounded number of whole pieces', (_, body) => {
    const texts = cutParagraphs(body).map(({ text }) => text);
    expect(texts.length).toBeLessThan(1200);
    expect(Math.max(...texts.map((text) => text.length))).toBeLessThan(1100);
    expect(texts.join('').replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
    expect(texts.filter((text) => /^([\uDC00-\uDFFF\u200D]|🏽)|\u200D$/.test(text))).toEqual([]);
  });
});

test.each([
  ['an ordinary photo', [2560, 1920], [390, 844], [390, 293]],
  ['a screenshot of a long page', [1080, 12_000], [390, 844], [390, 4333]],
  ['a panorama', [6720, 1440], [390, 844], [1120, 240]],
  ['an ordinary photo, sideways', [2560, 1920], [844, 390], [520, 390]],
  ['a screenshot of a long page, sideways', [1080, 12_000], [844, 390], [560, 6222]],
  ['a panorama, sideways', [6720, 1440], [844, 390], [844, 181]]
])('%s is stacked at a size that can be read', (_, photo, screen, stacked) => {
  const toSize = ([width, height]) => ({ width, height });
  expect(getPhotoSize(toSize(photo), toSize(screen))).toEqual(toSize(stacked));
});
