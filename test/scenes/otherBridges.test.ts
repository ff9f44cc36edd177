/* Bridges that speak the protocol, and differ from rosbridge in what they leave out. */
import { describe, expect, test } from 'vitest';

import type { Dial } from '@/lib/base/socket';
import { createRobot } from '@/lib/robot/createRobot';
import { aPose, aProfile } from '@test/support/builders';
import { GREY_JPEG } from '@test/support/cameraBridge';
import { ManualClock } from '@test/support/manualClock';
import type { RigOptions, SentFrame } from '@test/support/robotRig';
import { testSimulator } from '@test/support/simulator';

type Frame = SentFrame['frame'];

const CAMERA = '/camera/image_raw/compressed';

/** `asRead` gives each of the app's frames as the bridge takes it, or null where it ignores it. */
async function behind(asRead: (frame: Frame) => Frame | null, options: RigOptions = {}) {
  const clock = new ManualClock();
  const simulator = testSimulator(clock, options);
  const telemetry = { cut: (): void => undefined };
  const dial: Dial = (url, handlers) => {
    const socket = simulator.dial(url, handlers);
    return {
      close: socket.close,
      send(text) {
        const frame: Frame = JSON.parse(text);
        if (frame.topic === '/tf') telemetry.cut = () => (socket.close(), handlers.onClose());
        const read = asRead(frame);
        if (read) socket.send(JSON.stringify(read));
      },
    };
  };
  const robot = createRobot({ profile: aProfile(), dial, clock });
  await clock.advance(3000);
  const go = (x: number) =>
    robot.motion.navigate({ owner: 'operator', pose: aPose(x, 0), label: '' });
  return { clock, simulator, robot, telemetry, go };
}

const without = (name: RegExp) => (frame: Frame) =>
  name.test(frame.topic ?? frame.service ?? '') ? null : frame;

describe('a bridge that ignores the throttle', () => {
  const unthrottled = (frame: Frame): Frame => ({ ...frame, throttle_rate: 0 });

  test('loses no subscription when the camera is left', async () => {
    const { clock, robot, simulator } = await behind(unthrottled, { bridge: 'fragile' });
    const leave = robot.camera.watch(CAMERA);
    await clock.advance(5000);
    leave();
    await clock.advance(5000);
    expect(simulator.log.destroyedSubscriptions).toEqual([]);
  });

  test('is not left sending heavy frames to nobody', async () => {
    const picture = () => Buffer.concat([GREY_JPEG], 190_000);
    const { clock, robot, simulator } = await behind(unthrottled, { picture });
    const leave = robot.camera.watch(CAMERA);
    await clock.advance(3000);
    leave();
    await clock.advance(1000);
    expect(simulator.log.destroyedSubscriptions).toMatchObject([{ topic: CAMERA }]);
  });
});

test('a missing cancel service does not pass for the end of a goal that reports', async () => {
  const { clock, robot, simulator, go } = await behind((frame) => {
    if (frame.op === 'cancel_action_goal') return null;
    if (frame.service?.endsWith('cancel_goal')) return { ...frame, service: '/missing' };
    return without(/^\/(tf|odom)$/)(frame);
  });
  void go(5);
  await clock.advance(2000);
  const states = new Set<string>();
  robot.motion.stopState.subscribe((state) => states.add(state));
  robot.motion.stop();
  await clock.advance(4000);
  expect(simulator.liveGoals()).not.toEqual([]);
  expect([...states]).toEqual(['stopping', 'unconfirmed']);
});

test('nor for that of a goal which lost its socket, where no status is listed', async () => {
  const { clock, robot, simulator, go } = await behind(
    (frame) =>
      frame.service?.endsWith('cancel_goal')
        ? { ...frame, service: '/missing' }
        : without(/^\/(tf|odom)$|_action\//)(frame),
    { rosapi: false, speedMps: 0.1 },
  );
  void go(5);
  await clock.advance(2000);
  simulator.dropSockets();
  await clock.advance(4000);
  robot.motion.stop();
  await clock.advance(3000);
  expect(simulator.liveGoals()).not.toEqual([]);
  expect(robot.motion.stopState.getState()).toBe('unconfirmed');
});

describe('a bridge with an echo, and no action topics or services', () => {
  const open = () => behind(without(/_action\//), { rosapi: false });

  test('shows the progress of the first goal', async () => {
    const { clock, robot, go } = await open();
    void go(5);
    await clock.advance(2000);
    expect(robot.motion.goal.getState()).toMatchObject({
      state: 'navigating',
      distanceRemainingM: expect.any(Number),
    });
  });

  test('takes a goal after a Stop', async () => {
    const { clock, robot, go } = await open();
    robot.motion.stop();
    await clock.advance(1000);
    expect(await clock.advanceThrough(go(1))).toMatchObject({ kind: 'succeeded' });
  });
});

test('a Stop that waited for the link is judged by /odom, where TF has no odometry', async () => {
  const { clock, robot, simulator } = await behind(without(/^\/tf$|_action\//), {
    rosapi: false,
  });
  simulator.sendGoal(aPose(5, 0));
  await clock.advance(1000);
  simulator.dropSockets();
  await clock.advanceUntil(() => robot.connection.status.getState() !== 'connected');
  robot.motion.stop();
  await clock.advance(3000);
  expect(robot.motion.stopState.getState()).toBe('unconfirmed');
});

test.each(['jazzy', 'minimal'] as const)(
  'on %s, the pose topic’s last pose is not live while its socket cannot be opened',
  async (bridge) => {
    const { clock, robot, simulator, telemetry, go } = await behind(
      (frame) => (frame.topic === '/tf' ? null : frame),
      { bridge },
    );
    const { estimate } = robot.localization;
    void go(5);
    await clock.advance(2000);
    simulator.refuseDials();
    telemetry.cut();
    await clock.advance(1500);
    expect([robot.connection.status.getState(), estimate.getState().kind]).toEqual([
      'connected',
      'late',
    ]);
    simulator.refuseDials(false);
    await clock.advanceUntil(() => estimate.getState().kind === 'localized', 2000);
  },
);

test('with no answer about the type, zeros are spelled out as the motion before them was', async () => {
  const speeds: unknown[] = [];
  const { clock, robot } = await behind(
    (frame) => {
      if (frame.op === 'publish' && frame.topic === '/cmd_vel') speeds.push(frame.msg?.linear?.x);
      return frame;
    },
    { rosapi: false },
  );
  const grip = robot.motion.grabStick();
  grip.report(1, 0);
  grip.release();
  await clock.advance(1000);
  expect(speeds).toEqual([0.2, 0, 0, 0]);
});
