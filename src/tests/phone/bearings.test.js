// Many birds at once, and many bearings for one bird.
import { Platform } from 'react-native';

import { courseBetween, projectTarget } from '@/domain/geo';

import { launchApp } from '../support/app';
import { aDraft, aRecord, BERN } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { photo } from '../support/standIns/media';

const OWL = projectTarget(BERN, 30, 400);
const around = (deg) => projectTarget(OWL, deg, 400);
const towardsOwl = (at, offDeg = 0) => ({
  at,
  azimuth: ((courseBetween(at, OWL).azimuthDeg + offDeg) % 360).toFixed(1),
});
const record = () => rowsOf('SELECT * FROM observations ORDER BY seq').at(-1);
const missM = ({ targetLat: lat, targetLon: lon }) => courseBetween({ lat, lon }, OWL).distanceM;
const count = (table) => rowsOf(`SELECT count(*) AS n FROM ${table}`)[0].n;

async function aimAtOwl(user, at) {
  await user.standAt(at.lat, at.lon);
  await user.point(courseBetween(at, OWL).azimuthDeg - 3.4);
}

async function openRecord(saved) {
  await (await launchJobs()).writeRecord(saved);
  return launchApp(`/observation/${saved.id}`);
}

describe('open bearings', () => {
  test('five birds take two taps each, wait through a restart, and are finished later', async () => {
    const user = await launchApp();
    await user.standAt(46.948, 7.4474);
    for (const deg of [10, 50, 90, 130, 170]) {
      await user.point(deg);
      await user.tap('Lock bearing', 'Keep for later');
    }
    expect(user.taps).toBe(10);
    await user.wait(3_600_000, () => phone.setAppState('background'));

    const again = await launchApp();
    await again.standAt(47, 8);
    await again.tap('5 open', /^Unnamed, .* 93.4° true$/);
    await again.fill({ 'Species or subject': 'Wryneck' });
    await again.tap('Add a distance', '200 m', 'Next', 'Save', 'Back');
    expect(record()).toMatchObject({
      subject: 'Wryneck',
      observedAt: expect.stringMatching(/T09:30/),
    });
    expect(rowsOf('SELECT observerLat, azimuthDeg FROM bearings')).toEqual([
      { observerLat: 46.948, azimuthDeg: 93.4 },
    ]);
    await again.tap(/^Unnamed, .* 13.4° true$/, 'Wryneck', 'Discard', 'Discard');
    again.sees('3 open');
    expect(count('drafts')).toBe(3);
  });

  test('one whose mistyped azimuth was cleared is not taken for a bearing', async () => {
    const user = await launchApp();
    await user.toBearingStep(undefined, 'x');
    await user.fill({ Azimuth: '' });
    user.misses('Keep for later');
    await user.tap('Cancel', 'Keep for later', /No azimuth yet$/);
    expect([user.count('Resume'), user.count('Add a distance')]).toEqual([1, 0]);
  });

  test('two quick taps on the dial or on Keep for later make one', async () => {
    const user = await launchApp();
    await aimAtOwl(user, BERN);
    for (const name of ['Lock bearing', 'Keep for later']) {
      const control = user.field(name);
      await user.does(() => [control, control].forEach((same) => user.fireEvent.press(same)));
    }
    user.sees('1 open', 'Quick capture');
    expect(phone.haptics).toBe(1);
  });

  test('an owl from three places, with its photo and another record in between', async () => {
    const user = await launchApp();
    await aimAtOwl(user, BERN);
    await user.tap('Lock bearing', 'Keep for later', 'Add a bearing to Unnamed');
    user.sees(
      /^For a target 300 m away, walk about 160 m north-west/,
      'You are still at bearing 1',
    );
    await user.tap('Keep for later', 'Quick capture');
    await user.save('Wren');
    await user.tap('Back', 'Add a bearing to Unnamed');
    await aimAtOwl(user, around(130));
    await user.tap('Lock', 'Next', 'Continue to form');
    phone.nextPick = [photo()];
    await user.tap('Take photo');
    await user.fill({ 'Species or subject': 'Eagle Owl' });
    await user.tap('Cancel', 'Keep for later');

    const again = await launchApp();
    await again.standAt(46.95, 7.45);
    await again.tap('Add a bearing to Eagle Owl');
    again.misses(/walk about/i);
    await aimAtOwl(again, around(40));
    await again.tap('Lock', 'Next', 'Save');
    expect(again.taps).toBe(4);
    expect(missM(record())).toBeLessThan(2);
    expect([count('bearings'), count('media'), filesOn().length, count('drafts')]).toEqual([
      3, 1, 1, 0,
    ]);
    await again.tap('Back', 'Statistics');
    again.sees(/^(399|40[01]) m$/);
  });

  test('an interrupted edit waits there too, and goes with its record', async () => {
    const user = await openRecord(aRecord({ subject: 'Hobby' }));
    await user.tap('Edit');
    await user.fill({ Notes: 'Hunting' });

    const again = await launchApp();
    again.sees(/the saved record stays as it is$/);
    await again.tap('Observations', /^Hobby, Bearing/, 'Edit');
    expect(again.field('Notes').props.value).toBe('Hunting');
    await again.tap('Cancel', 'Keep for later', 'Observations', /^Hobby, Bearing/);
    await again.tap('Delete', 'Delete', 'Capture');
    again.misses('Open bearings');
    expect(count('drafts')).toBe(0);
  });

  test('backing out of an added bearing leaves the open one as it was, and Discard names what goes', async () => {
    const user = await launchApp();
    await aimAtOwl(user, BERN);
    await user.tap('Lock bearing', 'Keep for later', 'Add a bearing to Unnamed', 'Back');
    await user.tap(/^Unnamed, .* 30.0° true$/, 'Discard');
    user.sees('Discard deletes this observation, with its 1 bearing.');
  });

  test('an interrupted quick capture is not lost by a look at it', async () => {
    await (await launchApp()).startQuick();
    const user = await launchApp();
    await user.tap(/^Unnamed, .* Quick capture$/, 'Resume', 'Back', 'Keep for later');
    user.sees('1 open');
  });

  test('Keep for later stays, and says why, at 100 or if the draft cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await launchJobs();
    for (let made = 0; made < 99; made++) app.putDraft(aDraft());
    await app.idle();

    const user = await launchApp();
    await aimAtOwl(user, BERN);
    phone.fault = { name: /INTO drafts/ };
    await user.tap('Lock bearing', 'Keep for later');
    user.sees(/^It could not be stored/);
    phone.fault = null;
    await user.tap('Keep for later', 'Lock bearing', 'Keep for later');
    user.sees(/^100 are open already/, 'Step 2 of 3');
  });
});

describe('several bearings', () => {
  test('four taps add one to a saved estimate, and better its target', async () => {
    const saved = aRecord({}, { ...towardsOwl(BERN), distance: '500' });
    const user = await openRecord(saved);
    await user.tap('Add a bearing');
    await aimAtOwl(user, around(120));
    await user.tap('Lock', 'Next', 'Save');
    expect(user.taps).toBe(4);
    user.sees('Bearing 2', 'Find again');
    expect(missM(record())).toBeLessThan(missM(saved) / 3);
    expect(record().uncertaintyRadiusM).toBeLessThan(saved.uncertaintyRadiusM);
    expect(record().observedAt).toBe(saved.observedAt);
  });

  test('one that contradicts the rest is marked, and can be corrected or removed', async () => {
    const more = [towardsOwl(around(120)), towardsOwl(around(50), 60), towardsOwl(around(300))];
    const user = await openRecord(aRecord({}, { ...towardsOwl(BERN), distance: '', more }));
    user.sees(
      'Left out',
      /^Misses the target by 3\d0 m \(60.0°\)$/,
      'Found from 3 bearings. One from closer by would shrink the ±.',
    );
    await user.tap('Correct bearing 3');
    await user.fill({ Azimuth: towardsOwl(around(50)).azimuth });
    await user.tap('Next');
    user.misses('Left out');
    await user.tap('Remove bearing 1', 'Remove', 'Save', 'Remove bearing 3', 'Save');
    expect(rowsOf('SELECT ordinal, distanceSource FROM bearings')).toEqual([
      { ordinal: 0, distanceSource: 'cross' },
      { ordinal: 1, distanceSource: null },
    ]);
    expect(missM(record())).toBeLessThan(2);
  });

  test('a new lock in an edit survives Back, and the record shows that changes wait', async () => {
    const saved = aRecord({}, { ...towardsOwl(BERN), more: [towardsOwl(around(120))] });
    const user = await openRecord(saved);
    await user.tap('Edit', 'Change bearings', 'Add a bearing');
    await aimAtOwl(user, around(40));
    await user.tap('Lock', 'Next', 'Back');
    user.sees(/^Target: from 3 bearings/);
    await user.tap('Back', 'Keep for later');
    user.sees(/New bearing 220.0° true; the saved record stays/);
    await user.tap('Observations', /^Kestrel, Bearing/);
    user.sees('You left changes unsaved');
    expect(user.count('Correct bearing 2')).toBe(0);
    await user.tap('Discard them');
    expect(count('drafts')).toBe(1);
    await user.tap('Discard');
    expect([user.count('Correct bearing 2'), count('drafts')]).toEqual([1, 0]);
  });

  test('one that disagrees is named as the cause of a wide ±', async () => {
    const more = [{ at: projectTarget(BERN, 72, 316), azimuth: '20' }];
    const user = await openRecord(aRecord({}, { azimuth: '0', distance: '400', more }));
    user.sees(/^The bearings disagree, which widens the ±. Bearing \d misses by most/);
  });

  test('one that does not cross is kept with the cause, until another finds the place', async () => {
    const user = await launchApp();
    await aimAtOwl(user, BERN);
    await user.tap('Lock bearing', 'Method: Estimate', 'Cross bearing');
    await aimAtOwl(user, around(205));
    await user.tap('Lock', 'Next');
    user.sees(/too flatly/, /walk about/, 'Bearing 2');
    expect(user.count('Continue to form')).toBe(0);
    await user.tap('Add a bearing');
    await aimAtOwl(user, around(120));
    await user.tap('Lock', 'Next', 'Continue to form');
    await user.save('Eagle Owl');
    expect(count('bearings')).toBe(3);
    expect(missM(record())).toBeLessThan(2);
  });

  test('one begun and left unaimed changes nothing, and a record holds twenty', async () => {
    const more = Array.from({ length: 18 }, (_, index) => towardsOwl(around(index * 19)));
    const user = await openRecord(aRecord({}, { ...towardsOwl(BERN), more }));
    await user.tap('Add a bearing', 'Back');
    user.sees('Find again');
    await user.tap('Add a bearing');
    await aimAtOwl(user, around(120));
    await user.tap('Lock', 'Next');
    user.sees('A record holds at most 20 bearings.');
    await user.tap('Save');
    expect([count('bearings'), user.count('Add a bearing')]).toEqual([20, 0]);
  });
});

test('with location denied, an added bearing is asked for its position', async () => {
  phone.answers.location = 'denied';
  const user = await openRecord(aRecord({}, { azimuth: '0', distance: '300' }));
  await user.tap('Add a bearing');
  await user.fill({ Azimuth: '315' });
  await user.tap('Next');
  await user.fill({ Coordinates: '46.948000, 7.452400' });
  await user.tap('Next', 'Next', 'Save');
  expect(rowsOf('SELECT observerLon FROM bearings').at(-1)).toEqual({ observerLon: 7.4524 });
});

describe('the ±', () => {
  test('of an azimuth is a remembered choice, which never makes a lock better than the compass', async () => {
    const user = await launchApp();
    await user.toBearingStep();
    user.misses('Lock');
    await user.tap('Good to: ± 5°', 'Radio antenna', 'Method: Estimate', 'Cross bearing');
    user.misses(/times the distance/);

    const again = await launchApp();
    await aimAtOwl(again, BERN);
    await again.tap('Lock bearing', 'Good to: ± 45°');
    await again.fill({ 'Own value': '3,5' });
    await again.tap('Apply', 'Good to: ± 10°', 'Close', 'Keep for later');
    await again.toBearingStep();
    expect(again.count('Good to: ± 3.5°')).toBe(1);
  });

  test('says before the walk that bearings are too rough, and that a vague place is not found', async () => {
    const user = await openRecord(aRecord({}, { errorDeg: 80, distance: '200' }));
    user.sees(/^The place is not yet found/);
    await user.tap('Add a bearing');
    await user.standAt(46.948, 7.4474);
    user.sees(/^Bearings of ± 80° are too rough to gain/);
  });

  test('of the observer may be under 1 m, and a line of sight can take the tilt at Lock', async () => {
    const user = await launchApp();
    await aimAtOwl(user, BERN);
    const up = Platform.OS === 'android' ? 1 : -1;
    await user.does(() => phone.sensors.gravity({ x: 0, y: 0.47 * up, z: 0.883 * up }));
    await user.tap('Lock bearing', 'Method: Estimate', 'Measured', 'Line of sight');
    await user.fill({ Distance: '620' });
    await user.tap('Use the tilt at Lock: 28°', 'Next', 'Adjust uncertainty');
    await user.fill({ 'Observer accuracy': '0,3' });
    await user.tap('Apply');
    user.sees('GPS · ± 0.3 m', '547.4 m', 'Degrees and minutes');
  });
});
