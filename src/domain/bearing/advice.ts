import {
  clamp,
  courseBetween,
  formatCompassPoint,
  formatRadius,
  formatRoughMetres,
  locateTarget,
  projectTarget,
  toRad,
  uncertaintyParts,
  wrap360,
  type LocatedTarget,
} from '../geo';
import { trueAzimuth } from './azimuth';
import type { Bearing } from './bearing.types';
import { isVague, locate, ownDistance, rayOf } from './locate';
import { accuracyOf } from './place';

/** The advice takes this as its example where nothing says how far the target is. */
const EXAMPLE_DISTANCE_M = 300;
/** A walk is worth it if it takes the radius below this fraction of what it was. */
const WORTHWHILE_FRACTION = 0.85;

/**
 * The walk that gives a good crossing, and whether a bearing from there would shrink the radius. It
 * goes round the target: straight sideways, a wide crossing would lie several times as far from it.
 */
function planWalk(bearing: Bearing) {
  const { place, azimuth } = bearing;
  const distanceM = ownDistance(bearing)?.metres ?? EXAMPLE_DISTANCE_M;
  const crossingDeg = clamp(2 * Math.SQRT2 * azimuth.errorDeg, 30, 75);
  const walkM = Math.max(2 * distanceM * Math.sin(toRad(crossingDeg / 2)), 6 * accuracyOf(place));
  const turnDeg = 90 - crossingDeg / 2;

  const ray = rayOf(bearing);
  const observer = projectTarget(place, ray.azimuthDeg + turnDeg, walkM);
  const { azimuthDeg } = courseBetween(observer, projectTarget(place, ray.azimuthDeg, distanceM));
  const { observerAccuracyM, azimuthErrorDeg } = ray;
  const after = locateTarget([ray, { observer, observerAccuracyM, azimuthDeg, azimuthErrorDeg }]);
  const before = locate([bearing]);
  const toBeatM = 'error' in before ? distanceM : before.radiusM * WORTHWHILE_FRACTION;
  const isPlaceRough = 2 * accuracyOf(place) > distanceM * toRad(azimuth.errorDeg);
  return { walkM, turnDeg, isPlaceRough, isWorthIt: 'radiusM' in after && after.radiusM < toBeatM };
}

/** Where to take a bearing that crosses this one. */
export function walkAdvice(bearing: Bearing): { text: string; isWorthIt: boolean } {
  const { walkM, turnDeg, isWorthIt, isPlaceRough } = planWalk(bearing);
  const side = (sign: number) => {
    const deg = trueAzimuth(bearing.azimuth) + sign * turnDeg;
    return `${formatCompassPoint(deg)} (${Math.round(wrap360(deg)) % 360}°)`;
  };
  const walk = ownDistance(bearing)
    ? 'Walk'
    : `For a target ${formatRoughMetres(EXAMPLE_DISTANCE_M)} away, walk`;
  const way = `${walk} about ${formatRoughMetres(walkM)} ${side(-1)} or ${side(1)} of bearing 1, and aim at the same spot.`;
  const doubt = isPlaceRough
    ? `A position of ${formatRadius(accuracyOf(bearing.place))} is too rough to gain much from a walk. Get a better one first.`
    : `Bearings of ± ${bearing.azimuth.errorDeg}° are too rough to gain much from one walk, so take several from all around.`;
  return { text: isWorthIt ? way : `${doubt} ${way}`, isWorthIt };
}

/** Names the bearing that misses by most, if that is more than its ± allows. */
export function disagreement(bearings: Bearing[], { misses, outliers }: LocatedTarget) {
  const excesses = bearings.map(({ azimuth, place }, index) => {
    const miss = misses[index];
    const counts = miss && !outliers.includes(index) && miss.offM > 2 * accuracyOf(place);
    return counts ? Math.abs(miss.offDeg) / azimuth.errorDeg : 0;
  });
  const worst = Math.max(...excesses);
  return worst > 1
    ? `The bearings disagree, which widens the ±. Bearing ${excesses.indexOf(worst) + 1} misses by most: check it, and any distance.`
    : undefined;
}

/** What a radius mostly comes from, and what would shrink it. */
export function radiusAdvice(bearings: Bearing[], located: LocatedTarget): string {
  const [bearing] = bearings;
  const distance = bearing && ownDistance(bearing);
  const conflict = disagreement(bearings, located);
  if (conflict) return conflict;
  if (bearing && bearings.length > 1 && isVague(bearings, located)) return walkAdvice(bearing).text;
  if (bearings.length > 1 || !distance)
    return `Found from ${bearings.length - located.outliers.length} bearings. One from closer by would shrink the ±.`;

  const parts = uncertaintyParts({
    ...rayOf(bearing),
    distanceM: distance.metres,
    distanceErrorM: distance.errorM,
  });
  const walk = planWalk(bearing).isWorthIt ? ' or a bearing from the side' : '';
  const causes = {
    observer: 'your own position. A better fix would shrink it',
    azimuth: 'the azimuth. A sighting compass, or getting closer, would shrink it',
    distance: `the distance. A rangefinder${walk} would shrink it`,
    sphere: 'the length of the line. Getting closer would shrink it',
  };
  const largest = (Object.keys(parts) as (keyof typeof parts)[]).reduce((a, b) =>
    parts[b] > parts[a] ? b : a,
  );
  return `The ± comes mostly from ${causes[largest]}.`;
}
