import fc from 'fast-check';
import { expect } from 'vitest';

import { createLive } from '@/lib/base/live';
import { BridgeLink } from '@/lib/link/bridgeLink';
import { createMotion } from '@/lib/robot/motion/createMotion';
import type { StickGrip } from '@/lib/robot/motion/motion';
import type { Outcome } from '@/lib/robot/outcome';
import type { BridgeKind } from '@/lib/sim/bridge/kinds';
import { drawFloor, mapPose } from '@/lib/sim/world/world';

import { aPose, aProfile } from './builders';
import { goalLedger } from './goalLedger';
import { ManualClock } from './manualClock';
import { type SentFrame, watchApp } from './robotRig';
import { testSimulator } from './simulator';

const HALL = {
  grid: drawFloor({ x: -8, y: -2, widthM: 16, depthM: 4 }, [], 1),
  start: mapPose(0, 0),
};
const STILL = { linear: 0, angular: 0 };
const NO_CATALOG = createLive({ topics: null, services: null, actions: null });

const MOVES = [
  ...['push', 'push', 'release', 'forget', 'goal', 'goal', 'nearGoal', 'spin', 'abort', 'cancel'],
  ...['stop', 'stop', 'drop', 'dropOne', 'refuse', 'stall', 'stallOpen', 'freeze', 'mend', 'mend'],
  ...['background', 'foreground'],
] as const;

/** Among all the moves, two goals and a fault between them would seldom meet. */
const GOAL_MOVES: (typeof MOVES)[number][] = [
  ...(['goal', 'goal', 'goal', 'spin', 'spin', 'abort', 'stop', 'mend'] as const),
  ...(['drop', 'dropOne', 'stall', 'stallOpen', 'freeze'] as const),
];

const stepsOf = (moves: readonly (typeof MOVES)[number][]) =>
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
  hasEarlierGoal: fc.boolean(),
  isMendedBeforeStop: fc.boolean(),
  steps: fc.oneof(stepsOf(MOVES), stepsOf(GOAL_MOVES)),
});

export type Interleaving = typeof interleaving extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays it on the link and the owner of motion, presses Stop, mends the network, and checks. */
export async function playInterleaving(bridge: BridgeKind, scenario: Interleaving) {
  const clock = new ManualClock();
  const profile = aProfile();
  const { latencyMs, hasEarlierGoal, isMendedBeforeStop, steps } = scenario;
  const simulator = testSimulator(clock, {
    bridge,
    latencyMs,
    world: HALL,
    rates: { feedbackHz: 2 },
  });
  if (hasEarlierGoal) {
    simulator.setFault('ignore-goals');
    simulator.setFault('ignore-goals', false);
  }

  const faults: string[] = [];
  let touch: { grip: StickGrip; reportedAtMs: number; stopReporting(): void } | null = null;
  /** The touch may drive: it is down, and no Stop, outage or backgrounding has come since. */
  let mayDrive = false;
  let mayStartGoal = false;
  const isMinimal = bridge === 'minimal';
  const ledger = goalLedger({ clock, simulator, isMinimal, sockets: () => app.sockets }, faults);
  const onFrame = ({ op, id, topic, msg }: SentFrame['frame'], socket: number) => {
    if (op === 'send_action_goal' && !mayStartGoal) faults.push('a goal after Stop');
    if (op === 'send_action_goal') ledger.noteSent(id, socket);
    if (op !== 'publish' || topic !== '/cmd_vel') return;
    const [linear, angular] = [msg?.linear?.x ?? 0, msg?.angular?.z ?? 0];
    if (linear === 0 && angular === 0) return;
    const isHeld = mayDrive && touch && clock.uptimeMs() - touch.reportedAtMs <= 500;
    if (!isHeld) faults.push('motion without a held stick');
    const isWithin =
      Math.abs(linear) <= profile.maxLinear && Math.abs(angular) <= profile.maxAngular;
    if (!isWithin) faults.push('motion beyond the limits');
  };
  const app: ReturnType<typeof watchApp> = watchApp(
    clock,
    simulator.dial,
    onFrame,
    ledger.noteReceived,
  );

  const closer = new AbortController();
  const unused = () => () => undefined;
  const deliveries = { grid: unused, pictures: unused };
  const link = new BridgeLink({ ...app, url: 'ws://127.0.0.1', installId: 'test', deliveries });
  const isInForeground = createLive(true);
  const motion = createMotion(
    { profile, link, clock: app.clock, closed: closer.signal },
    { isInForeground, discovery: { catalog: NO_CATALOG, topicType: async () => null } },
  );
  link.on('status', () => (mayDrive = false));
  motion.stopState.subscribe((state) => state === 'stopped' && ledger.noteStopped());

  const outcomes: Promise<Outcome>[] = [];
  let aborter = new AbortController();
  let wasImpaired = false;
  const start = (send: (signal: AbortSignal) => Promise<Outcome>) => {
    aborter = new AbortController();
    mayStartGoal = true;
    outcomes.push(send(aborter.signal));
  };
  const navigate = (x: number) =>
    start((signal) => motion.navigate({ owner: 'operator', pose: aPose(x), label: '', signal }));
  const release = () => {
    mayDrive = false;
    touch?.stopReporting();
    touch?.grip.release();
  };
  const impair = (how: () => void) => () => ((wasImpaired = true), ledger.noteImpaired(), how());
  const moves: Record<(typeof MOVES)[number], (amount: number) => void> = {
    push(amount) {
      release();
      const grip = motion.grabStick();
      const report = () => {
        touch!.reportedAtMs = clock.uptimeMs();
        grip.report(amount, amount / 2);
      };
      touch = { grip, reportedAtMs: 0, stopReporting: clock.every(100, report) };
      mayDrive = link.status === 'connected' && isInForeground.getState();
      report();
    },
    release,
    forget: () => touch?.stopReporting(),
    goal: (amount) => navigate(amount > 0 ? 6 : -6),
    nearGoal: () => navigate(simulator.pose().x + 0.1),
    spin() {
      const spin = { target: '/spin', type: 'nav2_msgs/action/Spin', payload: { target_yaw: 99 } };
      start((signal) => motion.sendAction({ ...spin, timeoutSec: 60, signal }));
    },
    abort: () => aborter.abort(),
    cancel: () => motion.cancelGoal(),
    stop() {
      mayDrive = mayStartGoal = false;
      motion.stop();
    },
    drop: simulator.dropSockets,
    dropOne(amount) {
      const open = [...app.sockets.keys()];
      const socket = open[Math.abs(Math.round((amount || 0.7) * 10)) % open.length];
      // No app can recall a goal that a dead socket delivers late.
      if (!ledger.holdsUpGoalOn(socket)) app.cut(socket);
    },
    refuse: () => simulator.refuseDials(),
    stall: impair(simulator.stall),
    stallOpen: impair(simulator.stallOpenSockets),
    freeze: impair(() => (ledger.noteFrozen(), simulator.freeze())),
    mend() {
      ledger.noteMended();
      simulator.refuseDials(false);
      simulator.resume();
      simulator.thaw();
    },
    background() {
      mayDrive = false;
      isInForeground.set(false);
    },
    foreground: () => isInForeground.set(true),
  };

  await clock.advance(hasEarlierGoal ? 200 : 900);
  for (const { move, amount, waitMs } of steps) {
    moves[move](amount);
    if (waitMs > 0) await clock.advance(waitMs);
  }
  if (isMendedBeforeStop) {
    release();
    moves.mend(0);
    await clock.advance(10);
    link.retry();
    await clock.advanceUntil(() => link.health.isResponsive && !link.health.owesZeros, 20_000);
    await clock.advance(100);
    expect(simulator.log.velocities.at(-1) ?? STILL).toMatchObject(STILL);
  }
  moves.stop(0);
  moves.mend(0);
  link.retry();

  // A minimal bridge has no way to reach a goal whose socket is gone, and Stop must then say so.
  const isDecided = () => motion.stopState.getState() === 'stopped';
  const isGivenUp = () =>
    ledger.hasGoalOutOfReach() && motion.stopState.getState() === 'unconfirmed';
  await clock.advanceUntil(() => isDecided() || isGivenUp(), 20_000);
  if (isDecided()) {
    await clock.advance(wasImpaired ? 1500 : 200);
    expect(simulator.liveGoals()).toEqual([]);
    expect(simulator.velocity()).toEqual(STILL);
  }

  release();
  await clock.advanceThrough(motion.windDown());
  closer.abort();
  await clock.advanceThrough(Promise.all([link.close(), ...outcomes]), 1000);
  ledger.checkOverlaps();
  expect({ faults, sockets: app.sockets.size, timers: app.timers.size }).toEqual({
    faults: [],
    sockets: 0,
    timers: 0,
  });
  const successes = (await Promise.all(outcomes)).filter(({ kind }) => kind === 'succeeded');
  const arrivals = simulator.log.goalEnds.filter(({ status }) => status === 4);
  expect(successes.length).toBeLessThanOrEqual(arrivals.length);
}
