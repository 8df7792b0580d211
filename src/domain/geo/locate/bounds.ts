import { crossingOf, type Fit } from './fit';
import type { Sight } from './locate.types';
import { misfitAt } from './misfit';
import { angleOf, headingAt, moved, ORIGIN } from './plane';

/**
 * How far from parallel the rays must be. For two rays 2σ means that
 * they cross at more than √(α₁² + α₂²). More rays are refused only when they are all but parallel,
 * so that a further bearing seldom takes a place away; their radius tells how flat they are.
 */
const LEAST_SIGMAS = { pair: 2, more: 1 };
const HORIZON_M = 1e9;

const hasDistance = (sights: Sight[]) => sights.some((sight) => sight.range);

export const crossesAny = (sight: Sight, sights: Sight[]) =>
  sights.some((other) => crossingOf(sight, other));

export const anyCross = (sights: Sight[]) => sights.some((sight) => crossesAny(sight, sights));

/** By how many standard deviations the fit is better than a target on the horizon. */
function sigmasFromParallel({ sights, chi2 }: Fit): number {
  const way = sights.reduce(
    (sum, sight) => moved(sum, sight.heading, 1 / sight.azimuthVariance),
    ORIGIN,
  );
  const horizon = moved(ORIGIN, headingAt(angleOf(way)), HORIZON_M);
  return Math.sqrt(Math.max(0, misfitAt(sights, horizon).chi2 - chi2));
}

export const isBarePair = (sights: Sight[]) => sights.length === 2 && !hasDistance(sights);

/** Whether the sights say how far away the target is. */
export const boundsAPlace = (fit: Fit) =>
  hasDistance(fit.sights) ||
  (anyCross(fit.sights) &&
    sigmasFromParallel(fit) > LEAST_SIGMAS[isBarePair(fit.sights) ? 'pair' : 'more']);
