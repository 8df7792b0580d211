import { variedRecords } from './records';
import { seed } from './seed';
import { expect, test } from './user';

async function drag(page, from, dx, dy) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 20 });
  await page.mouse.up();
}

test('a long list keeps its place while a record is open', async ({ user }) => {
  await seed(user, variedRecords(3000));
  await user.open('/observations');
  const list = user.page.getByTestId('observation-list');
  await expect
    .poll(
      () =>
        list.evaluate((box) => {
          const scroller = [box, ...box.children].find((el) => el.scrollHeight > el.clientHeight);
          return scroller && (scroller.scrollTop = scroller.scrollHeight);
        }),
      { intervals: [50], timeout: 60_000 },
    )
    .toBeGreaterThan(150_000);
  await user.page.waitForTimeout(500);

  const before = await user.rowSubjects();
  await user.rows().first().dispatchEvent('click');
  await user.sees('Find again');
  await user.tap('Back');
  await expect.poll(() => user.rowSubjects()).toEqual(before);
});

test('tapping clusters leads from all records down to one', async ({ user }) => {
  const records = variedRecords(3000).map((record) => ({ ...record, subject: 'Kite' }));
  await seed(user, records);
  await user.open('/map');
  const clusters = user.map().getByRole('button', { name: /^[\d']+ observations$/ });
  const counts = async () =>
    (await clusters.evaluateAll((all) => all.map((one) => one.ariaLabel))).map((name) =>
      Number(name.replace(/\D/g, '')),
    );
  await expect(clusters.first()).toBeVisible();
  let largest = Infinity;
  while (largest > 10) {
    await expect.poll(async () => Math.max(0, ...(await counts()))).toBeLessThan(largest);
    const now = await counts();
    largest = Math.max(0, ...now);
    if (largest > 10) await clusters.nth(now.indexOf(largest)).dispatchEvent('click');
  }
  await user.control('Kite').dispatchEvent('click');
  await user.tap(/^Kite, /);
  await user.sees('Find again');
});

test('the grid follows a drag and a pinch', async ({ user, page }) => {
  await user.open();
  await user.saveBearing('Red Kite');
  await user.open('/map');
  const target = () => user.centreOf(user.control('Red Kite'));
  const observer = () => user.centreOf(page.getByLabel('Observer of Red Kite'));
  const before = await target();
  const middle = await user.centreOf(user.map());
  await drag(page, { x: middle.x, y: middle.y - 100 }, 0, 80);
  expect((await target()).y - before.y).toBeGreaterThan(60);

  const length = async () => (await target()).x - (await observer()).x;
  const lengthBefore = await length();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const fingers = (gap) => [-gap, gap].map((dx) => ({ x: middle.x + dx, y: middle.y - 60 }));
  await touch('touchStart', fingers(120));
  for (let gap = 115; gap >= 50; gap -= 5) await touch('touchMove', fingers(gap));
  await touch('touchEnd', []);
  await expect.poll(length).toBeLessThan(0.7 * lengthBefore);
});

test('dragging the target slides it along its ray', async ({ user, page }) => {
  await user.open();
  await user.toBearingStep();
  await user.tap('200 m', 'Method: Estimate', 'On the map');
  await user.sees('200 m ± 50 m');
  const marker = (name) => user.centreOf(user.map().getByLabel(name, { exact: true }));
  const [observer, target] = [await marker('Observer'), await marker('Target')];
  await drag(page, target, (observer.x - target.x) / 2, 40);
  await user.sees(/^(9[89]|10[0-2]) m ± 2\d m$/);
  expect((await marker('Target')).y).toBeCloseTo(observer.y, 0);
});

test('a second tab says why it cannot open the records', async ({ user, context }) => {
  await user.open();
  await user.saveQuick('Kestrel');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await user.page.close();
  await second.goto('/observations');
  await expect(second.getByRole('button', { name: /^Kestrel, Quick/ })).toBeVisible();
});
