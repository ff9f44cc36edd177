import type { Grid } from '../../map/grid';
import type { SimContext } from '../context';
import type { Base } from './base';
import { Survey } from './survey';
import { header, poseMessage } from '../graph/messages';
import { once, type Sample } from '../graph/topic';
import type { Terrain } from '../world/terrain';
import type { World } from '../world/world';

const SLAM_MAP_HZ = 0.2;

export interface MapServer {
  /** `isFirst` is for a publisher that has just started, and that old subscriptions miss. */
  republish(isFirst?: boolean): void;
  /** A world that has been shown before sends the message that it sent then, already encoded. */
  followWorld(): void;
  grid(): Grid;
}

export function gridSample({ stamp }: SimContext, grid: Grid): Sample {
  const { width, height, resolution, origin, cells } = grid;
  const head = JSON.stringify({
    header: header(stamp(), origin.frame),
    info: {
      map_load_time: stamp(),
      resolution: Math.fround(resolution),
      width,
      height,
      origin: poseMessage(origin),
    },
  });
  return once(() => `${head.slice(0, -1)},"data":[${cells.join(',')}]}`);
}

/** /map: the whole map once, or under SLAM what has been seen so far, again and again. */
export function serveMap(context: SimContext, terrain: Terrain, base: Base): MapServer {
  const { graph, timers, settings, faults } = context;
  const isSlam = settings.mode === 'slam';
  let survey: Survey | null = null;
  let latest: Sample | null = null;
  const wholeMaps = new WeakMap<World, Sample>();

  const grid = (): Grid => {
    if (!isSlam) return terrain.world.grid;
    survey ??= new Survey(terrain, timers.nowMs);
    return survey.extend(base, timers.nowMs);
  };
  const draw = (): Sample => {
    if (isSlam) return gridSample(context, grid());
    const sample = wholeMaps.get(terrain.world) ?? gridSample(context, grid());
    wholeMaps.set(terrain.world, sample);
    return sample;
  };

  const topic = graph.addTopic('/map', {
    type: 'nav_msgs/msg/OccupancyGrid',
    isBasic: true,
    exists: () => !faults.has('no-map') && !faults.has('late-map'),
    latched: () => [(latest ??= draw())],
    stream: isSlam
      ? (publish) => timers.atRate(SLAM_MAP_HZ, () => publish((latest = draw())))
      : undefined,
  });

  const announce = (isFirst = false): void => {
    survey = null;
    topic.publish((latest = draw()), isFirst);
  };

  return {
    republish(isFirst) {
      wholeMaps.delete(terrain.world);
      announce(isFirst);
    },
    followWorld: announce,
    grid,
  };
}
