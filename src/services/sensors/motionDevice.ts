import { Accelerometer, Magnetometer } from 'expo-sensors';

import type { WatchMotion } from './sensors.types';

const INTERVAL_MS = 200;

// Listening needs no permission, and a missing sensor stays silent.
export const watchMotion: WatchMotion = (onGravity, onFieldUt) => {
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  Magnetometer.setUpdateInterval(INTERVAL_MS);
  const subscriptions = [Accelerometer.addListener(onGravity), Magnetometer.addListener(onFieldUt)];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
