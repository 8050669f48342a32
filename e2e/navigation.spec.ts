import { savedTest } from '../testing/examples';
import { expect, test } from './support/app';

const saved = savedTest('biology', [30]);
const examIds = (page) =>
  page
    .locator('[data-testid^=exam-]:is(button)')
    .evaluateAll((rows) => rows.map(({ dataset }) => dataset.testid));

test('the picker lists 23 exams by field, the recently used first, and searches by nickname', async ({
  app,
  page
}) => {
  await app.open('/exams');
  await app.id('exam-psychology').tap();
  await expect(app.tab('Home')).toBeHidden();
  await app.button('Close').tap();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Recently used',
    'Math & CS',
    'Sciences',
    'Social Sciences',
    'History',
    'English'
  ]);
  expect(await examIds(page)).toHaveLength(23);
  await expect(page.getByRole('main').getByRole('button').first()).toHaveAttribute(
    'data-testid',
    'recent-psychology'
  );

  for (const [query, id] of [
    ['AP bio', 'biology'],
    ['e&m', 'physics-c-em']
  ]) {
    await app.id('exam-search').fill(query);
    expect((await examIds(page))[0]).toBe(`exam-${id}`);
  }
  await app.id('exam-search').fill('latin');
  await expect(app.text('No exam matches')).toBeVisible();
});

test('Back and Forward retrace every screen, and a reload stays on each', async ({ app, page }) => {
  const title = page.getByRole('heading', { level: 1 });
  const route = [
    [() => app.open('/', { tests: [saved] }), '/', 'Your scores'],
    [() => app.tab('Settings').tap(), '/settings', 'Settings'],
    [() => app.tab('Exams').tap(), '/exams', 'Exams'],
    [() => app.tab('Home').tap(), '/', 'Your scores'],
    [() => app.id('used-biology').tap(), '/progress/biology', 'Progress'],
    [() => app.id('test-row').tap(), `/test/${saved.id}`, 'Biology'],
    [() => app.id('edit').tap(), `/calculator/biology?edit=${saved.id}`, 'Edit · Jan 4, 2027']
  ];
  const expectAt = async ([, path, heading]) => {
    await expect(page).toHaveURL(path);
    await expect(title).toHaveText(heading);
  };
  for (const stop of route) await stop[0]().then(() => expectAt(stop));
  for (const stop of route.slice(0, -1).reverse()) await page.goBack().then(() => expectAt(stop));
  for (const stop of route.slice(1)) await page.goForward().then(() => expectAt(stop));
  for (const stop of [...route].reverse()) {
    await expectAt(stop);
    await page.reload();
    await expectAt(stop);
    if (stop !== route[0]) await page.goBack();
  }
});

test('Close on a screen opened by its link goes Home', async ({ app, page }) => {
  await app.open('/calculator/biology');
  await app.button('Close').tap();
  await expect(page).toHaveURL('/');
  await expect(app.text('No practice tests yet')).toBeVisible();
});

for (const [path, landing] of [
  ['/nowhere/at/all', '/'],
  ['/calculator', '/'],
  ['/calculator/latin', '/exams'],
  ['/progress/constructor', '/progress'],
  ['/test/missing', '/'],
  ['/test/%E0%A4', '/'],
  ['/calculator/biology?edit=missing', '/']
]) {
  test(`${path} lands on ${landing} with a message`, async ({ app, page }) => {
    await app.open(path);
    await expect(app.id('toast')).toContainText("wasn't found");
    await expect(page).toHaveURL(landing);
  });
}

test('doubled slashes lead where single ones do', async ({ app, page, baseURL }) => {
  await app.open(`${baseURL}//exams`);
  await expect(app.id('exam-search')).toBeVisible();
  await expect(page).toHaveURL('/exams');
});

test('a rendering error shows a way back', async ({ app, page }) => {
  await app.open('/', { tests: [saved] });
  await app.tab('Exams').tap();
  // The exam search needs it, and Home does not.
  await page.evaluate(() => delete String.prototype.normalize);
  await app.id('exam-search').fill('bio');
  await expect(app.text('Something went wrong')).toBeVisible();
  await app.button('Back to Home').tap();
  await expect(app.id('latest-test')).toBeVisible();
  await expect(page).toHaveURL('/');
});
