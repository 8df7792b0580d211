import { toRad } from './angles';

export type UncertaintyInput = {
  observerAccuracyM: number;
  azimuthErrorDeg: number;
  distanceM: number;
  distanceErrorM: number;
};

/** The sphere misses the ellipsoid by up to about this fraction of the distance. */
export const SPHERE_ERROR_FRACTION = 0.005;

/** The ± of a distance that was guessed by eye, or that states none. */
export const ESTIMATE_ERROR_FRACTION = 0.25;

/** Each source's part of the radius, in metres. */
export function uncertaintyParts(input: UncertaintyInput) {
  return {
    observer: 2 * input.observerAccuracyM,
    azimuth: 2 * input.distanceM * Math.sin(toRad(input.azimuthErrorDeg) / 2),
    distance: input.distanceErrorM,
    sphere: SPHERE_ERROR_FRACTION * input.distanceM,
  };
}

/** √((2a)² + (2·d·sin(α/2))² + e² + (0.005·d)²) */
export const uncertaintyRadius = (input: UncertaintyInput): number =>
  Math.hypot(...Object.values(uncertaintyParts(input)));
