import { dialPainter } from './dial';
import { noisyPalette } from './palette';
import { palettePng } from './png';
import { Renderer } from './render';
import type { Pose2D } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import type { Box } from '../../model/photo';
import { seededRandom } from '../random';
import { Terrain } from '../world/terrain';
import type { Gauge, World } from '../world/world';

export interface GaugePhoto {
  bytes: Uint8Array;
  width: number;
  height: number;
  pose: Pose2D;
  subjectBox: Box;
}

/** Draws a gauge as the camera would see it, with no robot running. */
export function createGaugeCamera(
  world: World,
  width: number,
): (gauge: Gauge, pose: Pose2D) => Sliced<GaugePhoto> {
  const renderer = new Renderer(new Terrain(world), width);
  const random = seededRandom(1);
  return function* photograph(gauge, pose) {
    const painted = { ...gauge, paintAt: dialPainter(gauge) };
    const rows = yield* renderer.render(pose, [painted]);
    const bytes = (yield* palettePng(width, rows))(noisyPalette(random));
    return { bytes, width, height: renderer.height, pose, subjectBox: renderer.boxOf(pose, gauge) };
  };
}
