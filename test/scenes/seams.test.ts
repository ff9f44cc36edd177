/* Where Stop, the screen, the link and leaving the robot meet a command that is half done. */
import { describe, expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import {
  ALL_BRIDGES,
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  startGoal,
} from '@test/support/robotRig';

const STILL = { linear: 0, angular: 0 };
const SPIN = {
  target: '/spin',
  type: 'nav2_msgs/action/Spin',
  payload: { target_yaw: 300 },
  timeoutSec: 600,
};
const stopState = ({ robot }: RobotRig) => robot.motion.stopState.getState();

async function goOffline({ simulator, clock }: RobotRig) {
  simulator.refuseDials();
  simulator.dropSockets();
  await clock.advance(500);
}

/** As saving its profile does. */
async function reopen(rig: RobotRig) {
  rig.robot = rig.newRobot(await rig.close());
  rig.simulator.refuseDials(false);
}

describe.each(ALL_BRIDGES)('on %s', (bridge) => {
  test.each(['goal', 'action'])(
    'Stop pressed again and again does not put off ending the %s',
    async (kind) => {
      const rig = await connectedRig({ bridge, latencyMs: 150 });
      await rig.clock.advance(2000);
      if (kind === 'goal') startGoal(rig, 5);
      else void rig.robot.motion.sendAction(SPIN);
      await rig.clock.advanceUntil(() => rig.simulator.liveGoals().length > 0);
      rig.clock.every(80, rig.robot.motion.stop);
      await rig.clock.advance(1500);
      expect(rig.simulator.liveGoals()).toEqual([]);
    },
  );

  test('a goal that is waiting its turn is not sent once the app has left the screen', async () => {
    const rig = await connectedRig({ bridge, latencyMs: 30 });
    startGoal(rig, 5);
    await rig.clock.advance(1000);
    const next = startGoal(rig, -3);
    rig.robot.setInForeground(false);
    await rig.clock.advance(5000);
    expect([next.outcome?.kind, rig.simulator.log.goals.length]).toEqual(['notSent', 1]);
  });

  test('a publish that is waiting for its socket is not sent once it is called off', async () => {
    const rig = await connectedRig({ bridge, isRecording: true });
    rig.cut(rig.sent.find(({ frame }) => frame.topic?.endsWith('_action/status'))!.socket);
    await rig.clock.advance(500);
    const step = new AbortController();
    const chatter = { target: '/chatter', type: 'std_msgs/msg/String', payload: { data: 'go' } };
    void rig.robot.motion.publish({ ...chatter, timeoutSec: 5, signal: step.signal });
    await rig.clock.advance(100);
    step.abort();
    await rig.clock.advance(2000);
    expect(rig.simulator.log.publishes).toEqual([]);
  });

  test('a cancel that the robot does not confirm is told, until it does', async () => {
    const rig = await connectedRig({ bridge });
    const isTold = rig.robot.motion.isCancelUnconfirmed.getState;
    const goal = startGoal(rig, 5);
    await rig.clock.advance(1000);
    rig.simulator.freeze();
    goal.abort();
    await rig.clock.advance(1500);
    expect(isTold()).toBe(false);
    await rig.clock.advance(1000);
    expect(isTold()).toBe(true);
    rig.simulator.thaw();
    await rig.clock.advance(1000);
    expect([isTold(), rig.simulator.liveGoals()]).toEqual([false, []]);
  });

  test('zeros owed when the profile is saved still reach the robot', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig, 0, 1);
    await rig.clock.advance(500);
    await goOffline(rig);
    await reopen(rig);
    expect(rig.robot.motion.mayStillBeMoving.getState()).toBe(true);
    await rig.clock.advance(4000);
    expect(rig.simulator.velocity()).toEqual(STILL);
    expect(rig.robot.motion.mayStillBeMoving.getState()).toBe(false);
  });

  test('saving the profile of an idle robot sends it nothing', async () => {
    const rig = await connectedRig({ bridge });
    await reopen(rig);
    await rig.clock.advance(4000);
    expect([rig.simulator.log.velocities, rig.simulator.log.cancels]).toEqual([[], []]);
  });
});

describe.each(FULL_BRIDGES)('with the status list of %s', (bridge) => {
  test("a Stop owed when the profile is saved still ends another client's goal", async () => {
    const rig = await connectedRig({ bridge, speedMps: 0.05 });
    rig.simulator.sendGoal(aPose(5, 0));
    await goOffline(rig);
    rig.robot.motion.stop();
    await reopen(rig);
    expect(stopState(rig)).toBe('pending');
    await rig.clock.advanceUntil(() => stopState(rig) === 'stopped', 5000);
    expect(rig.simulator.liveGoals()).toEqual([]);
  });

  test.each(['goal', 'action'])(
    'our %s is canceled after a profile is saved offline',
    async (kind) => {
      const rig = await connectedRig({ bridge, speedMps: 0.05 });
      if (kind === 'goal') startGoal(rig, 5);
      else void rig.robot.motion.sendAction(SPIN);
      await rig.clock.advance(2000);
      await goOffline(rig);
      await reopen(rig);
      await rig.clock.advance(4000);
      expect(rig.simulator.liveGoals()).toEqual([]);
    },
  );

  test('Stop is not confirmed while a stalled socket may still deliver a goal', async () => {
    const rig = await connectedRig({ bridge, faults: ['ignore-goals'] });
    rig.simulator.setFault('ignore-goals', false);
    rig.simulator.stallOpenSockets();
    const goal = startGoal(rig, 5);
    expect((await rig.clock.advanceThrough(goal.ended)).kind).toBe('unknown');
    rig.robot.motion.stop();
    await rig.clock.advance(3000);
    expect(stopState(rig)).toBe('unconfirmed');
    rig.simulator.resume();
    await rig.clock.advanceUntil(() => stopState(rig) === 'stopped', 3000);
    expect([rig.simulator.log.goals.length, rig.simulator.liveGoals()]).toEqual([1, []]);
  });

  test.each(['goal', 'action'])(
    'no %s follows a first goal that a frozen server holds',
    async (kind) => {
      const rig = await connectedRig({ bridge });
      rig.simulator.freeze();
      startGoal(rig, 5);
      await rig.clock.advance(1000);
      const next = kind === 'goal' ? startGoal(rig, 1).ended : rig.robot.motion.sendAction(SPIN);
      await rig.clock.advance(4000);
      expect(rig.simulator.log.goals).toHaveLength(1);
      expect((await next).kind).toBe('notSent');
    },
  );

  test('"Stopped" is taken back as soon as a goal is seen running', async () => {
    const rig = await connectedRig({ bridge });
    rig.robot.motion.stop();
    await rig.clock.advanceUntil(() => stopState(rig) === 'stopped');
    await rig.clock.advance(100);
    rig.simulator.sendGoal(aPose(5, 0));
    await rig.clock.advance(100);
    expect(stopState(rig)).toBe('idle');
  });
});

test('on the minimal bridge, a goal whose cancel is stalled is not forgotten for an action', async () => {
  const rig = await connectedRig({ bridge: 'minimal', speedMps: 0.05 });
  startGoal(rig, 5);
  await rig.clock.advance(1000);
  rig.simulator.stallOpenSockets();
  void rig.robot.motion.sendAction(SPIN);
  await rig.clock.advance(4000);
  rig.robot.motion.stop();
  await rig.clock.advance(3000);
  expect([rig.simulator.liveGoals().length, stopState(rig)]).toEqual([1, 'unconfirmed']);
  rig.simulator.resume();
  await rig.clock.advanceUntil(() => stopState(rig) === 'stopped', 2000);
  expect(rig.simulator.liveGoals()).toEqual([]);
});
