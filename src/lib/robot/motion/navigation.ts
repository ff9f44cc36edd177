import { shallow } from 'zustand/vanilla/shallow';

import type { GoalProgress, GoalRequest, GoalState, NavGoal } from './motion';
import type { OwnGoals } from './ownGoals';
import { TrackedGoal } from './trackedGoal';
import { createLive } from '../../base/live';
import { GOAL_STATUS } from '../../ros/frames';
import { navigationFeedbackSchema } from '../../ros/navigation';
import type { Outcome } from '../outcome';
import type { PartContext } from '../robot';

/** On a bridge that answers nothing but results, a goal that is not refused counts as running. */
const TAKEN_AS_ACCEPTED_MS = 250;

export type GoalFacts = Pick<NavGoal, 'owner' | 'pose' | 'label'> &
  Pick<GoalRequest, 'onProgress' | 'onIdentified'>;

const FOUND: GoalFacts = { owner: 'external', pose: null, label: 'Goal already running' };

function ending(outcome: Outcome): { state: GoalState; message: string } {
  switch (outcome.kind) {
    case 'canceled':
      return { state: 'canceled', message: '' };
    case 'replaced':
      return { state: 'replaced', message: 'Another goal took its place' };
    case 'succeeded':
      return { state: 'succeeded', message: '' };
    case 'failed':
      return {
        state: outcome.code === 'rejected' ? 'rejected' : 'aborted',
        message: outcome.message,
      };
    default:
      return {
        state: outcome.kind === 'notSent' ? 'rejected' : 'unknown',
        message: outcome.message,
      };
  }
}

/** The navigation goal that the operator sees: our latest, or one found running on the robot. */
export class Navigation {
  readonly goal = createLive<NavGoal | null>(null);
  private shown: { tracked: TrackedGoal; facts: GoalFacts; progress: GoalProgress | null } | null =
    null;

  constructor(
    private readonly context: PartContext,
    private readonly own: OwnGoals,
  ) {
    own.navigator.board.on('change', () => this.lookForFoundGoal());
    own.on('change', () => this.lookForFoundGoal());
    context.closed.addEventListener('abort', () => this.forgetFound());
  }

  get isUnderWay(): boolean {
    const phase = this.shown?.tracked.phase;
    return phase === 'waiting' || phase === 'underWay';
  }

  show(tracked: TrackedGoal, facts: GoalFacts): void {
    const shown = { tracked, facts, progress: null as GoalProgress | null };
    const before = this.shown;
    let toldId: string | null = null;
    let readFeedback: unknown;
    this.shown = shown;
    if (before?.facts === FOUND) before.tracked.finish({ kind: 'replaced', by: 'us' });

    tracked.on('change', () => {
      const id = tracked.witness?.identity.firmId;
      if (id && id !== toldId) facts.onIdentified?.((toldId = id));
      if (this.shown === shown) this.refresh();
      this.lookForFoundGoal();
    });
    tracked.on('tick', () => {
      const feedback = tracked.witness?.feedback;
      if (feedback === readFeedback || tracked.phase !== 'underWay') return;
      readFeedback = feedback;
      shown.progress = navigationFeedbackSchema.safeParse(feedback).data ?? shown.progress;
      if (this.shown === shown) this.refresh();
      if (shown.progress) facts.onProgress?.(shown.progress);
    });
    this.refresh();
  }

  cancel(): void {
    this.shown?.tracked.cancelAfresh();
  }

  /** For Stop, which repeats this until the robot lists nothing. */
  cancelFound(): void {
    if (this.shown?.facts === FOUND) this.shown.tracked.cancel();
  }

  dismiss(): void {
    if (this.isUnderWay) return;
    this.forgetFound();
    this.shown = null;
    this.goal.set(null);
  }

  private forgetFound(): void {
    if (this.shown?.facts !== FOUND) return;
    const { tracked } = this.shown;
    this.shown = null;
    tracked.finish({ kind: 'canceled' });
  }

  private lookForFoundGoal(): void {
    const { navigator, running } = this.own;
    if (this.isUnderWay || navigator.board.isCatchingUp || this.context.closed.aborted) return;
    const ownIds = running.flatMap((goal) => (goal.phase === 'underWay' ? goal.liveIds : []));
    const id = navigator.board.liveIds.filter((liveId) => !ownIds.includes(liveId)).at(-1);
    // A goal of ours that has just come back into view will claim its id in a moment.
    if (id === undefined || id === this.shown?.tracked.witness?.identity.id) return;
    const found = new TrackedGoal(this.context, navigator);
    found.adopt(id);
    this.show(found, FOUND);
  }

  private refresh(): void {
    if (!this.shown) return;
    const { tracked, facts, progress } = this.shown;
    const { owner, pose, label } = facts;
    const { latestOutcome } = tracked;
    const state =
      this.isUnderWay || !latestOutcome
        ? {
            state: this.stateUnderWay(tracked),
            message: '',
            distanceRemainingM: progress?.distanceRemainingM ?? null,
          }
        : { ...ending(latestOutcome), distanceRemainingM: null };
    const next = {
      owner,
      pose,
      label,
      recoveries: progress?.recoveries ?? 0,
      missM: null,
      ...state,
    };
    if (!shallow(next, this.goal.getState())) this.goal.set(next);
  }

  private stateUnderWay({ witness, isCanceling, liveIds, server }: TrackedGoal): GoalState {
    const { list } = server.board;
    if (isCanceling || liveIds.some((id) => list?.get(id) === GOAL_STATUS.canceling)) {
      return 'canceling';
    }
    if (!witness) return 'sending';
    const { link, clock } = this.context;
    const isTaciturn = server.board.heardAtMs === -Infinity && link.health.roundTripMs === null;
    const isPresumed = isTaciturn && clock.uptimeMs() - witness.startedAtMs >= TAKEN_AS_ACCEPTED_MS;
    return witness.hasShownItself || isPresumed ? 'navigating' : 'sending';
  }
}
