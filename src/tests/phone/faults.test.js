import fs from 'node:fs';
import path from 'node:path';

import { strFromU8 } from 'fflate';
import Papa from 'papaparse';

import { flatten } from '@/domain/bearing/flat';
import { NO_FILTER } from '@/domain/observation/observation.types';

import { sharedArchives } from '../support/archives';
import { aDraft, aRecord, someValues } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { photo, video } from '../support/standIns/media';

const allRecords = async (app) => app.readRecords(await app.readIds(NO_FILTER));
const runExport = async (app, controller = new AbortController(), onProgress = () => {}) =>
  app.exportRecords(await app.readIds(NO_FILTER), { signal: controller.signal, onProgress });
const exportedFiles = () => filesOn().filter((name) => name.startsWith('cache/exports'));

async function addMedia(app, draftId) {
  phone.nextPick = [photo(), video(5)];
  await app.addFromGallery(draftId);
}

function begin(app) {
  const draft = aDraft();
  app.putDraft(draft);
  return draft.id;
}

async function withTwoRecords() {
  const app = await launchJobs();
  for (const subject of ['Dipper', 'Wren']) {
    const id = begin(app);
    await addMedia(app, id);
    await app.saveDraft(id, someValues({ subject }));
  }
  await app.idle();
  return app;
}

/** What must be either as before or as after. */
const outline = (records) =>
  records.map(({ subject, bearings, media }) => [
    subject,
    bearings.map((bearing) => bearing.azimuth.deg),
    media.map((item) => item.kind),
  ]);

const JOBS = {
  async save(app) {
    const id = begin(app);
    await addMedia(app, id);
    // Media that could not be added is reported, and the user then decides.
    if (app.draftOf(id).mediaNotices.length === 0)
      await app.saveDraft(id, someValues({ subject: 'Kite' }));
  },
  async edit(app, [record]) {
    const id = app.startEdit(record);
    app.removeMedia(id, record.media[0].id);
    app.dispatch(id, { type: 'typeAzimuth', text: '10' });
    await addMedia(app, id);
    if (app.draftOf(id).mediaNotices.length === 0)
      await app.saveDraft(id, someValues({ subject: 'Kite' }));
  },
  delete: (app, [record]) => app.deleteRecord(record),
  'delete all': (app) => app.deleteAllData(),
  export: (app) => runExport(app),
};

describe.each(Object.keys(JOBS))('%s', (name) => {
  test.each([
    ['fails', false],
    ['halts', true],
  ])(
    'leaves every record whole or gone and no stray file, whichever operation %s',
    async (_, halts) => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      const before = await allRecords(await withTwoRecords());
      const database = phone.database.export();
      const files = filesOn().map((file) => [
        path.join(phone.home, file),
        fs.readFileSync(path.join(phone.home, file)),
      ]);

      async function attempt(at) {
        phone.database.close();
        phone.database = new globalThis.SQL.Database(database.slice());
        for (const folder of ['cache', 'documents/media'])
          fs.rmSync(path.join(phone.home, folder), { recursive: true, force: true });
        fs.mkdirSync(path.join(phone.home, 'documents/media'));
        for (const [file, bytes] of files) fs.writeFileSync(file, bytes);

        const app = await launchJobs();
        Object.assign(phone, { operations: [], fault: { at, halts } });
        const hasFailed = await JOBS[name](app, before).then(
          () => false,
          () => true,
        );
        await app.idle();
        if (hasFailed && !halts) expect(exportedFiles()).toEqual([]);
        const { length } = phone.operations;

        const relaunched = await launchJobs();
        for (const { id } of relaunched.allDrafts()) await relaunched.discardDraft(id);
        await relaunched.idle();
        return { operations: length, records: await allRecords(relaunched) };
      }

      const clean = await attempt(-1);
      expect(clean.operations).toBeGreaterThan(5);
      for (let at = 0; at < clean.operations; at++) {
        const { records } = await attempt(at);
        expect([outline(before), outline(clean.records)]).toContainEqual(outline(records));
        expect(rowsOf('SELECT id FROM bearings')).toHaveLength(records.length);
        expect(rowsOf('SELECT * FROM pendingDeletions')).toEqual([]);
        const media = records.flatMap((record) => record.media);
        expect(filesOn()).toEqual(media.map((item) => `documents/${item.fileUri}`).sort());
        for (const item of media)
          expect(fs.statSync(path.join(phone.home, 'documents', item.fileUri)).size).toBe(
            item.sizeBytes,
          );
      }
    },
  );
});

test('a file that resists deletion is logged, and goes at the next launch', async () => {
  const app = await withTwoRecords();
  phone.fault = { name: /^delete .*\.mp4$/ };
  await app.deleteRecord((await allRecords(app))[0]);
  expect(rowsOf('SELECT lastError FROM pendingDeletions')).toEqual([
    { lastError: 'disk I/O error' },
  ]);
  expect(filesOn()).toHaveLength(3);
  await launchJobs();
  expect(filesOn()).toHaveLength(2);
});

describe('an export', () => {
  test('is refused with too little space, before or midway, and leaves no file', async () => {
    const app = await withTwoRecords();
    phone.freeBytes = 20_000;
    await expect(runExport(app)).rejects.toThrow('not enough free space');
    Object.assign(phone, { freeBytes: null, zipTruncates: true });
    await expect(runExport(app)).rejects.toThrow('incomplete');
    expect(exportedFiles()).toEqual([]);
  });

  test.each([0, 0.4, 0.7])('cancelled at %d of the way leaves no file', async (fraction) => {
    const app = await withTwoRecords();
    const controller = new AbortController();
    expect(
      await runExport(app, controller, (done) => done >= fraction && controller.abort()),
    ).toBeNull();
    expect(exportedFiles()).toEqual([]);
  });

  test('of more records than one batch holds each once, newest first', async () => {
    const app = await launchJobs();
    const subjects = Array.from({ length: 520 }, (_, index) => `Möwe ${index}`);
    for (const subject of subjects) await app.writeRecord(aRecord({ subject }));
    await (await runExport(app)).share();

    const [zip] = sharedArchives();
    const json = JSON.parse(strFromU8(zip['observations.json']));
    const csv = Papa.parse(strFromU8(zip['observations.csv']).trim(), { header: true }).data;
    for (const rows of [json, csv])
      expect(rows.map((row) => row.subject).reverse()).toEqual(subjects);
  });

  test('never mixes with another of the same minute, and holds every stored field but no device path', async () => {
    const app = await withTwoRecords();
    await (await runExport(app)).share();
    const [first] = sharedArchives();
    await app.deleteRecord((await allRecords(app))[0]);
    // It held the deleted record.
    expect(exportedFiles()).toEqual([]);
    phone.shared = [];
    await (await runExport(app)).share();

    const [second] = sharedArchives();
    expect([Object.keys(first).length, Object.keys(second).length]).toEqual([9, 7]);
    const json = strFromU8(second['observations.json']);
    const [{ bearings, ...record }] = await allRecords(app);
    const media = record.media.map((item) => {
      const fileName = path.basename(item.fileUri);
      return { ...item, fileName, fileUri: `media/${record.id}/${fileName}`, missing: false };
    });
    expect(JSON.parse(json)).toEqual([
      { ...record, bearing: flatten(bearings[0]), moreBearings: [], media },
    ]);
    expect(json).not.toMatch(/file:|documents/);
  });
});
