import { describe, expect, test } from 'vitest';

import type { Command } from '@/lib/robot/motion/motion';
import { navigationGoal } from '@/lib/ros/navigation';
import { aPose } from '@test/support/builders';
import { ALL_BRIDGES, connectedRig, holdStick, startGoal } from '@test/support/robotRig';

const command = (target: string, type: string, payload = {}, timeoutSec = 30): Command => ({
  target,
  type,
  payload,
  timeoutSec,
});
const trigger = (target: string, timeoutSec?: number) =>
  command(target, 'std_srvs/srv/Trigger', {}, timeoutSec);
const spin = (radians: number, timeoutSec?: number) =>
  command('/spin', 'nav2_msgs/action/Spin', { target_yaw: radians }, timeoutSec);
const twist = (payload: object) => command('/cmd_vel', 'geometry_msgs/msg/Twist', payload);
const hello = command('/chatter', 'std_msgs/msg/String', { data: 'hello' });

describe.each(ALL_BRIDGES)('on %s', (bridge) => {
  test('a service succeeds on its reply, and fails on success: false with its words', async () => {
    const { clock, robot } = await connectedRig({ bridge });
    const call = (name: string) => clock.advanceThrough(robot.motion.callService(trigger(name)));
    expect(await call('/trigger_ok')).toMatchObject({ kind: 'succeeded' });
    const failed = await call('/trigger_fail');
    expect(failed).toMatchObject({ kind: 'failed', code: 'refused' });
    expect(failed).toMatchObject({ reply: { message: (failed as { message: string }).message } });
  });

  test('M6: a 12 s service succeeds, and holds up no velocity meanwhile', async () => {
    const rig = await connectedRig({ bridge });
    const reply = rig.robot.motion.callService(trigger('/slow_12s'));
    holdStick(rig);
    await rig.clock.advance(950);
    expect(rig.simulator.log.velocities).toHaveLength(10);
    expect((await rig.clock.advanceThrough(reply)).kind).toBe('succeeded');
  });

  test('a service that outlasts its step fails, and the next call is not held up', async () => {
    const { clock, robot } = await connectedRig({ bridge });
    const slow = robot.motion.callService(trigger('/slow_12s', 2));
    expect(await clock.advanceThrough(slow, 2100)).toMatchObject({ code: 'timeout' });
    const next = robot.motion.callService(trigger('/trigger_ok'));
    expect((await clock.advanceThrough(next, 100)).kind).toBe('succeeded');
  });

  test('a call or an action cut off by the link is unknown, and is not sent again', async () => {
    const { clock, robot, simulator } = await connectedRig({ bridge });
    const late = new AbortController();
    const outcomes = Promise.all([
      robot.motion.callService(trigger('/slow_7s')),
      robot.motion.sendAction({ ...spin(30), signal: late.signal }),
    ]);
    await clock.advance(1000);
    simulator.dropSockets();
    expect(await clock.advanceThrough(outcomes, 100)).toMatchObject([
      { kind: 'unknown' },
      { kind: 'unknown' },
    ]);
    await clock.advance(5000);
    expect([simulator.log.calls.length, simulator.log.goals.length]).toEqual([1, 1]);
    expect(simulator.velocity().angular).not.toBe(0);
    // The minimal bridge has no way to reach a goal whose socket is gone.
    if (bridge === 'minimal') return;
    late.abort();
    await clock.advance(1000);
    expect(simulator.velocity().angular).toBe(0);
  });

  test('an action succeeds, and one that times out is canceled', async () => {
    const { clock, robot, simulator } = await connectedRig({ bridge });
    expect((await clock.advanceThrough(robot.motion.sendAction(spin(1)))).kind).toBe('succeeded');
    const slow = robot.motion.sendAction(spin(30, 2));
    expect(await clock.advanceThrough(slow)).toMatchObject({ code: 'timeout' });
    await clock.advance(1000);
    expect(simulator.log.goalEnds.map(({ status }) => status)).toEqual([4, 5]);
  });

  test('an action aimed at navigation replaces our goal', async () => {
    const rig = await connectedRig({ bridge });
    const first = startGoal(rig, 5);
    await rig.clock.advance(1000);
    const payload = navigationGoal(aPose(1, 1));
    const step = command('/navigate_to_pose', 'nav2_msgs/action/NavigateToPose', payload);
    await rig.clock.advanceThrough(rig.robot.motion.sendAction(step));
    expect(first.outcome).toEqual({ kind: 'replaced', by: 'us' });
    expect(rig.simulator.log.goalEnds.map(({ status }) => status)).toEqual([5, 4]);
  });

  test('a publish is "Sent", and arrives though the robot is left at once', async () => {
    const rig = await connectedRig({ bridge });
    const outcome = await rig.clock.advanceThrough(rig.robot.motion.publish(hello));
    expect(outcome).toEqual({ kind: 'succeeded', message: 'Sent' });
    await rig.close();
    expect(rig.simulator.log.publishes).toMatchObject([{ msg: { data: 'hello' } }]);
  });

  test('a publish to the velocity topic is clamped, and zeroed after 500 ms', async () => {
    const { clock, robot, simulator } = await connectedRig({ bridge });
    await robot.motion.publish(twist({ linear: { x: 9, y: 0 }, angular: { z: -9 } }));
    await clock.advance(490);
    expect(simulator.velocity()).toEqual({ linear: 0.2, angular: -0.8 });
    await clock.advance(20);
    expect(simulator.velocity()).toEqual({ linear: 0, angular: 0 });
  });
});

test("the bridge's refusal becomes the step's message", async () => {
  const { clock, robot } = await connectedRig();
  expect(await clock.advanceThrough(robot.motion.callService(trigger('/nope')))).toMatchObject({
    kind: 'failed',
    message: 'Service /nope does not exist',
  });
});

test('a publish fails beforehand where the topic has another type', async () => {
  const { clock, robot } = await connectedRig();
  const wrong = robot.motion.publish({ ...hello, type: 'std_msgs/msg/Bool' });
  expect(await clock.advanceThrough(wrong)).toMatchObject({ code: 'wrongType' });
});

test.each([{ linear: { y: 1 } }, { linear: { x: '1' } }, { linaer: { x: 1 } }])(
  'a velocity of %j is refused, and not sent in part',
  async (payload) => {
    const { clock, robot, simulator } = await connectedRig();
    expect((await robot.motion.publish(twist(payload))).kind).toBe('failed');
    await clock.advance(100);
    expect(simulator.log.velocities).toEqual([]);
  },
);

test('a velocity step that Stop overtakes is not sent', async () => {
  const { clock, robot, simulator } = await connectedRig();
  const step = robot.motion.publish(twist({ linear: { x: 0.1 } }));
  robot.motion.stop();
  expect(await step).toEqual({ kind: 'canceled' });
  await clock.advance(200);
  expect(simulator.log.velocities.map(({ linear }) => linear)).toEqual(Array(6).fill(0));
});

test('a namespace covers services and actions', async () => {
  const rig = await connectedRig({ faults: ['namespaced'], profile: { namespace: '/robot1' } });
  const { clock, robot } = rig;
  const call = robot.motion.callService(trigger('/trigger_ok'));
  expect((await clock.advanceThrough(call)).kind).toBe('succeeded');
  expect((await clock.advanceThrough(startGoal(rig, 1).ended)).kind).toBe('succeeded');
});
