import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { dialAzimuth } from '@/domain/bearing/azimuth';
import { declinationFor } from '@/domain/bearing/declination';
import { expectedFieldUt } from '@/domain/bearing/disturbance';
import type { LatLon } from '@/domain/geo';
import { compassPlace, isFieldOff } from '@/jobs/liveReadings';
import { compass, compassState } from '@/services/sensors/compass';
import { gps, gpsState } from '@/services/sensors/gps';
import { useSettings } from '@/store/settingsStore';

/** Runs the GPS while the screen is in front. */
export function useGps(isWanted = true) {
  useFocusEffect(useCallback(() => (isWanted ? gps.retain() : undefined), [isWanted]));
  return useStore(gpsState);
}

/** The compass runs the GPS too, for its declination and for the fix that Lock takes. */
function useCompassPlace(observer: LatLon | null) {
  useFocusEffect(compass.retain);
  return compassPlace(observer, useGps().fix);
}

export function useDeclination(observer: LatLon | null) {
  const place = useCompassPlace(observer);
  const settings = useSettings();
  const deviceDeg = useStore(compassState, (state) => state.deviceDeclinationDeg);
  return useMemo(
    () => declinationFor(settings, deviceDeg, place, new Date()),
    [settings, deviceDeg, place],
  );
}

/** Renders with every reading, so only a dial should call it. */
export function useLiveAzimuth(observer: LatLon | null) {
  const declination = useDeclination(observer);
  const magneticDeg = useStore(compassState, (state) => state.magneticDeg);
  return magneticDeg === null ? null : dialAzimuth(magneticDeg, declination);
}

/** Renders only when the compass's condition changes. */
export function useCompassCondition(observer: LatLon | null) {
  const place = useCompassPlace(observer);
  const expected = useMemo(() => expectedFieldUt(place, new Date()), [place]);
  return useStore(
    compassState,
    useShallow((state) => ({
      hasReading: state.magneticDeg !== null,
      accuracy: state.accuracy,
      isSilent: state.isSilent,
      isTilted: state.isTilted,
      isFieldOff: isFieldOff(state, expected),
    })),
  );
}
