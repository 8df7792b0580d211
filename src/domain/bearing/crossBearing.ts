import { LIMITS } from '@/config/limits';

import {
  clamp,
  courseBetween,
  crossDistance,
  formatAzimuth,
  formatRoughMetres,
  formatWind,
  projectTarget,
  toRad,
  wrap180,
  type Refusal,
} from '../geo';
import type { Station } from './bearing.types';
import { accuracyOf, observerOf } from './place';

const MIN_ANGLE_DEG = 10;

type Crossing = { distanceM: number; errorM: number; angleDeg: number };

/** Where the second station's ray crosses the first's, and how well. */
export function crossBearings(first: Station, second: Station): Crossing | Refusal {
  const [a, b] = [observerOf(first), observerOf(second)];
  if (courseBetween(a, b).distanceM < LIMITS.minDistanceM) {
    return {
      error: 'Both stations are at the same place. Walk aside, then take the second position.',
    };
  }
  const distanceM = crossDistance(a, first.azimuthDeg, b, second.azimuthDeg);
  if (distanceM === null || distanceM < LIMITS.minDistanceM) {
    return {
      error:
        'The two rays do not meet ahead of you. Aim at the same spot again, or walk farther aside.',
    };
  }

  const target = projectTarget(a, first.azimuthDeg, distanceM);
  const toSecond = courseBetween(target, b);
  const between = Math.abs(wrap180(courseBetween(target, a).azimuthDeg - toSecond.azimuthDeg));
  const angleDeg = Math.min(between, 180 - between);
  // √2·α where both azimuths are equally good.
  const jointErrorDeg = Math.hypot(first.azimuthErrorDeg, second.azimuthErrorDeg);
  const neededDeg = Math.max(MIN_ANGLE_DEG, jointErrorDeg);
  if (angleDeg <= neededDeg) {
    return {
      error: `The rays cross at only ${Math.floor(angleDeg)}°, and these bearings need more than ${Math.ceil(neededDeg)}°. Move so that you see the spot more from the side.`,
    };
  }

  // Shifting either ray sideways slides the crossing along the first.
  const sideways = (station: Station, rangeM: number) =>
    Math.hypot(2 * accuracyOf(station), rangeM * toRad(station.azimuthErrorDeg));
  const gamma = toRad(angleDeg);
  const linearM = Math.hypot(
    sideways(first, distanceM) / Math.tan(gamma),
    sideways(second, toSecond.distanceM) / Math.sin(gamma),
  );
  // The true angle may be shallower than the measured one, and the error grows as it shrinks.
  const widening = Math.sin(gamma) / Math.sin(gamma - toRad(jointErrorDeg));
  return { distanceM, angleDeg, errorM: linearM * widening };
}

/** How far to walk, and which way, for a crossing that is worth the walk. */
export function walkAdvice(first: Station, guessM: number | null): string {
  const aimDeg = clamp(2 * Math.SQRT2 * first.azimuthErrorDeg, 30, 65);
  const share = Math.tan(toRad(aimDeg));
  const far = guessM
    ? formatRoughMetres(Math.max(guessM * share, 6 * accuracyOf(first)))
    : `${share.toFixed(1)} times the distance to the target`;
  const way = (turnDeg: number) =>
    `${formatWind(first.azimuthDeg + turnDeg)} (${formatAzimuth(first.azimuthDeg + turnDeg)})`;
  return `Walk about ${far} to the side: ${way(-90)} or ${way(90)}. Then aim at the same spot.`;
}
