/* What explains a robot that is stuck: its own warnings. */
import { z } from 'zod';

import { hasBegun, isUnderWay } from './isUnderWay';
import { listenTo } from './listening';
import type { FramedLocalization } from './localization/localization';
import type { Motion, NavGoal } from './motion/motion';
import type { PartContext } from './partContext';
import { createLive, type Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import { stampSchema, stampToMs } from '../ros/geometry';

export interface Trouble {
  /** The robot's last warnings and errors during its latest goal, each once, the oldest first. */
  warnings: Live<readonly string[]>;
}

interface TroubleParts {
  localization: FramedLocalization;
  motion: Motion;
}

const LOG = { topic: '/rosout', type: 'rcl_interfaces/msg/Log', delivery: 'stream' } as const;
const WARN_LEVEL = 30;
const WARNINGS_KEPT = 5;
const LONGEST_WARNING = 300;
/** Warnings of the bridge itself, and what Nav2 logs for every failure whatever its cause. */
const BESIDE_THE_POINT = /^(rosbridge|rosapi)|Aborting handle|: Goal failed$/;
/** A throttle loses lines, so only a robot that logs more than this in a second gets one. */
const FLOOD = { lines: 50, throttleMs: 200 };
/** The lines that explain a goal's end come on another socket than its result. */
const LAST_WORDS_MS = 2000;

const logSchema = z.object({
  stamp: stampSchema.prefault({}).transform(stampToMs),
  level: z.number(),
  name: z.string(),
  msg: z.string(),
});

export function createTrouble(
  context: PartContext,
  { localization, motion: { goal } }: TroubleParts,
): Trouble {
  const { profile, clock, closed } = context;
  const warnings = createLive<readonly string[]>([]);
  // Robots in one ROS domain share the topic, and a logger's name begins with its namespace.
  const prefix = profile.namespace && `${profile.namespace.slice(1).replaceAll('/', '.')}.`;
  let stopListening: Unsubscribe | undefined;
  let second = { atMs: 0, lines: 0 };
  /** On the robot's clock. A new subscriber is sent the lines of the last ten seconds too. */
  let goalBeganAtStampMs = 0;
  let listenUntilMs = Infinity;

  function throttleIfFlooded(): void {
    if (clock.uptimeMs() - second.atMs > 1000) second = { atMs: clock.uptimeMs(), lines: 0 };
    if (++second.lines !== FLOOD.lines) return;
    stopListening?.();
    stopListening = listenTo(context, { ...LOG, throttleMs: FLOOD.throttleMs }, hear);
  }

  function hear(message: unknown): void {
    throttleIfFlooded();
    const { data: line } = logSchema.safeParse(message);
    if (!line || line.level < WARN_LEVEL || !line.name.startsWith(prefix)) return;
    if ((line.stamp ?? Infinity) < goalBeganAtStampMs || clock.uptimeMs() > listenUntilMs) return;
    const text = `${line.name.slice(prefix.length)}: ${line.msg.trim()}`.slice(0, LONGEST_WARNING);
    if (BESIDE_THE_POINT.test(text)) return;
    // A warning that recurs with other figures would push out all the rest.
    const gist = (words: string): string => words.replace(/-?[\d.]+/g, '');
    const others = warnings.getState().filter((other) => gist(other) !== gist(text));
    warnings.set([...others, text].slice(-WARNINGS_KEPT));
  }

  function follow(next: NavGoal | null, before: NavGoal | null): void {
    if (isUnderWay(before) && !isUnderWay(next)) listenUntilMs = clock.uptimeMs() + LAST_WORDS_MS;
    if (!hasBegun(next, before)) return;
    warnings.set([]);
    goalBeganAtStampMs = localization.latestStampMs() ?? 0;
    listenUntilMs = Infinity;
    stopListening ??= listenTo(context, LOG, hear);
  }

  // After a restart, a goal is under way from the start.
  follow(goal.getState(), null);
  closed.addEventListener('abort', goal.subscribe(follow));
  return { warnings };
}
