import fs from 'node:fs';
import path from 'node:path';

import { strFromU8 } from 'fflate';

import { launchApp } from '../support/app';
import { sharedArchives } from '../support/archives';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { photo, video } from '../support/standIns/media';

const records = () => rowsOf('SELECT * FROM observations ORDER BY seq');

async function saveWithPhoto(user, subject) {
  await user.startQuick();
  phone.nextPick = [photo()];
  await user.tap('Take photo');
  await user.save(subject);
}

test('1. Fresh install', async () => {
  const user = await launchApp();
  await user.tap('Observations');
  user.sees('No observations yet');
  await user.tap('Statistics');
  user.sees('Counted on this phone', 'No observations yet');
});

test('2. Bearing capture', async () => {
  await (await launchApp()).saveBearing('Red Kite');
  const [{ id, targetLat, targetLon }] = records();
  expect(id).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
  // The ellipsoid's answer, which the sphere must stay within 5 m of.
  expect(
    require('@/domain/geo').courseBetween(
      { lat: targetLat, lon: targetLon },
      { lat: 46.947997, lon: 7.460535 },
    ).distanceM,
  ).toBeLessThan(5);

  const user = await launchApp(`/observation/${id}`);
  user.sees(
    'Red Kite',
    '46.947999, 7.460574',
    "2'601'670.4, 1'199'657.4",
    '46.948000, 7.447400',
    '90.0° true',
    "1'000 m",
  );
});

test('3. Map display of a bearing', async () => {
  const user = await launchApp();
  await user.saveBearing('Red Kite');
  await user.tap('Back', 'Map');
  expect([user.count('Observer of Red Kite'), user.count('Red Kite')]).toEqual([1, 1]);
  expect(user.screen.getAllByTestId('map-measure', { includeHiddenElements: true })).toHaveLength(
    1,
  );
  await user.tap('Red Kite', /^Red Kite, Bearing, 6 Jan 2027/);
  user.sees('Find again');
});

test('4. Quick capture', async () => {
  const user = await launchApp();
  await user.startQuick();
  await user.save('Kestrel');
  expect(user.taps).toBe(2);
  expect(records()).toMatchObject([
    {
      type: 'quick',
      subject: 'Kestrel',
      bearingId: null,
      targetLat: 46.95,
      targetLon: 7.45,
      positionSource: 'gps',
    },
  ]);
});

test('5. Editing date and time', async () => {
  const user = await launchApp();
  await user.saveBearing('Early');
  await user.tap('Back');
  await user.saveBearing('Late');
  const before = records()[1];
  const bearings = rowsOf('SELECT * FROM bearings');

  await user.tap('Edit');
  await user.pick('Date', '2027-01-05T12:00');
  await user.pick('Time', '2020-01-15T07:15');
  await user.tap('Save');
  user.sees('5 Jan 2027, 07:15');
  const after = records()[1];
  expect(after.updatedAt > before.updatedAt).toBe(true);
  expect(after).toEqual({
    ...before,
    observedAt: '2027-01-05T07:15:00+01:00',
    observedMs: Date.parse(after.observedAt),
    localDate: '2027-01-05',
    updatedAt: after.updatedAt,
  });
  expect(rowsOf('SELECT * FROM bearings')).toEqual(bearings);

  await user.tap('Back', 'Observations');
  expect(user.screen.getAllByText(/^(Early|Late)$/).map((row) => row.props.children)).toEqual([
    'Early',
    'Late',
  ]);
});

test('6. Future date rejected', async () => {
  const user = await launchApp();
  await user.startQuick();
  await user.pick('Date', '2027-01-07T12:00');
  await user.save('Kestrel');
  user.sees(/cannot be more than 5 minutes in the future/);
  expect(records()).toEqual([]);
});

test('7. Attaching media', async () => {
  const user = await launchApp();
  await user.saveBearing('Wryneck');
  await user.tap('Edit');
  expect(phone.asked).toEqual(['location']);
  phone.nextPick = [photo()];
  await user.tap('Take photo');
  phone.nextPick = [video(10)];
  await user.tap('Record video', 'Record audio');
  await user.wait(20_000);
  await user.tap('Stop recording', 'Save');

  await user.tap(
    'Photo 1',
    'Close',
    'Video 2, 0:10',
    'Play video',
    'Close',
    'Audio 3, 0:20',
    'Play',
  );
  user.sees('Pause');
  expect(phone.played.map((uri) => path.extname(uri))).toEqual(['.mp4', '.m4a']);
  expect(rowsOf('SELECT mimeType FROM media').map((row) => row.mimeType)).toEqual([
    'image/jpeg',
    'video/mp4',
    'audio/mp4',
  ]);
  expect(filesOn()).toEqual(
    rowsOf('SELECT fileUri FROM media ORDER BY 1').map((row) => `documents/${row.fileUri}`),
  );
});

test('8. Export', async () => {
  const user = await launchApp();
  for (const subject of ['Dipper', 'Wren']) {
    await saveWithPhoto(user, subject);
    await user.tap('Back');
    await user.wait(400);
  }
  await user.tap('Observations', 'Select', 'Select all', 'Export');
  user.sees('2 observations', '8 kB');
  await user.tap('Create ZIP');

  const [archive] = phone.shared;
  expect(path.basename(archive.pathname)).toBe('observations-20270106-0930.zip');
  const [entries] = sharedArchives();
  const media = rowsOf('SELECT * FROM media').map((row) => [
    `media/${row.observationId}/${path.basename(row.fileUri)}`,
    row.fileUri,
  ]);
  expect(Object.keys(entries).sort()).toEqual([
    'bearings.csv',
    'manifest.json',
    ...media.map(([name]) => name).sort(),
    'observations.csv',
    'observations.gpx',
    'observations.json',
  ]);
  for (const [name, fileUri] of media) {
    expect(fs.readFileSync(path.join(phone.home, 'documents', fileUri)).equals(entries[name])).toBe(
      true,
    );
  }
  expect(
    JSON.parse(strFromU8(entries['observations.json'])).map((record) => record.subject),
  ).toEqual(['Wren', 'Dipper']);
  expect(strFromU8(entries['observations.csv']).trim().split('\r\n')).toHaveLength(3);
});

test('9. Delete', async () => {
  const user = await launchApp();
  await saveWithPhoto(user, 'Dipper');
  await user.tap('Back', 'Statistics');
  user.sees('Dipper');
  await user.tap('Map');
  expect(user.count('Dipper')).toBe(1);
  await user.tap('Observations', /^Dipper, /, 'Delete', 'Delete');

  user.sees('No observations yet');
  await user.tap('Map');
  expect(user.count('Dipper')).toBe(0);
  await user.tap('Statistics');
  user.sees('No observations yet');
  expect(filesOn()).toEqual([]);
});

test('10. Outside the LV95 area', async () => {
  const user = await launchApp();
  await user.startQuick();
  await user.fill({ Notes: 'On the tower' });
  await user.tap('Change position');
  await user.fill({ Coordinates: '48.8566, 2.3522' });
  await user.tap('Next');
  await user.save('Kestrel');
  user.sees('48.856600, 2.352200', 'Outside LV95 area', 'On the tower');

  await user.tap('Back');
  await user.saveBearing('Swift', { coordinates: '48.8566, 2.3522' });
  expect(user.screen.getAllByText('Outside LV95 area')).toHaveLength(2);
  expect(records()).toMatchObject([
    { targetE: null, targetN: null },
    { targetE: null, targetN: null },
  ]);
});

test('11. Offline use', async () => {
  phone.isOnline = false;
  const user = await launchApp();
  await user.saveBearing('Red Kite');
  await user.tap('Back', 'Map');
  user.sees('Map offline');
  expect(user.count('Red Kite')).toBe(1);
});

test('12. Location permission denied', async () => {
  phone.answers.location = 'denied';
  const user = await launchApp();
  user.sees('Location permission denied', 'Open settings');
  await user.tap('Bearing capture', 'Next');
  user.sees('Location permission denied', /There is no position yet/);

  await user.tap('Pin on map');
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  await user.does(() =>
    fireGestureHandler(
      getByGestureTestId('map-tap'),
      [2, 4, 5].map((state) => ({ state, x: 180, y: 200 })),
    ),
  );
  user.sees('46.800000, 8.230000', /^Map pin/);

  await user.fill({ Coordinates: '2600000 1200000' });
  await user.tap('Next');
  await user.wait(3000);
  user.sees('No compass reading');
  await user.fill({ Azimuth: '0', Distance: '100' });
  await user.tap('Next', 'Continue to form');
  await user.save('Cache');
  user.sees("2'600'000.0, 1'200'000.0", "2'600'000.0, 1'200'100.0");
  expect(phone.asked).toEqual(['location']);
});
