import * as fc from 'fast-check';

import { courseBetween, locateTarget, projectTarget, uncertaintyRadius } from '@/domain/geo';

import { anyPoint, between, holds, spread } from '../support/random';
import { apart } from '../support/survey';

/** On the equator, where north is the same way for all stations. */
const at = (eastM, northM) =>
  projectTarget(projectTarget({ lat: 0, lon: 7 }, 90, eastM), 0, northM);

const ray = (eastM, northM, azimuthDeg, more) => ({
  observer: at(eastM, northM),
  observerAccuracyM: 5,
  azimuthDeg,
  azimuthErrorDeg: 5,
  ...more,
});

const ESTIMATE = ray(0, 0, 0, { distanceM: 800, distanceErrorM: 200 });
const PAIR = [ray(0, 0, 45), ray(1000, 0, 315)];

const reachOf = ({ area, target }) => Math.max(...area.map((corner) => apart(corner, target)));

describe('one ray', () => {
  test('gives the formula, its radius and the ring sector', () => {
    const { target, radiusM, area, outliers } = locateTarget([ESTIMATE]);
    expect(target).toEqual(projectTarget(ESTIMATE.observer, 0, 800));
    expect(radiusM).toBe(uncertaintyRadius(ESTIMATE));
    expect(outliers).toEqual([]);
    expect(area).toContainEqual(projectTarget(ESTIMATE.observer, -5, 1000));
    expect(area).toContainEqual(projectTarget(ESTIMATE.observer, 5, 600));
  });

  test('takes a distance with no ± for an estimate', () => {
    expect(locateTarget([ray(0, 0, 0, { distanceM: 800 })])).toEqual(locateTarget([ESTIMATE]));
  });
});

describe('two rays alone', () => {
  test('give their exact crossing, anywhere', () => {
    const range = spread(50, 45_000);
    holds(anyPoint, spread(0, 360), spread(15, 175), range, range, (truth, deg, angle, a, b) => {
      const rays = [projectTarget(truth, deg, a), projectTarget(truth, deg + angle, b)].map(
        (observer) => ray(0, 0, courseBetween(observer, truth).azimuthDeg, { observer }),
      );
      expect(apart(locateTarget(rays).target, truth)).toBeLessThan(0.001);
    });
  });

  test('that nearly face each other leave the whole stretch between them open', () => {
    expect(locateTarget([ray(0, 0, 2), ray(0, 500, 178)]).radiusM).toBeGreaterThan(250);
  });
});

test.each([
  ['no ray', [], /no bearing/],
  ['one ray', [ray(0, 0, 0)], /without a distance/],
  ['two from one place', [ray(0, 0, 10), ray(0, 0, 40)], /same place/],
  ['two from fixes of one place', [ray(0, 0, 20), ray(3, 0, 340)], /same place/],
  ['three from one place', [ray(0, 0, 0), ray(1, 1, 30), ray(2, 0, 330)], /same place/],
  ['two that diverge', [ray(0, 0, 340), ray(100, 0, 20)], /behind/],
  ['one that points away', [ray(0, 0, 0), ray(100, 300, 90)], /behind/],
  ['three that diverge', [ray(0, 0, 340), ray(100, 0, 0), ray(200, 0, 20)], /behind/],
  ['three that point outwards', [ray(0, 90, 0), ray(90, -50, 120), ray(-90, -50, 240)], /behind/],
  ['two in parallel', [ray(0, 0, 0), ray(100, 0, 0)], /parallel/],
  ['three in parallel', [ray(0, 0, 0), ray(100, 0, 0), ray(200, 0, 0)], /parallel/],
  ['two that are flat', [ray(0, 0, 0), ray(100, 0, 355)], /only 5°.* need 8°/],
  ['three that are flat', [ray(0, 0, 1), ray(50, 0, 0), ray(100, 0, 359)], /only 2°/],
  ['two that meet far off', [ray(0, 0, 0), ray(30_000, 0, 340)], /more than 50 km/],
  ['three that meet far off', [ray(0, 0, 10), ray(12e3, 0, 0), ray(24e3, 0, 350)], /50 km/],
  [
    'three from one place and one away',
    [...Array(3).fill(ray(0, 0, 0)), ray(300, 0, 100)],
    /behind|disagree/,
  ],
  ['21 rays', Array(21).fill(ESTIMATE), /at most 20/],
  ['an azimuth that is no number', [ESTIMATE, ray(0, 0, NaN)], /out of range/],
  ['a negative ±', [{ ...ESTIMATE, distanceErrorM: -1 }], /out of range/],
])('refuses %s, with the cause', (_, rays, cause) => {
  expect(locateTarget(rays)).toEqual({ error: expect.stringMatching(cause) });
});

describe("Lenth's example (Technometrics 23, 1981)", () => {
  const rays = [
    [9, 3.2, 234],
    [9.4, 5.5, 215],
    [9.95, 9.05, 196],
    [8.7, 8.7, 193],
    [8.07, 9.7, 188],
    [5.6, 9, 250],
    [4.4, 8.9, 160],
    [1.85, 5.25, 118],
  ].map(([east, north, azimuthDeg]) => ray(100 * east, 100 * north, azimuthDeg));

  test('leaves out the sixth ray', () => {
    const { target, outliers } = locateTarget(rays);
    expect(outliers).toEqual([5]);
    expect(apart(target, at(722, 198))).toBeLessThan(5);
  });

  test('says by how much each ray misses', () => {
    const { misses } = locateTarget(rays);
    expect(misses.map(({ offDeg }) => Math.round(offDeg))).toEqual([-2, 3, -5, 1, 2, 83, 2, -3]);
    expect(misses[2].offM).toBeCloseTo(67, -1);
  });
});

describe('an estimate and a second ray', () => {
  test('a good crossing corrects the estimate and narrows it', () => {
    const { target, radiusM } = locateTarget([ESTIMATE, ray(300, 700, 270)]);
    expect(apart(target, at(0, 700))).toBeLessThan(5);
    expect(radiusM).toBeLessThan(70);
  });

  test('a flat crossing leaves the estimate as good as it was', () => {
    const { target, radiusM } = locateTarget([ESTIMATE, ray(100, 0, 352.7)]);
    expect(apart(target, at(0, 800))).toBeLessThan(10);
    expect(radiusM).toBeLessThanOrEqual(locateTarget([ESTIMATE]).radiusM);
  });

  test.each([20, 90, 148, 200])('one that points away, at %d°, only widens it', (azimuthDeg) => {
    const { target, radiusM, misses, outliers } = locateTarget([ESTIMATE, ray(500, 0, azimuthDeg)]);
    expect(apart(target, at(0, 800))).toBeLessThan(1);
    expect(radiusM).toBeGreaterThan(misses[1].offM);
    expect(radiusM).toBeGreaterThan(700);
    expect(radiusM).toBeLessThan(1000);
    expect(outliers).toEqual([]);
  });
});

describe('several rays', () => {
  test('three that contradict each other keep all three crossings within the radius', () => {
    const rays = [...PAIR, ray(500, 1000, 160)];
    const { target, radiusM, outliers } = locateTarget(rays);
    expect(outliers).toEqual([]);
    for (const left of rays) {
      const crossing = locateTarget(rays.filter((other) => other !== left));
      expect(apart(crossing.target, target)).toBeLessThan(radiusM);
    }
  });

  test('a mistyped station is left out', () => {
    const mistyped = ray(0, 0, 10, { observer: { lat: 7, lon: 0 } });
    const { target, outliers } = locateTarget([mistyped, ...PAIR, ray(500, 1000, 180)]);
    expect(outliers).toEqual([0]);
    expect(apart(target, at(500, 500))).toBeLessThan(1);
  });

  test('twenty from one spot are no better than the spot is known', () => {
    const measured = { observerAccuracyM: 30, distanceM: 100, distanceErrorM: 1 };
    const rays = Array.from({ length: 20 }, (_, index) => ray(index / 10, 0, 0, measured));
    expect(locateTarget(rays).radiusM).toBeGreaterThan(0.9 * locateTarget([rays[0]]).radiusM);
  });

  test('the area follows the arc of a measured distance', () => {
    const measured = { azimuthErrorDeg: 35, distanceM: 800, distanceErrorM: 8 };
    const result = locateTarget([ray(0, 0, 355, measured), ray(0, 0, 5, measured)]);
    expect(reachOf(result)).toBeGreaterThan(0.9 * result.radiusM);
    for (const corner of result.area)
      expect(Math.abs(apart(corner, at(0, 0)) - 800)).toBeLessThan(20);
  });
});

describe('any rays', () => {
  const raysOf = (observer, size) =>
    fc.array(
      fc.record(
        {
          observer,
          observerAccuracyM: size(100),
          azimuthDeg: spread(0, 360),
          azimuthErrorDeg: size(90),
          distanceM: size(3000).map((metres) => metres + 1),
          distanceErrorM: size(500),
        },
        { requiredKeys: ['observer', 'observerAccuracyM', 'azimuthDeg', 'azimuthErrorDeg'] },
      ),
      { maxLength: 20 },
    );
  const plausible = anyPoint.chain((centre) =>
    raysOf(
      fc.tuple(spread(0, 360), spread(0, 2000)).map((way) => projectTarget(centre, ...way)),
      (max) => spread(0, max),
    ),
  );
  const absurd = raysOf(anyPoint, () => fc.oneof(between(0, 4e7), spread(0, 4e7)));
  const withoutDistances = (rays) => rays.map((one) => ({ ...one, distanceM: undefined }));
  const anyRays = fc.oneof(plausible, plausible.map(withoutDistances), absurd);

  test('give a refusal or finite numbers, with the area inside the radius', () => {
    holds(anyRays, (rays) => {
      const result = locateTarget(rays);
      expect(JSON.stringify(result)).not.toMatch(/null|NaN|Infinity/);
      if (result.error || rays.length === 1) return;
      expect(result.radiusM).toBeGreaterThan(0);
      expect(result.area.length).toBeGreaterThanOrEqual(3);
      expect(reachOf(result)).toBeLessThan(1.01 * result.radiusM + 0.001);
      expect(result.outliers.length).toBeLessThanOrEqual(rays.length / 4);
    });
  });

  test('give the same in any order', () => {
    const shuffled = (rays) =>
      fc.tuple(fc.constant(rays), fc.shuffledSubarray(rays, { minLength: rays.length }));
    const outcome = (rays) => {
      const { error, target, radiusM, outliers = [] } = locateTarget(rays);
      return { error, target, radiusM, left: new Set(outliers.map((index) => rays[index])) };
    };
    holds(anyRays.chain(shuffled), ([rays, others]) => {
      expect(outcome(others)).toEqual(outcome(rays));
    });
  });
});
