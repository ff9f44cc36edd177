/* What explains a robot that is stuck: its own warnings, and the obstacles that it believes in. */
import { z } from 'zod';

import { hasBegun } from './isUnderWay';
import { listenTo } from './listening';
import type { FramedLocalization } from './localization/localization';
import type { Motion } from './motion/motion';
import type { PartContext } from './robot';
import { createExpiring } from './sensors/expiring';
import type { Point } from '../base/geometry/pose';
import { floorProjection } from '../base/geometry/transform';
import { createLive, type Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import { inNamespace } from '../model/profile';
import { headerSchema, rosPoseSchema } from '../ros/geometry';

/** The cells of the local costmap, in the map frame. */
export interface Costmap {
  cellM: number;
  obstacles: readonly Point[];
  /** With its centre here, the robot would touch an obstacle. */
  tooNear: readonly Point[];
}

export interface Trouble {
  /** The robot's last warnings and errors since its latest goal began, each once, the oldest first. */
  warnings: Live<readonly string[]>;
  /** Null unless it is being watched and heard. */
  costmap: Live<Costmap | null>;
  watchCostmap(): Unsubscribe;
}

const LOG = { topic: '/rosout', type: 'rcl_interfaces/msg/Log', delivery: 'stream' } as const;
const WARN_LEVEL = 30;
const WARNINGS_KEPT = 5;
const LONGEST_WARNING = 300;
/** The bridge's own, and what Nav2 says of every failure whatever its cause. */
const BESIDE_THE_POINT = /^(rosbridge|rosapi)|Aborting handle|: Goal failed$/;
/** A throttle loses lines, so only a robot that logs more than this in a second gets one. */
const FLOOD = { lines: 50, throttleMs: 200 };

const COSTMAP_TOPIC = '/local_costmap/costmap';
const COSTMAP_PACE = { throttleMs: 900, mostBytesPerSec: 10_000 };
const COSTMAP_LIFETIME_MS = 15_000;
const COST = { lethal: 100, inscribed: 99 };

const logSchema = z.object({ level: z.number(), name: z.string(), msg: z.string() });

const costmapSchema = z.object({
  header: headerSchema,
  info: z.object({
    resolution: z.number().positive(),
    width: z.int().positive(),
    origin: rosPoseSchema,
  }),
  data: z.custom<unknown[]>(Array.isArray),
});

function followWarnings(context: PartContext, { goal }: Motion): Live<readonly string[]> {
  const { profile, clock, closed } = context;
  const warnings = createLive<readonly string[]>([]);
  // Robots in one ROS domain share the topic, and a logger's name begins with its namespace.
  const prefix = profile.namespace && `${profile.namespace.slice(1).replaceAll('/', '.')}.`;
  let stopListening: Unsubscribe | undefined;
  let second = { atMs: 0, lines: 0 };

  function hear(message: unknown): void {
    if (clock.uptimeMs() - second.atMs > 1000) second = { atMs: clock.uptimeMs(), lines: 0 };
    if (++second.lines === FLOOD.lines) {
      stopListening?.();
      stopListening = listenTo(context, { ...LOG, throttleMs: FLOOD.throttleMs }, hear);
    }
    const { data: line } = logSchema.safeParse(message);
    if (!line || line.level < WARN_LEVEL || !line.name.startsWith(prefix)) return;
    const text = `${line.name.slice(prefix.length)}: ${line.msg.trim()}`.slice(0, LONGEST_WARNING);
    if (BESIDE_THE_POINT.test(text)) return;
    // A warning that recurs with other figures would push out all the rest.
    const gist = (words: string): string => words.replace(/-?[\d.]+/g, '');
    const others = warnings.getState().filter((other) => gist(other) !== gist(text));
    warnings.set([...others, text].slice(-WARNINGS_KEPT));
  }

  const stopFollowing = goal.subscribe((next, before) => {
    if (!hasBegun(next, before)) return;
    warnings.set([]);
    stopListening ??= listenTo(context, LOG, hear);
  });
  closed.addEventListener('abort', stopFollowing);
  return warnings;
}

export function createTrouble(
  context: PartContext,
  { localization, motion }: { localization: FramedLocalization; motion: Motion },
): Trouble {
  const costmap = createExpiring<Costmap | null>(context, null);

  function hearCostmap(message: unknown): void {
    const { data: grid } = costmapSchema.safeParse(message);
    const frame = grid && localization.frames.onMap(grid.header.frame_id, null);
    if (!grid || !frame) return;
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
    costmap.set(
      { cellM, obstacles: cellsOf(COST.lethal), tooNear: cellsOf(COST.inscribed) },
      COSTMAP_LIFETIME_MS,
    );
  }

  return {
    warnings: followWarnings(context, motion),
    costmap: costmap.value,
    watchCostmap() {
      const topic = inNamespace(context.profile, COSTMAP_TOPIC);
      const type = 'nav_msgs/msg/OccupancyGrid';
      const stop = listenTo(
        context,
        { topic, type, delivery: 'bulk', ...COSTMAP_PACE },
        hearCostmap,
      );
      return () => {
        stop();
        costmap.clear();
      };
    },
  };
}
