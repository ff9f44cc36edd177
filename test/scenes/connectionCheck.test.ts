import { assert, describe, expect, test } from 'vitest';

import { createLive } from '@/lib/base/live';
import type { HealthReport } from '@/lib/robot/health/health';
import { watchHealth } from '@/lib/robot/health/watchHealth';
import type { Busy } from '@/lib/session/busy';
import { checkRestartNav2 } from '@/lib/session/connection';
import type { Fault } from '@/lib/sim/faults';
import { aPose } from '@test/support/builders';
import {
  connectedRig,
  FULL_BRIDGES,
  holdStick,
  type RigOptions,
  type RobotRig,
} from '@test/support/robotRig';

async function reportOf({ robot, clock }: RobotRig, watchMs = 3000) {
  const health = watchHealth(robot, clock);
  health.lookClosely();
  await clock.advance(watchMs);
  health.close();
  return health.report.getState();
}

const check = async (options: RigOptions) => reportOf(await connectedRig(options));
const itemsThatAre = (wanted: string, { lines }: HealthReport) =>
  lines.filter(({ state }) => state === wanted).map(({ item }) => item);

test.each(FULL_BRIDGES)('on %s every line is fine', async (bridge) => {
  expect(itemsThatAre('fine', await check({ bridge }))).toHaveLength(8);
});

test.each<RigOptions>([{ bridge: 'minimal' }, { rosapi: false }])(
  'with %j nothing is reported missing, and sockets do not pile up',
  async (options) => {
    const rig = await connectedRig(options);
    let mostSockets = 0;
    rig.clock.every(100, () => (mostSockets = Math.max(mostSockets, rig.sockets.size)));
    const report = await reportOf(rig, 120_000);
    expect(itemsThatAre('fault', report)).toEqual([]);
    expect(itemsThatAre('fine', report)).toEqual(
      expect.arrayContaining(['map', 'localization', 'laser']),
    );
    expect(mostSockets).toBeLessThanOrEqual(12);
  },
);

test.each<[Fault, string]>([
  ['no-map', 'map'],
  ['lio-frames', 'localization'],
  ['raw-image', 'camera'],
  ['reject-goals', 'navigation'],
  ['no-nav2', 'navigation'],
])('the fault %s shows on the %s line alone', async (fault, item) => {
  expect(itemsThatAre('fault', await check({ faults: [fault] }))).toEqual([item]);
});

test('L11: under /robot1 each line names its match, and the fix makes all fine', async () => {
  const report = await check({ faults: ['namespaced'] });
  expect(itemsThatAre('fine', report)).toEqual(['bridge']);
  expect(report.lines.slice(1).map(({ advice }) => advice)).toEqual(
    new Array(7).fill(expect.stringContaining('The robot has /robot1/')),
  );
  const profile = report.namespaceFixes[0]!.changes;
  expect(itemsThatAre('fine', await check({ faults: ['namespaced'], profile }))).toHaveLength(8);
});

test('mistyped names are each offered the robot’s own', async () => {
  const profile = {
    cmdVelTopic: '/cmdvel',
    scanTopic: '/lidar',
    mapTopic: '/maps',
    navActionName: '/go',
  };
  const { lines } = await check({ profile });
  expect(lines.flatMap(({ fixes = [] }) => fixes.map(({ changes }) => changes))).toEqual([
    { mapTopic: '/map' },
    { scanTopic: '/scan' },
    { navActionName: '/navigate_to_pose' },
    { cmdVelTopic: '/cmd_vel' },
  ]);
});

test('L16: a bridge gone unresponsive is to be restarted', async () => {
  const rig = await connectedRig();
  rig.simulator.setUnresponsive();
  expect((await reportOf(rig, 15_000)).lines[0]?.advice).toContain('Restart rosbridge');
});

const lineOf = ({ lines }: HealthReport, wanted: string) =>
  lines.find(({ item }) => item === wanted)!;

test('a robot without a camera has no fault', async () => {
  const report = await check({ faults: ['no-camera'] });
  expect([itemsThatAre('fault', report), itemsThatAre('unknown', report)]).toEqual([
    [],
    ['camera'],
  ]);
});

test('D2: other frames are offered, nothing says that /tf is silent, and the fix holds', async () => {
  const { finding, fixes } = lineOf(await check({ faults: ['lio-frames'] }), 'localization');
  expect(finding).toContain('No transform from body to base_link');
  expect(fixes).toEqual([{ label: 'Use base frame body', changes: { baseFrame: 'body' } }]);
  const profile = fixes![0]!.changes;
  expect(itemsThatAre('fault', await check({ faults: ['lio-frames'], profile }))).toEqual([]);
});

test('a reconnect shows no fault while the robot’s messages are on their way', async () => {
  const { robot, clock, simulator } = await connectedRig({ latencyMs: 150 });
  const { report } = watchHealth(robot, clock);
  const faults = new Set<string>();
  report.subscribe((next) => itemsThatAre('fault', next).forEach((item) => faults.add(item)));
  await clock.advance(5000);
  simulator.dropSockets();
  await clock.advance(10_000);
  expect([...faults]).toEqual(['bridge']);
  expect(itemsThatAre('fine', report.getState())).toHaveLength(8);
});

describe('before the initial pose', () => {
  async function unlocalized(forMs: number) {
    const rig = await connectedRig({ faults: ['unlocalized'] });
    const health = watchHealth(rig.robot, rig.clock);
    await rig.clock.advance(forMs);
    const setPose = async () => {
      await rig.clock.advanceThrough(rig.robot.localization.setInitialPose(aPose()));
      await rig.clock.advance(12_000);
    };
    return { ...rig, health, setPose, report: health.report.getState };
  }

  test('Navigation is a fault, and the pose mends both lines with the check closed', async () => {
    const { report, setPose } = await unlocalized(3000);
    expect(itemsThatAre('fault', report())).toEqual(['localization', 'navigation']);
    expect(report().lines.flatMap(({ remedy }) => remedy ?? [])).toEqual(['setPose']);
    await setPose();
    expect(itemsThatAre('fine', report())).toHaveLength(8);
  });

  test('after 60 s the pose is not enough, and restarting Nav2 is', async () => {
    const { report, setPose, robot, clock, health } = await unlocalized(65_000);
    await setPose();
    expect(lineOf(report(), 'navigation')).toMatchObject({ state: 'fault', remedy: 'restartNav2' });
    const busy = createLive<Busy | null>('teleop');
    expect(checkRestartNav2({ robot, busy }).kind).toBe('refused');
    busy.set(null);
    const checked = checkRestartNav2({ robot, busy });
    assert(checked.kind === 'ready');
    expect((await clock.advanceThrough(checked.proceed())).kind).toBe('succeeded');
    health.askAgain();
    await clock.advance(1500);
    expect(itemsThatAre('fine', report())).toHaveLength(8);
  });
});

test('the velocity type that the check names is the one that moves the robot, on a slow link too', async () => {
  const rig = await connectedRig({ faults: ['stamped-velocity'], latencyMs: 300 });
  const { state, finding } = lineOf(await reportOf(rig, 10_000), 'velocity');
  expect([state, finding]).toEqual(['fine', expect.stringContaining('TwistStamped')]);
  holdStick(rig);
  await rig.clock.advance(2000);
  expect(rig.simulator.velocity().linear).toBeCloseTo(0.2);
});
