import fs from 'node:fs';

import { expect, test } from '@playwright/test';

import { databaseOf } from './records';

/** Runs in a blank page. expo-sqlite keeps each database in a pool file, after a header with its path. */
async function overwriteDatabase() {
  const HEADER_BYTES = 4096;
  async function* filesIn(folder) {
    for await (const entry of folder.values()) {
      if (entry.kind === 'file') yield entry;
      else yield* filesIn(entry);
    }
  }
  for await (const handle of filesIn(await navigator.storage.getDirectory())) {
    const header = await (await handle.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
    if (!new TextDecoder().decode(header).includes('observations.db\0')) continue;
    const file = await handle.createWritable();
    await file.write(header);
    return document.querySelector('input').files[0].stream().pipeTo(file);
  }
  throw new Error('The app has made no database.');
}

/** Runs in a blank page. The bytes are random, like those of compressed pictures. */
async function writeMedia(items) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('media', { create: true });
  const noise = new Uint8Array(1_000_000).map(() => Math.random() * 256);
  for (const { fileUri, sizeBytes } of items) {
    const handle = await folder.getFileHandle(fileUri.split('/')[1], { create: true });
    const file = await handle.createWritable();
    for (let left = sizeBytes; left > 0; left -= noise.length)
      await file.write(noise.subarray(0, left));
    await file.close();
  }
}

/** Puts the records, and with `hasFiles` their media, into the browser's storage. Open the app afterwards. */
export async function seed(user, records, { hasFiles = false } = {}) {
  const { page } = user;
  const file = test.info().outputPath('seed.db');
  fs.writeFileSync(file, await databaseOf(records));
  await user.open();
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type="file">' }),
  );
  await page.goto('/blank');
  await page.locator('input').setInputFiles(file);
  // The app's worker takes a moment to let go of the file.
  await expect(() => page.evaluate(overwriteDatabase)).toPass();
  fs.rmSync(file);
  if (hasFiles)
    await page.evaluate(
      writeMedia,
      records.flatMap((record) => record.media),
    );
  await page.unrouteAll();
}
