import {
  azimuthDigits,
  formatDeclination,
  formatMetres,
  formatRadius,
  uncertaintyParts,
  uncertaintyRadius,
} from '../geo';
import type {
  Declination,
  DistanceSource,
  Measurement,
  Place,
  Range,
  Station,
} from './bearing.types';
import { crossBearings } from './crossBearing';
import { declinationOf, isModelOutdated } from './declination';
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

const LARGEST_SHARE = {
  observer: 'Most of it comes from the observer’s position. A better fix would shrink it.',
  azimuth: 'Most of it comes from the azimuth. A sighting compass would shrink it.',
  distance:
    'Most of it comes from the distance. A rangefinder or a wide cross bearing would shrink it.',
  sphere: 'Most of it comes from treating the Earth as a sphere.',
};

const uncertaintyInput = (bearing: Measurement) => ({
  ...bearing,
  observerAccuracyM: accuracyOf(bearing),
});

export const radiusOf = (bearing: Measurement) => uncertaintyRadius(uncertaintyInput(bearing));

export function describeLargestShare(bearing: Measurement): string {
  const parts = uncertaintyParts(uncertaintyInput(bearing));
  const names = Object.keys(parts) as (keyof typeof parts)[];
  return LARGEST_SHARE[
    names.reduce((largest, name) => (parts[name] > parts[largest] ? name : largest))
  ];
}

export const describeAccuracy = (accuracyM: number | null) =>
  accuracyM === null ? 'accuracy unknown' : formatRadius(accuracyM);

export const describePlace = (place: Place) =>
  `${PLACE_SOURCE_NAMES[place.source]} · ${describeAccuracy(place.accuracyM)}`;

export function describeDeclination({ deg, source }: Declination, when: Date): string {
  const caveat = source === 'model' && isModelOutdated(when) ? ', which is out of date' : '';
  return `Declination ${formatDeclination(deg)}, ${DECLINATION_SOURCE_NAMES[source]}${caveat}`;
}

export const describeTrueAzimuth = (station: Station) =>
  `${azimuthDigits(station.azimuthDeg)}° true`;

/** How the azimuth came about, with both values where it was magnetic. */
export function describeAzimuth(station: Station, capturedAt: Date): string {
  const { magneticAzimuthDeg, azimuthSource } = station;
  const read =
    magneticAzimuthDeg === null ? 'true' : `${azimuthDigits(magneticAzimuthDeg)}° magnetic`;
  const origin =
    azimuthSource === 'compass'
      ? `Compass (${station.compassAccuracy} accuracy), read as ${read}`
      : `Typed as ${read}`;
  const line = `${origin} · ± ${station.azimuthErrorDeg}°`;
  if (azimuthSource === 'manual' && magneticAzimuthDeg === null) return line;
  return `${line}\n${describeDeclination(declinationOf(station), capturedAt)}`;
}

export const describeRange = ({ distanceM, distanceErrorM }: Range) =>
  `${formatMetres(distanceM)} ${formatRadius(distanceErrorM)}`;

export function describeDistance(bearing: Measurement): string {
  const { slopeDistanceM, slopeAngleDeg, secondStation } = bearing;
  const line = `${DISTANCE_SOURCE_NAMES[bearing.distanceSource]} · ${formatRadius(bearing.distanceErrorM)}`;
  if (slopeDistanceM !== null)
    return `${line}\n${formatMetres(slopeDistanceM)} line of sight at ${slopeAngleDeg}°`;
  const crossing = secondStation && crossBearings(bearing, secondStation);
  return crossing && 'angleDeg' in crossing
    ? `${line}\nThe rays cross at ${Math.round(crossing.angleDeg)}°`
    : line;
}
