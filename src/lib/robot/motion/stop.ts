import type { StopDoubt, StopState } from './motion';
import type { OtherConsoles } from './otherConsoles';
import type { Slots } from './slots';
import { BRAKING_MS, type Teleop } from './teleop';
import { isOwn } from './trackedGoal';
import { logEvent } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Odometry } from '../localization/odometry';
import type { PartContext } from '../partContext';

const REVIEW_MS = 100;
const CONFIRM_MS = 2000;
const SHOW_DONE_MS = 2500;
const EXPIRY_MS = 600_000;

/** One try at delivering a Stop. It is lost with the link. */
interface Attempt {
  sentAtMs: number;
  cancelOthersGoals(): boolean;
  /** `done` once the other consoles are told, and all that the bridge had queued has arrived. */
  telling?: 'open' | 'done';
  /** All that was running has been reached. Goals that others send from here on are theirs. */
  isDelivered?: boolean;
  isMoving?: boolean;
  /** Something was seen moving or running, so its end is evidence. */
  hasSeenMotion?: boolean;
  /** A goal may have set a speed after the first zeros. */
  needsLastZeros?: boolean;
  hasCanceledUnlisted?: boolean;
}

/** A pressed Stop. Its state is derived from the goals and from odometry. */
export interface Stop {
  state: Live<StopState>;
  doubt: Live<StopDoubt | null>;
  /** Wall time. Null once nothing is left to deliver. */
  pendingSince: Live<number | null>;
  press(pressedAt: number): void;
  /** The operator drives on, so there is no standstill left to confirm. */
  supersede(): void;
  /** The user chooses not to send it, so the goals that it has not reached run on. */
  takeBack(): void;
}

interface StopParts {
  slots: Slots;
  teleop: Teleop;
  consoles: OtherConsoles;
  odometry: Live<Odometry>;
}

export function createStop({ link, clock, closed }: PartContext, parts: StopParts): Stop {
  const { slots, teleop, consoles, odometry } = parts;
  const state = createLive<StopState>('idle');
  const doubt = createLive<StopDoubt | null>(null);
  const pendingSince = createLive<number | null>(null);
  const isExpired = (): boolean => clock.now() - pendingSince.getState()! >= EXPIRY_MS;
  let attempt: Attempt | null = null;
  let cleanUps: Unsubscribe[] = [];
  /** Pressing again must not put off the inner cancels, which wait from the first press. */
  let firstSentAtMs: number | undefined;

  function press(pressedAt: number): void {
    firstSentAtMs = attempt ? firstSentAtMs : undefined;
    clear();
    pendingSince.set(pressedAt);
    if (isExpired()) return show('expired');
    if (teleop.source() === null) teleop.sendZeros();
    teleop.letGo();
    slots.cancelOwn('stop');
    link.retry();
    // An unresponsive bridge may still pass a cancel on.
    if (link.status !== 'connected') slots.navigator.cancelBlind();
    cleanUps = [link.keepTrying(), clock.every(REVIEW_MS, review)];
    review();
  }

  function review(): void {
    if (cleanUps.length === 0) return;
    if (!attempt && pendingSince.getState() === null) {
      // "Stopped" stays on screen for a moment, in which it can cease to be true.
      if (slots.running[0] || odometry.getState().kind === 'moving') end('idle');
      return;
    }
    const isConnected = link.status === 'connected';
    if (!isConnected && !attempt?.isDelivered) [attempt, firstSentAtMs] = [null, undefined];
    if (!attempt && isExpired()) return holdBack('expired');
    if (!attempt && !isConnected) return show('pending');
    pursue((attempt ??= newAttempt()));
  }

  function newAttempt(): Attempt {
    const sentAtMs = clock.uptimeMs();
    return { sentAtMs, cancelOthersGoals: slots.cancelInTurn((firstSentAtMs ??= sentAtMs), true) };
  }

  function pursue(current: Attempt): void {
    const hasCanceledAll = current.isDelivered || current.cancelOthersGoals();
    if (!current.telling) void tellOthers(current);
    brake(current);
    // What was just sent can have ended this attempt, through the listeners of the link and goals.
    if (attempt !== current) return;
    const { isResponsive, hasPendingZeros } = link.health;
    const isHeard = isResponsive && !hasPendingZeros && current.telling === 'done';
    judge(current, isHeard && slots.isSettled && hasCanceledAll && !slots.isCancelingAll);
  }

  /** Sends zeros again behind the last goal, and once more for a robot that drives on. */
  function brake(current: Attempt): void {
    const { kind } = odometry.getState();
    const hasGoal = slots.running.length > 0;
    if (kind !== 'unheard') current.isMoving = kind === 'moving';
    current.hasSeenMotion ||= current.isMoving || hasGoal;
    current.needsLastZeros ||= hasGoal;
    const hasHadTime = clock.uptimeMs() - current.sentAtMs >= BRAKING_MS;
    const drivesOn = current.isMoving && hasHadTime && !current.hasCanceledUnlisted;
    current.hasCanceledUnlisted ||= drivesOn;
    if (drivesOn) slots.cancelUnlisted();
    if (drivesOn || (current.needsLastZeros && !hasGoal)) {
      current.needsLastZeros = false;
      teleop.sendZeros();
    }
  }

  /** `isAnswered`: the bridge has read the zeros and every cancel, and the goal lists are known. */
  function judge(current: Attempt, isAnswered: boolean): void {
    const { running } = slots;
    const wheels = odometry.getState();
    const isStill = !current.isMoving && !(wheels.kind === 'unheard' && wheels.isLate);
    if (current.isDelivered && !running.every(isOwn)) return end('idle');
    if (isAnswered && isStill && running.length === 0) {
      return end(link.health.roundTripMs !== null || current.hasSeenMotion ? 'stopped' : 'sent');
    }
    if (clock.uptimeMs() - current.sentAtMs < CONFIRM_MS) return show('stopping');
    current.isDelivered ||=
      isAnswered && running.every((goal) => isOwn(goal) && goal.state.outcome);
    if (current.isDelivered) pendingSince.set(null);
    show('unconfirmed', doubtAbout(current));
  }

  function doubtAbout({ isMoving }: Attempt): StopDoubt {
    if (!link.health.isResponsive) return 'noAnswer';
    if (slots.running.length > 0) return 'goalRunning';
    return isMoving ? 'stillMoving' : 'noAnswer';
  }

  async function tellOthers(current: Attempt): Promise<void> {
    current.telling = 'open';
    const isTold = await consoles.tellStop(pendingSince.getState()!);
    current.telling = isTold ? 'done' : undefined;
    if (isTold) review();
  }

  function holdBack(next: 'idle' | 'expired'): void {
    end(next);
    slots.takeBackStop();
  }

  function end(next: 'idle' | 'expired' | 'stopped' | 'sent'): void {
    clear();
    if (next !== 'expired') pendingSince.set(null);
    const isDone = next === 'stopped' || next === 'sent';
    if (isDone) cleanUps = [clock.after(SHOW_DONE_MS, () => end('idle'))];
    show(next);
  }

  function show(next: StopState, why: StopDoubt | null = null): void {
    const isNews = next !== state.getState() || why !== doubt.getState();
    if (isNews && next !== 'idle') logEvent('stop', why ? `${next}: ${why}` : next);
    doubt.set(why);
    state.set(next);
  }

  function clear(): void {
    for (const cleanUp of cleanUps.splice(0)) cleanUp();
    attempt = null;
  }

  link.on('health', review);
  slots.on('change', review).on('sending', () => end('idle'));
  odometry.subscribe(review);
  closed.addEventListener('abort', clear);
  return {
    state,
    doubt,
    pendingSince,
    press,
    supersede: () => end('idle'),
    takeBack() {
      // A tap can land just after the link has returned, and the Stop has gone out.
      if (!attempt) holdBack('idle');
    },
  };
}
