import fs from 'node:fs';
import path from 'node:path';

import { launchApp } from '../support/app';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { photo, video } from '../support/standIns/media';

const count = (table) => rowsOf(`SELECT count(*) AS n FROM ${table}`)[0].n;

async function atTheForm() {
  const user = await launchApp();
  await user.startQuick();
  return user;
}

async function pick(user, button, ...assets) {
  phone.nextPick = assets;
  await user.tap(button);
}

describe('the steps', () => {
  test('going back keeps what was entered; leaving asks, and then discards', async () => {
    const user = await launchApp();
    await user.tap('Bearing capture', 'Back');
    user.sees('Quick capture');

    await user.toBearingStep('2600000 1200000', '30,73');
    await user.systemBack();
    expect(user.field('Coordinates').props.value).toBe('2600000 1200000');
    await user.tap('Next');
    expect(user.field('Azimuth').props.value).toBe('30,73');
    await user.tap('Back');
    await user.systemBack();
    await user.tap('Keep editing', 'Cancel', 'Discard');
    user.sees('Quick capture');
    expect([count('drafts'), count('observations')]).toEqual([0, 0]);
  });

  test('ambiguous text is asked about, and bad text is named and kept', async () => {
    const user = await launchApp();
    await user.toBearingStep('46.948 N 7.4 E', '360');
    await user.fill({ Distance: '1,200' });
    await user.tap('Next');
    user.sees(/must be under 360/, "Is that 1'200 m or 1.2 m?");
    await user.fill({ Azimuth: '0' });
    await user.tap("1'200 m", 'Back');
    await user.fill({ Coordinates: '7.4474, 46.948' });
    await user.tap('Next');
    user.sees('Step 1 of 3');
    await user.tap('46.948° N, 7.4474° E (in the LV95 area)', 'Next', 'Next');
    user.sees('46.958792, 7.447400');
  });

  test('editing the azimuth and the ± recomputes the target and its radius', async () => {
    const user = await launchApp();
    await user.saveBearing('Red Kite');
    await user.tap('Edit', 'Change bearing');
    await user.fill({ Azimuth: '0' });
    await user.tap('Next', 'Adjust uncertainty');
    await user.fill({ 'Distance ±': '10', 'Azimuth ±': '0,5' });
    await user.tap('Apply', 'Continue to form', 'Save');
    user.sees('46.956993, 7.447400', '± 17 m', 'Find again');
    expect([count('observations'), count('bearings')]).toEqual([1, 1]);
  });

  test('"Another from here" keeps the observer, and a tap copies', async () => {
    const user = await launchApp();
    await user.saveBearing('Red Kite');
    await user.tap(/^Target, LV95/);
    expect(phone.clipboard).toBe("2'601'670.4, 1'199'657.4");
    await user.tap('Another from here');
    await user.standAt(47, 8);
    await user.point(10);
    await user.tap('Lock', '100 m', 'Next', 'Continue to form', 'Red Kite', 'Save');
    expect(rowsOf('SELECT observerLat FROM bearings')).toEqual([
      { observerLat: 46.948 },
      { observerLat: 46.948 },
    ]);
  });
});

describe('saving', () => {
  test('a failure keeps the form and says why', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const user = await atTheForm();
    phone.fault = { name: /COMMIT/ };
    await user.save('Dipper');
    user.sees(/^Not saved/, /^The storage failed/);
    expect(count('observations')).toBe(0);
    phone.fault = null;
    await user.tap('Save');
    user.sees('Dipper', 'Find again');
  });

  test.each([
    [
      'from a newer version',
      () => phone.database.exec('PRAGMA user_version = 99'),
      /newer version/,
    ],
    [
      'that is damaged',
      () =>
        (phone.database = new globalThis.SQL.Database(Buffer.from('not a database'.repeat(99)))),
      /The database file is damaged/,
    ],
  ])('a database %s gives a message and is left as it is', async (_, spoil, message) => {
    await launchApp();
    spoil();
    phone.operations = [];
    (await launchApp()).sees('Your records cannot be opened', message);
    expect(
      phone.operations.filter((name) => !/^(open database|PRAGMA user_version)$/.test(name)),
    ).toEqual([]);
  });
});

describe('media', () => {
  test('cancelling an edit restores what was removed and drops what was added', async () => {
    const user = await atTheForm();
    await pick(user, 'Take photo', photo());
    await user.save('Dipper');
    const saved = filesOn();
    await user.tap('Edit', 'Remove Photo 1');
    await pick(user, 'Pick from gallery', video(5));
    await user.tap('Cancel', 'Discard');
    expect([user.count('Photo 1'), filesOn()]).toEqual([1, saved]);
    await user.tap('Edit', 'Remove Photo 1', 'Save');
    expect(filesOn()).toEqual([]);
  });

  test('each limit has its message, for gallery picks too', async () => {
    const user = await atTheForm();
    await pick(user, 'Pick from gallery', video(302), video(300));
    user.sees('Video can be at most 5 minutes long; this one is 5:02.');
    phone.freeBytes = 99e6;
    await user.tap('Record audio');
    user.sees(/^Less than 100 MB/);
    phone.freeBytes = null;
    await pick(user, 'Pick from gallery', ...Array.from({ length: 30 }, () => photo()));
    user.sees('An observation holds at most 30 media items.');
    await user.save('Dipper');
    expect([count('media'), filesOn().length]).toEqual([30, 30]);
  });

  test('a recording is kept at its limit, when the app leaves the front, when the step changes and on Save', async () => {
    const user = await atTheForm();
    await user.tap('Record audio');
    await user.wait(31 * 60_000);
    for (const end of [
      () => user.leaveAndReturn(),
      () => user.tap('Change position', 'Next'),
      () => user.save('Nightingale'),
    ]) {
      await user.tap('Record audio');
      await user.wait(5000);
      await end();
    }
    expect(rowsOf('SELECT round(durationS) AS s FROM media').map((row) => row.s)).toEqual([
      1800, 5, 5, 5,
    ]);
  });

  test('a denial disables only its own action, and links to the settings', async () => {
    phone.answers.camera = 'denied';
    const user = await atTheForm();
    await user.tap('Take photo');
    user.sees('Camera permission denied', 'Open settings');
    expect(user.field('Take photo')).toBeDisabled();
    expect(user.field('Record audio')).toBeEnabled();
    expect(user.field('Pick from gallery')).toBeEnabled();
    await user.leaveAndReturn();
    expect(user.field('Take photo')).toBeEnabled();
  });

  test('if the system ends the app while the camera is open, the draft and the shot come back', async () => {
    const user = await atTheForm();
    await user.fill({ 'Species or subject': 'Dipper' });
    await pick(user, 'Take photo', photo());
    phone.lagMs = { pick: 60_000 };
    await user.tap('Take photo');
    Object.assign(phone, { lagMs: {}, pendingPick: [photo()] });

    const again = await launchApp();
    await again.tap(/^Dipper, /, 'Resume', 'Save');
    again.sees('Dipper');
    expect([count('media'), filesOn().length]).toEqual([2, 2]);
  });

  test('a missing file shows as missing, and the rest is exported', async () => {
    const user = await atTheForm();
    await pick(user, 'Pick from gallery', photo(), photo());
    await user.save('Dipper');
    fs.rmSync(path.join(phone.home, filesOn()[0]));

    const again = await launchApp(`/observation/${rowsOf('SELECT id FROM observations')[0].id}`);
    again.sees('Missing');
    await again.tap('Export this record', 'Create ZIP');
    again.sees('1 missing media file left out', /is ready$/);
  });
});

test('a step that opens under a keyboard already showing keeps its action above it', async () => {
  const user = await launchApp();
  const {
    DeviceEventEmitter,
    KeyboardAvoidingView,
    Platform,
    StyleSheet,
  } = require('react-native');
  const room = () => user.screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const layOut = () =>
    room().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 640 } } });
  await user.tap('Bearing capture');
  await user.does(layOut);
  await user.does(() =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 340, height: 300 },
    }),
  );
  await user.fill({ Coordinates: '46.948, 7.4474' });
  await user.tap('Next');
  user.sees('Step 2 of 3');
  await user.does(layOut);
  expect(StyleSheet.flatten(room().props.style).paddingBottom).toBe(300);
});

test('a screen that throws says so, and trying again brings the draft back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const user = await launchApp();
  await user.toBearingStep(undefined, '123');
  const fault = jest.spyOn(require('@/domain/bearing/describe'), 'describeRange');
  fault.mockImplementation(() => {
    throw new Error('Broken');
  });
  await user.fill({ Distance: '200' });
  user.sees('Something went wrong');
  fault.mockRestore();
  await user.tap('Try again');
  await user.tap(/^Unnamed, /, 'Resume');
  expect([user.field('Azimuth').props.value, user.field('Distance').props.value]).toEqual([
    '123',
    '200',
  ]);
});

test('a drag to the right does not step back on iOS 26', async () => {
  const user = await launchApp();
  await user.tap('Bearing capture');
  const screens = user.screen.UNSAFE_root.findAll(
    (node) => node.props.screenId && 'fullScreenSwipeEnabled' in node.props,
  );
  expect(screens.at(-1).props.fullScreenSwipeEnabled).toBe('false');
});
