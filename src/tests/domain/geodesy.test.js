import {
  courseBetween,
  crossDistance,
  formatAzimuth,
  formatDegreesMinutes,
  formatLv95,
  formatWgs84,
  fromLv95,
  projectTarget,
  toLv95,
} from '@/domain/geo';

import vectors from '../fixtures/geodesy.json';
import { anyLv95, anyPoint, holds, spread } from '../support/random';

const apart = (a, b) => courseBetween(a, b).distanceM;
const gridGap = (a, b) => Math.hypot(a.e - b.e, a.n - b.n);

describe('against PROJ', () => {
  test('targets agree within 1 cm', () => {
    for (const { observer, azimuthDeg, distanceM, target } of vectors.targets) {
      expect(apart(projectTarget(observer, azimuthDeg, distanceM), target)).toBeLessThan(0.01);
    }
  });

  test('LV95 is the polynomial within 1 mm, and PROJ within 1 m both ways', () => {
    for (const { wgs84, formula, proj } of vectors.lv95) {
      expect(gridGap(toLv95(wgs84), formula)).toBeLessThan(0.001);
      expect(gridGap(toLv95(wgs84), proj)).toBeLessThan(1);
      expect(apart(fromLv95(proj), wgs84)).toBeLessThan(1);
    }
  });

  test('crossings agree within 5 cm', () => {
    for (const { a, azimuthADeg, b, azimuthBDeg, distanceM } of vectors.crossings) {
      expect(crossDistance(a, azimuthADeg, b, azimuthBDeg)).toBeCloseTo(distanceM, 1);
    }
  });
});

test('swisstopo’s worked example', () => {
  const { e, n } = toLv95({ lat: 46 + 2 / 60 + 38.87 / 3600, lon: 8 + 43 / 60 + 49.79 / 3600 });
  expect([e.toFixed(2), n.toFixed(2)]).toEqual(['2699999.76', '1099999.97']);
});

describe('properties', () => {
  test.each([
    ['anywhere', anyPoint],
    [
      'at the poles',
      anyPoint.map(({ lat, lon }) => ({
        lat: Math.sign(lat || 1) * (90 - Math.abs(lat) / 900),
        lon,
      })),
    ],
    [
      'at the antimeridian',
      anyPoint.map(({ lat, lon }) => ({
        lat,
        lon: Math.sign(lon || 1) * (180 - Math.abs(lon) / 900),
      })),
    ],
  ])('a target is in range and at its distance, %s', (_, points) => {
    holds(points, spread(0, 359.9), spread(1, 50_000), (observer, azimuthDeg, distanceM) => {
      const target = projectTarget(observer, azimuthDeg, distanceM);
      expect(Math.abs(target.lat) <= 90 && Math.abs(target.lon) <= 180).toBe(true);
      expect(apart(observer, target)).toBeCloseTo(distanceM, 3);
    });
  });

  test('LV95 survives the round trip within 1 mm', () => {
    holds(anyLv95, (point) => gridGap(toLv95(fromLv95(point)), point) < 0.001);
  });

  test('nowhere far from Switzerland has LV95 coordinates', () => {
    holds(
      anyPoint,
      (point) => toLv95(point) === null || apart(point, { lat: 46.8, lon: 8.2 }) < 220_000,
    );
  });

  test('rays cross at their target, and not when either is turned round', () => {
    holds(
      anyPoint,
      spread(0, 359),
      spread(20, 160),
      spread(5, 40_000),
      (point, out, angle, distanceM) => {
        const target = { ...point, lat: point.lat * 0.95 };
        const [a, b] = [
          projectTarget(target, out, distanceM),
          projectTarget(target, out + angle, distanceM / 2),
        ];
        const [fromA, fromB] = [a, b].map((station) => courseBetween(station, target).azimuthDeg);
        expect(crossDistance(a, fromA, b, fromB)).toBeCloseTo(distanceM, 2);
        expect(crossDistance(a, fromA + 180, b, fromB)).toBeNull();
        expect(crossDistance(a, fromA, b, fromB + 180)).toBeNull();
        expect(crossDistance(a, fromA + 180, b, fromB + 180)).toBeNull();
      },
    );
  });
});

test('parallel rays, one station and crossings past 50 km give no distance', () => {
  const [a, b] = [
    { lat: 46, lon: 7 },
    { lat: 46, lon: 7.01 },
  ];
  expect([
    crossDistance(a, 0, b, 0),
    crossDistance(a, 10, a, 50),
    crossDistance(a, 0, b, 359.5),
  ]).toEqual([null, null, null]);
});

test('the area’s corners are inside and 0.1 m beyond is not', () => {
  expect(formatLv95(fromLv95({ e: 2_485_000, n: 1_075_000 }))).toBe("2'485'000.0, 1'075'000.0");
  expect(formatLv95(fromLv95({ e: 2_834_000, n: 1_296_000 }))).toBe("2'834'000.0, 1'296'000.0");
  expect(formatLv95(fromLv95({ e: 2_834_000.1, n: 1_296_000 }))).toBe('Outside LV95 area');
});

test('formatting rounds first, then wraps', () => {
  expect(formatAzimuth(359.96)).toBe('0.0°');
  expect(formatWgs84({ lat: -1e-9, lon: -0 })).toBe('0.000000, 0.000000');
  expect(formatDegreesMinutes({ lat: 46.948, lon: 7.460574 })).toBe('N 46° 56.880 E 007° 27.634');
  expect(formatDegreesMinutes({ lat: -46.9999999, lon: -1e-9 })).toBe('S 47° 00.000 E 000° 00.000');
});
