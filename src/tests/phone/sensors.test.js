import { Platform } from 'react-native';

import { launchApp } from '../support/app';
import { rowsOf } from '../support/process';

const isAndroid = Platform.OS === 'android';
const bearing = () => rowsOf('SELECT * FROM bearings ORDER BY rowid').at(-1);

async function inTheField(magneticDeg = 100, accuracy = 3) {
  const user = await launchApp();
  await user.standAt(46.948, 7.4474);
  await user.point(magneticDeg, accuracy);
  return user;
}

async function finish(user) {
  await user.fill({ Distance: '400' });
  await user.tap('Next', 'Continue to form');
  await user.save('Hobby');
}

test('four taps save what the dial showed, with the fix and the time of that moment', async () => {
  const user = await inTheField();
  user.sees('103.4°', 'true', 'High', 'Declination +3.4°, from the phone');
  await user.tap('Lock bearing');
  expect(user.field('Distance').props.autoFocus).toBe(true);

  await user.wait(120_000);
  await user.standAt(46.96, 7.46);
  await user.point(200);
  await finish(user);
  expect([user.taps, phone.haptics]).toEqual([4, 1]);
  expect(bearing()).toMatchObject({
    observerLat: 46.948,
    observerSource: 'gps',
    observerFixStale: 0,
    azimuthDeg: 103.4,
    azimuthSource: 'compass',
    azimuthErrorDeg: 10,
    declinationSource: 'device',
  });
  const [{ observedAt, createdAt }] = rowsOf('SELECT * FROM observations');
  expect(observedAt).toMatch(/^2027-01-06T09:30:0\d\+01:00$/);
  expect(createdAt).toMatch(/^2027-01-06T08:32:0/);
  user.sees('± 120 m');
});

test('through "Bearing capture" it is six, and Lock takes the newest fix', async () => {
  const user = await inTheField();
  await user.tap('Bearing capture', 'Next');
  await user.standAt(46.9481, 7.4474, 4);
  await user.tap('Lock');
  await finish(user);
  expect(user.taps).toBe(6);
  expect(bearing()).toMatchObject({
    observerLat: 46.9481,
    observerAccuracyM: 4,
    azimuthDeg: 103.4,
  });
});

test('a second record needs no typing, Lock can be undone, and it leaves "Same place as last" alone', async () => {
  const user = await inTheField();
  await user.tap('Lock bearing');
  await finish(user);
  await user.tap('Back');
  await user.standAt(46.96, 7.46);
  await user.tap('Bearing capture', 'Same place as last', 'Next');
  await user.point(10);
  await user.tap('Lock', 'Unlock');
  await user.point(50);
  await user.tap('Lock', '200 m', 'Next', 'Continue to form', 'Hobby', 'Save');
  expect(bearing()).toMatchObject({ observerLat: 46.948, azimuthDeg: 53.4, distanceM: 200 });
});

test('a west declination that takes the heading below zero wraps', async () => {
  phone.location.declinationDeg = -13;
  (await inTheField(5)).sees('352.0°', 'true', 'Declination −13°, from the phone');
});

test('with no fix the heading is called magnetic, and is made true at the place that is then typed', async () => {
  const user = await launchApp();
  await user.point(100);
  user.sees('100.0°', 'magnetic', 'Searching for GPS');
  await user.tap('Lock bearing');
  user.sees('Step 1 of 3', 'Bearing locked at 100.0° magnetic');
  await user.fill({ Coordinates: '46.948, 7.4474' });
  await user.tap('Next');
  await finish(user);
  expect(bearing()).toMatchObject({
    magneticAzimuthDeg: 100,
    azimuthDeg: 103.4,
    declinationSource: 'model',
  });
});

test('a declination from a last known place far away is never used', async () => {
  phone.location.lastKnown = {
    coords: { latitude: 47.6, longitude: -122.3, accuracy: 5 },
    timestamp: Date.now() - 86_400_000,
    declinationDeg: 15,
  };
  const user = await launchApp();
  await user.point(100);
  user.sees('100.0°', 'magnetic', 'Old GPS fix, from 24 h ago');
  await user.standAt(46.948, 7.4474);
  await user.point(100);
  user.sees('103.4°', 'true');
});

test('manual declination is added to the magnetic heading, and leaves saved records alone', async () => {
  const user = await inTheField();
  await user.tap('Lock bearing');
  await finish(user);
  const saved = bearing();
  await user.tap('Back', 'Settings', 'Manual', 'LV95');
  await user.fill({ 'Manual declination': '2,5 W' });

  const again = await inTheField();
  again.sees('97.5°', 'Declination −2.5°, set by hand');
  await again.tap('Observations', /^Hobby, /, 'Edit', 'Save');
  expect(bearing()).toEqual(saved);
  expect(again.screen.getAllByText(/^(WGS84|LV95)$/)[0]).toHaveTextContent('LV95');
});

test('the True / Magnetic switch starts at true, and remembers', async () => {
  const user = await launchApp();
  await user.toBearingStep();
  expect(user.field('True')).toBeChecked();
  await user.tap('Magnetic');
  await finish(user);
  user.sees('93.4° true', /Typed as 90.0° magnetic/);
  const again = await launchApp();
  await again.toBearingStep();
  expect(again.field('Magnetic')).toBeChecked();
});

test('low accuracy, tilt and interference are each explained, and widen the ±', async () => {
  const user = await inTheField(100, 1);
  user.sees('Compass accuracy is low', /figure eight/);
  await user.point(110, 0);
  user.sees('Compass accuracy is unknown');
  await user.point(120, 3);
  user.misses(/figure eight/);

  const down = isAndroid ? 1 : -1;
  await user.does(() => phone.sensors.gravity({ x: 0, y: 0.8, z: 0.6 * down }));
  user.sees(/Hold it flat and point the top edge/);
  await user.does(() => phone.sensors.gravity({ x: 0, y: 0.3, z: 0.95 * down }));
  await user.does(() => phone.sensors.field({ x: 0, y: 0, z: 0 }));
  user.misses(/The phone is tilted|Magnetic interference/);
  await user.does(() => phone.sensors.field({ x: 0, y: 21, z: -43 }));
  user.misses('Magnetic interference');
  await user.does(() => phone.sensors.field({ x: 40, y: 21, z: -63 }));
  user.sees('Magnetic interference');

  await user.tap('Lock bearing');
  await finish(user);
  expect(bearing()).toMatchObject({ compassAccuracy: 'high', azimuthErrorDeg: 35 });
});

test('with no compass it asks for a typed azimuth; a still phone is not mistaken for that', async () => {
  phone.location.hasCompass = false;
  const user = await launchApp();
  await user.wait(3100);
  user.sees('No compass reading', /type the azimuth/);

  phone.location.hasCompass = true;
  const still = await inTheField();
  await still.wait(10_000);
  still.misses('No compass reading');
  still.sees('103.4°');
});

test('a broken heading stream is taken up again', async () => {
  const user = await inTheField();
  await user.wait(2100, () => phone.sensors.breakHeading());
  await user.point(200);
  user.sees('203.4°');
});

test('screens share one watch of each kind, which ends when none needs it', async () => {
  const user = await inTheField();
  const watches = () => [phone.sensors.headingWatches.size, phone.sensors.positionWatches.size];
  await user.tap('Bearing capture', 'Next');
  await user.wait(500);
  expect(watches()).toEqual([1, 1]);
  await user.tap('Cancel');
  await user.point(200);
  user.sees('203.4°');

  await user.does(() => phone.setAppState('background'));
  expect(watches()).toEqual([0, 0]);
  // Left again before the subscriptions have resolved.
  await user.wait(0, () => {
    phone.setAppState('active');
    user.fireEvent.press(user.field('Statistics'));
  });
  await user.wait(500);
  expect(watches()).toEqual([0, 0]);
});

test('denied, switched off and approximate each have their words, and a late grant recovers', async () => {
  phone.answers.location = 'denied';
  const user = await launchApp();
  user.sees('Location permission denied');
  phone.permissions.location = 'granted';
  phone.location.isOn = false;
  await user.leaveAndReturn();
  user.sees('Location is switched off');
  Object.assign(phone.location, { isOn: true, isPrecise: false });
  await user.wait(2100);
  user.sees('Only approximate location is allowed');
  phone.location.isPrecise = true;
  await user.leaveAndReturn();
  user.misses('Open settings');
  await user.standAt(46.948, 7.4474);
  await user.point(100);
  user.sees('103.4°', '46.948000, 7.447400');
});

test('the amber warning comes and goes by itself, and never blocks saving', async () => {
  const user = await inTheField();
  await user.standAt(46.948, 7.4474, 80);
  user.sees('Weak GPS fix: ± 80 m');
  await user.standAt(46.948, 7.4474, 0);
  user.sees('Weak GPS fix: accuracy unknown');
  await user.standAt(46.948, 7.4474, 5, -30_000);
  user.sees('Fix 0 s old');
  user.misses(/GPS fix/);
  await user.wait(62_000);
  user.sees(/^Old GPS fix, from 6\d s ago/);
  await user.tap('Quick capture');
  await user.save('Dipper');
  user.sees('Find again', 'Old GPS fix, from 6 Jan 2027, 09:30');
});

test('a reading renders the dial and no other text', async () => {
  const user = await inTheField();
  const texts = () =>
    user.screen.UNSAFE_root.findAll((node) => node.type === 'Text').map((node) => node.props);
  const before = texts();
  await user.wait(100, () => phone.sensors.heading(140));
  const rendered = texts().filter((props, index) => props !== before[index]);
  expect(rendered.map((props) => props.testID ?? props.children)).toEqual(['fixed-size']);
});

test('Find again leads to the target, then to the observer’s spot and its line of sight', async () => {
  const user = await launchApp();
  await user.saveBearing('Eagle Owl');
  await user.tap('Find again');
  await user.standAt(46.939, 7.460574);
  user.sees("1'001 m", '0.0° true, north');
  expect(user.screen.queryByTestId('find-arrow')).toBeNull();
  await user.point(100);
  user.screen.getByTestId('find-arrow');
  await user.tap('Observer’s spot');
  await user.standAt(46.94801, 7.4474);
  user.sees("You are there. Look 90.0° true, 1'000 m out.");
});
