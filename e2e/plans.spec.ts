import { EXAMS } from '../src/data/catalog';
import { savedTest } from '../testing/examples';
import { expect, test } from './support/app';

const RESULTS = [38, 2, 2, 2, 4, 3];
const EASIER_TARGETS = [
  '+2 more points on the DBQ 4 → 6',
  '+7 more correct on Multiple choice 38 → 45',
  '+2 more points on the Long essay 3 → 5'
];

test('the balanced route is one tap away, and is remembered', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.typeIn(...RESULTS);
  await app.id('goal-5').tap();
  await expect(app.id('plan-line')).toHaveText([/DBQ 4 → 7/, /Long essay 3 → 6/]);
  await app.button('Easier targets').tap();
  await expect(app.id('plan-line')).toHaveText(EASIER_TARGETS);

  await app.open('/calculator/calculus-ab');
  await app.typeIn(22, 4, 3, 4, 1, 3, 0);
  await expect(app.id('plan-line').last()).toHaveText('+10 more points across 5 other tasks');
  await expect(app.page.locator('[data-testid^=target-]')).toHaveText([
    'to 25',
    'to 5',
    'to 5',
    'to 5',
    'to 5',
    'to 5',
    'to 4'
  ]);
  await expect(app.id('plan-route')).toHaveText('Fewest points');
});

test("Test Detail and Home give a saved test's plan for the present goal and route", async ({
  app
}) => {
  await app.open('/', { tests: [savedTest('us-history', RESULTS)] });
  await expect(app.id('next-step-us-history')).toHaveText("You're on track for a 4");
  await app.tap('used-us-history', 'test-row', 'goal-5', 'plan-route');
  await expect(app.id('plan-line')).toHaveText(EASIER_TARGETS);
  await expect(app.id('result-dbq')).toHaveText('DBQ to 64 / 7');
  await app.goHome();
  await expect(app.id('next-step-us-history')).toHaveText(
    'For a 5: +2 more points on the DBQ, and more'
  );
});

test('"New practice test" stays in view with every exam used', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/', { tests: EXAMS.map(({ id }) => savedTest(id, [20])) });
  await expect(page.locator('[data-testid^=next-step-]')).toHaveCount(23);
  await expect(app.button('New practice test')).toBeInViewport({ ratio: 1 });
});

test('from ten tests on, a label picks one student for the summary, chart, trends and list', async ({
  app
}) => {
  const labelled = (label, dbq) =>
    savedTest('us-history', [30, 2, 2, 2, dbq, 3], '2027-01-04', { label });
  const tests = [
    ...[3, 4, 5].map((dbq) => labelled('Zoë', dbq)),
    ...Array.from({ length: 7 }, () => labelled('Max', 7))
  ];
  await app.open('/progress', { tests: tests.slice(1) });
  await expect(app.id('label-filter')).toBeHidden();
  await app.open('/progress', { tests });
  await app.tap('trends');
  await expect(app.id('trend-dbq')).toContainText('7 → 7 → 7 of 7');

  await app.id('label-filter').pressSequentially(' ZOE ');
  await expect(app.id('test-row')).toHaveText([/^Zoë/, /^Zoë/, /^Zoë/]);
  await expect(app.id('trend-dbq')).toContainText('3 → 4 → 5 of 7');
  await expect(app.id('chart-point')).toHaveCount(3);
  await expect(app.id('progress-summary')).toContainText('Best: 4 (60.5%)');
  await app.id('test-row').first().tap();
  await app.id('close').tap();
  await expect(app.text('3 of 10 saved tests')).toBeVisible();

  await app.id('label-filter').pressSequentially('x');
  await expect(app.text('No label matches that.')).toBeVisible();
  await expect(app.id('label-filter')).toBeFocused();
});
