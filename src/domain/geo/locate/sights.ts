import { LIMITS } from '@/config/limits';

import { toRad } from '../angles';
import type { LatLon } from '../geo.types';
import { courseBetween, projectTarget } from '../sphere';
import { ESTIMATE_ERROR_FRACTION, SPHERE_ERROR_FRACTION } from '../uncertainty';
import type { Ray, Sight } from './locate.types';
import { angleOf, apart, headingAt, minus, toPlane } from './plane';

const { max, min } = Math;

/** A circle of this many standard deviations holds 68 % of a two-dimensional normal error. */
const SIGMAS_68 = Math.sqrt(-2 * Math.log(0.32));

/** A ± of zero would be an infinite weight. */
const FINEST = { accuracyM: 0.01, azimuthDeg: 0.01 };

export const distanceErrorOf = ({ distanceM = 0, distanceErrorM }: Ray) =>
  distanceErrorM ?? ESTIMATE_ERROR_FRACTION * distanceM;

const sortKeys = (ray: Ray) => [
  ray.observerAccuracyM,
  ray.observer.lat,
  ray.observer.lon,
  ray.azimuthDeg,
  ray.azimuthErrorDeg,
  ray.distanceM ?? 0,
  distanceErrorOf(ray),
];

/** Best station first, and otherwise any order that does not depend on the one given. */
export function compareRays(a: Ray, b: Ray): number {
  const others = sortKeys(b);
  return sortKeys(a).reduce((order, key, at) => order || key - (others[at] ?? 0), 0);
}

/** The station nearest to all others, so that one mistyped position does not bend the plane. */
function centralStation(rays: Ray[]): LatLon {
  const spread = ({ observer }: Ray) =>
    rays.reduce((sum, other) => sum + courseBetween(observer, other.observer).distanceM, 0);
  return rays
    .map((ray) => ({ ray, spread: spread(ray) }))
    .reduce((best, next) => (next.spread < best.spread ? next : best)).ray.observer;
}

const positionVariance = (ray: Ray) =>
  (max(ray.observerAccuracyM, FINEST.accuracyM) / SIGMAS_68) ** 2;

function rangeOf(ray: Ray): Sight['range'] {
  if (ray.distanceM === undefined) return null;
  const errorM = Math.hypot(distanceErrorOf(ray), SPHERE_ERROR_FRACTION * ray.distanceM);
  return { metres: ray.distanceM, variance: (errorM / 2) ** 2 };
}

/**
 * Lays the rays on a plane, spot by spot. A station within a better one's accuracy is the same
 * spot: it shares that one's position error, and only what is worse or different is its own.
 */
export function toSights(rays: Ray[]): { centre: LatLon; sights: Sight[] } {
  const sorted = rays.map((ray, index) => ({ ...ray, index })).sort((a, b) => compareRays(a, b));
  const centre = centralStation(sorted);
  const spots: { start: Sight['start']; reachM: number; variance: number; sights: Sight[] }[] = [];

  for (const ray of sorted) {
    const start = toPlane(centre, ray.observer);
    const ahead = toPlane(centre, projectTarget(ray.observer, ray.azimuthDeg, 1000));
    let spot = spots.find((known) => apart(known.start, start) < known.reachM);
    if (!spot) {
      const reachM = max(ray.observerAccuracyM, LIMITS.minDistanceM);
      spot = { start, reachM, variance: positionVariance(ray), sights: [] };
      spots.push(spot);
    }
    spot.sights.push({
      index: ray.index,
      start,
      heading: headingAt(angleOf(minus(ahead, start))),
      azimuthVariance: toRad(min(max(ray.azimuthErrorDeg, FINEST.azimuthDeg), 180) / 2) ** 2,
      range: rangeOf(ray),
      spot,
      ownVariance: positionVariance(ray) - spot.variance + apart(spot.start, start) ** 2 / 2,
    });
  }
  return { centre, sights: spots.flatMap((spot) => spot.sights) };
}
