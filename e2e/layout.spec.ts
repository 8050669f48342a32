import { EXAMS } from '../src/data/catalog';
import { expect, test } from './support/app';
import { layoutFaults } from './support/layout';
import { onEveryScreen } from './support/screens';

// A browser shows text at 200% by halving the viewport.
const SIZES = [
  ['320×568', 320, 568],
  ['390×844', 390, 844],
  ['a tablet', 820, 1180],
  ['390×844 at 200%', 195, 422],
  ['320×568 at 200%', 160, 284]
];

/** Runs in the page. Sweeps each slider and lists the different layouts that it passes through. */
async function sweepSliders() {
  const sliders = [...document.querySelectorAll('[type=range]')];
  const rows = document.querySelector('[data-testid=rows]');
  const plan = document.querySelector('[data-testid=plan]');
  const layouts = new Set();
  let spills = 0;
  for (const slider of sliders) {
    for (let value = 0; value <= slider.max; value += 1) {
      slider.value = value;
      slider.dispatchEvent(new Event('input', { bubbles: true }));
      await Promise.resolve();
      layouts.add(
        JSON.stringify([
          rows.scrollHeight,
          ...[rows, ...sliders].map((element) => element.getBoundingClientRect())
        ])
      );
      const lastLine = [...plan.querySelectorAll('[data-testid=plan-line]')].at(-1);
      if (lastLine?.getBoundingClientRect().bottom > plan.getBoundingClientRect().bottom)
        spills += 1;
    }
  }
  return { layouts: layouts.size, spills };
}

function zeroSliders() {
  for (const slider of document.querySelectorAll('[type=range]')) {
    slider.value = 0;
    slider.dispatchEvent(new Event('input'));
  }
}

for (const [size, width, height] of SIZES) {
  test.describe(size, () => {
    test.use({ viewport: { width, height } });

    test('all 23 Calculators fit, keep the score in view and hold still while sliding', async ({
      app,
      page
    }) => {
      test.slow();
      for (const { id, formats } of EXAMS) {
        await app.open(`/calculator/${id}`);
        await expect(app.sliders()).toHaveCount(formats['2025-26'].length);
        await expect(app.text('May 2027')).toHaveCount(formats['2026-27'] ? 1 : 0);
        await app.id('goal-5').tap();
        await expect(app.id('goal-5')).toHaveAttribute('aria-pressed', 'true');
        await expect.poll(() => layoutFaults(page), id).toEqual([]);
        for (const otherRoute of ['Fewest points', 'Easier targets']) {
          expect(await page.evaluate(sweepSliders), id).toEqual({ layouts: 1, spills: 0 });
          await page.evaluate(zeroSliders);
          await app.id('plan-route').tap();
          await expect(app.id('plan-route')).toHaveText(otherRoute);
        }

        // With a slip's note, and the workings open.
        await app.id('value-mc').fill('99');
        for (const slider of (await app.sliders().all()).slice(1).reverse()) await slider.fill('1');
        await app.button('How this is worked out').tap();
        await expect.poll(() => layoutFaults(page), id).toEqual([]);
        await expect(app.id('predicted-score')).toBeInViewport({ ratio: 1 });
        await expect(app.id('save')).toBeInViewport({ ratio: 1 });
      }
    });

    test('so do a part of an exam, May 2027 Statistics, and a change after Save', async ({
      app,
      page
    }) => {
      const expectSteady = async () => {
        await expect.poll(() => layoutFaults(page)).toEqual([]);
        expect(await page.evaluate(sweepSliders)).toEqual({ layouts: 1, spills: 0 });
      };
      await app.open('/calculator/statistics');
      await app.tap('format-2026-27', 'increase-mc', 'increase-frq1', 'date', 'day-2027-01-04');
      await app.save();
      await page.clock.runFor(9000);
      await expectSteady();
      await expect(app.id('update')).toBeVisible();
      await app.tap('reset', 'increase-mc', 'skip-blanks', 'goal-5');
      await expectSteady();
    });

    test('every other screen fits', async ({ app, page }) => {
      await onEveryScreen(app, (name) =>
        expect
          .configure({ soft: true })
          .poll(() => layoutFaults(page), name)
          .toEqual([])
      );
    });
  });
}

test('the layout check notices a fault', async ({ app, page }) => {
  await app.open('/calculator/biology');
  await app.id('label').waitFor();
  await page.addStyleTag({
    content:
      '[data-testid=reset] { right: -30px !important } [data-testid=label] { min-height: 0 !important; height: 20px; margin-top: -30px }'
  });
  expect(await layoutFaults(page)).toEqual(
    expect.arrayContaining(['cut off: reset', 'small: label', 'overlap: slider-frq6 / label'])
  );
});

test('on a short screen the plan starts collapsed', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/calculator/us-history');
  await app.id('increase-mc').tap();
  await expect(app.id('plan-line')).toHaveCount(1);
  await app.id('plan').tap();
  await expect(app.id('plan-line')).toHaveCount(3);
  await expect.poll(() => layoutFaults(page)).toEqual([]);
});

test('clearing a slip under a two-line name does not move its slider', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await app.open('/calculator/psychology');
  await app.id('value-ebq').fill('3.5');
  await page.clock.runFor(200);
  const before = await app.id('slider-ebq').boundingBox();
  await app.finger.slide(app.id('slider-ebq'), 5);
  await expect(app.text('Enter a whole number')).toBeHidden();
  expect(await app.id('slider-ebq').boundingBox()).toEqual(before);
});

test("US History's six rows fit at 390×844, and the toast leaves the plan in view", async ({
  app
}) => {
  await app.open('/calculator/us-history');
  await app.slideIn([34, 2, 2, 1, 4, 3]);
  for (const slider of await app.sliders().all()) await expect(slider).toBeInViewport({ ratio: 1 });
  await app.save();
  const [toast, plan] = [await app.id('toast').boundingBox(), await app.id('plan').boundingBox()];
  expect(toast.y + toast.height).toBeLessThan(plan.y);
});

test('on its side with the keyboard open, the field and the score stay in view', async ({
  app,
  page
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open('/calculator/us-history');
  await app.id('value-dbq').tap();
  await page.setViewportSize({ width: 844, height: 140 });
  for (const testID of ['value-dbq', 'value-leq', 'label']) {
    await expect(app.id(testID)).toBeFocused();
    await expect(app.id(testID)).toBeInViewport({ ratio: 1 });
    await expect(app.id('predicted-score')).toBeInViewport({ ratio: 1 });
    await page.keyboard.type('3\n');
  }
  await app.save();
});
