import path from 'node:path';

import { tour } from '../e2e/tour';
import { test } from '../e2e/user';

const IN_README = ['capture', 'bearing-locked', 'result', 'detail', 'map'];

test.use({ deviceScaleFactor: 1.5 });

test('the README’s screenshots, and every other screen in test-results/', async ({
  user,
  page,
}) => {
  await tour(user, async (name) => {
    // Sheets fade in, and the dial settles.
    await page.waitForTimeout(500);
    await page.screenshot({
      path: path.join(
        IN_README.includes(name) ? 'docs/screenshots' : 'test-results/screens',
        `${name}.png`,
      ),
    });
  });
});
