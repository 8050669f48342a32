import { savedTest } from '../testing/examples';
import { CLOSE_CALL, expect, test } from './support/app';

const BIOLOGY = [
  savedTest('biology', [29, 4, 4, 4, 4, 2, 3], '2026-12-23'),
  savedTest('biology', [47, 6, 6, 1, 3, 2, 3], '2026-12-30'),
  savedTest('biology', [32, 5, 6, 2, 4, 4, 3], '2027-01-05')
];

test('1. a fresh install shows the empty Home and asks the network for nothing but its files', async ({
  app,
  page
}) => {
  const kinds = new Set();
  page.on('request', (request) => {
    // The browser asks for the tab's icon when it likes.
    if (!request.url().endsWith('/icon-192.png')) kinds.add(request.resourceType());
  });
  await app.open();
  await expect(app.text('No practice tests yet')).toBeVisible();
  await expect(app.button('Pick an exam')).toBeVisible();
  await expect(app.text('Predictions are estimates')).toBeVisible();
  await expect(app.text('AP® is a trademark registered by the College Board')).toBeVisible();
  await expect(page).toHaveTitle('Score Predictor');
  expect([...kinds].sort()).toEqual(['document', 'font', 'script', 'stylesheet']);
});

test('2. the prediction follows every step of a drag', async ({ app }) => {
  await app.open('/calculator/us-history');
  const { finger } = app;
  const slider = app.id('slider-mc');
  const scale = await app.id('scale-marker').locator('..').boundingBox();
  await finger.grab(slider);
  for (let correct = 0; correct <= 55; correct += 1) {
    await finger.moveTo(await finger.spot(slider, correct), 1);
    const composite = Math.round((400 * correct) / 55) / 10;
    await expect(app.id('composite')).toHaveText(`${composite}%`);
    await expect(app.id('predicted-score')).toHaveText(
      composite < 30 ? '1' : composite < 34 ? '1 or 2' : '2'
    );
    const marker = await finger.centreOf(app.id('scale-marker'));
    expect(Math.abs(marker.x - scale.x - (scale.width * composite) / 100)).toBeLessThan(1);
  }
  await finger.up();
});

test('3. one point below the cutoff for a 4 shows "3 or 4"', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.slideIn([32, 2, 3, 2, 3, 3]);
  await expect(app.id('composite')).toHaveText('57%');
  await expect(app.id('predicted-score')).toHaveText('3 or 4');
  await expect(app.text('Close call, leaning 3')).toBeVisible();
  await expect(app.id('next-score')).toHaveText('1 more composite point to a 4');
});

test('4. from a composite of 50, following the plan gives a 5', async ({ app }) => {
  await app.open('/calculator/chemistry');
  await app.slideIn([30, 5, 5, 5, 2, 2, 2, 2]);
  await expect(app.id('composite')).toHaveText('50%');
  await app.id('goal-5').tap();
  await expect(app.id('plan-line')).toHaveText([
    '+5 more points on FRQ 1: Long 5 → 10',
    '+5 more points on FRQ 2: Long 5 → 10',
    '+16 more correct on Multiple choice 30 → 46'
  ]);
  await expect(app.id('plan')).toHaveText(/^Work on this next\+5 more points on FRQ 1/);
  await expect(app.id('target-mc')).toHaveText('to 46');
  await app.slideIn([46, 10, 10]);
  await expect(app.id('predicted-score')).toHaveText('5');
});

test('5. perfect results are on track for a 5, with no plan lines', async ({ app }) => {
  await app.open('/calculator/us-history');
  await app.slideIn([55, 3, 3, 3, 7, 6]);
  await app.id('goal-5').tap();
  await expect(app.text("You're on track for a 5")).toBeVisible();
  await expect(app.id('plan-line')).toHaveCount(0);
  await expect(app.id('next-score')).toBeHidden();
});

test('6. Save shows a toast, and Home shows the test, after a restart too', async ({
  app,
  page
}) => {
  await app.open();
  await app.button('Pick an exam').tap();
  await app.id('exam-search').fill('apush');
  await app.id('exam-us-history').tap();
  await app.slideIn(CLOSE_CALL);
  await app.id('save').tap();
  await expect(app.id('toast')).toHaveText('Saved 3 or 4 (57.6%)');
  await app.goHome();
  await expect(app.id('latest-test')).toContainText(
    'Latest · US HistoryPredicted score3 or 4Composite57.6%Jan 6, 2027'
  );
  await page.reload();
  await expect(app.id('latest-test')).toContainText(
    'Latest · US HistoryPredicted score3 or 4Composite57.6%Jan 6, 2027'
  );
});

test('7. the chart has three points, with 70 marked best and 62 latest', async ({ app }) => {
  await app.open('/', { tests: BIOLOGY });
  await app.tab('Progress').tap();
  await expect(app.id('progress-summary')).toHaveText('Best: 4 (70%) · Latest: 3 or 4 (62%)');
  await expect(app.id('chart-point')).toHaveCount(3);
  await expect(app.id('chart-best')).toContainText('Best 70%');
  await expect(app.id('chart-latest')).toContainText('Latest 62%');

  const centre = async (element) =>
    Object.values(await app.finger.centreOf(element)).map(Math.round);
  const [first, second, third] = await Promise.all((await app.id('chart-point').all()).map(centre));
  expect(await centre(app.id('chart-best').locator('path'))).toEqual(second);
  expect(await centre(app.id('chart-latest').locator('circle'))).toEqual(third);
  expect(first[0] < second[0] && second[0] < third[0]).toBe(true);
  expect(second[1] < third[1] && third[1] < first[1]).toBe(true);
});

test("8. three weeks make a streak of 3, and deleting the middle week's test leaves 1", async ({
  app
}) => {
  await app.open('/', { tests: BIOLOGY });
  await expect(app.id('streak')).toHaveText('3-week streakPracticed this week');
  await app.id('used-biology').tap();
  await app.id('test-row').filter({ hasText: 'Dec 30' }).tap();
  await app.confirmDelete();
  await app.tab('Home').tap();
  await expect(app.id('streak')).toContainText('1-week streak');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('9. after one visit, the whole flow works offline', async ({ app, page, context }) => {
    await app.open();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    const missed = [];
    page.on('response', (response) => response.fromServiceWorker() || missed.push(response.url()));
    page.on('requestfailed', (request) => missed.push(request.url()));

    await app.open('/exams');
    await app.id('exam-us-history').tap();
    await app.slideIn(CLOSE_CALL);
    await app.save();
    await app.goHome();
    await app.tab('Progress').tap();
    await expect(app.id('chart-point')).toHaveCount(1);
    expect(missed).toEqual([]);
    const loadedWeights = await page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ weight }) => weight)
    );
    expect(loadedWeights).toEqual(['400', '600', '700']);
  });
});

test('10. editing the DBQ from 3 to 6 recomputes the test and moves its point', async ({ app }) => {
  const saved = savedTest('us-history', [32, 2, 3, 2, 3, 3], '2027-01-02', { label: 'AB' });
  await app.open('/progress/us-history', { tests: [saved] });
  const before = await app.id('chart-point').boundingBox();
  await app.id('test-row').tap();
  await app.id('edit').tap();
  await expect(app.id('value-dbq')).toHaveValue('3');
  await app.finger.slide(app.id('slider-dbq'), 6);
  await app.id('save').tap();
  await expect(app.id('test-detail')).toContainText('ABPredicted score4Composite67.8%Jan 2, 2027');
  await app.button('Close').tap();

  await expect(app.id('progress-summary')).toHaveText('Best: 4 (67.8%) · Latest: 4 (67.8%)');
  expect((await app.id('chart-point').boundingBox()).y).toBeLessThan(before.y);
  expect(await app.stored()).toEqual([
    {
      ...saved,
      raw: { ...saved.raw, dbq: 6 },
      composite: 67.8,
      scoreLow: 4,
      scoreHigh: 4,
      updatedAt: expect.any(Number)
    }
  ]);
});

test('11. dark mode darkens every screen and survives a restart', async ({ app, page }) => {
  const looks = () =>
    page.getByRole('heading', { level: 1 }).evaluate((heading) => {
      let ground = heading;
      while (getComputedStyle(ground).backgroundColor === 'rgba(0, 0, 0, 0)')
        ground = ground.parentElement;
      return [getComputedStyle(heading).color, getComputedStyle(ground).backgroundColor];
    });
  const DARK = ['rgb(240, 243, 248)', 'rgb(15, 18, 24)'];
  await app.open('/settings', { tests: BIOLOGY });
  expect(await looks()).not.toEqual(DARK);
  await app.button('Dark').tap();
  await expect.poll(looks).toEqual(DARK);
  for (const path of [
    '/',
    '/exams',
    '/progress',
    '/settings',
    '/calculator/biology',
    `/test/${BIOLOGY[0].id}`
  ]) {
    await app.open(path);
    expect(await looks()).toEqual(DARK);
  }
});

test('12. deleting all data returns Home to its empty state', async ({ app, page }) => {
  await app.open('/settings', {
    tests: BIOLOGY,
    examPrefs: {},
    settings: { theme: 'dark' },
    'tests.unreadable': ['x']
  });
  await app.id('delete-all').tap();
  await app.button('Cancel').tap();
  expect(await app.stored()).toHaveLength(3);
  await app.confirmDelete('delete-all');
  await app.tab('Home').tap();
  await expect(app.text('No practice tests yet')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
