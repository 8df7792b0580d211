import type { Fix, Place } from '@/domain/bearing/bearing.types';
import { liveDeclination, shownAzimuth } from '@/domain/bearing/declination';
import { expectedFieldUt } from '@/domain/bearing/disturbance';
import type { CompassLock } from '@/domain/bearing/inputs';
import { placeFromFix } from '@/domain/bearing/place';
import type { LatLon } from '@/domain/geo';
import { compassState, type CompassState } from '@/services/sensors/compass';
import { gpsState } from '@/services/sensors/gps';
import { useSettings } from '@/store/settingsStore';

/** Where the compass is. An outdated fix may be a flight away, and so gives no declination. */
export const compassPlace = (observer: LatLon | null, fix: Fix | null): LatLon | null =>
  fix?.sinceWake ? fix : observer;

export const isFieldOff = ({ fieldUt }: CompassState, expected: { min: number; max: number }) =>
  fieldUt !== null && (fieldUt < expected.min || fieldUt > expected.max);

export function placeNow(): Place | null {
  const { fix } = gpsState.getState();
  return fix && placeFromFix(fix, Date.now());
}

/** Exactly what the dial shows; null before the first reading. */
export function compassNow(observer: LatLon | null): CompassLock | null {
  const state = compassState.getState();
  if (state.magneticDeg === null) return null;
  const place = compassPlace(observer, gpsState.getState().fix);
  const now = new Date();
  const declination = liveDeclination(
    useSettings.getState(),
    state.deviceDeclinationDeg,
    place,
    now,
  );
  return {
    ...shownAzimuth(state.magneticDeg, declination),
    declination,
    accuracy: state.accuracy,
    isDisturbed: state.isTilted || isFieldOff(state, expectedFieldUt(place, now)),
  };
}
