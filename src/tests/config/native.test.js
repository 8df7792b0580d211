import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.join(__dirname, '../../..');
const KEYS = { GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' };
const NO_KEYS = { GOOGLE_MAPS_ANDROID_KEY: '', GOOGLE_MAPS_IOS_KEY: '' };

const permissionsIn = (manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];

/** Those that the libraries' own manifests add when the app is built. */
function libraryPermissions() {
  return Object.keys(require('../../../package.json').dependencies)
    .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => permissionsIn(fs.readFileSync(file, 'utf8')));
}

describe.each([
  ['without map keys', NO_KEYS],
  ['with map keys', KEYS],
])('the generated native projects, %s', (_, keys) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  const read = (file) => fs.readFileSync(path.join(folder, file), 'utf8');
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const plist = () => read('ios/BirdObservationBearing/Info.plist');

  beforeAll(() => {
    for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets'])
      fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
    const env = { ...process.env, ...keys, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: folder,
      env,
      stdio: 'pipe',
    });
  });
  afterAll(() => fs.rmSync(folder, { recursive: true }));

  test('switch every backup off', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/no_backup"');
    expect(read('android/app/src/main/res/xml/no_backup.xml')).toMatch(
      /<device-transfer><exclude domain="root"/,
    );
    expect(read('ios/BirdObservationBearing/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*isExcludedFromBackup = true/,
    );
  });

  test('ask Android for no more than the features use', () => {
    const tags = [...permissionsIn(manifest()), ...libraryPermissions()];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ],
    );
    expect(manifest()).not.toContain('foregroundServiceType');
  });

  test('tell iOS users why, and run nothing in the background', () => {
    const purposes = [...plist().matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)];
    // The development client's entry is stripped from release builds by its own build phase.
    const ours = purposes.filter(([, name]) => name !== 'LocalNetwork');
    expect(ours.map(([, name]) => name).sort()).toEqual([
      'Camera',
      'LocationWhenInUse',
      'Microphone',
      'Motion',
      'PhotoLibrary',
    ]);
    for (const [, , text] of ours) expect(text).toMatch(/observation|where you stand/);
    expect(plist()).not.toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>/);
  });

  test('start iOS in a scene, without which a build from Xcode 27 crashes', () => {
    expect(plist()).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    expect(read('ios/BirdObservationBearing/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
  });

  test('hold Google’s keys only if they were given', () => {
    const hasKeys = keys === KEYS;
    expect(manifest().includes('com.google.android.geo.API_KEY')).toBe(hasKeys);
    expect(plist().includes('GMSApiKey')).toBe(hasKeys);
    expect(read('ios/Podfile').includes('react-native-maps/Google')).toBe(hasKeys);
  });
});
