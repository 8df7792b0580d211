import { azimuthDigits, distanceDigits } from '../geo';
import { ASSUMED } from './assumptions';
import type {
  BearingInput,
  CompassAccuracy,
  Declination,
  Measurement,
  North,
  Place,
  Station,
  StationInput,
} from './bearing.types';
import { declinationOf } from './declination';
import { observerOf } from './place';

export type CompassLock = {
  deg: number;
  north: North;
  declination: Declination | null;
  accuracy: CompassAccuracy;
  /** A tilt or interference warning was showing. */
  isDisturbed: boolean;
};

const NO_AZIMUTH = { azimuthText: '', compass: null, declination: null, azimuthErrorDeg: null };

export const emptyStation = (north: North): StationInput => ({
  ...NO_AZIMUTH,
  place: null,
  placeText: '',
  gps: 'live',
  north,
});

export function withPlace(
  station: StationInput,
  place: Place | null,
  gps: StationInput['gps'],
  placeText = '',
): StationInput {
  // The model's declination belongs to the place; a true azimuth has already used it.
  const followsPlace = station.north === 'magnetic' && station.declination?.source === 'model';
  return {
    ...station,
    place,
    gps,
    placeText,
    declination: followsPlace ? null : station.declination,
  };
}

/** `here` is the fix of the same moment, which a GPS observer takes and then keeps. */
export function withLock(
  station: StationInput,
  lock: CompassLock,
  here: Place | null,
): StationInput {
  return {
    ...(station.gps !== 'off' && here ? withPlace(station, here, 'held') : station),
    azimuthText: azimuthDigits(lock.deg),
    north: lock.north,
    compass: lock.accuracy,
    declination: lock.declination,
    azimuthErrorDeg: lock.isDisturbed ? ASSUMED.compassErrorDeg.low : null,
  };
}

export const withoutLock = (station: StationInput, north: North): StationInput => ({
  ...station,
  ...NO_AZIMUTH,
  north,
  gps: station.gps === 'held' ? 'live' : station.gps,
});

export const withTypedAzimuth = (station: StationInput, azimuthText: string): StationInput => ({
  ...station,
  azimuthText,
  compass: null,
  azimuthErrorDeg: station.compass ? null : station.azimuthErrorDeg,
  gps: station.gps === 'live' ? 'held' : station.gps,
});

const stationInput = (station: Station): StationInput => ({
  place: observerOf(station),
  placeText: '',
  gps: 'off',
  azimuthText: azimuthDigits(station.magneticAzimuthDeg ?? station.azimuthDeg),
  north: station.magneticAzimuthDeg === null ? 'true' : 'magnetic',
  compass: station.azimuthSource === 'compass' ? station.compassAccuracy : null,
  declination: declinationOf(station),
  azimuthErrorDeg: station.azimuthErrorDeg,
});

/** The inputs that resolve to exactly this bearing again. */
export const inputOf = (bearing: Measurement, north: North): BearingInput => ({
  first: stationInput(bearing),
  second: bearing.secondStation ? stationInput(bearing.secondStation) : emptyStation(north),
  range: {
    source: bearing.distanceSource,
    text: distanceDigits(bearing.slopeDistanceM ?? bearing.distanceM),
    isLineOfSight: bearing.slopeAngleDeg !== null,
    angleText: String(bearing.slopeAngleDeg ?? ''),
    errorM: bearing.distanceErrorM,
  },
});
