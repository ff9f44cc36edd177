import { createJournal } from './journal';
import { createPerformer } from './performer';
import type { LiveRun } from './runner';
import type { LiveSource } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Photographer } from '../../capture/photographer';
import type { Storage } from '../../db/storage';
import type { Robot } from '../../robot/robot';
import type { RunFact } from '../events';
import type { StepActivity } from '../progress/activity';
import { typicalTimeOf, withTimes } from '../progress/stepTimes';
import { advance } from '../rules/advance';

const WRITE_AGAIN_AFTER_MS = 5000;

export interface RunnerParts {
  robot: Robot;
  storage: Storage;
  photographer: Photographer;
}

interface ActiveRunParts extends RunnerParts {
  activity: LiveSource<StepActivity | null>;
  onChange(run: LiveRun): void;
}

/** One run in progress: each fact goes through the rules, into the log and on to the robot. */
export interface ActiveRun {
  dispatch(fact: RunFact): void;
  /** Resolves with null once all of its events are stored, or else with the reason. */
  store(): Promise<string | null>;
  close(): Promise<void>;
}

export function activate(parts: ActiveRunParts, initial: LiveRun, storedCount: number): ActiveRun {
  const { robot, storage, photographer, activity, onChange } = parts;
  const { clock } = storage;
  const journal = createJournal(storage.db, storedCount);
  const currentRun = (): LiveRun => run;
  const performer = createPerformer({ robot, photographer, clock, activity, currentRun, dispatch });
  /** An effect or a listener can cause the next fact before this one has been dealt with. */
  const facts: RunFact[] = [];
  let run = initial;
  let isClosed = false;
  let cancelRewrite: Unsubscribe | undefined;

  async function store(): Promise<string | null> {
    const fault = await journal.flush();
    cancelRewrite?.();
    if (fault !== null && !isClosed) {
      cancelRewrite = clock.after(WRITE_AGAIN_AFTER_MS, () => void store());
      if (run.state.status === 'running' || run.state.pause?.reason === 'linkLost') {
        dispatch({ type: 'paused', reason: 'storage' });
      }
    }
    return fault;
  }

  function handle(fact: RunFact): void {
    const event = { ...fact, at: clock.now() };
    const before = run.state;
    const { state, effects } = advance(run.plan, before, event);
    if (state === before) return;
    const time = state.lastAttempt === before.lastAttempt ? null : typicalTimeOf({ ...run, state });
    run = { ...run, state, times: time ? withTimes(run.times, [time]) : run.times };
    journal.add(run, event, time);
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
    dispatch,
    store,
    async close() {
      dispatch({ type: 'paused', reason: 'robotClosed' });
      isClosed = true;
      cancelRewrite?.();
      await Promise.all([performer.close(), journal.flush()]);
    },
  };
}
