import { savedTest } from '../testing/examples';
import { expect, test } from './support/app';

/** Runs in the page. Notes the test ID around each component that React redraws. */
function watchReact() {
  const PERFORMED_WORK = 1;
  window.redrawn = [];
  const visit = (fiber, area) => {
    const testID = fiber.memoizedProps?.testID ?? area;
    if (fiber.flags & PERFORMED_WORK) window.redrawn.push(testID);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child, testID);
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current, 'app')
  };
}

test('a step redraws no other slider and no hidden tab, and a save no hidden tab', async ({
  app,
  page
}) => {
  const redrawsOf = async (act) => {
    await page.clock.runFor(1000);
    await page.evaluate(() => (window.redrawn = []));
    await act();
    return page.evaluate(() => window.redrawn);
  };
  await page.addInitScript(watchReact);
  await app.open('/', { tests: [savedTest('us-history', [30])] });
  for (const name of ['Progress', 'Settings', 'Exams']) await app.tab(name).tap();
  await app.id('exam-us-history').tap();
  await app.slideIn([20, 2, 2, 2, 2, 2]);
  await app.id('slider-mc').focus();

  // Only the plan: the slider, its number and the card's figures are written to.
  const step = await redrawsOf(async () => {
    await page.keyboard.press('ArrowRight');
    await page.waitForFunction(() => window.redrawn.includes('plan'));
  });
  await expect(app.id('composite')).toHaveText('40.7%');
  expect([...new Set(step)].sort()).toEqual(['plan']);

  const jump = await redrawsOf(() => page.keyboard.press('End'));
  expect(jump).toContain('predicted-score');
  expect(
    jump.filter((area) => /^((slider|value)-(?!mc)|increase|decrease|test-|chart)/.test(area))
  ).toEqual([]);

  const save = await redrawsOf(() => app.save());
  expect(save).toContain('toast');
  expect(save.filter((area) => /^(slider|test-|chart)/.test(area))).toEqual([]);
});
