import { LIMITS } from '@/config/limits';

import { disagreement, LEAST_WEIGHT, type Fit } from './fit';
import type { Point } from './locate.types';
import { misfitAt } from './misfit';
import { apart, lengthOf, moved, ORIGIN } from './plane';

const { atan2, cos, hypot, max, min, PI, sin, sqrt } = Math;

const CORNERS = 32;

function axesOf({ weight: { xx, xy, yy } }: Fit) {
  const half = hypot((xx - yy) / 2, xy);
  const turn = atan2(2 * xy, xx - yy) / 2;
  const sigma = (weight: number) => 1 / sqrt(max(weight, LEAST_WEIGHT));
  return {
    major: moved(ORIGIN, { x: -sin(turn), y: cos(turn) }, sigma((xx + yy) / 2 - half)),
    minor: moved(ORIGIN, { x: cos(turn), y: sin(turn) }, sigma((xx + yy) / 2 + half)),
  };
}

function contour(fit: Fit, rise: number, limitM: number): Point[] {
  const { major, minor } = axesOf(fit);
  return Array.from({ length: CORNERS }, (_, corner) => {
    const turn = (2 * PI * corner) / CORNERS;
    const way = moved(moved(ORIGIN, major, cos(turn)), minor, sin(turn));
    const limit = limitM / lengthOf(way);
    let [inside, outside] = [0, Infinity];
    for (let round = 0; round < 14 && inside < limit; round++) {
      const next =
        outside < Infinity ? (inside + outside) / 2 : min(limit, max(2 * inside, sqrt(rise)));
      if (misfitAt(fit.sights, moved(fit.at, way, next)).chi2 < fit.chi2 + rise) inside = next;
      else outside = next;
    }
    return moved(fit.at, way, inside);
  });
}

export function spreadOf(fit: Fit): { radiusM: number; outline: Point[] } {
  const widening = disagreement(fit);
  const { major, minor } = axesOf(fit);
  const radiusM = max(
    2 * sqrt(widening) * hypot(lengthOf(major), lengthOf(minor)),
    ...contour(fit, 2.7 * widening, LIMITS.maxDistanceM).map((point) => apart(point, fit.at)),
  );
  return { radiusM, outline: contour(fit, 6 * widening, radiusM) };
}
