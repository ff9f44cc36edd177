/* A standing robot that nobody looks at. */
import { expect, test } from 'vitest';

import { faultsOf } from '@/lib/robot/health/checkHealth';
import { poseOf } from '@/lib/robot/localization/localization';
import { checkSaveProfile } from '@/lib/session/profiles';
import { checkRun } from '@/lib/session/startRun';
import { aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { connectedRig, holdStick } from '@test/support/robotRig';
import { agree, sessionRig } from '@test/support/sessionRig';
import { REAL_WEIGHTS } from '@test/support/simulator';

async function dozing(options: Parameters<typeof sessionRig>[0] = {}) {
  const rig = await sessionRig({ bridge: 'fragile', ...options });
  const { robot, health, busy } = rig.session();
  await rig.clock.advance(1000);
  const complaints = new Set<string>();
  health.report.subscribe((report) => faultsOf(report).forEach(({ item }) => complaints.add(item)));
  robot.localization.estimate.subscribe(({ kind }) => kind === 'localized' || complaints.add(kind));
  await rig.clock.advance(25_000);
  expect(robot.doze.isOn.getState()).toBe(true);
  const estimate = robot.localization.estimate.getState;
  return { ...rig, robot, busy, complaints, estimate, isDozing: robot.doze.isOn.getState };
}

test('it costs under 2 kB a second, destroys nothing, stays localized, and is live within 1 s', async () => {
  const { clock, simulator, robot, complaints, isDozing } = await dozing(REAL_WEIGHTS);
  const before = simulator.traffic();
  await clock.advance(20_000);
  expect((simulator.traffic().bytes - before.bytes) / 20).toBeLessThan(2000);
  expect(simulator.traffic().subscribes).toBe(before.subscribes);

  const wokeAtMs = clock.uptimeMs();
  await clock.advanceThrough(robot.doze.wake());
  expect(clock.uptimeMs() - wokeAtMs).toBeLessThan(1000);
  expect([isDozing(), robot.localization.odometry.getState().kind]).toEqual([false, 'still']);
  await clock.advance(4000);
  expect(robot.sensors.laser.getState()).not.toHaveLength(0);
  expect([[...complaints], simulator.log.destroyedSubscriptions]).toEqual([[], []]);
  await clock.advance(20_000);
  expect(isDozing()).toBe(true);
});

test('another console’s stick, and another client’s goal, are seen', async () => {
  const { clock, simulator, busy, isDozing, estimate } = await dozing();
  const velocity = { op: 'publish', topic: '/cmd_vel' };
  const drive = (x: number) => other.send(JSON.stringify({ ...velocity, msg: { linear: { x } } }));
  const other = simulator.dial('', { onOpen: () => drive(0.2), onText() {}, onClose() {} });
  await clock.advanceUntil(() => busy.getState() === 'unknown', 2000);
  drive(0);
  await clock.advance(25_000);
  expect(isDozing()).toBe(true);
  expect(poseOf(estimate())!.x).toBeCloseTo(simulator.pose().x, 1);

  simulator.sendGoal(aPose(3, 0));
  await clock.advance(300);
  expect([busy.getState(), isDozing()]).toEqual(['externalGoal', false]);
});

test('a new initial pose from elsewhere wakes it', async () => {
  const { clock, simulator, estimate } = await dozing();
  simulator.teleport(aPose(2, 1));
  await clock.advance(2000);
  expect(poseOf(estimate())).toMatchObject({ x: expect.closeTo(2, 1), y: expect.closeTo(1, 1) });
});

test('a robot with no pose dozes too, and wakes as it gets one', async () => {
  const rig = await sessionRig({ faults: ['unlocalized'] });
  const { doze, localization } = rig.session().robot;
  await rig.clock.advance(25_000);
  expect(doze.isOn.getState()).toBe(true);
  await rig.clock.advanceThrough(localization.setInitialPose(aPose()));
  await rig.clock.advance(1000);
  expect(localization.estimate.getState().kind).toBe('localized');
});

test('a localizer that died meanwhile is known to by the end of the waking', async () => {
  const { clock, simulator, robot, estimate } = await dozing();
  simulator.setFault('no-map-transform');
  simulator.setFault('no-pose-topic');
  await clock.advance(15_000);
  await clock.advanceThrough(robot.doze.wake());
  expect(estimate().kind).toBe('notLocalized');
});

test('Stop wakes it, and is confirmed by live odometry', async () => {
  const { clock, robot, isDozing } = await dozing();
  robot.motion.stop();
  expect(isDozing()).toBe(false);
  await clock.advanceUntil(() => robot.motion.stopState.getState() === 'stopped', 1000);
});

test('a bridge that hangs is noticed, and a save of the settings wakes it', async () => {
  const rig = await dozing();
  await rig.clock.advanceThrough(agree(checkSaveProfile(rig.sessions, aProfile())));
  await rig.clock.advance(1000);
  const { localization, doze, connection } = rig.session().robot;
  expect([localization.estimate.getState().kind, doze.isOn.getState()]).toEqual([
    'localized',
    false,
  ]);
  await rig.clock.advance(25_000);
  rig.simulator.setUnresponsive();
  await rig.clock.advance(5000);
  expect(connection.status.getState()).not.toBe('connected');
});

test('it stays awake for a screen that shows it, while in use, and without odometry', async () => {
  const [shown, driven, minimal] = [
    await connectedRig(),
    await connectedRig(),
    await connectedRig({ bridge: 'minimal' }),
  ];
  shown.robot.doze.keepAwake();
  holdStick(driven, 0, 1);
  for (const { robot, clock } of [shown, driven, minimal]) {
    robot.doze.setAllowed(true);
    await clock.advance(25_000);
    expect(robot.doze.isOn.getState()).toBe(false);
  }
});

test('it never dozes in a run, even one that only waits', async () => {
  const rig = await sessionRig();
  const { runner, robot } = rig.session();
  const mission = aMission([aStep('wait', { durationSec: 60 })]);
  const read = async () => ({ missionId: null, mission, scope: { kind: 'whole' as const } });
  const checked = await rig.clock.advanceThrough(checkRun(rig.session(), read));
  await rig.clock.advanceThrough(agree(checked));
  await rig.clock.advance(40_000);
  expect([runner.run.getState()!.state.status, robot.doze.isOn.getState()]).toEqual([
    'running',
    false,
  ]);
});
