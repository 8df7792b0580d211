import { clamp } from '../angles';
import { disagreement } from './agreement';
import { boundsAPlace } from './bounds';
import { contourOf } from './contour';
import { ellipseOf } from './ellipse';
import type { Fit } from './fit';
import type { Point, Sight } from './locate.types';
import type { Verdict } from './outliers';
import { apart, dot, hullOf, minus, moved } from './plane';

const { hypot, max, min, sqrt } = Math;

/** χ² rises by this much at 2σ along one line. */
const RISE_2_SIGMA = 4;
/** The contour at this rise holds as much of a plane as 2σ does of a line. */
const RISE_OF_AREA = 6.2;
const MAX_RIVALS = 3;

const reachOf = (points: Point[], from: Point) =>
  max(0, ...points.map((point) => apart(point, from)));

/**
 * What the stated ± values alone give: the larger of 2·√(σ₁² + σ₂²) of the error ellipse and the
 * reach of the 2σ contour, which is lopsided where rays cross flatly. The first is at most √2 times
 * the second unless the ellipse is wrong, as it is endless between stations that face each other.
 */
function statedRadiusOf(fit: Fit): number {
  const { long, short } = ellipseOf(fit);
  const reachM = reachOf(contourOf(fit, RISE_2_SIGMA), fit.at);
  return clamp(2 * hypot(long.sigmaM, short.sigmaM), reachM, 1.5 * reachM);
}

const nearestOn = ({ start, heading }: Sight, place: Point) =>
  moved(start, heading, max(0, dot(heading, minus(place, start))));

/**
 * The stated radius is multiplied where the rays disagree, and stretched over any rival that is
 * nearly as likely and out to a stray ray. The outline lies within it.
 */
export function spreadOf(verdict: Verdict): { radiusM: number; outline: Point[] } {
  const { fit, rivals, outliers, stray } = verdict;
  const statedM = statedRadiusOf(fit);
  const widening = sqrt(disagreement(fit, outliers.length));
  const ownEdge = contourOf(fit, RISE_OF_AREA).map((point) =>
    moved(fit.at, minus(point, fit.at), widening * min(1, statedM / (apart(point, fit.at) || 1))),
  );
  const rivalEdges = rivals
    .filter((rival) => rival.lag < RISE_2_SIGMA && boundsAPlace(rival.fit))
    .sort((a, b) => a.lag - b.lag)
    .slice(0, MAX_RIVALS)
    .flatMap((rival) => contourOf(rival.fit, RISE_2_SIGMA - rival.lag));
  const strayEdge = stray ? [nearestOn(stray, fit.at)] : [];

  const ownM = hypot(widening * statedM, reachOf(strayEdge, fit.at));
  return {
    radiusM: max(ownM, reachOf(rivalEdges, fit.at)),
    outline: hullOf([...ownEdge, ...rivalEdges, ...strayEdge]),
  };
}
