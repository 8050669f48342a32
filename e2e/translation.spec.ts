import { savedTest } from '../testing/examples';
import { expect, test } from './support/app';
import { onEveryScreen } from './support/screens';

/** Runs in the page. Swaps each text node for elements, now and from now on, as a browser's translator does. */
function translate() {
  window.splitTexts = [];
  const swap = () => {
    const texts = document.evaluate(
      '//body//text()[not(ancestor::font | ancestor::script | ancestor::noscript)]',
      document,
      null,
      XPathResult.ORDERED_NODE_SNAPSHOT_TYPE
    );
    for (let index = 0; index < texts.snapshotLength; index += 1) {
      const text = texts.snapshotItem(index);
      if (!text.data.trim() || text.parentElement.closest('svg')) continue;
      // React holds on to a text node only if it has siblings.
      if (text.parentElement.childNodes.length > 1) window.splitTexts.push(text.data);
      const font = document.createElement('font');
      font.append(text.data);
      text.replaceWith(font);
    }
  };
  new MutationObserver(swap).observe(document, {
    subtree: true,
    childList: true,
    characterData: true
  });
}

test.beforeEach(({ page }) => page.addInitScript(translate));

test('no screen has text that translating would cut off from React', async ({ app, page }) => {
  await onEveryScreen(app, async (name) => {
    expect(await page.locator('font').count(), name).toBeGreaterThan(0);
    expect(await page.evaluate(() => window.splitTexts), name).toEqual([]);
  });
});

test('a translated page follows the sliders, and saves and edits', async ({ app, page }) => {
  await app.open('/calculator/us-history', { tests: [savedTest('us-history', [20])] });
  await app.button('How this is worked out').tap();
  for (const [correct, score, composite] of [
    [44, '1 or 2', '32%'],
    [55, '2', '40%'],
    [0, '1', '0%'],
    [44, '1 or 2', '32%']
  ]) {
    await app.id('slider-mc').fill(`${correct}`);
    await app.expectScore(score, composite);
  }
  await app.save();
  await app.button('Skip them').tap();
  await app.goHome();
  await app.tap('used-us-history', 'goal-5');
  await app.id('test-row').first().tap();
  await app.tap('edit', 'increase-mc', 'save');
  await expect(app.id('test-detail')).toContainText('81.8%');
  expect(await page.evaluate(() => window.splitTexts)).toEqual([]);
});
