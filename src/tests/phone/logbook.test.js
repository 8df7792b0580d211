import { NO_FILTER } from '@/domain/observation/observation.types';

import { launchApp } from '../support/app';
import { aRecord, BERN, NOW } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { photo } from '../support/standIns/media';

const quick = (subject, observedAt = '2027-01-05T08:00:00+01:00', at = BERN) =>
  aRecord({ subject, observedAt }, { type: 'quick', at });

async function withRecords(records) {
  const app = await launchJobs();
  for (const record of records) await app.writeRecord(record);
  return app;
}

describe('the list', () => {
  test('search ignores case and accents, and takes %, _ and quotes as text', async () => {
    const app = await withRecords(
      ['Mäusebussard', '100% sure', 'a_b', 'Montagu’s Harrier', 'Wren'].map((subject) =>
        quick(subject),
      ),
    );
    const found = async (search) =>
      (await app.readPage({ ...NO_FILTER, search }, 10)).map((row) => row.subject);
    expect(await Promise.all(['MAUSE', '%', '_', "gu's", '"'].map(found))).toEqual([
      ['Mäusebussard'],
      ['100% sure'],
      ['a_b'],
      ['Montagu’s Harrier'],
      [],
    ]);
  });

  test('pages meet without gap or overlap, also among equal times', async () => {
    const app = await withRecords(
      Array.from({ length: 25 }, (_, index) =>
        quick(`Bird ${index}`, `2027-01-0${1 + (index % 3)}T08:00:00+01:00`),
      ),
    );
    const rows = [];
    for (let page = 0; page < 7; page++)
      rows.push(...(await app.readPage(NO_FILTER, 4, rows.at(-1))));
    expect(rows.map((row) => row.id)).toEqual(await app.readIds(NO_FILTER));
    expect(rows).toHaveLength(25);
  });

  test('it sorts by the instant, and filters by the local date', async () => {
    const app = await withRecords([
      quick('Home', '2026-12-31T20:00:00+01:00'),
      quick('Trip', '2027-01-01T05:30:00+13:00'),
    ]);
    expect((await app.readPage(NO_FILTER, 9)).map((row) => row.subject)).toEqual(['Home', 'Trip']);
    expect(
      await app.readPage({ ...NO_FILTER, from: '2027-01-01', to: '2027-01-01' }, 9),
    ).toMatchObject([{ subject: 'Trip' }]);
  });

  test('filters, "No matches" and "Select all" work on screen', async () => {
    await withRecords([
      aRecord({ subject: 'Kite' }),
      ...Array.from({ length: 45 }, () => quick('Wren')),
    ]);
    const user = await launchApp('/observations');
    await user.tap('Quick', 'Select', 'Select all');
    user.sees('45 selected');
    user.misses('Kite');
    await user.tap('Dates');
    await user.pick('From', '2027-01-06T12:00');
    await user.tap('Apply');
    user.sees('No matches');
    user.misses('No observations yet');
    await user.tap('Clear filters');
    user.sees('Kite');
  });

  test('a link to a missing record gives a message', async () => {
    (await launchApp('/observation/nothing')).sees('This observation does not exist');
    expect(rowsOf('SELECT * FROM observations')).toEqual([]);
  });
});

test('statistics count by local month and by folded subject', async () => {
  const app = await withRecords([
    quick('MÄUSEBUSSARD', '2027-01-01T05:30:00+13:00'),
    quick('Mäusebussard', '2026-02-01T00:10:00+01:00'),
    quick('Wren', '2026-01-31T23:00:00+01:00'),
  ]);
  const statistics = await app.readStatistics(NOW);
  expect(statistics).toMatchObject({
    total: 3,
    bearings: 0,
    averageDistanceM: null,
    distinctSubjects: 2,
    topSubjects: [
      { subject: 'Mäusebussard', total: 2 },
      { subject: 'Wren', total: 1 },
    ],
  });
  expect(statistics.months.map((month) => month.total)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
  ]);

  for (const [index, subject] of [...'ABCD'].entries())
    await app.writeRecord(aRecord({ subject }, { distance: `${index + 1}00` }));
  expect(await app.readStatistics(NOW)).toMatchObject({
    bearings: 4,
    averageDistanceM: 250,
    distinctSubjects: 6,
    topSubjects: { length: 5 },
  });
});

describe('the map', () => {
  test('records at the very same spot can each be reached', async () => {
    await withRecords([quick('Wren'), quick('Robin')]);
    const user = await launchApp('/map');
    await user.tap('2 observations', /^Wren, /);
    user.sees('Wren', 'Find again');
    await user.tap('Show on map');
    expect(user.count(/^Wren, /)).toBe(1);
  });

  test('"Locate me" starts the GPS and shows the position', async () => {
    const user = await launchApp('/map');
    expect(phone.asked).toEqual([]);
    await user.tap('Locate me');
    await user.standAt(48.85, 2.35);
    expect(user.count('Your position')).toBe(1);
  });

  test('with a key Google draws the same shapes, only while its screen is in front', async () => {
    phone.hasMapKey = true;
    await withRecords([aRecord({ subject: 'Kite' })]);
    const user = await launchApp('/map');
    await user.wait();
    const shapes = (kind) =>
      user.screen.queryAllByTestId(`google-${kind}`, { includeHiddenElements: true });
    // The observer, the target and its name.
    expect([shapes('marker').length, shapes('line').length]).toEqual([3, 1]);
    expect(shapes('map')[0].props.camera.center.longitude).toBeCloseTo(7.455, 3);
    await user.tap('Kite');
    expect(user.count(/^Kite, /)).toBe(1);
    await user.tap('Statistics');
    expect(shapes('map')).toEqual([]);
  });

  test('on Google’s map a picked distance takes its ± from the scale', async () => {
    phone.hasMapKey = true;
    const user = await launchApp();
    await user.toBearingStep(undefined, '0');
    await user.tap('Method: Estimate', 'On the map');
    await user.does(() =>
      user.screen
        .getByTestId('google-map')
        .props.onPress({ nativeEvent: { coordinate: { latitude: 46.9525, longitude: 7.448 } } }),
    );
    user.sees('500 m ± 37 m');
  });

  test('if Google’s map is not ready in 3 s, the grid takes over', async () => {
    Object.assign(phone, { hasMapKey: true, isMapSlow: true });
    await withRecords([quick('Wren')]);
    const user = await launchApp('/map');
    expect(user.count('Wren')).toBe(0);
    await user.wait(3000);
    expect(user.count('Wren')).toBe(1);
  });
});

test('"Delete all data" asks twice and leaves nothing to recover', async () => {
  const user = await launchApp();
  await user.startQuick();
  phone.nextPick = [photo()];
  await user.tap('Take photo');
  await user.fill({ Notes: 'secret nest '.repeat(400) });
  await user.save('Eagle Owl');
  await user.tap(
    'Export this record',
    'Create ZIP',
    'Back',
    'Back',
    'Settings',
    'Delete all data',
    'Continue',
  );
  photo();
  expect(filesOn()).toHaveLength(3);
  await user.tap('Delete everything');
  user.sees('All data was deleted');
  expect(filesOn()).toEqual([]);
  expect(Buffer.from(phone.database.export()).toString('latin1')).not.toMatch(
    /secret|eagle owl|2027-01/i,
  );
});
