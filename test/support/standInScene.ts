import type { StandInOptions } from '@/lib/sim/standIn';

import { bridgeClient } from './bridgeClient';
import { ManualClock } from './manualClock';
import { testStandIn } from './standIn';

/** A stand-in in the room, with a bare client connected to it. */
export async function standInScene(options: Partial<StandInOptions> = {}) {
  const clock = new ManualClock();
  const standIn = testStandIn(clock, options);
  const connect = () => bridgeClient(clock, standIn);
  return { clock, standIn, connect, client: await connect() };
}
