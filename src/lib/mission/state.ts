import type { PauseRequest } from './events';
import { type RunPlan, stepsInScope } from './plan';
import type { Point, Pose2D, PoseOffset } from '../base/geometry/pose';

export type RunStatus = 'running' | 'paused' | 'succeeded' | 'failed' | 'aborted';
export type StepState = 'pending' | 'active' | 'succeeded' | 'failed' | 'skipped';

export interface StepResult {
  /** A step that fails and is set to skip is `skipped`, with its failure as the message. */
  state: StepState;
  startedAt: number | null;
  endedAt: number | null;
  /** The time of its ended attempts, without the pauses between them. */
  durationMs: number;
  /** Counts from 1, and grows with each retry. */
  attemptNumber: number;
  message: string;
  /** The robot's own answer, as JSON text. */
  reply: string | null;
  /** How far from a waypoint's target the robot ended. */
  offset: PoseOffset | null;
  photoId: string | null;
  /** The run was aborted during this step, which says nothing about the step itself. */
  isCutShort: boolean;
}

export type PauseReason =
  | PauseRequest
  | 'linkLost'
  | 'leftScreen'
  | 'restarted'
  | 'notSent'
  | 'outcomeUnknown'
  | 'goalCanceled'
  | 'goalReplaced'
  | 'goalsRejected'
  | 'returnFailed';

/** One try at a step, from the moment that it may be sent. */
export interface Attempt {
  /** Unique in its run, so that a late answer to an earlier attempt is told apart. */
  serial: number;
  index: number;
  /** A drive back to a waypoint that had been reached. It leaves that step's result alone. */
  isReturn: boolean;
  startedAt: number;
  from: Point | null;
  goalId: string | null;
  /** Nobody was watching for a part of it, so its end may have been seen late. */
  sawOutage: boolean;
}

export interface EndedAttempt extends Attempt {
  lap: number;
  attemptNumber: number;
  endedAt: number;
  ending: 'succeeded' | 'failed' | 'interrupted';
  message: string;
  /** It did the whole step in one go, so its time says how long that step takes. */
  isTypical: boolean;
  /** It was sent, and nothing shows that it has ended. */
  isUnaccountedFor?: true;
}

/** One entry for each step of the mission: null for a step that this lap leaves out. */
export type LapResults = readonly (StepResult | null)[];

/** Over all laps. */
export interface RunTotals {
  waypointsReached: number;
  waypointsMissed: number;
  /** Steps other than waypoints that failed or were skipped on their own. */
  stepsNotDone: number;
}

/** It holds two laps at most, so its size does not grow with a loop. */
export interface RunState {
  status: RunStatus;
  pause: { reason: PauseReason; at: number; detail: string } | null;
  endedAt: number | null;
  /** Why a run failed or was aborted. */
  endMessage: string;
  lastEventAt: number;
  lap: number;
  lapStartedAt: number;
  /** The step that runs now or next. It is the step count once all are done. */
  index: number;
  results: LapResults;
  previousLap: LapResults | null;
  totals: RunTotals;
  attempt: Attempt | null;
  lastAttempt: EndedAttempt | null;
  /** What the present try has used of its timeout. Paused time is left out. */
  spentMs: number;
  /** The present step may or may not have been carried out, and the operator must choose. */
  isInDoubt: boolean;
  /** Whether a photo taken now counts as the waypoint's. `returning`: it must drive back first. */
  place: 'atWaypoint' | 'away' | 'returning';
  /** Where the run itself last left the robot. */
  restPose: Pose2D | null;
  wasTakenOver: boolean;
  rejectedGoalsInARow: number;
  carriesOn: boolean;
  isLinkUp: boolean;
  isOnScreen: boolean;
  /** When the link or the screen last came back. */
  watchedSince: number;
  /** The latest places where the link was lost. */
  outagePoints: readonly Point[];
}

export interface Run {
  plan: RunPlan;
  state: RunState;
}

export const PENDING: StepResult = {
  state: 'pending',
  startedAt: null,
  endedAt: null,
  durationMs: 0,
  attemptNumber: 1,
  message: '',
  reply: null,
  offset: null,
  photoId: null,
  isCutShort: false,
};

export function isUnfinished(status: RunStatus): boolean {
  return status === 'running' || status === 'paused';
}

/** The state before the first event. */
export function initialState(plan: RunPlan): RunState {
  const inScope = stepsInScope(plan);
  return {
    status: 'running',
    pause: null,
    endedAt: null,
    endMessage: '',
    lastEventAt: plan.startedAt,
    lap: 1,
    lapStartedAt: plan.startedAt,
    index: inScope.indexOf(true),
    results: inScope.map((isIn) => (isIn ? PENDING : null)),
    previousLap: null,
    totals: { waypointsReached: 0, waypointsMissed: 0, stepsNotDone: 0 },
    attempt: null,
    lastAttempt: null,
    spentMs: 0,
    isInDoubt: false,
    place: 'away',
    restPose: null,
    wasTakenOver: false,
    rejectedGoalsInARow: 0,
    carriesOn: plan.mission.carryOnAfterLinkLoss,
    isLinkUp: true,
    isOnScreen: true,
    watchedSince: plan.startedAt,
    outagePoints: [],
  };
}
