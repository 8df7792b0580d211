import { bestFit, bestOf, disagreement, type Fit } from './fit';
import type { Point } from './locate.types';

const RAYS_PER_OUTLIER = 4;
const CONTRADICTION = 9;

export const fitsWithoutOne = ({ sights, at }: Fit, starts: Point[]) =>
  sights.map((out) =>
    bestFit(
      sights.filter((sight) => sight !== out),
      [at, ...starts],
    ),
  );

/** Peels off the worst sight in turn, and keeps the last peel whose sight contradicted the rest. */
export function withoutOutliers(whole: Fit, starts: Point[]): Fit {
  let kept = whole;
  let fit = whole;
  const most = Math.floor(whole.sights.length / RAYS_PER_OUTLIER);
  for (let peeled = 0; peeled < most && fit.chi2 > CONTRADICTION; peeled++) {
    const rest = bestOf(fitsWithoutOne(fit, starts));
    if (fit.chi2 - rest.chi2 > CONTRADICTION * disagreement(rest)) kept = rest;
    fit = rest;
  }
  return kept;
}
