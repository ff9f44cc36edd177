import { distanceM } from '@/lib/base/geometry/pose';
import { ROOM } from '@test/support/simulator';

import { centreOf } from './support/fingers';
import type { Operator } from './support/operator';
import { BRIDGES, expect, test } from './support/test';

/** Presses this far from the robot on screen, and drags by `aim`. */
async function placeGoal(app: Operator, offset: { x: number; y: number }, aim = { x: 40, y: 0 }) {
  await app.tap('tool-goal');
  const robot = await centreOf(app.get('map-robot-arrow'));
  const at = { x: robot.x + offset.x, y: robot.y + offset.y };
  await app.fingers.drag(at, { x: at.x + aim.x, y: at.y + aim.y });
}

async function sendSlowGoal(app: Operator) {
  await placeGoal(app, { x: 120, y: 0 });
  await app.tap('goal-send');
  await expect(app.get('goal-status')).toHaveText('Navigating');
}

for (const bridge of BRIDGES) {
  test(`check 6 on ${bridge}: a press-drag goal has its heading, and reaches Succeeded`, async ({
    app,
    startRobot,
  }) => {
    const { port, simulator } = await startRobot({ bridge, world: ROOM, speedMps: 1 });
    await app.connect(port);
    await placeGoal(app, { x: 60, y: 0 }, { x: -40, y: -40 });
    await expect(app.get('goal-send')).toBeVisible();
    expect(simulator.log.goals).toEqual([]);

    const statuses = await app.watchText('goal-status');
    await app.tap('goal-send');
    await expect(app.get('goal-status')).toHaveText('Succeeded');
    expect(await statuses()).toContain('Navigating');
    const [goal, ...others] = simulator.log.goals;
    expect(others).toEqual([]);
    expect(goal!.pose!.theta).toBeCloseTo(0.75 * Math.PI, 1);
    expect(goal!.pose!.x).toBeGreaterThan(0.5);
    expect(Math.abs(goal!.pose!.y)).toBeLessThan(0.1);
    expect(distanceM(simulator.pose(), goal!.pose!)).toBeLessThan(0.3);
  });
}

for (const bridge of [...BRIDGES, 'humble'] as const) {
  for (const button of ['goal-cancel', 'stop']) {
    test(`${button} ends a goal on ${bridge}`, async ({ app, startRobot }) => {
      const { port, simulator } = await startRobot({ bridge, world: ROOM, speedMps: 0.05 });
      await app.connect(port);
      await sendSlowGoal(app);
      await app.tap(button);
      await expect(app.get('goal-status')).toHaveText('Canceled');
      expect(simulator.liveGoals()).toEqual([]);
    });
  }
}

test('a goal outside the known map asks again, and Stop works over that dialog', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.05 });
  await app.connect(port);
  await sendSlowGoal(app);
  await placeGoal(app, { x: 295, y: 0 }, { x: -30, y: 0 });
  await app.tap('goal-send');
  await expect(app.page.getByRole('dialog')).toContainText('outside the known map');
  await app.tap('stop');
  await expect.poll(() => simulator.liveGoals()).toEqual([]);
  expect(simulator.log.goals).toHaveLength(1);
  await app.tap('dialog-confirm');
  await expect(app.get('goal-status')).toHaveText('Aborted');
});

test('L15: Stop reads "not confirmed" until a frozen server thaws', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.05 });
  await app.connect(port);
  await sendSlowGoal(app);
  simulator.freeze();
  await app.tap('stop');
  await expect(app.get('stop-notice')).toContainText('Stop sent, not confirmed');
  simulator.thaw();
  await expect(app.get('goal-status')).toHaveText('Canceled');
  await expect(app.get('stop-notice')).toBeHidden();
});

test('after a reload the running goal is found, and can be canceled', async ({
  app,
  page,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.05 });
  await app.connect(port);
  await sendSlowGoal(app);
  await page.reload();
  await expect(app.get('goal-status')).toHaveText('Navigating');
  await expect(page.getByText(/m to go/)).toBeVisible();
  await app.tap('goal-cancel');
  await expect(app.get('goal-status')).toHaveText('Canceled');
  expect(simulator.liveGoals()).toEqual([]);
});

test('the stick cancels a goal and drives', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.05 });
  await app.connect(port);
  await sendSlowGoal(app);
  await app.pushStick(-1);
  await expect(app.get('goal-status')).toHaveText('Canceled');
  await expect.poll(() => simulator.velocity().linear).toBe(-0.2);
});

test('a success from afar gives its distance, and a replaced goal is no success', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ world: ROOM, faults: ['false-arrival'] });
  await app.connect(port);
  await placeGoal(app, { x: 120, y: 0 });
  await app.tap('goal-send');
  await expect(app.get('goal-status')).toHaveText(/^Succeeded, but [\d.]+ m away$/);

  simulator.setFault('false-arrival', false);
  simulator.settings.speedMps = 0.05;
  await sendSlowGoal(app);
  simulator.sendGoal({ ...simulator.pose(), x: -3 });
  await expect(app.page.getByText(/Another client.*Yours was replaced/)).toBeVisible();
  await app.tap('goal-cancel');
  await expect(app.get('goal-status')).toHaveText('Replaced');
});

test('with no link, Cancel and Stop say that they have not been sent', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.05 });
  await app.connect(port);
  await sendSlowGoal(app);
  simulator.refuseDials();
  simulator.dropSockets();
  await expect(app.get('link-notice')).toBeVisible();
  await app.tap('goal-cancel');
  await expect(app.get('goal-status')).toHaveText('Cancel not sent');
  await app.tap('stop');
  await expect(app.get('stop-notice')).toContainText('has not been sent');
  await expect(app.get('stop-notice')).toContainText('may still be moving');
  await expect(app.get('link-notice')).toBeHidden();
  await app.tap('stop-drop');
  await expect(app.get('stop-notice')).toBeHidden();
});

test('a placed goal is kept where the stick is held as it is sent', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({ world: ROOM });
  await app.connect(port);
  await placeGoal(app, { x: 60, y: 0 });
  await app.page.keyboard.down('ArrowLeft');
  await expect.poll(() => simulator.velocity().angular).not.toBe(0);
  await app.tap('goal-send');
  await expect(app.page.getByText('The joystick is being held')).toBeVisible();
  await app.page.keyboard.up('ArrowLeft');
  expect(simulator.log.goals).toEqual([]);
  await app.tap('goal-send');
  await expect.poll(() => simulator.log.goals.length).toBe(1);
});
