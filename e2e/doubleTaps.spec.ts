import { setTimeout as pause } from 'node:timers/promises';
import { savedTest } from '../testing/examples';
import { CLOSE_CALL, expect, test } from './support/app';

const saved = savedTest('us-history', CLOSE_CALL);

/** The clock stands still between the taps, so a slow machine still makes them a double tap. */
async function doubleTap({ page }, element, offsetY = 0) {
  await element.tap({ trial: true });
  const { x, y, width, height } = await element.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (let taps = 0; taps < 2; taps += 1) {
    await page.touchscreen.tap(x + width * 0.65, y + height / 2 + offsetY);
    await pause(200);
  }
  await page.clock.resume();
}

test('a double tap does not confirm a delete', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/settings', { tests: [saved] });
  await doubleTap(app, app.id('delete-all'), 20);
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await app.stored()).toEqual([saved]);
});

test('a double tap on an exam sets no slider', async ({ app }) => {
  await app.open('/exams');
  await doubleTap(app, app.id('exam-calculus-bc'), 10);
  await expect(app.id('composite')).toHaveText('0%');
});

test('a double tap on a day sets no slider', async ({ app }) => {
  await app.open(`/calculator/us-history?edit=${saved.id}`, { tests: [saved] });
  await app.id('date').tap();
  await doubleTap(app, app.id('day-2027-01-05'));
  await expect(app.id('date')).toHaveText('Jan 5');
  await expect(app.id('composite')).toHaveText('57.6%');
});
