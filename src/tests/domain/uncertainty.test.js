import { courseBetween, projectTarget, uncertaintyRadius } from '@/domain/geo';

import { BERN } from '../support/factories';
import { normals } from '../support/random';

const TRIALS = 4000;
/** A circle of this many standard deviations holds 68 % of a two-dimensional normal error. */
const RADIUS_68 = Math.sqrt(-2 * Math.log(0.32));

const apart = (a, b) => courseBetween(a, b).distanceM;

/** A station as it would be measured: each ± is two standard deviations. */
function measured(noise, truth, target, observerAccuracyM, azimuthErrorDeg) {
  const sigmaM = observerAccuracyM / RADIUS_68;
  const at = projectTarget(projectTarget(truth, 0, sigmaM * noise()), 90, sigmaM * noise());
  const azimuthDeg = courseBetween(truth, target).azimuthDeg + (azimuthErrorDeg / 2) * noise();
  return {
    at,
    observerAccuracyM,
    azimuthDeg,
    azimuthErrorDeg,
  };
}

const isHeld = (station, distanceM, distanceErrorM, target) =>
  apart(projectTarget(station.at, station.azimuthDeg, distanceM), target) <=
  uncertaintyRadius({ ...station, distanceM, distanceErrorM });

test('the worked example', () => {
  expect(
    uncertaintyRadius({
      observerAccuracyM: 5,
      distanceM: 400,
      azimuthErrorDeg: 10,
      distanceErrorM: 100,
    }),
  ).toBeCloseTo(122.3, 1);
});

test.each([
  [5, 400, 10, 100],
  [5, 400, 2, 4],
  [5, 400, 35, 4],
  [5, 2000, 2, 500],
  [50, 30, 10, 7.5],
  [5, 20_000, 20, 200],
])(
  'the radius holds 94 %% of true positions for a = %d, d = %d, α = %d, e = %d',
  (a, d, alpha, e) => {
    const noise = normals(d + alpha, 4 * TRIALS);
    const target = projectTarget(BERN, 70, d);
    const held = Array.from({ length: TRIALS }, () =>
      isHeld(measured(noise, BERN, target, a, alpha), d + (e / 2) * noise(), e, target),
    );
    expect(held.filter(Boolean).length / TRIALS).toBeGreaterThanOrEqual(0.94);
  },
);
