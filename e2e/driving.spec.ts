import type { StandIn } from '@/lib/sim/standIn';
import { ROOM } from '@test/support/standIn';

import { centreOf } from './support/fingers';
import { BRIDGES, expect, test } from './support/test';

const speeds = (standIn: StandIn) => standIn.log.velocities.map(({ linear }) => linear);

const expectDriving = (standIn: StandIn, linear: number) =>
  expect.poll(() => speeds(standIn).slice(-3)).toEqual([linear, linear, linear]);

const expectZeroed = (standIn: StandIn) => expectDriving(standIn, 0);

for (const bridge of BRIDGES) {
  test.describe(bridge, () => {
    test('check 3: full stick sends the top speed steadily, and release sends zeros', async ({
      app,
      page,
      startRobot,
    }) => {
      const { port, standIn } = await startRobot({ bridge, world: ROOM });
      await app.connect(port, { maxLinear: '0,5' });
      await page.waitForTimeout(1500);
      expect(speeds(standIn)).toEqual([]);

      await app.pushStick(1);
      await expect
        .poll(() => speeds(standIn).filter((speed) => speed === 0.5).length)
        .toBeGreaterThan(20);
      await app.fingers.up();
      await expectZeroed(standIn);
      await page.waitForTimeout(500);

      const held = standIn.log.velocities.filter(({ linear }) => linear === 0.5);
      const gapsMs = held.slice(1).map(({ atMs }, index) => atMs - held[index]!.atMs);
      const medianGapMs = gapsMs.sort((a, b) => a - b)[gapsMs.length >> 1]!;
      expect(Math.abs(medianGapMs - 100)).toBeLessThan(25);
      expect(Math.max(...speeds(standIn))).toBe(0.5);
      expect(speeds(standIn).slice(-4)).toEqual([0.5, 0, 0, 0]);
    });

    test('check 4 and L5: a killed connection gets zeros, and the held stick moves nothing more', async ({
      app,
      page,
      startRobot,
    }) => {
      const { port, standIn } = await startRobot({ bridge, world: ROOM });
      await app.connect(port);
      await app.pushStick(1);
      await expectDriving(standIn, 0.2);
      const connecting = app.get('link-badge').getByText('Connecting').waitFor();
      standIn.dropSockets();
      await connecting;
      await expectZeroed(standIn);
      const { velocities } = standIn.log;
      const lastMotion = velocities.findLastIndex(({ linear }) => linear !== 0);
      expect(velocities[lastMotion + 1]!.atMs - velocities[lastMotion]!.atMs).toBeLessThan(500);

      await app.expectLink('Connected');
      await app.fingers.moveTo({ x: 72, y: 240 });
      await page.waitForTimeout(700);
      expect(velocities.findLastIndex(({ linear }) => linear !== 0)).toBe(lastMotion);
      await app.fingers.up();
      await app.pushStick(1);
      await expectDriving(standIn, 0.2);
    });
  });
}

test.describe('while driving', () => {
  let standIn: StandIn;
  test.beforeEach(async ({ app, startRobot }) => {
    const robot = await startRobot({ world: ROOM });
    standIn = robot.standIn;
    await app.connect(robot.port);
    await app.pushStick(1);
    await expectDriving(standIn, 0.2);
  });

  test('Stop acts on touch-down with the stick still held', async ({ app, page }) => {
    await app.fingers.down(await centreOf(app.get('stop')), 1);
    await expectZeroed(standIn);
    await app.fingers.moveTo({ x: 72, y: 240 });
    await page.waitForTimeout(500);
    expect(standIn.velocity()).toEqual({ linear: 0, angular: 0 });
  });

  test('a cancelled touch sends zeros', async ({ app }) => {
    await app.fingers.cancel();
    await expectZeroed(standIn);
  });

  test('leaving the screen sends zeros', async ({ page }) => {
    await page.goBack();
    await expectZeroed(standIn);
  });

  test('hiding the page sends zeros', async ({ page }) => {
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expectZeroed(standIn);
  });

  test('L1: in a radio hole nothing claims a stop, and zero is first on return', async ({
    app,
  }) => {
    standIn.stall();
    await expect(app.get('link-notice')).toHaveText('Link lost. The robot may still be moving');
    await expect(app.get('link-badge')).not.toHaveText('Connected');
    await app.fingers.up();
    await app.tap('stop');
    await expect(app.get('stop-notice')).toContainText('No link');
    standIn.resume();
    await app.expectLink('Connected');
    await expectZeroed(standIn);
    await expect(app.get('link-notice')).toBeHidden();
  });

  test('Slow lowers the speed', async ({ app }) => {
    await app.fingers.up();
    await app.tap('drive-slow');
    await app.pushStick(1);
    await expectDriving(standIn, 0.2 * 0.4);
  });

  test('keys drive, Space stops, and a key held through it starts nothing', async ({
    app,
    page,
  }) => {
    await app.fingers.up();
    await page.keyboard.down('ArrowDown');
    await expectDriving(standIn, -0.2);
    await page.keyboard.press('Space');
    await expectZeroed(standIn);
    await page.keyboard.down('ArrowDown');
    await page.waitForTimeout(500);
    expect(standIn.velocity().linear).toBe(0);
    await page.keyboard.up('ArrowDown');
    await page.keyboard.down('KeyW');
    await expectDriving(standIn, 0.2);
    await page.keyboard.up('KeyW');
    await expectZeroed(standIn);
  });
});
