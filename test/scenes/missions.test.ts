import { describe, expect, test } from 'vitest';

import { endedOffTarget } from '@/lib/mission/findings/findingsOf';
import { resultWords } from '@/lib/mission/history/stepWords';
import { isLeg, type LegActivity } from '@/lib/mission/progress/activity';
import { aPose, aStep } from '@test/support/builders';
import { missionRig } from '@test/support/missionRig';
import { ALL_BRIDGES, FULL_BRIDGES } from '@test/support/robotRig';

const waypoint = (x: number, changes = {}) =>
  aStep('waypoint', { label: `x ${x}`, pose: aPose(x, 0), ...changes });

describe.each(ALL_BRIDGES)('on the %s bridge', (bridge) => {
  test('check 8: Waypoint, Wait and Capture each succeed, with one photo', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([waypoint(2), aStep('wait'), aStep('capture')]);
    await rig.untilHeld();
    expect(rig.stepStates()).toEqual(['succeeded', 'succeeded', 'succeeded']);
    expect(await rig.photos()).toMatchObject([{ kind: 'step', waypoint: { label: 'x 2' } }]);
    expect(rig.state().results.some((result) => endedOffTarget(result!))).toBe(false);
  });

  test('check 9: a failing service set to skip is skipped, and the mission succeeds', async () => {
    const rig = await missionRig({ bridge });
    const failing = aStep('service', { target: '/trigger_fail', onFailure: 'skip' });
    await rig.start([failing, aStep('publish'), aStep('action')]);
    await rig.untilHeld();
    expect([rig.state().status, ...rig.stepStates()]).toEqual([
      'succeeded',
      'skipped',
      'succeeded',
      'succeeded',
    ]);
    expect([rig.simulator.log.calls.length, rig.simulator.log.publishes.length]).toEqual([1, 1]);
  });

  test('Pause halts the robot, and Resume takes it the rest of the way', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([waypoint(4)]);
    await rig.clock.advance(3000);
    rig.runner.pause();
    await rig.clock.advance(1000);
    expect(rig.simulator.liveGoals()).toHaveLength(0);
    rig.runner.resume();
    await rig.untilHeld();
    expect(rig.tally()).toBe('1 of 1 waypoint reached');
  });

  test.each(['skip', 'pause'] as const)(
    'a goal sent right after %s is not canceled with the old one',
    async (how) => {
      const rig = await missionRig({ bridge });
      await rig.start([waypoint(4), waypoint(-1)]);
      await rig.clock.advance(2000);
      rig.runner[how]();
      rig.runner.resume();
      await rig.untilHeld();
      expect([rig.state().status, rig.simulator.pose().x]).toEqual([
        'succeeded',
        expect.closeTo(-1, 0),
      ]);
    },
  );

  test('Stop aborts the run and halts the robot', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([waypoint(4), aStep('publish')]);
    await rig.clock.advance(2000);
    rig.robot.motion.stop();
    await rig.clock.advance(3000);
    expect([rig.state().status, rig.simulator.velocity().linear]).toEqual(['aborted', 0]);
    expect(rig.simulator.log.publishes).toEqual([]);
  });

  test('M1: a result of true with status 6 fails the waypoint', async () => {
    const rig = await missionRig({ bridge, faults: ['abort-goals'] });
    await rig.start([waypoint(2)]);
    await rig.untilHeld();
    expect([rig.state().status, rig.tally()]).toEqual([
      'failed',
      '0 of 1 waypoint reached, 1 missed',
    ]);
  });

  test('M4: a goal that ends during an outage neither hangs nor passes without evidence', async () => {
    const rig = await missionRig({ bridge, faults: ['outage'] });
    await rig.start([waypoint(2), aStep('capture')]);
    await rig.clock.advance(30_000);
    const hasEvidence = bridge !== 'minimal';
    expect(rig.state()).toMatchObject({ status: 'paused', attempt: null, isLinkUp: true });
    expect(rig.stepStates()).toEqual([hasEvidence ? 'succeeded' : 'active', 'pending']);
    expect(endedOffTarget(rig.state().results[0]!)).toBe(false);
    expect(rig.runner.resumeQuestion()).toBeNull();
    rig.runner.resume();
    await rig.untilHeld();
    expect([rig.state().status, rig.simulator.log.goals.length]).toEqual([
      'succeeded',
      hasEvidence ? 1 : 2,
    ]);
  });

  test('with carry on, a run finishes through an outage by itself', async () => {
    const rig = await missionRig({ bridge, faults: ['outage'] });
    await rig.start([waypoint(2), aStep('capture'), waypoint(0)], { carryOnAfterLinkLoss: true });
    await rig.clock.advance(60_000);
    expect([rig.state().status, rig.tally()]).toEqual(['succeeded', '2 of 2 waypoints reached']);
    expect(await rig.photos()).toMatchObject([{ kind: 'step' }]);
  });

  test('a service cut off by an outage is not called again, even with carry on', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([aStep('service', { target: '/slow_7s', retries: 2 })], {
      carryOnAfterLinkLoss: true,
    });
    await rig.clock.advance(1000);
    await rig.outage(3000);
    await rig.clock.advance(60_000);
    expect([rig.state().doubt, rig.simulator.log.calls.length]).toEqual(['mayHaveRun', 1]);
  });

  test('after a kill mid-leg the run is back, paused, and Resume finishes it', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([aStep('capture'), waypoint(5), aStep('capture')]);
    await rig.clock.advanceUntil(() => rig.simulator.pose().x > 1);
    await rig.restart(1000);
    expect([rig.state().pause?.reason, rig.state().index]).toEqual(['restarted', 1]);
    rig.runner.resume();
    await rig.untilHeld();
    expect([rig.state().status, (await rig.photos()).length]).toEqual(['succeeded', 2]);
  });

  test('M6: a service that answers after 12 s succeeds where the step allows 30', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([aStep('service', { target: '/slow_12s' })]);
    await rig.untilHeld();
    expect(rig.state().status).toBe('succeeded');
  });
});

describe.each(FULL_BRIDGES)('with goal status, on the %s bridge', (bridge) => {
  test.each(['reject-goals', 'ignore-goals'] as const)(
    'M2: %s fails in words within seconds',
    async (fault) => {
      const rig = await missionRig({ bridge });
      // Old bridges refuse in silence, which shows only once the server has listed some goal.
      await rig.start([waypoint(1)]);
      await rig.untilHeld();
      rig.simulator.setFault(fault);
      await rig.start([waypoint(2)]);
      await rig.untilHeld(8000);
      expect(rig.state().results[0]?.message).toMatch(/rejected the goal|did not accept the goal/);
      expect(rig.state().pause?.reason ?? rig.state().status).toBe(
        fault === 'reject-goals' ? 'navigatorInactive' : 'failed',
      );
    },
  );

  test('M3: another client’s goal pauses the run, and is left alone', async () => {
    const rig = await missionRig({ bridge, faults: ['rival-goal'] });
    await rig.start([waypoint(4, { retries: 2 })], { carryOnAfterLinkLoss: true });
    await rig.untilHeld();
    expect(rig.state().pause?.reason).toBe('goalReplaced');
    rig.runner.abort();
    await rig.clock.advance(20_000);
    expect(rig.simulator.log.cancels).toEqual([]);
  });

  test('Abort in the middle of a long outage halts the robot once it can be reached', async () => {
    const rig = await missionRig({ bridge, speedMps: 0.05 });
    await rig.start([waypoint(5)]);
    await rig.clock.advance(2000);
    rig.clock.after(3000, rig.runner.abort);
    await rig.outage(40_000);
    await rig.clock.advance(4000);
    expect([rig.state().status, rig.simulator.liveGoals().length]).toEqual(['aborted', 0]);
    expect(rig.simulator.pose().x).toBeLessThan(4);
  });

  test('Abort cancels an action that an outage left in doubt', async () => {
    const rig = await missionRig({ bridge });
    await rig.start([aStep('action', { payload: '{"target_yaw":100}', timeoutSec: 300 })]);
    await rig.clock.advance(1000);
    await rig.outage(2000);
    expect(rig.state().doubt).toBe('mayHaveRun');
    expect(rig.simulator.velocity().angular).not.toBe(0);
    rig.runner.abort();
    await rig.clock.advance(4000);
    expect(rig.simulator.velocity().angular).toBe(0);
  });

  test.each(['Stop', 'Abort', 'the stick'])(
    '%s ends an action that was running when the app was killed',
    async (means) => {
      const rig = await missionRig({ bridge });
      await rig.start([aStep('action', { payload: '{"target_yaw":100}', timeoutSec: 300 })]);
      await rig.clock.advance(1000);
      await rig.restart(2000);
      await rig.clock.advance(3000);
      expect([rig.state().doubt, rig.simulator.liveGoals().length]).toEqual(['mayHaveRun', 1]);
      if (means === 'Stop') rig.robot.motion.stop();
      else if (means === 'Abort') rig.runner.abort();
      else rig.robot.motion.grabStick().report(1, 0);
      await rig.clock.advance(1000);
      expect([rig.simulator.log.goals.length, rig.simulator.liveGoals()]).toEqual([1, []]);
    },
  );

  test.each(['outage', 'restart'] as const)(
    'L3: Abort after an %s mid-leg halts the robot',
    async (mishap) => {
      const rig = await missionRig({ bridge, speedMps: 0.1 });
      await rig.start([waypoint(5)]);
      await rig.clock.advance(2000);
      await rig[mishap](2000);
      rig.runner.abort();
      await rig.clock.advance(4000);
      expect([rig.simulator.liveGoals().length, rig.simulator.velocity().linear]).toEqual([0, 0]);
    },
  );
});

test('M5: jumpy feedback at 100 Hz shows twice a second, never full and never backwards', async () => {
  const rig = await missionRig({ faults: ['jumpy-feedback'] });
  const shown: LegActivity[] = [];
  rig.runner.activity.subscribe((activity) => isLeg(activity) && shown.push(activity));
  await rig.start([waypoint(5)]);
  await rig.clock.advance(5000);
  const fractions = shown.map(({ fraction }) => fraction);
  expect(shown.length).toBeLessThanOrEqual(11);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeLessThan(0.6);
});

test('M7: ten minutes off the screen during a Wait are on the timeline, and nothing fired', async () => {
  const rig = await missionRig({ rates: { tfHz: 1, scanHz: 0.1, poseHz: 1 } });
  await rig.start([aStep('wait', { durationSec: 60 }), aStep('service')], {
    carryOnAfterLinkLoss: true,
  });
  await rig.clock.advance(5000);
  rig.robot.setInForeground(false);
  await rig.clock.advance(600_000);
  rig.robot.setInForeground(true);
  await rig.clock.advance(5000);
  expect([rig.state().pause?.reason, rig.simulator.log.calls]).toEqual(['leftScreen', []]);
  const gap = (await rig.history()).timeline.find(({ kind }) => kind === 'offScreen');
  expect(gap).toMatchObject({ endedAt: gap!.startedAt + 600_000 });
});

test('M10: success 0.8 m from the waypoint shows on the step and on its photo', async () => {
  const rig = await missionRig({ faults: ['stop-short'] });
  const steps = [waypoint(3), aStep('capture')];
  await rig.start(steps);
  await rig.untilHeld();
  const result = rig.state().results[0]!;
  expect(endedOffTarget(result)).toBe(true);
  expect(resultWords(steps[0]!, result)).toMatch(/^0\.8\d? m from target$/);
  expect((await rig.photos())[0]?.flags).toContain('offPose');
});

test('a missed waypoint costs a robot without a camera 2 s at most', async () => {
  const rig = await missionRig({ faults: ['no-camera', 'blocked-goal'] });
  await rig.start([waypoint(3, { onFailure: 'skip' }), waypoint(-1)]);
  await rig.untilHeld(120_000);
  const { goals, goalEnds } = rig.simulator.log;
  expect(goals[1]!.atMs - goalEnds[0]!.atMs).toBeLessThan(2100);
  expect(rig.tally()).toBe('1 of 2 waypoints reached, 1 missed');
});

test('the next goal leaves without waiting for any timer', async () => {
  const rig = await missionRig({ latencyMs: 0 });
  await rig.start([waypoint(1), waypoint(2), waypoint(3)]);
  await rig.untilHeld();
  const { goals, goalEnds } = rig.simulator.log;
  expect([1, 2].map((leg) => goals[leg]!.atMs - goalEnds[leg - 1]!.atMs)).toEqual([0, 0]);
});
