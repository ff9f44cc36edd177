/* What happens to a run. These are stored as JSON, so a released shape never changes. */
import type { Pose2D } from '../base/geometry/pose';
import type { FailureCode } from '../robot/outcome';

/** How one try at a step ended. `reply` is the robot's own answer, as JSON text. */
export type AttemptOutcome =
  | { kind: 'succeeded'; message: string; reply?: string; photoId?: string }
  | { kind: 'failed'; code: FailureCode; message: string; reply?: string }
  /** By someone other than this run. */
  | { kind: 'canceled' }
  | { kind: 'replaced' }
  | { kind: 'notSent'; message: string }
  | { kind: 'unknown'; message: string; sawOtherGoal?: true };

/** Why a pause was asked for. `stick` and `goal` mean that the operator took the robot over. */
export type PauseRequest = 'operator' | 'stick' | 'goal' | 'storage' | 'robotClosed';

/** What to do about a robot that has left its waypoint during a pause. */
export type ReturnChoice = 'return' | 'stay';

/** What to do about a command whose outcome is unknown. Skipping it is the third way. */
export type DoubtChoice = 'retry' | 'markDone';

export type RunFact =
  | { type: 'started'; pose: Pose2D | null }
  | { type: 'goalIdentified'; serial: number; goalId: string }
  | { type: 'attemptEnded'; serial: number; outcome: AttemptOutcome; pose: Pose2D | null }
  | { type: 'timedOut'; serial: number; pose: Pose2D | null }
  | { type: 'paused'; reason: PauseRequest }
  | { type: 'resumed'; offWaypoint: ReturnChoice | null }
  | { type: 'skipped' }
  | { type: 'doubtSettled'; choice: DoubtChoice }
  | { type: 'carryOnSet'; isOn: boolean }
  | { type: 'linkLost'; pose: Pose2D | null }
  | { type: 'linkRestored' }
  | { type: 'leftScreen' }
  | { type: 'returnedToScreen' }
  /** The app found this run unfinished when it opened. */
  | { type: 'restarted' }
  | { type: 'aborted'; by: 'abort' | 'stop' };

export type RunEvent = RunFact & { at: number };
