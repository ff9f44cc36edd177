import type { Canceller } from './canceller';
import type { Unsubscribe } from '../../base/time/clock';
import type { SentGoal } from '../../link/robotLink';
import type { PartContext } from '../robot';

const FIRST_REPEAT_MS = 250;
const REPEAT_MS = 1000;
/** Where nothing shows whether the goal still runs, repeating for ever would prove nothing. */
const BLIND_MS = 5000;
const MOST_OWN_CANCELS = 4;

export interface CancelAim {
  /** The listed goals that are, or may be, ours. */
  goalIds: readonly string[];
  /** Whether cancelling every goal would hit only ours, as far as can be told. */
  maySweep: boolean;
  isReporting: boolean;
}

/** Cancels one goal again and again: a cancel right behind its goal can miss, and Humble reads only the service. */
export class CancelCampaign {
  private rounds = 0;
  private lastRoundAtMs = -Infinity;
  private lastAim = '';
  private onlineSinceMs: number | null = null;
  private readonly stopTrying: Unsubscribe;

  constructor(
    private readonly context: PartContext,
    private readonly canceller: Canceller,
    private readonly sent: SentGoal | null,
  ) {
    this.stopTrying = context.link.keepTrying();
  }

  /** How long the robot has had to comply. */
  get onlineMs(): number {
    return this.onlineSinceMs === null ? 0 : this.context.clock.uptimeMs() - this.onlineSinceMs;
  }

  restart(): void {
    this.rounds = 0;
    this.onlineSinceMs = null;
    this.lastRoundAtMs = -Infinity;
  }

  press({ goalIds, maySweep, isReporting }: CancelAim): void {
    const { link, clock } = this.context;
    const nowMs = clock.uptimeMs();
    if (link.status !== 'connected') {
      // The goal's own socket may have outlived the link.
      if (this.rounds === 0 && this.lastRoundAtMs === -Infinity) this.sent?.cancel();
      this.onlineSinceMs = null;
      this.rounds = 0;
      this.lastRoundAtMs = nowMs - REPEAT_MS;
      return;
    }
    this.onlineSinceMs ??= nowMs;
    const aim = `${goalIds.join()} ${maySweep}`;
    const isDue = nowMs - this.lastRoundAtMs >= (this.rounds > 1 ? REPEAT_MS : FIRST_REPEAT_MS);
    const isBlind = goalIds.length === 0 && !isReporting;
    if (aim === this.lastAim && (!isDue || (isBlind && this.onlineMs > BLIND_MS))) return;
    this.lastAim = aim;
    this.lastRoundAtMs = nowMs;
    if (this.rounds++ < MOST_OWN_CANCELS) this.sent?.cancel();
    for (const goalId of goalIds) this.canceller.cancel(goalId);
    if (goalIds.length === 0 && maySweep) this.canceller.cancel(null);
  }

  end(): void {
    this.stopTrying();
  }
}
