/* Goals whose socket, link or app was lost. */
import { describe, expect, test } from 'vitest';

import { pendingMotionSchema } from '@/lib/robot/motion/pendingMotion';
import { stampedPose } from '@/lib/ros/geometry';
import { aPose } from '@test/support/builders';
import { restartableRig } from '@test/support/killableApp';
import {
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  startGoal,
} from '@test/support/robotRig';

const chip = ({ robot }: RobotRig) => robot.motion.goal.getState();

describe.each(FULL_BRIDGES)('on %s', (bridge) => {
  async function stopOffline() {
    const rig = await restartableRig({ bridge, speedMps: 0.001 });
    const goal = startGoal(rig, 5, { owner: 'operator' });
    await rig.clock.advance(1000);
    rig.simulator.refuseDials();
    rig.simulator.dropSockets();
    await rig.clock.advance(500);
    // As a run does, which Stop aborts.
    rig.robot.motion.onTakeover(goal.abort);
    rig.robot.motion.stop();
    await rig.clock.advance(500);
    return rig;
  }

  async function expectUntouched(rig: RobotRig) {
    rig.simulator.refuseDials(false);
    rig.robot.connection.retry();
    await rig.clock.advance(5000);
    const { recentStops } = rig.robot.motion.pending.getState()!;
    expect([rig.simulator.log.cancels, recentStops]).toEqual([[], []]);
    expect(chip(rig)).toMatchObject({ owner: 'operator', state: 'navigating' });
  }

  test.each([false, true])('"Don’t send" leaves our goal alone (restart: %s)', async (restarts) => {
    const rig = await stopOffline();
    if (restarts) rig.restart();
    rig.robot.motion.dropStop();
    await expectUntouched(rig);
  });

  test('so does a Stop that has expired, until it is sent', async () => {
    const rig = await stopOffline();
    rig.clock.jump(10 * 60_000);
    await rig.clock.advance(200);
    await expectUntouched(rig);
    rig.robot.motion.stop();
    await rig.clock.advance(1000);
    expect(rig.simulator.liveGoals()).toEqual([]);
  });

  test('an abort that comes after the sockets dropped says that its reason was lost', async () => {
    const rig = await connectedRig({ bridge, faults: ['blocked-goal'] });
    const goal = startGoal(rig, 4);
    await rig.clock.advance(5000);
    rig.simulator.dropSockets();
    expect(await rig.clock.advanceThrough(goal.ended)).toMatchObject({
      code: 'aborted',
      message: expect.stringContaining('the reason was lost with the link'),
    });
  });

  test('the link is dialled for as long as a goal may run', async () => {
    const rig = await connectedRig({ bridge, speedMps: 0.05 });
    startGoal(rig, 5, { owner: 'operator' });
    await rig.clock.advance(1000);
    rig.simulator.refuseDials();
    rig.simulator.dropSockets();
    await rig.clock.advance(30_000);
    rig.simulator.refuseDials(false);
    await rig.clock.advance(11_000);
    expect([rig.status(), chip(rig)?.state]).toEqual(['connected', 'navigating']);
  });

  test('a late goal is canceled though it starts behind our next one', async () => {
    const rig = await connectedRig({ bridge, speedMps: 0.1 });
    await rig.clock.advanceThrough(startGoal(rig, 0.3).ended);
    rig.simulator.stallOpenSockets();
    await rig.clock.advanceThrough(startGoal(rig, 5).ended);
    await rig.untilConnected();
    startGoal(rig, -3);
    await rig.clock.advance(5000);
    expect(rig.simulator.liveGoals()).toMatchObject([{ pose: { x: -3 } }]);
    rig.simulator.resume();
    await rig.clock.advance(1000);
    expect([rig.simulator.log.goals.length, rig.simulator.liveGoals()]).toEqual([3, []]);
  });
});

test.each([0, 6000])(
  "the watch for a late goal spares the dock's own navigation, %i ms later",
  async (afterMs) => {
    const rig = await connectedRig();
    const dock = { use_dock_id: false, dock_pose: stampedPose(rig.simulator.pose()) };
    await rig.clock.advanceThrough(startGoal(rig, 3).ended);
    const leg = startGoal(rig, 5);
    rig.simulator.dropSockets();
    leg.abort();
    await rig.clock.advance(100);
    await rig.untilConnected();
    await rig.clock.advance(afterMs);
    const step = { target: '/dock_robot', type: 'nav2_msgs/action/DockRobot', timeoutSec: 120 };
    const docking = rig.robot.motion.sendAction({ ...step, payload: dock });
    expect(await rig.clock.advanceThrough(docking, 120_000)).toMatchObject({ kind: 'succeeded' });
    expect(rig.simulator.isDocked()).toBe(true);
  },
);

test("after a restart, a goal's recoveries still bring its warnings", async () => {
  const rig = await restartableRig({ faults: ['blocked-goal'] });
  startGoal(rig, 4);
  await rig.clock.advance(5000);
  rig.restart();
  await rig.clock.advanceUntil(() => chip(rig)?.state === 'aborted');
  expect(rig.robot.trouble.warnings.getState()).toContainEqual(
    expect.stringMatching(/^planner_server/),
  );
});

test("after a restart, another client's success elsewhere is not taken for ours", async () => {
  const rig = await restartableRig({});
  startGoal(rig, 5);
  await rig.clock.advance(1000);
  rig.restart();
  rig.simulator.sendGoal(aPose(-1, 0));
  const rejoined = rig.robot.motion.rejoinGoal({ owner: 'mission', pose: aPose(5), label: '' });
  expect((await rig.clock.advanceThrough(rejoined)).kind).toBe('unknown');
});

test('a cancel that outlasts its Stop is kept through a restart', async () => {
  const rig = await restartableRig({ speedMps: 0.1 });
  startGoal(rig, 5);
  await rig.clock.advance(1000);
  rig.simulator.freeze();
  rig.robot.motion.stop();
  holdStick(rig).release();
  expect(rig.robot.motion.pending.getState()).toMatchObject({
    stopPressedAt: null,
    goals: [{ isCanceling: true }],
  });
});

test("a goal that runs an hour after ours was sent is another client's", async () => {
  const rig = await restartableRig({ speedMps: 0.1 });
  startGoal(rig, 5, { owner: 'operator' });
  await rig.clock.advance(1000);
  rig.simulator.sendGoal(aPose(-3, 0));
  rig.restart(61 * 60_000);
  await rig.clock.advance(2000);
  expect(chip(rig)).toMatchObject({ owner: 'external', state: 'navigating' });
});

test('what release 0.2 stored as pending still opens, and is obeyed', async () => {
  const rig = await connectedRig({ speedMps: 0.1 });
  await rig.close();
  rig.simulator.sendGoal(aPose(5, 0));
  const goal = {
    ...{ action: '/navigate_to_pose', type: 'nav2_msgs/action/NavigateToPose' },
    ...{ id: 'q83vEjRWeJCrze8SNFZ4kA==', owner: 'operator', pose: aPose(5, 0), label: 'Door' },
    ...{ isCanceling: true, identifiedAt: rig.clock.now() - 9000 },
  };
  const stored = { stopPressedAt: null, hasZeros: false, goals: [goal] };
  rig.robot = rig.newRobot(pendingMotionSchema.parse(stored));
  await rig.clock.advance(3000);
  expect(chip(rig)).toMatchObject({ owner: 'operator', label: 'Door', state: 'canceled' });
  expect(rig.simulator.liveGoals()).toEqual([]);
});
