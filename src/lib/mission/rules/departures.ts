/* Puts a run's next step to the interlock: before it is sent, before Resume, and before a countdown. */
import { advance } from './advance';
import { movesDue } from './ownMoves';
import { isMovingItself, waypointLeft } from './place';
import type { Consent } from '../../model/consent';
import type { PhotoWaypoint } from '../../model/photo';
import type { PauseReason } from '../../model/run';
import type { Moment, OwnMove, RunFact } from '../events';
import { interlock, type Objection } from '../interlock';
import type { Observation } from '../observation';
import { consentTo, isAcceptable } from '../preflight/warnings';
import { presentStep, type Run } from '../state';

/** What a person has to settle before the run goes on. */
export interface ResumeQuestion {
  /** The robot has left it, with some of its steps still to do. */
  waypoint: PhotoWaypoint | null;
  warnings: readonly Objection[];
  /** Given back with Resume, it overrules those warnings and no later ones. */
  consent: Consent;
}

export type OwnDecision =
  | { kind: 'move'; move: OwnMove; setsOff: boolean }
  /** The interlock has an objection that will not clear by itself, so the pause is now for that. */
  | { kind: 'hold'; reason: PauseReason };

/** To the step of the run's attempt. A robot does not undock for a waypoint that it may not drive to. */
export function objectionsToStep(run: Run, seen: Observation, isByItself = false): Objection[] {
  const { plan, state } = run;
  const ahead =
    state.phase.kind === 'undocking' ? plan.mission.steps.slice(state.index, state.index + 1) : [];
  return interlock(
    { steps: [presentStep(run), ...ahead], isByItself, consent: state.consent },
    seen,
  );
}

export function pauseReasonOf({ code }: Objection): PauseReason {
  return code === 'notAtRest' ? 'otherDriver' : code;
}

/** Tries the fact out. Null where it would send no step, or only let one go on that moves already. */
function afterFact(run: Run, fact: RunFact, moment: Moment): Run | null {
  const state = advance(run.plan, run.state, { ...fact, ...moment })?.state;
  const isUnderWay = state?.attempt === run.state.attempt && moment.seen.driver === 'run';
  return state?.attempt && !isUnderWay ? { plan: run.plan, state } : null;
}

export function resumeQuestion(run: Run, moment: Moment): ResumeQuestion | null {
  const { seen } = moment;
  if (!run.state.pause || isMovingItself(run)) return null;
  const waypoint = waypointLeft(run, seen);
  const fact = { type: 'resumed', choice: waypoint && 'return', consent: null } as const;
  const next = afterFact(run, fact, moment);
  // Wheels that turn are mostly a robot that brakes, so they count once they have held the run.
  const asksOfWheels = run.state.pause.reason === 'otherDriver';
  const warnings = (next ? objectionsToStep(next, seen) : [])
    .filter(isAcceptable)
    .filter(({ code }) => code !== 'notAtRest' || asksOfWheels);
  if (!waypoint && warnings.length === 0) return null;
  return { waypoint, warnings, consent: consentTo(warnings, seen.map.id) };
}

/** Null while the run only waits. */
export function ownDecision(run: Run, moment: Moment): OwnDecision | null {
  let objection: Objection | undefined;
  for (const move of movesDue(run, moment)) {
    const next = afterFact(run, { type: 'movedByItself', move }, moment);
    const objections = next ? objectionsToStep(next, moment.seen, true) : [];
    if (objections.length === 0 && (next || move !== 'goHome'))
      return { kind: 'move', move, setsOff: next !== null };
    objection = objections[0];
  }
  if (!objection || objection.code === 'notAtRest') return null;
  return { kind: 'hold', reason: objection.code };
}
