/* What the app asks of a bridge and of the link. */
import { describe, expect, test } from 'vitest';

import { poseOf } from '@/lib/robot/localization/localization';
import { drawFloor, mapPose } from '@/lib/sim/world/world';
import { GREY_JPEG } from '@test/support/cameraBridge';
import { missionRig } from '@test/support/missionRig';
import { endlessPatrol } from '@test/support/patrol';
import { connectedRig, type RigOptions, startGoal } from '@test/support/robotRig';
import { readFrameNote, REAL_WEIGHTS } from '@test/support/simulator';
import { sized } from '@test/support/sizes';

const MINUTE_MS = 60_000;
const CAMERA = '/camera/image_raw/compressed';
const HEAVY_FRAME = Buffer.concat([GREY_JPEG], 190_000);

test('the live camera and a looping mission, on a fragile bridge, destroy nothing', async () => {
  // A tenth of the frame on a tenth of 5 Mbit/s takes the same time, and far less to simulate.
  const frame = HEAVY_FRAME.subarray(0, 19_000);
  const rig = await missionRig({
    bridge: 'fragile',
    bandwidthMbit: 0.5,
    picture: () => frame,
    rates: { tfHz: 5, scanHz: 1, feedbackHz: 2 },
  });
  const { clock, robot, simulator } = rig;
  rig.storage.files.write = async () => undefined;
  robot.camera.watch(CAMERA);
  await rig.start(endlessPatrol().steps, { loop: true });
  await clock.advance(MINUTE_MS);
  const minutes = sized(6, 60);
  const subscribes: number[] = [];
  for (let minute = 1; minute < minutes; minute++) {
    const before = simulator.traffic().subscribes;
    await clock.advance(MINUTE_MS);
    subscribes.push(simulator.traffic().subscribes - before);
  }
  expect([rig.state().status, simulator.log.destroyedSubscriptions]).toEqual(['running', []]);
  expect((await rig.photos()).length).toBeGreaterThan(2.5 * minutes);
  expect(Math.max(...subscribes)).toBeLessThanOrEqual(30);
});

describe('no subscription is destroyed by', () => {
  test.each<[string, RigOptions]>([
    ['a map that has yet to come', { faults: ['no-map'] }],
    ['status topics that are never heard', { faults: ['no-nav2'] }],
    ['a missing pose, with no rosapi', { faults: ['unlocalized'], rosapi: false }],
    ['a TF outside the namespace', { faults: ['shared-tf'], profile: { namespace: '/robot1' } }],
  ])('looking for %s', async (_, options) => {
    const { clock, simulator } = await connectedRig({ bridge: 'fragile', ...options });
    await clock.advance(MINUTE_MS);
    const before = simulator.traffic().subscribes;
    await clock.advance(MINUTE_MS);
    expect(simulator.log.destroyedSubscriptions).toEqual([]);
    expect(simulator.traffic().subscribes - before).toBeLessThanOrEqual(12);
  });

  test('a camera that is opened and left at once', async () => {
    const { clock, robot, simulator } = await connectedRig({ bridge: 'fragile' });
    for (const openMs of [0, 3, 5, 7, 9, 12, 50, 2000]) {
      const leave = robot.camera.watch(CAMERA);
      await clock.advance(openMs);
      leave();
    }
    await clock.advance(MINUTE_MS);
    expect(simulator.log.destroyedSubscriptions).toEqual([]);
  });

  test('the reconnect after a radio hole', async () => {
    const rig = await connectedRig({ bridge: 'fragile' });
    const { clock, robot, simulator } = rig;
    robot.camera.watch(CAMERA);
    await clock.advance(3000);
    const socketCount = simulator.socketCount();
    for (const holeMs of [3000, 8000, 4000]) {
      simulator.stall();
      await clock.advance(holeMs);
      expect(rig.status()).not.toBe('connected');
      simulator.resume();
      await clock.advance(15_000);
    }
    expect(simulator.log.destroyedSubscriptions).toEqual([]);
    expect([rig.status(), simulator.socketCount()]).toEqual(['connected', socketCount]);
    expect(robot.camera.view.getState().notice).toBeNull();
  });
});

test('a camera is released after ten minutes unused, and never while the robot is in use', async () => {
  const { clock, robot, simulator } = await connectedRig({ rates: { tfHz: 1, scanHz: 0.1 } });
  const leave = robot.camera.watch(CAMERA);
  await clock.advance(2000);
  robot.connection.setInUse(true);
  leave();
  await clock.advance(11 * MINUTE_MS);
  robot.connection.setInUse(false);
  await clock.advance(9 * MINUTE_MS);
  expect(simulator.log.destroyedSubscriptions).toEqual([]);
  await clock.advance(2 * MINUTE_MS);
  expect(simulator.log.destroyedSubscriptions).toMatchObject([{ topic: CAMERA }]);
});

test('190 KB frames stay fresh at 5 Mbit/s and around a dip to 1.5, for few subscribes', async () => {
  const { clock, robot, simulator } = await connectedRig({
    bridge: 'fragile',
    bandwidthMbit: 5,
    picture: () => HEAVY_FRAME,
    rates: { cameraHz: 10 },
  });
  const before = simulator.traffic().subscribes;
  robot.camera.watch(CAMERA);
  async function oldestShownMs(forMs: number): Promise<number> {
    let oldestMs = 0;
    const stop = clock.every(20, () => {
      const { base64 } = robot.camera.view.getState().frame!;
      const { madeAtMs } = readFrameNote(Buffer.from(base64.slice(0, 800), 'base64'))!;
      oldestMs = Math.max(oldestMs, clock.uptimeMs() - madeAtMs);
    });
    await clock.advance(forMs);
    stop();
    return oldestMs;
  }
  await clock.advance(3000);
  const steadyMs = await oldestShownMs(20_000);
  simulator.settings.bandwidthMbit = 1.5;
  const dipMs = await oldestShownMs(15_000);
  simulator.settings.bandwidthMbit = 5;
  await clock.advance(4000);
  const afterMs = await oldestShownMs(18_000);
  expect(Math.max(steadyMs, afterMs)).toBeLessThan(1100);
  expect(dipMs).toBeLessThan(3300);
  expect(simulator.traffic().subscribes - before).toBeLessThanOrEqual(15);
});

test.each([
  ['small', 5],
  ['full', 15],
] as const)('a %s view of a 30 fps camera takes %i, and only the heartbeat', async (size, fps) => {
  const options = { picture: () => GREY_JPEG, rates: { cameraHz: 30 }, isRecording: true };
  const { clock, robot, sent } = await connectedRig(options);
  robot.camera.watch(CAMERA, size);
  await clock.advance(3000);
  sent.length = 0;
  await clock.advance(5000);
  expect(robot.camera.view.getState().framesPerSec).toBeCloseTo(fps, 0);
  expect(sent.filter(({ frame }) => frame.topic?.endsWith('/echo'))).toHaveLength(5 * 4);
});

test('the camera’s pace returns after a dip, though captures use up the subscribes', async () => {
  const { clock, robot, simulator } = await connectedRig({
    bandwidthMbit: 5,
    picture: () => HEAVY_FRAME,
    rates: { cameraHz: 10 },
  });
  robot.camera.watch(CAMERA);
  for (const bandwidthMbit of [5, 5, 5, 5, 5, 1.5, 5, 5]) {
    simulator.settings.bandwidthMbit = bandwidthMbit;
    await clock.advanceThrough(robot.camera.takeFresh(CAMERA, new AbortController().signal));
    await clock.advance(8000);
  }
  expect(robot.camera.view.getState().framesPerSec).toBeGreaterThan(1.5);
});

test('the scan’s pace returns after a stall, though captures use up the subscribes', async () => {
  const { clock, robot, simulator } = await connectedRig({ bandwidthMbit: 5 });
  robot.camera.watch(CAMERA);
  async function captureFor(seconds: number): Promise<void> {
    for (let passed = 0; passed < seconds; passed += 5) {
      await clock.advanceThrough(robot.camera.takeFresh(CAMERA, new AbortController().signal));
      await clock.advance(5000);
    }
  }
  await captureFor(30);
  simulator.stall();
  await clock.advance(2000);
  simulator.resume();
  await captureFor(5);
  const heard = new Set([robot.sensors.isLaserHeard.getState()]);
  robot.sensors.isLaserHeard.subscribe((isHeard) => heard.add(isHeard));
  await captureFor(20);
  expect([...heard]).toEqual([true]);
});

describe('on a 24 m goal, with messages as heavy as real Nav2’s', () => {
  const CORRIDOR = {
    grid: drawFloor({ x: -2, y: -2, widthM: 28, depthM: 4 }, [], 0.1),
    start: mapPose(0, 0),
  };
  /** What version 0.1.0 takes in this scene. */
  const FIRST_RELEASE_BYTES_PER_SEC = 162_000;

  async function drive(options: RigOptions) {
    const rig = await connectedRig({ ...REAL_WEIGHTS, world: CORRIDOR, ...options });
    const { clock, robot, simulator } = rig;
    await clock.advance(5000);
    const [startMs, startBytes] = [clock.uptimeMs(), simulator.traffic().bytes];
    const goal = startGoal(rig, 24);
    let [oldestPoseMs, planCount] = [0, 0];
    robot.sensors.plan.subscribe(() => planCount++);
    clock.every(50, () => {
      const behindM =
        simulator.pose().x - (poseOf(robot.localization.estimate.getState())?.x ?? -Infinity);
      oldestPoseMs = Math.max(oldestPoseMs, (1000 * behindM) / simulator.settings.speedMps);
    });
    await clock.advanceUntil(() => robot.sensors.plan.getState().length > 0, 30_000);
    const planAfterMs = clock.uptimeMs() - startMs;
    await clock.advanceThrough(goal.ended, 2 * MINUTE_MS);
    const perSec = (count: number) => (1000 * count) / (clock.uptimeMs() - startMs);
    const bytesPerSec = perSec(simulator.traffic().bytes - startBytes);
    const planBytesPerSec = perSec(simulator.traffic('/plan').bytes);
    expect(goal.outcome?.kind).toBe('succeeded');
    return {
      oldestPoseMs,
      bytesPerSec,
      planAfterMs,
      planBytesPerSec,
      plansPerSec: perSec(planCount),
    };
  }

  test('at 1 Mbit/s the pose is under 0.5 s old, for a quarter of the traffic', async () => {
    const { oldestPoseMs, planAfterMs, bytesPerSec } = await drive({ bandwidthMbit: 1 });
    expect(oldestPoseMs).toBeLessThan(500);
    expect(bytesPerSec).toBeLessThan(FIRST_RELEASE_BYTES_PER_SEC / 4);
    expect(planAfterMs).toBeLessThan(5000);
  });

  test('a fast link carries the plan each second, and for the rest a quarter of the traffic', async () => {
    const { bytesPerSec, planBytesPerSec, plansPerSec } = await drive({ bandwidthMbit: 50 });
    expect(plansPerSec).toBeGreaterThan(0.9);
    expect(bytesPerSec - planBytesPerSec).toBeLessThan(FIRST_RELEASE_BYTES_PER_SEC / 4);
  });

  test('the next goal’s plan does not wait for the pace of a long one', async () => {
    const rig = await connectedRig({ ...REAL_WEIGHTS, world: CORRIDOR });
    startGoal(rig, 24);
    await rig.clock.advance(3000);
    startGoal(rig, -1);
    await rig.clock.advanceUntil(() => rig.robot.sensors.plan.getState().at(-1)?.x === -1, 2500);
  });
});

test('a pose that is held up says so, gives nothing to act on, and is live again once it has caught up', async () => {
  const rig = await connectedRig({ rates: { tfHz: 30 } });
  const { clock, robot, simulator } = rig;
  const { estimate, odometry } = robot.localization;
  startGoal(rig, 5);
  simulator.settings.bandwidthMbit = 0.06;
  let mostBehindM = 0;
  clock.every(50, () => {
    const pose = poseOf(estimate.getState());
    if (pose) mostBehindM = Math.max(mostBehindM, simulator.pose().x - pose.x);
  });
  await clock.advance(8000);
  expect([rig.status(), odometry.getState()]).toEqual([
    'connected',
    { kind: 'unheard', isLate: true },
  ]);
  expect(estimate.getState()).toMatchObject({
    kind: 'late',
    reason: expect.stringMatching(/\d s late/),
  });
  expect(mostBehindM).toBeLessThan(0.75);
  simulator.settings.bandwidthMbit = 10;
  await clock.advanceUntil(() => poseOf(estimate.getState()), 2000);
});
