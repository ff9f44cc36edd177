import type { Pose2D } from '../../geometry/pose';
import type { SimContext } from '../context';
import { seededRandom } from '../random';
import { dialPainter } from './dial';
import { noisyPalette } from './palette';
import { palettePng } from './png';
import { Renderer } from './render';
import type { Terrain } from '../world/terrain';

/** Needles wander, so that one gauge reads differently from run to run. */
const WANDER = { share: 0.08, periodSec: 410 };

/** Makes the PNG that a camera at a pose would see. A robot that stands still costs no redrawing. */
export function createViewer(context: SimContext, terrain: Terrain): (pose: Pose2D) => Uint8Array {
  const { cameraWidth: width, seed } = context.settings;
  const renderer = new Renderer(terrain, width);
  const random = seededRandom(seed);
  let drawn: { of: unknown[]; paint(palette: Uint8Array): Uint8Array } | null = null;

  return (pose) => {
    const scene = [pose.x, pose.y, pose.theta, terrain.world, terrain.carts];
    if (!drawn?.of.every((part, index) => part === scene[index])) {
      const phase = (2 * Math.PI * context.stamp().sec) / WANDER.periodSec;
      const gauges = (terrain.world.gauges ?? []).map(({ x, y, number, reading }) => ({
        x,
        y,
        paintAt: dialPainter(number, reading + WANDER.share * Math.sin(phase + number)),
      }));
      drawn = { of: scene, paint: palettePng(width, renderer.render(pose, gauges)) };
    }
    return drawn.paint(noisyPalette(random));
  };
}
