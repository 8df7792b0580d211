import { LIMITS } from '@/config/limits';

import { roundTo, toDeg } from '../angles';
import type { Refusal } from '../geo.types';
import { anyCross, boundsAPlace } from './bounds';
import type { Fit } from './fit';
import type { Sight } from './locate.types';
import { angleBetween, apart } from './plane';

const { abs, floor, sqrt } = Math;

/** Each names only the cause. What to do about it is for the screen to say. */
export const REFUSALS = {
  none: { error: 'There is no bearing yet.' },
  tooMany: { error: `A target takes at most ${LIMITS.bearings} bearings.` },
  outOfRange: { error: 'A bearing has a value that is missing or out of range.' },
  noDistance: { error: 'One bearing without a distance gives a direction, but no place.' },
  samePlace: { error: 'The bearings were taken from the same place.' },
  behind: {
    error: 'The bearings do not cross ahead: their lines meet behind a place where you stood.',
  },
  parallel: { error: 'The bearings do not cross: they are parallel.' },
  disagree: { error: 'The bearings disagree too much to give one place.' },
  tooFar: { error: `The target would be more than ${LIMITS.maxDistanceM / 1000} km away.` },
} satisfies Record<string, Refusal>;

const tooFlat = (angleDeg: number, neededDeg: number): Refusal => ({
  error: `The bearings cross too flatly to tell the distance, at only ${floor(roundTo(angleDeg, 1))}°. With their ± they need ${floor(roundTo(neededDeg, 1)) + 1}°.`,
});

/** The widest angle between any two, and the least that those two would need. */
function widestAngle(sights: Sight[]) {
  return sights
    .flatMap((a) =>
      sights.map((b) => ({
        angleDeg: abs(toDeg(angleBetween(a.heading, b.heading))),
        neededDeg: toDeg(2 * sqrt(a.azimuthVariance + b.azimuthVariance)),
      })),
    )
    .reduce((widest, next) => (next.angleDeg > widest.angleDeg ? next : widest));
}

/** Why these rays give no place, or null if they give one. */
export function refusalOf(fit: Fit): Refusal | null {
  const { sights, at } = fit;
  if (!boundsAPlace(fit)) {
    if (sights.every((sight) => sight.spot === sights[0]?.spot)) return REFUSALS.samePlace;
    const { angleDeg, neededDeg } = widestAngle(sights);
    if (!anyCross(sights))
      return angleDeg < 0.5 || (sights.length === 2 && angleDeg > 179.5)
        ? REFUSALS.parallel
        : REFUSALS.behind;
    return angleDeg <= neededDeg ? tooFlat(angleDeg, neededDeg) : REFUSALS.disagree;
  }
  const isTooFar = ({ start, range }: Sight) => !range && apart(start, at) > LIMITS.maxDistanceM;
  return sights.some(isTooFar) ? REFUSALS.tooFar : null;
}
