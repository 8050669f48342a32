import { savedTest } from '../testing/examples';
import { expect, test } from './support/app';

const STUDENTS = Array.from({ length: 30 }, (_, index) => ({
  label: `Student ${index + 1}`,
  raw: { mc: 20 + index, saq1: index % 4, saq2: 2, saq3: 1, dbq: index % 8, leq: index % 7 }
}));

const keysFor = ({ raw, label }) => [...Object.values(raw), label].join('\n');

test.describe('on a laptop', () => {
  test.use({ viewport: { width: 1280, height: 720 }, hasTouch: false, isMobile: false });

  test('thirty tests by keyboard alone give thirty records', async ({ app, page }) => {
    const { keyboard } = page;
    await app.open('/exams');
    await keyboard.press('Tab');
    await keyboard.type('apush\n');
    await expect(app.id('save')).toBeVisible();
    for (let stops = 0; stops < 3; stops += 1) await keyboard.press('Tab');
    await expect(app.id('value-mc')).toBeFocused();

    // With no pause at all: Enter leads on to Save, and Tab from there to Reset.
    for (const student of STUDENTS) {
      await keyboard.type(`${keysFor(student)}\n\n`);
      await keyboard.press('Tab');
      await keyboard.press('Enter');
    }
    await expect.poll(() => app.stored()).toMatchObject(STUDENTS);
    expect(new Set((await app.stored()).map(({ id }) => id)).size).toBe(30);
  });
});

test('with the keyboard open, the field and the score stay in view and one tap saves', async ({
  app,
  page
}) => {
  await app.open('/calculator/us-history');
  await app.id('value-leq').tap();
  await page.setViewportSize({ width: 390, height: 440 });
  await expect(app.id('value-leq')).toBeInViewport({ ratio: 1 });
  await expect(app.id('value-leq')).toBeFocused();
  await expect(app.id('rows').getByTestId('plan')).toBeAttached();

  await app.id('value-mc').tap();
  for (const student of STUDENTS.slice(0, 2)) {
    for (const [sectionId, value] of Object.entries(student.raw)) {
      await expect(app.id(`value-${sectionId}`)).toBeFocused();
      await expect(app.id(`value-${sectionId}`)).toBeInViewport({ ratio: 1 });
      await expect(app.id('predicted-score')).toBeInViewport({ ratio: 1 });
      await page.keyboard.type(`${value}\n`);
    }
    await expect(app.id('label')).toBeInViewport({ ratio: 1 });
    await page.keyboard.type(student.label);
    await app.save();
    await app.id('reset').tap();
    await expect(app.id('label')).toHaveValue('');
  }
  expect(await app.stored()).toMatchObject(STUDENTS.slice(0, 2));
});

test('Reset opens no keyboard for someone who slides', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.slideIn([30]);
  await app.id('reset').tap();
  await expect(app.id('composite')).toHaveText('0%');
  await expect(app.id('value-mc')).not.toBeFocused();
});

test('unsaved tests leave no trace', async ({ app, page }) => {
  const everything = () =>
    page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
  await app.open('/calculator/us-history');
  await expect.poll(() => app.stored('examPrefs')).not.toBeNull();
  const before = await everything();
  await app.id('value-mc').tap();
  await page.keyboard.type(keysFor(STUDENTS[5]));
  await expect(app.id('save')).toBeEnabled();
  expect(await everything()).toBe(before);
  await page.reload();
  await expect(app.id('composite')).toHaveText('0%');
});

test('a class gets one line a day, and a filtered student a standing', async ({ app }) => {
  const names = ['Lee, Jordan', 'O’Brien', 'Al', 'Ali', 'Bo', 'Cy', 'Di', 'Ed'];
  const tests = [
    ...names.map((label, index) =>
      savedTest('us-history', [25 + 3 * index, 2, 2, 1, 4, 3], '2027-01-04', { label })
    ),
    ...names.map((label, index) =>
      savedTest('us-history', [null, null, null, null, 7 - index, null], '2027-01-05', { label })
    )
  ];
  await app.open('/', { tests });
  await expect(app.id('next-step-us-history')).toHaveText('3 of 8 on track for a 4');
  await expect(app.id('latest-test')).toContainText('Latest · US History · Ed');
  await app.tap('used-us-history', 'goal-3');
  await expect(app.id('class-day')).toHaveText([
    'Jan 5: 4 of 8 on track for a 3',
    'Jan 4: 8 of 8 on track for a 3'
  ]);
  await expect(app.id('trends').or(app.id('plan'))).toHaveCount(0);

  await app.fill({ 'label-filter': 'obrien' });
  await expect(app.id('test-row')).toHaveText([/^O’Brien/, /^O’Brien/]);
  await app.fill({ 'label-filter': 'jordan lee' });
  await expect(app.id('labels-found')).toHaveText('2 of 16 saved tests · Lee, Jordan');
  await expect(app.id('test-row').first()).toBeInViewport({ ratio: 1 });
  await expect(app.id('class-day')).toHaveCount(0);
  await expect(app.id('progress-summary')).toContainText('Latest: 4 (61.8%)');
  await app.tap('trends');
  await expect(app.id('trend-dbq')).toContainText('4 → 7 of 7');
});
