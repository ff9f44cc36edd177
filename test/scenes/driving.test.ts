import { describe, expect, test } from 'vitest';

import {
  ALL_BRIDGES,
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  robotRig,
} from '@test/support/robotRig';

const STILL = { linear: 0, angular: 0 };
const speedsOn = (name: string, { simulator }: RobotRig, sinceMs = 0) =>
  simulator.log.velocities
    .filter(({ topic, atMs }) => topic === name && atMs >= sinceMs)
    .map(({ linear }) => linear);
/** On the topic that the stick drives through. */
const speeds = (rig: RobotRig, sinceMs = 0) =>
  speedsOn(rig.robot.motion.stickRoute.getState() ? '/cmd_vel_nav' : '/cmd_vel', rig, sinceMs);
const velocityFrames = ({ sent }: RobotRig, op: string) =>
  sent.filter(({ frame }) => frame.op === op && frame.topic?.startsWith('/cmd_vel'));

describe.each(ALL_BRIDGES)('on %s', (bridge) => {
  test('check 3: full stick gives the limit at 10 Hz, and release gives three zeros', async () => {
    const rig = await connectedRig({ bridge, profile: { maxLinear: 0.5 } });
    const stick = holdStick(rig);
    await rig.clock.advance(950);
    stick.release();
    await rig.clock.advance(5000);
    expect(speeds(rig)).toEqual([...Array(10).fill(0.5), 0, 0, 0]);
  });

  test('an idle app, and a finger in the dead zone, publish no velocity', async () => {
    const rig = await connectedRig({ bridge });
    const stick = holdStick(rig, 0, 0);
    await rig.clock.advance(1000);
    stick.release();
    rig.simulator.dropSockets();
    await rig.clock.advance(5000);
    await rig.close();
    expect(rig.simulator.log.velocities).toEqual([]);
  });

  test('check 4: zero lands within 500 ms of a killed connection, under a Connecting badge', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig);
    await rig.clock.advance(550);
    rig.simulator.dropSockets();
    await rig.clock.advance(400);
    expect(speeds(rig).slice(-4)).toEqual([0.2, 0, 0, 0]);
    expect(rig.status()).toBe('connecting');
    expect(rig.sockets.size).toBe(0);
  });

  test('L5: a stick held through a reconnect moves nothing until a new touch', async () => {
    const rig = await connectedRig({ bridge });
    const stick = holdStick(rig);
    await rig.clock.advance(500);
    rig.simulator.dropSockets();
    await rig.clock.advance(100);
    const droppedAtMs = rig.clock.uptimeMs();
    const touchedOffline = holdStick(rig);
    await rig.clock.advance(5000);
    expect(rig.status()).toBe('connected');
    expect(new Set(speeds(rig, droppedAtMs))).toEqual(new Set([0]));
    holdStick(rig);
    stick.release();
    touchedOffline.release();
    await rig.clock.advance(200);
    expect(rig.simulator.velocity().linear).toBe(0.2);
  });

  test('zeros are owed through Error, and go first when the robot is back', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig);
    await rig.clock.advance(500);
    rig.simulator.refuseDials();
    rig.simulator.dropSockets();
    await rig.clock.advance(30_000);
    expect(rig.status()).toBe('error');
    expect(rig.robot.motion.mayStillBeMoving.getState()).toBe(true);
    rig.simulator.refuseDials(false);
    await rig.clock.advance(11_000);
    expect(rig.simulator.velocity()).toEqual(STILL);
    expect(rig.robot.motion.mayStillBeMoving.getState()).toBe(false);
  });

  test('leaving the robot while driving leaves it still', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig);
    await rig.clock.advance(500);
    await rig.close();
    await rig.clock.advance(500);
    expect(speeds(rig).slice(-4)).toEqual([0.2, 0, 0, 0]);
    expect([rig.sockets.size, rig.openTimerCount()]).toEqual([0, 0]);
  });
});

describe.each(FULL_BRIDGES)('with the heartbeat of %s', (bridge) => {
  test('L1: a radio hole is noticed within 3 s, and zero is the first command on return', async () => {
    const rig = await connectedRig({ bridge, isRecording: true });
    const { clock, simulator, robot } = rig;
    holdStick(rig);
    await clock.advance(1010);
    simulator.stall();
    await clock.advance(1500);
    expect(robot.motion.velocity.getState()).toEqual(STILL);
    const endedAtMs = clock.uptimeMs();
    await clock.advance(1500);
    expect(rig.status()).toBe('connecting');
    expect(robot.motion.mayStillBeMoving.getState()).toBe(true);
    expect(robot.motion.stopState.getState()).toBe('idle');

    await clock.advance(7000);
    simulator.resume();
    await rig.untilConnected();
    await clock.advance(1000);
    const later = rig.sent.filter(
      ({ atMs, frame }) => atMs > endedAtMs && frame.topic?.startsWith('/cmd_vel'),
    );
    expect(new Set(later.map(({ frame }) => frame.msg?.linear.x ?? 0))).toEqual(new Set([0]));
    expect(simulator.velocity()).toEqual(STILL);
    expect(robot.motion.mayStillBeMoving.getState()).toBe(false);
  });

  test('L14: motion held up on a stalled socket is followed by zeros', async () => {
    const rig = await connectedRig({ bridge, faults: ['late-motion'] });
    holdStick(rig);
    await rig.clock.advance(8000);
    expect(rig.status()).toBe('connected');
    const reconnectedAtMs = rig.clock.uptimeMs();
    await rig.clock.advance(3000);
    expect(speeds(rig, reconnectedAtMs)).toContain(0.2);
    expect(speeds(rig).at(-1)).toBe(0);
  });

  test('L4: a robot that takes TwistStamped moves, and Twist is never advertised', async () => {
    const rig = await connectedRig({ bridge, faults: ['stamped-velocity'], isRecording: true });
    holdStick(rig, 1, -1);
    await rig.clock.advance(300);
    expect(rig.simulator.velocity()).toEqual({ linear: 0.2, angular: -0.8 });
    const types = velocityFrames(rig, 'advertise').map(({ frame }) => frame.type);
    expect(new Set(types)).toEqual(new Set(['geometry_msgs/msg/TwistStamped']));
  });

  test('a stall of 1 s ends neither the link nor the drive', async () => {
    const rig = await connectedRig({ bridge, latencyMs: 20 });
    holdStick(rig, 0.1);
    for (let round = 0; round < 10; round++) {
      await rig.clock.advance(530);
      rig.simulator.stall();
      await rig.clock.advance(1000);
      rig.simulator.resume();
    }
    await rig.clock.advance(100);
    expect(speeds(rig)).not.toContain(0);
    expect(rig.simulator.velocity().linear).toBeCloseTo(0.02);
  });
});

test("the profile's velocity type serves a robot that cannot be asked", async () => {
  const profile = { velocityType: 'twistStamped' } as const;
  const rig = await connectedRig({ rosapi: false, faults: ['stamped-velocity'], profile });
  holdStick(rig);
  await rig.clock.advance(200);
  expect(rig.simulator.velocity().linear).toBe(0.2);
});

test('a stick pushed before the type is known drives once it is', async () => {
  const rig = robotRig({ bridge: 'minimal' });
  await rig.untilConnected();
  holdStick(rig);
  await rig.clock.advance(1200);
  expect(rig.simulator.velocity().linear).toBe(0.2);
});

test('without an echo, zeros that a stalled socket swallowed are sent again on return', async () => {
  const rig = await connectedRig({ bridge: 'minimal' });
  const stick = holdStick(rig);
  await rig.clock.advance(300);
  rig.simulator.stall();
  stick.release();
  await rig.clock.advance(60_000);
  rig.simulator.dropSockets();
  rig.simulator.resume();
  await rig.clock.advance(1500);
  expect(rig.simulator.velocity()).toEqual(STILL);
});

test('a namespace covers velocity', async () => {
  const rig = await connectedRig({ faults: ['namespaced'], profile: { namespace: '/robot1' } });
  holdStick(rig);
  await rig.clock.advance(200);
  expect(rig.simulator.velocity().linear).toBe(0.2);
});

test('500 ms without a report zeroes the robot', async () => {
  const rig = await connectedRig();
  holdStick(rig).stopReporting();
  await rig.clock.advance(490);
  expect(rig.simulator.velocity().linear).toBe(0.2);
  await rig.clock.advance(20);
  expect(rig.simulator.velocity()).toEqual(STILL);
});

test('leaving the foreground zeroes at once, and the old touch stays dead on return', async () => {
  const rig = await connectedRig();
  holdStick(rig);
  await rig.clock.advance(350);
  rig.robot.setInForeground(false);
  await rig.clock.advance(5);
  expect(rig.simulator.velocity()).toEqual(STILL);
  rig.robot.setInForeground(true);
  await rig.clock.advance(1000);
  expect(rig.simulator.velocity()).toEqual(STILL);
});

test.each([
  [7, -7, { linear: 0.2, angular: -0.8 }],
  [NaN, 0.5, { linear: 0, angular: 0.4 }],
  [Infinity, NaN, STILL],
])('a deflection of %s, %s stays within the limits', async (forward, turn, velocity) => {
  const rig = await connectedRig();
  holdStick(rig, forward, turn);
  await rig.clock.advance(200);
  expect(rig.simulator.velocity()).toEqual(velocity);
});
