import type { Place } from '../bearing/bearing.types';
import { describeTrueAzimuth, radiusOf } from '../bearing/describe';
import { observerOf } from '../bearing/place';
import {
  formatGeoUri,
  formatLv95,
  formatMetres,
  formatRadius,
  formatWgs84,
  groupDigits,
  type LatLon,
} from '../geo';
import type { Observation, ObservationRecord, RecordGlance } from './observation.types';
import { formatStampWithZone } from './time';

export const TYPE_NAMES = { bearing: 'Bearing', quick: 'Quick' } as const;

export const positionOf = (record: Pick<Observation, 'targetLat' | 'targetLon'>): LatLon => ({
  lat: record.targetLat,
  lon: record.targetLon,
});

export const glanceOf = (record: ObservationRecord): RecordGlance => ({
  ...record,
  mediaCount: record.media.length,
  observerLat: record.bearing?.observerLat ?? null,
  observerLon: record.bearing?.observerLon ?? null,
});

export const quickPlaceOf = (record: Observation): Place => ({
  ...positionOf(record),
  source: record.positionSource ?? 'manual',
  accuracyM: record.accuracyM,
  fixAt: record.fixAt,
  fixStale: record.fixStale,
});

/** Null where it is unknown: an old fix says nothing about where the user had got to. */
export function recordRadius(record: ObservationRecord): number | null {
  if (record.bearing) return radiusOf(record.bearing);
  return record.accuracyM === null || record.fixStale ? null : 2 * record.accuracyM;
}

/** Plain text from which anyone can redo the computation. */
export function shareText(record: ObservationRecord): string {
  const { bearing } = record;
  const position = positionOf(record);
  const radiusM = recordRadius(record);
  const name = bearing ? 'Target' : 'Position';
  return [
    record.count > 1 ? `${record.subject} × ${record.count}` : record.subject,
    formatStampWithZone(record.observedAt),
    ...(bearing
      ? [
          `Observer: ${formatWgs84(observerOf(bearing))}`,
          `Azimuth: ${describeTrueAzimuth(bearing)}`,
          `Distance: ${formatMetres(bearing.distanceM)}`,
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
