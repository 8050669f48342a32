import { savedTest } from '../testing/examples';
import released from '../testing/released/1.0.0.json';
import withSetups from '../testing/released/1.1.0.json';
import withBlanks from '../testing/released/1.2.0.json';
import { App, expect, test } from './support/app';

const earlier = savedTest('biology', [30]);

async function saveOne(app) {
  await app.id('increase-mc').tap();
  await app.save();
}

test('after a failed read, Home offers Retry and a save waits for a read that works', async ({
  app,
  page
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!window.isMended) throw new Error('broken');
      return getItem.call(this, key);
    };
  });
  await app.open('/calculator/chemistry', { tests: [earlier] });
  await app.id('increase-mc').tap();
  await app.id('save').tap();
  await expect(app.id('toast')).toHaveText("Couldn't save, try again");
  await app.goHome();
  await expect(app.text('saved tests could not be loaded')).toBeVisible();
  await expect(app.text('No practice tests yet')).toBeHidden();
  await app.tab('Progress').tap();
  await expect(app.button('Retry')).toBeVisible();
  await expect(app.text('Save a practice test')).toBeHidden();
  await app.tab('Home').tap();

  await page.evaluate(() => (window.isMended = true));
  await app.button('Retry').tap();
  await expect(app.id('latest-test')).toContainText('Biology');
  await expect(app.button('Retry')).toBeHidden();
  expect(await app.id('toast').count()).toBe(0);
  await app.button('New practice test').tap();
  await app.id('exam-chemistry').tap();
  await app.save();
  expect(await app.stored()).toMatchObject([earlier, { examId: 'chemistry' }]);
});

test('corrupt text is kept aside, and Home says so once', async ({ app }) => {
  await app.open('/', { tests: '[{"id":"a' });
  await expect(app.text('could not be read')).toBeVisible();
  await app.open('/');
  await expect(app.text('could not be read')).toBeHidden();
  await app.open('/calculator/biology');
  await saveOne(app);
  expect(await app.stored('tests.unreadable')).toEqual(['[{"id":"a']);
});

test("when the browser's storage is full, Save says so and keeps the draft", async ({
  app,
  page
}) => {
  await app.open('/calculator/biology');
  await page.evaluate(() => {
    for (let length = 2 ** 22; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.filler ?? '') + 'x'.repeat(length));
      } catch {}
    }
  });
  await app.id('increase-mc').tap();
  await app.id('label').fill('AB');
  await app.id('save').tap();
  await expect(app.id('toast')).toHaveText(/^Couldn't save, try again. .*storage is full/);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.save();
  expect(await app.stored()).toMatchObject([{ label: 'AB', raw: { mc: 1 } }]);
});

test('a triple tap saves once, and the next change makes a new test', async ({ app, page }) => {
  await app.open('/calculator/biology');
  await app.id('increase-mc').tap();
  const { x, y } = await app.finger.centreOf(app.id('save'));
  for (let taps = 0; taps < 3; taps += 1) await page.touchscreen.tap(x, y);
  await expect(app.id('save')).toHaveText('Saved');
  expect(await app.stored()).toHaveLength(1);
  await saveOne(app);
  expect(await app.stored()).toHaveLength(2);
});

test('saves made in turn from two tabs are all kept', async ({ app, context }) => {
  const other = new App(await context.newPage());
  await app.open('/calculator/biology');
  await other.open('/calculator/chemistry');
  for (const [before, tab] of [app, other, app].entries()) {
    await expect.poll(async () => ((await tab.stored()) ?? []).length).toBe(before);
    await saveOne(tab);
  }
  expect((await app.stored()).map(({ examId }) => examId)).toEqual([
    'biology',
    'chemistry',
    'biology'
  ]);
});

test('saving works at a plain-http address', async ({ app, page, baseURL }) => {
  await app.open(`http://laptop.test:${new URL(baseURL).port}/calculator/biology`);
  expect(await page.evaluate(() => [isSecureContext, typeof crypto.randomUUID])).toEqual([
    false,
    'undefined'
  ]);
  await saveOne(app);
  expect((await app.stored())[0].id).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4/);
});

test('at the size limit a new test is refused, with the cause', async ({ app }) => {
  await app.open('/calculator/biology', { tests: [earlier, 'x'.repeat(1_799_600)] });
  await app.id('increase-mc').tap();
  await app.id('save').tap();
  await expect(app.id('toast')).toContainText('storage for tests is full');
  await expect(app.id('value-mc')).toHaveValue('1');
});

test('a failed edit, goal, delete or setting says so, and the screen shows what is stored', async ({
  app,
  page
}) => {
  const expectToast = async (text) => {
    await expect(app.id('toast')).toHaveText(text);
    await page.clock.runFor(10_000);
    await expect(app.id('toast')).toBeHidden();
  };
  await app.open(`/test/${earlier.id}`, { tests: [earlier] });
  const mend = await app.breakStorage('setItem');
  await app.id('edit').tap();
  await app.id('increase-mc').tap();
  await app.id('save').tap();
  await app.id('goal-5').tap();
  await page.clock.runFor(10_000);
  await expect(app.id('toast')).toHaveText("Couldn't save, try again");
  await expect(app.id('goal-4')).toHaveAttribute('aria-pressed', 'true');

  await app.tap('close', 'confirm-discard');
  await app.confirmDelete();
  await expectToast("Couldn't delete, try again");
  await expect(app.text('30 / 60')).toBeVisible();

  await app.button('Close').tap();
  await app.tab('Settings').tap();
  await app.button('Dark').tap();
  await expectToast("Couldn't save, try again");
  await expect(app.button('System')).toHaveAttribute('aria-pressed', 'true');
  expect(await app.stored()).toEqual([earlier]);

  await app.button('Dark').tap();
  await expect(app.id('toast')).toBeVisible();
  await mend();
  await app.button('Dark').tap();
  await expect(app.button('Dark')).toHaveAttribute('aria-pressed', 'true');
  expect(await app.id('toast').count()).toBe(0);
});

test('a second window shows a save at once', async ({ app, context }) => {
  const other = new App(await context.newPage());
  await other.open('/');
  await app.open('/calculator/biology');
  await saveOne(app);
  await expect(other.id('latest-test')).toContainText('Biology');
});

test('with storage blocked, the score and every plan still work', async ({ app, page }) => {
  await page.addInitScript(() => {
    const refusal = new DOMException('Access is denied', 'SecurityError');
    Object.defineProperty(window, 'localStorage', {
      get: () => {
        throw refusal;
      }
    });
    navigator.serviceWorker.register = () => Promise.reject(refusal);
  });
  await app.open('/calculator/us-history');
  await app.typeIn(38, 2, 2, 2, 4, 3);
  await app.tap('goal-5', 'plan-route');
  await expect(app.id('plan-line').first()).toHaveText('+2 more points on the DBQ 4 → 6');
  await expect(app.id('toast')).toHaveText(/^Couldn't save, try again. .*blocks storage/);
});

test('the browser is asked to keep storage once there is a test to keep', async ({ app, page }) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.wasAsked = true))
  );
  await app.open('/calculator/biology');
  expect(await page.evaluate(() => window.wasAsked)).toBeUndefined();
  await saveOne(app);
  await page.waitForFunction(() => window.wasAsked);
});

test('what release 1.0.0 stored opens whole', async ({ app }) => {
  await app.open('/settings', released);
  await expect(app.button('Dark')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.button('Sunday')).toHaveAttribute('aria-pressed', 'true');
  await app.open('/progress/us-history');
  await expect(app.id('goal-5')).toHaveAttribute('aria-pressed', 'true');

  expect(released.tests).toHaveLength(23);
  for (const { id, raw, composite, label } of released.tests) {
    await app.open(`/test/${id}`);
    await expect(app.id('test-detail')).toContainText(
      new RegExp(`^${label ?? 'Practice test'}.*${composite}%`)
    );
    await expect(app.text(/^\d+ \/ \d+$/)).toHaveText(
      Object.values(raw).map((value) => new RegExp(`^${value} `))
    );
  }
  await app.open('/calculator/biology');
  await saveOne(app);
  expect((await app.stored()).slice(0, -1)).toEqual(released.tests);
});

test('the year and the route that release 1.1.0 stored still hold', async ({ app }) => {
  await app.open('/calculator/statistics', withSetups);
  await expect(app.id('paper')).toContainText('May 2027');
  await app.tap('increase-mc');
  await expect(app.id('plan-route')).toHaveText('Fewest points');
});

for (const [release, stored] of Object.entries({ '1.1.0': withSetups, '1.2.0': withBlanks })) {
  test(`what release ${release} stored opens whole, and an edit that changes nothing stores the same`, async ({
    app
  }) => {
    await app.open('/', stored);
    for (const { id, composite } of stored.tests) {
      await app.open(`/test/${id}`);
      await app.id('edit').tap();
      await expect(app.id('composite')).toHaveText(`${composite}%`);
      await app.id('save').tap();
      await expect(app.id('test-detail')).toContainText(`${composite}%`);
    }
    expect(await app.stored()).toEqual(
      stored.tests.map((saved) => ({ ...saved, updatedAt: expect.any(Number) }))
    );
  });
}
