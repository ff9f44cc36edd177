import { describe, expect, test } from 'vitest';

import type { GoalProgress } from '@/lib/robot/motion/motion';
import { aPose } from '@test/support/builders';
import {
  ALL_BRIDGES,
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  startGoal,
} from '@test/support/robotRig';

const chip = ({ robot }: RobotRig) => robot.motion.goal.getState();

function recordChip(rig: RobotRig) {
  const seen: string[] = [];
  rig.robot.motion.goal.subscribe((goal) => {
    const words = `${goal?.label} ${goal?.state}`;
    if (seen.at(-1) !== words) seen.push(words);
  });
  return seen;
}

describe.each(ALL_BRIDGES)('on %s', (bridge) => {
  test('check 6: a goal is sent with its heading, and is seen to succeed', async () => {
    const rig = await connectedRig({ bridge });
    const seen = recordChip(rig);
    const goal = startGoal(rig, 1, { pose: aPose(1, 0.5, 2) });
    expect(await rig.clock.advanceThrough(goal.ended)).toMatchObject({ kind: 'succeeded' });
    await rig.clock.advance(3000);
    expect(rig.simulator.log.goals[0]!.pose!.theta).toBeCloseTo(2);
    expect(seen).toEqual(['x 1 sending', 'x 1 navigating', 'x 1 succeeded']);
  });

  test('M1: status 6 is a failure, though `result` is true', async () => {
    const rig = await connectedRig({ bridge, faults: ['abort-goals'] });
    const outcome = await rig.clock.advanceThrough(startGoal(rig, 1).ended, 3000);
    const message = bridge.startsWith('humble') ? /gave up/ : /^No route.*208/;
    expect(outcome).toMatchObject({ code: 'aborted', message: expect.stringMatching(message) });
    await rig.clock.advance(2000);
    expect(chip(rig)).toMatchObject({ owner: 'mission', state: 'aborted' });
  });

  test('M3: goal B replaces A, and the chip stays on B', async () => {
    const rig = await connectedRig({ bridge });
    const first = startGoal(rig, 5);
    await rig.clock.advance(1000);
    const seen = recordChip(rig);
    const second = startGoal(rig, -1, { owner: 'operator' });
    await rig.clock.advanceThrough(second.ended);
    expect(first.outcome).toEqual({ kind: 'replaced', by: 'us' });
    expect(seen).toEqual(['x 5 canceling', 'x -1 sending', 'x -1 navigating', 'x -1 succeeded']);
    expect(rig.simulator.log.goalEnds.map(({ status }) => status)).toEqual([5, 4]);
  });

  test.each([0, 3, 1000])('a cancel %i ms behind its goal ends it', async (delayMs) => {
    const rig = await connectedRig({ bridge });
    const goal = startGoal(rig, 5);
    await rig.clock.advance(delayMs);
    rig.robot.motion.cancelGoal();
    expect(await rig.clock.advanceThrough(goal.ended, 1500)).toEqual({ kind: 'canceled' });
    expect(rig.simulator.liveGoals()).toHaveLength(0);
  });

  test('M4: a goal that ends during an outage neither hangs nor passes without evidence', async () => {
    const rig = await connectedRig({ bridge, faults: ['outage'] });
    rig.robot.connection.keepTrying();
    const goal = startGoal(rig, 2);
    await rig.clock.advance(9000);
    expect(goal.outcome).toBeNull();
    expect(rig.robot.motion.mayStillBeMoving.getState()).toBe(true);
    const { kind } = await rig.clock.advanceThrough(goal.ended, 12_000);
    expect(kind).toBe(bridge === 'minimal' ? 'unknown' : 'succeeded');
    const again = await rig.clock.advanceThrough(startGoal(rig, 2).ended, 2000);
    expect(again.kind).toBe('succeeded');
  });

  test('the stick cancels our goal, and drives without awaiting the reply', async () => {
    const rig = await connectedRig({ bridge, isRecording: true });
    const goal = startGoal(rig, 5);
    const takeovers: unknown[] = [];
    rig.robot.motion.onTakeover((takeover) => takeovers.push([takeover, goal.outcome]));
    await rig.clock.advance(1000);
    holdStick(rig, -1);
    expect(rig.sent.at(-1)!.frame.msg.linear.x).toBe(-0.2);
    expect(takeovers).toEqual([['stick', null]]);
    await rig.clock.advance(1000);
    expect(goal.outcome).toEqual({ kind: 'canceled' });
    expect(await startGoal(rig, 1).ended).toMatchObject({ kind: 'notSent' });
  });

  test('leaving the robot cancels our goal', async () => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 5);
    await rig.clock.advance(1000);
    await rig.close();
    expect(rig.simulator.liveGoals()).toHaveLength(0);
    expect([rig.sockets.size, rig.openTimerCount()]).toEqual([0, 0]);
  });
});

describe.each(FULL_BRIDGES)('with the status list of %s', (bridge) => {
  test('L3: a goal whose socket dropped is ended by Abort on the new one', async () => {
    const rig = await connectedRig({ bridge, faults: ['drop-mid-leg'] });
    const goal = startGoal(rig, 5);
    await rig.clock.advance(5500);
    expect(rig.simulator.liveGoals()).toHaveLength(1);
    expect(chip(rig)?.state).toBe('navigating');
    goal.abort();
    await rig.clock.advance(1000);
    expect(rig.simulator.liveGoals()).toHaveLength(0);
    expect(rig.simulator.velocity().linear).toBe(0);
  });

  test.each(['reject-goals', 'ignore-goals'] as const)('M2: %s fails in words', async (fault) => {
    const rig = await connectedRig({ bridge });
    await rig.clock.advanceThrough(startGoal(rig, 0.5).ended);
    rig.simulator.setFault(fault);
    expect(await rig.clock.advanceThrough(startGoal(rig, 2).ended, 5000)).toMatchObject({
      code: 'rejected',
      message: expect.stringMatching(/rejected|did not accept/),
    });
    rig.simulator.setFault(fault, false);
    expect((await rig.clock.advanceThrough(startGoal(rig, 2).ended)).kind).toBe('succeeded');
  });

  test("M3: another client's goal replaces ours, is shown, and is left alone", async () => {
    const rig = await connectedRig({ bridge, faults: ['rival-goal'] });
    const goal = startGoal(rig, 5);
    await rig.clock.advanceThrough(goal.ended);
    expect(goal.outcome).toEqual({ kind: 'replaced', by: 'anotherClient' });
    goal.abort();
    await rig.clock.advance(300);
    expect(chip(rig)).toMatchObject({ owner: 'external', state: 'navigating' });
    await rig.close();
    expect(rig.simulator.log.cancels).toEqual([]);
  });

  test('a goal found running can be canceled', async () => {
    const rig = await connectedRig({ bridge });
    rig.simulator.sendGoal(aPose(5, 0));
    await rig.clock.advance(500);
    rig.robot.motion.cancelGoal();
    await rig.clock.advance(1000);
    expect(chip(rig)).toMatchObject({ owner: 'external', state: 'canceled' });
  });

  test('M4: a goal that the robot has forgotten is unknown', async () => {
    const rig = await connectedRig({ bridge, faults: ['outage'], goalMemoryMs: 1000 });
    rig.robot.connection.keepTrying();
    const goal = startGoal(rig, 1);
    await rig.clock.advance(7000);
    rig.simulator.sendGoal(aPose(1.2, 0));
    expect((await rig.clock.advanceThrough(goal.ended)).kind).toBe('unknown');
  });

  test('a goal replaced during an outage is not reported as failed', async () => {
    const rig = await connectedRig({ bridge, faults: ['outage'] });
    rig.robot.connection.keepTrying();
    const goal = startGoal(rig, 5);
    await rig.clock.advance(2000);
    rig.simulator.sendGoal(aPose(1.5, 0));
    expect(await rig.clock.advanceThrough(goal.ended)).toEqual({
      kind: 'unknown',
      message: expect.stringContaining('failed or was replaced'),
      sawOtherGoal: true,
    });
  });

  test('a restarted app rejoins its goal, and sends nothing', async () => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 4);
    await rig.clock.advance(1000);
    const { motion } = rig.newRobot(rig.robot.motion.pending.getState());
    const rejoined = motion.rejoinGoal({
      owner: 'mission',
      pose: aPose(4),
      label: 'Pump',
    });
    await rig.clock.advance(2000);
    expect(motion.goal.getState()).toMatchObject({ label: 'Pump', state: 'navigating' });
    expect((await rig.clock.advanceThrough(rejoined)).kind).toBe('succeeded');
    expect(rig.simulator.log.goals).toHaveLength(1);
  });

  test('a goal held up on a stalled socket is canceled when it starts late', async () => {
    const rig = await connectedRig({ bridge });
    await rig.clock.advanceThrough(startGoal(rig, 0.5).ended);
    rig.simulator.stallOpenSockets();
    const goal = startGoal(rig, 5);
    expect((await rig.clock.advanceThrough(goal.ended)).kind).toBe('unknown');
    rig.simulator.resume();
    await rig.clock.advance(1000);
    expect(rig.simulator.log.goals).toHaveLength(2);
    expect(rig.simulator.liveGoals()).toHaveLength(0);
  });
});

test('in a race with another client, our goal is told by its feedback', async () => {
  const rig = await connectedRig();
  await rig.clock.advanceThrough(startGoal(rig, 0.5).ended);
  const goal = startGoal(rig, 4);
  rig.simulator.sendGoal(aPose(-2, 0));
  await rig.clock.advance(2000);
  rig.simulator.dropSockets();
  expect((await rig.clock.advanceThrough(goal.ended)).kind).toBe('succeeded');
  expect(rig.simulator.pose().x).toBeCloseTo(4, 0);
});

test('feedback at 100 Hz is passed on 5 times a second at most, and 0 m means no plan', async () => {
  const rig = await connectedRig({ faults: ['jumpy-feedback'] });
  const reports: GoalProgress[] = [];
  startGoal(rig, 5, { onProgress: (progress) => reports.push(progress) });
  await rig.clock.advance(2000);
  expect(reports.length).toBeGreaterThan(4);
  expect(reports.length).toBeLessThanOrEqual(10);
  expect(reports.map(({ distanceRemainingM }) => distanceRemainingM)).not.toContain(0);
});

test('progress goes on after the goal has lost its socket', async () => {
  const rig = await connectedRig({ faults: ['drop-mid-leg'] });
  startGoal(rig, 5);
  await rig.clock.advance(7000);
  expect(chip(rig)!.distanceRemainingM).toBeCloseTo(5 - rig.simulator.pose().x, 0);
});

test('a goal that nothing confirms stays Sending on a bridge that would have told', async () => {
  const rig = await connectedRig({ bridge: 'jazzy-old', faults: ['reject-goals'] });
  const goal = startGoal(rig, 1);
  await rig.clock.advance(10_000);
  expect([chip(rig)?.state, goal.outcome]).toEqual(['sending', null]);
  rig.robot.motion.cancelGoal();
  expect((await rig.clock.advanceThrough(goal.ended, 2000)).kind).toBe('unknown');
});

test.each([{ ...aPose(1), frame: 'old_map' }, aPose(NaN)])('%j is no goal', async (pose) => {
  const rig = await connectedRig();
  expect(await startGoal(rig, 1, { pose }).ended).toMatchObject({ kind: 'notSent' });
  await rig.clock.advance(100);
  expect(rig.simulator.log.goals).toEqual([]);
});

test('a goal asked for offline is never sent', async () => {
  const rig = await connectedRig();
  rig.simulator.dropSockets();
  await rig.clock.advance(10);
  expect(await startGoal(rig, 1).ended).toMatchObject({ kind: 'notSent' });
  await rig.clock.advance(5000);
  expect(rig.simulator.log.goals).toEqual([]);
});
