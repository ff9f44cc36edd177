import type { z } from 'zod';

import type { PendingMotion } from './pendingMotion';
import type { Pose2D } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Payload } from '../../model/payload';
import type { navigationFeedbackSchema } from '../../ros/navigation';
import type { Velocity, VelocityKind } from '../../ros/velocity';
import type { Outcome } from '../outcome';

/** One touch of the stick. It is dead after release, Stop, link loss or leaving the foreground. */
export interface StickTouch {
  /**
   * Deflection from -1 to 1, with the dead zone already taken out: forward, turning left, and
   * sliding left, which only a holonomic robot is sent.
   * Call it on each move and every 100 ms while held; 500 ms without a report zeroes the robot.
   */
  report(forward: number, turn: number, slide?: number): void;
  release(): void;
}

/** The finger is down and its touch is dead, or the wheels do not follow a push, or a release. */
export type StickFault = 'interrupted' | 'notMoving' | 'stillMoving';

/** Through Nav2's velocity smoother and collision monitor, or straight to the base. */
export type StickRoute = 'smoother' | 'direct';

export type GoalProgress = z.output<typeof navigationFeedbackSchema>;
export type GoalState =
  | 'sending'
  | 'navigating'
  | 'canceling'
  | 'succeeded'
  | 'aborted'
  | 'canceled'
  | 'replaced'
  | 'rejected'
  | 'unknown';

export interface NavGoal extends GoalProgress {
  /** `external` is a goal on any action that moves the base, which this app did not send. */
  owner: 'operator' | 'mission' | 'external';
  /** Null for an external goal, and for one sent by an action step. */
  pose: Pose2D | null;
  label: string;
  state: GoalState;
  /** Why it ended, or why it has not begun. */
  message: string;
  /** How far from the goal the robot settled after a success, where live TF shows that. */
  missM: number | null;
}

export interface GoalRequest {
  owner: 'operator' | 'mission';
  pose: Pose2D;
  label: string;
  /** Aborting cancels the goal on the robot, now or once the link is back. */
  signal?: AbortSignal;
  /** At most 5 times a second. */
  onProgress?(progress: GoalProgress): void;
}

/** A mission's service call, publish or action goal. The profile's namespace is applied. */
export interface Command {
  target: string;
  type: string;
  payload: Payload;
  timeoutSec: number;
  signal?: AbortSignal;
  /** An action that stays pending through an outage, as a goal does. */
  outlastsOutage?: boolean;
}

/**
 * - `pending`: it waits for the link. After ten minutes it is `expired`, and waits for the user.
 * - `stopped`, or `sent` where nothing on this robot could confirm it, shows briefly.
 */
export type StopState =
  'idle' | 'pending' | 'expired' | 'stopping' | 'unconfirmed' | 'stopped' | 'sent';

/** Why a Stop is `unconfirmed`. */
export type StopDoubt = 'noAnswer' | 'goalRunning' | 'stillMoving';

/** What takes the robot away from a run. */
export type Takeover = 'stop' | 'stick' | 'goal';

export type TakenBy = 'us' | 'anotherConsole';

/**
 * `ageMs` is how long ago it happened. It is 0 but for another console's Stop that is heard late,
 * which comes once, and bears only on what was begun or armed more than `ageMs` ago. `isEarlier`
 * says that it was pressed before this listener began to listen.
 */
export type TakeoverListener = (
  takeover: Takeover,
  by: TakenBy,
  ageMs: number,
  isEarlier: boolean,
) => void;

/** `unknown`: the wheels turn, or may just after a goal, and nothing in sight commands them. */
export type Mover = 'nobody' | 'stick' | 'ownGoal' | 'externalGoal' | 'unknown';

/** The one owner of motion: whatever can move the robot goes through it. No promise rejects. */
export interface Motion {
  mover: Live<Mover>;
  /** What is being commanded by hand. */
  velocity: Live<Velocity>;
  /** As the profile or the robot names it, and else the guess. */
  velocityKind: Live<VelocityKind>;
  stickFault: Live<StickFault | null>;
  /** Null where the robot has no active smoother, so that there is only the direct way. */
  stickRoute: Live<StickRoute | null>;
  /** True from losing the link while moving until it is back and the zeros are out. */
  mayStillBeMoving: Live<boolean>;
  /** True while a goal runs on, or may, 2 s after its cancel was sent. */
  isCancelUnconfirmed: Live<boolean>;
  /** The goal under way, whoever sent it, or else the one that ended last. */
  goal: Live<NavGoal | null>;
  stopState: Live<StopState>;
  stopDoubt: Live<StopDoubt | null>;
  /** Store it at each change, and give it to the next connection to this address. */
  pending: Live<PendingMotion | null>;

  grabStick(): StickTouch;
  /** In place of Twist, until the robot names its type. */
  guessVelocityKind(kind: VelocityKind): void;
  /** Holds for this connection. It starts as the profile says. */
  setStickRoute(route: StickRoute): void;
  /** Replaces our earlier goal. It stays pending through an outage, then reports what it finds. */
  navigate(request: GoalRequest): Promise<Outcome>;
  /** Picks up a goal sent before the app restarted, and sends nothing. Waits for the link. */
  rejoinGoal(request: GoalRequest): Promise<Outcome>;
  /**
   * For what the operator sends as actions: it takes the robot over, as a goal by hand does. Resolves
   * once another console's run has had the time to cancel its goal, which could take ours with it.
   */
  takeOverByHand(): Promise<void>;
  /** Cancels the goal in `goal`, an external one too. */
  cancelGoal(): void;
  /** For when the runner on the robot drives: no goal that we lost sight of can be what is live. */
  disownOrphans(): void;
  /** Forgets an ended goal. */
  dismissGoal(): void;
  /** These three end `unknown` on link loss, and `failed` at their timeout. */
  callService(command: Command): Promise<Outcome>;
  publish(command: Command): Promise<Outcome>;
  sendAction(command: Command): Promise<Outcome>;
  /** Takes charge of an action sent before the app restarted, so that it can be canceled. */
  reclaimAction(command: Pick<Command, 'target' | 'type' | 'signal'>): void;
  /** Also sends an `expired` Stop. */
  stop(): void;
  /** Gives up a Stop that is `pending` or `expired`, and the cancels that waited with it. */
  dropStop(): void;
  /** Runs at once: after the zeros and cancels have gone out, and before any outcome settles. */
  onTakeover(listener: TakeoverListener): Unsubscribe;
}
