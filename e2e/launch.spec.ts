import { expect, test } from '@playwright/test';

const SCRIPT = '**/_expo/static/js/**';

const name = (page) => page.getByRole('heading', { name: 'Score Predictor' });
const failure = (page) => page.getByText('The app could not load');

test("a slow first visit shows the app's name until the app is there", async ({ page }) => {
  const held = new Promise((resolve) => page.route(SCRIPT, resolve));
  // The app can do without a font.
  await page.route('**/fonts/**', (route) => route.abort());
  await page.goto('/', { waitUntil: 'commit' });
  await expect(name(page)).toBeInViewport();
  await expect(failure(page)).toBeHidden();
  await (await held).continue();
  await expect(page.getByRole('main')).toBeVisible();
  await expect(name(page)).toBeHidden();
});

const FAULTS = {
  'does not arrive': (route) => route.abort(),
  'is answered with the page': (route) => route.fulfill({ path: 'dist/index.html' })
};
for (const [fault, answer] of Object.entries(FAULTS))
  test(`a script that ${fault} leaves a message and a way to try again`, async ({ page }) => {
    await page.route(SCRIPT, answer, { times: 1 });
    await page.goto('/exams');
    await expect(name(page)).toBeInViewport();
    await expect(failure(page)).toBeInViewport();
    await page.getByRole('button', { name: 'Reload' }).tap();
    await expect(page.getByTestId('exam-search')).toBeVisible();
    await expect(failure(page)).toBeHidden();
  });
