import { lookAtRobot, sight } from './sighting';
import type { LiveSource } from '../../base/live';
import type { Unsubscribe, Clock } from '../../base/time/clock';
import { sleep } from '../../base/time/waiting';
import type { Photographer } from '../../capture/photographer';
import type { MapWatch } from '../../model/knownMap';
import { poseOf } from '../../robot/localization/localization';
import type { Robot } from '../../robot/robot';
import type { AttemptOutcome, RunFact } from '../events';
import { stepAt } from '../plan';
import { isLeg, type StepActivity } from '../progress/activity';
import type { RunEffect } from '../rules/draft';
import { needsSighting, objectionTo } from '../rules/place';
import type { Attempt, Run } from '../state';
import { filingFor } from '../steps/capture';
import { kindOf } from '../steps/kinds';
import type { StepContext } from '../steps/stepKind';

/** A row of instant steps goes out at 50 a second at most, and leaves room for Stop between. */
const SHORTEST_STEP_MS = 20;

/** The next step waits for the photo of a failure, so a robot without a camera loses this long. */
const FAILURE_FRAME_TIMEOUT_SEC = 2;

const JUST_BACK_MS = 5000;

interface PerformerParts {
  robot: Robot;
  photographer: Photographer;
  clock: Clock;
  activity: LiveSource<StepActivity | null>;
  maps: MapWatch;
  currentRun(): Run;
  dispatch(fact: RunFact): void;
}

/** Carries out one run's effects on the robot, and reports back what came of them. */
export interface Performer {
  /** `stored` resolves with null once the event behind the effect is safe on disk. */
  carryOut(effect: RunEffect, stored: Promise<string | null>): void;
  close(): Promise<unknown>;
}

export function createPerformer(parts: PerformerParts): Performer {
  const { robot, photographer, clock, activity, maps, currentRun, dispatch } = parts;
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

  const currentPose = (): ReturnType<typeof poseOf> =>
    poseOf(robot.localization.estimate.getState());

  /** Asked before each leg and at each new map, which can come after the leg has gone out. */
  function pauseOnOtherMap(): void {
    const { plan, state } = currentRun();
    if (!state.attempt || state.isOtherMapAccepted) return;
    const step = stepAt(plan, state.attempt.index);
    if (step.type === 'waypoint' && maps.identity.getState().isOther(step.pose.mapId))
      dispatch({ type: 'paused', reason: 'otherMap' });
  }
  closed.signal.addEventListener('abort', maps.identity.subscribe(pauseOnOtherMap));

  /** A leg that is sent again takes its bar up from where it stood. */
  function contextFor(attempt: Attempt, signal: AbortSignal): StepContext {
    const { plan, state } = currentRun();
    const shown = activity.getState();
    const stepKey = `${state.lap}/${attempt.index}`;
    const floor = stepKey === shownStep && isLeg(shown) ? shown.fraction : 0;
    shownStep = stepKey;
    return {
      robot,
      photographer,
      clock,
      run: { plan, state },
      attempt,
      signal,
      paused: paused.signal,
      strayed: () => objectionTo(currentRun(), attempt, { ...sight(robot), driver: null }),
      report(next) {
        if (signal.aborted) return;
        activity.set(
          isLeg(next) ? { ...next, fraction: floor + (1 - floor) * next.fraction } : next,
        );
      },
    };
  }

  async function send(context: StepContext, stored: Promise<unknown>): Promise<AttemptOutcome> {
    const { attempt, signal } = context;
    const fault = await stored;
    await failureFrame;
    const delayMs = Math.max(
      attempt.startedAt - clock.now(),
      lastSentMs + SHORTEST_STEP_MS - clock.uptimeMs(),
    );
    if (delayMs > 0) await sleep(clock, delayMs, signal);
    const isAfterOutage = clock.now() - currentRun().state.watchedSince < JUST_BACK_MS;
    const step = stepAt(currentRun().plan, attempt.index);
    const followsOwnDrive = wasLastSentALeg && step.type === 'waypoint';
    const sighting =
      needsSighting(currentRun(), attempt) &&
      (await lookAtRobot(robot, clock, { isAfterOutage, followsOwnDrive, signal }));
    pauseOnOtherMap();
    const { plan, state } = currentRun();
    if (fault !== null || signal.aborted || state.status !== 'running') {
      return { kind: 'notSent', message: 'Held before it was sent' };
    }
    const objection = sighting && objectionTo({ plan, state }, attempt, sighting);
    if (objection) return objection;
    lastSentMs = clock.uptimeMs();
    wasLastSentALeg = step.type === 'waypoint';
    paused = new AbortController();
    return kindOf(step).perform(step, { ...context, paused: paused.signal });
  }

  async function follow(
    attempt: Attempt,
    work: (context: StepContext) => Promise<AttemptOutcome> | undefined,
  ): Promise<void> {
    const controller = (latest = new AbortController());
    const { signal } = controller;
    const previousStep = shownStep;
    const context = contextFor(attempt, signal);
    if (shownStep !== previousStep) activity.set(null);
    const outcome = await work(context);
    if (!outcome || signal.aborted) return;
    cancelTimeout?.();
    const { isRepeatable } = kindOf(stepAt(currentRun().plan, attempt.index));
    if (outcome.kind === 'unknown' && !isRepeatable) unaccountedFor.push(controller);
    dispatch({ type: 'attemptEnded', serial: attempt.serial, outcome, pose: currentPose() });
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
          const step = stepAt(plan, effect.attempt.index);
          return void follow(effect.attempt, (context) => kindOf(step).rejoin?.(step, context));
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
            dispatch({ type: 'timedOut', serial: effect.serial, pose: currentPose() }),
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
