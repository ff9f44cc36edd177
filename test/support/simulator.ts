import { encode } from 'jpeg-js';

import type { Clock } from '@/lib/base/time/clock';
import { scatter } from '@/lib/sim/random';
import { createSimulator, type SimulatorOptions } from '@/lib/sim/simulator';
import { drawFloor, mapPose, type World } from '@/lib/sim/world/world';

export { readFrameNote } from '@/lib/sim/picture/frameNote';

/** The one obstacle of the room: x from 2 to 3, y from 1.5 to 2.5. */
export const PILLAR = { x: 2, y: 1.5, widthM: 1, depthM: 1 };

/** Free from x -4 to 6 and y -3 to 4, but for the pillar. The robot starts at 0, 0, facing +x. */
export const ROOM: World = {
  grid: drawFloor({ x: -4, y: -3, widthM: 10, depthM: 7 }, [PILLAR], 0.1),
  start: mapPose(0, 0),
};

/** Options under which the plan, feedback, scan and TF weigh what real Nav2's do. */
export const REAL_WEIGHTS = {
  planSpacingM: 0.025,
  scanBeams: 360,
  rates: { tfHz: 30, odomHz: 30, scanHz: 5, feedbackHz: 100 },
};

/** For the `picture` option: a JPEG of noise, with the standard Huffman tables. */
export function noiseJpeg(width = 64, height = 48) {
  const data = new Uint8Array(width * height * 4).map((_, index) => 256 * scatter(index));
  const jpeg = new Uint8Array(encode({ width, height, data }, 80).data);
  return () => jpeg;
}

/** A simulator in the room, with 2 ms of latency and sensors that cost little on a manual clock. */
export const testSimulator = (clock: Clock, options: Partial<SimulatorOptions> = {}) =>
  createSimulator({
    clock,
    world: ROOM,
    latencyMs: 2,
    planSpacingM: 0.25,
    scanBeams: 36,
    cameraWidth: 32,
    ...options,
    rates: { tfHz: 10, odomHz: 10, scanHz: 2, cameraHz: 5, feedbackHz: 5, ...options.rates },
  });
