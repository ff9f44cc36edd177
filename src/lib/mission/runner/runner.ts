import type { Point } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { AbortCause, DoubtChoice, ResumeChoice } from '../events';
import type { RunRequest } from '../plan';
import type { StepActivity } from '../progress/activity';
import type { StepTimes } from '../progress/stepTimes';
import type { ResumeQuestion } from '../rules/place';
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
  /** Where the robot has been seen to drive in this lap. */
  trail: Live<readonly Point[]>;
  /** The battery's level as the rules take it: null until several readings have come. */
  chargePercent: Live<number | null>;
  /** The time by the run's own clock, to compare with the times in its state. */
  now(): number;
  start(request: RunRequest): Promise<StartResult>;
  pause(): void;
  /** What has to be settled before the run can go on. */
  resumeQuestion(): ResumeQuestion | null;
  /** While there is a question, it takes one of that question's answers to resume. */
  resume(choice?: ResumeChoice): void;
  /** Takes the step that `aloneStep` gives. */
  goOnAlone(): void;
  /** These two leave a paused run paused. */
  skip(): void;
  settleDoubt(choice: DoubtChoice): void;
  setCarryOn(isOn: boolean): void;
  /** By the operator, unless another cause is given. */
  abort(cause?: AbortCause): void;
  /** Resolves once an unfinished run has been read back, and what has happened has been written. */
  stored(): Promise<unknown>;
  /** Cancels what the run has going and leaves it paused. Call it before closing the robot. */
  close(): Promise<void>;
}
