import { expect, test } from 'vitest';

import { aPose, aStep } from '@test/support/builders';
import { missionRig } from '@test/support/missionRig';
import { ALL_BRIDGES } from '@test/support/robotRig';

const LATENCY_MS = 30;

test.each(ALL_BRIDGES)(
  'the next leg leaves as the last one’s result arrives, on %s',
  async (bridge) => {
    const rig = await missionRig({ bridge, latencyMs: LATENCY_MS });
    await rig.start([1, 0, 1, 0, 1].map((x) => aStep('waypoint', { pose: aPose(x, 0) })));
    await rig.untilHeld();
    const { goals, goalEnds } = rig.simulator.log;
    const waitsMs = goals
      .slice(1)
      .map(({ atMs }, leg) => atMs - goalEnds[leg]!.atMs - 2 * LATENCY_MS);
    expect(waitsMs.map(Math.round)).toEqual([0, 0, 0, 0]);
  },
);
