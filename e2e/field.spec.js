import Papa from 'papaparse';

import { expect, test } from './user';
import { VIEWS } from './views';

test.use(VIEWS['360x640']);

test('a morning of ten bearings from one hide is one step from the tabs', async ({ user }) => {
  await user.open();
  await user.saveBearing('Heron', { coordinates: '2600000 1200000', azimuth: '0', distance: '50' });
  for (let turn = 1; turn < 10; turn++) {
    await expect(user.control('Another from here')).toBeInViewport();
    await user.tap('Another from here');
    await user.fill({ Azimuth: String(turn * 36) });
    await user.tap('200 m', 'Next', 'Continue to form', 'Heron');
    await user.save();
    await user.sees(`${turn * 36}.0° true`, "2'600'000.0, 1'200'000.0");
  }
  await user.tap('Back');
  await user.tab('Map');
  await user.sees('10 observations');
  // The lines share one path, in which each begins with an M.
  await expect(user.map().getByTestId('map-measure')).toHaveAttribute('d', /^(M[^M]+){10}$/);
});

test.describe(() => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test('a geocache is projected from a listing’s text with location denied', async ({ user }) => {
    await user.open();
    await user.toBearingStep('N 46° 56.880 E 007° 26.844', '90°');
    await user.tap('Method: Estimate', 'Measured');
    await user.fill({ Distance: '1 km' });
    await user.tap('Next', 'Continue to form');
    await user.save('Final');
    await user.sees('N 46° 56.880 E 007° 27.634');
    await user.tap(/^Target, Degrees and minutes/);
    expect(await user.page.evaluate(() => navigator.clipboard.readText())).toBe(
      'N 46° 56.880 E 007° 27.634',
    );
  });
});

test.describe(() => {
  test.use({ timezoneId: '' });

  test('a dawn on a trip stays at dawn back home, also through an edit', async ({ user, page }) => {
    const browser = await page.context().newCDPSession(page);
    const travelTo = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await travelTo('Pacific/Auckland');
    await user.open();
    await user.saveQuick('Tūī', { Date: '2026-02-01', Time: '05:30' });

    await travelTo('Europe/Zurich');
    await page.reload();
    await user.sees('1 Feb 2026, 05:30 (UTC+13:00)');
    await user.tap('Edit');
    await user.sees('Local time where it was entered, UTC+13:00.');
    await user.fill({ Time: '05:45', Notes: '=1+1, "singing"\nat dawn' });
    await user.save();
    await user.tap('Export this record');
    const csv = (await user.createZip()).read('observations.csv').toString().trim();
    expect(Papa.parse(csv, { header: true }).data).toMatchObject([
      {
        subject: 'Tūī',
        observedAt: '2026-02-01T05:45:00+13:00',
        localDate: '2026-02-01',
        notes: `'=1+1, "singing"\nat dawn`,
      },
    ]);
  });
});

test('the focused field and the action stay in view in the room that a keyboard leaves', async ({
  user,
  page,
}) => {
  const withKeyboard = { width: 360, height: 340 };
  await user.open();
  await user.toBearingStep();
  await user.field('Distance').focus();
  await page.setViewportSize(withKeyboard);
  await expect(user.field('Distance')).toBeInViewport({ ratio: 1 });
  await expect(user.control('Next')).toBeInViewport({ ratio: 1 });
  await user.tap('200 m', 'Next', 'Continue to form');
  await expect(user.field('Species or subject')).toBeInViewport({ ratio: 1 });
  await expect(user.control('Save')).toBeInViewport({ ratio: 1 });
});

test('the browser’s Back button loses nothing that was typed', async ({ user, page }) => {
  await user.open();
  await user.toBearingStep(undefined, '123');
  await page.goBack();
  await user.tap(/^Unnamed, /, 'Add a distance');
  await expect(user.field('Azimuth')).toHaveValue('123');
});

test('a double tap on a button that lies over the tab bar changes no tab', async ({ user }) => {
  await user.open();
  await user.toBearingStep();
  await user.doubleTap('Keep for later');
  await user.sees('Quick capture');
  await user.tab('Map');
  await user.tap('Dates');
  await user.doubleTap('All dates', { x: 20 });
  await user.tap('Show all');
});
