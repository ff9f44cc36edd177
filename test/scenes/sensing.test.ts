import { describe, expect, test } from 'vitest';

import { distanceM, offsetBetween, type Point } from '@/lib/base/geometry/pose';
import type { Grid } from '@/lib/map/grid';
import { poseOf } from '@/lib/robot/localization/localization';
import type { Fault } from '@/lib/sim/faults';
import { aPose } from '@test/support/builders';
import {
  ALL_BRIDGES,
  connectedRig,
  holdStick,
  type RobotRig,
  robotRig,
  startGoal,
} from '@test/support/robotRig';
import { hasSamples, sampleMapYaml } from '@test/support/samples';
import { ROOM } from '@test/support/simulator';

import { loadMap } from '../../cli/loadMap';

const fixOf = ({ robot }: RobotRig) => robot.localization.estimate.getState();
const errorM = (rig: RobotRig) => distanceM(poseOf(fixOf(rig))!, rig.simulator.pose());

function shareOnWalls({ cells, width, origin, resolution }: Grid, points: readonly Point[]) {
  const isOnWall = ({ x, y }: Point) => {
    const cell =
      Math.floor((y - origin.y) / resolution) * width + Math.floor((x - origin.x) / resolution);
    return [-width, 0, width].some((row) =>
      [-1, 0, 1].some((step) => cells[cell + row + step]! >= 65),
    );
  };
  expect(points.length).toBeGreaterThan(20);
  return points.filter(isOnWall).length / points.length;
}

/** The worst share of a scan that lies within a cell of a wall, while driving round a bend. */
async function worstScanWhileDriving(rig: RobotRig, grid: Grid) {
  const start = poseOf(fixOf(rig))!;
  const shares: number[] = [];
  const stopWatching = rig.robot.sensors.laser.subscribe((points) =>
    shares.push(shareOnWalls(grid, points)),
  );
  const stick = holdStick(rig, 0.7, 0.7);
  await rig.clock.advance(3000);
  stick.release();
  stopWatching();
  expect(offsetBetween(start, poseOf(fixOf(rig))!).turnRad).toBeGreaterThan(1);
  expect(shares.length).toBeGreaterThan(4);
  return Math.min(...shares);
}

test.each(ALL_BRIDGES)('on %s the pose, laser and plan follow a goal', async (bridge) => {
  const rig = await connectedRig({ bridge });
  const { laser, plan } = rig.robot.sensors;
  const goal = startGoal(rig, 3);
  await rig.clock.advance(2500);
  expect(distanceM(plan.getState().at(-1)!, aPose(3, 0))).toBeLessThan(0.2);
  await rig.clock.advanceThrough(goal.ended);
  await rig.clock.advance(1000);
  expect(errorM(rig)).toBeLessThan(0.01);
  expect(shareOnWalls(ROOM.grid, laser.getState())).toBe(1);
  expect(plan.getState()).toEqual([]);
});

test.each<Fault>(['laser-turned', 'laser-upside-down', 'sim-time'])(
  'L8: with TF alone and %s, the arrow moves and the scan lies on the walls',
  async (fault) => {
    const rig = await connectedRig({ faults: ['no-pose-topic', fault] });
    expect(await worstScanWhileDriving(rig, ROOM.grid)).toBeGreaterThan(0.95);
  },
);

describe.skipIf(!hasSamples).each(['nav2_warehouse', 'cmu_nsh_floor3'])('on %s', (name) => {
  test('L8: a turned laser lies on the walls while driving', async () => {
    const grid = loadMap(sampleMapYaml(name));
    const rig = await connectedRig({
      world: { grid },
      faults: ['laser-turned', 'no-map'],
      scanBeams: 360,
    });
    expect(await worstScanWhileDriving(rig, grid)).toBeGreaterThan(0.95);
  });
});

test('the mount is found though another client took the latched transforms first', async () => {
  const rig = robotRig({ faults: ['laser-turned'] });
  await rig.close();
  const subscribe = { op: 'subscribe', topic: '/tf_static', type: 'tf2_msgs/msg/TFMessage' };
  const other = rig.simulator.dial('', {
    onOpen: () => other.send(JSON.stringify(subscribe)),
    onText() {},
    onClose() {},
  });
  await rig.clock.advance(100);
  const { sensors } = rig.newRobot();
  await rig.clock.advance(2000);
  expect(shareOnWalls(ROOM.grid, sensors.laser.getState())).toBe(1);
  expect(sensors.unplacedLaserFrame.getState()).toBeNull();
});

test('a third phone, which the bridge gives no mount, knows that it has none', async () => {
  const rig = await connectedRig({ faults: ['laser-turned'] });
  rig.newRobot();
  await rig.clock.advance(2000);
  const { sensors } = rig.newRobot();
  await rig.clock.advance(2000);
  expect(sensors.unplacedLaserFrame.getState()).toEqual(expect.any(String));
});

test('L9: without map to odom the pose topic is used, and without both the link is named', async () => {
  const rig = await connectedRig({ faults: ['no-map-transform'] });
  await rig.clock.advanceThrough(startGoal(rig, 3).ended);
  expect(fixOf(rig)).toMatchObject({ source: 'poseTopic' });
  expect(errorM(rig)).toBeLessThan(0.3);
  expect(
    fixOf(await connectedRig({ faults: ['no-map-transform', 'no-pose-topic'] })),
  ).toMatchObject({
    reason:
      'It has not been placed on the map (no transform from map to odom), and no pose on /amcl_pose',
  });
});

test('L10: of 1.2, null, 0 and 99 exactly one is a point', async () => {
  const { robot } = await connectedRig({ faults: ['bad-ranges'] });
  expect(robot.sensors.laser.getState()).toHaveLength(1);
});

test.each(['jazzy', 'minimal'] as const)(
  'on %s no pose is claimed during an outage',
  async (bridge) => {
    const rig = await connectedRig({ bridge, faults: ['no-map-transform'] });
    rig.simulator.refuseDials();
    rig.simulator.dropSockets();
    await rig.clock.advance(500);
    expect(fixOf(rig)).toMatchObject({ kind: 'notLocalized', lastPose: { frame: 'map' } });
    rig.simulator.teleport(aPose(-2, 1));
    await rig.clock.advance(200);
    rig.simulator.refuseDials(false);
    await rig.clock.advanceUntil(() => fixOf(rig).kind === 'localized');
    expect(errorM(rig)).toBeLessThan(0.01);
  },
);

test('an initial pose localizes a lost robot', async () => {
  const rig = await connectedRig({ faults: ['unlocalized'] });
  expect(fixOf(rig).kind).toBe('notLocalized');
  const result = rig.robot.localization.setInitialPose(aPose(1, -1, 2));
  expect(await rig.clock.advanceThrough(result)).toBe('confirmed');
  await rig.clock.advance(300);
  expect(offsetBetween(poseOf(fixOf(rig))!, aPose(1, -1, 2))).toEqual({
    distanceM: expect.closeTo(0),
    turnRad: expect.closeTo(0),
  });
});

test.each([0, 300])(
  'at %i ms of latency the robot’s clock is read as no earlier than the call',
  async (latencyMs) => {
    const clockSkewMs = -3_600_000;
    const { clock, robot } = await connectedRig({ latencyMs, clockSkewMs });
    await clock.advance(3000);
    for (let round = 0; round < 10; round++) {
      const calledAtMs = clock.now() + clockSkewMs;
      const aheadMs =
        (await clock.advanceThrough(robot.localization.readRobotClock()))! - calledAtMs;
      expect(aheadMs).toBeGreaterThanOrEqual(0);
      expect(aheadMs).toBeLessThan(latencyMs + 600);
      await clock.advance(37);
    }
  },
);
