import { savedTest } from '../testing/examples';
import { expect, test } from './support/app';

const history = (takenOn, ...values) => savedTest('us-history', values, takenOn);
const SEASON = [
  history('2026-11-02', 25, 1, 1, 1, 2, 2),
  history('2026-11-16', null, null, null, null, 5, null),
  history('2026-12-01', 42, null, null, null, null, null),
  history('2026-12-14', null, null, null, null, null, 5)
];

/** Starts on any tab, and ends on Progress. */
async function expectEverywhere(app, score, composite) {
  await app.tab('Home').tap();
  await expect(app.id('latest-test')).toContainText(`${score}Composite${composite}`);
  await expect(app.id('used-us-history').getByText(score, { exact: true })).toBeVisible();
  await app.tap('latest-test');
  await expect(app.id('progress-summary')).toContainText(`Latest: ${score} (${composite})`);
  await expect(app.id('chart-latest')).toContainText(composite);
}

test('a part moves one score on every screen, and so do its edit and its delete', async ({
  app
}) => {
  await app.open('/progress', { tests: SEASON });
  await app.button('Add a result').tap();
  await app.fill({ 'value-dbq': 7 });
  await app.tap('skip-blanks', 'save');
  await expect(app.id('toast')).toHaveText('Saved DBQ 7 / 7 · Your standing is now 4 (74.7%)');
  await app.tap('close');
  await expectEverywhere(app, '4', '74.7%');
  await expect(app.id('chart-part')).toHaveCount(4);
  await expect(app.id('test-row')).toHaveText([
    'Jan 6, 2027DBQ 7 / 7',
    'Dec 14, 2026Long essay 5 / 6',
    'Dec 1, 2026Multiple choice 42 / 55',
    'Nov 16, 2026DBQ 5 / 7',
    'Nov 2, 202637%2'
  ]);

  await app.id('test-row').first().tap();
  await expect(app.id('test-detail')).toContainText('If the rest goes as well5');
  await app.tap('edit', 'decrease-dbq', 'save');
  await expect(app.id('test-detail')).toContainText('85.7%');
  await app.tap('close');
  await expectEverywhere(app, '4', '71.1%');

  await app.id('test-row').first().tap();
  await app.confirmDelete();
  await expectEverywhere(app, '4', '67.6%');
});

test('Home gives the plan’s first line, and Progress the plan and what the standing is made of', async ({
  app
}) => {
  await app.open('/progress', { tests: SEASON });
  await app.tap('goal-5', 'trends');
  await expect(app.id('plan-line').first()).toHaveText('+2 more points on the DBQ 5 → 7');
  await expect(app.id('trend-mc')).toHaveText(
    'Multiple choice 42 / 5525 → 42 of 55 · last on Dec 1, 2026'
  );
  await app.tab('Home').tap();
  await expect(app.id('latest-test')).toContainText('Last added: Long essay 5 / 6');
  await expect(app.id('next-step-us-history')).toHaveText(
    'For a 5: +2 more points on the DBQ, and more'
  );
});

test('while a section is untried, the next step is to try it', async ({ app }) => {
  await app.open('/', { tests: [SEASON[2]] });
  await expect(app.id('latest-test')).toContainText('If the rest goes as well');
  await expect(app.id('used-us-history')).toContainText('1 test · 1 of 6 sections');
  await expect(app.id('next-step-us-history')).toHaveText('Try the DBQ next');
  await app.tap('used-us-history', 'trends');
  await expect(app.id('plan')).toContainText('Try the DBQ next');
  await expect(app.id('trend-dbq')).toHaveText('DBQ Not tried yet');
});
