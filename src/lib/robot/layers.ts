/* What Nav2 believes, to draw over the map. Each layer is asked for only while it is watched. */
import { z } from 'zod';

import { type Discovery, hasPublisher } from './discovery/discovery';
import { listenTo } from './listening';
import type { FramedLocalization } from './localization/localization';
import { readGrid } from './map/createMapFeed';
import type { PartContext } from './partContext';
import { createExpiring } from './sensors/expiring';
import type { Point } from '../base/geometry/pose';
import { floorProjection } from '../base/geometry/transform';
import type { Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import type { Subscription } from '../link/robotLink';
import type { Grid } from '../map/grid';
import { inNamespace } from '../model/profile';
import { headerSchema, rosPoseSchema, stampToMs } from '../ros/geometry';

/** The cells of the local costmap, in the map frame. */
export interface Costmap {
  cellM: number;
  obstacles: readonly Point[];
  /** With its centre here, the robot would touch an obstacle. */
  tooNear: readonly Point[];
  /**
   * When Nav2 drew it, by this device's clock. Null where the robot's stamps do not tell. It can be
   * long ago: Nav2 keeps the last whole costmap that it sent, and may send only changes after it.
   */
  drawnAt: number | null;
}

export interface Layer<Value> {
  topic: string;
  /** Null unless it is being watched and heard. */
  value: Live<Value | null>;
  watch(): Unsubscribe;
}

export interface Layers {
  localCostmap: Layer<Costmap>;
  globalCostmap: Layer<Grid>;
  keepOut: Layer<Grid>;
  particles: Layer<readonly Point[]>;
}

interface LayerParts {
  localization: FramedLocalization;
  discovery: Pick<Discovery, 'publishersOf'>;
}

const GRID_TYPE = 'nav_msgs/msg/OccupancyGrid';
const LOCAL_COSTMAP = {
  topic: '/local_costmap/costmap',
  type: GRID_TYPE,
  delivery: 'bulk',
  throttleMs: 900,
  mostBytesPerSec: 10_000,
} as const;
/** AMCL's 2,000 particles are nearly half a megabyte. */
const PARTICLES = {
  topic: '/particle_cloud',
  type: 'nav2_msgs/msg/ParticleCloud',
  delivery: 'bulk',
  throttleMs: 1000,
  mostBytesPerSec: 50_000,
} as const;
/** For a grid as large as the map, which the bridge takes long to encode. */
const WHOLE_GRID_GAP_MS = 10_000;
const MOST_PARTICLES = 500;
const COST = { lethal: 100, inscribed: 99 };

const list = z.custom<unknown[]>(Array.isArray);
const costmapSchema = z.object({
  header: headerSchema,
  info: z.object({
    resolution: z.number().positive(),
    width: z.int().positive(),
    origin: rosPoseSchema,
  }),
  data: list,
});
const cloudSchema = z.object({ header: headerSchema, particles: list });
const particleSchema = z.object({ pose: rosPoseSchema });

/** All who watch a layer share one subscription. */
function createLayer<Value>(
  context: PartContext,
  subscription: Subscription,
  read: (message: unknown) => Value | null,
): Layer<Value> {
  const topic = inNamespace(context.profile, subscription.topic);
  const heard = createExpiring<Value | null>(context, null);
  let watcherCount = 0;
  let stop: Unsubscribe | undefined;
  const hear = (message: unknown): void => heard.set(read(message) ?? heard.value.getState());
  return {
    topic,
    value: heard.value,
    watch() {
      if (watcherCount++ === 0) stop = listenTo(context, { ...subscription, topic }, hear);
      return () => {
        if (--watcherCount > 0) return;
        stop?.();
        heard.clear();
      };
    },
  };
}

export function createLayers(context: PartContext, parts: LayerParts): Layers {
  const { localization, discovery } = parts;
  const { mapFrame } = context.profile;

  function onDeviceClock(stampMs: number | null): number | null {
    const robotNowMs = localization.latestStampMs();
    if (stampMs === null || robotNowMs === null) return null;
    return context.clock.now() - Math.max(0, robotNowMs - stampMs);
  }

  function readCostmap(message: unknown): Costmap | null {
    const { data: grid } = costmapSchema.safeParse(message);
    const frame = grid && localization.frames.onMap(grid.header.frame_id, null);
    if (!grid || !frame) return null;
    const { resolution: cellM, width, origin } = grid.info;
    const place = floorProjection(frame);
    const cellsOf = (cost: number): Point[] =>
      grid.data.flatMap((value, cell) =>
        value === cost
          ? place(
              origin.position.x + ((cell % width) + 0.5) * cellM,
              origin.position.y + (Math.floor(cell / width) + 0.5) * cellM,
            )
          : [],
      );
    return {
      cellM,
      obstacles: cellsOf(COST.lethal),
      tooNear: cellsOf(COST.inscribed),
      drawnAt: onDeviceClock(stampToMs(grid.header.stamp)),
    };
  }

  function readParticles(message: unknown): Point[] | null {
    const { data: cloud } = cloudSchema.safeParse(message);
    const frame = cloud && localization.frames.onMap(cloud.header.frame_id, null);
    if (!cloud || !frame) return null;
    const place = floorProjection(frame);
    const stride = Math.ceil(cloud.particles.length / MOST_PARTICLES);
    return cloud.particles.flatMap((particle, index) => {
      const at = index % stride === 0 && particleSchema.safeParse(particle).data?.pose.position;
      return at ? place(at.x, at.y) : [];
    });
  }

  const wholeGrid = (topic: string): Layer<Grid> =>
    createLayer(
      context,
      {
        topic,
        type: GRID_TYPE,
        delivery: 'grid',
        throttleMs: WHOLE_GRID_GAP_MS,
        isPublished: () => hasPublisher(discovery, topic),
      },
      (message) => {
        const grid = readGrid(message, mapFrame);
        return grid?.origin.frame === mapFrame ? grid : null;
      },
    );

  return {
    localCostmap: createLayer(context, LOCAL_COSTMAP, readCostmap),
    globalCostmap: wholeGrid('/global_costmap/costmap'),
    keepOut: wholeGrid('/keepout_filter_mask'),
    particles: createLayer(context, PARTICLES, readParticles),
  };
}
