import { LIMITS } from '@/config/limits';

import type { Measurement, Station } from '../bearing/bearing.types';
import { observerOf } from '../bearing/place';
import { targetOf } from '../bearing/resolve';
import { projectTarget, type LatLon } from '../geo';
import type { ObservationRecord } from '../observation/observation.types';
import { positionOf } from '../observation/record';
import type { MapLine, MapMarker, MapShapes } from './map.types';

export const markerAt = (kind: MapMarker['kind'], at: LatLon, name: string): MapMarker => ({
  id: name,
  kind,
  at,
  name,
});

/** With points along the way, because a great circle curves on the map. */
function lineFrom(station: Station, lengthM: number, kind: MapLine['kind'], id: string): MapLine {
  const shares = [0, 0.002, 0.01, 0.05, 0.2, 0.4, 0.6, 0.8, 1];
  return {
    id,
    kind,
    points: shares.map((share) =>
      projectTarget(observerOf(station), station.azimuthDeg, share * lengthM),
    ),
  };
}

/** The ring sector that the ± of azimuth and distance span. */
function wedgeOf(bearing: Measurement): LatLon[] {
  const arc = (distanceM: number) =>
    Array.from({ length: 17 }, (_, index) =>
      projectTarget(
        observerOf(bearing),
        bearing.azimuthDeg + (index / 8 - 1) * bearing.azimuthErrorDeg,
        distanceM,
      ),
    );
  const errorM = Math.min(bearing.distanceErrorM, LIMITS.maxDistanceM);
  return [
    ...arc(bearing.distanceM + errorM),
    ...arc(Math.max(0, bearing.distanceM - errorM)).reverse(),
  ];
}

export const TARGET_NAME = 'Target';
const STATION_NAMES = ['Observer', 'Second station'];

/** Stations with their open-ended rays. */
export const rayShapes = (stations: Station[]): Required<MapShapes> => ({
  markers: stations.map((station, index) =>
    markerAt('observer', observerOf(station), STATION_NAMES[index] ?? ''),
  ),
  lines: stations.map((station, index) =>
    lineFrom(station, LIMITS.maxDistanceM, 'ray', `ray ${index}`),
  ),
  areas: [],
});

export function bearingShapes(bearing: Measurement): Required<MapShapes> {
  const { markers, lines } = rayShapes(
    bearing.secondStation ? [bearing, bearing.secondStation] : [bearing],
  );
  const showsRays = bearing.distanceSource === 'cross' || bearing.distanceSource === 'map';
  return {
    markers: [...markers, markerAt('target', targetOf(bearing), TARGET_NAME)],
    lines: [
      ...(showsRays ? lines : []),
      lineFrom(bearing, bearing.distanceM, 'measure', 'measure'),
    ],
    areas: [{ id: 'wedge', points: wedgeOf(bearing) }],
  };
}

export const recordMapShapes = (record: ObservationRecord): MapShapes =>
  record.bearing
    ? bearingShapes(record.bearing)
    : { markers: [markerAt('target', positionOf(record), 'Position')] };

/** What a view of these shapes must hold; rays run on beyond it. */
export const extentOf = ({ markers, areas = [] }: MapShapes): LatLon[] => [
  ...markers.map((marker) => marker.at),
  ...areas.flatMap((area) => area.points),
];
