import type { Simulator } from '@/lib/sim/simulator';
import { ROOM } from '@test/support/simulator';

import { centreOf } from './support/fingers';
import { BRIDGES, expect, test } from './support/test';

const speeds = (simulator: Simulator) => simulator.log.velocities.map(({ linear }) => linear);

const expectDriving = (simulator: Simulator, linear: number) =>
  expect.poll(() => speeds(simulator).slice(-3)).toEqual([linear, linear, linear]);

const expectZeroed = (simulator: Simulator) => expectDriving(simulator, 0);

for (const bridge of BRIDGES) {
  test.describe(bridge, () => {
    test('check 3: full stick sends the top speed steadily, and release sends zeros', async ({
      app,
      page,
      startRobot,
    }) => {
      const { port, simulator } = await startRobot({ bridge, world: ROOM });
      await app.connect(port, { maxLinear: '0,5' });
      await page.waitForTimeout(1500);
      expect(speeds(simulator)).toEqual([]);

      await app.pushStick(1);
      await expect
        .poll(() => speeds(simulator).filter((speed) => speed === 0.5).length)
        .toBeGreaterThan(20);
      await app.fingers.up();
      await expectZeroed(simulator);
      await page.waitForTimeout(500);

      const held = simulator.log.velocities.filter(({ linear }) => linear === 0.5);
      const gapsMs = held.slice(1).map(({ atMs }, index) => atMs - held[index]!.atMs);
      const medianGapMs = gapsMs.sort((a, b) => a - b)[gapsMs.length >> 1]!;
      expect(Math.abs(medianGapMs - 100)).toBeLessThan(25);
      expect(Math.max(...speeds(simulator))).toBe(0.5);
      const driven = simulator.log.velocities.filter(({ topic }) => topic === held[0]!.topic);
      expect(driven.slice(-4).map(({ linear }) => linear)).toEqual([0.5, 0, 0, 0]);
    });

    test('check 4 and L5: a killed connection gets zeros, and the held stick moves nothing more', async ({
      app,
      page,
      startRobot,
    }) => {
      const { port, simulator } = await startRobot({ bridge, world: ROOM });
      await app.connect(port);
      await app.pushStick(1);
      await expectDriving(simulator, 0.2);
      const linkWords = await app.watchText('link-badge');
      simulator.dropSockets();
      await expect.poll(linkWords).toContain('Connecting');
      await expectZeroed(simulator);
      const { velocities } = simulator.log;
      const lastMotion = velocities.findLastIndex(({ linear }) => linear !== 0);
      expect(velocities[lastMotion + 1]!.atMs - velocities[lastMotion]!.atMs).toBeLessThan(500);

      await app.expectLink('Connected');
      await app.fingers.moveTo({ x: 72, y: 240 });
      await page.waitForTimeout(700);
      expect(velocities.findLastIndex(({ linear }) => linear !== 0)).toBe(lastMotion);
      await app.fingers.up();
      await app.pushStick(1);
      await expectDriving(simulator, 0.2);
    });
  });
}

test.describe('while driving', () => {
  let simulator: Simulator;
  test.beforeEach(async ({ app, startRobot }) => {
    const robot = await startRobot({ world: ROOM });
    simulator = robot.simulator;
    await app.connect(robot.port);
    await app.pushStick(1);
    await expectDriving(simulator, 0.2);
  });

  test('Stop acts on touch-down with the stick still held', async ({ app, page }) => {
    await app.fingers.down(await centreOf(app.get('stop')), 1);
    await expectZeroed(simulator);
    await app.fingers.moveTo({ x: 72, y: 240 });
    await page.waitForTimeout(500);
    expect(simulator.velocity()).toEqual({ linear: 0, angular: 0 });
  });

  test('a cancelled touch sends zeros', async ({ app }) => {
    await app.fingers.cancel();
    await expectZeroed(simulator);
  });

  test('leaving the screen sends zeros', async ({ page }) => {
    await page.goBack();
    await expectZeroed(simulator);
  });

  test('hiding the page sends zeros', async ({ page }) => {
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expectZeroed(simulator);
  });

  test('L1: in a radio hole nothing claims a stop, and zero is first on return', async ({
    app,
  }) => {
    simulator.stall();
    await expect(app.get('link-notice')).toHaveText('Link lost. The robot may still be moving');
    await expect(app.get('link-badge')).not.toHaveText('Connected');
    await app.fingers.up();
    await app.tap('stop');
    await expect(app.get('stop-notice')).toHaveText(
      'Stop has not been sent. The robot may still be moving',
    );
    simulator.resume();
    await app.expectLink('Connected');
    await expectZeroed(simulator);
    await expect(app.get('link-notice')).toBeHidden();
  });

  for (const [kind, cause] of Object.entries({
    error: 'setTimeout(() => { throw new Error("Oops"); })',
    rejection: 'void Promise.reject(new Error("Oops"))',
  })) {
    test(`an uncaught ${kind} stops the robot, and says so`, async ({ app, page }) => {
      page.removeAllListeners('pageerror');
      await page.evaluate(cause);
      await expectZeroed(simulator);
      await expect(app.get('fault-notice')).toHaveText(/pressed Stop. Oops/);
    });
  }

  test('Slow lowers the speed', async ({ app }) => {
    await app.fingers.up();
    await app.tap('drive-slow');
    await app.pushStick(1);
    await expectDriving(simulator, 0.2 * 0.4);
  });

  test('keys drive, Space stops, and a key held through it starts nothing', async ({
    app,
    page,
  }) => {
    await app.fingers.up();
    await page.keyboard.down('ArrowDown');
    await expectDriving(simulator, -0.2);
    await page.keyboard.press('Space');
    await expectZeroed(simulator);
    await page.keyboard.down('ArrowDown');
    await page.waitForTimeout(500);
    expect(simulator.velocity().linear).toBe(0);
    await page.keyboard.up('ArrowDown');
    await page.keyboard.down('KeyW');
    await expectDriving(simulator, 0.2);
    await page.keyboard.up('KeyW');
    await expectZeroed(simulator);
  });
});

test('a robot marked as holonomic gets Strafe', async ({ app, startRobot }) => {
  const { port } = await startRobot({ world: ROOM });
  await app.tap('add-profile');
  await app.fill({ name: 'Omni', host: '127.0.0.1', port, maxLinear: 0.3 });
  await app.tap('field-isHolonomic');
  await app.tap('save');
  await app.tap('profile-row');
  await app.expectLink('Connected');
  await app.tap('drive-strafe');
  await app.pushStick(0, 1);
  await expect(app.get('speed')).toHaveText('0.00 m/s · 0.30 m/s right');
  await app.fingers.up();
  await expect(app.get('speed')).toBeHidden();
});
