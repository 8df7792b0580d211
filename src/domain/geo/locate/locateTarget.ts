import { LIMITS } from '@/config/limits';

import { toRad, wrap180 } from '../angles';
import type { LatLon, Refusal } from '../geo.types';
import { courseBetween } from '../sphere';
import type { Finding, LocatedTarget, Ray, RayMiss } from './locate.types';
import { alongOneRay } from './oneRay';
import { REFUSALS } from './refusals';
import { crossTwoRays, fitRays } from './severalRays';

/** Once round the Earth. No ± or distance means anything beyond it. */
const LARGEST = 4e7;

const isSize = (value: number) => value >= 0 && value <= LARGEST;

const isUsable = ({ observer, distanceM, distanceErrorM, ...ray }: Ray) =>
  Math.abs(observer.lat) <= 90 &&
  [Math.abs(observer.lon), Math.abs(ray.azimuthDeg)].every(isSize) &&
  [ray.observerAccuracyM, ray.azimuthErrorDeg, distanceErrorM ?? 0].every(isSize) &&
  (distanceM === undefined || (distanceM > 0 && isSize(distanceM)));

function find(rays: Ray[]): Finding | Refusal {
  const [first, second, third] = rays;
  if (!first) return REFUSALS.none;
  if (rays.length > LIMITS.bearings) return REFUSALS.tooMany;
  if (!rays.every(isUsable)) return REFUSALS.outOfRange;
  if (!second) return alongOneRay(first);
  const isBarePair = !third && rays.every((ray) => ray.distanceM === undefined);
  return isBarePair ? crossTwoRays(first, second) : fitRays(rays);
}

function missOf(ray: Ray, target: LatLon): RayMiss {
  const { azimuthDeg, distanceM } = courseBetween(ray.observer, target);
  const offDeg = wrap180(ray.azimuthDeg - azimuthDeg);
  return { offDeg, offM: distanceM * Math.sin(toRad(Math.min(90, Math.abs(offDeg)))) };
}

/**
 * The one way from bearings to a target and its radius.
 *
 * One ray is followed to its distance, and two without one are crossed. Anything else is a
 * maximum-likelihood triangulation, the problem of Lenth, "On Finding the Source of a Signal"
 * (Technometrics 23, 1981), here with normal errors, distances and uncertain stations. Lenth takes
 * the errors from the scatter of the rays; here they are stated, and scatter can only widen them.
 *
 * `sights` lays the rays on a plane, `misfit` is χ², `fit` finds its minimum, `outliers` decides
 * which rays to believe, and `spread` gives the radius and the area.
 */
export function locateTarget(rays: Ray[]): LocatedTarget | Refusal {
  const finding = find(rays);
  if ('error' in finding) return finding;
  return { ...finding, misses: rays.map((ray) => missOf(ray, finding.target)) };
}
