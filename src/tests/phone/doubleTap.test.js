import { launchApp } from '../support/app';
import { aDraft, someValues } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { rowsOf } from '../support/process';
import { photo } from '../support/standIns/media';

const count = (table) => rowsOf(`SELECT count(*) AS n FROM ${table}`)[0].n;
/** The row count would hide a second write, which updates the first. */
const writes = () => phone.operations.filter((sql) => /INSERT INTO observations/.test(sql));

async function atTheForm() {
  const user = await launchApp();
  await user.startQuick();
  await user.fill({ 'Species or subject': 'Dipper' });
  return user;
}

describe('a double tap', () => {
  test('on Save writes once, and leaves one step to go back', async () => {
    const user = await atTheForm();
    const save = user.field('Save');
    await user.does(() => [save, save].forEach((button) => user.fireEvent.press(button)));
    expect(writes()).toHaveLength(1);
    await user.tap('Back');
    user.sees('Quick capture');
  });

  test('that gets past the screen still saves once', async () => {
    const app = await launchJobs();
    const draft = aDraft();
    app.putDraft(draft);
    const saves = [1, 2].map(() => app.saveDraft(draft.id, someValues()));
    expect(await Promise.all(saves)).toEqual([true, false]);
    await app.idle();
    expect(writes()).toHaveLength(1);
  });

  test('neither closes an edit that it opened nor overwrites the clipboard', async () => {
    const user = await atTheForm();
    phone.clipboard = 'Nest at 46.9, 7.4';
    await user.doubleTap('Save', /^Position, WGS84/);
    await user.doubleTap('Edit', 'Cancel');
    user.sees('Edit observation');
    expect(phone.clipboard).toBe('Nest at 46.9, 7.4');
  });

  test('on Delete neither answers nor closes its question', async () => {
    const user = await atTheForm();
    await user.tap('Save');
    for (const successor of ['Delete', 'Cancel']) {
      await user.doubleTap('Delete', successor);
      user.sees('Delete this observation?');
      await user.tap('Cancel');
    }
    expect(count('observations')).toBe(1);
    await user.tap('Back', 'Settings', 'Delete all data');
    await user.doubleTap('Continue', 'Delete everything');
    expect(count('observations')).toBe(1);
  });

  test('on a bin removes one item, and leaves it removed', async () => {
    const user = await atTheForm();
    phone.nextPick = [photo(), photo(), photo()];
    await user.tap('Pick from gallery');
    await user.doubleTap('Remove Photo 1', 'Put back Photo 1');
    expect(user.count(/^Put back/)).toBe(1);
    await user.doubleTap('Remove Photo 2', 'Remove Photo 3');
    await user.tap('Save');
    expect(count('media')).toBe(1);
  });

  test('on Record audio records on', async () => {
    const user = await atTheForm();
    await user.doubleTap('Record audio', 'Stop recording');
    expect(phone.recorders.size).toBe(1);
    await user.tap('Save');
  });

  test('on Create ZIP does not cancel it', async () => {
    const user = await atTheForm();
    phone.nextPick = [photo()];
    await user.tap('Take photo', 'Save', 'Export this record');
    const { File } = require('expo-file-system');
    const { copy } = File.prototype;
    File.prototype.copy = async function (target) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return copy.call(this, target);
    };
    await user.doubleTap('Create ZIP', 'Cancel');
    await user.wait(5000);
    expect(phone.shared).toHaveLength(1);
  });

  test('on the dial keeps the lock', async () => {
    const user = await launchApp();
    await user.standAt(46.95, 7.45);
    await user.point(57);
    await user.doubleTap('Lock bearing', 'Unlock');
    expect(user.count('Unlock')).toBe(1);
  });

  test('on the main path is not held up', async () => {
    const user = await launchApp();
    await user.toBearingStep();
    await user.tap('300 m');
    for (const name of ['Next', 'Continue to form', 'Save']) {
      expect(user.field(name)).toBeEnabled();
      await user.tap(name);
    }
  });
});
