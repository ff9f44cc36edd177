import fc from 'fast-check';
import { test } from 'vitest';

import { interleaving, playInterleaving } from '@test/support/interleavings';
import { ALL_BRIDGES } from '@test/support/robotRig';

test.each(ALL_BRIDGES)(
  '2,000 interleavings on %s move nothing unasked, and Stop ends them',
  async (bridge) => {
    const property = fc.asyncProperty(interleaving, (scenario) =>
      playInterleaving(bridge, scenario),
    );
    await fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns: 2000 });
  },
  600_000,
);
