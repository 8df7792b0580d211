// expo-location as it behaves on Android and on iOS. The test drives it through `phone.sensors`.
const { Platform } = require('react-native');

const { ask, statusOf } = require('../phone');

const isAndroid = Platform.OS === 'android';
const { phone } = globalThis;
const positionWatches = new Set();
const headingWatches = new Set();
let hasPlace = false;

const isGranted = () => statusOf('location').granted;

function withAccuracy(status) {
  const { isPrecise } = phone.location;
  return isAndroid
    ? { ...status, android: { accuracy: isPrecise ? 'fine' : 'coarse' } }
    : { ...status, ios: { accuracy: isPrecise ? 'full' : 'reduced' } };
}

function trueHeadingOf(magHeading, watch) {
  const declinationDeg = isAndroid
    ? watch.declinationDeg
    : hasPlace
      ? phone.location.declinationDeg
      : null;
  if (declinationDeg === null) return -1;
  return (magHeading + declinationDeg + (isAndroid ? 0 : 360)) % 360;
}

phone.sensors = {
  ...phone.sensors,
  positionWatches,
  headingWatches,

  fix(latitude, longitude, accuracy = 5, ageMs = 0) {
    if (!phone.location.isOn) return;
    hasPlace = true;
    phone.location.lastKnown = {
      coords: { latitude, longitude, accuracy },
      timestamp: Date.now() - ageMs,
      declinationDeg: phone.location.declinationDeg,
    };
    for (const watch of [...positionWatches]) {
      // With a distance filter, Android tells a standing observer nothing new.
      if (!isAndroid || !watch.hasFix || watch.options.distanceInterval === 0)
        watch.callback(phone.location.lastKnown);
      watch.hasFix = true;
    }
  },

  heading(magHeading, accuracy = 3) {
    for (const watch of [...headingWatches]) {
      if (watch.isDeaf || (isAndroid && Math.abs(magHeading - watch.lastDeg) <= 2)) continue;
      watch.lastDeg = magHeading;
      watch.callback({ magHeading, trueHeading: trueHeadingOf(magHeading, watch), accuracy });
    }
  },

  breakHeading() {
    for (const watch of [...headingWatches]) {
      watch.isDeaf = true;
      watch.onError?.('Heading failure');
    }
  },
};

async function subscribe(watches, watch) {
  watches.add(watch);
  await new Promise((resolve) => setTimeout(resolve, 5));
  return { remove: () => watches.delete(watch) };
}

module.exports = {
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => phone.location.isOn,
  getForegroundPermissionsAsync: async () => withAccuracy(statusOf('location')),
  requestForegroundPermissionsAsync: async () => withAccuracy(ask('location')),
  getLastKnownPositionAsync: async () => phone.location.lastKnown,

  async watchPositionAsync(options, callback) {
    if (!isGranted()) throw new Error('Not authorized to use location services');
    return subscribe(positionWatches, { options, callback });
  },

  async watchHeadingAsync(callback, onError) {
    if (!isAndroid && !isGranted()) throw new Error('Location permission is required');
    // Android has one slot, and takes its declination once, from the last known place.
    if (isAndroid) headingWatches.clear();
    if (!isAndroid && !phone.location.hasCompass)
      setTimeout(() => onError?.('Heading unavailable'), 10);
    const isDeaf = !isGranted() || !phone.location.hasCompass;
    return subscribe(headingWatches, {
      callback,
      onError,
      isDeaf,
      lastDeg: 0,
      declinationDeg: phone.location.lastKnown?.declinationDeg ?? null,
    });
  },
};
