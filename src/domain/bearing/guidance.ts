import {
  azimuthDigits,
  courseBetween,
  formatAzimuth,
  formatCompassPoint,
  formatDeclination,
  formatMetres,
  type LatLon,
} from '../geo';
import { ASSUMED } from './assumptions';
import { trueAzimuth } from './azimuth';
import type { Azimuth, Bearing, Fix } from './bearing.types';
import { describeTrueAzimuth } from './describe';
import { accuracyOf, isStale } from './place';

/** Farther than this is not "there", and a fix rougher than this cannot tell. */
const MAX_ARRIVAL_M = 25;

export type Guidance = { figure: string; line: string; azimuthDeg: number | null };

export const describeSlope = (angleDeg: number) =>
  angleDeg === 0 ? 'level' : `${Math.abs(angleDeg)}° ${angleDeg > 0 ? 'up' : 'down'}`;

/** What a hand compass showed, or would have shown, on the day. */
export function describeMagneticAzimuth({ deg, north, declination }: Azimuth): string {
  const magnetic =
    north === 'magnetic' ? `${azimuthDigits(deg)}°` : formatAzimuth(deg - declination.deg);
  return `${magnetic} magnetic, declination ${formatDeclination(declination.deg)}`;
}

/** `90.0° true, 1'000 m out, 12° up`. A bearing with no distance of its own takes the target's. */
export function describeSight({ place, azimuth, distance }: Bearing, target: LatLon): string {
  const metres = distance?.metres ?? Math.round(courseBetween(place, target).distanceM);
  const slope = distance?.slope ? `, ${describeSlope(distance.slope.angleDeg)}` : '';
  return `${describeTrueAzimuth(azimuth)}, ${formatMetres(metres)} out${slope}`;
}

/** The way to `target`, or to where `look` was taken. On arrival there it points along `look`. */
export function guidance(fix: Fix, nowMs: number, target: LatLon, look?: Bearing): Guidance {
  const { distanceM, azimuthDeg } = courseBetween(fix, look?.place ?? target);
  const figure = formatMetres(Math.round(distanceM));
  const accuracyM = Math.max(ASSUMED.minPlaceAccuracyM, accuracyOf(fix));
  if (distanceM > Math.min(MAX_ARRIVAL_M, accuracyM)) {
    const line = `${formatAzimuth(azimuthDeg)} true, ${formatCompassPoint(azimuthDeg)}`;
    return { figure, azimuthDeg, line };
  }

  const doubt = isStale(fix, nowMs) ? 'old' : accuracyM > MAX_ARRIVAL_M ? 'rough' : null;
  if (doubt) {
    const line = `You may be close. The fix is too ${doubt} to tell.`;
    return { figure: 'Nearby', azimuthDeg: null, line };
  }
  if (!look) return { figure, azimuthDeg: null, line: 'You are there.' };
  return {
    figure,
    azimuthDeg: trueAzimuth(look.azimuth),
    line: `You are there.\nLook ${describeSight(look, target)}.`,
  };
}
