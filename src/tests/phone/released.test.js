import fs from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { flatten } from '@/domain/bearing/flat';
import { recordJson } from '@/domain/export/exportFiles';
import { NO_FILTER } from '@/domain/observation/observation.types';

import { launchApp } from '../support/app';
import { launchJobs } from '../support/jobs';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { restore } from '../support/transfer';

const fixture = (name) => fs.readFileSync(path.join(__dirname, '../fixtures', name));
const allRecords = async (app) => app.readRecords(await app.readIds(NO_FILTER));

function install(name) {
  phone.database?.close();
  phone.database = new globalThis.SQL.Database(new Uint8Array(fixture(name)));
}

/** Puts the file of the released draft's photo in its place. */
function installWithDraft() {
  install('release-0.1.0-draft.db');
  const [{ fileUri }] = rowsOf('SELECT fileUri FROM pendingDeletions');
  fs.mkdirSync(path.join(phone.home, 'documents/media'));
  fs.writeFileSync(path.join(phone.home, 'documents', fileUri), 'a photo');
  return `documents/${fileUri}`;
}

const expected = JSON.parse(fixture('release-0.1.0.json'));

function expectReleased(records) {
  expect(records).toHaveLength(expected.records.length);
  for (const [index, { bearing, ...observation }] of expected.records.entries()) {
    const { secondStation, ...lead } = bearing ?? {};
    expect(records[index]).toMatchObject(observation);
    expect(records[index].bearings.map(flatten)).toMatchObject(
      [bearing && { ...lead, takenAt: observation.observedAt }, secondStation].filter(Boolean),
    );
  }
}

describe('the database of release 0.1.0', () => {
  test('keeps every target and reading to the digit, and its settings', async () => {
    install('release-0.1.0.db');
    const records = await allRecords(await launchJobs());
    expectReleased(records);
    expect(records[0]).toMatchObject({ subject: 'Eagle Owl', uncertaintyRadiusM: 39.8 });
    expect(require('@/store/settingsStore').useSettings.getState()).toMatchObject(
      expected.settings,
    );
    expect(rowsOf('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('is found by the new search, and an edit of a cross bearing’s notes moves nothing', async () => {
    install('release-0.1.0.db');
    const user = await launchApp();
    const readings = () => [
      rowsOf('SELECT * FROM bearings ORDER BY id'),
      rowsOf('SELECT targetLat, targetLon, uncertaintyRadiusM FROM observations'),
    ];
    const before = readings();
    await user.tap('Observations');
    await user.fill({ Search: 'maeusebussard' });
    user.sees('Mäusebussard');
    await user.fill({ Search: '' });
    await user.tap(/^Eagle Owl, /, 'Edit');
    await user.fill({ Notes: 'Two young' });
    await user.tap('Save');
    user.sees('Two young', '379.5 m', '± 40 m', 'Bearing 2');
    expect(readings()).toEqual(before);
  });

  test('resumes its draft at the step where it was left', async () => {
    install('release-0.1.0.db');
    const user = await launchApp();
    await user.tap(/^Unnamed, .* 123.4° true$/, 'Add a distance');
    expect(user.field('Azimuth').props.value).toBe('123.4');
    await user.tap('200 m', 'Next');
    user.sees(/^Typed as true · ± 2°/, '46.948000, 7.447400');
  });

  test('resumes a cross bearing with a photo, at the target that the release showed', async () => {
    const file = installWithDraft();
    const user = await launchApp();
    await user.tap(/^Tawny Owl, /, 'Resume', 'Save');
    user.sees('177 m', 'Calling from the larches', /^Typed as 291.6° magnetic/);
    expect([user.count('Photo 1'), filesOn()]).toEqual([1, [file]]);
  });

  test.each([
    ['fails', false],
    ['halts', true],
  ])(
    'opens whole at the next launch, whichever operation of the migration %s',
    async (_, halts) => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      install('release-0.1.0.db');
      await launchJobs();
      const operations = phone.operations.indexOf('COMMIT') + 2;
      expect(operations).toBeGreaterThan(10);
      for (let at = 0; at < operations; at++) {
        install('release-0.1.0.db');
        phone.operations = [];
        await expect(launchJobs({ at, halts })).rejects.toThrow();
        const app = await launchJobs();
        expectReleased(await allRecords(app));
        expect(app.allDrafts()).toMatchObject([{ id: expected.draft.id }]);
      }
    },
  );
});

describe('release 0.2.0', () => {
  const zip = new Uint8Array(fixture('release-0.2.0.zip'));
  const exported = JSON.parse(strFromU8(unzipSync(zip)['observations.json']));
  const asExported = async (app) =>
    (await allRecords(app)).map((record) => JSON.parse(recordJson(record, new Set())));

  test('its database opens whole, with its open bearings and settings', async () => {
    install('release-0.2.0.db');
    const app = await launchJobs();
    expect(await asExported(app)).toMatchObject(exported);
    expect(exported.map((record) => record.moreBearings.length).sort()).toEqual([
      0, 0, 0, 0, 0, 1, 2,
    ]);
    expect(
      app
        .allDrafts()
        .map((draft) => [draft.form.subject, draft.media.length])
        .sort(),
    ).toEqual([
      ['', 0],
      ['Dipper', 1],
      ['Wallcreeper', 0],
    ]);
    expect(require('@/store/settingsStore').useSettings.getState().coordDisplay).toBe('lv95');
  });

  test('its export restores whole', async () => {
    const app = await launchJobs();
    expect((await restore(zip)).tally).toMatchObject({ new: 7, refused: [], missing: [] });
    expect(await asExported(app)).toMatchObject(exported);
    expect(filesOn()).toHaveLength(4);
  });
});

test.each([
  ['cut off', 'substr(json, 1, length(json) - 9)'],
  ['of another shape', `replace(json, '"first"', '"primary"')`],
  ['with a bad value', `replace(json, '"lat":46.948', '"lat":"north"')`],
])('a draft that is %s is set aside with its photo, and the records open', async (_, spoilt) => {
  const file = installWithDraft();
  phone.database.exec(`UPDATE draft SET json = ${spoilt}`);
  const user = await launchApp();
  user.sees('1 unfinished observation could not be read');
  await user.tap('OK', 'Observations');
  user.sees('Red Kite');
  (await launchApp()).misses(/could not be read/);
  expect([rowsOf('SELECT isSetAside FROM drafts'), filesOn()]).toEqual([
    [{ isSetAside: 1 }],
    [file],
  ]);
});
