import type { Refusal } from '../geo.types';
import { crossDistance, projectTarget } from '../sphere';
import { fitAt } from './fit';
import type { Finding, Ray } from './locate.types';
import { judgeSights } from './outliers';
import { fromPlane, toPlane } from './plane';
import { REFUSALS, refusalOf } from './refusals';
import { compareRays, toSights } from './sights';
import { spreadOf } from './spread';

/** The exact crossing on the sphere. The plane only gives its radius. */
export function crossTwoRays(one: Ray, other: Ray): Finding | Refusal {
  const [a, b] = compareRays(one, other) < 0 ? [one, other] : [other, one];
  const { centre, sights } = toSights([a, b]);
  const metres = crossDistance(a.observer, a.azimuthDeg, b.observer, b.azimuthDeg);
  if (metres === null) return refusalOf(judgeSights(sights).fit) ?? REFUSALS.tooFar;

  const target = projectTarget(a.observer, a.azimuthDeg, metres);
  const fit = fitAt(sights, toPlane(centre, target));
  const refusal = refusalOf(fit);
  if (refusal) return refusal;
  const { radiusM, outline } = spreadOf({ fit, rivals: [], outliers: [] });
  return { target, radiusM, outliers: [], area: outline.map((point) => fromPlane(centre, point)) };
}

/** The weighted best fit of all azimuths and distances. */
export function fitRays(rays: Ray[]): Finding | Refusal {
  const { centre, sights } = toSights(rays);
  const verdict = judgeSights(sights);
  const refusal = refusalOf(verdict.fit);
  // Any other cause would describe only the rays that were kept.
  if (refusal) return verdict.outliers.length > 0 ? REFUSALS.disagree : refusal;
  const { radiusM, outline } = spreadOf(verdict);
  return {
    target: fromPlane(centre, verdict.fit.at),
    radiusM,
    outliers: verdict.outliers.map((sight) => sight.index).sort((a, b) => a - b),
    area: outline.map((point) => fromPlane(centre, point)),
  };
}
