import { clamp } from '../angles';
import type { Fit } from './fit';
import type { Sight } from './locate.types';

/** An azimuth is one reading, and a distance another. */
const countReadings = (sights: Sight[]) =>
  sights.reduce((sum, sight) => sum + (sight.range ? 2 : 1), 0);

/** Keeps one or two spare readings, whose χ² has a long tail, from raising false alarms. */
const SLACK = 1.5;
/** A ray that was left out still counts as this far off, or leaving it out would hide the scatter. */
const OUTLIER_CHI2 = 5;

/**
 * By what factor the variances must have been understated, and never less than 1. A place takes two
 * readings; for the ν that are spare, honest ± values give χ² = ν ± √(2ν). Between one and three
 * such deviations above ν the factor rises from 1 to χ²/ν, so that it makes no jump.
 */
export function disagreement(fit: Fit, outlierCount = 0): number {
  const chi2 = fit.chi2 + OUTLIER_CHI2 * outlierCount;
  const spare = Math.max(1, countReadings(fit.sights) + outlierCount - 2);
  const deviations = (chi2 - SLACK - spare) / Math.sqrt(2 * spare);
  return 1 + clamp((deviations - 1) / 2, 0, 1) * (chi2 / spare - 1);
}
