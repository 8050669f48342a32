import { devices } from '@playwright/test';
import { CLOSE_CALL, expect, test } from './support/app';

const SAFARI = devices['iPhone 15'].userAgent;
const WARNING = /Safari erases saved tests after seven days without a visit/;

test.describe("in an iPhone's Safari tab", () => {
  test.use({ userAgent: SAFARI, viewport: { width: 375, height: 553 } });

  test('Home warns from the first visit, and gives the way out', async ({ app }) => {
    await app.open();
    await expect(app.text(WARNING)).toBeInViewport({ ratio: 1 });
    await expect(app.text(/before you save.*Add to Home Screen/)).toBeInViewport({ ratio: 1 });
    await expect(app.button('Pick an exam')).toBeInViewport({ ratio: 1 });

    await app.open('/calculator/us-history');
    await app.typeIn(...CLOSE_CALL);
    await app.save();
    await app.goHome();
    await expect(app.text(WARNING)).toBeVisible();
  });
});

const ELSEWHERE = {
  'a Home Screen app': { userAgent: SAFARI, standalone: true },
  'Chrome on an iPhone': { userAgent: SAFARI.replace('Version/', 'CriOS/'), standalone: false },
  'Safari on a Mac': { userAgent: devices['Desktop Safari'].userAgent, standalone: false }
};
for (const [place, { userAgent, standalone }] of Object.entries(ELSEWHERE))
  test.describe(`in ${place}`, () => {
    test.use({ userAgent });

    test('Home says nothing of it', async ({ app, page }) => {
      await page.addInitScript((value) => (navigator.standalone = value), standalone);
      await app.open();
      await expect(app.button('Pick an exam')).toBeVisible();
      await expect(app.text(WARNING)).toHaveCount(0);
    });
  });
