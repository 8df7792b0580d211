import fs from 'node:fs';
import path from 'node:path';

import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { NO_FILTER } from '@/domain/observation/observation.types';

import { launchApp } from '../support/app';
import { aRecord } from '../support/factories';
import { filesOn } from '../support/phone';
import { exportAll, freshApp, withPhotos, workFilesOn } from '../support/transfer';

const csvOf = (zip) =>
  Papa.parse(strFromU8(unzipSync(zip)['observations.csv']).trim(), { header: true }).data;

test.each([
  ['short records', {}, []],
  ['long notes', { notes: 'Ruft aus den Lärchen. '.repeat(220) }, []],
  ['small photos', {}, [10, 10, 10]],
])('the estimate for %s is near the size of the files', async (_, values, sizes) => {
  const app = await freshApp(Array.from({ length: 40 }, () => withPhotos('Kite', sizes, values)));
  const estimate = await app.estimateExport(await app.readIds(NO_FILTER));
  const files = Object.values(unzipSync(await exportAll(app)));
  const ratio = estimate / files.reduce((sum, bytes) => sum + bytes.length, 0);
  expect(ratio).toBeGreaterThan(0.95);
  expect(ratio).toBeLessThan(1.4);
});

test('the CSV counts only the files that are in the ZIP, and a video gets its ending', async () => {
  const record = withPhotos('Kite', [9, 9]);
  const [lost, film] = record.media;
  Object.assign(film, { kind: 'video', mimeType: 'video/x-matroska', fileUri: 'media/film.bin' });
  const app = await freshApp([record]);
  fs.rmSync(path.join(phone.home, 'documents', lost.fileUri));
  const zip = await exportAll(app);
  const name = `media/${record.id}/${film.id}.mkv`;
  expect(csvOf(zip)).toMatchObject([{ mediaCount: '1', mediaFiles: name }]);
  expect(unzipSync(zip)[name]).toEqual(film.bytes);
});

test('every bearing is in the JSON and in bearings.csv, and the manifest names the version', async () => {
  const more = [{ at: { lat: 46.94, lon: 7.46 }, azimuth: '5' }];
  const record = aRecord({}, { more });
  const entries = unzipSync(
    await exportAll(await freshApp([record, aRecord({}, { type: 'quick' })])),
  );
  const read = (name) => strFromU8(entries[name]).trim();
  expect(JSON.parse(read('manifest.json'))).toEqual({ version: 2, records: 2 });
  expect(JSON.parse(read('observations.json'))).toMatchObject([
    { bearing: null, moreBearings: [] },
    { bearing: { azimuthDeg: 90 }, moreBearings: [{ azimuthDeg: 5, distanceM: null }] },
  ]);
  expect(Papa.parse(read('bearings.csv'), { header: true }).data).toMatchObject([
    { observationId: record.id, number: '1', azimuthDeg: '90' },
    { observationId: record.id, number: '2', azimuthDeg: '5' },
  ]);
});

test('only the latest export is kept, and none once a record is deleted', async () => {
  const app = await freshApp([withPhotos('Dipper', [9]), withPhotos('Wren', [9])]);
  await exportAll(app);
  await exportAll(app);
  expect(workFilesOn()).toHaveLength(1);
  await app.deleteRecord((await app.readRecords(await app.readIds(NO_FILTER)))[0]);
  expect(workFilesOn()).toEqual([]);
});

test('the GPX of several batches has all waypoints before the first line, alone as in the ZIP', async () => {
  const app = await freshApp(Array.from({ length: 260 }, (_, n) => withPhotos(`Möwe ${n}`)));
  const text = strFromU8(unzipSync(await exportAll(app))['observations.gpx']);
  expect(strFromU8(await exportAll(app, 'gpx'))).toBe(text);
  expect(workFilesOn()).toEqual([expect.stringMatching(/observations-20270106-0930\.gpx$/)]);
  expect(gpx(new DOMParser().parseFromString(text, 'text/xml')).features).toHaveLength(520);
  expect(text.lastIndexOf('<wpt ')).toBeLessThan(text.indexOf('<trk>'));
});

describe('while the ZIP library is at work', () => {
  async function duringZip() {
    await freshApp([withPhotos('Kite', Array(30).fill(9))]);
    const user = await launchApp('/settings');
    phone.zipFileMs = 1000;
    await user.tap('Export all', 'Create ZIP');
    await user.wait(8000);
    return user;
  }

  test('Cancel stops it at the next file', async () => {
    const user = await duringZip();
    await user.tap('Cancel');
    await user.wait(1000);
    expect([user.count('Create ZIP'), workFilesOn(), phone.shared]).toEqual([1, [], []]);
    await user.tap('Back');
    user.sees('Never');
  });

  test('a capture is saved without waiting for it', async () => {
    const user = await duringZip();
    // One long video, which nothing can interrupt.
    phone.zipFileMs = 60_000;
    await user.wait(1000);
    await user.tap('Back', 'Back');
    await user.startQuick();
    await user.save('Kestrel');
    user.sees('Find again');
    await user.wait(60_000);
    expect(filesOn()).toHaveLength(30);
  });
});

test('“Select all” under a search adds to what is ticked, and Export counts the open bearings', async () => {
  await freshApp(['Kite', 'Wren', 'Wren'].map((subject) => withPhotos(subject)));
  const before = await launchApp();
  await before.toBearingStep();
  const user = await launchApp('/observations');
  await user.tap('Select', /^Kite, /);
  await user.fill({ Search: 'wren' });
  await user.wait(500);
  await user.tap('Select all');
  user.sees('3 selected');
  await user.tap('Export');
  user.sees('1 open bearing is not included');
  await user.tap('Share GPX');
  expect(phone.shared[0].pathname).toMatch(/\.gpx$/);
});
