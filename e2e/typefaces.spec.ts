import { CLOSE_CALL, expect, test } from './support/app';

const NAMES = 'Nguyễn Thị Đượm, Ștefan Țăran, Zoë';

/** The families in which the browser has really drawn an element's text. */
async function familiesOf(element) {
  const page = element.page();
  await element.evaluate((node) => void (window.drawn = node));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('DOM.getDocument');
  await devtools.send('CSS.enable');
  const { result } = await devtools.send('Runtime.evaluate', { expression: 'window.drawn' });
  const { nodeId } = await devtools.send('DOM.requestNode', { objectId: result.objectId });
  const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', { nodeId });
  await devtools.detach();
  const families = fonts.map((font) => (font.isCustomFont ? 'Inter' : `system ${font.familyName}`));
  return [...new Set(families)];
}

const expectInter = (element) => expect.poll(() => familiesOf(element)).toEqual(['Inter']);

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Vietnamese and Romanian names have one typeface, offline too', async ({
    app,
    page,
    context
  }) => {
    await app.open('/calculator/us-history');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await app.typeIn(...CLOSE_CALL);
    await app.fill({ label: NAMES });
    await expectInter(app.id('label'));
    await app.save();
    await app.goHome();
    await expectInter(app.id('latest-test').getByText('Nguy'));
    await app.tab('Progress').tap();
    await expectInter(app.id('test-row').getByText('Nguy'));
  });
});

test("a first visit fetches fonts for the app's own characters alone", async ({ app, page }) => {
  const fonts = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.woff2')) fonts.push(response.body());
  });
  await app.open();
  const text = app.text('Predictions are estimates');
  await text.evaluate((node) => (node.textContent += '® · – ‘ ’ “ ” → − …'));
  await expectInter(text);
  await page.evaluate(() => document.fonts.ready);
  expect(fonts).toHaveLength(3);
  expect(Buffer.concat(await Promise.all(fonts)).length).toBeLessThan(28_000);
});

test('a name has one typeface even if the fonts come after the app', async ({ app, page }) => {
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/fonts/**', (route) => held.then(() => route.continue()));
  await page.goto('/calculator/us-history', { waitUntil: 'commit' });
  await app.typeIn(...CLOSE_CALL);
  await app.fill({ label: NAMES });
  letThrough();
  await expectInter(app.id('label'));
});
