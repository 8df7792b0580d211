import { wrap360 } from '@/domain/geo';

import { fixOf } from './fix';
import { watchOrientation } from './orientation.web';
import type { LocationDevice } from './sensors.types';

// A dismissed prompt leaves the permission's state at "prompt".
let wasRefused = false;

export const locationDevice: LocationDevice = {
  headingNeedsLocation: false,

  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' || (state === 'prompt' && wasRefused) ? 'denied' : 'granted';
  },

  lastKnown: async () => null,

  async watchPosition(onFix, onEnd) {
    const id = navigator.geolocation.watchPosition(
      (position) => onFix(fixOf(position, true)),
      (error) => {
        if (error.code !== error.PERMISSION_DENIED) return;
        wasRefused = true;
        onEnd();
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  watchHeading: async (onHeading) =>
    watchOrientation(({ alpha }) =>
      onHeading({ magneticDeg: wrap360(360 - alpha), declinationDeg: null, accuracy: 'unknown' }),
    ),
};
