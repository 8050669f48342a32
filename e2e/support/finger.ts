import { setTimeout as pause } from 'node:timers/promises';
import { expect } from '@playwright/test';

const THUMB = 24;

/** Real touches, through the browser's own gesture handling. */
export class Finger {
  constructor(page) {
    this.page = page;
  }

  async send(type, point) {
    this.devtools ??= await this.page.context().newCDPSession(this.page);
    await this.devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : []
    });
    this.point = point;
  }

  down = (point) => this.send('touchStart', point);

  async up() {
    // Coming to rest first, so that the browser starts no fling, which would swallow the next tap.
    await pause(120);
    await this.send('touchEnd');
  }

  async moveTo({ x, y }, steps = 4) {
    const from = this.point;
    for (let step = 1; step <= steps; step += 1) {
      const share = step / steps;
      await this.send('touchMove', {
        x: from.x + (x - from.x) * share,
        y: from.y + (y - from.y) * share
      });
    }
  }

  async centreOf(element) {
    const { x, y, width, height } = await element.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Where a value lies on a slider's track. */
  async spot(slider, value) {
    const { x, y, width, height } = await slider.boundingBox();
    const max = Number(await slider.getAttribute('aria-valuemax'));
    return { x: x + THUMB / 2 + ((width - THUMB) * value) / max, y: y + height / 2 };
  }

  /** Takes the thumb and moves it far enough to count as a drag. */
  async grab(slider) {
    await slider.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    const thumb = await this.spot(slider, Number(await slider.getAttribute('aria-valuenow')));
    const { x: middle } = await this.centreOf(slider);
    await this.down(thumb);
    await this.moveTo({ x: thumb.x + (thumb.x < middle ? 24 : -24), y: thumb.y }, 2);
  }

  async slide(slider, value) {
    await this.grab(slider);
    await this.moveTo(await this.spot(slider, value), 2);
    await this.up();
    await expect(slider).toHaveAttribute('aria-valuenow', `${value}`);
  }
}
