import fs from 'node:fs';

import { PHOTO } from './tour';
import { expect, test } from './user';

const day = (offset) => new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);

test('1. Fresh install', async ({ user }) => {
  await user.open('/observations');
  await user.sees('No observations yet');
  await user.open('/statistics');
  await user.sees('No observations yet');
});

test('2. Bearing capture, and 3. Map display of a bearing', async ({ user, page }) => {
  await user.open();
  await user.saveBearing('Red Kite');
  await page.reload();
  await user.sees('46.947999, 7.460574', "2'601'670.4, 1'199'657.4");
  await user.open('/map');
  await expect(page.getByLabel('Observer of Red Kite')).toBeVisible();
  await expect(user.control('Red Kite')).toBeVisible();
  await expect(page.getByTestId('map-measure')).toHaveCount(1);
});

test('4. Quick capture, and 5. Editing date and time', async ({ user }) => {
  await user.open();
  await user.saveQuick('Kestrel');
  const before = await user.stored();
  expect(before).toMatchObject({
    type: 'quick',
    bearing: null,
    targetLat: 46.948,
    targetLon: 7.4474,
  });
  await user.tap('Edit');
  await user.fill({ Date: day(-1), Time: '07:15' });
  await user.save();
  await user.sees(/, 07:15$/);
  expect((await user.stored()).updatedAt).not.toBe(before.updatedAt);
});

test('6. Future date rejected', async ({ user }) => {
  await user.open();
  await user.startQuick();
  await user.fill({ 'Species or subject': 'Kestrel', Date: day(2) });
  await user.tap('Save');
  await user.sees(/5 minutes in the future/);
});

test('8. Export, and 9. Delete', async ({ user }) => {
  await user.open();
  await user.startQuick();
  await user.attach('Pick from gallery', PHOTO);
  await expect(user.control('Remove Photo 1')).toBeVisible();
  await user.save('Dipper');
  await user.tap('Export this record');
  const zip = await user.createZip();
  expect(zip.name).toMatch(/^observations-\d{8}-\d{4}\.zip$/);
  expect(zip.read(zip.records[0].media[0].fileUri).equals(fs.readFileSync(PHOTO))).toBe(true);
  await user.tap('Back', 'Delete');
  await user.sees('Delete this observation?');
  await user.tap('Delete');
  await user.tab('Observations');
  await user.sees('No observations yet');
  expect(await user.mediaFiles()).toEqual([]);
});

test('10. Outside the LV95 area, and 11. Offline use', async ({ user, context }) => {
  await user.open();
  await context.setOffline(true);
  await user.saveBearing('Swift', { coordinates: '48.8566, 2.3522' });
  await user.sees('Outside LV95 area');
  await user.tap('Show on map');
  await user.sees('Map offline');
  await expect(user.control('Swift')).toBeVisible();
});

test.describe(() => {
  test.use({ permissions: [] });
  test('12. Location permission denied', async ({ user }) => {
    await user.open();
    await user.sees('Location permission denied');
    await user.saveBearing('Cache');
    await user.sees('46.947999, 7.460574');
  });
});
