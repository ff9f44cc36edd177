import {
  awaitClearance,
  holdInStep,
  holdOnTheWay,
  needsClearance,
  withoutWheels,
} from './clearance';
import type { RunnerParts } from './liveRun';
import { createSender } from './sender';
import type { LiveSource } from '../../base/live';
import type { Unsubscribe, Clock } from '../../base/time/clock';
import { firstValue, sleep } from '../../base/time/waiting';
import type { AttemptOutcome, RunFact } from '../events';
import type { Observation } from '../observation';
import { stepAt } from '../plan';
import { isLeg, type StepActivity } from '../progress/activity';
import type { RunEffect } from '../rules/draft';
import { holdIfElsewhere } from '../rules/place';
import { type Attempt, isHomeward, navigates, presentStep, type Run } from '../state';
import { filingFor } from '../steps/capture';
import { kindOf } from '../steps/kinds';
import type { StepContext } from '../steps/stepKind';

/** A row of instant steps goes out at 50 a second at most, and leaves room for Stop between. */
const SHORTEST_STEP_MS = 20;

/** The next step waits for the photo of a failure, so a robot without a camera loses this long. */
const FAILURE_FRAME_TIMEOUT_SEC = 2;

/** The way home waits no longer than this for storage, and goes whether or not that worked. */
const HOMEWARD_STORE_MS = 4000;

const NOT_SENT: AttemptOutcome = { kind: 'notSent', message: 'Held before it was sent' };

interface ExecutorParts extends RunnerParts {
  clock: Clock;
  activity: LiveSource<StepActivity | null>;
  currentRun(): Run;
  look(): Observation;
  dispatch(fact: RunFact): void;
}

/** Carries out one run's effects on the robot, and reports back what came of them. */
export interface Executor {
  /** `stored` resolves with null once the event behind the effect is safe on disk. */
  carryOut(effect: RunEffect, stored: Promise<string | null>): void;
  close(): Promise<unknown>;
}

export function createExecutor(parts: ExecutorParts): Executor {
  const { robot, photographer, maps, clock, activity, currentRun, look, dispatch } = parts;
  const closed = new AbortController();
  let latest = new AbortController();
  let paused = new AbortController();
  /** Commands of unknown outcome, which may be running still when the run has moved on. */
  const unaccountedFor: AbortController[] = [];
  let cancelTimeout: Unsubscribe | undefined;
  let failureFrame: Promise<unknown> = Promise.resolve();
  let lastSentMs = -Infinity;
  let wasLastSentALeg = false;
  let shownStep = '';

  function endAttempt(outcome: AttemptOutcome | null): void {
    const { attempt } = currentRun().state;
    if (!attempt || !outcome) return;
    cancelTimeout?.();
    latest.abort();
    dispatch({ type: 'attemptEnded', serial: attempt.serial, outcome });
  }

  /** A step that is left to finish through a pause may follow its goal, and send no other. */
  function maySend(): boolean {
    const run = currentRun();
    const refusal = run.state.pause ? NOT_SENT : holdInStep(run, look());
    endAttempt(refusal);
    return refusal === null;
  }

  const watchDrive = (): void => endAttempt(holdOnTheWay(currentRun(), look()));
  for (const source of [maps.identity, robot.localization.isLost])
    closed.signal.addEventListener('abort', source.subscribe(watchDrive));

  /** A leg that is sent again takes its bar up from where it stood. */
  function contextFor(attempt: Attempt, signal: AbortSignal): StepContext {
    const { plan, state } = currentRun();
    const stepKey = `${state.lap}/${state.phase.kind}/${attempt.index}`;
    if (stepKey !== shownStep) activity.set(null);
    shownStep = stepKey;
    const shown = activity.getState();
    const floor = isLeg(shown) ? shown.fraction : 0;
    return {
      robot,
      motion: createSender(robot.motion, () => !signal.aborted && maySend()),
      photographer,
      clock,
      run: { plan, state },
      attempt,
      signal,
      paused: paused.signal,
      strayed: () => holdIfElsewhere(currentRun(), look()),
      report(next) {
        if (signal.aborted) return;
        activity.set(
          isLeg(next) ? { ...next, fraction: floor + (1 - floor) * next.fraction } : next,
        );
      },
    };
  }

  async function isSafeOnDisk(
    { run, signal }: StepContext,
    stored: Promise<unknown>,
  ): Promise<boolean> {
    const written = failureFrame.then(() => stored);
    if (!isHomeward(run.state)) return (await written) === null;
    await firstValue(clock, { timeoutMs: HOMEWARD_STORE_MS, signal }, (report) => {
      void written.then(report);
      return () => undefined;
    });
    return true;
  }

  async function send(context: StepContext, stored: Promise<unknown>): Promise<AttemptOutcome> {
    const { run, attempt, signal } = context;
    const step = presentStep(run);
    const isStored = await isSafeOnDisk(context, stored);
    const delayMs = Math.max(
      attempt.startedAt - clock.now(),
      lastSentMs + SHORTEST_STEP_MS - clock.uptimeMs(),
    );
    if (delayMs > 0) await sleep(clock, delayMs, signal);
    const followsOwnLeg = wasLastSentALeg && navigates(run);
    const lookFor = followsOwnLeg ? () => withoutWheels(look()) : look;
    const hold = needsClearance(run) && (await awaitClearance(run, { ...context, look: lookFor }));
    if (!isStored || signal.aborted || currentRun().state.status !== 'running') return NOT_SENT;
    if (hold) return hold;
    lastSentMs = clock.uptimeMs();
    wasLastSentALeg = step.type === 'waypoint';
    paused = new AbortController();
    return kindOf(step).perform(step, { ...context, paused: paused.signal });
  }

  async function follow(
    attempt: Attempt,
    work: (context: StepContext) => Promise<AttemptOutcome>,
  ): Promise<void> {
    const controller = (latest = new AbortController());
    const context = contextFor(attempt, controller.signal);
    const outcome = await work(context);
    if (controller.signal.aborted) return;
    cancelTimeout?.();
    const { isRepeatable } = kindOf(presentStep(context.run));
    if (outcome.kind === 'unknown' && !isRepeatable) unaccountedFor.push(controller);
    dispatch({ type: 'attemptEnded', serial: attempt.serial, outcome });
  }

  function cancel(): void {
    cancelTimeout?.();
    for (const controller of [latest, ...unaccountedFor.splice(0)]) controller.abort();
  }

  return {
    carryOut(effect, stored) {
      const { plan } = currentRun();
      switch (effect.type) {
        case 'cancel':
          return cancel();
        case 'announcePause':
          return paused.abort();
        case 'perform':
          return void follow(effect.attempt, (context) => send(context, stored));
        case 'rejoin': {
          const { attempt, step } = effect;
          return void follow(attempt, (context) => kindOf(step).rejoin!(step, context));
        }
        case 'reclaim': {
          const step = stepAt(plan, effect.index);
          const controller = new AbortController();
          unaccountedFor.push(controller);
          return kindOf(step).reclaim?.(step, { robot, signal: controller.signal });
        }
        case 'timeOutAfter':
          cancelTimeout?.();
          cancelTimeout = clock.after(effect.delayMs, () =>
            dispatch({ type: 'timedOut', serial: effect.serial }),
          );
          return;
        case 'photographFailure':
          failureFrame = stored.then(() =>
            photographer.capture({
              filing: filingFor(plan, effect.lap, effect.index, 'failure'),
              topic: '',
              settleSec: 0,
              timeoutSec: FAILURE_FRAME_TIMEOUT_SEC,
              signal: closed.signal,
            }),
          );
      }
    },
    close() {
      cancel();
      closed.abort();
      return failureFrame;
    },
  };
}
