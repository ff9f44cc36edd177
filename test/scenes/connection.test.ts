import { describe, expect, test } from 'vitest';

import { drawFloor, mapPose } from '@/lib/sim/world/world';
import {
  ALL_BRIDGES,
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  robotRig,
} from '@test/support/robotRig';

const gapsInSeconds = (timesMs: number[]) =>
  timesMs.slice(1).map((atMs, index) => Math.round((atMs - timesMs[index]!) / 1000));

async function droppedRig() {
  const rig = await connectedRig();
  rig.simulator.refuseDials();
  rig.simulator.dropSockets();
  rig.dialledAtMs.splice(0, Infinity, rig.clock.uptimeMs());
  return rig;
}

test('a lost link is dialled after 1, 2 and 4 s, and then waits in Error for Retry', async () => {
  const rig = await droppedRig();
  const { connection } = rig.robot;
  await rig.clock.advance(100);
  expect([rig.status(), connection.fault.getState()]).toEqual(['connecting', 'lost']);
  await rig.clock.advance(60_000);
  expect(gapsInSeconds(rig.dialledAtMs)).toEqual([1, 2, 4]);
  expect([rig.status(), connection.fault.getState()]).toEqual(['error', 'unreachable']);
  rig.simulator.refuseDials(false);
  connection.retry();
  expect(rig.status()).toBe('connecting');
  await rig.clock.advance(50);
  expect([rig.status(), connection.fault.getState()]).toEqual(['connected', null]);
});

test('while the link is needed, Error goes on dialling after 8 s and then every 10 s', async () => {
  const rig = await droppedRig();
  const release = rig.robot.connection.keepTrying();
  await rig.clock.advance(36_000);
  release();
  await rig.clock.advance(60_000);
  expect(gapsInSeconds(rig.dialledAtMs)).toEqual([1, 2, 4, 8, 10, 10]);
  expect(rig.status()).toBe('error');
});

test('returning to the foreground retries', async () => {
  const rig = await droppedRig();
  rig.robot.setInForeground(false);
  await rig.clock.advance(20_000);
  rig.simulator.refuseDials(false);
  rig.robot.setInForeground(true);
  await rig.clock.advance(50);
  expect(rig.status()).toBe('connected');
});

test('a dial that hangs counts as a failure', async () => {
  const rig = robotRig();
  rig.simulator.stall();
  await rig.clock.advance(19_000);
  expect(rig.status()).toBe('error');
  expect([rig.sockets.size, rig.openTimerCount()]).toEqual([0, 0]);
});

test('a bridge that never echoes stays Connected', async () => {
  const rig = await connectedRig({ bridge: 'minimal' });
  const changes: string[] = [];
  rig.robot.connection.status.subscribe((status) => changes.push(status));
  await rig.clock.advance(60_000);
  expect(changes).toEqual([]);
  expect(rig.robot.connection.roundTripMs.getState()).toBeNull();
});

test('a side socket that drops redials by itself, and the badge does not move', async () => {
  const rig = await connectedRig({ isRecording: true });
  const { socket } = rig.sent.find(({ frame }) => frame.topic === '/scan')!;
  const changes: string[] = [];
  rig.robot.connection.status.subscribe((status) => changes.push(status));
  rig.cut(socket);
  await rig.clock.advance(10_000);
  expect(changes).toEqual([]);
  expect(rig.robot.sensors.laser.getState()).not.toHaveLength(0);
});

describe.each(FULL_BRIDGES)('on %s', (bridge) => {
  test('L16: a bridge that has gone unresponsive never reads as Connected', async () => {
    const rig = await connectedRig({ bridge });
    const changes: string[] = [];
    rig.robot.connection.status.subscribe((status) => changes.push(status));
    rig.simulator.setUnresponsive();
    await rig.clock.advance(30_000);
    expect(changes).toEqual(['connecting', 'error']);
    expect(rig.robot.connection.fault.getState()).toBe('unresponsive');
  });

  test('the bridge has no cause to drop anything that the app sends', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig);
    await rig.clock.advance(500);
    rig.robot.motion.stop();
    await rig.clock.advance(5000);
    // Only asking shows that an old release cannot carry the feedback topic's type.
    const refusals = Array(bridge.endsWith('-old') ? 1 : 0).fill(
      expect.stringMatching(/_Feedback/),
    );
    expect(rig.simulator.log.ignored.map(({ reason }) => reason)).toEqual(refusals);
  });
});

describe.each(ALL_BRIDGES)('on %s', (bridge) => {
  test('L6: a map in fragments that stalls the bridge costs neither the link nor 10 Hz', async () => {
    const rig = await connectedRig({ bridge, faults: ['slow-map'], isRecording: true });
    await rig.clock.advance(10_000);
    const grid = drawFloor({ x: -40, y: -40, widthM: 80, depthM: 80 }, [], 0.08);
    const changes: string[] = [];
    rig.robot.connection.status.subscribe((status) => changes.push(status));
    holdStick(rig);
    rig.simulator.replaceWorld({ grid, start: mapPose(0, 0) });
    await rig.clock.advance(4950);
    expect(rig.robot.map.grid.getState()?.width).toBe(grid.width);
    expect(changes).toEqual([]);
    expect(rig.sent.filter(({ frame }) => frame.msg?.linear?.x === 0.2)).toHaveLength(50);
  });

  test('L7: a map whose publisher starts later appears unasked', async () => {
    const rig = await connectedRig({ bridge, faults: ['late-map'] });
    expect(rig.robot.map.grid.getState()).toBeNull();
    await rig.clock.advanceUntil(() => rig.robot.map.grid.getState(), 20_000);
  });

  test('subscriptions outlive reconnects, and sockets and timers stay flat', async () => {
    const rig = await connectedRig({ bridge });
    const counts = new Set<number>();
    for (let round = 0; round < 5; round++) {
      rig.simulator.dropSockets();
      await rig.clock.advance(20_000);
      expect(rig.robot.sensors.laser.getState()).not.toHaveLength(0);
      counts.add(rig.sockets.size);
    }
    expect(counts.size).toBe(1);
    expect(Math.max(...counts)).toBeLessThanOrEqual(9);
    await rig.close();
    expect([rig.status(), rig.sockets.size, rig.openTimerCount()]).toEqual(['disconnected', 0, 0]);
  });
});

test('L12: a frame with a bare NaN costs that frame, not the link', async () => {
  const rig = await connectedRig({ bridge: 'minimal', faults: ['nan-covariance'] });
  const dialCount = rig.dialledAtMs.length;
  await rig.clock.advance(3000);
  expect(rig.robot.localization.estimate.getState().kind).toBe('localized');
  expect(rig.dialledAtMs).toHaveLength(dialCount);
});

test('a second client gets the whole of /tf_static, and so its laser', async () => {
  const rig = await connectedRig({ faults: ['laser-turned'] });
  await rig.clock.advance(3000);
  const second = rig.newRobot();
  await rig.clock.advance(2000);
  const [expected] = rig.robot.sensors.laser.getState();
  expect(expected).toBeDefined();
  expect(second.sensors.laser.getState()[0]).toEqual(expected);
});
