import { expect, test } from 'vitest';

import { distanceM } from '@/lib/base/geometry/pose';
import { readRunReport } from '@/lib/report/runReport';
import { clearCostmaps } from '@/lib/session/clearCostmaps';
import { aPose, aStep } from '@test/support/builders';
import { missionRig } from '@test/support/missionRig';
import { sessionRig } from '@test/support/sessionRig';

const NO_PLAN = expect.stringMatching(/^planner_server: GridBased plugin failed to plan/);

test('a missed waypoint keeps its own warnings, each once, for the timeline and the report', async () => {
  const rig = await missionRig({ bridge: 'fragile' });
  rig.simulator.block(aPose(4, -1));
  await rig.start([
    aStep('waypoint', { pose: aPose(4, -1), onFailure: 'skip' }),
    aStep('service', { target: '/trigger_fail', onFailure: 'skip' }),
    aStep('waypoint', { pose: aPose(-3, 0), timeoutSec: 1, onFailure: 'skip' }),
  ]);
  await rig.untilHeld(120_000);
  await rig.clock.advance(3000);
  const { laps, timeline } = await rig.history();
  expect(laps[0]?.map((result) => result?.warnings)).toEqual([[NO_PLAN], [], []]);
  expect(timeline.find(({ kind }) => kind === 'attempt')).toMatchObject({ warnings: [NO_PLAN] });
  const { entries } = await readRunReport(rig.storage, rig.run().plan.id);
  expect(entries[0]?.logged[0]).toMatch(/^Logged by planner_server/);
  expect(rig.simulator.traffic('/rosout')).toMatchObject({ subscribes: 1, destroyed: 0 });
});

test('the costmap lies on the map, and costs nothing unless it is watched', async () => {
  const rig = await sessionRig({ bridge: 'fragile' });
  const { localCostmap } = rig.session().robot.layers;
  const traffic = () => rig.simulator.traffic('/local_costmap/costmap');
  rig.simulator.teleport(aPose(1.2, 2));
  await rig.clock.advance(3000);
  expect(traffic().subscribes).toBe(0);

  const stopWatching = localCostmap.watch();
  await rig.clock.advance(10_000);
  const { obstacles } = localCostmap.value.getState()!;
  const nearestM = Math.min(...obstacles.map((cell) => distanceM(cell, aPose(1.2, 2))));
  expect(nearestM).toBeCloseTo(0.8, 0.5);
  expect(traffic().bytes).toBeLessThan(130_000);

  stopWatching();
  await rig.clock.advance(2000);
  const { bytes } = traffic();
  await rig.clock.advance(30_000);
  expect(traffic()).toMatchObject({ bytes, destroyed: 0 });
  expect(localCostmap.value.getState()).toBeNull();
});

test('both costmaps are cleared, and a Stop meanwhile calls the retry off', async () => {
  const rig = await sessionRig();
  expect(await rig.clock.advanceThrough(clearCostmaps(rig.session()))).toBeNull();
  expect(rig.simulator.log.calls.map(({ service }) => service).sort()).toEqual([
    '/global_costmap/clear_entirely_global_costmap',
    '/local_costmap/clear_entirely_local_costmap',
  ]);
  const clearing = clearCostmaps(rig.session());
  rig.motion().stop();
  expect(await rig.clock.advanceThrough(clearing)).not.toBeNull();
});
