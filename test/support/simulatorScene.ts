import type { SimulatorOptions } from '@/lib/sim/simulator';

import { bridgeClient } from './bridgeClient';
import { ManualClock } from './manualClock';
import { testSimulator } from './simulator';

/** A simulator in the room, with a bare client connected to it. */
export async function simulatorScene(options: Partial<SimulatorOptions> = {}) {
  const clock = new ManualClock();
  const simulator = testSimulator(clock, options);
  const connect = () => bridgeClient(clock, simulator);
  return { clock, simulator, connect, client: await connect() };
}
