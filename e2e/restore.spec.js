import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { variedRecords } from './records';
import { seed } from './seed';
import { expect, test } from './user';

const RELEASED = path.join(__dirname, '../src/tests/fixtures/release-0.1.0.zip');

const workFolders = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('exports', { create: true })).keys());
  });

async function exportAll(user, name) {
  await user.tap('Export all');
  const zip = await user.createZip();
  const file = test.info().outputPath(name);
  fs.copyFileSync(zip.file, file);
  await user.tap('Back');
  return { ...zip, file };
}

async function deleteAll(user) {
  await user.tap('Delete all data', 'Continue', 'Delete everything');
  await expect(user.text('All data was deleted')).toBeVisible({ timeout: 40_000 });
}

test('a logbook survives “Delete all data” in a ZIP that was unpacked and zipped again', async ({
  user,
}) => {
  const photos = (draw) => (draw < 0.01 ? [['photo', 30_000]] : []);
  await seed(user, variedRecords(1200, photos), { hasFiles: true });
  await user.open('/settings');
  await user.sees('Never');
  const before = await exportAll(user, 'before.zip');
  await expect(user.text('Never')).toHaveCount(0);
  await deleteAll(user);

  const folder = test.info().outputPath('unpacked');
  execFileSync('unzip', ['-q', before.file, '-d', folder]);
  const files = before.entries.map((name) => [
    `Vögel/${name}`,
    fs.readFileSync(path.join(folder, name)),
  ]);
  const buffer = Buffer.from(zipSync(Object.fromEntries(files)));
  await user.attach('Restore from ZIP', { name: 'again.zip', mimeType: 'application/zip', buffer });
  await user.sees("1'200");
  await user.doubleTap('Restore');
  await user.seesInView("1'200 observations restored");
  expect(await workFolders(user.page)).toEqual([]);

  await user.open('/settings');
  const after = await exportAll(user, 'after.zip');
  expect(after.entries).toEqual(before.entries);
  for (const name of after.entries)
    expect(after.read(name).equals(before.read(name)), name).toBe(true);
  await user.attach('Restore from ZIP', before.file);
  await user.sees('There is nothing to restore');
});

test('an export of release 0.1.0 is restored, and its photo shows', async ({ user, page }) => {
  await user.open('/settings');
  await user.attach('Restore from ZIP', RELEASED);
  await user.tap('Restore', 'Open the list');
  const records = JSON.parse(execFileSync('unzip', ['-p', RELEASED, 'observations.json']));
  await expect.poll(() => user.rowSubjects()).toEqual(records.map((record) => record.subject));
  const { subject } = records.find(({ media }) => media.some((item) => item.kind === 'photo'));
  await user.text(subject).click();
  await expect
    .poll(() =>
      page
        .locator('img[src^="blob:"]')
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('a wrong file is refused and a damaged photo is named, in view on a small phone', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const whole = fs.readFileSync(RELEASED);
  const choose = (buffer) =>
    user.attach('Restore from ZIP', { name: 'a.zip', mimeType: 'application/zip', buffer });
  await user.open('/settings');
  await choose(Buffer.from('subject,count'));
  await user.seesInView(/^This is not a ZIP file/);
  await choose(whole.subarray(0, 20_000));
  await user.seesInView(/^The ZIP is cut off/);
  expect(await workFolders(page)).toEqual([]);

  const damaged = Buffer.from(whole);
  damaged[damaged.indexOf('IHDR')] ^= 1;
  await choose(damaged);
  await user.tap('Restore');
  await user.seesInView(/^Photo of .* \(damaged\)$/);
  expect([(await user.mediaFiles()).length, await workFolders(page)]).toEqual([3, []]);
});

test('Cancel keeps whole records, and a second run brings the rest', async ({ user }) => {
  await seed(
    user,
    variedRecords(40, () => [['photo', 100]]),
    { hasFiles: true },
  );
  await user.open('/settings');
  const { file } = await exportAll(user, 'all.zip');
  await deleteAll(user);
  // The first files stay on their way until the test lets them arrive.
  await user.page.evaluate(() => {
    const { prototype } = FileSystemFileHandle;
    const { move } = prototype;
    const gate = new Promise((resolve) => (window.openGate = resolve));
    prototype.move = function (...args) {
      window.isAtGate = true;
      return gate.then(() => move.apply(this, args));
    };
  });
  await user.attach('Restore from ZIP', file);
  await user.tap('Restore');
  await user.page.waitForFunction(() => window.isAtGate);
  await user.tap('Cancel');
  await user.page.evaluate(() => window.openGate());
  await user.sees('The restore was stopped');
  const arrived = parseInt(await user.text(/^[1-9]\d* observations? restored/).textContent());
  expect([(await user.mediaFiles()).length, await workFolders(user.page)]).toEqual([arrived, []]);
  await user.attach('Restore from ZIP', file);
  await user.tap('Restore');
  await expect(user.text(`${40 - arrived} observations restored`)).toBeVisible({
    timeout: 60_000,
  });
  expect(await user.mediaFiles()).toHaveLength(40);
});

test('“Share GPX” downloads a file that the browser’s XML parser accepts', async ({
  user,
  page,
}) => {
  await user.open();
  await user.saveBearing('Kite & <Crow>');
  await user.tap('Export this record');
  const downloading = page.waitForEvent('download');
  await user.tap('Share GPX');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^observations-\d{8}-\d{4}\.gpx$/);
  const names = await page.evaluate(
    (text) =>
      [
        ...new DOMParser().parseFromString(text, 'text/xml').querySelectorAll('name, parsererror'),
      ].map((node) => node.textContent),
    fs.readFileSync(await download.path(), 'utf8'),
  );
  expect(names).toEqual(['Kite & <Crow>', 'Kite & <Crow>, bearing']);
});
