import { LIMITS } from '@/config/limits';

import { toRad, wrap180 } from '../angles';
import type { LatLon, Refusal } from '../geo.types';
import { courseBetween, crossDistance, projectTarget } from '../sphere';
import { uncertaintyRadius } from '../uncertainty';
import { bestFit, fitAt, startsFor } from './fit';
import type { LocatedTarget, Ray, RayMiss } from './locate.types';
import { misfitAt } from './misfit';
import { withoutOutliers } from './outliers';
import { fromPlane, lengthOf, moved, ORIGIN, toPlane } from './plane';
import { distanceErrorOf, toSights } from './sights';
import { spreadOf } from './spread';

type Found = Omit<LocatedTarget, 'misses'>;

function missOf(ray: Ray, target: LatLon): RayMiss {
  const { azimuthDeg, distanceM } = courseBetween(ray.observer, target);
  const offDeg = wrap180(ray.azimuthDeg - azimuthDeg);
  return { offDeg, offM: distanceM * Math.sin(toRad(Math.min(90, Math.abs(offDeg)))) };
}

function alongOneRay(ray: Ray): Found | Refusal {
  const { observer, azimuthDeg, azimuthErrorDeg, distanceM } = ray;
  if (distanceM === undefined) return { error: 'One bearing without a distance gives no place.' };
  const distanceErrorM = distanceErrorOf(ray);
  const depthM = Math.min(distanceErrorM, LIMITS.maxDistanceM);
  const arc = (metres: number) =>
    Array.from({ length: 17 }, (_, index) =>
      projectTarget(observer, azimuthDeg + (index / 8 - 1) * azimuthErrorDeg, metres),
    );
  return {
    target: projectTarget(observer, azimuthDeg, distanceM),
    radiusM: uncertaintyRadius({ ...ray, distanceM, distanceErrorM }),
    outliers: [],
    area: [...arc(distanceM + depthM), ...arc(Math.max(0, distanceM - depthM)).reverse()],
  };
}

function fromSeveral(rays: Ray[]): Found | Refusal {
  const { centre, sights } = toSights(rays);
  const starts = startsFor(sights);
  let fit = withoutOutliers(bestFit(sights, starts), starts);
  if (!fit.sights.some((sight) => sight.range)) {
    const [a, b] = rays;
    if (sights.every((sight) => lengthOf(sight.start) < LIMITS.minDistanceM)) {
      return { error: 'The bearings were taken from the same place.' };
    }
    if (a && b && rays.length === 2) {
      const metres = crossDistance(a.observer, a.azimuthDeg, b.observer, b.azimuthDeg);
      if (metres === null) return { error: 'The bearings do not meet ahead of you.' };
      fit = fitAt(sights, toPlane(centre, projectTarget(a.observer, a.azimuthDeg, metres)));
    }
    const way = fit.sights.reduce((sum, s) => moved(sum, s.heading, 1 / s.azimuthVariance), ORIGIN);
    if (misfitAt(fit.sights, moved(ORIGIN, way, 1e9 / lengthOf(way))).chi2 < fit.chi2 + 4) {
      return { error: 'The bearings cross too flatly to tell the distance.' };
    }
  }
  const { radiusM, outline } = spreadOf(fit);
  return {
    target: fromPlane(centre, fit.at),
    radiusM,
    outliers: [...rays.keys()].filter((index) => !fit.sights.some((s) => s.index === index)),
    area: outline.map((point) => fromPlane(centre, point)),
  };
}

/** The one way from bearings to a target and its radius. */
export function locateTarget(rays: Ray[]): LocatedTarget | Refusal {
  const [first] = rays;
  if (!first) return { error: 'There is no bearing yet.' };
  const found = rays.length === 1 ? alongOneRay(first) : fromSeveral(rays);
  if ('error' in found) return found;
  return { ...found, misses: rays.map((ray) => missOf(ray, found.target)) };
}
