import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { NO_FILTER } from '@/domain/observation/observation.types';

import { aRecord } from './factories';
import { launchJobs } from './jobs';
import { filesOn } from './phone';

const documentPath = (fileUri) => path.join(phone.home, 'documents', fileUri);

/** A record with a photo for each size. Its items carry their `bytes`. */
export function withPhotos(subject, sizes = [], values = {}) {
  const record = { ...aRecord({ subject }), ...values };
  const media = sizes.map((sizeBytes) => {
    const id = randomUUID();
    return {
      id,
      observationId: record.id,
      kind: 'photo',
      fileUri: `media/${id}.jpg`,
      mimeType: 'image/jpeg',
      durationS: null,
      sizeBytes,
      createdAt: record.createdAt,
      bytes: new Uint8Array(randomBytes(sizeBytes)),
    };
  });
  return { ...record, media };
}

export async function store(app, records) {
  fs.mkdirSync(documentPath('media'), { recursive: true });
  for (const record of records) {
    for (const { fileUri, bytes } of record.media) fs.writeFileSync(documentPath(fileUri), bytes);
    await app.writeRecord({ ...record, media: record.media.map(({ bytes, ...item }) => item) });
  }
}

/** Removes the app with all its data, and launches it anew with these records. */
export async function freshApp(records = []) {
  phone.database?.close();
  phone.database = null;
  for (const file of filesOn()) fs.rmSync(path.join(phone.home, file));
  const app = await launchJobs();
  await store(app, records);
  return app;
}

/** Every record in the list's order, with each file's content where its name was. */
export async function logbookOf(app) {
  const records = await app.readRecords(await app.readIds(NO_FILTER));
  const contentOf = (file) => (fs.existsSync(file) ? fs.readFileSync(file, 'hex') : null);
  return records.map((record) => ({
    ...record,
    media: record.media.map(({ fileUri, ...item }) => ({
      ...item,
      content: contentOf(documentPath(fileUri)),
    })),
  }));
}

export const noProgress = () => ({ signal: new AbortController().signal, onProgress() {} });

/** The bytes that reach the share sheet. */
export async function exportAll(app, kind) {
  await (await app.exportRecords(await app.readIds(NO_FILTER), noProgress(), kind)).share();
  await app.idle();
  return phone.shared.at(-1).bytes;
}

export const restoreState = () => require('@/store/restoreStore').useRestoreStore.getState();

export async function preview(zip) {
  phone.nextFile = zip;
  const picked = await require('@/services/files/archives').archives.pick();
  await require('@/jobs/restore').previewRestore(picked);
  return restoreState();
}

export async function restore(zip) {
  await preview(zip);
  await require('@/jobs/restore').confirmRestore();
  return restoreState();
}

/** The ZIP again, after `change` has altered its records or its entries in place. */
export function altered(zip, change) {
  const entries = unzipSync(zip);
  const original = entries['observations.json'];
  const records = JSON.parse(strFromU8(original));
  change(records, entries);
  if (entries['observations.json'] === original)
    entries['observations.json'] = strToU8(JSON.stringify(records));
  return zipSync(entries, { level: 0 });
}

export const workFilesOn = () => filesOn().filter((name) => !name.startsWith('documents/media/'));
