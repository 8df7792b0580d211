import { launchApp } from '../support/app';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { photo, video } from '../support/standIns/media';

const WAITING = 'Waiting for the media, then saving…';

/** Each saved subject with the kinds of its media. */
const saved = () =>
  Object.fromEntries(
    rowsOf(`SELECT subject, (SELECT group_concat(kind) FROM media WHERE observationId = o.id) AS kinds
            FROM observations o`).map(({ subject, kinds }) => [subject, kinds]),
  );

async function atTheForm(subject = 'Dipper') {
  const user = await launchApp();
  await user.startQuick();
  await user.fill({ 'Species or subject': subject });
  return user;
}

async function pickSlowly(user, ...assets) {
  Object.assign(phone, { nextPick: assets, lagMs: { pick: 5000, move: 1000 } });
  await user.tap('Pick from gallery');
}

const recorder = () => [...phone.recorders][0];

describe('a pick that is still on its way', () => {
  test('holds Save up, visibly, and what is typed meanwhile is saved too', async () => {
    const user = await atTheForm();
    await pickSlowly(user, photo(), video(5));
    await user.tap('Save');
    user.sees(WAITING);
    await user.fill({ 'Species or subject': 'Wren' });
    expect(saved()).toEqual({});
    await user.wait(8000);
    user.sees('Find again');
    expect(saved()).toEqual({ Wren: 'photo,video' });
  });

  test('keeps the form if it is then refused, and a second Save goes on without it', async () => {
    const user = await atTheForm();
    await pickSlowly(user, video(400), photo());
    await user.tap('Save');
    await user.wait(8000);
    user.sees(/^Video can be at most 5 minutes/, /^Not saved yet/);
    expect(saved()).toEqual({});
    await user.tap('Save');
    expect(saved()).toEqual({ Dipper: 'photo' });
  });

  test('does not let a waiting Save through behind the question on leaving', async () => {
    const user = await atTheForm();
    await pickSlowly(user, photo());
    await user.tap('Save', 'Cancel');
    await user.wait(8000);
    user.sees('Not saved yet');
    expect(saved()).toEqual({});
  });

  test('is reported if the app ends before all of it is in', async () => {
    const user = await atTheForm();
    await pickSlowly(user, photo(), photo(), photo());
    await user.wait(6500);
    const again = await launchApp();
    await again.tap(/^Dipper, /, 'Resume');
    again.sees(/^The app was closed while media was being added/);
  });

  test('holds up the Save on the Result step as well', async () => {
    const user = await launchApp();
    await user.toBearingStep();
    await user.tap('300 m', 'Next', 'Continue to form');
    await user.fill({ 'Species or subject': 'Kite' });
    await pickSlowly(user, video(400), photo());
    await user.tap('Back', 'Save');
    user.sees('Result', WAITING);
    await user.wait(8000);
    user.sees(/^Video can be at most 5 minutes/);
    await user.tap('Save');
    expect(saved()).toEqual({ Kite: 'photo' });
  });

  test('follows a draft kept for later, holds up no other, and its refusal is told tomorrow', async () => {
    const user = await atTheForm();
    await pickSlowly(user, video(400), photo());
    await user.tap('Save', 'Cancel', 'Keep for later', 'Quick capture');
    await user.save('Wren');
    expect(saved()).toEqual({ Wren: null });
    await user.wait(8000);
    expect(saved()).toEqual({ Wren: null });

    const again = await launchApp();
    await again.tap(/^Dipper, /, 'Resume');
    again.sees(/^Video can be at most 5 minutes/);
    await again.tap('Save');
    expect(saved()).toEqual({ Wren: null, Dipper: 'photo' });
  });

  test('of a discarded edit is asked about, and stays out of the next edit', async () => {
    const user = await atTheForm();
    await user.tap('Save', 'Edit');
    await pickSlowly(user, photo());
    await user.tap('Cancel', 'Discard', 'Edit');
    await user.wait(8000);
    await user.save('Wren');
    expect([saved(), filesOn()]).toEqual([{ Wren: null }, []]);
  });

  test('does not make the next draft’s camera do nothing', async () => {
    const user = await atTheForm();
    await pickSlowly(user, video(5));
    await user.tap('Cancel', 'Keep for later', 'Quick capture');
    Object.assign(phone, { nextPick: [photo()], lagMs: {} });
    await user.tap('Take photo');
    if (require('react-native').Platform.OS === 'android') user.sees(/still copying an earlier/);
    else expect(user.count('Photo 1')).toBe(1);
  });
});

describe('the recorder', () => {
  test.each([
    ['Save', ['Save']],
    ['Discard', ['Cancel', 'Discard']],
    ['Keep for later', ['Cancel', 'Keep for later']],
    ['another step', ['Change position']],
  ])('that is still starting at %s never starts', async (_, taps) => {
    const user = await atTheForm();
    phone.lagMs = { prepare: 2000 };
    const add = jest.spyOn(phone.recorders, 'add');
    await user.tap('Record audio');
    user.sees('Starting the microphone…');
    await user.tap(...taps);
    await user.wait(3000);
    expect(add).not.toHaveBeenCalled();
    user.misses(/^Recording|^Starting/);
    expect(saved()).toEqual(taps[0] === 'Save' ? { Dipper: null } : {});
  });

  test('stops at Keep for later, and the recording stays with its draft', async () => {
    const user = await atTheForm();
    phone.lagMs = { stop: 2000 };
    await user.tap('Record audio');
    await user.wait(4000);
    await user.tap('Cancel', 'Keep for later');
    expect(phone.recorders.size).toBe(0);
    await user.tap(/^Dipper, /, 'Resume', 'Save');
    await user.wait(3000);
    expect(saved()).toEqual({ Dipper: 'audio' });
  });

  test.each([
    [/limit of 30 minutes/, '30:00', (user) => user.wait(30 * 60_000)],
    [/left the app/, '0:05', (user) => user.leaveAndReturn()],
    [/a call/, '0:05', (user) => user.wait(300, () => recorder().interrupt())],
    [/an error/, '0:05', (user) => user.does(() => recorder().fail())],
  ])('that ends by itself says %s, keeps its sound and records again', async (why, length, end) => {
    const user = await atTheForm();
    await user.tap('Record audio');
    await user.wait(5000);
    await end(user);
    user.sees(why);
    expect([user.count(`Audio 1, ${length}`), phone.recorders.size]).toEqual([1, 0]);
    await user.tap('Record audio');
    user.misses(why);
    await user.wait(2000);
    await user.tap('Save');
    expect(saved()).toEqual({ Dipper: 'audio,audio' });
  });

  test.each([
    ['empty', /^Audio could not be added/],
    ['prepare', /^Nothing was added/],
  ])('that fails (%s) while Save waits keeps the form', async (recorderFault, message) => {
    const user = await atTheForm();
    Object.assign(phone, {
      recorderFault,
      lagMs: { prepare: recorderFault === 'prepare' && 3000 },
    });
    await user.tap('Record audio');
    await user.wait(2000);
    await user.tap('Save');
    await user.wait(2000);
    user.sees(message, /^Not saved yet/);
    expect(saved()).toEqual({});
  });

  test('on iOS passes over a Bluetooth headset, but not a plugged-in microphone', async () => {
    const user = await atTheForm();
    const used = [];
    for (const input of ['BluetoothHFP', 'USBAudio']) {
      phone.audioInput = input;
      await user.tap('Record audio');
      used.push(recorder().input);
      await user.tap('Stop recording');
    }
    const isIos = require('react-native').Platform.OS === 'ios';
    expect(used).toEqual([isIos ? 'MicrophoneBuiltIn' : 'BluetoothHFP', 'USBAudio']);
  });
});

test('a camera video over the limit is kept, with a notice', async () => {
  const user = await atTheForm();
  phone.nextPick = [video(372)];
  await user.tap('Record video');
  user.sees(/^This video is 6:12 long.*It is kept/);
  await user.tap('Save');
  expect(saved()).toEqual({ Dipper: 'video' });
});

test('a tile in the form opens, and a removed one can be put back, but not past the limit', async () => {
  const user = await atTheForm();
  phone.nextPick = [video(5), ...Array.from({ length: 29 }, () => photo())];
  await user.tap('Pick from gallery', 'Video 1, 0:05', 'Play video', 'Close');
  expect(phone.played).toHaveLength(1);
  await user.tap('Remove Video 1, 0:05');
  phone.nextPick = [photo()];
  await user.tap('Take photo', 'Put back Video 1, 0:05');
  user.sees('An observation holds at most 30 media items.');
  await user.tap('Remove Photo 2');
  user.misses(/at most 30/);
  await user.tap('Put back Video 1, 0:05', 'Save');
  expect(saved().Dipper).toBe(`video${',photo'.repeat(29)}`);
  expect(filesOn()).toHaveLength(30);
});

test('strays leave the cache while a draft is kept for later', async () => {
  const user = await atTheForm();
  await user.tap('Cancel', 'Keep for later', 'Quick capture');
  phone.nextPick = [video(5)];
  await user.tap('Record video');
  photo();
  await user.save('Wren');
  expect(filesOn()).toEqual([expect.stringMatching(/^documents.media/)]);
});
