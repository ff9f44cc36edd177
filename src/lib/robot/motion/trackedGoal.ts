import { EventEmitter } from 'eventemitter3';

import { type CancelAim, CancelCampaign } from './cancelCampaign';
import type { Canceller } from './canceller';
import type { GoalBoard } from './goalBoard';
import { GoalIdentity } from './goalIdentity';
import { judge, type Verdict } from './goalVerdict';
import { GoalWitness } from './goalWitness';
import type { Unsubscribe } from '../../base/time/clock';
import type { SentGoal } from '../../link/robotLink';
import type { Payload } from '../../model/payload';
import type { Outcome } from '../outcome';
import type { PartContext } from '../robot';

const REVIEW_MS = 250;
/** A goal's own cancel gets this long before the service is aimed at every goal. */
const SWEEP_AFTER_MS = 250;
const CANCEL_DUE_MS = 2000;
const CANCEL_PATIENCE_MS = 5000;
const STRAY_LIFE_MS = 60_000;
const CANCEL_UNCONFIRMED = 'The robot has not confirmed the cancel, and may still be moving';

const GAVE_WAY: Verdict = { outcome: { kind: 'canceled' }, fate: 'stray' };

export interface ActionServer {
  board: GoalBoard;
  canceller: Canceller;
}

export type GoalPhase = 'waiting' | 'underWay' | Verdict['fate'];

/** One action goal, from before it is sent until nothing more can come of it. */
export class TrackedGoal extends EventEmitter<{ change: []; tick: [] }> {
  phase: GoalPhase = 'waiting';
  /** Settles once. A goal that is lost or slow to cancel is followed beyond that. */
  readonly outcome: Promise<Outcome>;
  latestOutcome: Outcome | null = null;
  witness: GoalWitness | null = null;
  private sent: SentGoal | null = null;
  private campaign: CancelCampaign | null = null;
  private suspectIds: string[] = [];
  private successor: TrackedGoal | null = null;
  private isSuperseded = false;
  private resolve: (outcome: Outcome) => void = () => undefined;
  private readonly cleanUps: Unsubscribe[] = [];

  constructor(
    private readonly context: PartContext,
    readonly server: ActionServer,
  ) {
    super();
    this.outcome = new Promise((resolve) => (this.resolve = resolve));
  }

  get mayBeRunning(): boolean {
    return this.phase === 'underWay' || this.phase === 'lost';
  }

  get isCanceling(): boolean {
    return this.campaign !== null;
  }

  get hasLeft(): boolean {
    return this.sent?.hasLeft ?? false;
  }

  get isUnsent(): boolean {
    return this.phase === 'waiting' || (this.sent !== null && !this.hasLeft);
  }

  /** It has not shown, and its socket, which went through an outage, may deliver it yet. */
  get isHeldUp(): boolean {
    return this.phase === 'stray' && this.witness?.hasOutage === true;
  }

  get isCancelOverdue(): boolean {
    return !this.isResting && (this.campaign?.onlineMs ?? 0) >= CANCEL_DUE_MS;
  }

  private get isResting(): boolean {
    const { successor } = this;
    return successor !== null && successor.phase !== 'over' && !successor.isCanceling;
  }

  /** The goals that the robot lists as live and that are, or may be, this one. */
  get liveIds(): string[] {
    const id = this.witness?.identity.id;
    const ids = id ? [id] : this.suspectIds;
    return this.server.board.liveIds.filter((liveId) => ids.includes(liveId));
  }

  cancelWith(signal: AbortSignal | undefined): void {
    const cancel = (): void => this.cancel();
    signal?.addEventListener('abort', cancel);
    this.cleanUps.push(() => signal?.removeEventListener('abort', cancel));
    if (signal?.aborted) cancel();
  }

  send(type: string, args: Payload): void {
    const { board } = this.server;
    const witness = this.follow(new GoalIdentity({ listBefore: board.list }));
    if (board.isCatchingUp) witness.identity.stopGuessing();
    this.sent = this.context.link.sendGoal(
      { action: board.action, type, args },
      {
        onFeedback: (values) => {
          const isFirst = !witness.isReporting;
          witness.noteFeedback(values);
          if (isFirst) this.review();
        },
        onEnd: (end) => {
          witness.noteEnd(end);
          this.review();
        },
      },
    );
  }

  /** Follows a goal that is already on the robot, or may be. */
  adopt(knownId: string | null): void {
    this.follow(new GoalIdentity({ knownId })).noteEnd({ kind: 'socketLost' });
    this.review();
  }

  cancel(): void {
    if (this.phase === 'over') return;
    if (this.isUnsent) return this.finish({ kind: 'canceled' });
    this.campaign ??= new CancelCampaign(this.context, this.server.canceller, this.sent);
    this.review();
  }

  cancelAfresh(): void {
    if (this.mayBeRunning) this.campaign?.restart();
    this.cancel();
  }

  supersede(): void {
    this.isSuperseded = true;
    this.cancel();
  }

  /**
   * Cancels aimed at this goal could hit the newer one, so they rest meanwhile. It counts as
   * running until the newer one is seen to have preempted it.
   */
  giveWayTo(newer: TrackedGoal): void {
    if (newer.server === this.server) {
      this.successor = newer;
      this.witness?.identity.stopGuessing();
      this.settle(GAVE_WAY.outcome);
    } else if (this.phase === 'underWay' && !this.witness?.hasShownItself) {
      this.apply({ ...GAVE_WAY, fate: 'lost' });
    }
  }

  finish(outcome: Outcome): void {
    if (this.phase === 'over') return;
    this.settle(outcome);
    this.phase = 'over';
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    this.campaign?.end();
    this.witness?.close();
    this.sent?.forget();
    this.emit('change');
  }

  private follow(identity: GoalIdentity): GoalWitness {
    const { board } = this.server;
    const review = (): void => this.review();
    board.on('change', review);
    const stopTicking = this.context.clock.every(REVIEW_MS, () => {
      review();
      this.emit('tick');
    });
    this.cleanUps.push(stopTicking, () => board.off('change', review));
    this.phase = 'underWay';
    return (this.witness = new GoalWitness(this.context, board, identity));
  }

  private review(): void {
    const { witness } = this;
    if (!witness || this.phase === 'over') return;
    if (this.phase === 'stray') return this.reviewStray(witness);
    const { successor } = this;
    const isPreempted = successor?.witness?.hasShownItself || successor?.witness?.hasSeenEnd;
    const evidence = witness.gather(this.server.canceller.foundIdleAtMs);
    const verdict = isPreempted && !witness.isReporting ? GAVE_WAY : judge(evidence);
    if (verdict) this.apply(verdict);
    else if (this.phase === 'lost') this.reviewLost(witness);
    if (!this.mayBeRunning) return;
    // A cancel that meets the goal's end makes Jazzy's bridge use an action client that is gone.
    if (!witness.hasSeenEnd && !this.isResting) this.campaign?.press(this.aim(witness));
    if (this.campaign && this.campaign.onlineMs >= CANCEL_PATIENCE_MS && !this.latestOutcome) {
      this.settle({ kind: 'unknown', message: CANCEL_UNCONFIRMED });
    }
    this.emit('change');
  }

  private reviewLost({ identity, isReporting }: GoalWitness): void {
    if (identity.listing.kind === 'live' || isReporting) this.phase = 'underWay';
  }

  private reviewStray(witness: GoalWitness): void {
    if (witness.end) return this.finish(this.latestOutcome ?? { kind: 'canceled' });
    const { isReporting } = witness;
    if (isReporting) this.campaign?.press({ goalIds: [], maySweep: true, isReporting });
  }

  private apply({ outcome, fate }: Verdict): void {
    const { board } = this.server;
    const { witness } = this;
    if (fate === 'lost') {
      if (this.phase !== 'lost') this.suspectIds = witness?.identity.newIds ?? [];
      this.phase = 'lost';
      this.settle(outcome);
      if (board.list && this.liveIds.length === 0) this.apply({ outcome, fate: 'stray' });
    } else if (fate === 'stray' && witness?.end === null) {
      this.phase = 'stray';
      this.settle(outcome);
      this.sent?.cancel();
      this.campaign ??= new CancelCampaign(this.context, this.server.canceller, this.sent);
      this.campaign.end();
      this.cleanUps.push(this.context.clock.after(STRAY_LIFE_MS, () => this.finish(outcome)));
      this.emit('change');
    } else {
      const id = witness?.identity.id;
      if (id && fate === 'over') board.noteEnded(id);
      else if (witness?.hasSeenEnd) void board.catchUp();
      this.finish(outcome);
    }
  }

  private aim({ identity, isReporting, end }: GoalWitness): CancelAim {
    const { board } = this.server;
    // While our goal reports, it is the one that runs. With no list, nothing speaks for another's.
    const isOursAlone = isReporting || (board.isSettled && identity.listing.kind === 'unheard');
    const hasHadItsChance = end !== null || (this.campaign?.onlineMs ?? 0) >= SWEEP_AFTER_MS;
    return { goalIds: this.liveIds, maySweep: isOursAlone && hasHadItsChance, isReporting };
  }

  private settle(outcome: Outcome): void {
    const isReplaced = this.isSuperseded && outcome.kind !== 'succeeded';
    this.latestOutcome = isReplaced ? { kind: 'replaced', by: 'us' } : outcome;
    this.resolve(this.latestOutcome);
  }
}
