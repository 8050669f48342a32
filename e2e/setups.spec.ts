import { savedTest } from '../testing/examples';
import { expect, test, WORKSHEET_2012 } from './support/app';

const MC_ONLY = [44, null, null, null, null, null];

test('May 2027 is remembered for its exam, and each year stays editable on one chart', async ({
  app
}) => {
  const earlier = savedTest('statistics', [28, 3, 2, 3, 2, 2, 1]);
  await app.open('/calculator/statistics', { tests: [earlier] });
  await expect(app.id('format-2025-26')).toHaveAttribute('aria-pressed', 'true');
  await app.button('May 2027 42 questions').tap();
  await app.typeIn(28, 7, 6, 8, 5);
  await app.expectScore('4', '65.8%');
  await app.save();

  await app.open('/progress');
  await expect(app.id('chart-point')).toHaveCount(2);
  await app.id('test-row').last().tap();
  await app.id('edit').tap();
  await expect(app.sliders()).toHaveCount(7);
  await app.open('/calculator/statistics');
  await expect(app.sliders()).toHaveCount(5);
  await app.open('/calculator/calculus-ab');
  await expect(app.id('slider-mc')).toHaveAttribute('max', '45');
});

test('multiple choice only takes three more taps, and is a part wherever it shows', async ({
  app
}) => {
  await app.open('/calculator/us-history', {
    tests: [savedTest('us-history', [34, 2, 2, 1, 4, 3])]
  });
  await app.id('paper').tap();
  await app.button('Multiple choice only').tap();
  await app.id('paper-done').tap();
  await app.slideIn([44]);
  await expect(app.sliders()).toHaveCount(1);
  await app.expectScore('5', '80%');
  await expect(app.text('If the rest goes as well')).toBeVisible();
  await expect(app.id('plan-line')).toHaveText(['For a 4, you need 47% of the rest']);
  await app.save();

  await app.goHome();
  await expect(app.id('latest-test')).toContainText('Part: Multiple choice only');
  await expect(app.id('streak')).toContainText('Practiced this week');
  await expect(app.id('used-us-history')).toContainText('2 tests · Jan 43 or 4');
  await app.id('used-us-history').tap();
  await expect(app.id('progress-summary')).toHaveText(
    'Best: 3 or 4 (57.6%) · Latest: 3 or 4 (57.6%)'
  );
  await expect(app.id('chart-part')).toHaveCount(1);
  await expect(app.id('chart').locator('polyline')).toHaveAttribute('points', /^\S+$/);
  await app.id('test-row').filter({ hasText: 'Part: Multiple choice only' }).tap();
  await expect(app.id('test-detail')).toContainText('If the rest goes as well');
  await expect(app.text('Not done')).toHaveCount(5);
});

test('an exam with only parts says so on Home and on Progress', async ({ app }) => {
  await app.open('/', { tests: [savedTest('us-history', MC_ONLY)] });
  await expect(app.id('used-us-history')).toContainText('Part: Multiple choice only');
  await expect(app.id('next-step-us-history')).toHaveText('For a 4, you need 47% of the rest');
  await app.id('used-us-history').tap();
  await expect(app.id('progress-summary')).toHaveText(
    'Best: 5 (80%, part) · Latest: 5 (80%, part)'
  );
});

test('a prep book with other counts, by keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  await app.open('/calculator/physics-1');
  await app.id('paper').press('Enter');
  await app.id('question-count').focus();
  await keyboard.type('50');
  for (const key of ['Tab', 'Space', 'Tab']) await keyboard.press(key);
  await expect(app.id('total-points')).toHaveValue('40');
  await keyboard.type('45\n');
  await expect(app.id('paper')).toContainText('Whole exam · 50 questions');
  await expect(app.id('paper')).toBeFocused();
  await app.typeIn(43, 22);
  await app.expectScore('4', '67.4%');
});

test('a worksheet decides everything, and is set once for a stack of papers', async ({ app }) => {
  await app.open('/calculator/calculus-ab');
  await app.tap('paper', 'worksheet');
  await app.fill(WORKSHEET_2012);
  await app.id('paper-done').tap();
  await app.typeIn(22, 5, 5, 5, 4, 4, 4);
  await app.expectScore('3', '49.4%');
  await expect(app.id('next-score')).toHaveText('1 more worksheet point to a 4');
  await expect(app.id('plan-line')).toHaveText(['+1 more correct on Multiple choice 22 → 23']);
  await app.button('How this is worked out').tap();
  await expect(app.id('workings')).toContainText(/53 of 108 points.*4 from 54 worksheet points/);
  await app.save();
  await app.id('reset').tap();
  await app.typeIn(23, 5, 5, 4, 4, 4, 4);
  await app.expectScore('4', '49.6%');
  await app.save();

  await app.open('/');
  await expect(app.id('latest-test')).toContainText('Worksheet cutoffs');
  await app.open('/calculator/calculus-ab');
  await expect(app.id('paper')).toContainText('Whole exam');
  await app.tap('paper', 'last-paper', 'paper-done');
  await expect(app.id('paper')).toContainText('Whole exam · Worksheet');
});

test('a bad entry is named beside it, and changes nothing', async ({ app, page }) => {
  await app.open('/exams');
  await app.tap('exam-calculus-ab', 'paper', 'worksheet');
  await app.fill({ ...WORKSHEET_2012, 'worksheet-3': 30, 'worksheet-4': 54.5, 'worksheet-5': '' });
  await app.id('paper-done').tap();
  await expect(app.id('worksheet-3')).toBeFocused();
  await expect(app.id('worksheet-3')).toHaveAccessibleDescription(
    'Must be above 33, the cutoff for a 2'
  );
  await expect(app.id('worksheet-4')).toHaveAccessibleDescription('Enter a whole number');
  await expect(app.id('worksheet-5')).toHaveAccessibleDescription('Enter a number');

  await app.button('Multiple choice only').tap();
  await app.tap('worksheet', 'did-mc', 'paper-done');
  await expect(app.text('Tick at least one part')).toBeInViewport();
  await page.goBack();
  await app.button('Cancel').tap();
  await expect(app.id('paper')).toContainText('Whole exam');
  await expect(app.sliders()).toHaveCount(7);
});

test('zeros can be left out from the toast', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.slideIn([44]);
  await app.save();
  await expect(app.id('toast')).toContainText('Free response counted as 0');
  await app.button('Leave it out').tap();
  await app.expectScore('5', '80%');
  await expect(app.id('save')).toHaveText('Saved');
  expect(await app.stored()).toMatchObject([
    { composite: 80, paper: { leftOut: ['saq1', 'saq2', 'saq3', 'dbq', 'leq'] } }
  ]);
});

test('and later from Test Detail', async ({ app }) => {
  const zeros = savedTest('us-history', [0, 2, 2, 2, 5, 4]);
  await app.open(`/test/${zeros.id}`, { tests: [zeros] });
  await expect(app.text('Multiple choice counted as 0')).toBeVisible();
  await app.button('Leave it out').tap();
  await expect(app.id('test-detail')).toContainText(/Part: Free response only.*68\.7%/s);
  await expect(app.button('Leave it out')).toBeHidden();
});
