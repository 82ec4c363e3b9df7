import fc from 'fast-check';

import { createPlot, getPins, getRegion, getRoundDistance, widenRegion } from '@/utils/mapUtils';

const BOX = { width: 300, height: 200 };
const MARGIN = 26;
const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anyPlaces = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), { minLength: 1 });

test('any places fit inside the plot, and make a region that a map accepts', () => {
  fc.assert(
    fc.property(anyPlaces, (places) => {
      const region = getRegion(places);
      const { getPoint } = createPlot(region, BOX, MARGIN);
      for (const { x, y } of places.map(getPoint)) {
        expect(Math.min(x, y, BOX.width - x, BOX.height - y)).toBeGreaterThan(MARGIN - 0.01);
      }
      const wide = widenRegion(region, 2);
      expect(Math.abs(wide.latitude) + wide.latitudeDelta / 2).toBeLessThan(90.000001);
      expect(wide.longitudeDelta).toBeLessThanOrEqual(360);
    })
  );
});

test('a day across the date line spans the short way, with the west on the left', () => {
  const places = [
    { lat: -16.8, lng: -179.8 },
    { lat: -16.9, lng: 179.9 }
  ];
  const region = getRegion(places);
  const [east, west] = places.map(createPlot(region, BOX, MARGIN).getPoint);

  expect(region.longitudeDelta).toBeCloseTo(0.3);
  expect(region.longitude).toBeCloseTo(-179.95);
  expect(west.x).toBeLessThan(east.x);
  expect(west.y).toBeGreaterThan(east.y);
});

test('the scale is true: Seoul to Busan is 325 km', () => {
  const places = [
    { lat: 37.5665, lng: 126.978 },
    { lat: 35.1796, lng: 129.0756 }
  ];
  const { getPoint, metresPerPoint } = createPlot(getRegion(places), BOX, MARGIN);
  const [seoul, busan] = places.map(getPoint);

  const kilometres = (Math.hypot(seoul.x - busan.x, seoul.y - busan.y) * metresPerPoint) / 1000;
  expect(kilometres).toBeCloseTo(325, 0);
  expect([130, 499, 500, 27_000].map(getRoundDistance)).toEqual([100, 200, 500, 20_000]);
});

test('a photo joins the nearest pin, not the first that it touches', () => {
  // A walk in Yosemite. Photos 2 and 3 are 1 km from photo 1, and 200 m from photo 4.
  const photos = [
    [37.751875, -119.5220633],
    [37.746765, -119.5298833],
    [37.746375, -119.5308833],
    [37.7461017, -119.5330583],
    [37.7460833, -119.533095],
    [37.7219733, -119.538485]
  ].map(([lat, lng], index) => ({ lat, lng, position: index + 1 }));
  const pins = getPins(photos, (a, b) => Math.hypot(a.lat - b.lat, a.lng - b.lng) < 0.011);

  expect(pins.map((pin) => pin.photos.map(({ position }) => position))).toEqual([
    [1],
    [2, 3, 4, 5],
    [6]
  ]);
});

test('every photo is on one pin, and no two pins cover each other', () => {
  const areClose = (a, b) => Math.hypot(a.lat - b.lat, a.lng - b.lng) < 3;
  const nearby = fc.array(fc.record({ lat: fc.nat(9), lng: fc.nat(9) }), { minLength: 1 });
  fc.assert(
    fc.property(nearby, (photos) => {
      const pins = getPins(photos, areClose);
      expect(pins.flatMap((pin) => pin.photos)).toHaveLength(photos.length);
      for (const { anchor, photos: shared } of pins) {
        expect(shared).toContain(anchor);
        expect(pins.filter((other) => areClose(anchor, other.anchor))).toHaveLength(1);
      }
    })
  );
});
