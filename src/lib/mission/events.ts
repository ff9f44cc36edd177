/* What happens to a run. */
import type { Observation } from './observation';
import type { Point } from '../base/geometry/pose';
import type { Consent } from '../model/consent';
import type { PauseReason, ReasonCode } from '../model/run';

/** How one try at a step ended. `reply` is the robot's own answer, as JSON text. */
export type AttemptOutcome =
  | { kind: 'succeeded'; message: string; reply?: string; photoId?: string }
  | { kind: 'failed'; code: ReasonCode; message: string; errorCode?: number; reply?: string }
  /** Through no fault of the step, so the run pauses and the step stays to be done. */
  | { kind: 'held'; reason: PauseReason; message: string }
  /** By someone other than this run. */
  | { kind: 'canceled' }
  | { kind: 'replaced' }
  | { kind: 'notSent'; message: string }
  | { kind: 'unknown'; message: string; sawOtherGoal?: true };

/** For a robot that has left its waypoint: drive back there, or go on from where it stands. */
export type ResumeChoice = 'return' | 'stay';

/** What to do about a command whose outcome is unknown. Skipping it is the third way. */
export type DoubtChoice = 'retry' | 'markDone';

export type AbortCause =
  'abortedByOperator' | 'stop' | 'remoteStop' | 'nobodyToAsk' | 'killed' | 'signal' | 'endLost';

/** What a paused run does by itself. `giveUp` fails where it stands, and `expire` aborts there. */
export type OwnMove = 'resume' | 'goHome' | 'giveUp' | 'expire';

export type RunFact =
  /** `deleted` names what a redo leaves out. */
  | { type: 'started'; deleted: readonly string[] }
  | { type: 'attemptEnded'; serial: number; outcome: AttemptOutcome }
  | { type: 'timedOut'; serial: number }
  /** For `stick` and `goal`, a person has taken the robot over. */
  | { type: 'paused'; reason: PauseReason }
  | { type: 'resumed'; choice: ResumeChoice | null; consent: Consent | null }
  | { type: 'movedByItself'; move: OwnMove }
  /** Its schedule has been switched off. */
  | { type: 'consentWithdrawn' }
  | { type: 'powerChanged' }
  /** Another client's goal has begun. */
  | { type: 'otherDriverSeen' }
  | { type: 'skipped' }
  | { type: 'doubtSettled'; choice: DoubtChoice }
  | { type: 'carryOnSet'; isOn: boolean }
  /** The link or the screen may have gone or come back. `place` is where the robot was last seen. */
  | { type: 'watchChanged'; place: Point | null }
  /** The app found this run unfinished when it opened. */
  | { type: 'restarted'; closedAt: number }
  /** `endedAt` is given where it really ended earlier, with the app. `ageMs` is for a Stop heard late. */
  | { type: 'aborted'; cause: AbortCause; endedAt?: number; ageMs?: number; detail?: string };

/** `at` is by the run's own clock, which never jumps. */
export interface Moment {
  at: number;
  seen: Observation;
}

export type RunEvent = RunFact & Moment;
