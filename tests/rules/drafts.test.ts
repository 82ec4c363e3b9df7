import fc from 'fast-check';

import { CROP_SHAPES } from '@/lib/constants/cropping';
import {
  getCropLayout,
  getCropRect,
  getOversize,
  moveCrop,
  UNCROPPED,
  zoomCrop
} from '@/utils/cropUtils';
import { arrangePhotos } from '@/utils/draftPhotoUtils';
import { getLengthProblem } from '@/utils/draftUtils';
import { readCapture } from '@/utils/exifUtils';
import { isAboutToLock } from '@/utils/lockUtils';
import { getPlace } from '@/utils/photoUtils';

import { createCapturedPicture } from '../../scripts/sampleDiary/createCapturedPicture';
import { createFakeClock } from '../support/fakeClock';

const WHOLE = { x: 0, y: 0, w: 1, h: 1 };
const anySide = fc.integer({ min: 1, max: 12_000 });
const anySize = fc.record({ width: anySide, height: anySide });
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('photos are in time order with exactly one cover, the earliest unless one has the star', () => {
  const anyPhotos = fc.array(fc.tuple(fc.nat(23), fc.boolean()), { minLength: 1 });
  fc.assert(
    fc.property(anyPhotos, (outlines) => {
      const photos = outlines.map(([hour, isCover], index) => ({
        id: String(index),
        takenAt: new Date(hour * 3_600_000).toISOString(),
        isCover
      }));
      const arranged = arrangePhotos(photos);
      const covers = arranged.filter((photo) => photo.isCover);
      const starred = photos.filter((photo) => photo.isCover);

      expect(arranged.map((photo) => photo.takenAt)).toEqual(photos.map((p) => p.takenAt).sort());
      expect(covers).toHaveLength(1);
      expect(starred.length > 0 ? starred : [arranged[0]]).toContainEqual(covers[0]);
    })
  );
});

test('any drag and pinch crops a part of the photo in the shape of the frame', () => {
  const anyPoint = fc.record({ x: between(-3, 3), y: between(-3, 3) });
  const anyMoves = fc.array(fc.tuple(between(0.2, 9), anyPoint, anyPoint));
  const anyFrame = fc.constantFrom(...CROP_SHAPES);
  fc.assert(
    fc.property(anySize, anyFrame, anyMoves, (image, frameShape, moves) => {
      const layout = getCropLayout(image, frameShape);
      const zoom = moves.reduce(
        (before, [factor, focus, { x, y }]) =>
          moveCrop(zoomCrop(before, factor, focus, layout), x, y, layout),
        UNCROPPED.zoom
      );
      const rect = getCropRect(image, { frameShape, zoom });

      expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(rect.x + rect.w, rect.y + rect.h)).toBeLessThanOrEqual(1);
      expect(rect.w * image.width).toBeCloseTo(
        (rect.h * image.height * frameShape.width) / frameShape.height,
        1
      );
    })
  );
});

test('an untouched photo in its own shape is kept whole', () => {
  fc.assert(
    fc.property(anySize, (shape) => void expect(getCropRect(shape, UNCROPPED)).toEqual(WHOLE))
  );
});

test('a pinch at a corner of the frame keeps that corner', () => {
  const shape = { width: 300, height: 300 };
  const zoom = zoomCrop(UNCROPPED.zoom, 2, { x: 0.5, y: -0.5 }, getCropLayout(shape, null));
  expect(getCropRect(shape, { frameShape: null, zoom })).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.5 });
});

test('the cropper draws all of a 12 MP photo, and no more of a larger one', () => {
  const width = 358 * 3 * getOversize({ width: 358, height: 268.5 }, 3);
  expect([width >= 4032, width < 4200]).toEqual([true, true]);
});

test.each([
  ['2027-01-08', '2027-01-08T23:44', false],
  ['2027-01-08', '2027-01-08T23:45', true],
  ['2027-01-04', '2027-01-08T23:59', true],
  ['2027-01-09', '2027-01-09T23:50', true],
  ['2027-01-05', '2027-01-05T23:59', false],
  ['2027-01-04', '2027-01-09T23:50', false]
])('the warning that %s locks at midnight shows at %s: %s', (date, time, isShown) => {
  expect(isAboutToLock(date, createFakeClock(time).getMoment())).toBe(isShown);
});

test('a field past its limit says by how much, and an emoji counts once', () => {
  expect(getLengthProblem('🌇'.repeat(2000), 2000)).toBeNull();
  expect(getLengthProblem('가'.repeat(2003), 2000)).toMatch(/3 over the limit of 2,000/);
});

test('missing, non-finite, impossible and 0/0 coordinates are no place', () => {
  for (const pair of [[], [37], [NaN, 1], [1, Infinity], [91, 0], [0, 0], [null, null]])
    expect(getPlace(...pair)).toEqual({ lat: null, lng: null });
  expect(getPlace(0, -78.5)).toEqual({ lat: 0, lng: -78.5 });
});

test.each([
  ['2027:01:06 00:30:00', undefined, '2027-01-06T00:30+09:00'],
  ['2027:01:06 00:30:00', '-08:00', '2027-01-06T00:30-08:00'],
  ['2027:01:06 00:30:00', '   :  ', '2027-01-06T00:30+09:00'],
  ['0000:00:00 00:00:00', undefined, '2020-02-02T00:00Z'],
  ['    :  :     :  :  ', '+09:00', '2020-02-02T00:00Z']
])('a file taken at "%s" with offset "%s" is from %s in Seoul', async (taken, offset, time) => {
  const bytes = new Uint8Array(await createCapturedPicture(taken, 8, 8, offset)).buffer;
  const fileDate = Date.parse('2020-02-02T00:00Z');
  expect(readCapture(bytes, fileDate, 'Asia/Seoul').instant).toBe(Date.parse(time));
});
