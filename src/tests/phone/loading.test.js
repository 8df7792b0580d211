import { launchApp } from '../support/app';
import { aRecord } from '../support/factories';
import { launchJobs } from '../support/jobs';

async function launchWith(count, url) {
  const app = await launchJobs();
  for (let made = 0; made < count; made++)
    await app.writeRecord(aRecord({ subject: `Bird ${made}` }));
  return launchApp(url);
}

const listOf = (user) => user.screen.UNSAFE_getAllByProps({ testID: 'observation-list' })[0].props;

test('the list keeps the pages it has shown when a record changes', async () => {
  const user = await launchWith(90, '/observations');
  await user.does(() => [1, 2].forEach(() => listOf(user).onEndReached()));
  expect(listOf(user).data).toHaveLength(80);
  await user.tap(/^Bird 89, /, 'Delete', 'Delete');
  const subjects = listOf(user).data.map((row) => row.subject);
  expect([subjects.length, subjects[0], subjects.at(-1)]).toEqual([80, 'Bird 88', 'Bird 9']);
});

test('a failed read says so, and "Try again" shows the records', async () => {
  const user = await launchWith(1);
  phone.fault = { name: /FROM observations/ };
  await user.tap('Statistics');
  user.sees('This could not be loaded');
  phone.fault = null;
  await user.tap('Try again');
  user.sees('Top subjects');
  user.misses('This could not be loaded');
});
