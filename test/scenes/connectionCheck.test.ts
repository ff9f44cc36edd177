import { expect, test } from 'vitest';

import type { HealthReport } from '@/lib/robot/health/health';
import { watchHealth } from '@/lib/robot/health/watchHealth';
import type { Fault } from '@/lib/sim/faults';
import { connectedRig, FULL_BRIDGES, type RigOptions, type RobotRig } from '@test/support/robotRig';

async function reportOf({ robot, clock }: RobotRig, watchMs = 2000) {
  let latest: HealthReport | undefined;
  const stop = watchHealth(robot, clock, (report) => (latest = report));
  await clock.advance(watchMs);
  stop();
  return latest!;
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
  ['unlocalized', 'localization'],
  ['no-camera', 'camera'],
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
