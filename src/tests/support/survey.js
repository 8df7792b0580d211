import { courseBetween, locateTarget, projectTarget, toDeg } from '@/domain/geo';

import { normals, uniforms } from './random';

/** A circle of this many standard deviations holds 68 % of a two-dimensional normal error. */
const SIGMAS_68 = Math.sqrt(-2 * Math.log(0.32));
const ACCURACY_M = 5;

export const apart = (a, b) => courseBetween(a, b).distanceM;
const median = (values) => values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];

/** Where a station stands, as its azimuth and distance from the target. Flat angles are kept. */
export const LAYOUTS = {
  around: (uniform) => [360 * uniform(), 200 + 800 * uniform()],
  oneSide: (uniform) => [150 * uniform(), 300 + 1200 * uniform()],
  road: (uniform) => {
    const alongM = 1000 * (uniform() - 0.5);
    return [toDeg(Math.atan2(alongM, 500)), Math.hypot(alongM, 500)];
  },
  narrow: (uniform) => [60 * uniform(), 300 + 500 * uniform()],
};

/** A third each: anywhere, within a kilometre of a pole, and beside the antimeridian. */
function anyTarget(uniform, trial) {
  const [north, east] = [2 * uniform() - 1, 2 * uniform() - 1];
  const lat = toDeg(Math.asin(north));
  return [
    { lat, lon: 180 * east },
    { lat: Math.sign(north) * 90 - 0.009 * north, lon: 180 * east },
    { lat, lon: Math.sign(east) * 180 - 0.003 * east },
  ][trial % 3];
}

/**
 * Seeded true places, each with rays as they would be measured: every ± is two standard deviations.
 * The first `distances` rays have an estimate of ± 25 %, and the last `wild` ones are 60° off.
 */
export function surveys(options) {
  const { seed, trials, stations, errorDeg, layout = LAYOUTS.around } = options;
  const { distances = 0, wild = 0, trueErrorDeg = errorDeg } = options;
  const uniform = uniforms(2 * seed, trials * (2 + 2 * stations));
  const noise = normals(2 * seed + 1, 4 * trials * stations);
  const jitter = (place, deg) => projectTarget(place, deg, (ACCURACY_M / SIGMAS_68) * noise());

  const rayTo = (target, index) => {
    const station = projectTarget(target, ...layout(uniform, index));
    const observer = jitter(jitter(station, 0), 90);
    // Near a pole, north is another way a few metres on. The ray keeps its direction, not its number.
    const { azimuthDeg, distanceM } = courseBetween(station, target);
    const beyond = projectTarget(station, azimuthDeg + (trueErrorDeg / 2) * noise(), 1e6);
    const slipDeg = index >= stations - wild ? (index % 2 ? -60 : 60) : 0;
    const guessM = distanceM * (1 + noise() / 8);
    return {
      observer,
      observerAccuracyM: ACCURACY_M,
      azimuthDeg: courseBetween(observer, beyond).azimuthDeg + slipDeg,
      azimuthErrorDeg: errorDeg,
      ...(index < distances && { distanceM: guessM, distanceErrorM: guessM / 4 }),
    };
  };
  return Array.from({ length: trials }, (_, trial) => {
    const truth = anyTarget(uniform, trial);
    return { truth, rays: Array.from({ length: stations }, (_, index) => rayTo(truth, index)) };
  });
}

/** `held` and `ratio` are of the targets found; the other fractions are of all surveys. */
export function score(options) {
  const { trials, stations, wild = 0 } = options;
  const found = surveys(options)
    .map(({ truth, rays }) => ({ truth, ...locateTarget(rays) }))
    .filter((result) => !result.error)
    .map((result) => ({ ...result, missM: apart(result.target, result.truth) }));
  const count = (isCounted) => found.filter(isCounted).length;
  const namesTheWild = ({ outliers }) =>
    outliers.length === wild && outliers.every((index) => index >= stations - wild);
  return {
    refused: 1 - found.length / trials,
    held: count(({ missM, radiusM }) => missM <= radiusM) / found.length,
    ratio: median(found.map(({ missM, radiusM }) => radiusM / missM)),
    namedRightly: count(namesTheWild) / trials,
  };
}
