import { z } from 'zod';

import type { MapFeed } from './mapFeed';
import { callMapSaver } from './mapSaver';
import { createLive } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { isSameGrid } from '../../map/cells';
import type { Grid } from '../../map/grid';
import { inNamespace } from '../../model/profile';
import { headerSchema, poseFromRos, rosPoseSchema } from '../../ros/geometry';
import { type Discovery, hasPublisher } from '../discovery/discovery';
import { listenTo, whileConnected } from '../listening';
import type { PartContext } from '../partContext';

const REDRAW_GAP_MS = 500;

const occupancyGridSchema = z
  .object({
    header: headerSchema,
    info: z.object({
      resolution: z.number().min(1e-4).max(1e3),
      width: z.number().int().positive(),
      height: z.number().int().positive(),
      origin: rosPoseSchema.prefault({ position: {} }),
    }),
    data: z.instanceof(Int8Array),
  })
  .refine(({ info, data }) => data.length === info.width * info.height);

export function readGrid(message: unknown, mapFrame: string): Grid | null {
  const parsed = occupancyGridSchema.safeParse(message).data;
  if (!parsed) return null;
  const { width, height, resolution, origin } = parsed.info;
  return {
    width,
    height,
    // ROS holds it as a 32-bit float, so 0.05 arrives as 0.05000000074505806.
    resolution: Number(resolution.toPrecision(7)),
    origin: poseFromRos(origin, parsed.header.frame_id || mapFrame),
    cells: parsed.data,
  };
}

export function createMapFeed(
  context: PartContext,
  discovery: Pick<Discovery, 'publishersOf'>,
): MapFeed {
  const { profile, link, clock, closed } = context;
  const topic = inNamespace(profile, profile.mapTopic);
  const grid = createLive<Grid | null>(null);
  const fault = createLive<string | null>(null);
  const isConfirmed = createLive(false);
  const isAsked = createLive(false);
  let newest: Grid | null = null;
  let cancelGap: Unsubscribe | null = null;

  const showNewest = (): void => {
    cancelGap = null;
    const shown = grid.getState();
    const next = newest;
    newest = null;
    if (!next) return;
    if (!shown || !isSameGrid(shown, next)) {
      cancelGap = clock.after(REDRAW_GAP_MS, showNewest);
      grid.set(next);
    }
    isConfirmed.set(true);
  };

  const onMessage = (message: unknown): void => {
    const arrived = readGrid(message, profile.mapFrame);
    fault.set(arrived ? null : "The map's size, resolution or origin is not valid.");
    newest = arrived ?? newest;
    if (!cancelGap) showNewest();
  };

  const type = 'nav_msgs/msg/OccupancyGrid';
  const isPublished = (): Promise<boolean | null> => hasPublisher(discovery, profile.mapTopic);
  const onAsked = (): void => isAsked.set(true);
  listenTo(
    context,
    { topic, type, delivery: 'grid', throttleMs: REDRAW_GAP_MS, isPublished, onAsked },
    onMessage,
  );
  link.on(`fault:${topic}`, fault.set);
  whileConnected(context, () => () => {
    newest = null;
    isConfirmed.set(false);
  });
  closed.addEventListener('abort', () => {
    cancelGap?.();
    link.off(`fault:${topic}`, fault.set);
  });
  return {
    grid,
    isConfirmed,
    isAsked,
    fault,
    saveOnRobot: (saver, fileName) => callMapSaver(context, saver, fileName),
  };
}
