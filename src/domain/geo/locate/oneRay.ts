import { LIMITS } from '@/config/limits';

import type { Refusal } from '../geo.types';
import { projectTarget } from '../sphere';
import { uncertaintyRadius } from '../uncertainty';
import type { Finding, Ray } from './locate.types';
import { REFUSALS } from './refusals';
import { distanceErrorOf } from './sights';

/** The end of the ray. Its area is the ring sector that the ± of azimuth and distance span. */
export function alongOneRay(ray: Ray): Finding | Refusal {
  const { observer, azimuthDeg, azimuthErrorDeg, distanceM } = ray;
  if (distanceM === undefined) return REFUSALS.noDistance;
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
