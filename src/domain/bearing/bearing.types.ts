import type { LatLon } from '../geo';

export type PositionSource = 'gps' | 'pin' | 'manual';
export type CompassAccuracy = 'high' | 'medium' | 'low' | 'unknown';
export type DistanceSource = 'estimate' | 'measured' | 'map' | 'cross';
export type North = 'true' | 'magnetic';
export type Declination = { deg: number; source: 'device' | 'model' | 'manual' };

export type Fix = LatLon & {
  accuracyM: number | null;
  atMs: number;
  /** False for a fix from before the GPS was last started: the user may have walked on. */
  sinceWake: boolean;
};

export type Place = LatLon & {
  source: PositionSource;
  accuracyM: number | null;
  fixAt: string | null;
  /** The fix was already old when it was taken. */
  fixStale: boolean;
};

/** A direction as it was read. `trueAzimuth` gives the one that leads to the target. */
export type Azimuth = {
  deg: number;
  north: North;
  source: 'compass' | 'manual';
  compassAccuracy: CompassAccuracy;
  declination: Declination;
  errorDeg: number;
};

export type Distance = {
  /** Horizontal. */
  metres: number;
  errorM: number;
  /** `cross` is no reading: it is the way to a target that several bearings found. */
  source: DistanceSource;
  /** The line of sight that `metres` comes from. */
  slope: { metres: number; angleDeg: number } | null;
};

/** One fact: at this time, from this place, in this direction, and perhaps this far. */
export type Bearing = {
  id: string;
  /** ISO 8601 with the UTC offset of where it was taken. */
  takenAt: string;
  place: Place;
  azimuth: Azimuth;
  distance: Distance | null;
};

/** What the compass gave at the moment of Lock. */
export type CompassLock = {
  magneticDeg: number;
  /** Null while the place is unknown. */
  declination: Declination | null;
  accuracy: CompassAccuracy;
  /** A tilt or interference warning was showing. */
  isDisturbed: boolean;
  /** How far the top edge pointed up, or down if negative. */
  pitchDeg: number | null;
};
