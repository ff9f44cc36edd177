import { awaitAction, callService, CANCELED, publish, SENT, wrongType } from './commands';
import { watchDoubts } from './doubts';
import { NOT_CONNECTED } from './goalVerdict';
import { HandDriving } from './handDriving';
import type { Command, GoalRequest, Motion, Mover, PendingMotion, Takeover } from './motion';
import { Navigation } from './navigation';
import { OwnGoals } from './ownGoals';
import { Stopping } from './stopping';
import { type TypeFinder, VelocityOutput } from './velocityOutput';
import { waitUntil } from './waitUntil';
import { catchAndLog } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import { NAVIGATE_TYPE, navigationGoal } from '../../ros/navigation';
import { readVelocity, velocityKindOf } from '../../ros/velocity';
import type { Outcome } from '../outcome';
import type { PartContext } from '../robot';

const TYPE_WAIT_MS = 1500;
const PARTING_MS = 1500;
const STICK_HELD: Outcome = { kind: 'notSent', message: 'The joystick is being held' };
const OFF_SCREEN: Outcome = { kind: 'notSent', message: 'The app left the screen first' };

export interface OwnedMotion extends Motion {
  /** Stops what this app started, and waits briefly to see it end. Nothing starts afterwards. */
  windDown(): Promise<Omit<PendingMotion, 'hasZeros'>>;
}

interface MotionParts {
  discovery: TypeFinder;
  isInForeground: Live<boolean>;
  pending?: PendingMotion | null;
}

export function createMotion(
  context: PartContext,
  { discovery, isInForeground, pending }: MotionParts,
): OwnedMotion {
  const { profile, link, closed } = context;
  const listeners = new Set<(takeover: Takeover, by: 'us') => void>();
  const mayDrive = createLive(isInForeground.getState());
  const output = new VelocityOutput(context, discovery);
  const own = new OwnGoals(context);
  const navigation = new Navigation(context, own);
  const hand = new HandDriving(context, output, mayDrive, () => {
    own.cancel();
    stopping.yieldToStick();
    announce('stick');
  });
  const stopping = new Stopping(context, { hand, own, navigation });
  const wasLeftMoving = !!pending && (pending.hasZeros || pending.goals.length > 0);
  const doubts = watchDoubts(context, { own, navigation }, wasLeftMoving);
  let isWindingDown = false;
  let interruptionCount = 0;

  function announce(takeover: Takeover): void {
    interruptionCount++;
    for (const listener of [...listeners]) catchAndLog(() => listener(takeover, 'us'));
  }

  /** A phone holds timers back while the app is away, and would send these on its return. */
  function followScreen(isOnScreen: boolean): void {
    mayDrive.set(isOnScreen && !isWindingDown);
    if (isOnScreen) return;
    interruptionCount++;
    own.withdrawUnsent(OFF_SCREEN);
  }

  /** Why nothing that moves the robot may start now, if so. */
  function refusal(signal?: AbortSignal): Outcome | null {
    if (signal?.aborted) return CANCELED;
    if (link.status !== 'connected' || isWindingDown || closed.aborted) return NOT_CONNECTED;
    if (!isInForeground.getState()) return OFF_SCREEN;
    return hand.isStickPushed ? STICK_HELD : null;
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
    hand.endPulse();
    const { action } = own.navigator.board;
    const goal = own.launch({ action, type: NAVIGATE_TYPE, args: navigationGoal(pose), signal });
    navigation.show(goal, request);
    if (owner === 'operator') announce('goal');
    return goal.outcome;
  }

  async function rejoinGoal(goalId: string | null, request: GoalRequest): Promise<Outcome> {
    if (isWindingDown || closed.aborted) return { kind: 'unknown', message: 'Not connected' };
    const goal = own.rejoin(own.navigator.board, goalId, request.signal);
    if (goalId !== null) navigation.show(goal, request);
    return goal.outcome;
  }

  async function sendAction(command: Command): Promise<Outcome> {
    const { target, type, payload: args, signal } = command;
    const refused = refusal(signal);
    if (refused) return refused;
    hand.endPulse();
    const action = inNamespace(profile, target);
    const goal = own.launch({ action, type, args, signal });
    if (goal.server === own.navigator) {
      navigation.show(goal, { owner: 'mission', pose: null, label: action });
    }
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
    if (!refusal(command.signal)) await waitUntil(context, output.isReady.getState, TYPE_WAIT_MS);
    const refused = isOvertaken() ? CANCELED : refusal(command.signal);
    if (refused) return refused;
    own.cancel();
    stopping.withdrawConfirmation();
    return hand.pulse(velocity) ? SENT : NOT_CONNECTED;
  }

  closed.addEventListener('abort', isInForeground.subscribe(followScreen));
  for (const owed of pending?.goals ?? []) own.rejoin(owed, owed.id).cancel();
  if (pending?.stopPressedAt) stopping.press();
  else if (pending?.hasZeros) hand.halt();

  const mover = createLive<Mover>('nobody');
  function followMover(): void {
    const goalOwner = navigation.isUnderWay && navigation.goal.getState()?.owner;
    if (hand.isStickPushed) mover.set('stick');
    else if (goalOwner === 'external') mover.set('externalGoal');
    else mover.set(goalOwner || own.running.length > 0 ? 'ownGoal' : 'nobody');
  }
  output.velocity.subscribe(followMover);
  navigation.goal.subscribe(followMover);
  own.on('change', followMover);

  return {
    velocity: output.velocity,
    ...doubts,
    mover,
    stickFault: createLive(null),
    stickRoute: createLive(null),
    stopDoubt: createLive(null),
    pending: createLive(pending ?? null),
    setStickRoute: () => undefined,
    dropStop: () => stopping.yieldToStick(),
    goal: navigation.goal,
    stopState: stopping.state,
    grabStick: () => hand.grab(),
    navigate,
    rejoinGoal,
    sendAction,
    reclaimAction({ target, type, signal }) {
      if (isWindingDown || closed.aborted) return;
      own.rejoin({ action: inNamespace(profile, target), type }, null, signal);
    },
    cancelGoal: () => navigation.cancel(),
    dismissGoal: () => navigation.dismiss(),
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
      stopping.press();
      announce('stop');
    },
    onTakeover(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async windDown() {
      isWindingDown = true;
      mayDrive.set(false);
      own.cancelAfresh();
      const isQuiet = (): boolean =>
        own.running.length === 0 && stopping.state.getState() !== 'stopping';
      await waitUntil(context, () => link.status !== 'connected' || isQuiet(), PARTING_MS);
      return {
        stopPressedAt: stopping.isPending ? context.clock.now() : null,
        goals: own.identified,
      };
    },
  };
}
