import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { roundTo, wrap180 } from '@/domain/geo';

import { fixOf } from './fix';
import type { LocationDevice } from './sensors.types';

const ACCURACIES = ['unknown', 'low', 'medium', 'high'] as const;

/** Android's presets filter by distance, which would leave a standing observer with the first rough fix. */
const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

export const locationDevice: LocationDevice = {
  headingNeedsLocation: true,

  async access(mayAsk) {
    // With location switched off, iOS reports every app's permission as denied.
    const isOn = await Location.hasServicesEnabledAsync();
    let permission = await Location.getForegroundPermissionsAsync();
    if (mayAsk && !permission.granted && permission.canAskAgain) {
      permission = await Location.requestForegroundPermissionsAsync();
    }
    if (!isOn) return 'off';
    if (!permission.granted) return 'denied';
    return permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced'
      ? 'approximate'
      : 'granted';
  },

  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync();
    return position && fixOf(position, false);
  },

  async watchPosition(onFix, onEnd) {
    // A new watch may begin by replaying an earlier fix.
    const startedMs = Date.now();
    const watch = await Location.watchPositionAsync(
      EVERY_SECOND,
      (position) => onFix(fixOf(position, position.timestamp >= startedMs)),
      onEnd,
    );
    return () => watch.remove();
  },

  async watchHeading(onHeading, onEnd) {
    const watch = await Location.watchHeadingAsync(({ magHeading, trueHeading, accuracy }) => {
      if (magHeading < 0) return;
      // Android does not wrap a true heading that a west declination takes below zero.
      const knowsTrue = Platform.OS === 'android' ? trueHeading !== -1 : trueHeading >= 0;
      onHeading({
        magneticDeg: magHeading,
        declinationDeg: knowsTrue ? roundTo(wrap180(trueHeading - magHeading), 1) : null,
        accuracy: ACCURACIES[accuracy] ?? 'unknown',
      });
    }, onEnd);
    return () => watch.remove();
  },
};
