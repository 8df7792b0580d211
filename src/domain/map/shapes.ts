import { LIMITS } from '@/config/limits';

import { trueAzimuth } from '../bearing/azimuth';
import type { Bearing } from '../bearing/bearing.types';
import { courseBetween, projectTarget, type LatLon, type LocatedTarget } from '../geo';
import type { MapLine, MapMarker, MapShapes } from './map.types';

export const markerAt = (kind: MapMarker['kind'], at: LatLon, name: string): MapMarker => ({
  id: name,
  kind,
  at,
  name,
});

/** With points along the way, because a great circle curves on the map. */
function lineOf(bearing: Bearing, lengthM: number, kind: MapLine['kind']): MapLine {
  const fractions = [0, 0.002, 0.01, 0.05, 0.2, 0.4, 0.6, 0.8, 1];
  const azimuthDeg = trueAzimuth(bearing.azimuth);
  return {
    id: `${kind} ${bearing.id}`,
    kind,
    points: fractions.map((part) => projectTarget(bearing.place, azimuthDeg, part * lengthM)),
  };
}

export const TARGET_NAME = 'Target';

export const observerName = (index: number, count: number) =>
  count === 1 ? 'Observer' : `Observer ${index + 1}`;

/** Every observer and ray and, once they give a target, the lines to it and its likely area. */
export function bearingShapes(bearings: Bearing[], located?: LocatedTarget): Required<MapShapes> {
  const isLeftOut = (index: number) => located?.outliers.includes(index);
  const observers = bearings.map(({ place }, index) => ({
    ...markerAt('observer', place, observerName(index, bearings.length)),
    numeral: bearings.length > 1 ? index + 1 : undefined,
  }));
  const rays = bearings.map((bearing, index) =>
    lineOf(bearing, LIMITS.maxDistanceM, isLeftOut(index) ? 'leftOut' : 'ray'),
  );
  if (!located) return { markers: observers, lines: rays, areas: [] };

  const measures = bearings
    .filter((_, index) => !isLeftOut(index))
    .map((used) => lineOf(used, courseBetween(used.place, located.target).distanceM, 'measure'));
  return {
    markers: [...observers, markerAt('target', located.target, TARGET_NAME)],
    lines: [...rays, ...measures],
    areas: located.area.length > 0 ? [{ id: 'area', points: located.area }] : [],
  };
}

export const positionShapes = (at: LatLon): MapShapes => ({
  markers: [markerAt('target', at, 'Position')],
});

/** What a view of these shapes must hold; rays run on beyond it. */
export const extentOf = ({ markers, areas = [] }: MapShapes): LatLon[] => [
  ...markers.map((marker) => marker.at),
  ...areas.flatMap((area) => area.points),
];
