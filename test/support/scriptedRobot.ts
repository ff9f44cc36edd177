import type { Pose2D } from '@/lib/base/geometry/pose';
import { createLive } from '@/lib/base/live';
import type { CaptureRequest, CaptureResult, Photographer } from '@/lib/capture/photographer';
import { NO_MAP } from '@/lib/model/knownMap';
import type { CapturedImage } from '@/lib/model/photo';
import type { ConnectionStatus } from '@/lib/robot/connection';
import type { LifecycleState } from '@/lib/robot/discovery/discovery';
import type { DockingRequest } from '@/lib/robot/docking/dockingJob';
import type { PoseEstimate } from '@/lib/robot/localization/localization';
import type {
  Command,
  GoalRequest,
  Mover,
  NavGoal,
  TakenBy,
  Takeover,
  TakeoverListener,
} from '@/lib/robot/motion/motion';
import type { Outcome } from '@/lib/robot/outcome';
import { lastKnownPose } from '@/lib/robot/power/power';
import { contactOf, type DockPlace, UNKNOWN_POWER } from '@/lib/robot/power/powerState';
import type { Robot } from '@/lib/robot/robot';

import { aPose, aProfile } from './builders';

export const SUCCEEDED: Outcome = { kind: 'succeeded', message: '' };
export const NO_ROUTE: Outcome = { kind: 'failed', code: 'aborted', message: 'No route' };
export const UNKNOWN: Outcome = { kind: 'unknown', message: 'The link was lost' };

export interface Ask {
  kind: 'navigate' | 'rejoin' | 'service' | 'publish' | 'action' | 'capture';
  /** A goal's label, a command's target or a photo's kind. */
  name: string;
  signal?: AbortSignal;
  goal?: GoalRequest;
  capture?: CaptureRequest;
  outcome?: Outcome;
  answer(outcome: Outcome): void;
}

/** The parts of a robot that a runner uses. It does nothing until a test answers what was asked. */
export class ScriptedRobot {
  asks: Ask[] = [];
  onAsk: (ask: Ask) => void = () => {};
  linkKeepers = 0;
  readonly status = createLive<ConnectionStatus>('connected');
  readonly isInForeground = createLive(true);
  readonly goal = createLive<NavGoal | null>(null);
  readonly estimate = createLive<PoseEstimate>({ kind: 'localized', pose: aPose(), source: 'tf' });
  readonly mover = createLive<Mover>('nobody');
  readonly power = createLive(UNKNOWN_POWER);
  readonly isLost = createLive(false);
  readonly maps = {
    identity: createLive(NO_MAP),
    settled: async () => this.maps.identity.getState(),
  };
  navigatorState: LifecycleState = 'unknown';
  /** Where set, a goal that succeeds leaves the robot this far short of it. */
  shortByM = 0;
  private takeoverListeners = new Set<TakeoverListener>();

  get last() {
    return this.asks.at(-1)!;
  }

  get names() {
    return this.asks.map(({ kind, name }) => `${kind} ${name}`);
  }

  moveTo(pose: Pose2D) {
    this.estimate.set({ kind: 'localized', pose, source: 'tf' });
  }

  showMap(id: string) {
    const { identity } = this.maps;
    if (identity.getState().id !== id)
      identity.set({ id, isOther: (other) => !!other && other !== id });
  }

  takeOver(takeover: Takeover, by: TakenBy = 'us', ageMs = 0) {
    for (const listener of this.takeoverListeners) listener(takeover, by, ageMs, false);
  }

  readonly photographer: Photographer = {
    capture: async (capture): Promise<CaptureResult> => {
      const { filing, signal } = capture;
      const outcome = await this.ask({ kind: 'capture', name: filing.kind, signal, capture });
      if (outcome.kind === 'canceled') return outcome;
      if (outcome.kind === 'failed' && outcome.code === 'storage')
        return { ...outcome, code: 'storage' };
      if (outcome.kind !== 'succeeded')
        return { kind: 'failed', code: 'noImage', message: 'No image' };
      return {
        kind: 'saved',
        photo: { ...filing, id: `photo-${this.asks.length}` } as CapturedImage,
      };
    },
    keep: () => Promise.reject(new Error('A runner keeps no frame of its own')),
    catchUp() {},
    subjects: {} as Photographer['subjects'],
  };

  readonly robot = {
    profile: aProfile(),
    isInForeground: this.isInForeground,
    power: {
      state: this.power,
      contact: (home: DockPlace | null) =>
        contactOf(this.power.getState(), lastKnownPose(this.estimate.getState()), home),
    },
    docking: {
      dock: (_: unknown, request: DockingRequest) =>
        this.power.getState().isDocked ? SUCCEEDED : this.docking('/dock_robot', request),
      undock: (_: unknown, request: DockingRequest) => this.docking('/undock_robot', request),
      rejoin: (_: unknown, name: string, signal: AbortSignal) =>
        this.ask({ kind: 'rejoin', name, signal }),
    },
    trouble: { warnings: createLive([]) },
    camera: { glance() {} },
    map: { grid: createLive(null) },
    localization: {
      estimate: this.estimate,
      isLost: this.isLost,
      odometry: createLive({ kind: 'unheard', isLate: false }),
    },
    discovery: { navigatorState: async () => this.navigatorState },
    connection: {
      status: this.status,
      keepTrying: () => {
        this.linkKeepers += 1;
        let isKept = true;
        return () => ((this.linkKeepers -= Number(isKept)), (isKept = false));
      },
    },
    motion: {
      goal: this.goal,
      mover: this.mover,
      stopState: createLive('idle'),
      mayStillBeMoving: createLive(false),
      isCancelUnconfirmed: createLive(false),
      navigate: (goal: GoalRequest) =>
        this.ask({ kind: 'navigate', name: goal.label, signal: goal.signal, goal }),
      rejoinGoal: (goal: GoalRequest) =>
        this.ask({ kind: 'rejoin', name: goal.label, signal: goal.signal, goal }),
      callService: (command: Command) => this.command('service', command),
      publish: (command: Command) => this.command('publish', command),
      sendAction: (command: Command) => this.command('action', command),
      reclaimAction: () => {},
      onTakeover: (listener: TakeoverListener) => {
        this.takeoverListeners.add(listener);
        return () => this.takeoverListeners.delete(listener);
      },
    },
  } as unknown as Robot;

  private docking(target: string, { motion, signal }: DockingRequest) {
    return motion.sendAction({ target, type: '', payload: {}, timeoutSec: 900, signal });
  }

  private command(kind: Ask['kind'], { target, signal }: Command) {
    return this.ask({ kind, name: target, signal });
  }

  private ask(question: Omit<Ask, 'answer'>) {
    return new Promise<Outcome>((resolve) => {
      const ask: Ask = {
        ...question,
        answer: (outcome) => {
          if (ask.outcome) return;
          ask.outcome = outcome;
          if (outcome.kind === 'succeeded' && ask.goal) {
            this.moveTo({ ...ask.goal.pose, y: ask.goal.pose.y - this.shortByM });
          }
          resolve(outcome);
        },
      };
      question.signal?.addEventListener('abort', () => ask.answer({ kind: 'canceled' }));
      this.asks.push(ask);
      this.onAsk(ask);
    });
  }
}
