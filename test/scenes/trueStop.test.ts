/* Stop and goals against what real Nav2 does: other actions, other clients, crashes and restarts. */
import { describe, expect, test } from 'vitest';

import { readLog } from '@/lib/base/diagnostics';
import type { Dial } from '@/lib/base/socket';
import { createRobot } from '@/lib/robot/createRobot';
import { navigationGoal } from '@/lib/ros/navigation';
import { aPose, aProfile, aStep } from '@test/support/builders';
import { restartableRig } from '@test/support/killableApp';
import { missionRig } from '@test/support/missionRig';
import {
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RobotRig,
  startGoal,
} from '@test/support/robotRig';

const STILL = { linear: 0, angular: 0 };
const FAR = navigationGoal(aPose(5, 0)).pose;
const SPIN = {
  target: '/spin',
  type: 'nav2_msgs/action/Spin',
  payload: { target_yaw: 300 },
  timeoutSec: 600,
};
const OTHERS_GOALS = {
  '/follow_waypoints': { poses: [FAR, FAR, FAR] },
  '/navigate_through_poses': { poses: [FAR] },
  '/drive_on_heading': { target: { x: 5 }, speed: 0.3 },
  '/spin': SPIN.payload,
};

const chip = ({ robot }: RobotRig) => robot.motion.goal.getState();
const stopState = ({ robot }: RobotRig) => robot.motion.stopState.getState();
const standing = ({ simulator }: RobotRig) => [simulator.liveGoals(), simulator.velocity()];

async function expectTrueStop(rig: RobotRig, limitMs = 2000) {
  await rig.clock.advanceUntil(() => stopState(rig) === 'stopped', limitMs);
  expect(standing(rig)).toEqual([[], STILL]);
  await rig.clock.advance(3000);
  expect(standing(rig)).toEqual([[], STILL]);
}

async function goOffline({ simulator, clock }: RobotRig) {
  simulator.refuseDials();
  simulator.dropSockets();
  await clock.advance(500);
}

describe.each(FULL_BRIDGES)('on %s', (bridge) => {
  test('the path that an aborted navigator leaves behind is canceled without a Stop', async () => {
    const rig = await connectedRig({ bridge });
    const goal = startGoal(rig, 5);
    await rig.clock.advance(1500);
    rig.simulator.nav2.abortNavigator();
    await rig.clock.advance(500);
    expect(goal.outcome).toMatchObject({ kind: 'failed', code: 'aborted' });
    expect(standing(rig)).toEqual([[], STILL]);
    expect(rig.simulator.log.cancels).toMatchObject([{ action: '/follow_path' }]);
  });

  test('so is one that the controller takes only after the abort', async () => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 5);
    await rig.clock.advance(1500);
    rig.simulator.nav2.abortNavigator();
    await rig.clock.advance(2000);
    rig.simulator.send('/follow_path', { path: { poses: [FAR] } });
    await rig.clock.advance(1500);
    expect(standing(rig)).toEqual([[], STILL]);
  });

  test('a base that rolls on after Nav2 is deactivated under our goal gets zeros', async () => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 5);
    await rig.clock.advance(1500);
    rig.simulator.nav2.deactivate();
    await rig.clock.advance(500);
    expect(rig.simulator.velocity().linear).toBeGreaterThan(0);
    await rig.clock.advance(1000);
    expect(standing(rig)).toEqual([[], STILL]);
  });

  test("a goal that aborts because another navigator is busy leaves that one's path alone", async () => {
    const rig = await connectedRig({ bridge });
    rig.simulator.send('/navigate_through_poses', { poses: [FAR] });
    await rig.clock.advance(1000);
    expect(await rig.clock.advanceThrough(startGoal(rig, -2).ended)).toMatchObject({
      code: 'aborted',
      message: expect.stringContaining('busy'),
    });
    await rig.clock.advance(2000);
    expect(rig.simulator.log.cancels).toEqual([]);
    expect(chip(rig)).toMatchObject({
      owner: 'external',
      state: 'navigating',
      message: expect.stringMatching(/^Yours was refused/),
    });
  });

  test.each(Object.entries(OTHERS_GOALS))(
    "another client's %s is shown, and Stop has the robot still within 0.5 s",
    async (action, args) => {
      const rig = await connectedRig({ bridge });
      rig.simulator.send(action, args);
      await rig.clock.advance(1500);
      expect(chip(rig)).toMatchObject({ owner: 'external', state: 'navigating' });
      expect(chip(rig)?.label).toContain(action);
      expect(rig.robot.motion.mover.getState()).toBe('externalGoal');
      rig.robot.motion.stop();
      await rig.clock.advance(500);
      expect(standing(rig)).toEqual([[], STILL]);
      await expectTrueStop(rig);
      expect(rig.simulator.log.goalEnds).toMatchObject([{ action, status: 5 }]);
      expect(chip(rig)?.state).toBe('canceled');
    },
  );

  test("Stop ends another client's follow_path, which no list shows", async () => {
    const rig = await connectedRig({ bridge });
    rig.simulator.send('/follow_path', { path: { poses: [FAR] } });
    await rig.clock.advance(1500);
    expect(rig.robot.motion.mover.getState()).toBe('unknown');
    rig.robot.motion.stop();
    await rig.clock.advance(500);
    expect(standing(rig)).toEqual([[], STILL]);
    await expectTrueStop(rig);
  });

  test('a goal whose navigator is killed is lost within seconds, and its path is canceled', async () => {
    const rig = await connectedRig({ bridge, speedMps: 0.2 });
    const goal = startGoal(rig, 5, { owner: 'operator' });
    await rig.clock.advance(1500);
    rig.simulator.nav2.killNavigator();
    rig.clock.after(2000, rig.simulator.nav2.restartNavigator);
    await rig.clock.advance(6500);
    expect(goal.outcome).toMatchObject({ kind: 'unknown', message: expect.stringMatching(/lost/) });
    expect(chip(rig)?.state).toBe('unknown');
    expect(standing(rig)).toEqual([[], STILL]);
    expect((await rig.clock.advanceThrough(startGoal(rig, 1).ended)).kind).toBe('succeeded');
  });

  test.each([true, false])('Stop after a kill is true (restarted: %s)', async (isRestarted) => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 5);
    await rig.clock.advance(1500);
    rig.simulator.nav2.killNavigator();
    if (isRestarted) rig.simulator.nav2.restartNavigator();
    await rig.clock.advance(1000);
    rig.robot.motion.stop();
    await expectTrueStop(rig);
  });

  test('Stop pressed again and again still reaches the controller of a dead navigator', async () => {
    const rig = await connectedRig({ bridge });
    rig.simulator.send('/follow_waypoints', OTHERS_GOALS['/follow_waypoints']);
    await rig.clock.advance(1500);
    rig.simulator.nav2.killNavigator();
    rig.clock.every(80, rig.robot.motion.stop);
    await rig.clock.advance(1000);
    expect(standing(rig)).toEqual([[], STILL]);
  });

  test('Stop is not confirmed while the wheels turn, though no goal runs', async () => {
    const rig = await connectedRig({ bridge });
    const other = { ...rig, robot: rig.newRobot() };
    await rig.clock.advance(1500);
    const turn = { target: '/cmd_vel', type: 'geometry_msgs/msg/Twist', timeoutSec: 1 };
    const payload = { angular: { z: 0.5 } };
    const stopTurning = rig.clock.every(20, () => other.robot.motion.publish({ ...turn, payload }));
    await rig.clock.advance(1000);
    rig.robot.motion.stop();
    await rig.clock.advance(3000);
    expect([stopState(rig), rig.robot.motion.stopDoubt.getState()]).toEqual([
      'unconfirmed',
      'stillMoving',
    ]);
    stopTurning();
    await expectTrueStop(rig);
  });

  test.each([0, 3000])(
    'an action that is accepted late, after a drop, is canceled (Stop %i ms after the drop)',
    async (delayMs) => {
      const rig = await connectedRig({ bridge, acceptMs: 2000 });
      void rig.robot.motion.sendAction(SPIN);
      await rig.clock.advance(300);
      rig.simulator.dropSockets();
      await rig.clock.advance(delayMs);
      rig.robot.motion.stop();
      await expectTrueStop(rig, 6000);
      expect(rig.simulator.log.goalEnds).toMatchObject([{ action: '/spin', status: 5 }]);
    },
  );

  test('Stop dials at once, and does not wait for the next redial', async () => {
    const rig = await connectedRig({ bridge });
    holdStick(rig, 0, 1);
    await rig.clock.advance(500);
    await goOffline(rig);
    await rig.clock.advance(16_000);
    rig.simulator.refuseDials(false);
    const pressedAtMs = rig.clock.uptimeMs();
    rig.robot.motion.stop();
    await rig.clock.advance(20);
    expect(rig.simulator.log.velocities.at(-1)).toMatchObject(STILL);
    expect(rig.simulator.log.velocities.at(-1)!.atMs).toBeGreaterThan(pressedAtMs);
  });

  test('a Stop pressed with no link is delivered after a restart', async () => {
    const rig = await restartableRig({ bridge, speedMps: 0.05 });
    rig.simulator.sendGoal(aPose(5, 0));
    await goOffline(rig);
    rig.robot.motion.stop();
    rig.restart(9 * 60_000);
    expect(stopState(rig)).toBe('pending');
    rig.simulator.refuseDials(false);
    await expectTrueStop(rig, 4000);
    expect(rig.robot.motion.pending.getState()?.stopPressedAt ?? null).toBeNull();
  });

  test.each(['stop', 'dropStop'] as const)(
    'after ten minutes it waits for an answer: %s',
    async (answer) => {
      const rig = await restartableRig({ bridge, speedMps: 0.05 });
      rig.simulator.sendGoal(aPose(5, 0));
      await goOffline(rig);
      rig.robot.motion.stop();
      rig.simulator.refuseDials(false);
      rig.restart(10 * 60_000);
      await rig.clock.advance(5000);
      const { cancels, velocities } = rig.simulator.log;
      expect([stopState(rig), cancels, velocities]).toEqual(['expired', [], []]);
      rig.robot.motion[answer]();
      await rig.clock.advance(2000);
      expect(rig.simulator.liveGoals()).toHaveLength(answer === 'stop' ? 0 : 1);
      expect(rig.robot.motion.pending.getState()?.stopPressedAt ?? null).toBeNull();
    },
  );

  test('after a restart our goal is still ours, and leaving the robot cancels it', async () => {
    const rig = await restartableRig({ bridge, speedMps: 0.2 });
    startGoal(rig, 5, { owner: 'operator' });
    await rig.clock.advance(1000);
    rig.restart();
    await rig.clock.advance(3000);
    expect(chip(rig)).toMatchObject({ owner: 'operator', label: 'x 5', state: 'navigating' });
    expect(rig.robot.motion.mover.getState()).toBe('ownGoal');
    expect(await rig.close()).toBeNull();
    expect(rig.simulator.liveGoals()).toEqual([]);
  });

  test.each(['our goal from before a restart', ...Object.keys(OTHERS_GOALS), '/follow_path'])(
    'the stick wins over %s',
    async (action) => {
      const rig = await restartableRig({ bridge });
      const args = { ...OTHERS_GOALS, '/follow_path': { path: { poses: [FAR] } } }[action];
      if (args) rig.simulator.send(action, args);
      else startGoal(rig, 5);
      await rig.clock.advance(1000);
      rig.restart();
      await rig.clock.advance(1200);
      holdStick(rig, -1);
      await rig.clock.advance(1000);
      expect(standing(rig)).toEqual([[], { linear: -0.2, angular: 0 }]);
    },
  );

  test.each([12_000, 40_000])(
    'a goal sent into a radio hole of %i ms is canceled as the hole ends',
    async (holeMs) => {
      const rig = await connectedRig({ bridge });
      rig.simulator.stall();
      const goal = startGoal(rig, 5);
      await rig.clock.advance(holeMs);
      expect(goal.outcome).toMatchObject({
        kind: 'unknown',
        message: expect.stringMatching(/called off/),
      });
      rig.simulator.resume();
      await rig.clock.advance(1500);
      expect(rig.simulator.log.goalEnds).toMatchObject([{ status: 5 }]);
      expect(standing(rig)).toEqual([[], STILL]);
      expect(rig.simulator.pose().x).toBeLessThan(0.1);
    },
  );

  test("another console's Stop is a takeover here, and our own is told once", async () => {
    const rig = await connectedRig({ bridge });
    const other = rig.newRobot();
    await rig.clock.advance(1200);
    const heard: string[][] = [];
    rig.robot.motion.onTakeover((...takeover) => heard.push(['first', ...takeover.slice(0, 3)]));
    other.motion.onTakeover((...takeover) => heard.push(['second', ...takeover.slice(0, 3)]));
    holdStick(rig);
    await rig.clock.advance(500);
    other.motion.stop();
    await rig.clock.advance(3000);
    expect(heard).toEqual([
      ['first', 'stick', 'us', 0],
      ['second', 'stick', 'anotherConsole', 0],
      ['second', 'stop', 'us', 0],
      ['first', 'stop', 'anotherConsole', 0],
    ]);
    expect(rig.simulator.velocity()).toEqual(STILL);
  });

  test("another console's Stop during a Wait step ends the run", async () => {
    const rig = await missionRig({ bridge });
    const { clock, simulator } = rig;
    const other = createRobot({ profile: aProfile(), dial: simulator.dial, clock });
    await rig.start([aStep('wait', { durationSec: 5 }), aStep('waypoint', { pose: aPose(3, 0) })]);
    await clock.advance(2000);
    other.motion.stop();
    await clock.advance(10_000);
    expect([rig.state().status, simulator.log.goals]).toEqual(['aborted', []]);
  });

  test("our replaced goal never reads as the other client's success", async () => {
    const rig = await connectedRig({ bridge });
    startGoal(rig, 5, { owner: 'operator' });
    await rig.clock.advance(2000);
    rig.simulator.sendGoal(aPose(0, 0));
    await rig.clock.advance(500);
    expect(chip(rig)).toMatchObject({ owner: 'external', message: 'Yours was replaced' });
    await rig.clock.advanceUntil(() => rig.simulator.liveGoals().length === 0);
    await rig.clock.advance(500);
    expect(chip(rig)).toMatchObject({ owner: 'operator', state: 'replaced' });
  });

  test("another client's goal that wins a race with ours is shown as theirs", async () => {
    const rig = await connectedRig({ bridge });
    const goal = startGoal(rig, 5, { owner: 'operator' });
    await rig.clock.advance(10);
    rig.simulator.sendGoal(aPose(-3, 0));
    await rig.clock.advance(2000);
    expect(goal.outcome).toEqual({ kind: 'replaced', by: 'anotherClient' });
    expect(chip(rig)).toMatchObject({ owner: 'external', state: 'navigating' });
  });

  test("another client's goal is not taken for ours, which a slow server still holds", async () => {
    const rig = await connectedRig({ bridge });
    rig.simulator.sendGoal(aPose(0.1, 0));
    rig.simulator.settings.acceptMs = 3000;
    const goal = startGoal(rig, 3);
    await rig.clock.advanceThrough(goal.ended);
    expect(goal.outcome?.kind).toBe('succeeded');
    expect(rig.simulator.pose().x).toBeGreaterThan(2.5);
  });

  test("our goal that a slow server starts after another client's is still ours", async () => {
    const rig = await connectedRig({ bridge });
    await rig.clock.advance(2000);
    rig.simulator.settings.acceptMs = 2000;
    rig.simulator.sendGoal(aPose(-3, 0));
    await rig.clock.advance(1600);
    const outcome = await rig.clock.advanceThrough(startGoal(rig, 5).ended);
    expect(outcome.kind).toBe('succeeded');
    expect(rig.simulator.pose().x).toBeGreaterThan(4.5);
  });

  test('a cancel ahead of our late result errs toward standing still', async () => {
    const rig = await connectedRig({ bridge });
    const { clock, simulator, profile } = rig;
    const dial: Dial = (url, handlers) =>
      simulator.dial(url, {
        ...handlers,
        onText(text) {
          if (text.includes('"action_result"')) clock.after(300, () => handlers.onText(text));
          else handlers.onText(text);
        },
      });
    await rig.close();
    rig.robot = createRobot({ profile, dial, clock });
    await clock.advance(2000);
    const goal = startGoal(rig, 5);
    await clock.advance(2000);
    simulator.sendGoal(aPose(-3, 0));
    await clock.advance(100);
    goal.abort();
    await clock.advance(2000);
    expect(standing(rig)).toEqual([[], STILL]);
    expect(goal.outcome).toEqual({ kind: 'replaced', by: 'anotherClient' });
  });

  test("recoveries are counted on our goal, and are not taken for another client's", async () => {
    const rig = await connectedRig({ bridge, faults: ['blocked-goal'] });
    const owners = new Set<string | undefined>();
    rig.robot.motion.goal.subscribe((goal) => owners.add(goal?.owner));
    const outcome = await rig.clock.advanceThrough(startGoal(rig, 4).ended);
    await rig.clock.advance(2000);
    expect(outcome).toMatchObject(bridge.startsWith('jazzy') ? { errorCode: 208 } : {});
    expect([...owners]).toEqual(['mission']);
    expect(chip(rig)?.state).toBe('aborted');
    expect(chip(rig)?.recoveries).toBeGreaterThan(10);
  });

  test('a FollowWaypoints step that missed a pose has failed', async () => {
    const rig = await connectedRig({ bridge });
    const poses = [aPose(1, 0), aPose(90, 0)].map((pose) => navigationGoal(pose).pose);
    const type = 'nav2_msgs/action/FollowWaypoints';
    const step = { target: '/follow_waypoints', type, payload: { poses }, timeoutSec: 50 };
    const movers = new Set<string>();
    rig.robot.motion.mover.subscribe((mover) => movers.add(mover));
    const outcome = await rig.clock.advanceThrough(rig.robot.motion.sendAction(step));
    expect(outcome).toMatchObject({
      kind: 'failed',
      message: expect.stringMatching(/^Missed pose 2/),
    });
    expect(movers).not.toContain('externalGoal');
  });
});

test.each(['/spin', '//spin'])('a step on %s is reclaimed after a restart', async (target) => {
  const rig = await restartableRig({});
  void rig.robot.motion.sendAction({ ...SPIN, target });
  await rig.clock.advance(2000);
  rig.restart();
  const run = new AbortController();
  rig.robot.motion.reclaimAction({ ...SPIN, target, signal: run.signal });
  await rig.clock.advance(3000);
  expect(rig.simulator.liveGoals()).toHaveLength(1);
  run.abort();
  await rig.clock.advance(1000);
  expect(standing(rig)).toEqual([[], STILL]);
});

describe('the robot does not read as at rest before odometry has shown its braking', () => {
  async function moversWithin({ robot, clock }: RobotRig, ms: number) {
    const movers = [robot.motion.mover.getState()];
    robot.motion.mover.subscribe((mover) => movers.push(mover));
    await clock.advance(ms);
    return movers;
  }

  test('after a goal that is canceled as it sets off', async () => {
    const rig = await connectedRig({ latencyMs: 100 });
    await rig.clock.advance(3000);
    rig.clock.after(100, startGoal(rig, 5).abort);
    expect(await moversWithin(rig, 3000)).toEqual(['ownGoal', 'unknown', 'nobody']);
  });

  test('after a tap on the stick', async () => {
    const rig = await connectedRig({ latencyMs: 100 });
    await rig.clock.advance(3000);
    rig.clock.after(100, holdStick(rig).release);
    expect(await moversWithin(rig, 3000)).toEqual(['stick', 'nobody']);
  });

  test('after a goal from before a restart is canceled', async () => {
    const rig = await restartableRig({});
    startGoal(rig, 5);
    await rig.clock.advance(2000);
    rig.restart();
    rig.robot.motion.cancelGoal();
    expect(await moversWithin(rig, 3000)).toEqual(['ownGoal', 'unknown', 'nobody']);
  });
});

test.each([
  [4, ['false-arrival']],
  [0.8, ['stop-short']],
] as const)('a success %d m from the goal gives that distance', async (missM, faults) => {
  const rig = await connectedRig({ faults: [...faults], falseArrivalM: 4, stopsExactly: true });
  await rig.clock.advanceThrough(startGoal(rig, 5, { owner: 'operator' }).ended);
  expect(chip(rig)).toMatchObject({ state: 'succeeded', missM: null });
  await rig.clock.advance(2000);
  expect(chip(rig)?.missM).toBeCloseTo(missM, 1);
});

test('a robot that is driven off as it arrives is given no distance', async () => {
  const rig = await connectedRig();
  await rig.clock.advanceThrough(startGoal(rig, 1, { owner: 'operator' }).ended);
  const stick = holdStick(rig);
  await rig.clock.advance(3000);
  stick.release();
  await rig.clock.advance(3000);
  expect(chip(rig)).toMatchObject({ state: 'succeeded', missM: null });
});

test('Stop in a radio hole on the minimal bridge is sent, and never stopped', async () => {
  const rig = await connectedRig({ bridge: 'minimal' });
  const seen: string[] = [];
  rig.robot.motion.stopState.subscribe((state) => seen.push(state));
  holdStick(rig);
  await rig.clock.advance(500);
  rig.simulator.stall();
  rig.robot.motion.stop();
  await rig.clock.advance(10_000);
  expect(seen).toEqual(['stopping', 'sent', 'idle']);
});

test('D7: a goal that the bridge drops says within 15 s that nothing has answered', async () => {
  const rig = await connectedRig({ faults: ['no-action-ops'] });
  startGoal(rig, 3);
  await rig.clock.advance(15_000);
  expect(chip(rig)).toMatchObject({
    state: 'sending',
    message: expect.stringMatching(/^Nothing has answered.*rosbridge/),
  });
});

test('a silent goal on the minimal bridge is not doubted while the robot drives', async () => {
  const rig = await connectedRig({ bridge: 'minimal', speedMps: 0.2 });
  startGoal(rig, 5);
  await rig.clock.advance(15_000);
  expect(chip(rig)).toMatchObject({ state: 'navigating', message: '' });
});

test.each([
  ['jazzy', false],
  ['humble', false],
  ['jazzy-old', true],
] as const)('on %s, feedback is asked for on the socket: %s', async (bridge, isOnSocket) => {
  const rig = await connectedRig({ bridge, isRecording: true, rates: { feedbackHz: 100 } });
  for (const x of [2, 0]) {
    let reportCount = 0;
    await rig.clock.advanceThrough(startGoal(rig, x, { onProgress: () => reportCount++ }).ended);
    expect(reportCount).toBeGreaterThan(10);
  }
  const goals = rig.sent.filter(({ frame }) => frame.op === 'send_action_goal');
  expect(goals.map(({ frame }) => frame.feedback)).toEqual([isOnSocket, isOnSocket]);
});

test('goals, actions and Stop destroy no subscription, and are logged', async () => {
  const rig = await connectedRig({ bridge: 'fragile' });
  await rig.clock.advanceThrough(startGoal(rig, 1).ended);
  void rig.robot.motion.sendAction(SPIN);
  await rig.clock.advance(1000);
  rig.robot.motion.stop();
  await expectTrueStop(rig);
  // The battery is asked for once more in the first seconds.
  await rig.clock.advance(5000);
  const { subscribes } = rig.simulator.traffic();
  await rig.clock.advance(120_000);
  expect(rig.simulator.traffic()).toMatchObject({ subscribes, destroyed: 0 });
  expect(readLog().slice(-12)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ area: 'goal', text: expect.stringMatching(/spin.*canceled/) }),
      expect.objectContaining({ area: 'stop', text: 'stopped' }),
    ]),
  );
});
