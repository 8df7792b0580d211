import fs from 'node:fs';
import path from 'node:path';

import { launchApp } from '../support/app';
import { filesOn } from '../support/phone';
import { DAMAGED, photo, video } from '../support/standIns/media';

async function withOneOfEach(audioSeconds) {
  const user = await launchApp();
  await user.startQuick();
  phone.nextPick = [photo()];
  await user.tap('Take photo');
  phone.nextPick = [video(5)];
  await user.tap('Record video', 'Record audio');
  await user.wait(audioSeconds * 1000);
  await user.save('Dipper');
  return user;
}

test('audio winds both ways, and no farther than its ends', async () => {
  const user = await withOneOfEach(25);
  await user.tap('Audio 3, 0:25', 'Forward 10 s', 'Forward 10 s');
  user.sees('0:20 / 0:25');
  await user.tap('Forward 10 s', 'Back 10 s');
  user.sees('0:15 / 0:25');
  await user.tap('Back 10 s', 'Back 10 s');
  user.sees('0:00 / 0:25');
});

test('media that cannot be shown or played says so', async () => {
  const user = await withOneOfEach(2);
  for (const file of filesOn()) fs.writeFileSync(path.join(phone.home, file), DAMAGED);
  await user.tap('Photo 1');
  for (const image of user.screen.getAllByLabelText('Photo'))
    await user.does(() => user.fireEvent(image, 'error'));
  user.sees('This photo cannot be shown', 'No preview');
  await user.tap('Close', /^Video 2/);
  user.sees('This video cannot be played');
  await user.tap('Close', /^Audio 3/);
  user.sees('This recording cannot be played');
});

test('the camera’s own copy of a video does not outlive the capture', async () => {
  const other = path.join(phone.home, 'tmp/download.tmp');
  fs.mkdirSync(path.dirname(other));
  fs.writeFileSync(other, '');
  await withOneOfEach(2);
  expect(filesOn().filter((file) => !file.startsWith('documents'))).toEqual(['tmp/download.tmp']);
});
