import type { GoalFacts } from './actionClient';
import { ActionClients } from './actionClients';
import { awaitAction, callService, publish, SENT, wrongType } from './commands';
import { liveIds, needsCancel } from './goalMachine';
import type { Command, GoalRequest, Motion, Mover, PendingMotion, Takeover } from './motion';
import { showGoal } from './shownGoal';
import { Stop } from './stop';
import { Teleop } from './teleop';
import { VelocityOutput } from './velocityOutput';
import { waitUntil } from './waitUntil';
import { catchAndLog } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import { navigationGoal, NAVIGATOR } from '../../ros/navigation';
import { readVelocity, velocityKindOf } from '../../ros/velocity';
import type { Discovery } from '../discovery/discovery';
import type { Localization } from '../localization/localization';
import { CANCELED, NOT_CONNECTED, type Outcome } from '../outcome';
import type { PartContext } from '../robot';

const TYPE_WAIT_MS = 1500;
const PARTING_MS = 1500;
const CANCEL_DUE_MS = 2000;
const STICK_HELD: Outcome = { kind: 'notSent', message: 'The joystick is being held' };
const OFF_SCREEN: Outcome = { kind: 'notSent', message: 'The app left the screen first' };

export interface OwnedMotion extends Motion {
  /** Stops what this app started, and waits briefly to see it end. Nothing starts afterwards. */
  windDown(): Promise<void>;
}

interface MotionParts {
  discovery: Discovery;
  localization: Localization;
  isInForeground: Live<boolean>;
  pending?: PendingMotion | null;
}

const stepFacts = (label: string): GoalFacts => ({ owner: 'mission', pose: null, label });

export function createMotion(context: PartContext, parts: MotionParts): OwnedMotion {
  const { profile, link, clock, closed } = context;
  const { discovery, localization, isInForeground, pending: left = null } = parts;
  const { odometry } = localization;
  const listeners = new Set<Parameters<Motion['onTakeover']>[0]>();
  const mayDrive = createLive(isInForeground.getState());
  const mover = createLive<Mover>('nobody');
  const pending = createLive(left);
  const mayStillBeMoving = createLive(left !== null && (left.hasZeros || left.goals.length > 0));
  const isCancelUnconfirmed = createLive(false);
  const navigation = { action: profile.navActionName, type: NAVIGATOR.type };
  let isWindingDown = false;
  let interruptionCount = 0;
  let wasConnected = false;

  const output = new VelocityOutput(context, parts);
  const clients = new ActionClients(context, discovery.catalog);
  const hasGoal = (): boolean => clients.running.length > 0;
  const teleop = new Teleop(context, { output, odometry, mayDrive, hasGoal, onPush });
  const stop = new Stop(context, { clients, teleop, odometry, onRemoteStop });
  const shown = showGoal(context, clients, { localization, mover });

  function onPush(): () => void {
    const isDriven = !['nobody', 'stick'].includes(mover.getState());
    stop.drop();
    clients.cancelOwn();
    const cancelExternal = clients.beginCancelingExternal(isDriven);
    cancelExternal();
    announce('stick');
    return cancelExternal;
  }

  function onRemoteStop(): void {
    teleop.letGo();
    clients.cancelOwn();
    announce('stop', 'anotherConsole');
  }

  function announce(takeover: Takeover, by: 'us' | 'anotherConsole' = 'us'): void {
    interruptionCount++;
    for (const listener of [...listeners]) catchAndLog(() => listener(takeover, by));
  }

  function whoMoves(): Mover {
    const goals = clients.goals.filter(
      ({ state }) => ['queued', 'sent', 'running'].includes(state.phase) || liveIds(state)[0],
    );
    if (teleop.source !== null) return 'stick';
    if (goals.some(({ state, parent }) => !(parent?.state ?? state).isExternal)) return 'ownGoal';
    if (goals.length > 0) return 'externalGoal';
    if (teleop.isDrivingOrBraking) return 'stick';
    return odometry.getState().kind === 'moving' ? 'unknown' : 'nobody';
  }

  function whatIsPending(): PendingMotion | null {
    const goals = clients.running.flatMap(({ client: { action }, facts, state }) => {
      const { owner, pose, label } = facts;
      const { id, type } = state;
      const isCanceling = state.cancel !== null;
      if (owner === 'external' || id === null || (state.phase === 'lost' && !isCanceling))
        return [];
      return { action: action.target, type, id, owner, pose, label, isCanceling };
    });
    const stopPressedAt = stop.pendingSince.getState();
    const hasZeros = link.health.owesZeros;
    return stopPressedAt !== null || hasZeros || goals[0]
      ? { stopPressedAt, hasZeros, goals }
      : null;
  }

  /** All that is shown of the robot as a whole is derived here, after any change. */
  function derive(): void {
    const isConnected = link.status === 'connected';
    const { owesZeros } = link.health;
    if (isConnected && !owesZeros) mayStillBeMoving.set(false);
    if (wasConnected && !isConnected && (owesZeros || hasGoal() || mover.getState() !== 'nobody')) {
      mayStillBeMoving.set(true);
    }
    wasConnected = isConnected;
    const isOverdue = clients.goals.some(({ state }) => {
      const isRunning = needsCancel(state) && state.phase !== 'unacknowledged';
      return isRunning && clock.uptimeMs() - state.cancel!.sinceMs >= CANCEL_DUE_MS;
    });
    isCancelUnconfirmed.set(isConnected && isOverdue);
    mover.set(whoMoves());
    const next = whatIsPending();
    if (JSON.stringify(next) !== JSON.stringify(pending.getState())) pending.set(next);
  }

  /** Why nothing that moves the robot may start now, if so. */
  function refusal(signal?: AbortSignal): Outcome | null {
    if (signal?.aborted) return CANCELED;
    if (link.status !== 'connected' || isWindingDown) return NOT_CONNECTED;
    if (!isInForeground.getState()) return OFF_SCREEN;
    return teleop.source === 'stick' ? STICK_HELD : null;
  }

  async function navigate(request: GoalRequest): Promise<Outcome> {
    const { pose, signal, owner } = request;
    const refused = refusal(signal);
    if (refused) return refused;
    if (![pose.x, pose.y, pose.theta].every(Number.isFinite)) {
      return { kind: 'notSent', message: 'The goal is not a valid position' };
    }
    if (pose.frame !== profile.mapFrame) {
      const message = `This place is in the frame "${pose.frame}", but the robot's map frame is "${profile.mapFrame}"`;
      return { kind: 'notSent', message };
    }
    if (teleop.source === 'step') teleop.sendZeros();
    const goal = clients.launch({ ...navigation, facts: request, signal }, navigationGoal(pose));
    if (owner === 'operator') announce('goal');
    return goal.outcome;
  }

  async function sendAction(command: Command): Promise<Outcome> {
    const { target: action, type, payload, signal } = command;
    const refused = refusal(signal);
    if (refused) return refused;
    if (teleop.source === 'step') teleop.sendZeros();
    const goal = clients.launch({ action, type, facts: stepFacts(action), signal }, payload);
    return awaitAction(context, goal, command);
  }

  async function publishVelocity(command: Command, isOvertaken: () => boolean): Promise<Outcome> {
    const velocity = readVelocity(command.payload);
    if (velocityKindOf(command.type) === null) {
      return wrongType(output.topic, 'Twist or TwistStamped', command);
    }
    if (velocity === null) {
      const message = `A message on ${output.topic} may set only linear.x and angular.z, as numbers`;
      return { kind: 'failed', code: 'refused', message };
    }
    if (!refusal(command.signal)) await waitUntil(context, () => output.isReady, TYPE_WAIT_MS);
    const refused = isOvertaken() ? CANCELED : refusal(command.signal);
    if (refused) return refused;
    stop.drop();
    clients.cancelOwn();
    return teleop.sendOnce(velocity) ? SENT : NOT_CONNECTED;
  }

  for (const { id, isCanceling, action, type, ...facts } of left?.goals ?? []) {
    const goal = clients.adopt({ action, type, facts }, id);
    if (isCanceling) goal.client.cancel(goal);
  }
  if (left?.hasZeros) teleop.expectLateMotion();
  if (left?.stopPressedAt) stop.press(left.stopPressedAt);
  else if (left?.hasZeros) teleop.halt();

  link.on('health', derive);
  clients.on('change', derive);
  for (const source of [output.velocity, stop.pendingSince, odometry]) source.subscribe(derive);
  odometry.subscribe(() => mover.getState() === 'unknown' && clients.cancelLateLeftovers());
  // A phone holds timers back while the app is away, and would send what waits on its return.
  isInForeground.subscribe((isOnScreen) => {
    mayDrive.set(isOnScreen && !isWindingDown);
    if (isOnScreen) return;
    interruptionCount++;
    clients.withdrawUnsent(OFF_SCREEN);
  });
  derive();

  return {
    ...shown,
    mover,
    pending,
    mayStillBeMoving,
    isCancelUnconfirmed,
    velocity: output.velocity,
    stickRoute: output.route,
    stickFault: teleop.fault,
    stopState: stop.state,
    stopDoubt: stop.doubt,
    grabStick: () => teleop.grab(),
    setStickRoute: (route) => output.setRoute(route),
    navigate,
    sendAction,
    async rejoinGoal(goalId, request) {
      if (isWindingDown) return { kind: 'unknown', message: 'Not connected' };
      return clients.adopt({ ...navigation, facts: request, signal: request.signal }, goalId)
        .outcome;
    },
    reclaimAction({ target: action, type, signal }) {
      const id = left?.goals.find((goal) => goal.action === action)?.id ?? null;
      if (!isWindingDown) clients.adopt({ action, type, facts: stepFacts(action), signal }, id);
    },
    callService: (command) => callService(context, command),
    publish(command) {
      const countBefore = interruptionCount;
      const isOvertaken = (): boolean => interruptionCount !== countBefore;
      return inNamespace(profile, command.target) === output.topic
        ? publishVelocity(command, isOvertaken)
        : publish(context, discovery, command, isOvertaken);
    },
    stop() {
      if (closed.aborted) return;
      stop.press();
      announce('stop');
    },
    dropStop: () => stop.drop(),
    onTakeover(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async windDown() {
      isWindingDown = true;
      mayDrive.set(false);
      clients.cancelOwn();
      const isQuiet = (): boolean =>
        clients.running.every(({ state }) => state.isExternal) &&
        stop.state.getState() !== 'stopping';
      await waitUntil(context, () => link.status !== 'connected' || isQuiet(), PARTING_MS);
    },
  };
}
