import { expect, test } from './support/app';

const PAPERS = Array.from({ length: 30 }, (_, index) => ({
  label: `Student ${index + 1}`,
  raw: { mc: 20 + index, saq1: index % 4, saq2: 2, saq3: 1, dbq: index % 8, leq: index % 7 }
}));

const keysFor = ({ raw, label }) => [...Object.values(raw), label].join('\n');

test.describe('on a laptop', () => {
  test.use({ viewport: { width: 1280, height: 720 }, hasTouch: false, isMobile: false });

  test('thirty papers by keyboard alone give thirty records', async ({ app, page }) => {
    const { keyboard } = page;
    await app.open('/exams');
    await keyboard.press('Tab');
    await keyboard.type('apush\n');
    await expect(app.id('save')).toBeVisible();
    for (let stops = 0; stops < 3; stops += 1) await keyboard.press('Tab');
    await expect(app.id('value-mc')).toBeFocused();

    // With no pause at all: Enter leads on to Save, and Tab from there to Reset.
    for (const paper of PAPERS) {
      await keyboard.type(`${keysFor(paper)}\n\n`);
      await keyboard.press('Tab');
      await keyboard.press('Enter');
    }
    await expect.poll(() => app.stored()).toMatchObject(PAPERS);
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
  for (const paper of PAPERS.slice(0, 2)) {
    for (const [sectionId, value] of Object.entries(paper.raw)) {
      await expect(app.id(`value-${sectionId}`)).toBeFocused();
      await expect(app.id(`value-${sectionId}`)).toBeInViewport({ ratio: 1 });
      await expect(app.id('predicted-score')).toBeInViewport({ ratio: 1 });
      await page.keyboard.type(`${value}\n`);
    }
    await expect(app.id('label')).toBeInViewport({ ratio: 1 });
    await page.keyboard.type(paper.label);
    await app.save();
    await app.id('reset').tap();
    await expect(app.id('label')).toHaveValue('');
  }
  expect(await app.stored()).toMatchObject(PAPERS.slice(0, 2));
});

test('Reset opens no keyboard for someone who slides', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.slideIn([30]);
  await app.id('reset').tap();
  await expect(app.id('composite')).toHaveText('0%');
  await expect(app.id('value-mc')).not.toBeFocused();
});

test('unsaved papers leave no trace', async ({ app, page }) => {
  const everything = () =>
    page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
  await app.open('/calculator/us-history');
  await expect.poll(() => app.stored('examPrefs')).not.toBeNull();
  const before = await everything();
  await app.id('value-mc').tap();
  await page.keyboard.type(keysFor(PAPERS[5]));
  await expect(app.id('save')).toBeEnabled();
  expect(await everything()).toBe(before);
  await page.reload();
  await expect(app.id('composite')).toHaveText('0%');
});
