import { savedTest } from '../testing/examples';
import { CLOSE_CALL, expect, test } from './support/app';

const biology = savedTest('biology', [40, 5, 5], '2026-12-01');
const history = savedTest('us-history', CLOSE_CALL, '2027-01-05', { label: 'AB' });
const many = (count) =>
  Array.from({ length: count }, (_, index) =>
    savedTest('biology', [1 + ((index * 7) % 60)], '2027-01-04', { label: `No. ${index + 1}` })
  );

test('Home opens on the latest score, with no flash of the empty state or the light theme', async ({
  app,
  page
}) => {
  await page.addInitScript(() => {
    window.seen = new Set();
    const look = () => {
      if (document.body)
        window.seen.add(getComputedStyle(document.documentElement).backgroundColor);
      if (document.body?.textContent.includes('No practice tests yet')) window.seen.add('empty');
    };
    new MutationObserver(look).observe(document, { subtree: true, childList: true });
  });
  await app.open('/', { tests: [history, biology], settings: { theme: 'dark' } });
  await expect(app.id('latest-test')).toContainText('US History');
  expect(await page.evaluate(() => [...window.seen])).toEqual(['rgb(15, 18, 24)']);
});

test('a paper reads the same on every screen, from what was stored', async ({ app }) => {
  // Other cutoffs than today's gave these figures.
  await app.open('/', { tests: [{ ...history, composite: 77.6, scoreLow: 2, scoreHigh: 3 }] });
  await expect(app.id('latest-test')).toContainText('2 or 3Composite77.6%Jan 5, 2027');
  await expect(app.id('used-us-history')).toHaveText(
    'US History1 test · Jan 52 or 3+1 more point on the DBQ'
  );
  await app.id('used-us-history').tap();
  await expect(app.id('progress-summary')).toHaveText(
    'Best: 2 or 3 (77.6%) · Latest: 2 or 3 (77.6%)'
  );
  await expect(app.id('test-row')).toHaveText('ABJan 5, 2027 · 77.6%2 or 3');
  await app.id('test-row').tap();
  await expect(app.id('test-detail')).toContainText('2 or 3Composite77.6%Jan 5, 2027');
});

test('Progress opens on the most recently tested exam and keeps the one switched to', async ({
  app,
  page
}) => {
  await app.open('/', { tests: [history, biology] });
  await app.tab('Progress').tap();
  await expect(app.id('switch-exam')).toContainText('US History');
  await app.id('switch-exam').tap();
  await app.id('switch-biology').tap();
  await expect(page).toHaveURL('/progress/biology');
  await expect(app.id('test-row')).toContainText('Dec 1, 2026');
  for (const name of ['Progress', 'Home', 'Progress']) await app.tab(name).tap();
  await expect(app.id('switch-exam')).toContainText('Biology');
});

test('Progress stays on its exam when an edit moves a date', async ({ app }) => {
  await app.open('/progress', { tests: [history, { ...biology, takenOn: '2027-01-04' }] });
  await app.tap('test-row', 'edit', 'date', 'day-2027-01-01', 'save');
  await expect(app.id('test-detail')).toContainText('Jan 1, 2027');
  await app.button('Close').tap();
  await expect(app.id('switch-exam')).toContainText('US History');
});

test('from Home, Progress opens at the top', async ({ app }) => {
  await app.open('/progress', { tests: many(30) });
  await app.id('test-list').evaluate((list) => list.scrollBy(0, 900));
  await app.tab('Home').tap();
  await app.id('used-biology').tap();
  await expect(app.id('progress-summary')).toBeInViewport();
});

test('a Hebrew label reorders nothing beside it', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.typeIn(...CLOSE_CALL, 'שרה');
  await app.tap('date', 'day-2027-01-04');
  await app.save();
  const leftEdges = (element, words) =>
    element.evaluate(
      (root, wanted) =>
        wanted.map((word) => {
          const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
          while (!texts.nextNode().data.includes(word));
          const range = document.createRange();
          const start = texts.currentNode.data.indexOf(word);
          range.setStart(texts.currentNode, start);
          range.setEnd(texts.currentNode, start + word.length);
          return Math.round(range.getBoundingClientRect().left);
        }),
      words
    );
  const inToast = await leftEdges(app.id('toast'), ['57.6', 'שרה', 'Jan']);
  expect(inToast).toEqual([...inToast].sort((a, b) => a - b));
  await app.open('/progress');
  const [label, day, composite] = await leftEdges(app.id('test-row'), ['שרה', 'Jan', '57.6']);
  expect([label, day < composite]).toEqual([day, true]);
});

test('the goal on Progress marks its cutoff and is the Calculator’s goal', async ({ app }) => {
  await app.open('/progress/us-history', { tests: [history] });
  await app.id('goal-5').tap();
  await expect(app.page.locator('[data-testid^=cutoff-]')).toHaveText([
    '2 · 32%',
    '3 · 46%',
    '4 · 58%',
    'Goal 5 · 78%'
  ]);
  await app.tab('Exams').tap();
  await app.id('exam-us-history').tap();
  await expect(app.id('goal-5')).toHaveAttribute('aria-pressed', 'true');
});

test('one test is both best and latest, with two captions apart and a text alternative', async ({
  app
}) => {
  await app.open('/progress', { tests: [history] });
  const [best, latest] = await Promise.all(
    ['chart-best', 'chart-latest'].map((id) => app.id(id).locator('text').last().boundingBox())
  );
  expect(best.y + best.height).toBeLessThan(latest.y);
  await expect(app.id('chart')).toHaveAccessibleName(
    /^Chart of 1 test\..*Best 3 or 4 \(57\.6%\) on Jan 5, 2027/
  );
});

test('thirty tests of one day each get their own place', async ({ app }) => {
  await app.open('/progress', { tests: many(30) });
  await expect(app.id('chart-point')).toHaveCount(30);
  const places = await app
    .id('chart-point')
    .evaluateAll((points) => points.map((point) => Math.round(point.cx.baseVal.value / 8)));
  expect(new Set(places).size).toBe(30);
});

test('with 5,000 tests the list draws only a few rows, and keeps its place behind a test', async ({
  app
}) => {
  await app.open('/progress', { tests: many(5000) });
  const row = app.id('test-row').filter({ hasText: 'No. 4950' });
  await expect(async () => {
    await app.id('test-list').evaluate((list) => list.scrollBy(0, 400));
    await expect(row).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await app.id('test-row').count()).toBeLessThan(120);
  await row.tap({ trial: true });
  const place = await row.boundingBox();
  await row.tap();
  // Long enough for the covered list to act on whatever it measures.
  await expect(app.id('edit')).toBeVisible();
  await app.page.clock.runFor(2000);
  await app.button('Close').tap();
  await app.page.clock.runFor(2000);
  expect(await row.boundingBox()).toEqual(place);
});

test('deleting asks first, then shows Progress, and Back does not return to the test', async ({
  app,
  page
}) => {
  await app.open('/', { tests: [history, biology] });
  await app.id('latest-test').tap();
  await app.id('delete').tap();
  await expect(page.getByRole('dialog')).toContainText(
    'US History · AB · Jan 5, 2027 · 3 or 4 (57.6%)'
  );
  await page.keyboard.press('Escape');
  expect(await app.stored()).toHaveLength(2);
  await app.confirmDelete();
  await expect(page).toHaveURL('/progress/us-history');
  await expect(app.text('Save a practice test to see your chart')).toBeVisible();
  await page.goBack();
  await expect(app.id('latest-test')).toContainText('Biology');
  await expect(app.id('toast')).toHaveText('Test deleted');
});

test('a test with other sections can only be viewed or deleted', async ({ app, page }) => {
  const older = { ...history, formatYear: '2023-24', composite: 55 };
  await app.open(`/test/${older.id}`, { tests: [older, { ...biology, formatYear: '2024-25' }] });
  await expect(app.text('Made with an older format')).toBeVisible();
  await expect(app.id('edit')).toBeHidden();
  await expect(app.id('delete')).toBeVisible();
  await app.open(`/calculator/us-history?edit=${older.id}`);
  await expect(page).toHaveURL('/');
  await app.open(`/test/${biology.id}`);
  await expect(app.id('edit')).toBeVisible();
});
