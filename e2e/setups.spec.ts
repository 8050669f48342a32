import { savedTest } from '../testing/examples';
import { expect, test, WORKSHEET_2012 } from './support/app';

test('May 2027 is remembered for its exam, and each year stays editable', async ({ app }) => {
  const earlier = savedTest('statistics', [28, 3, 2, 3, 2, 2, 1]);
  await app.open('/calculator/statistics', { tests: [earlier] });
  await expect(app.id('format-2025-26')).toBeHidden();
  await app.tap('paper');
  await expect(app.id('format-2025-26')).toHaveAttribute('aria-pressed', 'true');
  await app.button('May 2027 42 questions').tap();
  await app.tap('paper-done');
  await app.typeIn(28, 7, 6, 8, 5);
  await app.expectScore('4', '65.8%');
  await app.save();

  await app.open('/progress');
  await app.id('test-row').last().tap();
  await app.id('edit').tap();
  await expect(app.sliders()).toHaveCount(7);
  await app.tap('paper', 'format-2026-27', 'paper-done', 'save');
  await expect(app.text('Discard saved results?')).toBeVisible();
  await app.button('Keep editing').tap();
  expect((await app.stored())[0]).toEqual(earlier);
  await app.tap('close', 'confirm-discard');
  await app.open('/calculator/statistics');
  await expect(app.sliders()).toHaveCount(5);
  await app.open('/calculator/calculus-ab');
  await expect(app.id('slider-mc')).toHaveAttribute('max', '45');
});

test('the year is asked once, shows in the exam list, and outlasts the last test’s settings', async ({
  app
}) => {
  await app.open('/exams', {
    tests: [savedTest('statistics', [9], '2027-01-04', { paper: { questions: 20 } })]
  });
  await app.tap('exam-calculus-ab', 'format-2026-27');
  await expect(app.id('format-2026-27')).toBeHidden();
  await app.tap('close');
  await expect(app.id('exam-calculus-ab')).toContainText('42 questions');
  await app.tap('exam-statistics', 'paper', 'format-2026-27', 'last-paper', 'paper-done');
  await expect(app.id('paper')).toContainText('May 2027 format · 20 questions');
});

test('one essay takes one more tap, which can be taken back', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.finger.slide(app.id('slider-dbq'), 5);
  await app.expectScore('1', '17.9%');
  await app.button('Skip them → 4').dblclick();
  await app.expectScore('4', '71.4%');
  await expect(app.text('If the rest goes as well')).toBeVisible();
  await expect(app.id('plan-line')).toHaveText(['For a 4, you need 57% of the rest']);
  await expect(app.id('plan-route')).toBeHidden();
  await expect(app.page.getByPlaceholder('–')).toHaveCount(5);
  await app.button('Count as 0').tap();
  await app.expectScore('1', '17.9%');
});

test('a quiz starts from a tap on "/ 55"', async ({ app, page }) => {
  await app.open('/calculator/us-history');
  await app.tap('out-of-mc');
  await expect(app.id('question-count')).toBeFocused();
  await page.keyboard.type('25\n');
  await app.slideIn([18]);
  await app.tap('skip-blanks');
  await app.save();
  expect(await app.stored()).toMatchObject([
    { raw: { mc: 18 }, composite: 72, paper: { questions: 25 } }
  ]);
  await app.tap('out-of-mc');
  await page.clock.runFor(200);
  await expect(app.id('question-count')).toBeFocused();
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
  await expect(app.id('paper')).toContainText('50 questions · One total');
  await expect(app.id('paper')).toBeFocused();
  await app.typeIn(43, 22);
  await app.expectScore('4', '67.4%');
});

test('a worksheet decides everything, and is set once for a stack of tests', async ({ app }) => {
  await app.open('/calculator/calculus-ab');
  await app.tap('paper', 'worksheet');
  await expect(app.id('worksheet-5')).toBeInViewport({ ratio: 1 });
  await app.fill(WORKSHEET_2012);
  await expect(app.id('worksheet-mc')).toHaveAttribute('placeholder', '54');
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

  await app.open('/calculator/calculus-ab');
  await expect(app.id('paper')).toContainText('Worksheet');
  await app.page.clock.fastForward('24:00:00');
  await app.open('/calculator/calculus-ab');
  await expect(app.id('paper')).toContainText('Test setup');
  await app.tap('paper', 'last-paper', 'paper-done');
  await expect(app.id('paper')).toContainText('Worksheet');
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

  await page.goBack();
  await app.button('Cancel').tap();
  await expect(app.id('paper')).toContainText('Test setup');
  await expect(app.sliders()).toHaveCount(7);
});

test('blanks can be skipped from the toast', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.slideIn([44]);
  await app.save();
  await expect(app.id('toast')).toContainText('5 blank rows counted as 0');
  await app.button('Skip them').tap();
  await app.expectScore('5', '80%');
  await expect(app.id('save')).toHaveText('Saved');
  expect(await app.stored()).toMatchObject([
    { composite: 80, paper: { leftOut: ['saq1', 'saq2', 'saq3', 'dbq', 'leq'] } }
  ]);
});
