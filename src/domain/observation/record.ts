import type { Place } from '../bearing/bearing.types';
import { describeTrueAzimuth } from '../bearing/describe';
import { locate } from '../bearing/locate';
import {
  formatGeoUri,
  formatLv95,
  formatMetres,
  formatRadius,
  formatWgs84,
  groupDigits,
  type LatLon,
  type LocatedTarget,
} from '../geo';
import type { Observation, ObservationRecord } from './observation.types';
import { formatStampWithZone } from './time';

export const TYPE_NAMES = { bearing: 'Bearing', quick: 'Quick' } as const;

export const positionOf = (record: Pick<Observation, 'targetLat' | 'targetLon'>): LatLon => ({
  lat: record.targetLat,
  lon: record.targetLon,
});

export const quickPlaceOf = (record: Observation): Place => ({
  ...positionOf(record),
  source: record.positionSource ?? 'manual',
  accuracyM: record.accuracyM,
  fixAt: record.fixAt,
  fixStale: record.fixStale,
});

/** Null where it is unknown: an old fix says nothing about where the user had got to. */
export const quickRadius = ({ accuracyM, fixStale }: Pick<Place, 'accuracyM' | 'fixStale'>) =>
  accuracyM === null || fixStale ? null : 2 * accuracyM;

/** The stored target and radius, with what the fit says of each bearing. */
export function locatedOf(record: ObservationRecord): LocatedTarget {
  const fit = locate(record.bearings);
  return {
    ...('error' in fit ? { area: [], misses: [], outliers: [] } : fit),
    target: positionOf(record),
    radiusM: record.uncertaintyRadiusM ?? 0,
  };
}

/** Plain text from which anyone can redo the computation. */
export function shareText(record: ObservationRecord): string {
  const [bearing] = record.bearings;
  const position = positionOf(record);
  const radiusM = record.uncertaintyRadiusM;
  const name = bearing ? 'Target' : 'Position';
  return [
    record.count > 1 ? `${record.subject} × ${record.count}` : record.subject,
    formatStampWithZone(record.observedAt),
    ...(bearing?.distance
      ? [
          `Observer: ${formatWgs84(bearing.place)}`,
          `Azimuth: ${describeTrueAzimuth(bearing.azimuth)}`,
          `Distance: ${formatMetres(bearing.distance.metres)}`,
        ]
      : []),
    `${name} WGS84: ${formatWgs84(position)}`,
    `${name} LV95: ${formatLv95(position)}`,
    `Uncertainty: ${radiusM === null ? 'unknown' : formatRadius(radiusM)}`,
    formatGeoUri(position, radiusM),
  ].join('\n');
}

export const countOf = (count: number, noun: string) =>
  `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;
