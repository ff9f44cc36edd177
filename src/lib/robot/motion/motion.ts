import type { Pose2D } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Payload } from '../../model/payload';
import type { Velocity } from '../../ros/velocity';
import type { Outcome } from '../outcome';

/** One touch of the stick. It is dead after release, Stop, link loss or leaving the foreground. */
export interface StickGrip {
  /**
   * Deflection from -1 to 1, with the dead zone already taken out: forward, and turning left.
   * Call it on each move and every 100 ms while held; 500 ms without a report zeroes the robot.
   */
  report(forward: number, turn: number): void;
  release(): void;
}

export interface GoalProgress {
  /** Null until Nav2 has a plan. Nav2's own figure, which jumps on a replan. */
  distanceRemainingM: number | null;
  recoveries: number;
}

export type GoalState =
  | 'sending'
  | 'navigating'
  | 'canceling'
  | 'succeeded'
  | 'aborted'
  | 'canceled'
  | 'rejected'
  | 'unknown';

export interface NavGoal {
  /** `found` is a goal seen running that this app did not send, or cannot match. */
  owner: 'operator' | 'mission' | 'found';
  /** Null for a found goal, and for one sent by an action step. */
  pose: Pose2D | null;
  label: string;
  state: GoalState;
  distanceRemainingM: number | null;
  /** Why it ended, in words. */
  message: string;
}

export interface GoalRequest {
  owner: 'operator' | 'mission';
  pose: Pose2D;
  label: string;
  /** Aborting cancels the goal on the robot, now or once the link is back. */
  signal?: AbortSignal;
  /** At most 5 times a second. */
  onProgress?(progress: GoalProgress): void;
  /** The robot's id for the goal, once known. Store it for `rejoinGoal`. */
  onIdentified?(goalId: string): void;
}

/** A mission's service call, publish or action goal. The profile's namespace is applied. */
export interface Command {
  target: string;
  type: string;
  payload: Payload;
  timeoutSec: number;
  signal?: AbortSignal;
}

/** `owed`: pressed offline, and sent when the link returns. `stopped` shows briefly. */
export type StopState = 'idle' | 'stopping' | 'unconfirmed' | 'owed' | 'stopped';

/** What could not be delivered before a robot was closed. */
export interface Debts {
  hasStop: boolean;
  hasZeros: boolean;
  cancels: readonly { action: string; type: string; goalId: string }[];
}

/** What the operator did that takes the robot away from a run. */
export type Takeover = 'stop' | 'stick' | 'goal';

/** The one owner of motion: whatever can move the robot goes through it. No promise rejects. */
export interface Motion {
  /** What is being commanded by hand. */
  velocity: Live<Velocity>;
  /** True from losing the link while moving until it is back and the zeros are out. */
  mayStillBeMoving: Live<boolean>;
  /** True while a goal of ours runs on, or may, 2 s after its cancel was sent. */
  isCancelUnconfirmed: Live<boolean>;
  /** The latest goal, kept after it ends. */
  goal: Live<NavGoal | null>;
  stopState: Live<StopState>;

  grabStick(): StickGrip;
  /** Replaces our earlier goal. It stays pending through an outage, then reports what it finds. */
  navigate(request: GoalRequest): Promise<Outcome>;
  /** Picks up a goal sent before the app restarted, and sends nothing. Waits for the link. */
  rejoinGoal(goalId: string | null, request: GoalRequest): Promise<Outcome>;
  /** Cancels the goal in `goal`, a found one too. */
  cancelGoal(): void;
  /** Forgets an ended goal. */
  dismissGoal(): void;
  /** These three end `unknown` on link loss, and `failed` at their timeout. */
  callService(command: Command): Promise<Outcome>;
  publish(command: Command): Promise<Outcome>;
  sendAction(command: Command): Promise<Outcome>;
  /** Takes charge of an action sent before the app restarted, so that it can be canceled. */
  reclaimAction(command: Pick<Command, 'target' | 'type' | 'signal'>): void;
  stop(): void;
  /** Runs at once: after the zeros and cancels have gone out, and before any outcome settles. */
  onTakeover(listener: (takeover: Takeover) => void): Unsubscribe;
}
