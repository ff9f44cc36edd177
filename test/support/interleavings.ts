import fc from 'fast-check';
import { expect } from 'vitest';

import { createLive } from '@/lib/base/live';
import { BridgeLink } from '@/lib/link/bridgeLink';
import { createDiscovery } from '@/lib/robot/discovery/discovery';
import { createLocalization } from '@/lib/robot/localization/localization';
import { createMotion } from '@/lib/robot/motion/createMotion';
import type { StickTouch } from '@/lib/robot/motion/motion';
import type { PendingMotion } from '@/lib/robot/motion/pendingMotion';
import type { Outcome } from '@/lib/robot/outcome';
import { navigationGoal } from '@/lib/ros/navigation';
import type { BridgeKind } from '@/lib/sim/bridge/kinds';
import { drawFloor, mapPose } from '@/lib/sim/world/world';

import { aPose, aProfile } from './builders';
import { type GoalKey, goalLedger } from './goalLedger';
import { killable } from './killableApp';
import { ManualClock } from './manualClock';
import { type SentFrame, watchApp } from './robotRig';
import { testSimulator } from './simulator';

const HALL = {
  grid: drawFloor({ x: -14, y: -3, widthM: 28, depthM: 6 }, [], 1),
  start: mapPose(0, 0),
};
const STILL = { linear: 0, angular: 0 };
const FAR = navigationGoal(aPose(11, 0)).pose;
const ACTIONS = [
  { target: '/spin', type: 'Spin', payload: { target_yaw: 99 } },
  {
    target: '/drive_on_heading',
    type: 'DriveOnHeading',
    payload: { target: { x: 9 }, speed: 0.1 },
  },
  { target: '/navigate_through_poses', type: 'NavigateThroughPoses', payload: { poses: [FAR] } },
  { target: '/follow_waypoints', type: 'FollowWaypoints', payload: { poses: [FAR, FAR] } },
  { target: '/backup', type: 'BackUp', payload: { target: { x: 9 }, speed: 0.1 } },
];

const STICK_MOVES = ['push', 'push', 'release', 'forget', 'background', 'foreground'] as const;
const OWN_MOVES = [
  'goal',
  'goal',
  'nearGoal',
  'action',
  'action',
  'abort',
  'cancel',
  'stop',
] as const;
const LINK_MOVES = ['drop', 'dropOne', 'refuse', 'stall', 'stallOpen', 'mend', 'mend'] as const;
const ROBOT_MOVES = ['freeze', 'slowAccept', 'abortNavigator', 'restartNavigator'] as const;
const OTHER_MOVES = ['othersGoal', 'othersAction', 'restart', 'restart'] as const;
const MOVES = [...STICK_MOVES, ...OWN_MOVES, ...LINK_MOVES, ...ROBOT_MOVES, ...OTHER_MOVES];

type Move = (typeof MOVES)[number];

const stepsOf = (...moves: Move[]) =>
  fc.array(
    fc.record({
      move: fc.constantFrom(...moves),
      amount: fc.constantFrom(1, -1, 0.3, 0, 4, NaN),
      waitMs: fc.constantFrom(0, 0, 3, 40, 120, 300, 700, 1600, 3100),
    }),
    { minLength: 2, maxLength: 8, size: 'max' },
  );

export const interleaving = fc.record({
  latencyMs: fc.constantFrom(1, 30),
  velocityRoute: fc.constantFrom('auto' as const, 'direct' as const),
  hasEarlierGoal: fc.boolean(),
  isMendedBeforeStop: fc.boolean(),
  // Among all the moves, two that matter to each other would seldom meet.
  steps: fc.oneof(
    stepsOf(...MOVES),
    stepsOf(...STICK_MOVES, ...LINK_MOVES),
    stepsOf(...OWN_MOVES, ...LINK_MOVES, 'freeze', 'slowAccept'),
    stepsOf(...OWN_MOVES, ...ROBOT_MOVES, ...OTHER_MOVES, 'drop'),
    stepsOf('goal', 'othersGoal', 'slowAccept', 'drop', 'restart'),
  ),
});

export type Interleaving = typeof interleaving extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays it on the link and the owner of motion, presses Stop, mends the network, and checks. */
export async function playInterleaving(bridge: BridgeKind, scenario: Interleaving) {
  const { latencyMs, velocityRoute, hasEarlierGoal, isMendedBeforeStop, steps } = scenario;
  const clock = new ManualClock();
  const profile = aProfile({ velocityRoute });
  const rates = { feedbackHz: 4, tfHz: 5, poseHz: 1 };
  const simulator = testSimulator(clock, { bridge, latencyMs, world: HALL, rates });
  if (hasEarlierGoal) {
    simulator.setFault('ignore-goals');
    simulator.setFault('ignore-goals', false);
  }

  const faults: string[] = [];
  let touch: { grip: StickTouch; reportedAtMs: number; stopReporting(): void } | null = null;
  /** The touch may drive: it is down, and no Stop, outage or backgrounding has come since. */
  let mayDrive = false;
  let mayStartGoal = false;
  const isMinimal = bridge === 'minimal';
  const isOpen = (socket: number) => phone.sockets.has(socket);
  const ledger = goalLedger({ clock, simulator, isMinimal, isOpen, faults });
  const onFrame = (frame: SentFrame['frame'], socket: number) => {
    const { op, id, topic, msg, action, args } = frame;
    if (op === 'send_action_goal') {
      if (!mayStartGoal) faults.push('a goal after Stop');
      ledger.noteSent(args.pose?.pose.position.y ?? action, { id, socket });
    }
    if (op !== 'publish' || !topic?.startsWith('/cmd_vel')) return;
    const [linear, angular] = [msg?.linear?.x ?? 0, msg?.angular?.z ?? 0];
    if (linear === 0 && angular === 0) return;
    const isHeld = mayDrive && touch && clock.uptimeMs() - touch.reportedAtMs <= 500;
    if (!isHeld) faults.push('motion without a held stick');
    const isWithin =
      Math.abs(linear) <= profile.maxLinear && Math.abs(angular) <= profile.maxAngular;
    if (!isWithin) faults.push('motion beyond the limits');
  };
  const phone: ReturnType<typeof watchApp> = watchApp(clock, simulator.dial, onFrame);

  function startApp(pending: PendingMotion | null) {
    const process = killable(phone);
    const closer = new AbortController();
    const link = new BridgeLink({ ...process, url: 'ws://127.0.0.1' });
    const context = { profile, link, clock: process.clock, closed: closer.signal };
    const isInForeground = createLive(true);
    const discovery = createDiscovery(context);
    const localization = createLocalization(context, { discovery });
    const motion = createMotion(context, { discovery, localization, isInForeground, pending });
    link.on('status', () => (mayDrive = false));
    motion.stopState.subscribe((state) => state === 'stopped' && ledger.noteStopped());
    const outcomes: Promise<unknown>[] = [];
    return { ...process, closer, link, isInForeground, motion, outcomes };
  }

  let app = startApp(null);
  let aborter = new AbortController();
  let goalCount = 0;
  const unusedActions = [...ACTIONS];
  const takeAction = (amount: number) =>
    unusedActions.splice(Math.abs(Math.round((amount || 0.2) * 7)) % unusedActions.length, 1)[0];
  const nextPose = (x: number) => aPose(x, ++goalCount / 1000);
  const start = (key: GoalKey, send: (signal: AbortSignal) => Promise<Outcome>) => {
    aborter = new AbortController();
    mayStartGoal = true;
    const endsBefore = simulator.log.goalEnds.length;
    const judge = ({ kind }: Outcome) => {
      const hasArrived = simulator.log.goalEnds
        .slice(endsBefore)
        .some(({ status }) => status === 4);
      if (kind === 'succeeded' && (!hasArrived || ledger.isLive(key))) {
        faults.push(`${key} reads as succeeded, and has not`);
      }
    };
    app.outcomes.push(send(aborter.signal).then(judge));
  };
  const navigate = (x: number) => {
    const pose = nextPose(x);
    start(pose.y, (signal) => app.motion.navigate({ owner: 'operator', pose, label: '', signal }));
  };
  const release = () => {
    mayDrive = false;
    touch?.stopReporting();
    touch?.grip.release();
    touch = null;
  };
  const impair = (how: () => void) => () => (ledger.noteImpaired(), how());
  const moves: Record<Move, (amount: number) => void> = {
    push(amount) {
      release();
      const grip = app.motion.grabStick();
      const report = () => {
        touch!.reportedAtMs = clock.uptimeMs();
        grip.report(amount, amount / 2);
      };
      touch = { grip, reportedAtMs: 0, stopReporting: clock.every(100, report) };
      mayDrive = app.link.status === 'connected' && app.isInForeground.getState();
      report();
    },
    release,
    forget: () => touch?.stopReporting(),
    background() {
      mayDrive = false;
      app.isInForeground.set(false);
    },
    foreground: () => app.isInForeground.set(true),
    goal: (amount) => navigate(amount > 0 ? 11 : -11),
    nearGoal: () => navigate(simulator.pose().x + 0.1),
    action(amount) {
      const action = takeAction(amount);
      if (!action) return;
      const step = { ...action, type: `nav2_msgs/action/${action.type}`, timeoutSec: 60 };
      start(action.target, (signal) => app.motion.sendAction({ ...step, signal }));
    },
    abort: () => aborter.abort(),
    cancel: () => app.motion.cancelGoal(),
    stop() {
      mayDrive = mayStartGoal = false;
      ledger.noteStopPressed();
      app.motion.stop();
    },
    drop: simulator.dropSockets,
    dropOne(amount) {
      const open = [...phone.sockets.keys()];
      phone.cut(open[Math.abs(Math.round((amount || 0) * 10)) % open.length]);
    },
    refuse: () => simulator.refuseDials(),
    stall: impair(simulator.stall),
    stallOpen: impair(simulator.stallOpenSockets),
    mend() {
      ledger.noteMended();
      simulator.refuseDials(false);
      simulator.resume();
      simulator.thaw();
    },
    freeze: impair(simulator.freeze),
    slowAccept: () => void (simulator.settings.acceptMs = 2000),
    abortNavigator: simulator.nav2.abortNavigator,
    restartNavigator() {
      ledger.noteNavigatorKilled();
      simulator.nav2.killNavigator();
      simulator.nav2.restartNavigator();
    },
    othersGoal(amount) {
      const pose = nextPose(amount > 0 ? 11 : -11);
      ledger.noteOthers(pose.y);
      simulator.sendGoal(pose);
    },
    othersAction(amount) {
      const action = takeAction(amount);
      if (!action) return;
      ledger.noteOthers(action.target);
      simulator.send(action.target, action.payload);
    },
    restart() {
      const stored = app.motion.pending.getState();
      app.kill();
      release();
      ledger.noteKilled(stored?.goals.map(({ pose, action }) => pose?.y ?? action) ?? []);
      app = startApp(stored);
    },
  };

  await clock.advance(hasEarlierGoal ? 200 : 900);
  for (const { move, amount, waitMs } of steps) {
    moves[move](amount);
    if (waitMs > 0) await clock.advance(waitMs);
  }
  const { link, motion } = app;
  if (isMendedBeforeStop) {
    release();
    moves.mend(0);
    await clock.advance(10);
    link.retry();
    await clock.advanceUntil(
      () => link.health.isResponsive && !link.health.hasPendingZeros,
      20_000,
    );
    // Motion that a closed socket delivers late shows in odometry alone.
    const isZeroLast = () =>
      simulator.log.velocities.slice(-1).every((v) => !v.linear && !v.angular);
    const isMasked = () => isMinimal || motion.mover.getState().endsWith('Goal');
    await clock.advance(100);
    await clock.advanceUntil(() => isZeroLast() || isMasked(), 4000);
  }
  moves.stop(0);
  moves.mend(0);
  link.retry();

  const stopState = motion.stopState.getState;
  const isDecided = () => stopState() !== 'stopping' && stopState() !== 'pending';
  const hasExcuse = () => ledger.hasOwnOutOfReach() || ledger.hasOthersSinceStop();
  await clock.advanceUntil(
    () => isDecided() && (stopState() !== 'unconfirmed' || hasExcuse()),
    20_000,
  );
  if (stopState() === 'stopped' && !isMinimal && !hasExcuse()) {
    expect(simulator.velocity()).toEqual(STILL);
  }
  await clock.advance(simulator.settings.acceptMs + 700);
  if (!ledger.checkEnded() && !hasExcuse()) {
    await clock.advanceUntil(
      () => !simulator.velocity().linear && !simulator.velocity().angular,
      1000,
    );
  }

  release();
  ledger.stopWatching();
  await clock.advanceThrough(motion.windDown());
  app.closer.abort();
  await clock.advanceThrough(Promise.all([link.close(), ...app.outcomes]), 1000);
  expect({ faults, sockets: phone.sockets.size, timers: phone.timers.size }).toEqual({
    faults: [],
    sockets: 0,
    timers: 0,
  });
}
