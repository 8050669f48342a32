import { execSync } from 'node:child_process';
import { CLOSE_CALL, expect, test } from './support/app';
import { startHost } from './support/host';

test.use({ serviceWorkers: 'allow' });

let host;
test.afterEach(() => host.stop());

async function visit(app, path) {
  await app.open(host.url + path);
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function expectWorkingOffline({ app, page }) {
  await visit(app, '/calculator/us-history');
  const links = await page.locator('link').evaluateAll((all) => all.map(({ href }) => href));
  expect(links.filter((link) => !link.startsWith(`${host.url}/`))).toEqual([]);
  host.stop();
  await app.open(`${host.url}/exams`);
  await app.id('exam-us-history').tap();
  await app.typeIn(...CLOSE_CALL);
  await app.save();
  await app.goHome();
  await expect(page).toHaveURL(`${host.url}/`);
  await app.id('used-us-history').tap();
  await expect(page).toHaveURL(`${host.url}/progress/us-history`);
  await page.reload();
  await expect(app.id('chart-point')).toHaveCount(1);
  expect(await page.evaluate(() => document.fonts.check('600 16px Inter'))).toBe(true);
}

test('a copy of dist/ works on a fussy host, and then without it', async ({ app, page }) => {
  host = await startHost('dist');
  await expectWorkingOffline({ app, page });
});

test('so does a build for a sub-path', async ({ app, page }) => {
  test.slow();
  execSync('npm run build -- .expo/sub-path', {
    env: { ...process.env, BASE_PATH: 'school/scores/' },
    stdio: 'pipe'
  });
  host = await startHost('.expo/sub-path', '/school/scores');
  await expectWorkingOffline({ app, page });
});
