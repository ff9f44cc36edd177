import type { TrackedGoal } from './actionClient';
import { ActionClients } from './actionClients';
import { awaitAction, callService, publish, SENT, wrongType } from './commands';
import { liveIds } from './goalMachine';
import type {
  Command,
  GoalRequest,
  Motion,
  Mover,
  PendingMotion,
  TakenBy,
  Takeover,
  TakeoverListener,
} from './motion';
import { showGoal } from './shownGoal';
import { createStop } from './stop';
import { createTeleop } from './teleop';
import { createVelocityOutput } from './velocityOutput';
import { catchAndLog } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import { sleep, waitUntil } from '../../base/time/waiting';
import { inNamespace } from '../../model/profile';
import { navigationGoal } from '../../ros/navigation';
import { readVelocity, velocityKindOf } from '../../ros/velocity';
import type { Discovery } from '../discovery/discovery';
import type { Localization } from '../localization/localization';
import { odometryLagMs } from '../localization/odometry';
import { CANCELED, goalPoseFault, NOT_CONNECTED, type Outcome } from '../outcome';
import type { PartContext } from '../robot';

const TYPE_WAIT = { timeoutMs: 1500 };
const PARTING = { timeoutMs: 1500 };
const CANCEL_DUE_MS = 2000;
const STICK_HELD: Outcome = { kind: 'notSent', message: 'The joystick is being held' };
const NOT_FOLLOWED: Outcome = { kind: 'unknown', message: 'Not connected' };
const OFF_SCREEN: Outcome = { kind: 'notSent', message: 'The app left the screen first' };
const STEP = { owner: 'mission', pose: null } as const;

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
  const { discovery, localization, isInForeground, pending: left = null } = parts;
  const { odometry } = localization;
  const listeners = new Set<TakeoverListener>();
  const mover = createLive<Mover>('nobody');
  const pending = createLive(left);
  const mayStillBeMoving = createLive(left !== null && (left.hasZeros || left.goals.length > 0));
  const isCancelUnconfirmed = createLive(false);
  const velocityTopic = inNamespace(profile, profile.cmdVelTopic);
  let isWindingDown = false;
  let interruptionCount = 0;
  let wasConnected = false;
  let drivenUntilMs = -Infinity;

  const output = createVelocityOutput(context, parts);
  const clients = new ActionClients(context, discovery.catalog);
  const mayDrive = (): boolean => isInForeground.getState() && !isWindingDown;
  const hasGoal = (): boolean => clients.running.length > 0;
  const wasLeftDriving = left?.hasZeros === true && left.stopPressedAt === null;
  const teleopParts = { output, odometry, mayDrive, wasLeftDriving, hasGoal, onPush };
  const teleop = createTeleop(context, teleopParts);
  const stop = createStop(context, { clients, teleop, odometry }, onRemoteStop);
  const shown = showGoal(context, clients, { localization, mover });

  function onPush(): () => void {
    const isDriven = !['nobody', 'stick'].includes(mover.getState());
    stop.drop();
    clients.cancelOwn();
    const cancelExternal = clients.cancelInTurn(clock.uptimeMs(), isDriven);
    cancelExternal();
    announce('stick');
    return cancelExternal;
  }

  function onRemoteStop(): void {
    teleop.letGo();
    clients.cancelOwn();
    announce('stop', 'anotherConsole');
  }

  function announce(takeover: Takeover, by: TakenBy = 'us'): void {
    interruptionCount++;
    for (const listener of [...listeners]) catchAndLog(() => listener(takeover, by, 0));
  }

  function whoDrives(): Mover {
    const goals = clients.goals.filter(
      ({ state }) => ['queued', 'sent', 'running'].includes(state.phase) || liveIds(state)[0],
    );
    if (teleop.source() !== null) return 'stick';
    if (goals.some(({ state, parent }) => !(parent?.state ?? state).isExternal)) return 'ownGoal';
    return goals.length > 0 ? 'externalGoal' : 'nobody';
  }

  /** A robot is at rest only once odometry has had the time to show it braking. */
  function whoMoves(): Mover {
    const driver = whoDrives();
    drivenUntilMs = driver === 'nobody' ? Math.min(drivenUntilMs, clock.uptimeMs()) : Infinity;
    if (driver !== 'nobody') return driver;
    const wheels = odometry.getState();
    const dueInMs = drivenUntilMs + odometryLagMs(wheels) - clock.uptimeMs();
    if (dueInMs > 0) void sleep(clock, dueInMs, closed).then((isDue) => isDue && derive());
    else if (wheels.kind !== 'moving') return 'nobody';
    return teleop.isBraking() ? 'stick' : 'unknown';
  }

  function whatIsPending(): PendingMotion | null {
    const goals = clients.running.flatMap(({ client, facts, state, identifiedAt }) => {
      const { owner, pose, label } = facts;
      const { id, type, phase, cancel } = state;
      if (owner === 'external' || id === null || (phase === 'lost' && !cancel)) return [];
      const action = client.action.name;
      return { action, type, id, owner, pose, label, isCanceling: !!cancel, identifiedAt };
    });
    const stopPressedAt = stop.pendingSince.getState();
    const hasZeros = link.health.hasPendingZeros;
    return stopPressedAt || hasZeros || goals[0] ? { stopPressedAt, hasZeros, goals } : null;
  }

  /** All that is shown of the robot as a whole is derived here, after any change. */
  function derive(): void {
    const isConnected = link.status === 'connected';
    const { hasPendingZeros } = link.health;
    if (isConnected && !hasPendingZeros) mayStillBeMoving.set(false);
    const wasMoving = hasPendingZeros || hasGoal() || mover.getState() !== 'nobody';
    if (wasConnected && !isConnected && wasMoving) mayStillBeMoving.set(true);
    wasConnected = isConnected;
    const isOverdue = ({ state: { cancel, phase } }: TrackedGoal): boolean =>
      !!cancel && phase !== 'unacknowledged' && clock.uptimeMs() - cancel.sinceMs >= CANCEL_DUE_MS;
    isCancelUnconfirmed.set(isConnected && clients.running.some(isOverdue));
    mover.set(whoMoves());
    const next = whatIsPending();
    if (JSON.stringify(next) !== JSON.stringify(pending.getState())) pending.set(next);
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
    const goal = clients.launch(clients.navigator.action, navigationGoal(pose), request);
    if (owner === 'operator') announce('goal');
    return goal.outcome;
  }

  async function sendAction(command: Command): Promise<Outcome> {
    const { target: name, type, payload, signal } = command;
    const refused = refusal(signal);
    if (refused) return refused;
    const goal = clients.launch({ name, type }, payload, { ...STEP, label: name, signal });
    return awaitAction(context, goal, command);
  }

  async function publishVelocity(command: Command, isOvertaken: () => boolean): Promise<Outcome> {
    const velocity = readVelocity(command.payload);
    if (velocityKindOf(command.type) === null) {
      return wrongType(velocityTopic, 'Twist or TwistStamped', command);
    }
    if (velocity === null) {
      const message = `A message on ${velocityTopic} may set only linear.x and angular.z, as numbers`;
      return { kind: 'failed', code: 'refused', message };
    }
    if (!refusal(command.signal)) await waitUntil(clock, TYPE_WAIT, output.isAsked.getState);
    const refused = isOvertaken() ? CANCELED : refusal(command.signal);
    if (refused) return refused;
    stop.drop();
    clients.cancelOwn();
    return teleop.sendOnce(velocity) ? SENT : NOT_CONNECTED;
  }

  for (const goal of left?.goals ?? [])
    clients.clientOf({ name: goal.action, type: goal.type }).adopt(goal.id, goal, goal);
  if (left?.stopPressedAt) stop.press(left.stopPressedAt);
  else if (wasLeftDriving) teleop.sendZeros();

  link.on('health', derive);
  clients.on('change', derive);
  clients.on('sending', () => teleop.source() === 'step' && teleop.sendZeros());
  for (const source of [output.velocity, stop.pendingSince, odometry]) source.subscribe(derive);
  odometry.subscribe(({ kind }) => {
    const isRollingOn = kind === 'moving' && mover.getState() === 'unknown';
    // Nav2 sends no zero as it is deactivated, and a base with no timeout rolls on.
    if (isRollingOn && clients.cancelLeftover()) teleop.sendZeros();
  });
  // A phone holds timers back while the app is away, and would send what waits on its return.
  isInForeground.subscribe((isOnScreen) => {
    if (isOnScreen) return;
    teleop.letGo();
    interruptionCount++;
    for (const goal of clients.goals) goal.client.withdrawIfUnsent(goal, OFF_SCREEN);
  });
  derive();

  return {
    ...shown,
    mover,
    pending,
    mayStillBeMoving,
    isCancelUnconfirmed,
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
    async rejoinGoal(request) {
      const { navigator } = clients;
      const stored = left?.goals.find(({ action }) => action === navigator.action.name);
      return isWindingDown ? NOT_FOLLOWED : navigator.adopt(stored?.id ?? null, request).outcome;
    },
    reclaimAction({ target: name, type, signal }) {
      const client = clients.clientOf({ name, type });
      const stored = left?.goals.find(({ action }) => action === client.action.name);
      if (!isWindingDown) client.adopt(stored?.id ?? null, { ...STEP, label: name, signal });
    },
    callService: (command) => callService(context, command),
    publish(command) {
      const countBefore = interruptionCount;
      const isOvertaken = (): boolean => interruptionCount !== countBefore;
      return inNamespace(profile, command.target) === velocityTopic
        ? publishVelocity(command, isOvertaken)
        : publish(context, discovery, command, isOvertaken);
    },
    stop() {
      if (closed.aborted) return;
      stop.press(clock.now());
      announce('stop');
    },
    dropStop: stop.drop,
    onTakeover(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async windDown() {
      isWindingDown = true;
      teleop.letGo();
      clients.cancelOwn();
      const hasOwn = (): boolean => clients.running.some(({ state }) => !state.isExternal);
      const isBusy = (): boolean => hasOwn() || stop.state.getState() === 'stopping';
      await waitUntil(clock, PARTING, () => link.status !== 'connected' || !isBusy());
    },
  };
}
