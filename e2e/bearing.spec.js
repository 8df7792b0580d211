import { expect, test } from './user';

test('four taps store the target of the emulated fix and compass', async ({ user }) => {
  await user.point(86.6);
  await user.open('/');
  await user.tap('Settings', 'Manual');
  await user.fill({ 'Manual declination': '3.4' });
  await user.tap('Back');
  await expect
    .poll(async () => {
      await user.point(80);
      await user.point(86.6);
      await user.page.waitForTimeout(600);
      return user.text('90.0°').count();
    })
    .toBe(1);
  await user.sees(/^Fix \d+ s old$/);
  user.taps = 0;
  await user.tap('Lock bearing');
  await expect(user.field('Distance')).toBeFocused();
  await user.fill({ Distance: '1000' });
  await user.tap('Next', 'Continue to form');
  await user.save('Hobby');
  expect(user.taps).toBe(4);
  expect((await user.stored()).targetLon).toBeCloseTo(7.460574, 6);
});

test('a rangefinder’s line of sight is reduced, saved and reopened', async ({ user, page }) => {
  await user.open();
  await user.toBearingStep();
  await user.tap('Method: Estimate', 'Measured', 'Line of sight');
  await user.fill({ Distance: '400', 'Angle up or down': '30' });
  await user.tap('Next', 'Continue to form');
  await user.save('Wallcreeper');
  await page.reload();
  await user.sees('346.4 m');
});

test('a distance from the map is saved and reopened', async ({ user, page }) => {
  await user.open();
  await user.toBearingStep();
  await user.tap('Method: Estimate', 'On the map');
  await expect(page.getByLabel('Observer', { exact: true })).toBeVisible();
  await user.map().click();
  await user.sees('400 m ± 100 m');
  await user.tap('Next', 'Continue to form');
  await user.save('Heron');
  await page.reload();
  await user.sees('400 m', /^On the map/);
});

test('a cross bearing is saved and reopened', async ({ user, page }) => {
  await user.open();
  await user.toBearingStep(undefined, '0');
  await user.tap('Method: Estimate', 'Cross bearing', 'Change position');
  await user.fill({ Coordinates: '46.948000, 7.452400' });
  await user.tap('Next');
  await user.fill({ Azimuth: '315' });
  await user.tap('Next', 'Continue to form');
  await user.save('Eagle Owl');
  await page.reload();
  await user.sees('379.5 m');
});

test.describe(() => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('Keep for later returns to the dial, also from a row far below it', async ({ user }) => {
    await user.point(10);
    await user.open();
    await user.point(20);
    await user.sees('true');
    await user.tap('Lock bearing', 'Keep for later', 'Add a bearing to Unnamed', 'Keep for later');
    await expect(user.control('Lock bearing')).toBeInViewport({ ratio: 1 });
    await user.seesInView('1 open');
  });
});
