import type { Action } from './actionClient';
import type { Goal } from './goalMachine';
import type { GoalProgress, GoalRequest, NavGoal } from './motion';
import type { Unsubscribe } from '../../base/time/clock';
import type { SentGoal } from '../../link/robotLink';
import type { Outcome } from '../outcome';

export type GoalFacts = Pick<NavGoal, 'owner' | 'pose' | 'label'> &
  Pick<GoalRequest, 'signal' | 'onProgress'>;

/** A goal's state, with its socket and whoever waits for it. Only its slot changes it. */
export interface TrackedGoal {
  readonly action: Action;
  readonly outcome: Promise<Outcome>;
  readonly tellOutcome: (outcome: Outcome) => void;
  readonly cleanUps: Unsubscribe[];
  /** Wall time, since it outlives a restart. */
  readonly askedAt: number;
  facts: GoalFacts;
  state: Goal;
  /** Whether a listed goal counts as this one. For ours, that is any that was not there before it. */
  covers(id: string): boolean;
  sent?: SentGoal;
  /** Parsed only at each tick, as it can come a hundred times a second. */
  unreadFeedback?: { values: unknown; via: 'socket' | 'topic' };
  progress?: GoalProgress;
  /** The cancel loop. It starts afresh when `aim`, the newest live goal, is another. */
  cancels?: { count: number; nextAtMs: number; aim?: string };
  /** The outer goal that this one is taken to be a part of, as a spin is of a navigation. */
  parent?: TrackedGoal;
}

export const isOwn = ({ facts }: TrackedGoal): boolean => facts.owner !== 'external';
