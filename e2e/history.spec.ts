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

test('a test reads the same on every screen, from what was stored', async ({ app }) => {
  // Other cutoffs than today's gave these figures.
  await app.open('/', { tests: [{ ...history, composite: 77.6, scoreLow: 2, scoreHigh: 3 }] });
  await expect(app.id('latest-test')).toContainText('2 or 3Composite77.6%Jan 5, 2027');
  await expect(app.id('used-us-history')).toHaveText(
    'US History1 test · Jan 52 or 3For a 4: +1 more point on the DBQ'
  );
  await app.id('used-us-history').tap();
  await expect(app.id('progress-summary')).toHaveText(
    'Best: 2 or 3 (77.6%) · Latest: 2 or 3 (77.6%)'
  );
  await expect(app.id('test-row')).toHaveText('ABJan 5, 2027 · 77.6%2 or 3');
  await app.id('test-row').tap();
  await expect(app.id('test-detail')).toContainText('2 or 3Composite77.6%Jan 5, 2027');
});

test('Progress opens on the exam last saved and keeps the one switched to', async ({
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

test('the goal on Progress highlights its cutoff and is the Calculator’s goal', async ({ app }) => {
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

test('one point that is best and latest has one caption, and the chart a text alternative', async ({
  app
}) => {
  await app.open('/progress', { tests: [history] });
  await expect(app.id('chart').getByText(/best|latest/i)).toHaveText(['Best and latest 57.6%']);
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

test('captions on the goal’s line stay apart, each on a backing that holds it', async ({ app }) => {
  const tests = [...Array(12).fill(20), 35, 34].map((mc) =>
    savedTest('us-history', [mc, ...CLOSE_CALL.slice(1)])
  );
  await app.open('/progress', { tests });
  const boxes = (shape) =>
    Promise.all(
      ['chart-best', 'chart-latest'].map((id) => app.id(id).locator(shape).boundingBox())
    );
  const [backings, captions] = [await boxes('rect'), await boxes('text')];
  expect(backings[0].y + backings[0].height).toBeLessThan(backings[1].y);
  for (const [index, { width }] of captions.entries())
    expect(width).toBeLessThanOrEqual(backings[index].width);
});

for (const [way, remove] of Object.entries({
  'its only test': (app) => app.tap('test-row', 'delete', 'confirm-delete'),
  'all data': async (app) => {
    await app.tab('Settings').tap();
    await app.confirmDelete('delete-all');
  }
})) {
  test(`after deleting ${way}, Progress leaves an exam for the one saved next`, async ({ app }) => {
    await app.open('/progress/chemistry', { tests: [savedTest('chemistry', [30])] });
    await remove(app);
    await expect(app.id('toast')).toContainText('deleted');
    await app.tab('Exams').tap();
    await app.tap('exam-biology', 'increase-mc');
    await app.save();
    await app.tap('close');
    await app.tab('Progress').tap();
    await expect(app.id('switch-exam')).toContainText('Biology');
    await expect(app.id('test-row')).toHaveCount(1);
  });
}

test('a lower composite with a higher score says that its worksheet is why', async ({ app }) => {
  const worksheet = { total: 130, cutoffs: [35, 55, 68, 80] };
  const tests = [
    savedTest('us-history', [42, 2, 2, 2, 5, 4]),
    savedTest('us-history', [38, 2, 2, 2, 4, 3], '2027-01-05', { paper: { worksheet } })
  ];
  await app.open('/', { tests });
  await expect(app.id('latest-test')).toContainText('5 by worksheet');
  await app.tap('used-us-history');
  await expect(app.id('progress-summary')).toHaveText(
    'Best: 4 (71.7%) · Latest: 5 (62.8%) by worksheet'
  );
  await app.id('test-row').filter({ hasText: '62.8% · 5 by worksheet' }).tap();
  await expect(app.id('test-detail')).toContainText(
    '82 of 130 worksheet points: a 2 from 35, a 3 from 55, a 4 from 68, a 5 from 80'
  );
});

test('the list’s first row is in view under a plan of three lines', async ({ app }) => {
  await app.open('/progress', { tests: [1, 2, 3].map((mc) => savedTest('us-history', [mc])) });
  await expect(app.id('plan-line')).toHaveCount(3);
  await expect(app.id('test-row').first()).toBeInViewport({ ratio: 1 });
});

test('the last row is where it was after its test is closed', async ({ app }) => {
  await app.open('/progress', { tests: many(7) });
  await expect(app.id('test-row')).toHaveCount(7);
  await app.id('test-list').evaluate((list) => list.scrollBy(0, 5000));
  const row = app.id('test-row').last();
  const place = await row.boundingBox();
  await row.tap();
  await expect(app.id('plan')).toHaveCount(1);
  await app.tap('close');
  await expect(row).toBeInViewport({ ratio: 1 });
  expect(await row.boundingBox()).toEqual(place);
});

test('a test that could not be read is not called deleted, and Retry shows it', async ({
  app,
  page
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.mend = () => void (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = () => {
      throw new Error('broken');
    };
  });
  await app.open(`/test/${history.id}`, { tests: [history] });
  await expect(app.text('could not be loaded')).toBeVisible();
  await page.evaluate(() => window.mend());
  await app.button('Retry').tap();
  await expect(app.id('test-detail')).toContainText('57.6%');
});

test('Test Detail offers to skip the sections at 0, again after a failed write', async ({
  app
}) => {
  const zeros = savedTest('us-history', [0, 0, 0, 0, 5, 0]);
  await app.open(`/test/${zeros.id}`, { tests: [zeros] });
  const mend = await app.breakStorage('setItem');
  await app.button('Skip them').tap();
  await expect(app.id('toast')).toContainText("Couldn't save");
  const [toast, edit] = [await app.id('toast').boundingBox(), await app.id('edit').boundingBox()];
  expect(toast.y + toast.height).toBeLessThan(edit.y);
  await mend();
  await app.tap('toast-offer');
  await expect(app.id('test-detail')).toContainText('If the rest goes as well4Composite71.4%');
  await expect(app.button('Skip them')).toBeHidden();
  expect((await app.stored()).map(({ id, raw }) => [id, raw])).toEqual([[zeros.id, { dbq: 5 }]]);
});
