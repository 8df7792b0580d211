import fs from 'node:fs';

import { addDays, format } from 'date-fns';
import Papa from 'papaparse';

import { PHOTO, VIDEO } from './media';
import { expect, test } from './user';

/** The day in the browser's zone, `offset` days from today. */
function day(offset) {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Zurich' });
  return addDays(`${today}T12:00`, offset);
}
const typed = (date) => format(date, 'yyyy-MM-dd');

async function saveWithFile(user, subject, file) {
  await user.startQuick();
  await user.attach('Pick from gallery', file);
  await expect(user.control(/^Remove /)).toBeVisible();
  await user.save(subject);
  await user.tap('Back');
}

test('1. Fresh install', async ({ user }) => {
  await user.open();
  for (const tab of ['Observations', 'Statistics']) {
    await user.tab(tab);
    await expect(user.page.getByRole('heading')).toHaveText([tab, 'No observations yet']);
  }
});

test('2. Bearing capture', async ({ user, page }) => {
  await user.open();
  await user.saveBearing('Red Kite');
  await page.reload();
  await user.sees('46.947999, 7.460574', "2'601'670.4, 1'199'657.4", '46.948000, 7.447400');
});

test('3. Map display of a bearing', async ({ user, page }) => {
  await user.open();
  await user.saveBearing('Red Kite');
  await user.open('/map');
  const observer = await user.centreOf(user.map().getByLabel('Observer of Red Kite'));
  const target = await user.centreOf(user.control('Red Kite'));
  const line = await user.centreOf(page.getByTestId('map-measure'));
  expect(target.x - observer.x).toBeGreaterThan(100);
  expect(target.y).toBeCloseTo(observer.y, 0);
  expect(line.x).toBeCloseTo((observer.x + target.x) / 2, 0);
  await user.tap('Red Kite', /^Red Kite, /);
  await user.sees('Find again');
});

test('4. Quick capture', async ({ user }) => {
  await user.open();
  await user.saveQuick('Kestrel');
  expect(user.taps).toBe(2);
  expect(await user.stored()).toMatchObject({
    type: 'quick',
    subject: 'Kestrel',
    bearing: null,
    targetLat: 46.948,
    targetLon: 7.4474,
  });
});

test('5. Editing date and time', async ({ user }) => {
  await user.open();
  await user.saveQuick('First');
  await user.tap('Back');
  await user.saveQuick('Second');
  const before = await user.stored();
  await user.tap('Back');
  await user.tab('Observations');
  await expect.poll(() => user.rowSubjects()).toEqual(['Second', 'First']);

  await user.tap(/^Second, /, 'Edit');
  await user.fill({ Date: typed(day(-1)), Time: '07:15' });
  await user.save();
  await user.sees(`${format(day(-1), 'd MMM yyyy')}, 07:15`);
  const after = await user.stored();
  expect(after.updatedAt > before.updatedAt).toBe(true);
  expect(after).toEqual({ ...before, observedAt: after.observedAt, updatedAt: after.updatedAt });
  await user.tap('Back');
  await expect.poll(() => user.rowSubjects()).toEqual(['First', 'Second']);
});

test('6. Future date rejected', async ({ user }) => {
  await user.open();
  await user.startQuick();
  await user.fill({ 'Species or subject': 'Kestrel', Date: typed(day(1)), Time: '23:59' });
  await user.tap('Save');
  await user.sees(/5 minutes in the future/);
  await user.tap('Cancel', 'Discard');
  await user.tab('Observations');
  await user.sees('No observations yet');
});

test('7. Attaching media', async ({ user, page }) => {
  await user.open();
  await user.saveQuick('Wryneck');
  await user.tap('Edit');
  await user.attach('Take photo', PHOTO);
  await user.attach('Record video', VIDEO);
  await user.tap('Record audio');
  await expect(user.text(/^Recording 0:2\d$/)).toBeVisible({ timeout: 30_000 });
  await user.tap('Stop recording');
  await user.save();
  await page.reload();

  await user.tap('Photo 1');
  const photo = page.getByRole('dialog').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBe(1024);
  await user.tap('Close', 'Video 2, 0:10');
  const video = page.locator('video');
  await video.press('Space');
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(1);
  await user.tap('Close', /^Audio 3, 0:2\d$/, 'Play');
  await user.sees(/^0:0[2-9] \/ 0:2\d$/, 'Pause');
  await user.tap('Close', 'Back');
  await user.tab('Observations');
  await expect(user.control(/^Wryneck, .* 3 media items$/)).toBeVisible();
});

test('8. Export', async ({ user }) => {
  const files = { Wren: VIDEO, Dipper: PHOTO };
  await user.open();
  for (const [subject, file] of Object.entries(files)) await saveWithFile(user, subject, file);
  await user.tab('Observations');
  await user.tap('Select', 'Select all', 'Export');
  await user.sees('2 observations');

  const zip = await user.createZip();
  expect(zip.name).toMatch(/^observations-\d{8}-\d{4}\.zip$/);
  const names = zip.records.map(({ id, media }) => `media/${id}/${media[0].fileName}`);
  expect(zip.entries).toEqual([
    'observations.json',
    'observations.csv',
    'bearings.csv',
    'observations.gpx',
    'manifest.json',
    ...names,
  ]);
  zip.records.forEach(({ subject }, index) =>
    expect(zip.read(names[index]).equals(fs.readFileSync(files[subject]))).toBe(true),
  );
  const csv = Papa.parse(zip.read('observations.csv').toString().trim(), { header: true });
  expect(csv.data).toMatchObject([
    { subject: 'Dipper', targetLat: '46.948', targetE: '2600667.46', mediaFiles: names[0] },
    { subject: 'Wren', mediaFiles: names[1] },
  ]);
});

test('9. Delete', async ({ user }) => {
  await user.open();
  await saveWithFile(user, 'Dipper', PHOTO);
  expect(await user.mediaFiles()).toHaveLength(1);
  await user.tab('Statistics');
  await user.sees('Dipper');
  await user.tab('Map');
  await expect(user.control('Dipper')).toBeVisible();
  await user.tab('Observations');
  await user.tap(/^Dipper, /, 'Delete');
  await user.sees('Delete this observation?');
  await user.tap('Delete');

  await user.sees('No observations yet');
  await user.tab('Map');
  await user.sees('0 observations');
  await expect(user.control('Dipper')).toHaveCount(0);
  await user.tab('Statistics');
  await user.sees('No observations yet');
  expect(await user.mediaFiles()).toEqual([]);
});

test('10. Outside the LV95 area', async ({ user }) => {
  await user.open();
  await user.startQuick();
  await user.tap('Change position');
  await user.fill({ Coordinates: '48.8566, 2.3522' });
  await user.tap('Next');
  await user.save('Swift');
  await user.sees('48.856600, 2.352200', 'Outside LV95 area');
  expect(await user.stored()).toMatchObject({ targetE: null, targetN: null });
});

test('11. Offline use', async ({ user, context }) => {
  await user.open();
  await context.setOffline(true);
  await user.saveBearing('Swift');
  await user.tap('Back');
  await user.tab('Map');
  await user.sees('Map offline');
  await expect(user.control('Swift')).toBeVisible();
});

test.describe(() => {
  test.use({ permissions: [] });

  test('12. Location permission denied', async ({ user, page }) => {
    await user.open();
    await user.tap('Bearing capture');
    await user.sees('Location permission denied');
    await user.tap('Pin on map');
    await user.map().click();
    await user.sees(/^Map pin/, /^46\.[78]\d+, 8\.2\d+$/);
    await user.tap('Next');
    await user.fill({ Azimuth: '0', Distance: '100' });
    await user.tap('Next', 'Continue to form');
    await user.save('Pinned');
    expect((await user.stored()).bearing.observerSource).toBe('pin');

    await user.tap('Back');
    await user.saveBearing('Typed');
    await user.sees('46.947999, 7.460574');
  });
});
