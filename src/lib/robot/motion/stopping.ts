import type { HandDriving } from './handDriving';
import type { StopState } from './motion';
import type { Navigation } from './navigation';
import type { OwnGoals } from './ownGoals';
import { createLive } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { PartContext } from '../robot';

const CONFIRM_DEADLINE_MS = 2000;
const SHOW_STOPPED_MS = 2500;
const REVIEW_MS = 100;
const REPEAT_MS = 500;

interface Attempt {
  /** Null while the cancel is owed. */
  sentAtMs: number | null;
  sweptAtMs: number;
  /** A goal may have set a speed after the first zeros. */
  owesLastZeros: boolean;
  /** Goals that other clients send after this are theirs to keep. */
  isNavigationOver: boolean;
  hasTriedUnresponsiveBridge: boolean;
  cleanUps: Unsubscribe[];
}

/** A pressed Stop, seen through until the robot is known to have nothing left to do. */
export class Stopping {
  readonly state = createLive<StopState>('idle');
  private attempt: Attempt | null = null;
  private cancelFade: Unsubscribe | undefined;

  constructor(
    private readonly context: PartContext,
    private readonly parts: { hand: HandDriving; own: OwnGoals; navigation: Navigation },
  ) {
    const review = (): void => this.review();
    context.link.on('health', review);
    parts.own.on('change', review).on('sending', () => this.end('idle'));
    parts.own.navigator.board.on('change', review);
    context.closed.addEventListener('abort', () => {
      context.link.off('health', review);
      this.end('idle');
    });
  }

  get isPending(): boolean {
    return this.attempt !== null;
  }

  press(): void {
    const { link, clock } = this.context;
    const { hand, own, navigation } = this.parts;
    this.clear();
    hand.halt();
    own.navigator.canceller.cancelAllAfresh();
    own.cancelAfresh();
    navigation.cancelFound();
    const nowMs = clock.uptimeMs();
    this.attempt = {
      sentAtMs: link.status === 'connected' ? nowMs : null,
      sweptAtMs: nowMs,
      owesLastZeros: false,
      isNavigationOver: false,
      hasTriedUnresponsiveBridge: link.health.fault === 'unresponsive',
      cleanUps: [link.keepTrying(), clock.every(REVIEW_MS, () => this.review())],
    };
    this.review();
  }

  /** The operator drives on. A Stop that still has a listed goal to cancel carries on too. */
  yieldToStick(): void {
    const { navigator, running } = this.parts.own;
    const isAwaitingEnd = running.some((goal) => goal.phase === 'underWay');
    if (!isAwaitingEnd && navigator.board.liveIds.length === 0) this.end('idle');
  }

  /** "Stopped" stays on screen for a moment, in which it can cease to be true. */
  withdrawConfirmation(): void {
    if (this.state.getState() === 'stopped') this.end('idle');
  }

  private review(): void {
    const { attempt } = this;
    const { link, clock } = this.context;
    const { hand, own } = this.parts;
    if (!attempt) {
      if (own.navigator.board.liveIds.length > 0) this.withdrawConfirmation();
      return;
    }
    if (link.status !== 'connected') {
      attempt.sentAtMs = null;
      if (link.health.fault === 'unresponsive' && !attempt.hasTriedUnresponsiveBridge) {
        attempt.hasTriedUnresponsiveBridge = true;
        own.navigator.canceller.cancelAllAfresh();
      }
      return this.state.set('pending');
    }
    const nowMs = clock.uptimeMs();
    if (attempt.sentAtMs === null) {
      attempt.sentAtMs = nowMs;
      attempt.sweptAtMs = nowMs;
      if (!attempt.isNavigationOver) own.navigator.canceller.cancelAllAfresh();
    }
    const isLate = nowMs - attempt.sentAtMs >= CONFIRM_DEADLINE_MS;
    const { board } = own.navigator;
    const isListed = !attempt.isNavigationOver && board.liveIds.length > 0;
    if (isListed && nowMs - attempt.sweptAtMs >= REPEAT_MS) this.sweep(attempt);
    if (isLate && !isListed && board.isSettled && link.health.isResponsive) {
      attempt.isNavigationOver = true;
    }

    if (isListed || own.running.length > 0 || own.hasGoalHeldUp) attempt.owesLastZeros = true;
    else if (board.isSettled) {
      if (hand.isStickPushed) return this.end('idle');
      if (attempt.owesLastZeros) {
        attempt.owesLastZeros = false;
        hand.sendZeros();
      }
      if (!link.health.owesZeros) return this.end('stopped');
    }
    if (this.attempt === attempt) this.state.set(isLate ? 'unconfirmed' : 'stopping');
  }

  private sweep(attempt: Attempt): void {
    attempt.sweptAtMs = this.context.clock.uptimeMs();
    this.parts.own.navigator.canceller.cancel(null);
    this.parts.navigation.cancelFound();
  }

  private end(state: 'idle' | 'stopped'): void {
    this.clear();
    if (state === 'stopped') {
      this.cancelFade = this.context.clock.after(SHOW_STOPPED_MS, () => this.state.set('idle'));
    }
    this.state.set(state);
  }

  private clear(): void {
    this.cancelFade?.();
    for (const cleanUp of this.attempt?.cleanUps ?? []) cleanUp();
    this.attempt = null;
  }
}
