import { courseBetween, formatAzimuth, formatMetres, formatRadius } from '../geo';
import type { Observation } from './observation.types';
import { positionOf } from './record';

/** What a row of the list, or the map's callout, shows of a record. */
export type ObservationSummary = Pick<
  Observation,
  | 'id'
  | 'type'
  | 'subject'
  | 'count'
  | 'observedAt'
  | 'targetLat'
  | 'targetLon'
  | 'uncertaintyRadiusM'
> & {
  /** The row's number in the database. With `observedMs` it gives the list's order. */
  seq: number;
  observedMs: number;
  mediaCount: number;
  /** Where the first bearing was taken. */
  observerLat: number | null;
  observerLon: number | null;
};

/**
 * "450 m at 310.0° · ± 130 m", or null for a quick capture. It is measured to the target, since
 * further bearings move that off the first one's own reading.
 */
export function describeSightLine(summary: ObservationSummary): string | null {
  const { observerLat: lat, observerLon: lon, uncertaintyRadiusM } = summary;
  if (lat === null || lon === null) return null;
  const { distanceM, azimuthDeg } = courseBetween({ lat, lon }, positionOf(summary));
  const line = `${formatMetres(Math.round(distanceM))} at ${formatAzimuth(azimuthDeg)}`;
  return uncertaintyRadiusM === null ? line : `${line} · ${formatRadius(uncertaintyRadiusM)}`;
}
