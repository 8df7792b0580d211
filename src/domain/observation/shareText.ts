import type { Bearing } from '../bearing/bearing.types';
import { describeAccuracy, describeTrueAzimuth } from '../bearing/describe';
import { describeMagneticAzimuth, describeSlope } from '../bearing/guidance';
import { ownDistance } from '../bearing/locate';
import { formatGeoUri, formatLv95, formatMetres, formatRadius, formatWgs84 } from '../geo';
import { observerName } from '../map/shapes';
import type { ObservationRecord } from './observation.types';
import { locatedOf, positionOf } from './record';
import { formatStampWithZone } from './time';

function positionLines(record: ObservationRecord): string[] {
  const position = positionOf(record);
  const radiusM = record.uncertaintyRadiusM;
  const name = record.type === 'bearing' ? 'Target' : 'Position';
  return [
    record.count > 1 ? `${record.subject} × ${record.count}` : record.subject,
    formatStampWithZone(record.observedAt),
    `${name} WGS84: ${formatWgs84(position)}`,
    `${name} LV95: ${formatLv95(position)}`,
    `Uncertainty: ${radiusM === null ? 'unknown' : formatRadius(radiusM)}`,
    formatGeoUri(position, radiusM),
  ];
}

function bearingLines(bearing: Bearing, name: string, isLeftOut: boolean): string[] {
  const { place, azimuth, takenAt } = bearing;
  const distance = ownDistance(bearing);
  const slope = distance?.slope;
  return [
    `${name}: ${formatWgs84(place)} ${describeAccuracy(place.accuracyM)}`,
    `Azimuth: ${describeTrueAzimuth(azimuth)}`,
    distance && `Distance: ${formatMetres(distance.metres)}`,
    slope && `Line of sight: ${formatMetres(slope.metres)}, ${describeSlope(slope.angleDeg)}`,
    `Hand compass: ${describeMagneticAzimuth(azimuth)}`,
    `Good to: ± ${azimuth.errorDeg}°${distance ? ` and ± ${formatMetres(distance.errorM)}` : ''}`,
    isLeftOut && 'Left out: it contradicts the others',
    `Taken: ${formatStampWithZone(takenAt)}`,
  ].filter((line) => typeof line === 'string');
}

/** Plain text from which anyone can redo the computation, and which the Coordinates field reads. */
export function shareText(record: ObservationRecord): string {
  const { bearings, notes } = record;
  const { outliers } = locatedOf(record);
  return [
    positionLines(record),
    ...bearings.map((bearing, index) =>
      bearingLines(bearing, observerName(index, bearings.length), outliers.includes(index)),
    ),
    ...(notes ? [[`Notes: ${notes}`]] : []),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
