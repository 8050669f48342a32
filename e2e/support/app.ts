import { test as base, expect } from '@playwright/test';
import { Finger } from './finger';

/** A Wednesday noon in the tests' time zone. */
const NOW = new Date('2027-01-06T12:00:00-05:00');

export const CLOSE_CALL = [34, 2, 2, 1, 4, 3];

export const WORKSHEET_2012 = {
  'worksheet-total': 108,
  'worksheet-2': 33,
  'worksheet-3': 41,
  'worksheet-4': 54,
  'worksheet-5': 67
};

export class App {
  constructor(page) {
    this.page = page;
    this.finger = new Finger(page);
  }

  id = (testID) => this.page.getByTestId(testID);
  text = (words) => this.page.getByText(words).filter({ visible: true });
  button = (name) => this.page.getByRole('button', { name, exact: true });
  tab = (name) => this.page.getByRole('tab', { name });
  sliders = () => this.page.getByRole('slider');
  fields = () => this.page.locator('[data-testid^=value-]');

  /** Starts the app at a link. `stored` is put on the device first; all but text as JSON. */
  async open(path = '/', stored) {
    if (stored) {
      await this.page.goto('/manifest.json');
      await this.store(stored);
    }
    await this.page.goto(path);
    await expect(this.page.getByRole('main')).toBeVisible();
  }

  store(values) {
    return this.page.evaluate((entries) => {
      for (const [key, value] of entries)
        localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
    }, Object.entries(values));
  }

  stored(key = 'tests') {
    return this.page.evaluate((name) => JSON.parse(localStorage[name] ?? 'null'), key);
  }

  /** Makes a storage method throw until the returned function is called. */
  async breakStorage(method) {
    await this.page.evaluate((name) => {
      window.working = Storage.prototype[name];
      Storage.prototype[name] = () => {
        throw new Error('broken');
      };
    }, method);
    return () =>
      this.page.evaluate((name) => void (Storage.prototype[name] = window.working), method);
  }

  /** One drag for each section, in order. */
  async slideIn(values) {
    for (const [index, value] of values.entries())
      await this.finger.slide(this.sliders().nth(index), value);
  }

  async save() {
    await this.id('save').tap();
    await expect(this.id('save')).toHaveAccessibleName(/^Saved/);
  }

  /** Taps each test ID in turn. */
  async tap(...testIDs) {
    for (const testID of testIDs) await this.id(testID).tap();
  }

  /** Types a test from the first row on, with Next after each entry. */
  async typeIn(...entries) {
    await this.fields().first().tap();
    await this.page.keyboard.type(`${entries.join('\n')}\n`);
  }

  async fill(texts) {
    for (const [testID, text] of Object.entries(texts)) await this.id(testID).fill(`${text}`);
  }

  async expectScore(score, composite) {
    await expect(this.id('predicted-score')).toHaveText(score);
    await expect(this.id('composite')).toHaveText(composite);
  }

  async goHome() {
    await this.button('Close').tap();
    await this.tab('Home').tap();
  }

  async confirmDelete(testID = 'delete') {
    await this.id(testID).tap();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  }
}

export const test = base.extend({
  // Every test also fails on an uncaught error, or on a request to anywhere but the app's origin.
  app: async ({ page, context }, run) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    const origins = new Set();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await context.clock.install({ time: NOW });
    await run(new App(page));
    expect(problems).toEqual([]);
    expect([...origins]).toEqual([new URL(page.url()).origin]);
  }
});

export { expect };
