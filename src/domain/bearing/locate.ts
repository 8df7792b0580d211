import {
  courseBetween,
  locateTarget,
  roundTo,
  type LocatedTarget,
  type Ray,
  type Refusal,
} from '../geo';
import { trueAzimuth } from './azimuth';
import type { Bearing } from './bearing.types';
import { accuracyOf } from './place';
import { withRepeatsAsOne } from './repeats';

/** The distance that was read with a bearing, as against one that the others gave it. */
export const ownDistance = ({ distance }: Bearing) =>
  distance?.source === 'cross' ? null : distance;

export function rayOf(bearing: Bearing): Ray {
  const { place, azimuth } = bearing;
  const distance = ownDistance(bearing);
  return {
    observer: { lat: place.lat, lon: place.lon },
    observerAccuracyM: accuracyOf(place),
    azimuthDeg: trueAzimuth(azimuth),
    azimuthErrorDeg: azimuth.errorDeg,
    ...(distance && { distanceM: distance.metres, distanceErrorM: distance.errorM }),
  };
}

export const locate = (bearings: Bearing[]): LocatedTarget | Refusal =>
  locateTarget(withRepeatsAsOne(bearings.map(rayOf)));

/** A record's first bearing always has a distance: if none was read, the one to the target. */
export function withLeadDistance(
  bearings: Bearing[],
  { target, radiusM }: LocatedTarget,
): Bearing[] {
  return bearings.map((bearing, index) => {
    if (index > 0 || bearing.distance) return bearing;
    const metres = roundTo(courseBetween(bearing.place, target).distanceM, 1);
    return {
      ...bearing,
      distance: { metres, errorM: roundTo(radiusM, 1), source: 'cross', slope: null },
    };
  });
}

/** A radius larger than the distance says little more than "somewhere that way". */
export const isVague = ([lead]: Bearing[], { target, radiusM }: LocatedTarget) =>
  lead !== undefined && radiusM > courseBetween(lead.place, target).distanceM;
