import fc from 'fast-check';

import { createPlot, getRegion, getRoundDistance, widenRegion } from '@/utils/mapUtils';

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
