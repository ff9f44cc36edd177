import { describe, expect, test, vi } from 'vitest';

import { aPose } from '@test/support/builders';
import {
  ALL_BRIDGES,
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  robotRig,
  startGoal,
} from '@test/support/robotRig';

const STILL = { linear: 0, angular: 0 };
const SPIN = { target: '/spin', type: 'nav2_msgs/action/Spin', timeoutSec: 60 };
const stopState = ({ robot }: RobotRig) => robot.motion.stopState.getState();
const untilStopped = (rig: RobotRig, limitMs: number) =>
  rig.clock.advanceUntil(() => stopState(rig) === 'stopped', limitMs);
const onBase = ({ simulator }: RobotRig) =>
  simulator.log.velocities.filter(({ topic }) => topic === '/cmd_vel');

describe.each(ALL_BRIDGES)('on %s', (bridge) => {
  test('L2: Stop cancels the goal, and no velocity is delivered late', async () => {
    const rig = await connectedRig({ bridge });
    const goal = startGoal(rig, 5);
    await rig.clock.advance(1000);
    rig.robot.motion.stop();
    expect(stopState(rig)).toBe('stopping');
    await rig.clock.advance(3);
    expect(onBase(rig)).toMatchObject([STILL]);
    await untilStopped(rig, 1000);
    expect(rig.simulator.liveGoals()).toHaveLength(0);
    await rig.clock.advance(3000);
    expect(goal.outcome).toEqual({ kind: 'canceled' });
    expect(rig.simulator.velocity()).toEqual(STILL);
    expect(stopState(rig)).toBe('idle');
  });

  test('Stop wins over a held stick', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig);
    await rig.clock.advance(500);
    rig.robot.motion.stop();
    await rig.clock.advance(1000);
    expect(stopState(rig)).toBe(bridge === 'minimal' ? 'sent' : 'stopped');
    expect(rig.simulator.velocity()).toEqual(STILL);
  });

  test('Stop cancels an action that a step started', async () => {
    const rig = await connectedRig({ bridge });
    const spin = rig.robot.motion.sendAction({ ...SPIN, payload: { target_yaw: 30 } });
    await rig.clock.advance(1000);
    rig.robot.motion.stop();
    await untilStopped(rig, 1500);
    expect(await spin).toEqual({ kind: 'canceled' });
    expect(rig.simulator.velocity()).toEqual(STILL);
  });

  test('a goal right after Stop is not taken down by it', async () => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 5);
    await rig.clock.advance(1000);
    rig.robot.motion.stop();
    expect((await rig.clock.advanceThrough(startGoal(rig, 1).ended)).kind).toBe('succeeded');
  });

  test('L15: with the server frozen, zeros go at once and the cancel lands on the thaw', async () => {
    const rig = await connectedRig({ bridge });
    const { clock, simulator, robot } = rig;
    startGoal(rig, 5);
    await clock.advance(1000);
    simulator.freeze();
    robot.motion.stop();
    await clock.advance(3);
    expect(onBase(rig)).toMatchObject([STILL]);
    await clock.advance(2100);
    expect(stopState(rig)).toBe('unconfirmed');
    await clock.advance(7000);
    expect([rig.status(), stopState(rig)]).toEqual(['connected', 'unconfirmed']);
    simulator.thaw();
    await untilStopped(rig, 1000);
    expect(simulator.liveGoals()).toHaveLength(0);
  });
});

describe.each(FULL_BRIDGES)('with the status list of %s', (bridge) => {
  test('Stop pressed offline is owed past Error, and lands on return', async () => {
    const rig = await connectedRig({ bridge, speedMps: 0.05 });
    startGoal(rig, 5);
    await rig.clock.advance(1000);
    rig.simulator.refuseDials();
    rig.simulator.dropSockets();
    await rig.clock.advance(20_000);
    rig.robot.motion.stop();
    await rig.clock.advance(20_000);
    expect([rig.status(), stopState(rig)]).toEqual(['error', 'pending']);
    rig.simulator.refuseDials(false);
    await rig.untilConnected();
    await rig.clock.advance(2200);
    expect(rig.simulator.liveGoals()).toHaveLength(0);
    expect(stopState(rig)).toBe('stopped');
  });

  test.each([0, 1100, 1600])(
    'a Stop %i ms into the outage of a young goal spares the next goal',
    async (afterMs) => {
      const rig = await connectedRig({ bridge, latencyMs: 60, rates: { feedbackHz: 20 } });
      startGoal(rig, 5);
      await rig.clock.advance(300);
      rig.simulator.dropSockets();
      await rig.clock.advance(afterMs);
      rig.robot.motion.stop();
      await rig.clock.advance(7000);
      const next = startGoal(rig, -2);
      await rig.clock.advance(15_000);
      expect(next.outcome).toMatchObject({ kind: 'succeeded' });
    },
  );

  test("Stop cancels another client's goal, and spares one sent afterwards", async () => {
    const rig = await connectedRig({ bridge });
    rig.simulator.sendGoal(aPose(5, 0));
    await rig.clock.advance(500);
    rig.robot.motion.stop();
    await untilStopped(rig, 1000);
    expect(rig.simulator.liveGoals()).toHaveLength(0);
    rig.simulator.sendGoal(aPose(5, 0));
    await rig.clock.advance(3000);
    expect(rig.simulator.liveGoals()).toHaveLength(1);
  });

  test('no new goal is sent while a frozen server holds the cancel', async () => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 5);
    await rig.clock.advance(1000);
    rig.simulator.freeze();
    rig.robot.motion.stop();
    expect(await rig.clock.advanceThrough(startGoal(rig, 1).ended)).toMatchObject({
      kind: 'notSent',
      message: expect.stringContaining('not confirmed'),
    });
    expect(stopState(rig)).toBe('unconfirmed');
  });

  test('Stop in a radio hole never reads as stopped', async () => {
    const rig = await connectedRig({ bridge });
    const seen = new Set<string>();
    rig.robot.motion.stopState.subscribe((state) => seen.add(state));
    rig.simulator.stall();
    rig.robot.motion.stop();
    await rig.clock.advance(20_000);
    expect([...seen]).toEqual(['stopping', 'unconfirmed', 'pending']);
  });

  test('Stop before the first connection reaches a robot that takes TwistStamped', async () => {
    const rig = robotRig({ bridge, faults: ['stamped-velocity'] });
    rig.robot.motion.stop();
    await untilStopped(rig, 2000);
    expect(rig.simulator.log.velocities[0]).toMatchObject(STILL);
    holdStick(rig);
    await rig.clock.advance(200);
    expect(rig.simulator.velocity().linear).toBe(0.2);
  });
});

test('L3: where the bridge offers no way to a dropped goal, Stop is never confirmed', async () => {
  const rig = await connectedRig({
    bridge: 'minimal',
    faults: ['drop-mid-leg'],
    isRecording: true,
  });
  const goal = startGoal(rig, 5);
  expect((await rig.clock.advanceThrough(goal.ended)).kind).toBe('unknown');
  rig.robot.motion.stop();
  await rig.clock.advance(20_000);
  const frames = rig.sent.map(({ frame }) => frame.service ?? frame.op);
  expect(frames).toContain('cancel_action_goal');
  expect(frames).toContain('/navigate_to_pose/_action/cancel_goal');
  expect(stopState(rig)).toBe('unconfirmed');
});

test('a dropped goal is not forgotten for a new one that the robot refuses', async () => {
  const rig = await connectedRig({ bridge: 'minimal', faults: ['drop-mid-leg'] });
  await rig.clock.advanceThrough(startGoal(rig, 5).ended);
  rig.simulator.setFault('reject-goals');
  await rig.clock.advanceThrough(startGoal(rig, 1).ended);
  rig.robot.motion.stop();
  await rig.clock.advance(3000);
  expect([rig.simulator.liveGoals().length, stopState(rig)]).toEqual([1, 'unconfirmed']);
});

test('L16: Stop on an unresponsive bridge still sends its zeros and its cancel, and stays owed', async () => {
  const rig = await connectedRig({ bridge: 'humble', isRecording: true });
  rig.simulator.setUnresponsive();
  await rig.clock.advance(3000);
  rig.robot.motion.stop();
  await rig.clock.advance(30_000);
  expect(rig.sent.filter(({ frame }) => frame.service?.endsWith('cancel_goal'))).toHaveLength(1);
  expect(rig.simulator.log.velocities[0]).toMatchObject(STILL);
  expect(stopState(rig)).toBe('pending');
});

test('a listener that throws does not keep Stop from the next one', async () => {
  const rig = await connectedRig();
  const heard: string[] = [];
  const report = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  rig.robot.motion.onTakeover(() => {
    throw new Error('Expected by the test');
  });
  rig.robot.motion.onTakeover((takeover) => heard.push(takeover));
  rig.robot.motion.stop();
  expect(heard).toEqual(['stop']);
  expect(report).toHaveBeenCalledOnce();
  report.mockRestore();
});
