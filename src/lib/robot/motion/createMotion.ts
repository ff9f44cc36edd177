import { awaitAction, callService, publish, SENT, wrongType } from './commands';
import type { Command, GoalRequest, Motion, TakenBy, Takeover, TakeoverListener } from './motion';
import { watchMover } from './mover';
import { joinOtherConsoles } from './otherConsoles';
import type { PendingMotion } from './pendingMotion';
import { showGoal } from './shownGoal';
import { Slots } from './slots';
import { createStop } from './stop';
import { goalsToStore, restoreGoals } from './storedGoals';
import { createTeleop } from './teleop';
import { isOwn, type TrackedGoal } from './trackedGoal';
import { createVelocityOutput } from './velocityOutput';
import { catchAndLog, logEvent } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import { sleep, waitUntil } from '../../base/time/waiting';
import { inNamespace } from '../../model/profile';
import { navigationGoal } from '../../ros/navigation';
import { readVelocity, velocityKindOf } from '../../ros/velocity';
import type { Discovery } from '../discovery/discovery';
import type { Localization } from '../localization/localization';
import { CANCELED, goalPoseFault, NOT_CONNECTED, type Outcome } from '../outcome';
import type { PartContext } from '../partContext';

const TYPE_WAIT = { timeoutMs: 1500 };
const PARTING = { timeoutMs: 1500 };
const START_WAIT_MS = 5000;
/** By then the console whose goal ours has replaced has its result, and will not cancel ours. */
const RESULT_DELIVERY_MS = 500;
const STICK_HELD: Outcome = { kind: 'notSent', message: 'The joystick is being held' };
const NOT_FOLLOWED: Outcome = { kind: 'unknown', message: 'Not connected' };
const OFF_SCREEN: Outcome = { kind: 'notSent', message: 'The app left the screen first' };
const STEP = { owner: 'mission', pose: null } as const;
const NOTHING: PendingMotion = {
  stopPressedAt: null,
  hasZeros: false,
  lateMotionSince: null,
  goals: [],
  recentStops: [],
};

/** `windDown` stops what this app started, and waits briefly to see it end. Nothing starts after it. */
type OwnedMotion = Motion & { windDown(): Promise<void> };

interface MotionParts {
  discovery: Discovery;
  localization: Localization;
  isInForeground: Live<boolean>;
  pending?: PendingMotion | null;
}

export function createMotion(context: PartContext, parts: MotionParts): OwnedMotion {
  const { profile, link, clock, closed } = context;
  const { discovery, localization, isInForeground } = parts;
  const { odometry } = localization;
  const stored = parts.pending ?? NOTHING;
  /** With when each began to listen. */
  const listeners = new Map<TakeoverListener, number>();
  const pending = createLive<PendingMotion | null>(stored);
  const velocityTopic = inNamespace(profile, profile.cmdVelTopic);
  let isWindingDown = false;
  let interruptionCount = 0;

  const output = createVelocityOutput(context, parts);
  const slots = new Slots(context, parts);
  const mayDrive = (): boolean => isInForeground.getState() && !isWindingDown;
  const hasGoal = (): boolean => slots.running.length > 0;
  const wasLeftDriving = stored.hasZeros && stored.stopPressedAt === null;
  const teleopParts = { output, odometry, mayDrive, wasLeftDriving, hasGoal, onPush };
  const teleop = createTeleop(context, { ...teleopParts, lateMotionSince: stored.lateMotionSince });
  const consoles = joinOtherConsoles(context, stored.recentStops, yieldToOtherConsole);
  const stop = createStop(context, { slots, teleop, consoles, odometry });
  const wasLeftMoving = stored.hasZeros || stored.goals.length > 0;
  const watched = watchMover(context, { slots, teleop, output, odometry, wasLeftMoving });
  const { mover } = watched;
  const { noteOtherConsole, ...shown } = showGoal(context, slots, { localization, mover });

  function onPush(): () => void {
    const isDriven = !['nobody', 'stick'].includes(mover.getState());
    stop.supersede();
    consoles.tell('stick');
    slots.cancelOwn();
    const cancelOthersGoals = slots.cancelInTurn(clock.uptimeMs(), isDriven);
    cancelOthersGoals();
    announce('stick');
    return cancelOthersGoals;
  }

  /** A Stop that is heard late spares what was asked for after it. */
  function yieldToOtherConsole(takeover: Takeover, ageMs: number): void {
    logEvent('stop', `Another console took over (${takeover}), ${ageMs} ms ago`);
    if (takeover === 'stop' && teleop.ageMs() >= ageMs) teleop.letGo();
    if (takeover !== 'goal') slots.cancelOwn('caller', clock.now() - ageMs);
    noteOtherConsole(takeover, clock.now() - ageMs);
    announce(takeover, 'anotherConsole', ageMs);
  }

  function announce(takeover: Takeover, by: TakenBy = 'us', ageMs = 0): void {
    if (ageMs === 0) interruptionCount++;
    for (const [listener, sinceMs] of [...listeners])
      catchAndLog(() => listener(takeover, by, ageMs, ageMs > clock.uptimeMs() - sinceMs));
  }

  function updatePending(): void {
    const stopPressedAt = stop.pendingSince.getState();
    const next: PendingMotion = {
      stopPressedAt,
      hasZeros: link.health.hasPendingZeros,
      lateMotionSince: teleop.lateMotionSince(),
      goals: goalsToStore(slots, stopPressedAt !== null),
      recentStops: consoles.recentStops.getState(),
    };
    const text = JSON.stringify(next);
    if (text === JSON.stringify(NOTHING)) pending.set(null);
    else if (text !== JSON.stringify(pending.getState())) pending.set(next);
  }

  /** Why nothing that moves the robot may start now, if so. */
  function refusal(signal?: AbortSignal): Outcome | null {
    if (signal?.aborted) return CANCELED;
    if (link.status !== 'connected' || isWindingDown) return NOT_CONNECTED;
    if (!isInForeground.getState()) return OFF_SCREEN;
    return teleop.source() === 'stick' ? STICK_HELD : null;
  }

  async function navigate(request: GoalRequest): Promise<Outcome> {
    const { pose, signal, owner } = request;
    const refused = refusal(signal);
    if (refused) return refused;
    const message = goalPoseFault(pose, profile.mapFrame);
    if (message) return { kind: 'notSent', message };
    const goal = slots.launch(slots.navigator.client.action, navigationGoal(pose), request);
    if (owner === 'operator') {
      announce('goal');
      void tellOfGoal(goal);
    }
    return goal.outcome;
  }

  /** Told any sooner, a console that pauses its run would cancel our goal along with its own. */
  async function tellOfGoal(goal: TrackedGoal): Promise<void> {
    const hasStarted = (): boolean => goal.state.start !== 'unseen';
    await waitUntil(clock, { timeoutMs: START_WAIT_MS, signal: closed }, hasStarted);
    if (hasStarted() && (await sleep(clock, RESULT_DELIVERY_MS, closed))) consoles.tell('goal');
  }

  async function sendAction(command: Command): Promise<Outcome> {
    const { target: name, type, payload, signal } = command;
    const refused = refusal(signal);
    if (refused) return refused;
    const goal = slots.launch({ name, type }, payload, { ...STEP, label: name, signal });
    return awaitAction(context, slots.slotOf(goal.action), goal, command);
  }

  async function publishVelocity(command: Command, isInterrupted: () => boolean): Promise<Outcome> {
    const velocity = readVelocity(command.payload);
    if (velocityKindOf(command.type) === null) {
      return wrongType(velocityTopic, 'Twist or TwistStamped', command);
    }
    if (velocity === null) {
      const message = `A message on ${velocityTopic} may set only linear.x and angular.z, as numbers`;
      return { kind: 'failed', code: 'refused', message };
    }
    if (!refusal(command.signal)) await waitUntil(clock, TYPE_WAIT, output.isAsked.getState);
    const refused = isInterrupted() ? CANCELED : refusal(command.signal);
    if (refused) return refused;
    stop.supersede();
    slots.cancelOwn();
    return teleop.sendOnce(velocity) ? SENT : NOT_CONNECTED;
  }

  restoreGoals(slots, clock, stored.goals);
  if (stored.stopPressedAt) stop.press(stored.stopPressedAt);
  else if (wasLeftDriving) teleop.sendZeros();

  link.on('health', updatePending);
  slots.on('change', updatePending);
  for (const source of [stop.pendingSince, consoles.recentStops]) source.subscribe(updatePending);
  updatePending();
  slots.on('sending', () => teleop.source() === 'step' && teleop.sendZeros());
  odometry.subscribe(({ kind }) => {
    const isRollingOn = kind === 'moving' && mover.getState() === 'unknown';
    // Nav2 sends no zero as it is deactivated, and a base with no timeout rolls on.
    if (isRollingOn && slots.cancelLeftoverPath()) teleop.sendZeros();
  });
  // A phone holds timers back while the app is away, and would send what waits on its return.
  isInForeground.subscribe((isOnScreen) => {
    if (isOnScreen) return;
    teleop.letGo();
    interruptionCount++;
    for (const goal of slots.goals) slots.slotOf(goal.action).withdrawIfUnsent(goal, OFF_SCREEN);
  });

  return {
    ...shown,
    ...watched,
    pending,
    velocity: output.velocity,
    velocityKind: output.kind,
    guessVelocityKind: output.guessKind,
    stickRoute: output.route,
    stickFault: teleop.fault,
    stopState: stop.state,
    stopDoubt: stop.doubt,
    grabStick: teleop.grab,
    setStickRoute: output.setRoute,
    navigate,
    sendAction,
    disownOrphans: () => slots.navigator.disownOrphans(),
    async takeOverByHand() {
      shown.dismissGoal();
      slots.cancelOwn();
      announce('goal');
      consoles.tell('goal');
      if (mover.getState() !== 'externalGoal') return;
      const hasYielded = (): boolean => mover.getState() !== 'externalGoal';
      await waitUntil(clock, { ...PARTING, signal: closed }, hasYielded);
      await sleep(clock, RESULT_DELIVERY_MS, closed);
    },
    rejoinGoal: async (request) =>
      isWindingDown ? NOT_FOLLOWED : slots.navigator.rejoin(request).outcome,
    reclaimAction({ target: name, type, signal }) {
      if (!isWindingDown) slots.slotOf({ name, type }).rejoin({ ...STEP, label: name, signal });
    },
    callService: (command) => callService(context, command),
    publish(command) {
      const countBefore = interruptionCount;
      const isInterrupted = (): boolean => interruptionCount !== countBefore;
      return inNamespace(profile, command.target) === velocityTopic
        ? publishVelocity(command, isInterrupted)
        : publish(context, discovery, command, isInterrupted);
    },
    stop() {
      if (closed.aborted) return;
      stop.press(clock.now());
      announce('stop');
    },
    dropStop: stop.takeBack,
    onTakeover(listener) {
      listeners.set(listener, clock.uptimeMs());
      return () => void listeners.delete(listener);
    },
    async windDown() {
      isWindingDown = true;
      teleop.letGo();
      slots.cancelOwn();
      const isBusy = (): boolean =>
        slots.running.some(isOwn) || stop.state.getState() === 'stopping';
      await waitUntil(clock, PARTING, () => link.status !== 'connected' || !isBusy());
    },
  };
}
