import type { Dial, SocketHandlers } from '@/lib/base/socket';
import type { Clock } from '@/lib/base/time/clock';
import type { RobotProfile } from '@/lib/model/profile';
import { createRobot } from '@/lib/robot/createRobot';
import type { GoalRequest } from '@/lib/robot/motion/motion';
import type { PendingMotion } from '@/lib/robot/motion/pendingMotion';
import type { Outcome } from '@/lib/robot/outcome';
import type { BridgeKind } from '@/lib/sim/bridge/kinds';
import type { SimulatorOptions } from '@/lib/sim/simulator';

import { aPose, aProfile } from './builders';
import { ManualClock } from './manualClock';
import { mortalClock } from './mortal';
import { testSimulator } from './simulator';

export const FULL_BRIDGES = ['jazzy', 'humble', 'jazzy-old', 'humble-old'] satisfies BridgeKind[];
export const ALL_BRIDGES = [...FULL_BRIDGES, 'minimal'] satisfies BridgeKind[];

export interface RigOptions extends Partial<Omit<SimulatorOptions, 'clock'>> {
  clock?: ManualClock;
  profile?: Partial<RobotProfile>;
  /** Keeps every frame that the app sends in `sent`. Leave it off for long runs. */
  isRecording?: boolean;
}

export interface SentFrame {
  atMs: number;
  socket: number;
  frame: {
    op: string;
    topic?: string;
    service?: string;
    msg?: { linear?: { x: number }; angular?: { z: number }; [field: string]: unknown };
    [field: string]: unknown;
  };
}

/** A dial and a clock for the app, which keep count of the sockets and timers that it has open. */
export function watchApp(
  clock: Clock,
  dialRobot: Dial,
  onFrame?: (frame: SentFrame['frame'], socket: number) => void,
  onReceived?: (text: string) => void,
) {
  const dialledAtMs: number[] = [];
  const sockets = new Map<number, SocketHandlers & { hangUp(): void }>();
  const { clock: appClock, held: timers } = mortalClock(clock);
  const dial: Dial = (url, handlers) => {
    const index = dialledAtMs.push(clock.uptimeMs()) - 1;
    const onClose = () => (sockets.delete(index), handlers.onClose());
    const onText = (text: string) => (onReceived?.(text), handlers.onText(text));
    const socket = dialRobot(url, { ...handlers, onText, onClose });
    sockets.set(index, { ...handlers, onClose, hangUp: socket.close });
    return {
      send(text) {
        onFrame?.(JSON.parse(text), index);
        socket.send(text);
      },
      close: () => (sockets.delete(index), socket.close()),
    };
  };
  const cut = (index = -1) => {
    const socket = sockets.get(index);
    socket?.hangUp();
    socket?.onClose();
  };
  return { dial, clock: appClock, dialledAtMs, sockets, timers, cut };
}

/** A real Robot, over the real link, on the in-memory simulator and a manual clock. */
export function robotRig(options: RigOptions = {}) {
  const { clock = new ManualClock(), profile: changes, isRecording, ...simulatorOptions } = options;
  const simulator = testSimulator(clock, simulatorOptions);
  const profile = aProfile(changes);
  const sent: SentFrame[] = [];
  const record = (frame: SentFrame['frame'], socket: number) =>
    sent.push({ atMs: clock.uptimeMs(), socket, frame });
  let fragmentCount = 0;
  const app = watchApp(clock, simulator.dial, isRecording ? record : undefined, (text) => {
    if (text.slice(0, 40).includes('"fragment"')) fragmentCount++;
  });
  const { dial, dialledAtMs, sockets, timers } = app;
  const newRobot = (pending?: PendingMotion | null) =>
    createRobot({ profile, dial, clock: app.clock, pending });

  const rig = {
    clock,
    simulator,
    profile,
    robot: newRobot(),
    /** Another Robot on the same simulator, as after a restart of the app. */
    newRobot,
    sent,
    dialledAtMs,
    /** The app's sockets that are open or dialling, by the order of their dials. */
    sockets,
    /** Drops one socket and leaves the others. */
    cut: app.cut,
    fragmentCount: () => fragmentCount,
    openTimerCount: () => timers.size,
    status: () => rig.robot.connection.status.getState(),
    untilConnected: () => clock.advanceUntil(() => rig.status() === 'connected'),
    close: () => clock.advanceThrough(rig.robot.close()),
  };
  return rig;
}

export type RobotRig = ReturnType<typeof robotRig>;

/** The same, connected, with the velocity type and the goal list settled. */
export async function connectedRig(options: RigOptions = {}) {
  const rig = robotRig(options);
  await rig.untilConnected();
  await rig.clock.advance(1200);
  return rig;
}

/** Reports every 100 ms, as the joystick does under a resting finger. */
export function holdStick({ robot, clock }: RobotRig, forward = 1, turn = 0) {
  const grip = robot.motion.grabStick();
  grip.report(forward, turn);
  const stopReporting = clock.every(100, () => grip.report(forward, turn));
  return { grip, stopReporting, release: () => (stopReporting(), grip.release()) };
}

/** Sends a goal, and lets a test look at how it stands. */
export function startGoal({ robot }: RobotRig, x: number, changes: Partial<GoalRequest> = {}) {
  const controller = new AbortController();
  const goal = {
    outcome: null as Outcome | null,
    abort: () => controller.abort(),
    ended: robot.motion.navigate({
      owner: 'mission',
      pose: aPose(x, 0),
      label: `x ${x}`,
      signal: controller.signal,
      ...changes,
    }),
  };
  void goal.ended.then((outcome) => (goal.outcome = outcome));
  return goal;
}
