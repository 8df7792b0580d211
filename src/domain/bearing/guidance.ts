import { courseBetween, formatAzimuth, formatMetres, formatWind, type LatLon } from '../geo';
import { ASSUMED } from './assumptions';
import { trueAzimuth } from './azimuth';
import type { Bearing, Fix } from './bearing.types';
import { describeTrueAzimuth } from './describe';

/** However poor the fix, farther than this is not "there". */
const MAX_ARRIVAL_M = 25;

type Guidance = { figure: string; line: string; azimuthDeg: number | null };

/** The way to `goal`. On arrival it points along `look`, the bearing that was taken from there. */
export function guidance(fix: Fix, goal: LatLon, look: Bearing | null): Guidance {
  const { distanceM, azimuthDeg } = courseBetween(fix, goal);
  const figure = formatMetres(Math.round(distanceM));
  const arrivalM = Math.min(MAX_ARRIVAL_M, Math.max(ASSUMED.minPlaceAccuracyM, fix.accuracyM ?? 0));
  if (distanceM > arrivalM)
    return {
      figure,
      azimuthDeg,
      line: `${formatAzimuth(azimuthDeg)} true, ${formatWind(azimuthDeg)}`,
    };
  if (!look) return { figure, azimuthDeg: null, line: 'You are there.' };
  return {
    figure,
    azimuthDeg: trueAzimuth(look.azimuth),
    line: `You are there. Look ${describeTrueAzimuth(look.azimuth)}${look.distance ? `, ${formatMetres(look.distance.metres)} out` : ''}.`,
  };
}
