import {
  azimuthDigits,
  formatDeclination,
  formatMetres,
  formatRadius,
  formatRoughMetres,
  type LocatedTarget,
} from '../geo';
import { trueAzimuth } from './azimuth';
import type {
  Azimuth,
  Bearing,
  Declination,
  Distance,
  DistanceSource,
  Place,
} from './bearing.types';
import { isModelOutdated } from './declination';
import { accuracyOf } from './place';

export const DISTANCE_SOURCE_NAMES: Record<DistanceSource, string> = {
  estimate: 'Estimate',
  measured: 'Measured',
  map: 'On the map',
  cross: 'Cross bearing',
};

const PLACE_SOURCE_NAMES = { gps: 'GPS', pin: 'Map pin', manual: 'Typed' };
const DECLINATION_SOURCE_NAMES = {
  device: 'from the phone',
  model: 'from the magnetic model',
  manual: 'set by hand',
};

export function describeAccuracy(accuracyM: number | null): string {
  if (accuracyM === null) return 'accuracy unknown';
  return accuracyM < 1 ? `± ${formatMetres(accuracyM)}` : formatRadius(accuracyM);
}

export const describePlace = (place: Place) =>
  `${PLACE_SOURCE_NAMES[place.source]} · ${describeAccuracy(place.accuracyM)}`;

export function describeDeclination({ deg, source }: Declination, when: Date): string {
  const caveat = source === 'model' && isModelOutdated(when) ? ', which is out of date' : '';
  return `Declination ${formatDeclination(deg)}, ${DECLINATION_SOURCE_NAMES[source]}${caveat}`;
}

export const describeTrueAzimuth = (azimuth: Azimuth) =>
  `${azimuthDigits(trueAzimuth(azimuth))}° true`;

/** How the azimuth came about, with both values where it was magnetic. */
export function describeAzimuth({ azimuth, takenAt }: Bearing): string {
  const { deg, north, source } = azimuth;
  const read = north === 'true' ? 'true' : `${azimuthDigits(deg)}° magnetic`;
  const origin =
    source === 'compass'
      ? `Compass (${azimuth.compassAccuracy} accuracy), read as ${read}`
      : `Typed as ${read}`;
  const line = `${origin} · ± ${azimuth.errorDeg}°`;
  if (source === 'manual' && north === 'true') return line;
  return `${line}\n${describeDeclination(azimuth.declination, new Date(takenAt))}`;
}

export const describeRange = ({ metres, errorM }: Distance) =>
  `${formatMetres(metres)} ${formatRadius(errorM)}`;

export function describeDistance({ source, errorM, slope }: Distance): string {
  if (source === 'cross') return 'To where the bearings cross';
  const line = `${DISTANCE_SOURCE_NAMES[source]} · ${formatRadius(errorM)}`;
  return slope
    ? `${line}\n${formatMetres(slope.metres)} line of sight at ${slope.angleDeg}°`
    : line;
}

export function describeTarget(bearings: Bearing[], { radiusM }: LocatedTarget): string {
  const [only] = bearings;
  const from =
    bearings.length === 1 && only?.distance
      ? `${formatMetres(only.distance.metres)} at ${describeTrueAzimuth(only.azimuth)}`
      : `from ${bearings.length} bearings`;
  return `${from} · ${formatRadius(radiusM)}`;
}

/** How well one of several bearings agrees with their target. */
export function describeMiss(bearing: Bearing, index: number, located: LocatedTarget) {
  const miss = located.misses[index];
  if (!miss) return null;
  const offDeg = Math.abs(miss.offDeg);
  const isLeftOut = located.outliers.includes(index);
  const sidewaysM = 2 * accuracyOf(bearing.place);
  const isOff = offDeg > 2 * bearing.azimuth.errorDeg && miss.offM > sidewaysM;
  const advice = 'Check its azimuth and its place, or aim again from nearer by.';
  return {
    text:
      miss.offM < 0.5
        ? 'Passes through the target'
        : offDeg > 90
          ? 'Points away from the target'
          : `Misses the target by ${formatRoughMetres(miss.offM)} (${offDeg.toFixed(1)}°)`,
    isLeftOut,
    warning: isLeftOut
      ? `It contradicts the others, and is left out. ${advice}`
      : isOff
        ? `It does not cross where the others do. ${advice}`
        : undefined,
  };
}
