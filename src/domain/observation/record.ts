import { ASSUMED } from '../bearing/assumptions';
import type { Place } from '../bearing/bearing.types';
import { locate } from '../bearing/locate';
import { groupDigits, type LatLon, type LocatedTarget } from '../geo';
import type { Observation, ObservationRecord } from './observation.types';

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

/**
 * A typed ± is a bound already, where a fix's or a pin's holds only two times in three. Null where
 * it is unknown: an old fix says nothing about where the user had got to.
 */
export function quickRadius({ source, accuracyM, fixStale }: Place) {
  if (accuracyM === null || fixStale) return null;
  return source === 'manual' ? Math.max(accuracyM, 2 * ASSUMED.minPlaceAccuracyM) : 2 * accuracyM;
}

/** The stored target and radius, with what the fit says of each bearing. */
export function locatedOf(record: ObservationRecord): LocatedTarget {
  const fit = locate(record.bearings);
  return {
    ...('error' in fit ? { area: [], misses: [], outliers: [] } : fit),
    target: positionOf(record),
    radiusM: record.uncertaintyRadiusM ?? 0,
  };
}

export const countOf = (count: number, noun: string) =>
  `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;
