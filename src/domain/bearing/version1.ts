import { roundTo, uncertaintyRadius } from '../geo';
import { stampInZoneOf } from '../observation/time';
import type { Bearing, Place } from './bearing.types';
import { unflatten, type FlatBearing } from './flat';
import { accuracyOf } from './place';

const NO_DISTANCE = {
  distanceM: null,
  distanceErrorM: null,
  distanceSource: null,
  slopeDistanceM: null,
  slopeAngleDeg: null,
};

export type Version1Station = Omit<FlatBearing, 'id' | 'takenAt' | keyof typeof NO_DISTANCE>;

/** As database 1 and export 1 hold it: with no time, and a cross bearing's other end inside it. */
export type Version1Bearing = Omit<FlatBearing, 'takenAt'> & {
  distanceM: number;
  distanceErrorM: number;
  secondStation: Version1Station | null;
};

/** Made from the bearing's own id, so that a database and its export agree on it. */
export const secondStationId = (bearingId: string) =>
  bearingId.replace(/[\da-f](?=[\da-f]*$)/g, (digit) => (15 - parseInt(digit, 16)).toString(16));

/** The time of its fix is all that version 1 knew of when a second station was reached. */
export function secondStationTime(
  { fixAt, fixStale }: { fixAt: string | null; fixStale: boolean },
  observedAt: string,
) {
  return fixAt && !fixStale ? stampInZoneOf(observedAt, Date.parse(fixAt)) : observedAt;
}

export function secondStationBearing(
  station: Version1Station,
  bearingId: string,
  observedAt: string,
): Bearing {
  const id = secondStationId(bearingId);
  const bearing = unflatten({ ...station, ...NO_DISTANCE, id, takenAt: observedAt });
  return { ...bearing, takenAt: secondStationTime(bearing.place, observedAt) };
}

export function bearingsOfVersion1(old: Version1Bearing, observedAt: string): Bearing[] {
  const others = old.secondStation ? [old.secondStation] : [];
  return [
    unflatten({ ...old, takenAt: observedAt }),
    ...others.map((station) => secondStationBearing(station, old.id, observedAt)),
  ];
}

export type Version1Errors = Pick<
  Version1Bearing,
  'observerAccuracyM' | 'azimuthErrorDeg' | 'distanceM' | 'distanceErrorM'
>;

/** The radius that version 1 showed but did not store. */
export const radiusOfVersion1 = (old: Version1Errors) =>
  roundTo(
    uncertaintyRadius({
      ...old,
      observerAccuracyM: accuracyOf({ accuracyM: old.observerAccuracyM }),
    }),
    1,
  );

export const quickRadiusOfVersion1 = (old: Pick<Place, 'accuracyM' | 'fixStale'>) =>
  old.accuracyM === null || old.fixStale ? null : 2 * old.accuracyM;
