import { locateTarget } from '@/domain/geo';

import { apart, LAYOUTS, score, surveys } from '../support/survey';

const CASES = [5, 20].flatMap((errorDeg) =>
  [2, 3, 4, 5, 6, 7, 8].map((stations) => ({ errorDeg, stations, seed: 10 * errorDeg + stations })),
);

function expectHonest({ held, ratio }) {
  expect(held).toBeGreaterThanOrEqual(0.93);
  expect(ratio).toBeLessThanOrEqual(3.5);
}

describe('the radius holds 93 % of true places and is at most 3.5 times the miss', () => {
  test.each(CASES)('$stations stations at ± $errorDeg°, around or on one side', (options) => {
    const layout = LAYOUTS[options.stations % 2 ? 'oneSide' : 'around'];
    const result = score({ ...options, layout, trials: 500 });
    expectHonest(result);
    expect(result.refused).toBeLessThan(options.stations === 2 ? 0.3 : 0.06);
  });

  test.each(
    CASES.filter(({ stations }) => stations % 3 === 2).flatMap((options) =>
      [1, options.stations].map((distances) => ({ ...options, distances })),
    ),
  )('$stations stations at ± $errorDeg° on a road, with $distances estimates', (options) => {
    const result = score({ ...options, layout: LAYOUTS.road, trials: 400 });
    expectHonest(result);
    expect(result.refused).toBe(0);
  });

  test.each([10, 20, 90, 170])('two stations at ± 5° whose true angle is %d°', (angleDeg) => {
    const layout = (_, index) => [index * angleDeg, 400 + 50 * index];
    const { held } = score({ seed: angleDeg, trials: 600, stations: 2, errorDeg: 5, layout });
    expect(held).toBeGreaterThanOrEqual(0.93);
  });
});

test('one ray of five that is 60° off is named, and the radius still holds', () => {
  const result = score({ seed: 1, trials: 400, stations: 5, errorDeg: 5, wild: 1 });
  expect(result.namedRightly).toBeGreaterThanOrEqual(0.95);
  expectHonest(result);
});

test('three wild rays of twelve do not hide each other', () => {
  const result = score({ seed: 2, trials: 100, stations: 12, errorDeg: 5, wild: 3 });
  expect(result.namedRightly).toBeGreaterThanOrEqual(0.9);
});

test('honest rays are seldom left out', () => {
  const result = score({ seed: 3, trials: 400, stations: 5, errorDeg: 5 });
  expect(result.namedRightly).toBeGreaterThanOrEqual(0.92);
});

test('rays three times worse than stated widen the radius', () => {
  const options = { seed: 4, trials: 200, stations: 8, errorDeg: 5 };
  const meanRadius = (trueErrorDeg) =>
    surveys({ ...options, trueErrorDeg }).reduce(
      (sum, { rays }) => sum + locateTarget(rays).radiusM,
      0,
    ) / options.trials;
  expect(meanRadius(15) / meanRadius(5)).toBeGreaterThan(1.8);
  expect(meanRadius(0) / meanRadius(5)).toBeGreaterThan(0.9);
});

test('a flat second ray does not spoil a fair estimate', () => {
  const layout = (uniform, index) => [index * 8 * uniform(), 800];
  const results = surveys({
    seed: 5,
    trials: 400,
    stations: 2,
    errorDeg: 5,
    distances: 1,
    layout,
  }).map(({ truth, rays }) => ({ truth, alone: locateTarget([rays[0]]), ...locateTarget(rays) }));
  const fraction = (isCounted) => results.filter(isCounted).length / results.length;
  expect(fraction(({ radiusM, alone }) => radiusM <= 1.1 * alone.radiusM)).toBeGreaterThan(0.92);
  expect(fraction(({ radiusM, alone }) => radiusM <= 4 * alone.radiusM)).toBe(1);
  expect(fraction(({ radiusM, target, truth }) => apart(target, truth) <= radiusM)).toBeGreaterThan(
    0.93,
  );
});
