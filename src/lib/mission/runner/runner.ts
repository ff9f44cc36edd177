import type { Point } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { PhotoWaypoint } from '../../model/photo';
import type { DoubtChoice, ReturnChoice } from '../events';
import type { RunRequest } from '../plan';
import type { StepActivity } from '../progress/activity';
import type { StepTimes } from '../progress/stepTimes';
import type { Run } from '../state';

export interface LiveRun extends Run {
  /** From earlier runs of the mission. */
  earlierTimes: StepTimes;
  /** The same, with what this run has measured so far. */
  times: StepTimes;
}

export interface ShownRun {
  run: LiveRun | null;
  activity: StepActivity | null;
}

export type StartResult = { kind: 'started'; runId: string } | { kind: 'refused'; message: string };

/** Runs one robot's missions, one at a time. When created, it picks up an unfinished run, paused. */
export interface Runner {
  /** The latest run, kept after it ends. */
  run: Live<LiveRun | null>;
  activity: Live<StepActivity | null>;
  /** Those two as of one moment, for drawing. It can be a few frames behind. */
  shown: Live<ShownRun>;
  /** Where the robot has been seen to drive in this lap: a line for each unbroken stretch. */
  trail: Live<readonly (readonly Point[])[]>;
  start(request: RunRequest): Promise<StartResult>;
  pause(): void;
  /** The waypoint that the robot has been driven off. Ask what to do about it before `resume`. */
  waypointLeft(): PhotoWaypoint | null;
  /** Off its waypoint and without a choice, the run goes on from where the robot stands. */
  resume(choice?: ReturnChoice): void;
  /** These two leave a paused run paused. */
  skip(): void;
  settleDoubt(choice: DoubtChoice): void;
  setCarryOn(isOn: boolean): void;
  abort(): void;
  /** Cancels what the run has going and leaves it paused. Call it before closing the robot. */
  close(): Promise<void>;
}
