import { projectTarget } from '@/domain/geo';
import { fitted } from '@/domain/map/camera';
import { closerView } from '@/domain/map/recordShapes';
import { ANY_DATE } from '@/domain/observation/observation.types';

import { launchApp } from '../support/app';
import { aRecord, BERN } from '../support/factories';
import { launchJobs } from '../support/jobs';

const FAR = projectTarget(BERN, 0, 1600);
const quick = (subject, at = BERN, observedAt = '2027-01-05T08:00:00+01:00') =>
  aRecord({ subject, observedAt }, { type: 'quick', at });
const bearing = (subject, azimuth) => aRecord({ subject }, { azimuth, distance: '500' });

async function openMap(...records) {
  const app = await launchJobs();
  for (const record of records) await app.writeRecord(record);
  const user = await launchApp('/map');
  await user.wait();
  const google = () => user.screen.getByTestId('google-map').props;
  return Object.assign(user, {
    google,
    /** Saves or edits as the form would, without its screens. */
    async store(record) {
      await user.does(async () => {
        await require('@/data/repositories/records').writeRecord(record);
        require('@/store/recordsStore').bumpRevision();
      });
      await user.wait();
    },
    spotOf(name) {
      const { left, top } = require('react-native').StyleSheet.flatten(
        user.field(name).props.style,
      );
      return [left, top].map(Math.round);
    },
    drawn: (kind) => [...google().drawn].filter((shape) => shape.get('kind') === `google-${kind}`),
  });
}

describe('the camera', () => {
  test('it fits what is shown after a record is replaced, moved or shown on the map', async () => {
    const user = await openMap(quick('Wren'));
    await user.tap('Wren', /^Wren, /, 'Delete', 'Delete');
    const robin = quick('Robin', FAR);
    await user.store(robin);
    expect(user.count('Robin')).toBe(1);
    // It has the row number that the wren had, but not its callout.
    expect(user.count(/^(Wren|Robin), /)).toBe(0);

    await user.store({ ...robin, targetLat: BERN.lat });
    await user.tap('Robin', /^Robin, /, 'Show on map');
    await user.store(quick('Dipper', FAR));
    expect([user.count('Robin'), user.count('Dipper')]).toEqual([1, 1]);
  });

  test('once moved it is the user’s, until "Show all"', async () => {
    const user = await openMap(bearing('Kite', '90'));
    await user.tap('Zoom out');
    const spot = user.spotOf('Kite');
    await user.tap('Kite', /^Kite, /, 'Back');
    await user.store(quick('Robin', projectTarget(BERN, 0, 9000)));
    expect([user.spotOf('Kite'), user.count('Robin')]).toEqual([spot, 0]);

    await user.tap('Close', 'Show all');
    expect(user.count('Robin')).toBe(1);
    await user.tap('Zoom in', 'Zoom in');
    user.sees('2 observations, out of view');
  });

  test('it moves just enough to show a selected marker that the buttons cover', async () => {
    const user = await openMap(bearing('Kite', '90'));
    const {
      fireGestureHandler,
      getByGestureTestId,
    } = require('react-native-gesture-handler/jest-utils');
    const spot = user.spotOf('Kite');
    await user.does(() =>
      fireGestureHandler(getByGestureTestId('map-pan'), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX: 50 },
      ]),
    );
    expect(user.spotOf('Kite')[0]).toBe(spot[0] + 50);
    await user.tap('Kite');
    expect(user.spotOf('Kite')).toEqual(spot);
  });

  test('"Locate me" without permission keeps the view, and speaks of nothing else', async () => {
    phone.answers.location = 'denied';
    const user = await openMap(bearing('Kite', '90'));
    await user.tap('Zoom out');
    const spot = user.spotOf('Kite');
    await user.tap('Locate me');
    user.sees('Location permission denied', 'Open settings');
    user.misses(/compass|azimuth|pin/);
    expect(user.spotOf('Kite')).toEqual(spot);
    await user.tap('Show all');
    user.misses('Location permission denied');
  });

  test('"Locate me" moves it once, and not again when the GPS restarts', async () => {
    const user = await openMap(quick('Wren', projectTarget(BERN, 0, 60)));
    await user.tap('Locate me');
    user.sees('Searching for GPS');
    await user.standAt(BERN.lat, BERN.lon);
    await user.tap('Zoom out');
    const spot = user.spotOf('Wren');
    await user.tap('Statistics', 'Map');
    await user.standAt(BERN.lat, BERN.lon + 0.001);
    expect(user.spotOf('Wren')).toEqual(spot);
  });
});

test('two bearings from one hide have their lines and names, and the hide lists both', async () => {
  const user = await openMap(bearing('Kite', '90'), bearing('Owl', '98'));
  const hidden = { includeHiddenElements: true };
  const map = require('expo-router/testing-library').within(user.screen.getByTestId('map'));
  expect(map.getByTestId('map-measure', hidden).props.d.match(/M/g)).toHaveLength(2);
  expect(map.getAllByText(/^(Kite|Owl)$/, hidden)).toHaveLength(2);
  await user.tap('Observer of 2 observations');
  user.sees('2 observations from here');
  await user.tap(/^Owl, /);
  user.sees('Find again');
});

test('a row gives the distance, direction and ±, and each bearing has its line', async () => {
  const south = { at: projectTarget(projectTarget(BERN, 90, 500), 180, 400), azimuth: '0' };
  const user = await openMap(
    aRecord({ subject: 'Owl' }, { distance: '', more: [south] }),
    aRecord({ subject: 'Kite' }, { at: FAR, azimuth: '310', distance: '450' }),
    quick('Wren', projectTarget(FAR, 90, 900)),
  );
  expect(user.count('Observer of Owl')).toBe(2);
  await user.tap('Observations');
  user.sees(/^450 m at 310\.0° · ± \d+ m$/, /^500 m at 90\.0° · ± \d\d m$/);
  expect(user.count(/^Wren, Quick, .* items$/)).toBe(1);
});

test('a name selects its target, and a tap on the ground right after does not undo that', async () => {
  const user = await openMap(bearing('Kite', '90'));
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  const map = require('expo-router/testing-library').within(user.screen.getByTestId('map'));
  const tapGround = () =>
    user.does(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ x: 9, y: 9 }]));
  await user.does(() =>
    user.fireEvent.press(map.getByText('Kite', { includeHiddenElements: true })),
  );
  await tapGround();
  expect(user.count(/^Kite, /)).toBe(1);
  await user.wait(600);
  await tapGround();
  expect(user.count(/^Kite, /)).toBe(0);
});

describe('a large log', () => {
  const SIZE = { width: 328, height: 490 };
  const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

  async function withLog(records) {
    const app = await launchJobs();
    for (const record of records) await app.writeRecord(record);
    const { readMapScene } = require('@/jobs/mapScene');
    return {
      overview: await require('@/data/repositories/mapRecords').readOverview(ANY_DATE),
      sceneAt: (camera, more) =>
        readMapScene({
          range: ANY_DATE,
          view: { ...camera, ...SIZE },
          few: null,
          selectedId: '',
          ...more,
        }),
    };
  }

  test('200 records in view have their lines, also if only their hide is; among 201 only the selected one', async () => {
    const fan = many(200, (deg) => aRecord({}, { azimuth: String(deg) }));
    const { sceneAt } = await withLog([
      ...fan,
      aRecord({ observedAt: '2020-01-06T09:00:00+01:00' }),
      ...many(5, () => aRecord({}, { at: { lat: 47.5, lon: 8.5 } })),
    ]);
    for (const zoom of [13, 18]) {
      const thisYear = await sceneAt({ ...BERN, zoom }, { range: { from: '2027-01-01', to: '' } });
      expect(thisYear.lines).toHaveLength(200);
      expect(thisYear.markers[0].name).toBe('Observer of 200 observations');
    }
    const { lines, markers } = await sceneAt({ ...BERN, zoom: 13 }, { selectedId: fan[6].id });
    expect([lines.length, markers.at(-1).isSelected]).toEqual([1, true]);
    const grouped = markers.flatMap(({ kind, seqs }) => (kind === 'cluster' ? seqs : []));
    expect([grouped.length, grouped.includes(7)]).toEqual([200, false]);
  });

  test('a callout that shrinks the map costs one reading, by a tap and by "Show on map"', async () => {
    const user = await openMap(...many(201, () => quick('Wren', FAR)), quick('Owl'));
    async function readingsOn(name, height) {
      phone.mapSize = { width: 360, height };
      phone.operations.length = 0;
      await user.tap(name);
      return phone.operations.filter((sql) => /UNION ALL/.test(sql)).length;
    }
    expect(await readingsOn('Owl', 290)).toBe(1);
    await readingsOn('Close', 400);
    await user.tap('Observations', /^Owl, /);
    expect(await readingsOn('Show on map', 290)).toBe(1);
    expect([user.count('Owl'), user.count(/^Owl, /)]).toEqual([1, 1]);

    await user.tap(/^Owl, /, 'Show on map');
    expect(user.count('Owl')).toBe(1);
  });

  test('it is framed across the antimeridian, and records at one spot are listed', async () => {
    const { overview, sceneAt } = await withLog([
      ...many(210, () => quick('Petrel', { lat: -17, lon: 179.5 })),
      quick('Noddy', { lat: -16, lon: -179.5 }),
    ]);
    const view = { ...fitted(overview.extent, SIZE), ...SIZE };
    expect([overview.count, view.zoom > 7]).toEqual([211, true]);
    const { markers } = await sceneAt(view);
    expect(markers.map(({ name }) => name)).toEqual(['210 observations', 'Noddy']);
    expect(closerView(markers[0], view)).toBeNull();
  });
});

describe('filters', () => {
  test('the chip shows the dates, and a callout goes when its record leaves them', async () => {
    const wren = quick('Wren');
    const user = await openMap(wren, quick('Robin', FAR, '2027-01-02T08:00:00+01:00'));
    await user.tap('Dates');
    await user.pick('From', '2027-01-04T12:00');
    await user.tap('Apply', 'Wren');
    user.sees('From 4 Jan 2027', '1 observation');
    expect(user.count(/^Wren, /)).toBe(1);

    await user.store({ ...wren, observedAt: '2027-01-01T08:00:00+01:00' });
    expect(user.count(/^Wren/)).toBe(0);
    user.sees('No observations in these dates');
    await user.tap('From 4 Jan 2027', 'All dates');
    expect([user.count('Wren'), user.count(/^Wren, /)]).toEqual([1, 0]);
  });

  test('the list counts its matches, and "Delete all data" clears every filter and the camera', async () => {
    const user = await openMap(...Array.from({ length: 45 }, () => quick('Wren')), quick('Owl'));
    await user.tap('Zoom in', 'Dates');
    await user.pick('To', '2027-01-05T12:00');
    await user.tap('Apply', 'Observations');
    await user.fill({ Search: 'wren' });
    user.sees('45 matches');
    await user.tap('Bearing');
    user.sees('0 matches');

    await user.tap(
      'Capture',
      'Settings',
      'Delete all data',
      'Continue',
      'Delete everything',
      'Back',
    );
    await user.store(quick('Robin', FAR, '2027-01-06T08:00:00+01:00'));
    await user.tap('Observations');
    user.sees('Robin', 'Newest first');
    await user.tap('Map');
    await user.wait();
    expect(user.count('Robin')).toBe(1);
  });
});

describe('Google’s map', () => {
  beforeEach(() => {
    phone.hasMapKey = true;
  });

  test('it shows terrain, and remembers the switch to satellite', async () => {
    const user = await openMap();
    expect(user.google()).toMatchObject({ mapType: 'terrain', scheme: 'light' });
    await user.tap('Satellite');
    expect(user.google()).toMatchObject({ mapType: 'satellite', scheme: 'dark' });
    const later = await openMap();
    expect(later.google().mapType).toBe('satellite');
    await later.tap('Terrain');
    expect(later.google().mapType).toBe('terrain');
  });

  test('only a gesture makes its camera the user’s', async () => {
    const user = await openMap(quick('Wren'));
    const latitude = () => user.google().camera.center.latitude;
    await user.store(quick('Robin', FAR));
    expect(latitude()).toBeCloseTo((BERN.lat + FAR.lat) / 2, 5);
    await user.does(() => user.google().dragTo({ latitude: 47.1, longitude: 7.5 }));
    await user.store(quick('Dipper', projectTarget(BERN, 180, 5000)));
    expect(latitude()).toBeCloseTo(47.1, 5);
  });

  test('it keeps no ghost of a marker or line that has gone', async () => {
    const user = await openMap(bearing('Kite', '90'));
    await user.store(bearing('Owl', '180'));
    await user.tap('Kite', 'Owl', 'Dates');
    expect(user.drawn('line')).toHaveLength(2);
    await user.pick('To', '2027-01-01T12:00');
    await user.tap('Apply');
    await user.wait();
    expect([...user.google().drawn]).toEqual([]);
  });

  test('a record’s observers carry their numbers', async () => {
    const more = [{ at: projectTarget(BERN, 135, 700), azimuth: '0' }];
    const user = await openMap(aRecord({ subject: 'Owl' }, { distance: '', more }));
    await user.tap('Owl', /^Owl, /);
    await user.wait();
    require('expo-router/testing-library').within(user.field('Observer 2')).getByText('2');
  });

  test('the wedge moves with the target', async () => {
    const user = await openMap();
    await user.tap('Capture');
    await user.toBearingStep(undefined, '0');
    await user.tap('Method: Estimate', 'On the map');
    for (const latitude of [46.95, 46.956]) {
      const coordinate = { latitude, longitude: BERN.lon };
      await user.does(() => user.google().onPress({ nativeEvent: { coordinate } }));
    }
    const corners = user.drawn('area')[0].get('coordinates');
    expect(Math.max(...corners.map(({ latitude }) => latitude))).toBeGreaterThan(46.956);
  });
});
