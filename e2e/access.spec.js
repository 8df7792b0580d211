import axe from 'axe-core';

import { tour } from './tour';
import { expect, test } from './user';
import { VIEWS } from './views';

/** Runs in the page. Names each text that is cut off, runs off the screen or breaks inside a word. */
function clippedTexts() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const faults = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (element.closest('svg, script, textarea, [aria-hidden=true]')) continue;
    if (!element.checkVisibility({ visibilityProperty: true })) continue;

    const range = new Range();
    const isBroken = [...node.data.matchAll(/[^\s-]+/g)].some(({ index, 0: word }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getClientRects().length > 1;
    });
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    let isCut = false;
    for (let box = element; box && !isCut; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'auto' || box.dataset.testid === 'map') break;
      const { left, right, bottom } = box.getBoundingClientRect();
      isCut = overflowX === 'hidden' && (text.left < left - 1 || text.right > right + 1);
      if (overflowY === 'auto') break;
      isCut ||= overflowY === 'hidden' && text.bottom > bottom + 1;
    }
    if (isBroken || isCut) faults.push(node.data);
  }
  return faults;
}

/** Runs in the page. */
async function seriousViolations() {
  const { violations } = await window.axe.run();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const [name, view] of Object.entries(VIEWS)) {
  test.describe(name, () => {
    test.use(view);

    test('axe finds nothing serious and no text is cut off, on any screen', async ({
      user,
      page,
    }) => {
      test.slow();
      await page.addInitScript(axe.source);
      await tour(user, async (screen) => {
        expect.soft(await page.evaluate(clippedTexts), screen).toEqual([]);
        expect.soft(await page.evaluate(seriousViolations), screen).toEqual([]);
      });
    });
  });
}
