import { Platform } from 'react-native';

import { shareText } from '@/domain/observation/shareText';

import { launchApp } from '../support/app';
import { aRecord } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { rowsOf } from '../support/process';
import { photo } from '../support/standIns/media';

const storedObservers = () =>
  rowsOf('SELECT observerLat, observerLon, observerAccuracyM FROM bearings');

async function finishBearing(user) {
  await user.tap('Next');
  await user.fill({ Azimuth: '0', Distance: '100' });
  await user.tap('Next', 'Continue to form');
  await user.save('Kite');
}

describe('pasting', () => {
  test('a colleague’s shared text waits for a choice, which can be changed and keeps its ±', async () => {
    const user = await launchApp();
    await user.standAt(47, 8);
    await user.tap('Bearing capture');
    await user.fill({ Coordinates: shareText({ ...aRecord(), uncertaintyRadiusM: 340 }) });
    await user.tap('Next');
    user.sees('This can mean 2 places. Which is it?');
    expect(user.count('Azimuth')).toBe(0);

    await user.tap('Observer: 46.948° N, 7.4474° E');
    user.sees('46.948000, 7.447400', 'Typed · ± 5 m');
    await user.tap('Chosen: Observer. Choose again', /^Target: /);
    await finishBearing(user);
    expect(storedObservers()).toEqual([
      { observerLat: 46.947999, observerLon: 7.460574, observerAccuracyM: 340 },
    ]);
  });

  test('a second position that cannot be read is named, until it is taken out', async () => {
    const user = await launchApp();
    await user.tap('Bearing capture');
    await user.fill({ Coordinates: 'Park at 46.9480, 7.4474, nest is at 32T 381850 5200550' });
    user.sees(/may hold another place/, /“32T 381850 5200550” was not read. UTM is not supported/);
    await user.fill({ Coordinates: 'Park at 46.9480, 7.4474' });
    user.misses(/may hold another place/);
  });

  test('the middle of a map is called that, until a marked place replaces it', async () => {
    const user = await launchApp();
    await user.tap('Bearing capture');
    await user.fill({ Coordinates: 'Here: https://www.openstreetmap.org/#map=15/46.948/7.4474.' });
    user.sees(/middle of a map/, 'Typed · ± 330 m');
    await user.fill({ Coordinates: '📍 Hide 46.94800, 7.44740, accuracy unknown' });
    user.misses(/middle of a map/);
    await finishBearing(user);
    expect(storedObservers()).toEqual([
      { observerLat: 46.948, observerLon: 7.4474, observerAccuracyM: null },
    ]);
  });
});

test('"Open in maps" hands over the target and nothing else, or says that no app took it', async () => {
  const user = await launchApp();
  const { openURL } = require('react-native').Linking;
  openURL
    .mockRejectedValueOnce(new Error('Could not open URL'))
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(true);
  await user.toBearingStep();
  await user.fill({ Distance: '1000' });
  await user.tap('Next', 'Open in maps');
  user.sees(/^No map app/);
  await user.tap('Open in maps');
  user.misses(/^No map app/);
  await user.tap('Continue to form');
  await user.save('Eagle Owl');
  await user.tap('Open in maps');
  const link = {
    android: 'geo:46.947999,7.460574?q=46.947999,7.460574',
    ios: 'maps://?ll=46.947999,7.460574&q=Target',
  }[Platform.OS];
  expect(openURL.mock.calls).toEqual([[link], [link], [link]]);
});

describe('Find again', () => {
  const SOUTH = { lat: 46.939, lon: 7.460574 };

  async function findOwl() {
    const range = { source: 'measured', isLineOfSight: true, angleText: '12' };
    const record = aRecord({}, { distance: '1022.3', range, more: [{ at: SOUTH, azimuth: '0' }] });
    await (await launchJobs()).writeRecord(record);
    return launchApp(`/bearing/find?id=${record.id}`);
  }

  test('leads to each observer’s spot, and says "there" only on a fix that can tell', async () => {
    const user = await findOwl();
    await user.tap('Observer’s spot');
    await user.standAt(46.94801, 7.4474, 300);
    user.sees('You may be close. The fix is too rough to tell.');
    await user.standAt(46.94801, 7.4474, 8);
    user.sees("You are there. Look 90.0° true, 1'000 m out, 12° up.");
    await user.tap('Observer 2');
    user.misses(/You are there/);
    await user.standAt(SOUTH.lat, SOUTH.lon, 8);
    user.sees("You are there. Look 0.0° true, 1'001 m out.");
    await user.wait(61_000);
    user.sees('You may be close. The fix is too old to tell.');
  });

  test('with location denied shows the recorded bearing at once', async () => {
    phone.answers.location = 'denied';
    const user = await findOwl();
    user.sees("90.0° true, 1'000 m out, 12° up", /86\.6° magnetic/, 'Location permission denied');
    user.misses('Waiting for your position');
  });

  test('shows the notes and the first photo', async () => {
    const user = await launchApp();
    await user.toBearingStep();
    await user.fill({ Distance: '300' });
    await user.tap('Next', 'Continue to form');
    for (const shot of [photo(), photo()]) {
      phone.nextPick = [shot];
      await user.tap('Take photo');
    }
    await user.fill({ Notes: 'Ledge left of the pine' });
    await user.save('Peregrine');
    await user.tap('Find again', 'Observer’s spot');
    user.sees('Ledge left of the pine');
    const [first] = rowsOf('SELECT fileUri FROM media ORDER BY rowid');
    expect(user.screen.getAllByLabelText('Photo').map(({ props }) => props.source.uri)).toEqual([
      expect.stringContaining(first.fileUri),
    ]);
  });
});
