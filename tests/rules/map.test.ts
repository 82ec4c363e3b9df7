import fc from 'fast-check';

import { createPlot, getPins, getRegion, getRoundDistance, widenRegion } from '@/utils/mapUtils';

const BOX = { width: 300, height: 224 };
const SEEDED = { seed: 24 };
const MARGIN = 26;
const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anyPlaces = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), { minLength: 1 });

test('any places fit inside the plot, and make a region that a map accepts', () => {
  fc.assert(
    fc.property(anyPlaces, (places) => {
      const region = getRegion(places);
      const { getPoint } = createPlot(region, BOX);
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
  const [east, west] = places.map(createPlot(region, BOX).getPoint);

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
  const { getPoint, metresPerPoint } = createPlot(getRegion(places), BOX);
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
  const pins = getPins(photos, { width: 356, height: 253 });

  expect(pins.map((pin) => pin.photos.map(({ position }) => position))).toEqual([
    [1],
    [2, 3, 4, 5],
    [6]
  ]);
});

test('no two pins cover each other, and opening shared ones out parts all but neighbours', () => {
  const place = fc.integer({ min: 1, max: 5 }).chain((digits) =>
    fc.record({
      lat: fc.nat(40).map((step) => 35 + step / 10 ** digits),
      lng: fc.nat(40).map((step) => 127 + step / 10 ** digits)
    })
  );
  const openOut = (photos) => {
    const pins = getPins(photos, BOX);
    const { getPoint } = createPlot(getRegion(photos), BOX);
    const points = pins.map(({ anchor }) => getPoint(anchor));
    for (const { x, y } of points)
      expect(
        points.filter((to) => Math.abs(to.x - x) < 44 && Math.abs(to.y - y) < 44)
      ).toHaveLength(1);
    return pins.length === 1 ? [photos] : pins.flatMap((pin) => openOut(pin.photos));
  };
  fc.assert(
    fc.property(fc.array(place, { minLength: 1 }), (photos) => {
      const spots = openOut(photos);
      expect(spots.flat()).toHaveLength(photos.length);
      // 0.001° is about 100 m.
      for (const spot of spots)
        for (const { lat, lng } of spot)
          expect(Math.hypot(lat - spot[0].lat, lng - spot[0].lng)).toBeLessThan(0.001);
    }),
    SEEDED
  );
});
