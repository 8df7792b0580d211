import type { LatLon } from '../geo';

export type PositionSource = 'gps' | 'pin' | 'manual';
export type CompassAccuracy = 'high' | 'medium' | 'low' | 'unknown';
export type DistanceSource = 'estimate' | 'measured' | 'map' | 'cross';
export type North = 'true' | 'magnetic';
export type Declination = { deg: number; source: 'device' | 'model' | 'manual' };

export type Fix = LatLon & {
  accuracyM: number | null;
  atMs: number;
  /** False for a fix from before the screen woke: the user may have walked on. */
  sinceWake: boolean;
};

export type Place = LatLon & {
  source: PositionSource;
  accuracyM: number | null;
  fixAt: string | null;
  /** The fix was already old when it was taken. */
  fixStale: boolean;
};

/** Where someone stood and which way they looked. */
export type Station = {
  observerLat: number;
  observerLon: number;
  observerE: number | null;
  observerN: number | null;
  observerAccuracyM: number | null;
  observerSource: PositionSource;
  observerFixAt: string | null;
  observerFixStale: boolean;
  azimuthDeg: number;
  azimuthSource: 'compass' | 'manual';
  azimuthErrorDeg: number;
  magneticAzimuthDeg: number | null;
  compassAccuracy: CompassAccuracy;
  declinationDeg: number;
  declinationSource: Declination['source'];
};

export type Range = {
  distanceM: number;
  distanceErrorM: number;
  distanceSource: DistanceSource;
  slopeDistanceM: number | null;
  slopeAngleDeg: number | null;
  secondStation: Station | null;
};

export type Measurement = Station & Range;
export type Bearing = Measurement & { id: string };

/** A station while it is being entered. */
export type StationInput = {
  place: Place | null;
  placeText: string;
  /** `live` follows the GPS, `held` is a fix that Lock may take anew, `off` is left alone. */
  gps: 'live' | 'held' | 'off';
  azimuthText: string;
  north: North;
  /** Set while the azimuth is the compass's own reading. */
  compass: CompassAccuracy | null;
  /** The declination already used; null leaves it to the settings and the place. */
  declination: Declination | null;
  /** Null takes the default. */
  azimuthErrorDeg: number | null;
};

export type RangeInput = {
  source: DistanceSource;
  text: string;
  isLineOfSight: boolean;
  angleText: string;
  /** Null takes the default. */
  errorM: number | null;
};

export type StationKey = 'first' | 'second';
export type BearingInput = Record<StationKey, StationInput> & { range: RangeInput };
