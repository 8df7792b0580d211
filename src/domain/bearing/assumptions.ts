import { ESTIMATE_ERROR_FRACTION } from '../geo';
import type { CompassAccuracy } from './bearing.types';

/** Default ± bounds. They are assumptions, not measurements of any phone. */
export const ASSUMED = {
  compassErrorDeg: { high: 10, medium: 20, low: 35, unknown: 35 } satisfies Record<
    CompassAccuracy,
    number
  >,
  estimateFraction: ESTIMATE_ERROR_FRACTION,
  measuredFraction: 0.01,
  minDistanceErrorM: 1,
  minPlaceAccuracyM: 5,
  gridPinAccuracyM: 50,
  unknownAccuracyM: 50,
  /** How far from its aim a fingertip lands. */
  fingerPx: 12,
} as const;

/** The ways of finding a direction that the user chooses from, with the ± that each stands for. */
export const AZIMUTH_METHODS = [
  { name: 'Exact figure or sighting compass', errorDeg: 2 },
  { name: 'Hand compass', errorDeg: 5 },
  { name: 'By ear', errorDeg: 25 },
  { name: 'Radio antenna', errorDeg: 45 },
] as const;

export type MapScale = { metresPerPx: number; hasTiles: boolean };

const fingerM = (scale: MapScale) => Math.ceil(ASSUMED.fingerPx * scale.metresPerPx);

export const pinAccuracyM = (scale: MapScale) =>
  Math.max(fingerM(scale), scale.hasTiles ? ASSUMED.minPlaceAccuracyM : ASSUMED.gridPinAccuracyM);

/** Null on the bare grid, which shows nothing to aim at: the distance is then an estimate. */
export const mapDistanceErrorM = (scale: MapScale) => (scale.hasTiles ? fingerM(scale) : null);
