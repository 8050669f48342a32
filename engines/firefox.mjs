import { launch } from 'puppeteer-core';
import which from 'which';

/** A phone-sized Firefox with a new profile. */
export async function startFirefox() {
  const browser = await launch({
    browser: 'firefox',
    executablePath: which.sync('firefox-esr')
  });
  const page = await browser.newPage();
  await page.setViewport({ width: 390, height: 844 });
  return {
    open: (url) => page.goto(url),
    evaluate: (script, ...values) => page.evaluate(script, ...values),
    click: ({ x, y }) => page.mouse.click(x, y),
    async drag(from, to) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 4 });
      await page.mouse.up();
    },
    type: (text) => page.keyboard.type(text),
    stop: () => browser.close()
  };
}
