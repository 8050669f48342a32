import { savedTest } from '../testing/examples';
import { expect, test } from './support/app';

test('the grid offers no future day, and Reset keeps the picked one', async ({ app }) => {
  await app.open('/calculator/biology');
  await app.id('date').tap();
  await expect(app.id('day-2027-01-06')).toBeEnabled();
  await expect(app.id('day-2027-01-07')).toBeDisabled();
  await expect(app.button('Next month')).toBeDisabled();
  await app.button('Previous month').tap();
  await app.id('day-2026-12-31').tap();
  await app.id('reset').tap();
  await expect(app.id('date')).toHaveText('Dec 31, 2026');
  await app.id('increase-mc').tap();
  await app.save();
  expect(await app.stored()).toMatchObject([{ takenOn: '2026-12-31' }]);
});

for (const [timezoneId, offset] of [
  ['Pacific/Pago_Pago', '-11:00'],
  ['Asia/Kolkata', '+05:30'],
  ['Pacific/Kiritimati', '+14:00']
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an untouched date is today at 23:59 and past midnight', async ({ app, page }) => {
      await page.clock.pauseAt(new Date(`2027-01-10T23:59:00${offset}`));
      await page.clock.resume();
      await app.open('/calculator/biology');
      await app.id('increase-mc').tap();
      await app.save();
      await app.id('date').tap();
      await expect(app.id('day-2027-01-11')).toBeDisabled();

      await page.clock.fastForward('02:00');
      await expect(app.id('day-2027-01-11')).toBeEnabled();
      await app.button('Cancel').tap();
      await app.id('increase-mc').tap();
      await app.save();
      expect(await app.stored()).toMatchObject([
        { takenOn: '2027-01-10' },
        { takenOn: '2027-01-11' }
      ]);
    });
  });
}

test('the streak follows the day on return to the foreground', async ({ app, page }) => {
  await app.open('/', { tests: [savedTest('biology', [30], '2027-01-05')] });
  await expect(app.id('streak')).toContainText('Practiced this week');
  await page.clock.setSystemTime(new Date('2027-01-12T12:00:00-05:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.id('streak')).toHaveText('1-week streakPractice this week to keep it');
});

test('the streak follows the week start and an edited date', async ({ app }) => {
  await app.open('/', {
    tests: ['2027-01-03', '2027-01-04'].map((day) => savedTest('biology', [30], day))
  });
  await expect(app.id('streak')).toContainText('2-week');
  await app.tab('Settings').tap();
  await app.button('Sunday').tap();
  await app.tab('Home').tap();
  await expect(app.id('streak')).toContainText('1-week');

  await app.id('latest-test').tap();
  await app.id('edit').tap();
  await app.id('date').tap();
  await app.id('day-2027-01-02').tap();
  await app.id('save').tap();
  await expect(app.id('test-detail')).toBeVisible();
  await app.button('Close').tap();
  await expect(app.id('streak')).toContainText('2-week');
});

test('a lapsed streak says that there is none', async ({ app }) => {
  await app.open('/', { tests: [savedTest('biology', [30], '2026-11-01')] });
  await expect(app.id('streak')).toHaveText('No streak right nowPractice this week to start one');
});
