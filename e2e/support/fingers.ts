import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point } from '@/lib/base/geometry/pose';

import { untilIdle } from './idle';

/** Where it is drawn, once it has stayed there for a frame. */
export async function boxOf(locator: Locator): Promise<DOMRect> {
  for (;;) {
    await locator.waitFor();
    const box = await locator.evaluate(async (element) => {
      const before = JSON.stringify(element.getBoundingClientRect());
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      const after = element.getBoundingClientRect();
      return element.isConnected && JSON.stringify(after) === before && (after.toJSON() as DOMRect);
    });
    if (box) return box;
  }
}

export async function centreOf(locator: Locator): Promise<Point> {
  const box = await boxOf(locator);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touch events, for any number of fingers. */
export class Fingers {
  private touching = new Map<number, Point>();

  private constructor(
    private page: Page,
    private cdp: CDPSession,
  ) {}

  static async on(page: Page) {
    return new Fingers(page, await page.context().newCDPSession(page));
  }

  /** Never as the second of a double tap, which the app ignores. */
  async down(at: Point, id = 0) {
    await this.page.waitForFunction(
      ({ x, y }) => !document.elementFromPoint(x, y)?.matches('[data-testid=second-tap-cover]'),
      at,
    );
    this.touching.set(id, at);
    await this.send('touchStart', [...this.touching]);
    await untilIdle(this.page);
  }

  async moveTo(to: Point, id = 0, steps = 6) {
    const from = this.touching.get(id)!;
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      this.touching.set(id, {
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      });
      await this.send('touchMove', [...this.touching]);
    }
  }

  async up(id = 0) {
    const at = this.touching.get(id)!;
    this.touching.delete(id);
    await this.send('touchEnd', [[id, at]]);
    await untilIdle(this.page);
  }

  async cancel() {
    this.touching.clear();
    await this.send('touchCancel', []);
    await untilIdle(this.page);
  }

  async drag(from: Point, to: Point, steps?: number) {
    await this.down(from);
    await this.moveTo(to, 0, steps);
    await this.up();
  }

  private send(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    fingers: [number, Point][],
  ) {
    const touchPoints = fingers.map(([id, at]) => ({ id, ...at }));
    return this.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
