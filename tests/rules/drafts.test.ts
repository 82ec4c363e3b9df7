import fc from 'fast-check';

import {
  AT_REST,
  getCoveringSize,
  getCropRect,
  getDecodeEdge,
  getPixelRect,
  moveView,
  zoomView
} from '@/utils/cropUtils';
import { arrangePhotos, getLengthProblem, isAboutToLock } from '@/utils/draftUtils';
import { readCapture } from '@/utils/exifUtils';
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

test('any drag and pinch crops whole pixels inside the photo, in the shape of the frame', () => {
  const anyPoint = fc.record({ x: between(-900, 900), y: between(-900, 900) });
  const anyMoves = fc.array(fc.tuple(between(0.2, 9), anyPoint, anyPoint));
  const anyFrame = fc.constantFrom(
    { width: 300, height: 300 },
    { width: 320, height: 400 },
    { width: 270, height: 480 }
  );
  fc.assert(
    fc.property(anySize, anyFrame, anyMoves, (image, frame, moves) => {
      const picture = getCoveringSize(image, frame);
      const view = moves.reduce(
        (before, [factor, focus, by]) =>
          moveView(zoomView(before, factor, focus, picture, frame), by, picture, frame),
        AT_REST
      );
      const rect = getCropRect(view, picture, frame);
      const area = getPixelRect(rect, image);

      expect(Object.values(area).every(Number.isInteger)).toBe(true);
      expect(Math.min(area.originX, area.originY, area.width - 1, area.height - 1)).toBeGreaterThan(
        -1
      );
      expect(area.originX + area.width).toBeLessThanOrEqual(image.width);
      expect(area.originY + area.height).toBeLessThanOrEqual(image.height);
      expect(Math.max(rect.x + rect.w, rect.y + rect.h)).toBeLessThanOrEqual(1);
      expect(rect.w * image.width).toBeCloseTo(
        (rect.h * image.height * frame.width) / frame.height,
        1
      );
    })
  );
});

test('an untouched photo in its own shape is kept whole', () => {
  fc.assert(
    fc.property(anySize, between(0.01, 3), (shape, ratio) => {
      const frame = { width: shape.width * ratio, height: shape.height * ratio };
      expect(getCropRect(AT_REST, getCoveringSize(shape, frame), frame)).toEqual(WHOLE);
    })
  );
});

test('a pinch at a corner of the frame keeps that corner', () => {
  const frame = { width: 300, height: 300 };
  const view = zoomView(AT_REST, 2, { x: 150, y: -150 }, frame, frame);
  expect(getCropRect(view, frame, frame)).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.5 });
});

test('a 48 MP photo is decoded no larger than its crop needs, and never whole', () => {
  const shape = { width: 8000, height: 6000 };
  expect(getDecodeEdge(shape, WHOLE)).toBe(2560);
  expect(getDecodeEdge(shape, { x: 0, y: 0, w: 0.5, h: 0.5 })).toBe(5120);
  expect(getDecodeEdge(shape, { x: 0, y: 0, w: 0.1, h: 0.1 })).toBe(5774);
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
