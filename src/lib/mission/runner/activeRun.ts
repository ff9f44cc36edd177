import { createJournal } from './journal';
import { createPerformer } from './performer';
import type { RunClock } from './runClock';
import type { LiveRun } from './runner';
import { extendTrail } from './trail';
import { logEvent } from '../../base/diagnostics';
import type { Point } from '../../base/geometry/pose';
import type { LiveSource } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Photographer } from '../../capture/photographer';
import type { LastSeen } from '../../db/runRecords';
import type { Storage } from '../../db/storage';
import type { MapWatch } from '../../model/knownMap';
import type { Robot } from '../../robot/robot';
import type { RunFact } from '../events';
import type { StepActivity } from '../progress/activity';
import { withTimes } from '../progress/stepTimes';
import { advance } from '../rules/advance';
import { isUnfinished } from '../state';

/** With no event to store, the trail and the time still are: a killed app is dated by them. */
const WRITE_EVERY_MS = { busy: 3000, idle: 30_000 };

export interface RunnerParts {
  robot: Robot;
  storage: Storage;
  photographer: Photographer;
  maps: MapWatch;
}

interface ActiveRunParts extends RunnerParts {
  clock: RunClock;
  activity: LiveSource<StepActivity | null>;
  trail: LiveSource<readonly Point[]>;
  onChange(run: LiveRun): void;
}

/** One run in progress: each fact goes through the rules, into the record and on to the robot. */
export interface ActiveRun {
  now(): number;
  dispatch(fact: RunFact): void;
  seeRobotAt(point: Point): void;
  /** Resolves with null once all that has happened is stored, or else with the reason. */
  store(): Promise<string | null>;
  close(): Promise<void>;
}

export function activate(parts: ActiveRunParts, initial: LiveRun): ActiveRun {
  const { robot, storage, clock, trail, onChange } = parts;
  const journal = createJournal(storage, clock, initial);
  const currentRun = (): LiveRun => run;
  const performer = createPerformer({ ...parts, currentRun, dispatch });
  /** An effect or a listener can cause the next fact before this one has been dealt with. */
  const facts: RunFact[] = [];
  let run = initial;
  let isClosed = false;
  let leftScreen: LastSeen | null = null;
  let cancelNextWrite: Unsubscribe | undefined;

  async function store(): Promise<string | null> {
    const fault = await journal.flush();
    const { status, attempt, pause } = run.state;
    cancelNextWrite?.();
    if (isClosed || (fault === null && !isUnfinished(status))) return fault;
    const delayMs = WRITE_EVERY_MS[attempt || fault !== null ? 'busy' : 'idle'];
    cancelNextWrite = clock.after(delayMs, () => void store());
    if (fault !== null && (status === 'running' || pause?.reason === 'linkLost')) {
      dispatch({ type: 'paused', reason: 'storage' });
    }
    return fault;
  }

  function handle(fact: RunFact): void {
    if (leftScreen) clock.catchUp(leftScreen);
    const before = run.state;
    const transition = advance(run.plan, before, {
      ...fact,
      at: clock.now(),
      robotWarnings: robot.trouble.warnings.getState(),
    });
    if (!transition) return;
    const { state, effects, log } = transition;
    leftScreen = state.isOnScreen ? null : clock.seen();
    if (state.status !== before.status || state.pause?.reason !== before.pause?.reason) {
      const why = state.pause?.reason ?? state.endCode ?? fact.type;
      logEvent('run', `${state.status} (${why}) at lap ${state.lap}, step ${state.index + 1}`);
    }
    if (state.lap !== before.lap) trail.set([]);
    run = { ...run, state, times: log.times[0] ? withTimes(run.times, log.times) : run.times };
    journal.add(run, log);
    const stored = store();
    for (const effect of effects) performer.carryOut(effect, stored);
    onChange(run);
  }

  function dispatch(fact: RunFact): void {
    if (isClosed || facts.push(fact) > 1) return;
    try {
      for (const next of facts) handle(next);
    } finally {
      facts.length = 0;
    }
  }

  return {
    now: clock.now,
    dispatch,
    seeRobotAt(point) {
      const longer = extendTrail(trail.getState(), point);
      if (longer === trail.getState() || !isUnfinished(run.state.status)) return;
      trail.set(longer);
      journal.addToTrail(point);
    },
    store,
    async close() {
      dispatch({ type: 'paused', reason: 'robotClosed' });
      isClosed = true;
      cancelNextWrite?.();
      await Promise.all([performer.close(), journal.flush()]);
    },
  };
}
