import { LIMITS } from '@/config/limits';

import type { LatLon } from '../geo';
import { ASSUMED, pinAccuracyM, type MapScale } from './assumptions';
import type { Fix, Place, Station } from './bearing.types';

export const isStale = (fix: Fix, nowMs: number) =>
  !fix.sinceWake || nowMs - fix.atMs > LIMITS.fixAgeS * 1000;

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

export const observerOf = (station: Station): Place => ({
  lat: station.observerLat,
  lon: station.observerLon,
  source: station.observerSource,
  accuracyM: station.observerAccuracyM,
  fixAt: station.observerFixAt,
  fixStale: station.observerFixStale,
});

export const accuracyOf = (station: Station) =>
  station.observerAccuracyM ?? ASSUMED.unknownAccuracyM;
