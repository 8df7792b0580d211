import { LIMITS } from '@/config/limits';

import { courseBetween, type LatLon } from '../geo';
import { ASSUMED, pinAccuracyM, type MapScale } from './assumptions';
import type { Fix, Place } from './bearing.types';

/** A fix from before the GPS restarted ages sooner: nothing says that the user stood still since. */
const SLEPT_FIX_AGE_S = 10;

export const isStale = (fix: Fix, nowMs: number) =>
  nowMs - fix.atMs > (fix.sinceWake ? LIMITS.fixAgeS : SLEPT_FIX_AGE_S) * 1000;

export const isRough = (accuracyM: number | null) =>
  accuracyM === null || accuracyM > LIMITS.fixAccuracyM;

export const isGoodFix = (fix: Fix, nowMs: number) =>
  !isStale(fix, nowMs) && !isRough(fix.accuracyM);

export const placeFromFix = (fix: Fix, nowMs: number): Place => ({
  lat: fix.lat,
  lon: fix.lon,
  source: 'gps',
  accuracyM: fix.accuracyM,
  fixAt: new Date(fix.atMs).toISOString(),
  fixStale: isStale(fix, nowMs),
});

const chosenPlace = ({ lat, lon }: LatLon, source: Place['source'], accuracyM: number): Place => ({
  lat,
  lon,
  source,
  accuracyM,
  fixAt: null,
  fixStale: false,
});

export const placeFromPin = (point: LatLon, scale: MapScale) =>
  chosenPlace(point, 'pin', pinAccuracyM(scale));

export const placeFromText = (point: LatLon, precisionM: number) =>
  chosenPlace(point, 'manual', Math.max(ASSUMED.minPlaceAccuracyM, Math.round(precisionM)));

export const accuracyOf = (place: Pick<Place, 'accuracyM'>) =>
  place.accuracyM ?? ASSUMED.unknownAccuracyM;

/** Farther from each other than their accuracies explain. */
export const areApart = (a: Place | Fix, b: Place | Fix) =>
  courseBetween(a, b).distanceM > 2 * (accuracyOf(a) + accuracyOf(b));
