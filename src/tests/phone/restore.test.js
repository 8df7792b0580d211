import fs from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { launchApp } from '../support/app';
import { aRecord } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { anyRecord } from '../support/logbooks';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import {
  altered,
  exportAll,
  freshApp,
  logbookOf,
  preview,
  restore,
  restoreState,
  store,
  withPhotos,
  workFilesOn,
} from '../support/transfer';

const fixture = (name) => fs.readFileSync(path.join(__dirname, '../fixtures', name));
const LATER = '2027-02-01T00:00:00.000Z';
const contentsOf = (zip) =>
  Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, Buffer.from(bytes).toString('hex')]);
const subjectsOf = async (app) => (await logbookOf(app)).map((record) => record.subject);

/** The ZIP of a logbook, what it held, and the app on a new phone. */
async function moved(records = [withPhotos('Dipper', [300, 400]), withPhotos('Wren', [500])]) {
  const old = await freshApp(records);
  const [logbook, zip] = [await logbookOf(old), await exportAll(old)];
  return { records, logbook, zip, app: await freshApp() };
}

test('any logbook comes back equal in an empty app, and a second run changes nothing', async () => {
  const property = fc.asyncProperty(fc.array(anyRecord, { minLength: 1 }), async (records) => {
    const { logbook, zip, app } = await moved(records);
    const { stage, tally } = await restore(zip);
    expect([stage, tally.refused, tally.missing]).toEqual(['done', [], []]);
    expect(await logbookOf(app)).toEqual(logbook);

    const [files, rows] = [filesOn(), rowsOf('SELECT total_changes()')];
    expect((await restore(zip)).tally).toMatchObject({ new: 0, present: records.length });
    expect([filesOn(), rowsOf('SELECT total_changes()')]).toEqual([files, rows]);
    expect(workFilesOn()).toEqual([]);
    expect(contentsOf(await exportAll(app))).toEqual(contentsOf(zip));
  });
  await fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });
});

test('a logbook of several batches comes back in its order', async () => {
  const notes = 'Calling from the larches. '.repeat(100);
  const { logbook, zip, app } = await moved(
    Array.from({ length: 300 }, (_, n) => withPhotos(`Möwe ${n}`, n % 12 ? [] : [9], { notes })),
  );
  await restore(zip);
  expect(await logbookOf(app)).toEqual(logbook);
});

test('what the bearing steps save comes back', async () => {
  const more = [{ at: { lat: 46.94, lon: 7.46 }, azimuth: '5' }];
  const { logbook, zip, app } = await moved([
    aRecord({}, { distance: '', more }),
    aRecord({}, { north: 'magnetic', azimuth: '359.95', errorDeg: 90, distance: '50000' }),
    aRecord({}, { type: 'quick' }),
  ]);
  await restore(zip);
  expect(await logbookOf(app)).toEqual(logbook);
  expect(logbook.at(-1).bearings[0].distance.source).toBe('cross');
});

describe('an export of release 0.1.0', () => {
  const zip = new Uint8Array(fixture('release-0.1.0.zip'));

  test('restores whole', async () => {
    const app = await freshApp();
    expect((await restore(zip)).tally).toMatchObject({ refused: [], missing: [] });
    const [before, after] = [unzipSync(zip), unzipSync(await exportAll(app))];
    const [old, now] = [before, after].map((all) =>
      JSON.parse(strFromU8(all['observations.json'])),
    );
    expect(now).toMatchObject(
      old.map(({ bearing, ...record }) => {
        const { secondStation, ...first } = bearing ?? {};
        return {
          ...record,
          bearing: bearing && first,
          moreBearings: [secondStation].filter(Boolean),
        };
      }),
    );
    const files = old.flatMap((record) => record.media.map((item) => item.fileUri));
    expect(files.map((name) => after[name])).toEqual(files.map((name) => before[name]));
    expect([files.length, old.some((record) => record.bearing?.secondStation)]).toEqual([4, true]);
  });

  test('gives the records that its database gives', async () => {
    const { records } = JSON.parse(fixture('release-0.1.0.json'));
    const app = await freshApp();
    await restore(zipSync({ 'observations.json': strToU8(JSON.stringify(records)) }));
    const restored = await logbookOf(app);
    phone.database = new globalThis.SQL.Database(fixture('release-0.1.0.db'));
    expect(restored).toEqual(await logbookOf(await launchJobs()));
  });

  test('keeps a record whose subject that release had cut to nothing', async () => {
    const app = await freshApp();
    await restore(altered(zip, ([record]) => (record.subject = '')));
    expect((await subjectsOf(app))[0]).toBe('Unnamed');
  });
});

describe('merging', () => {
  test('the later version of each record wins, and nothing is deleted', async () => {
    const [same, newer, older] = ['Same', 'Newer', 'Older'].map((name) => withPhotos(name, [9]));
    const [theirPhoto, myPhoto] = withPhotos('', [20, 30], { id: newer.id }).media;
    const edited = { ...newer, count: 7, updatedAt: LATER, media: [theirPhoto, ...newer.media] };
    const { zip, app } = await moved([same, edited, older, withPhotos('New')]);
    await store(app, [
      same,
      { ...newer, media: [...newer.media, myPhoto] },
      { ...older, count: 3, updatedAt: LATER, media: [] },
      withPhotos('Mine'),
    ]);
    const before = await logbookOf(app);

    expect((await preview(zip)).tally).toMatchObject({ new: 1, newer: 1, present: 2 });
    expect(await logbookOf(app)).toEqual(before);
    await restore(zip);
    const outline = ({ subject, count, media }) => [
      subject,
      count,
      media.map((item) => item.content.length / 2),
    ];
    expect((await logbookOf(app)).map(outline)).toEqual([
      ['New', 1, []],
      ['Mine', 1, []],
      ['Older', 3, []],
      ['Newer', 7, [20, 9, 30]],
      ['Same', 1, [9]],
    ]);
    expect(filesOn()).toHaveLength(4);
  });

  test('a record that is being edited, or was changed after the preview, is left alone', async () => {
    const records = [withPhotos('Dipper'), withPhotos('Wren'), withPhotos('Kite')];
    const { zip, app } = await moved(
      records.map((one) => ({ ...one, count: 2, updatedAt: LATER })),
    );
    await store(app, records);
    app.dispatch(app.startEdit(records[0]), { type: 'fillForm', change: { notes: 'Singing' } });
    // An edit that was only looked at is no obstacle.
    app.startEdit(records[2]);
    const { drafts } = app.useDraftStore.getState();
    expect((await preview(zip)).tally.newer).toBe(2);
    await store(app, [{ ...records[1], count: 5, updatedAt: '2027-03-01T00:00:00.000Z' }]);
    await require('@/jobs/restore').confirmRestore();

    expect(restoreState().tally.refused).toEqual([
      expect.stringMatching(/^Dipper, .*being edited/),
      expect.stringMatching(/^Wren, .*changed here/),
    ]);
    expect((await logbookOf(app)).map((record) => record.count)).toEqual([2, 5, 1]);
    expect(app.useDraftStore.getState().drafts).toEqual(drafts);
  });

  test('a record cannot take the bearing or the photo of another', async () => {
    const mine = withPhotos('Mine', [9]);
    const { zip, app } = await moved(['A', 'B', 'C', 'D'].map((name) => withPhotos(name, [9])));
    await store(app, [mine]);
    const [before] = await logbookOf(app);
    const { tally } = await restore(
      altered(zip, (records) => {
        const [d, c, b, a] = records;
        a.media[0].id = mine.media[0].id;
        b.bearingId = b.bearing.id = mine.bearingId;
        c.media[0].id = d.media[0].id;
        records.push({ ...d, subject: 'D again' });
      }),
    );
    expect(tally.refused.map((line) => line.split(',')[0])).toEqual(['C', 'B', 'A', 'D again']);
    expect(await logbookOf(app)).toEqual([expect.objectContaining({ subject: 'D' }), before]);
  });
});

test.each(
  Object.entries({
    'a top folder and macOS’s shadow files': (entries) => ({
      ...renamed(entries, (name) => `Vögel 100%/${name}`),
      '__MACOSX/Vögel 100%/observations.json': strToU8('shadow'),
      'Vögel 100%/.DS_Store': strToU8('x'),
    }),
    'Windows’s backslashes': (entries) =>
      renamed(entries, (name) => `export/${name}`.replaceAll('/', '\\')),
    'names that start with a dot folder': (entries) => renamed(entries, (name) => `./${name}`),
    'a name that points outside': (entries) => ({ ...entries, '../../x': strToU8('x') }),
    'JSON reformatted, with a byte-order mark': (entries) => {
      const pretty = (name) => JSON.stringify(JSON.parse(strFromU8(entries[name])), null, 4);
      const saved = (name) => [name, strToU8(`\ufeff${pretty(name).replaceAll('\n', '\r\n')}`)];
      return {
        ...entries,
        ...Object.fromEntries(['observations.json', 'manifest.json'].map(saved)),
      };
    },
  }),
)('zipped again with %s, it gives the same', async (_, rezip) => {
  const { logbook, zip, app } = await moved();
  await restore(zipSync(rezip(unzipSync(zip))));
  expect(await logbookOf(app)).toEqual(logbook);
  expect(workFilesOn()).toEqual([]);
});

function renamed(entries, rename) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
}

describe('what is wrong in an archive', () => {
  test('each bad record is named, and the rest is restored', async () => {
    const faults = {
      count: (record) => (record.count = 10_000),
      id: (record) => (record.id = '../../databases'),
      subject: (record) => (record.subject = ' '),
      notes: (record) => (record.notes = 'n'.repeat(5001)),
      behaviour: (record) => (record.behaviour = 'a\0b'),
      observedAt: (record) => (record.observedAt = '2026-02-30T08:00:00+01:00'),
      targetLat: (record) => (record.targetLat = '46.9'),
      type: (record) => (record.type = 'quick'),
      bearingId: (record) => (record.bearingId = null),
      'bearing.azimuthDeg': (record) => (record.bearing.azimuthDeg = 360),
      'bearing.distanceM': (record) => (record.bearing.distanceM = 50_001),
      moreBearings: (record) => (record.moreBearings = Array(20).fill(record.bearing)),
      'media.0.id': (record) => (record.media[0].id = '../x'),
    };
    const fields = Object.keys(faults);
    const { zip, app } = await moved(['Good', ...fields].map(() => withPhotos('Kite', [9])));
    const { tally } = await restore(
      altered(zip, (records) => {
        fields.forEach((field, index) => faults[field](records[index]));
        records.push(null);
      }),
    );
    expect(tally.refused).toEqual([
      ...fields.map((field) => expect.stringContaining(`: “${field}” is not valid`)),
      'No. 15: it is not an observation',
    ]);
    expect(tally.refused[0]).toMatch(/^Kite \(no\. 1\)/);
    expect([await subjectsOf(app), filesOn().length]).toEqual([['Kite'], 1]);
  });

  test('a missing or damaged file is named, and a sound ZIP brings it later', async () => {
    const { records, logbook, zip, app } = await moved();
    const [gone, broken] = records[0].media;
    const holed = Buffer.from(
      altered(zip, (_, entries) => delete entries[`media/${gone.observationId}/${gone.id}.jpg`]),
    );
    holed[holed.indexOf(broken.bytes)] ^= 1;
    expect((await restore(new Uint8Array(holed))).tally).toMatchObject({
      new: 2,
      missing: [
        'Photo of Dipper, 6 Jan 2027, 09:00',
        'Photo of Dipper, 6 Jan 2027, 09:00 (damaged)',
      ],
    });
    expect(filesOn()).toHaveLength(1);
    expect((await restore(zip)).tally).toMatchObject({ new: 0, regained: 2 });
    expect(await logbookOf(app)).toEqual(logbook);
  });

  test('files get names of the app’s own', async () => {
    const { zip } = await moved([withPhotos('Kite', [9])]);
    await restore(
      altered(zip, ([{ media }], entries) => {
        entries['observations.db'] = entries[media[0].fileUri];
        Object.assign(media[0], { fileUri: 'observations.db', fileName: '../observations.db' });
      }),
    );
    expect(filesOn()).toEqual([expect.stringMatching(/^documents\/media\/[\da-f-]{36}\.jpg$/)]);
  });

  const withEntry = (name, text) => (zip) =>
    altered(zip, (_, entries) => (entries[name] = strToU8(text)));
  test.each([
    ['not a ZIP file', () => strToU8('subject,count\r\nKite,1\r\n'.repeat(9))],
    ['cut off', (zip) => zip.slice(0, -200)],
    ['not an export of this app', () => zipSync({ 'letter.txt': strToU8('Hello') })],
    ['several exports', withEntry('2026/observations.json', '[]')],
    ['newer version', withEntry('manifest.json', '{"version":3}')],
    ['manifest.json is damaged', withEntry('manifest.json', '{"vers')],
    ["over 100'000", withEntry('manifest.json', '{"version":2,"records":100001}')],
    ["over 100'000", withEntry('observations.json', `[${'0,'.repeat(100_000)}0]`)],
    ['not a list', withEntry('observations.json', '{"records":[]}')],
    ['not valid JSON', withEntry('observations.json', '[{"id":1}')],
    ['several megabytes', withEntry('observations.json', `["${'x'.repeat(5e6)}"]`)],
    ['not enough free space', (zip) => (phone.freeBytes = 600) && zip],
  ])('“%s” refuses it, and nothing is left behind', async (cause, spoil) => {
    const { zip, app } = await moved();
    expect(await restore(spoil(zip))).toEqual({
      stage: 'refused',
      error: expect.stringContaining(cause),
    });
    expect([await logbookOf(app), filesOn()]).toEqual([[], []]);
  });

  test('media that would not fit is refused before any is unpacked', async () => {
    const large = withPhotos('Kite', [200_000]);
    large.media[0].bytes.fill(0);
    const { zip } = await moved([large]);
    Object.assign(phone, { freeBytes: 100_000, operations: [] });
    expect((await preview(zip)).error).toMatch(/needs 20\d kB, and 100 kB is free/);
    expect(phone.operations.filter((name) => name.startsWith('unzip media'))).toEqual([]);
  });
});

test.each([
  ['fails', false],
  ['halts', true],
])(
  'whichever operation %s, each record is whole or as before, and a second run completes it',
  async (_, halts) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const mine = withPhotos('Wren', [9]);
    const added = withPhotos('', [20], { id: mine.id }).media;
    const edited = { ...mine, count: 2, updatedAt: LATER, media: [...mine.media, ...added] };
    const { logbook, zip } = await moved([edited, withPhotos('Dipper', [30, 40])]);
    const before = await logbookOf(await freshApp([mine]));

    for (let at = 0, total = Infinity; at < total; at++) {
      await freshApp([mine]);
      Object.assign(phone, { operations: [], fault: { at, halts } });
      await restore(zip);
      if (phone.operations.length <= at) total = at;

      const app = await launchJobs();
      const records = await logbookOf(app);
      for (const record of records) expect([...before, ...logbook]).toContainEqual(record);
      expect(records.map((record) => record.id)).toContain(mine.id);
      expect(rowsOf('SELECT * FROM pendingDeletions')).toEqual([]);
      const inbox = filesOn().filter((name) => name.startsWith('tmp/'));
      expect(filesOn()).toHaveLength(
        records.flatMap((record) => record.media).length + inbox.length,
      );
      await restore(zip);
      expect(await logbookOf(app)).toEqual(logbook);
      expect(total).toBeGreaterThan(25);
    }
    warn.mockRestore();
  },
);

describe('on screen', () => {
  test('“Export all” leads to a ZIP that “Restore from ZIP” brings to a new phone', async () => {
    await freshApp([withPhotos('Dipper', [300]), withPhotos('Wren')]);
    const old = await launchApp('/settings');
    old.sees('Never');
    await old.tap('Export all');
    old.sees('2 observations');
    await old.tap('Create ZIP', 'Back');
    old.misses('Never');

    await freshApp();
    const user = await launchApp('/settings');
    await user.tap('Export all');
    user.sees('There are no saved observations to export yet.');
    await user.tap('Restore from ZIP');
    user.sees('Never');
    phone.nextFile = strToU8('A letter');
    await user.tap('Restore from ZIP');
    user.sees('Nothing was restored', /not a ZIP file/);
    phone.nextFile = phone.shared.at(-1).bytes;
    await user.tap('Restore from ZIP', 'Back');
    expect(filesOn()).toEqual([]);

    await user.tap('Restore from ZIP');
    user.sees('New', '2', 'Already here');
    phone.zipFileMs = 1000;
    await user.doubleTap('Restore', 'Cancel');
    await user.wait(1000);
    user.sees('2 observations restored');
    await user.tap('Open the list');
    user.sees('Dipper', 'Wren');
  });

  test('Back stops a restore and says how far it got, and "All data was deleted" is gone', async () => {
    const { zip } = await moved(['A', 'B', 'C'].map((name) => withPhotos(name, Array(16).fill(9))));
    const user = await launchApp();
    await user.tap('Settings', 'Delete all data', 'Continue', 'Delete everything');
    user.sees('All data was deleted');
    await user.does(() => require('expo-router').router.navigate('/restore'));
    await user.does(() => preview(zip));
    phone.zipFileMs = 1000;
    await user.tap('Restore');
    await user.wait(20_000);
    await user.tap('Back');
    await user.wait(1000);
    user.sees('The restore was stopped', /^1 observation restored/);
    await user.tap('Back');
    user.misses('All data was deleted');
  });

  test('Cancel keeps what has arrived, and a capture is saved while a restore runs', async () => {
    const { zip } = await moved(['A', 'B', 'C'].map((name) => withPhotos(name, Array(16).fill(9))));
    const user = await launchApp();
    await user.startQuick();
    await preview(zip);
    phone.zipFileMs = 1000;
    const { confirmRestore, cancelRestore } = require('@/jobs/restore');
    await user.wait(20_000, confirmRestore);
    await user.save('Kestrel');
    user.sees('Find again');
    expect(restoreState().stage).toBe('restoring');

    await user.wait(1000, cancelRestore);
    expect(restoreState()).toMatchObject({ stage: 'stopped', tally: { new: 1 }, error: undefined });
    expect(rowsOf('SELECT subject FROM observations ORDER BY seq').flatMap(Object.values)).toEqual([
      'A',
      'Kestrel',
    ]);
    expect(filesOn()).toHaveLength(16);
  });
});
