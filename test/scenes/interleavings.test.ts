import fc from 'fast-check';
import { test } from 'vitest';

import { interleaving, playInterleaving } from '@test/support/interleavings';
import { ALL_BRIDGES } from '@test/support/robotRig';

const RUNS = Number(process.env.RUNS ?? 150);

test.each(ALL_BRIDGES)(
  'interleavings on %s move nothing unasked, and Stop ends them',
  async (bridge) => {
    const property = fc.asyncProperty(interleaving, (scenario) =>
      playInterleaving(bridge, scenario),
    );
    await fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns: RUNS });
  },
  600_000,
);
