import { readFileSync, rmSync } from 'node:fs';
import { CLOSE_CALL, expect, test } from './support/app';
import { filesOf, makeNextRelease, SCRIPT, startChangingHost } from './support/releases';

const OLD_TITLE = 'Score Predictor';
const NEW_TITLE = 'New Score Predictor';

test.use({ serviceWorkers: 'allow' });
// In one process, so that the next release is made once.
test.describe.configure({ mode: 'default' });

const oldFiles = filesOf('dist');
let nextRelease, newFiles, host;
test.beforeAll(async () => {
  nextRelease = await makeNextRelease();
  newFiles = filesOf(nextRelease);
});
test.afterAll(() => rmSync(nextRelease, { recursive: true }));

test.beforeEach(async ({ app, page }) => {
  host = await startChangingHost();
  await page.addInitScript(() => {
    window.takeovers = 0;
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.takeovers += 1));
    navigation.addEventListener('navigate', ({ navigationType }) => {
      if (navigationType === 'reload') sessionStorage.hasReloadedItself = true;
    });
  });
  await app.open(`${host.url}/calculator/us-history`);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});
test.afterEach(() => host.stop());

/** A browser under test never hides a page, so this stands in. */
const setHidden = (page, isHidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
const leave = (page) => setHidden(page, true);

/** Returns to the app, and tells whether the worker that it then finds is "taken" or "refused". */
async function returnToRelease(page) {
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    window.outcome = new Promise((resolve) => {
      registration.onupdatefound = () => {
        registration.installing.onstatechange = ({ target: { state } }) => {
          if (state === 'activated') resolve('taken');
          if (state === 'redundant') resolve('refused');
        };
      };
    });
  });
  await setHidden(page, false);
  return page.evaluate(() => window.outcome);
}

async function expectNoReload(page) {
  await page.clock.runFor(20_000);
  expect(await page.evaluate(() => sessionStorage.hasReloadedItself)).toBeUndefined();
}

const HALF_UPLOADS = {
  'a new worker with the old page': (url) => url === '/index.html',
  'a missing script, answered with the page': (url) => SCRIPT.test(url)
};
for (const [name, isMissing] of Object.entries(HALF_UPLOADS))
  test(`${name}: the old release runs on until the new one is whole`, async ({ app, page }) => {
    host.answer = (request, response) =>
      (isMissing(request.url) ? oldFiles : newFiles)(request, response);
    expect(await returnToRelease(page)).toBe('refused');

    host.answer = (request) => request.destroy();
    await app.open(host.url);
    await expect(page).toHaveTitle(OLD_TITLE);

    host.answer = newFiles;
    await expect(async () => {
      await setHidden(page, false);
      expect(await page.evaluate(() => window.takeovers)).toBe(1);
    }).toPass();
    host.stop();
    await app.open(host.url);
    await expect(page).toHaveTitle(NEW_TITLE);
  });

test('a page in view stays as it is, and the next start has the release', async ({ app, page }) => {
  await app.typeIn(...CLOSE_CALL);
  host.answer = newFiles;
  expect(await returnToRelease(page)).toBe('taken');
  await app.save();
  await expectNoReload(page);
  await expect(app.id('composite')).toHaveText('57.6%');

  await app.goHome();
  await app.tab('Exams').tap();
  await app.fill({ 'exam-search': 'bio' });
  await expectNoReload(page);
  await expect(app.id('exam-search')).toHaveValue('bio');

  await page.reload();
  await expect(page).toHaveTitle(NEW_TITLE);
  await expect(app.id('exam-search')).toBeVisible();
});

test('an app kept open takes the release when left with nothing unsaved', async ({ app, page }) => {
  host.answer = newFiles;
  await app.tap('date');
  expect(await returnToRelease(page)).toBe('taken');
  await leave(page);
  await expectNoReload(page);

  await setHidden(page, false);
  await page.keyboard.press('Escape');
  await app.typeIn(...CLOSE_CALL);
  await leave(page);
  await expectNoReload(page);

  await setHidden(page, false);
  await app.save();
  await expectNoReload(page);
  await leave(page);
  await expect(page).toHaveTitle(NEW_TITLE);
  await expect(app.id('save')).toBeVisible();
  expect(await app.stored()).toMatchObject([{ composite: 57.6 }]);
});

for (const isHidden of [false, true])
  test(`two workers in turn reload no page ${isHidden ? 'that stays hidden' : 'in view'}`, async ({
    page
  }) => {
    if (isHidden) await leave(page);
    for (const [turn, files] of [newFiles, oldFiles, newFiles].entries()) {
      host.answer = files;
      // As the browser does by itself after each start.
      await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
      await expect.poll(() => page.evaluate(() => window.takeovers)).toBe(turn + 2);
    }
    await expectNoReload(page);
  });

test('a page that starts just as a release is taken still gets its script', async ({ page }) => {
  const oldPage = readFileSync('dist/index.html', 'utf8');
  // The gap between a page and its script, held open: a document of the old release is there, the
  // new worker takes over, and only then is the page read.
  await page.goto(`${host.url}/manifest.json`);
  host.answer = newFiles;
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await page.waitForFunction(
    () => window.takeovers === 1 && navigator.serviceWorker.controller.state === 'activated'
  );
  await page.setContent(oldPage);
  await expect(page.getByRole('main')).toBeVisible();
  await expect(page).toHaveTitle(OLD_TITLE);
});
