import { EventEmitter } from 'eventemitter3';

import type { Timers } from './timers';
import type { Pose2D } from '../base/geometry/pose';

interface Entries {
  /** From clients, on /cmd_vel or on one of the topics that lead to it. */
  velocities: { topic: string; linear: number; angular: number };
  /** Those of clients, rejected ones too. `pose` is set for navigation goals. */
  goals: { action: string; args: unknown; pose: Pose2D | null };
  /** Goals that move nothing, such as the planner's. */
  questions: { action: string; args: unknown; pose: Pose2D | null };
  goalEnds: { action: string; status: number };
  cancels: { action: string };
  /** Calls to the robot's own services: not rosapi's, and not cancels. */
  calls: { service: string; args: unknown };
  /** Publishes on the robot's topics, other than velocities and initial poses. */
  publishes: { topic: string; msg: unknown };
  initialPoses: { pose: Pose2D };
  /** Pictures that left for a client. */
  frames: { madeAtMs: number; pose: Pose2D; bytes: Uint8Array };
  /** What the map savers wrote on the robot. */
  files: { path: string; bytes: Uint8Array };
  destroyedSubscriptions: { topic: string };
  /** What a real bridge drops with a line on its console and none to the client. */
  ignored: { reason: string };
}

/** What reached the robot, oldest first, timed by the clock's uptime. */
export type Log = { [Kind in keyof Entries]: (Entries[Kind] & { atMs: number })[] };

const MOST_ENTRIES = 4000;
const MOST_FRAMES = 200;

export class Recorder {
  readonly log: Log = {
    velocities: [],
    goals: [],
    questions: [],
    goalEnds: [],
    cancels: [],
    calls: [],
    publishes: [],
    initialPoses: [],
    frames: [],
    files: [],
    destroyedSubscriptions: [],
    ignored: [],
  };
  private readonly events = new EventEmitter<keyof Entries>();

  constructor(private readonly timers: Timers) {}

  add<Kind extends keyof Entries>(kind: Kind, entry: Entries[Kind]): void {
    const entries: Log[Kind][number][] = this.log[kind];
    const most = kind === 'frames' ? MOST_FRAMES : MOST_ENTRIES;
    if (entries.length >= most) entries.splice(0, most / 2);
    entries.push({ ...entry, atMs: this.timers.nowMs } as Log[Kind][number]);
    this.events.emit(kind, entry);
  }

  on<Kind extends keyof Entries>(kind: Kind, listener: (entry: Entries[Kind]) => void): void {
    this.events.on(kind, listener);
  }
}
