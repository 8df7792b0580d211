import { PHOTO, VIDEO } from './media';
import { expect, test } from './user';
import { VIEWS } from './views';

const WAYS = ['Take photo', 'Record video', 'Record audio', 'Pick from gallery'];
const damaged = (name, mimeType) => ({ name, mimeType, buffer: Buffer.from('damaged') });

async function atTheForm(user) {
  await user.open();
  await user.startQuick();
  await user.fill({ 'Species or subject': 'Dipper' });
}

/** Runs in the page. Keeps count of the open microphones, which take `lagMs` to open. */
function watchMicrophone(lagMs) {
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  const tracks = [];
  window.liveMicrophones = () => tracks.filter((track) => track.readyState === 'live').length;
  window.openedMicrophones = () => tracks.length;
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    tracks.push(...stream.getTracks());
    await new Promise((resolve) => setTimeout(resolve, lagMs));
    return stream;
  };
}

for (const name of ['390x844', '360x640']) {
  test.describe(`at ${name}, a message that answers a tap is in view:`, () => {
    test.use(VIEWS[name]);

    test('the limits, until they no longer hold', async ({ user }) => {
      const limit = 'An observation holds at most 30 media items.';
      await atTheForm(user);
      await user.attach('Pick from gallery', Array(31).fill(PHOTO));
      await user.control('Photo 30').waitFor({ timeout: 60_000 });
      await user.seesInView(limit);
      await user.tap('Remove Photo 30');
      await expect(user.text(limit)).toHaveCount(0);
      await user.attach('Pick from gallery', PHOTO);
      await expect(user.control('Photo 31')).toBeVisible();
      await user.tap('Put back Photo 30');
      await user.seesInView(limit);
    });

    test('the denied microphone', async ({ user, page }) => {
      await page.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Denied'));
      });
      await atTheForm(user);
      await user.tap('Record audio');
      await user.seesInView('Microphone permission denied');
      await user.seesInView(user.control('Open settings'));
    });

    test('that all data was deleted', async ({ user }) => {
      await user.open('/settings');
      await user.tap('Delete all data', 'Continue', 'Delete everything');
      await user.seesInView('All data was deleted');
    });
  });
}

test('on a small phone the media buttons are in view above the subject’s keyboard', async ({
  user,
  page,
}) => {
  await user.open();
  await user.saveQuick('Wren');
  await user.tap('Back');
  // What a keyboard leaves of 640 px, with a recent subject offered above it.
  await page.setViewportSize({ width: 360, height: 350 });
  await user.tap('Quick capture');
  await expect(user.field('Species or subject')).toBeFocused();
  for (const name of ['Wren', ...WAYS]) await user.seesInView(user.control(name));
});

test('a double tap destroys nothing', async ({ user }) => {
  await atTheForm(user);
  await user.attach('Pick from gallery', [PHOTO, PHOTO]);
  await user.doubleTap('Remove Photo 1');
  await user.doubleTap('Record audio');
  await user.sees('Recording 0:02');
  await user.save();
  await user.doubleTap('Delete', { y: 3 });
  await user.sees('Delete this observation?');
  await user.tap('Cancel');
  expect((await user.stored()).media.map((item) => item.kind)).toEqual(['photo', 'audio']);
});

test('Save waits for a slow pick', async ({ user, page }) => {
  await atTheForm(user);
  const chooser = page.waitForEvent('filechooser');
  await user.tap('Pick from gallery', 'Save');
  await user.seesInView('Waiting for the media, then saving…');
  await (await chooser).setFiles(VIDEO);
  await expect(user.control('Find again')).toBeVisible();
  await expect(user.control('Video 1, 0:10')).toBeVisible();
});

test('a microphone that is still opening at Save is closed again', async ({ user, page }) => {
  await page.addInitScript(watchMicrophone, 1500);
  await atTheForm(user);
  await user.tap('Record audio');
  // The first asks for the permission, and the second is the recorder's.
  await expect.poll(() => page.evaluate('openedMicrophones()')).toBe(2);
  await user.save();
  await expect.poll(() => page.evaluate('liveMicrophones()')).toBe(0);
});

test('media opens in the form, winds, and says if it is damaged', async ({ user }) => {
  await atTheForm(user);
  await user.attach('Pick from gallery', [
    damaged('a.jpg', 'image/jpeg'),
    damaged('b.mp4', 'video/mp4'),
  ]);
  await user.sees('No preview');
  await user.tap('Photo 1');
  await user.seesInView('This photo cannot be shown');
  await user.tap('Close', 'Video 2');
  await user.seesInView('This video cannot be played');
  await user.tap('Close', 'Record audio');
  await user.text('Recording 0:12').waitFor({ timeout: 20_000 });
  await user.tap('Stop recording', /^Audio 3/, 'Forward 10 s');
  await user.sees(/^0:10 \/ 0:1\d$/);
  await user.tap('Play');
  await user.sees(/^0:11 \/ 0:1\d$/);
});
