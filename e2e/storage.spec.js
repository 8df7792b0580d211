import { expect, test, User } from './user';

const NOTES = '🦅'.repeat(4900);

/** Saves with no room, and again with room. The draft and both records must come through. */
async function fillAndFree(user, origin, message) {
  const { page } = user;
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await user.open();
  await user.saveQuick('Wren');
  await setQuota(1);
  // A new page has no room in reserve.
  await user.open();
  await user.startQuick();
  await user.fill({ 'Species or subject': 'Dipper', Notes: NOTES });
  await user.tap('Save');
  await user.seesInView(message);

  await setQuota(undefined);
  await user.tap('Cancel', 'Keep for later');
  await expect(user.control(/^Dipper, /)).toBeVisible();
  await user.open();
  await user.tap(/^Dipper, /, 'Resume');
  await expect(user.field('Notes')).toHaveValue(NOTES);
  await user.save();
  await user.open('/observations');
  await expect.poll(() => user.rowSubjects()).toEqual(['Dipper', 'Wren']);
}

test('a full quota is named, and forgotten once there is room: on disk', async ({
  playwright,
  launchOptions,
  baseURL,
}, info) => {
  // Only a profile on disk throws through SQLite, which breaks the connection.
  const context = await playwright.chromium.launchPersistentContext(
    info.outputPath('profile'),
    launchOptions,
  );
  await fillAndFree(new User(await context.newPage()), baseURL, /^The storage is full/);
  await context.close();
});

test('a full quota is named, and forgotten once there is room: in a private window', ({
  user,
  baseURL,
}) => fillAndFree(user, baseURL, /probably full/));
