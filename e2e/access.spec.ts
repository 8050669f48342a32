import axe from 'axe-core';
import { expect, test } from './support/app';
import { onEveryScreen } from './support/screens';

async function violations(page) {
  await page.evaluate(axe.source);
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const results = await page.evaluate((runOnly) => window.axe.run({ runOnly }), tags);
  expect(results.passes.length).toBeGreaterThan(0);
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('axe finds no WCAG 2.2 AA violation on any screen', async ({ app, page }) => {
      await onEveryScreen(app, async (name) =>
        expect.soft(await violations(page), name).toEqual([])
      );
    });

    test('nor in a plan, a slip, the workings or a toast', async ({ app, page }) => {
      await app.open('/calculator/psychology');
      await app.slideIn([50, 4, 4]);
      await app.button('How this is worked out').tap();
      await app.save();
      expect(await violations(page)).toEqual([]);

      await app.tap('increase-mc', 'reset');
      await expect(app.button('Undo')).toBeVisible();
      expect(await violations(page)).toEqual([]);
      await app.button('Undo').tap();

      await app.breakStorage('setItem');
      await app.id('goal-5').tap();
      await app.id('value-aaq').fill('3.5');
      await app.id('value-ebq').fill('99');
      await expect(app.id('toast')).toContainText("Couldn't save");
      expect(await violations(page)).toEqual([]);
    });
  });
}

test('a slider has a name and a spoken value, and takes arrow, Home and End keys', async ({
  app,
  page
}) => {
  await app.open('/calculator/us-history');
  const slider = page.getByRole('slider', { name: 'DBQ' });
  for (const [key, value] of [
    ['ArrowRight', 1],
    ['ArrowUp', 2],
    ['End', 7],
    ['ArrowLeft', 6],
    ['ArrowDown', 5],
    ['Home', 0]
  ]) {
    await slider.press(key);
    await expect(slider).toHaveAttribute('aria-valuetext', `${value} of 7 points`);
    await expect(app.id('value-dbq')).toHaveValue(`${value}`);
  }
});

test('a change of score and a toast are each announced once', async ({ app, page }) => {
  await app.open('/calculator/us-history');
  await page.evaluate(() => {
    window.announced = [];
    for (const region of document.querySelectorAll('[aria-live]')) {
      const observer = new MutationObserver(() => window.announced.push(region.textContent));
      observer.observe(region, { subtree: true, childList: true, characterData: true });
    }
  });
  for (let step = 0; step < 55; step += 1) await app.id('slider-mc').press('ArrowRight');
  await app.save();
  expect(await page.evaluate(() => window.announced.filter(Boolean))).toEqual([
    '1 or 2',
    '2',
    'Saved 2 (40%) · 5 blank rows counted as 0Skip them'
  ]);
});

test('Tab reaches each control of the Calculator with a visible ring, and none of a hidden tab', async ({
  app,
  page
}) => {
  await app.open('/progress/cs-principles');
  await app.button('Add a result').tap();
  await app.id('increase-mc').tap();
  await app.button('Close').focus();
  const stops = [];
  while (stops.at(-1) !== 'reset' && stops.length < 30) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');
    stops.push((await page.locator(':focus').getAttribute('data-testid')) ?? 'workings');
  }
  const row = (id) => ['value', 'decrease', 'slider', 'increase'].map((part) => `${part}-${id}`);
  expect(stops).toEqual([
    'paper',
    'skip-blanks',
    ...row('mc').toSpliced(1, 0, 'out-of-mc'),
    ...row('create'),
    'label',
    'date',
    'workings',
    'plan-toggle',
    'plan-route',
    'goal-3',
    'goal-4',
    'goal-5',
    'save',
    'reset'
  ]);
  await expect(app.id('switch-exam')).toBeHidden();
});

for (const [reducedMotion, transform] of [
  ['no-preference', 'matrix(0.97, 0, 0, 0.97, 0, 0)'],
  ['reduce', 'none']
]) {
  test(`a pressed button darkens, and shrinks unless motion is reduced (${reducedMotion})`, async ({
    app,
    page
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    await app.finger.down(await app.finger.centreOf(app.button('Pick an exam')));
    await expect(app.button('Pick an exam')).toHaveCSS('background-color', 'rgb(21, 88, 196)');
    await expect(app.button('Pick an exam')).toHaveCSS('transform', transform);
  });
}
