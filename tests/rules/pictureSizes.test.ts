import fc from 'fast-check';

import { MAX_DECODED_PIXELS, PHOTO_SIZE, THUMBNAIL_SIZE } from '@/lib/constants/limits';
import { getDecodeEdge, getPixelRect, getReducedSize } from '@/utils/pictureSizeUtils';

const WHOLE = { x: 0, y: 0, w: 1, h: 1 };

const side = fc.oneof(fc.integer({ min: 1, max: 4000 }), fc.integer({ min: 1, max: 60_000 }));
const size = fc.record({ width: side, height: side });
const rule = fc.constantFrom(PHOTO_SIZE, THUMBNAIL_SIZE);
const fraction = fc.double({ min: 0, max: 1, noNaN: true });

const getEdges = ({ width, height }) => [Math.min(width, height), Math.max(width, height)];

/** What a decoder gives when it is asked for at most `edge`. */
const decode = ({ width, height }, edge) => {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.ceil(width * scale - 1e-6), height: Math.ceil(height * scale - 1e-6) };
};

test.each([
  ['a camera photo', 4032, 3024, [2560, 1920], [400, 300]],
  ['a screenshot', 1080, 2400, [1080, 2400], [225, 500]],
  ['a scrolling screenshot', 1080, 12_000, [1080, 12_000], [212, 2357]],
  ['a panorama', 14_000, 3000, [6720, 1440], [1050, 225]],
  ['an endless screenshot', 1080, 32_000, [540, 16_000], [84, 2500]],
  ['a small picture', 320, 200, [320, 200], [320, 200]]
])('%s of %i×%i is kept at %j, with a thumbnail of %j', (_, width, height, photo, thumbnail) => {
  expect(Object.values(getReducedSize({ width, height }, PHOTO_SIZE))).toEqual(photo);
  expect(Object.values(getReducedSize({ width, height }, THUMBNAIL_SIZE))).toEqual(thumbnail);
});

test('a kept picture has its proportions, is never enlarged, and stays within the limits', () => {
  fc.assert(
    fc.property(size, rule, (original, limits) => {
      const { width, height } = getReducedSize(original, limits);

      expect(Number.isInteger(width) && Number.isInteger(height)).toBe(true);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
      expect(width <= original.width && height <= original.height).toBe(true);
      expect(Math.max(width, height)).toBeLessThanOrEqual(limits.maxEdge);
      expect(width * height).toBeLessThanOrEqual(limits.maxPixels);
      expect(Math.abs(width * original.height - height * original.width)).toBeLessThanOrEqual(
        original.width + original.height
      );
    }),
    { numRuns: 1000 }
  );
});

test('it is as small as it may be, and its short edge gives way only to a limit', () => {
  fc.assert(
    fc.property(size, rule, (original, { longEdge, shortEdge, maxEdge, maxPixels }) => {
      const kept = getReducedSize(original, { longEdge, shortEdge, maxEdge, maxPixels });
      const [short, long] = getEdges(kept);
      const isAtLimit = long >= maxEdge - 1 || (short + 1) * (long + 1) > maxPixels;

      expect(long <= longEdge || short <= shortEdge).toBe(true);
      expect(long).toBeGreaterThanOrEqual(Math.min(longEdge, getEdges(original)[1]));
      expect(isAtLimit || short >= Math.min(shortEdge, getEdges(original)[0])).toBe(true);
    }),
    { numRuns: 1000 }
  );
});

test('a phone, which decodes a reduced copy, keeps what a browser does to a pixel of width', () => {
  const photo = size.filter((one) => getEdges(one)[1] < 14 * getEdges(one)[0]);
  fc.assert(
    fc.property(photo, rule, (original, limits) => {
      const decoded = decode(original, getDecodeEdge(decode(original, 1200), WHOLE, limits));
      const wanted = getEdges(getReducedSize(original, limits));

      getEdges(getReducedSize(decoded, limits)).forEach((edge, index) =>
        expect(Math.abs(edge - wanted[index])).toBeLessThanOrEqual(1 + wanted[index] / wanted[0])
      );
    }),
    { numRuns: 1000 }
  );
});

test('a small crop is decoded larger, as far as memory allows', () => {
  const shape = { width: 1200, height: 900 };
  const getEdge = (part) => getDecodeEdge(shape, { ...WHOLE, w: part, h: part }, PHOTO_SIZE);

  expect([1, 0.5].map(getEdge)).toEqual([2560, 5120]);
  expect(getEdge(0.1) ** 2 * 0.75).toBeCloseTo(MAX_DECODED_PIXELS, -5);
});

test('a crop is whole pixels inside the image, and at least one', () => {
  const rect = fc.record({ x: fraction, y: fraction, w: fraction, h: fraction });
  fc.assert(
    fc.property(rect, size, (part, image) => {
      const { originX, originY, width, height } = getPixelRect(part, image);

      expect([originX, originY, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(originX, originY, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(originX + width <= image.width && originY + height <= image.height).toBe(true);
    })
  );
});
