const fs = require('node:fs');

const { newPhone } = require('./phone');

// The harness closes the app itself, since a test may launch it several times.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// React and jest-expo take a stack trace for each element and native module; Jest asks for 100 frames.
Error.stackTraceLimit = 25;
// Babel writes this into what it compiles, and the router runs as it is published.
process.env.EXPO_OS = require('react-native').Platform.OS;

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./standIns/sqlite'));
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-file-system', () => require('./standIns/fileSystem'));
jest.mock('react-native-zip-archive', () => require('./standIns/zip'));
jest.mock('expo-location', () => require('./standIns/location'));
jest.mock('react-native-maps', () => require('./standIns/maps'));
jest.mock('expo-image-picker', () => require('./standIns/media').picker);
jest.mock('expo-audio', () => require('./standIns/media').audio(require('react')));
jest.mock('expo-video', () => require('./standIns/media').videoPlayer(require('react')));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@expo/ui/community/datetime-picker', () => ({
  DateTimePicker: (props) =>
    require('react').createElement('DateTimePicker', { ...props, testID: 'picker' }),
}));
// The router imports these for toolbars that the app does not have, and each view takes long to mock.
jest.mock('@expo/ui/jetpack-compose', () => ({}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: async () => globalThis.phone.haptics++,
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => Boolean((globalThis.phone.clipboard = text)),
}));
jest.mock('expo-sharing', () => ({
  // The receiving app takes a copy.
  async shareAsync(uri) {
    const url = new URL(uri);
    const bytes = new Uint8Array(require('node:fs').readFileSync(decodeURIComponent(url.pathname)));
    globalThis.phone.shared.push({ pathname: url.pathname, bytes });
  },
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { hasMapKey: { android: globalThis.phone.hasMapKey, ios: globalThis.phone.hasMapKey } },
  },
}));

jest.mock('expo-sensors', () => {
  const sensor = (name) => {
    const listeners = new Set();
    globalThis.phone.sensors = {
      ...globalThis.phone.sensors,
      [name]: (vector) => listeners.forEach((listener) => listener(vector)),
    };
    return {
      setUpdateInterval() {},
      addListener: (listener) =>
        listeners.add(listener) && { remove: () => listeners.delete(listener) },
    };
  };
  return { Accelerometer: sensor('gravity'), Magnetometer: sensor('field') };
});

jest.mock('@react-native-community/netinfo', () => {
  let probes = true;
  return {
    configure: ({ reachabilityShouldRun }) => (probes = reachabilityShouldRun()),
    addEventListener(listener) {
      if (probes) throw new Error('netinfo would call a Google address');
      listener({ isConnected: globalThis.phone.isOnline });
      return () => {};
    },
  };
});

jest.mock('react-native-reanimated', () => require('./standIns/reanimated'));
jest.mock('react-native-reanimated/mock', () => require('./standIns/reanimated'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(600),
    measureFirstChildLayout: box(600),
    measureItemLayout: box(80),
  };
});

beforeAll(async () => {
  // Only a map measures itself.
  require('react-native').View.prototype.getBoundingClientRect = () => globalThis.phone.mapSize;
  globalThis.SQL = await require('sql.js')();
});

beforeEach(() => {
  globalThis.phone = newPhone();
  jest.useFakeTimers({ now: Date.parse('2027-01-06T09:30:00+01:00') });
});

afterEach(() => {
  globalThis.closeApp?.();
  globalThis.closeApp = undefined;
  jest.clearAllTimers();
  globalThis.phone.database?.close();
  fs.rmSync(globalThis.phone.home, { recursive: true });
});
