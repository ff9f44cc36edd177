import { createAttendant } from './attendant';
import type { Countdown } from './countdown';
import { createExecutor } from './executor';
import { createJournal } from './journal';
import type { LiveRun, RunnerParts } from './liveRun';
import { observe } from './observe';
import type { RunClock } from './runClock';
import { extendTrail } from './trail';
import { logEvent } from '../../base/diagnostics';
import type { Point } from '../../base/geometry/pose';
import type { LiveSource } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { LastSeen } from '../../db/runRecords';
import type { Moment, RunFact } from '../events';
import type { Observation } from '../observation';
import { homeInUse } from '../plan';
import type { StepActivity } from '../progress/activity';
import { withTimes } from '../progress/stepTimes';
import { advance } from '../rules/advance';
import { isUnfinished, type RunState } from '../state';

/** With no event to store, the trail and the time still are: a killed app is dated by them. */
const WRITE_EVERY_MS = { busy: 3000, idle: 30_000 };

interface ActiveRunParts extends RunnerParts {
  clock: RunClock;
  activity: LiveSource<StepActivity | null>;
  trail: LiveSource<readonly Point[]>;
  countdown: Countdown;
  onChange(run: LiveRun): void;
}

/** One run in progress: each fact goes through the rules, into the record and on to the robot. */
export interface ActiveRun {
  now(): number;
  moment(): Moment;
  dispatch(fact: RunFact): void;
  seeRobotAt(point: Point): void;
  /** Resolves with null once all that has happened is stored, or else with the reason. */
  store(): Promise<string | null>;
  close(): Promise<void>;
}

const standingOf = ({ status, pause, endCode }: RunState): string =>
  [status, pause?.reason, endCode].filter(Boolean).join(', ');

export function activate(parts: ActiveRunParts, initial: LiveRun): ActiveRun {
  const { robot, storage, clock, trail, onChange } = parts;
  const journal = createJournal(storage, clock, initial);
  const currentRun = (): LiveRun => run;
  const look = (): Observation => observe(parts, homeInUse(initial.plan));
  const moment = (): Moment => ({ at: clock.now(), seen: look() });
  const executor = createExecutor({ ...parts, currentRun, look, dispatch });
  const attendant = createAttendant({ ...parts, currentRun, moment, dispatch });
  /** An effect or a listener can cause the next fact before this one has been dealt with. */
  const facts: RunFact[] = [];
  const releaseLink = robot.connection.keepTrying();
  let run = initial;
  let isClosed = false;
  let leftScreen: LastSeen | null = null;
  let cancelNextWrite: Unsubscribe | undefined;

  async function store(): Promise<string | null> {
    const fault = await journal.flush();
    const { status, attempt } = run.state;
    cancelNextWrite?.();
    if (isClosed || (fault === null && !isUnfinished(status))) return fault;
    const delayMs = WRITE_EVERY_MS[attempt || fault !== null ? 'busy' : 'idle'];
    cancelNextWrite = clock.after(delayMs, () => void store());
    if (fault !== null && status === 'running') dispatch({ type: 'paused', reason: 'storage' });
    return fault;
  }

  function handle(fact: RunFact): void {
    if (leftScreen) clock.catchUp(leftScreen);
    const before = run.state;
    const transition = advance(run.plan, before, { ...fact, ...moment() });
    if (!transition) return;
    const { state, effects, log } = transition;
    leftScreen = state.isOnScreen ? null : clock.seen();
    if (standingOf(state) !== standingOf(before))
      logEvent(
        'run',
        `${standingOf(state)} (${fact.type}) at lap ${state.lap}, step ${state.index + 1}`,
      );
    if (state.lap !== before.lap) trail.set([]);
    run = { ...run, state, times: log.times[0] ? withTimes(run.times, log.times) : run.times };
    journal.add(run, log);
    const stored = store();
    for (const effect of effects) executor.carryOut(effect, stored);
    attendant.follow();
    if (!isUnfinished(state.status)) releaseLink();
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
    moment,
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
      releaseLink();
      isClosed = true;
      cancelNextWrite?.();
      attendant.close();
      await Promise.all([executor.close(), journal.flush()]);
    },
  };
}
