import { expect, test } from 'vitest';

import { distanceM } from '@/lib/base/geometry/pose';
import { profileSettingsSchema } from '@/lib/model/profile';
import { poseOf } from '@/lib/robot/localization/localization';
import { untilSettled } from '@/lib/robot/localization/settling';
import { aProfile } from '@test/support/builders';
import {
  connectedRig,
  holdStick,
  robotRig,
  type RobotRig,
  startGoal,
} from '@test/support/robotRig';

function poseErrorM({ robot, simulator }: RobotRig): number {
  const pose = poseOf(robot.localization.estimate.getState());
  return pose ? distanceM(pose, simulator.pose()) : Infinity;
}

test('D1: on a TF that two robots share, the pose is that of the profile’s namespace', async () => {
  const rig = await connectedRig({ faults: ['shared-tf'], profile: { namespace: '/robot1' } });
  await rig.clock.advanceThrough(startGoal(rig, 2).ended);
  await rig.clock.advance(1000);
  expect(poseErrorM(rig)).toBeLessThan(0.01);
  expect(rig.robot.sensors.laser.getState()).not.toHaveLength(0);
  expect(rig.robot.sensors.unplacedLaserFrame.getState()).toBeNull();
});

test('D2: with its base frame named, a robot with other frames has a pose and odometry', async () => {
  const rig = await connectedRig({ faults: ['lio-frames'], profile: { baseFrame: 'body' } });
  expect(poseErrorM(rig)).toBeLessThan(0.01);
  expect(rig.robot.localization.odometry.getState()).toMatchObject({
    kind: 'still',
    pose: { frame: 'camera_init' },
  });
});

test('D3: an address with a path connects as typed', async () => {
  const profile = profileSettingsSchema.parse({ ...aProfile(), host: 'ws://127.0.0.1:9090/ws' });
  const [withPath, without] = [profile, {}].map((changes) =>
    robotRig({ faults: ['ws-path'], profile: changes }),
  );
  for (const rig of [withPath, without]) await rig!.clock.advance(10_000);
  expect([withPath!.status(), without!.status()]).toEqual(['connected', 'error']);
});

test('D4: while the robot turns and TF comes late, every scan lies on the walls', async () => {
  const rig = await connectedRig({
    faults: ['late-tf'],
    profile: { maxAngular: 1 },
    rates: { tfHz: 20, scanHz: 5 },
  });
  const { laser } = rig.robot.sensors;
  const offWallM = ({ x, y }: { x: number; y: number }): number =>
    Math.min(
      x + 4,
      6 - x,
      y + 3,
      4 - y,
      Math.hypot(Math.max(2 - x, 0, x - 3), Math.max(1.5 - y, 0, y - 2.5)),
    );
  const worstM: number[] = [];
  laser.subscribe((points) => worstM.push(Math.max(...points.map(offWallM))));
  holdStick(rig, 0, 1);
  await rig.clock.advance(8000);
  expect(worstM.filter(Number.isFinite).length).toBeGreaterThan(25);
  expect(Math.max(...worstM)).toBeLessThan(0.1);
});

test('D5: after a wild battery reading, the next is read as before', async () => {
  const { clock, robot, simulator } = await connectedRig();
  simulator.setBattery({ charge: 0.8 });
  for (const isWild of [false, true, false]) {
    simulator.setFault('wild-battery', isWild);
    await clock.advance(5000);
  }
  expect(robot.power.state.getState().charge).toEqual({ kind: 'known', percent: 80 });
});

test('odometry follows the wheels, whatever the localizer does', async () => {
  const rig = await connectedRig({ faults: ['jittery-localizer'] });
  const { localization } = rig.robot;
  const stick = holdStick(rig, 1, -0.5);
  await rig.clock.advance(1500);
  expect(localization.odometry.getState()).toMatchObject({
    kind: 'moving',
    linearMps: expect.closeTo(0.2, 2),
    angularRadps: expect.closeTo(-0.4, 2),
  });
  const settle = () =>
    rig.clock.advanceThrough(
      untilSettled(localization, rig.clock, { stillMs: 500, timeoutMs: 2000 }),
    );
  expect(await settle()).toEqual({ kind: 'moving' });
  stick.release();
  expect(await settle()).toMatchObject({ kind: 'settled', estimate: { source: 'tf' } });
});

test('where TF does not give the base, odometry comes from its topic', async () => {
  const rig = await connectedRig({ faults: ['lio-frames'] });
  holdStick(rig);
  await rig.clock.advance(2000);
  expect(rig.robot.localization.odometry.getState()).toMatchObject({
    linearMps: expect.closeTo(0.2, 2),
  });
});

test('on the minimal bridge odometry is unheard, and the pose shows when the robot has settled', async () => {
  const rig = await connectedRig({ bridge: 'minimal' });
  const { localization } = rig.robot;
  const goal = startGoal(rig, 2);
  await rig.clock.advanceThrough(untilSettled(localization, rig.clock, { stillMs: 1000 }));
  expect([goal.outcome?.kind, localization.odometry.getState().kind]).toEqual([
    'succeeded',
    'unheard',
  ]);
});
