import { tour } from '../e2e/tour';
import { test } from '../e2e/user';
import { VIEWS } from '../e2e/views';

const IN_README = ['capture', 'bearing-locked', 'result', 'detail', 'map'];

for (const [name, view] of Object.entries(VIEWS)) {
  test.describe(name, () => {
    test.use({ ...view, deviceScaleFactor: 1.5 });

    test('every screen, into test-results/screens/', async ({ user, page }) => {
      test.slow();
      await tour(user, async (screen) => {
        await page.screenshot({ path: `test-results/screens/${name}/${screen}.png` });
        if (name === '390x844' && IN_README.includes(screen))
          await page.screenshot({ path: `docs/screenshots/${screen}.png` });
      });
    });
  });
}
