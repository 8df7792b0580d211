import { test } from './user';

test('shared text pastes back through the real clipboard, with a choice of places', async ({
  user,
  page,
}) => {
  await user.open();
  await user.saveBearing('Peregrine');
  await user.tap('Open in maps');
  await user.seesInView(page.getByText(/coordinates are copied/));
  await user.tap('Share');
  await user.sees('Copied, ready to paste into a message.');

  await user.open();
  await user.tap('Bearing capture');
  await user.field('Coordinates').press('ControlOrMeta+V');
  await user.seesInView(user.control('Observer: 46.948° N, 7.4474° E'));
  await user.tap('Target: 46.947999° N, 7.460574° E');
  await user.sees('46.947999, 7.460574', /^Typed · ± 2\d0 m$/);
});
