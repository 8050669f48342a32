import { CLOSE_CALL, expect, test } from './support/app';

const WHOLE = { width: 390, height: 844, offsetTop: 0, scale: 1 };
const ABOVE_KEYBOARD = { ...WHOLE, height: 440 };

/** Stands in for Safari, where the page keeps its size and only `visualViewport` changes. */
const showOnly = (page, view, eventName = 'resize') =>
  page.evaluate(
    ([entries, type]) => {
      for (const [key, value] of entries)
        Object.defineProperty(visualViewport, key, { value, configurable: true });
      visualViewport.dispatchEvent(new Event(type));
    },
    [Object.entries(view), eventName]
  );

const expectWithin = ({ offsetTop, height }, ...parts) =>
  expect(async () => {
    for (const part of parts) {
      const box = await part.boundingBox();
      expect(box.y, `${part}`).toBeGreaterThanOrEqual(offsetTop);
      expect(box.y + box.height, `${part}`).toBeLessThanOrEqual(offsetTop + height);
    }
  }).toPass({ timeout: 10_000 });

test('the score, the field and Save stay above the keyboard', async ({ app, page }) => {
  await app.open('/calculator/us-history');
  await app.typeIn(...CLOSE_CALL);
  const saveBefore = await app.id('save').boundingBox();
  const parts = ['predicted-score', 'value-leq', 'save'].map(app.id);
  await app.tap('value-leq');
  await showOnly(page, ABOVE_KEYBOARD);
  await expectWithin(ABOVE_KEYBOARD, ...parts);

  // Safari then slides the page up towards the field.
  const slid = { ...ABOVE_KEYBOARD, offsetTop: 250 };
  await showOnly(page, slid, 'scroll');
  await expectWithin(slid, ...parts);

  await showOnly(page, WHOLE);
  await expect.poll(() => app.id('save').boundingBox()).toEqual(saveBefore);
});

test("so do a dialog's field and its Done", async ({ app, page }) => {
  await app.open('/calculator/calculus-ab');
  await app.tap('paper', 'worksheet', 'worksheet-5');
  const slid = { ...ABOVE_KEYBOARD, offsetTop: 100 };
  await showOnly(page, slid);
  await expectWithin(slid, app.id('worksheet-5'), app.button('Done'));
});

test('a pinch is not a keyboard, and moves nothing', async ({ app, page }) => {
  await app.open('/calculator/us-history');
  const before = await page.getByRole('main').boundingBox();
  await showOnly(page, { width: 195, height: 422, offsetTop: 300, scale: 2 });
  expect(await page.getByRole('main').boundingBox()).toEqual(before);
});
