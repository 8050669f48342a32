import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import sirv from 'sirv';
import { eventually } from './eventually.mjs';
import { startFirefox } from './firefox.mjs';
import { startWebKit } from './webkit.mjs';

const THUMB = 24;
/** Longer than a double click, so that each click stands alone. */
const BETWEEN_CLICKS_MS = 500;

const server = createServer(sirv('dist', { single: true }))
  .listen(0, '127.0.0.1')
  .unref();
await once(server, 'listening');
const origin = `http://127.0.0.1:${server.address().port}`;

/** Runs in the page. Where a share of the way along an element lies, once nothing covers it. */
function spotOn(testID, share, inset) {
  const element = document.querySelector(`[data-testid="${testID}"]`);
  element.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = element.getBoundingClientRect();
  const spot = { x: x + inset + (width - 2 * inset) * share, y: y + height / 2 };
  if (!element.contains(document.elementFromPoint(spot.x, spot.y)))
    throw new Error(`${testID} is covered`);
  return spot;
}

function textOf(testID) {
  const element = document.querySelector(`[data-testid="${testID}"]`);
  return element?.matches('input') ? element.value : element?.textContent;
}

for (const [name, start] of Object.entries({ WebKit: startWebKit, Firefox: startFirefox })) {
  describe(name, () => {
    let browser;
    before(async () => (browser = await start()));
    after(() => browser.stop());

    const spot = (testID, share = 0.5, inset = 0) =>
      eventually(() => browser.evaluate(spotOn, testID, share, inset));
    const onTrack = (testID, share) => spot(testID, share, THUMB / 2);
    const click = async (...testIDs) => {
      for (const testID of testIDs) {
        await pause(BETWEEN_CLICKS_MS);
        await browser.click(await spot(testID, testID.startsWith('value-') ? 0.8 : 0.5));
      }
    };
    const sees = (testID, pattern) =>
      eventually(async () => assert.match(`${await browser.evaluate(textOf, testID)}`, pattern));
    const stored = async () => JSON.parse(await browser.evaluate(() => localStorage.tests));

    test('a click on a number selects it, so typing replaces it', async () => {
      await browser.open(`${origin}/calculator/us-history`);
      for (const [id, digits] of Object.entries({
        mc: '47',
        saq1: '3',
        saq2: '2',
        saq3: '3',
        dbq: '4',
        leq: '6'
      })) {
        await click(`value-${id}`);
        await browser.type(digits);
        await sees(`value-${id}`, new RegExp(`^${digits}$`));
      }
      await sees('composite', /^81\.2%$/);
      await click('value-leq');
      await browser.type('5');
      await sees('value-leq', /^5$/);
    });

    test('pick, slide, plan, save, correct, edit and reload', async () => {
      await browser.open(`${origin}/exams`);
      await click('exam-search');
      await browser.type('apush\n');
      await click('value-saq1');
      await browser.type('2\n2\n1\n3\n3\n');
      await browser.drag(await onTrack('slider-mc', 0), await onTrack('slider-mc', 34 / 55));
      await sees('value-mc', /^34$/);
      await click('increase-dbq', 'goal-5');
      await sees('predicted-score', /^3 or 4$/);
      await sees('plan-line', /^\+3 more points on the DBQ/);

      await click('label');
      await browser.type('AB');
      await click('save');
      await sees('toast', /^Saved 3 or 4 \(57\.6%\) · AB$/);
      await browser.click(await onTrack('slider-dbq', 6 / 7));
      await click('update');
      await sees('toast', /^Updated 4 \(64\.8%\)/);

      await browser.open(origin);
      await click('latest-test', 'edit', 'increase-mc');
      await browser.evaluate(() => history.back());
      await sees('confirm-discard', /Discard/);
      await browser.evaluate(() => history.back());
      await sees('confirm-discard', /undefined|null/);
      await click('save');
      await sees('test-detail', /AB.*65\.5%/);
      assert.deepEqual(
        (await stored()).map(({ label, composite }) => [label, composite]),
        [['AB', 65.5]]
      );
    });

    test('the sheet sets the counts', async () => {
      await browser.open(`${origin}/calculator/physics-1`);
      await click('paper', 'one-total', 'question-count');
      await browser.type('50\n45\n');
      await click('value-mc');
      await browser.type('43\n22');
      await sees('composite', /^67\.4%$/);
    });
  });
}
