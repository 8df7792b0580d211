import type { CompassLock, Fix } from '@/domain/bearing/bearing.types';
import { declinationFor } from '@/domain/bearing/declination';
import { expectedFieldUt } from '@/domain/bearing/disturbance';
import type { World } from '@/domain/draft/draft.types';
import type { LatLon } from '@/domain/geo';
import { compassState, type CompassState } from '@/services/sensors/compass';
import { gpsState } from '@/services/sensors/gps';
import { useSettings } from '@/store/settingsStore';

/** The place for the compass's declination. A fix from before the GPS woke may be from another continent. */
export const compassPlace = (observer: LatLon | null, fix: Fix | null): LatLon | null =>
  fix?.sinceWake ? fix : observer;

export const isFieldOff = ({ fieldUt }: CompassState, expected: { min: number; max: number }) =>
  fieldUt !== null && (fieldUt < expected.min || fieldUt > expected.max);

export const worldNow = (): World => ({
  nowMs: Date.now(),
  fix: gpsState.getState().fix,
  settings: useSettings.getState(),
});

/** Exactly what the dial shows; null before the first reading. */
export function compassNow(observer: LatLon | null): CompassLock | null {
  const state = compassState.getState();
  const { magneticDeg, accuracy, pitchDeg } = state;
  if (magneticDeg === null) return null;
  const { fix, settings } = worldNow();
  const place = compassPlace(observer, fix);
  const now = new Date();
  return {
    magneticDeg,
    declination: declinationFor(settings, state.deviceDeclinationDeg, place, now),
    accuracy,
    isDisturbed: state.isTilted || isFieldOff(state, expectedFieldUt(place, now)),
    pitchDeg,
  };
}
