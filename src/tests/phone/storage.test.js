import { launchApp } from '../support/app';
import { aRecord } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { rowsOf } from '../support/process';
import { uniforms } from '../support/random';

test('pasted control characters cut nothing, and an unseen subject is none', async () => {
  const user = await launchApp();
  await user.startQuick();
  for (const unseen of ['\0', '\u200b', ' \u200d\u200e\u3164']) {
    await user.save(unseen);
    user.sees('Name the species or subject.');
  }
  await user.fill({ Notes: 'one\0 two\n🐦‍⬛', Behaviour: '\0singing' });
  await user.save("\0Robert'); DROP TABLE observations;--\u200b");
  expect(rowsOf('SELECT subject, behaviour, notes FROM observations')).toEqual([
    {
      subject: "Robert'); DROP TABLE observations;--",
      behaviour: 'singing',
      notes: 'one two\n🐦‍⬛',
    },
  ]);
});

test.each([
  ['database or disk is full', 'The storage is full. Make room, then try again.'],
  ['database disk image is malformed', 'The database file is damaged.'],
])('a save that fails with "%s" says so in words', async (message, words) => {
  const user = await launchApp();
  await user.startQuick();
  phone.fault = { name: /INSERT INTO observations/, message };
  await user.save('Dipper');
  user.sees(words);
});

describe('no copy of a deleted record’s text stays in the file', () => {
  /** Records of mixed sizes, written in no order, make pages split and leave copies behind. */
  async function deleteMany(spareBytes = 0) {
    const app = await launchJobs();
    const random = uniforms(7, 3000);
    phone.database.exec(`CREATE TABLE ballast AS SELECT zeroblob(${spareBytes})`);
    // As in a file whose old copies are not blanked.
    phone.database.exec('PRAGMA secure_delete = OFF');
    const records = Array.from({ length: 300 }, (_, index) =>
      aRecord({
        subject: `${random()} ${index % 2 ? 'secret' : 'plain'}`,
        notes: 'n'.repeat(random() * 900),
      }),
    );
    for (const record of records) await app.writeRecord(record);
    phone.database.exec('PRAGMA secure_delete = ON');
    for (const record of records)
      if (record.subject.endsWith('secret')) await app.deleteRecord(record);
  }
  const copies = () =>
    Buffer.from(phone.database.export())
      .toString('latin1')
      .match(/secret/g);

  test('a moment after the deletion', async () => {
    await deleteMany();
    await jest.advanceTimersByTimeAsync(1500);
    expect(copies()).toBeNull();
  });

  test('of a large logbook once the user leaves the app, so that no tap waits for it', async () => {
    await deleteMany(2e6);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phone.operations.filter((sql) => /VACUUM/.test(sql))).toEqual([]);
    phone.setAppState('background');
    await jest.advanceTimersByTimeAsync(1);
    expect(copies()).toBeNull();
  });

  test('after the next launch, if the app ended first', async () => {
    await deleteMany();
    expect(copies()).not.toBeNull();
    await launchJobs();
    expect(copies()).toBeNull();
    expect(rowsOf('SELECT * FROM observations')).toHaveLength(150);
  });
});
