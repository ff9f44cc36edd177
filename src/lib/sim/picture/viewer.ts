import type { Pose2D } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import type { SimContext } from '../context';
import { seededRandom } from '../random';
import { dialPainter } from './dial';
import { noisyPalette } from './palette';
import { type Painter, palettePng } from './png';
import { Renderer } from './render';
import type { Terrain } from '../world/terrain';

/** Needles wander, so that one gauge reads differently from run to run. */
const WANDER_PERIOD_SEC = 410;

/** Without a JIT a full picture takes longer than this, and would take too much of the app's own thread. */
const AFFORDABLE_MS = 30;
const WARM_UP_PICTURES = 4;
const DARK_SHARE = 0.05;

/**
 * Makes the PNG that a camera at a pose would see. A robot that stands still costs no redrawing,
 * and on a slow device one that moves gets pictures of half the width. Draw one at a time.
 */
export function createViewer(
  { settings, timers, faults, stamp }: SimContext,
  terrain: Terrain,
): (pose: Pose2D, isMoving: boolean) => Sliced<Uint8Array> {
  const full = new Renderer(terrain, settings.cameraWidth);
  const half = new Renderer(terrain, Math.ceil(settings.cameraWidth / 2));
  const random = seededRandom(settings.seed);
  let quickestMs = Infinity;
  let trialsLeft = WARM_UP_PICTURES;
  let drawn: { of: unknown[]; paint: Painter } | null = null;

  function* draw(renderer: Renderer, pose: Pose2D): Sliced<Painter> {
    const startedMs = timers.nowMs;
    const phase = (2 * Math.PI * stamp().sec) / WANDER_PERIOD_SEC;
    const gauges = (terrain.world.gauges ?? []).map((gauge) => {
      const reading = gauge.reading + settings.needleWander * Math.sin(phase + gauge.number);
      return { ...gauge, paintAt: dialPainter({ ...gauge, reading }) };
    });
    const paint = yield* palettePng(renderer.width, yield* renderer.render(pose, gauges));
    if (renderer === full) {
      quickestMs = Math.min(quickestMs, timers.nowMs - startedMs);
      trialsLeft--;
    }
    return paint;
  }

  return function* view(pose, isMoving) {
    const isSlow = trialsLeft <= 0 && quickestMs > AFFORDABLE_MS;
    const renderer = isMoving && isSlow ? half : full;
    const scene = [pose.x, pose.y, pose.theta, terrain.world, terrain.carts, renderer];
    if (!drawn?.of.every((part, index) => part === scene[index])) {
      drawn = { of: scene, paint: yield* draw(renderer, pose) };
    }
    const palette = noisyPalette(random);
    return drawn.paint(
      faults.has('dark-frames') ? palette.map((level) => level * DARK_SHARE) : palette,
    );
  };
}
