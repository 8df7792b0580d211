// A reading keeps its own place, time, north and ±, whatever the user does around it.
import { courseBetween } from '@/domain/geo';

import { launchApp } from '../support/app';
import { rowsOf } from '../support/process';

const HOUR_MS = 3_600_000;
const bearings = () => rowsOf('SELECT * FROM bearings ORDER BY rowid');
const record = () => rowsOf('SELECT * FROM observations ORDER BY seq').at(-1);
const targetOf = ({ targetLat, targetLon }) => ({ lat: targetLat, lon: targetLon });

async function inTheField(accuracyM = 5) {
  const user = await launchApp();
  await user.standAt(46.948, 7.4474, accuracyM);
  await user.point(40);
  return user;
}

async function finish(user, subject = 'Hobby') {
  await user.tap('Next', 'Continue to form');
  await user.save(subject);
}

async function typeFromGps(user, azimuth) {
  await user.tap('Bearing capture', 'Next');
  await user.fill({ Azimuth: azimuth });
}

describe('the place', () => {
  test('of a bearing typed again after a walk is asked for: here', async () => {
    const user = await inTheField();
    await typeFromGps(user, '30');
    await user.tap('Method: Estimate', 'Cross bearing');
    await user.standAt(46.94755, 7.448541);
    await user.fill({ Azimuth: '22.9' });
    await user.wait(1000);
    user.sees(/too flatly|not yet found/, /walk about \d+ m/);
    await user.standAt(46.945752, 7.453104);
    await user.fill({ Azimuth: '358' });
    await user.tap('Next');
    user.sees('Say where this azimuth was taken first.');
    await user.tap('Taken here');
    await finish(user);
    expect(bearings()[0].distanceM).toBeCloseTo(800, -1);
    expect(bearings()[1]).toMatchObject({ observerLat: 46.945752, azimuthDeg: 358 });
  });

  test('is asked for too if the GPS wakes only after the azimuth was changed', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing', '300 m');
    await user.leaveAndReturn(600_000);
    await user.fill({ Azimuth: '5' });
    await user.standAt(46.95, 7.4474);
    await user.tap('Taken here');
    expect(user.field('Distance').props.value).toBe('');
    await user.tap('100 m');
    await finish(user);
    expect(bearings()).toMatchObject([{ observerLat: 46.95, azimuthDeg: 5, distanceM: 100 }]);
  });

  test('of a bearing finished elsewhere is named, and GPS no longer looks chosen', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing');
    await user.standAt(46.9498, 7.4474);
    user.sees('Taken at 09:30, 200 m from you. The distance counts from there.');
    await user.tap('Change position');
    user.sees('You are 200 m from this position.');
  });

  test('of a lock corrected after a walk is asked for once: there', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing', '200 m');
    await user.wait(600_000);
    await user.standAt(46.95, 7.45);
    await user.fill({ Azimuth: '4' });
    await user.tap('Taken there');
    await user.fill({ Azimuth: '45' });
    await finish(user);
    expect(bearings()).toMatchObject([
      { observerLat: 46.948, azimuthDeg: 45, takenAt: expect.stringContaining('T09:30:') },
    ]);
  });

  test('of a lock on a weak fix is that fix, also in another town the next day', async () => {
    const user = await inTheField(65);
    await user.tap('Lock bearing');
    await user.wait(24 * HOUR_MS, () => phone.setAppState('background'));

    const again = await launchApp();
    await again.standAt(47.3769, 8.5417);
    await again.tap(/^Unnamed, 6 Jan 2027, 09:30 · 43.4° true/, 'Add a distance', '200 m');
    await finish(again);
    again.sees('Weak GPS fix: ± 65 m');
    expect(bearings()).toMatchObject([{ observerLat: 46.948, observerAccuracyM: 65 }]);
  });

  test('of a lock with no fix is never taken from a later one unasked', async () => {
    const user = await launchApp();
    await user.point(40);
    await user.tap('Lock bearing');
    await user.wait(60_000);
    await user.standAt(47.3769, 8.5417);
    await user.tap('Next');
    user.sees('Step 1 of 3', /^There is no position yet/);
    await user.tap('GPS', 'Next', '200 m');
    await finish(user);
    expect(bearings()).toMatchObject([{ observerLat: 47.3769 }]);
  });

  test('of a lock returns when coordinates are begun and wiped again', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing', '200 m', 'Back');
    await user.standAt(47.3769, 8.5417);
    for (const text of ['46.9', '46.9, 7.5', '']) await user.fill({ Coordinates: text });
    await user.tap('Next');
    await finish(user);
    expect(bearings()).toMatchObject([{ observerLat: 46.948, observerSource: 'gps' }]);
  });

  test('of "Another from here" says how far away it is, and one tap takes the present one', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing', '200 m');
    await finish(user);
    await user.tap('Another from here');
    await user.standAt(46.94802, 7.4474);
    user.misses(/from where you are/);
    await user.standAt(46.9588, 7.4474);
    user.sees("This bearing starts 1'200 m from where you are");
    await user.point(100);
    await user.tap('Use my position', 'Lock', '200 m');
    await finish(user);
    expect(bearings().map((row) => row.observerLat)).toEqual([46.948, 46.9588]);
  });

  test.each([
    ['GPS', (user) => user.tap('GPS')],
    ['half a position', (user) => user.fill({ Coordinates: '46.9' })],
  ])('of a saved record stays when %s is tried and the user goes back', async (_, change) => {
    const user = await launchApp();
    await user.saveBearing('Red Kite');
    const before = [record(), bearings()];
    await user.tap('Edit', 'Change position');
    await user.standAt(47.3769, 8.5417);
    await change(user);
    await user.tap('Back', 'Save');
    user.sees('Find again');
    expect([record(), bearings()]).toEqual(before);
  });
});

describe('a fix from before the GPS restarted', () => {
  async function backOnCapture(awayMs) {
    const user = await inTheField();
    await user.leaveAndReturn(awayMs);
    await user.tap('Quick capture');
    return user;
  }

  test('is not old at 2 s', async () => {
    const user = await backOnCapture(1000);
    user.misses(/Old GPS fix/);
    await user.save('Wren');
    expect(record()).toMatchObject({ fixStale: 0, uncertaintyRadiusM: 10 });
  });

  test('gives way to the first fresh one within 15 s, and to no later one', async () => {
    const user = await backOnCapture(600_000);
    user.sees(/^Old GPS fix/);
    await user.wait(12_000);
    await user.standAt(46.957, 7.4474);
    await user.standAt(46.958, 7.4474);
    await user.save('Wren');
    expect(record()).toMatchObject({ targetLat: 46.957, fixStale: 0 });
  });

  test('gives way also if Save came first', async () => {
    const user = await backOnCapture(600_000);
    await user.save('Wren');
    await user.wait(3000);
    await user.standAt(46.957, 7.4474);
    user.sees('46.957000, 7.447400');
    await user.wait(1000);
    expect(phone.sensors.positionWatches.size).toBe(0);
  });

  test('stays, marked as old, if the GPS takes longer', async () => {
    const user = await backOnCapture(600_000);
    await user.wait(16_000);
    await user.standAt(46.957, 7.4474);
    await user.save('Wren');
    expect(record()).toMatchObject({ targetLat: 46.948, fixStale: 1, uncertaintyRadiusM: null });
  });

  test('gives way under a lock too', async () => {
    const user = await inTheField();
    await user.leaveAndReturn(60_000);
    await user.point(100);
    await user.tap('Lock bearing', 'Keep for later');
    await user.standAt(46.949, 7.4474);
    await user.tap(/^Unnamed, /, 'Add a distance', '200 m');
    await finish(user);
    expect(bearings()).toMatchObject([
      { observerLat: 46.949, observerFixStale: 0, azimuthDeg: 103.4 },
    ]);
  });
});

describe('north and declination', () => {
  test('an added bearing starts on the north last chosen', async () => {
    const user = await inTheField();
    await typeFromGps(user, '26.6');
    await user.tap('Magnetic', 'Method: Estimate', 'Cross bearing');
    await user.standAt(46.945752, 7.453104);
    await user.fill({ Azimuth: '354.6' });
    await finish(user);
    expect(bearings().map((row) => row.azimuthDeg)).toEqual([30, 358]);
  });

  test('stay through a new setting, a position corrected by 2 m and a change of mind', async () => {
    const user = await launchApp();
    await user.toBearingStep(undefined, '245');
    await user.tap('Magnetic');
    await user.fill({ Distance: '1200' });
    await finish(user);
    const before = record();
    await user.tap('Back', 'Settings', 'Manual');
    await user.fill({ 'Manual declination': '-10' });
    await user.tap('Back', 'Observations', /^Hobby, /, 'Edit', 'Change position');
    await user.fill({ Coordinates: '46.948018, 7.447400' });
    await user.tap('Next', 'True', 'Magnetic', 'Next', 'Continue to form', 'Save');
    expect(courseBetween(targetOf(before), targetOf(record())).distanceM).toBeCloseTo(2, 1);
  });

  test('follow a position corrected to another region, and the screen says so', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing', '200 m', 'Change position');
    await user.fill({ Coordinates: '44.3 N, 69.8 W' });
    await user.tap('Next');
    user.sees(/^The declination at this position is −14.\d+°, not \+3.4°$/);
    await finish(user);
    expect(bearings()).toMatchObject([{ magneticAzimuthDeg: 40, declinationSource: 'model' }]);
    expect(bearings()[0].azimuthDeg).toBeCloseTo(25.5, 0);
  });

  test('a manual declination changes only for text that is valid as a whole', async () => {
    const user = await inTheField();
    const inUse = () => rowsOf('SELECT manualDeclinationDeg AS deg FROM settings')[0].deg;
    await user.tap('Settings', 'Manual');
    for (const text of ['2', '20', '200']) await user.fill({ 'Manual declination': text });
    await user.wait(1000);
    user.sees('The angle is over 180°.');
    expect(inUse()).toBe(0);
    await user.fill({ 'Manual declination': '12°30′ W' });
    expect(inUse()).toBe(-12.5);
    user.sees(/^Where you are, the declination is about \+3.4/);
    await user.fill({ 'Manual declination': '3' });
    user.misses(/^Where you are/);
  });
});

describe('Unlock', () => {
  test.each([[['Keep 43.4°']], [['Back', 'Next']], [['Keep for later', /^Unnamed, /, 'Resume']]])(
    'is taken back by %p',
    async (taps) => {
      const user = await inTheField();
      await user.tap('Lock bearing', '200 m', 'Unlock', ...taps);
      await finish(user);
      expect(bearings()).toMatchObject([{ azimuthDeg: 43.4, azimuthSource: 'compass' }]);
    },
  );

  test('is followed by the north last chosen', async () => {
    const user = await inTheField();
    await user.tap('Bearing capture', 'Next', 'Magnetic', 'Lock', 'Unlock');
    await user.fill({ Azimuth: '26.6' });
    user.sees(/^That is 30.0° true/);
  });
});

describe('a correction', () => {
  test('hours later keeps the time and the compass’s ±', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing', '200 m');
    await user.wait(5 * HOUR_MS, () => phone.setAppState('background'));
    await user.does(() => phone.setAppState('active'));
    await user.standAt(46.948, 7.4474);
    await user.fill({ Azimuth: '' });
    await user.fill({ Azimuth: '43.5' });
    await finish(user);
    expect(record().observedAt).toMatch(/T09:30:/);
    expect(bearings()).toMatchObject([{ azimuthDeg: 43.5, azimuthErrorDeg: 10 }]);
  });

  test('to the same value, like an Edit with no change, writes nothing', async () => {
    const user = await inTheField();
    await user.tap('Lock bearing', '200 m');
    await finish(user);
    phone.operations = [];
    await user.tap('Edit', 'Save', 'Edit', 'Change bearing');
    for (const text of ['', '4', '43.4']) await user.fill({ Azimuth: text });
    await user.tap('Next', 'Save');
    user.sees('Find again');
    expect(phone.operations.filter((sql) => /INTO (observations|bearings)/.test(sql))).toEqual([]);
    expect(rowsOf('SELECT * FROM drafts')).toEqual([]);
  });

  test('that is opened on the map and left keeps a line of sight', async () => {
    const user = await launchApp();
    await user.toBearingStep();
    await user.tap('Method: Estimate', 'Measured', 'Line of sight');
    await user.fill({ Distance: '620', 'Angle up or down': '28' });
    await user.tap('Method: Measured', 'On the map', 'Back', 'Method: Measured', 'Measured');
    await finish(user);
    expect(bearings()).toMatchObject([
      { distanceM: 547.4, slopeDistanceM: 620, slopeAngleDeg: 28 },
    ]);
  });
});

describe('the time', () => {
  test('in the repeated hour stays in its half, and the skipped hour is refused', async () => {
    const user = await launchApp();
    await user.saveBearing('Tawny Owl');
    phone.database.exec(`UPDATE observations SET observedAt = '2026-10-25T02:40:00+01:00'`);
    const again = await launchApp(`/observation/${record().id}`);
    await again.tap('Edit');
    await again.pick('Time', '2020-01-15T02:35');
    await again.tap('Save', 'Edit');
    expect(record().observedAt).toBe('2026-10-25T02:35:00+01:00');
    await again.pick('Date', '2026-03-29T12:00');
    await again.tap('Save');
    again.sees('There was no 02:35 on that day: the clocks went forward.');
  });

  test('is no obstacle after the clock was set back, and the change still counts as later', async () => {
    const user = await launchApp();
    await user.saveBearing('Red Kite');
    const before = record();
    jest.setSystemTime(Date.now() - HOUR_MS);
    await user.tap('Edit');
    await user.fill({ Notes: 'Circling' });
    await user.tap('Save');
    expect(record()).toMatchObject({ notes: 'Circling', observedAt: before.observedAt });
    expect(record().updatedAt > before.updatedAt).toBe(true);
  });
});
