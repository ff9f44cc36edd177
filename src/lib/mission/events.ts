/* What happens to a run. */
import type { DockSign } from './homeLegs';
import type { Pose2D } from '../base/geometry/pose';
import type { PauseReason, ReasonCode } from '../model/run';

/** How one try at a step ended. `reply` is the robot's own answer, as JSON text. */
export type AttemptOutcome =
  /** `wasSpared`: there was nothing to do. */
  | { kind: 'succeeded'; message: string; reply?: string; photoId?: string; wasSpared?: true }
  | { kind: 'failed'; code: ReasonCode; message: string; errorCode?: number; reply?: string }
  /** Through no fault of the step, so the run waits and the step stays to be done. */
  | { kind: 'held'; reason: PauseReason; message: string }
  /** By someone other than this run. */
  | { kind: 'canceled' }
  | { kind: 'replaced' }
  | { kind: 'notSent'; message: string }
  | { kind: 'unknown'; message: string; sawOtherGoal?: true };

/** Why a pause was asked for. `stick` and `goal` mean that the operator took the robot over. */
export type PauseRequest = 'operator' | 'stick' | 'goal' | 'storage' | 'robotClosed' | 'otherMap';

/** The answer to what Resume asks: drive back to the waypoint, or go on as things stand. */
export type ResumeChoice = 'return' | 'stay' | 'takeOver';

/** What to do about a command whose outcome is unknown. Skipping it is the third way. */
export type DoubtChoice = 'retry' | 'markDone';

export type AbortCause =
  'abortedByOperator' | 'stop' | 'remoteStop' | 'nobodyToAsk' | 'killed' | 'endLost';

export type RunFact =
  /** `deleted` names what a redo leaves out. */
  | { type: 'started'; pose: Pose2D | null; dock: DockSign; deleted: readonly string[] }
  | { type: 'attemptEnded'; serial: number; outcome: AttemptOutcome; pose: Pose2D | null }
  | { type: 'timedOut'; serial: number; pose: Pose2D | null }
  | { type: 'paused'; reason: PauseRequest }
  | { type: 'resumed'; choice: ResumeChoice | null; dock: DockSign }
  /** Nobody has resumed it, so it does what `aloneStep` says. */
  | { type: 'leftAlone'; hasLeftWaypoint: boolean; dock: DockSign }
  | { type: 'chargeRead'; percent: number }
  /** Another client's goal has begun. */
  | { type: 'otherDriverSeen' }
  | { type: 'skipped' }
  | { type: 'doubtSettled'; choice: DoubtChoice }
  | { type: 'carryOnSet'; isOn: boolean }
  | { type: 'linkLost'; pose: Pose2D | null }
  | { type: 'linkRestored' }
  | { type: 'leftScreen' }
  | { type: 'returnedToScreen' }
  /** The app found this run unfinished when it opened. */
  | { type: 'restarted'; closedAt: number }
  | { type: 'aborted'; cause: AbortCause };

/** `at` is by the run's own clock, which never jumps. */
export type RunEvent = RunFact & { at: number; robotWarnings?: readonly string[] };
