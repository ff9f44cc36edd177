/* When a run leaves the dock or goes Home, and what follows once it has. */
import { type Draft, endRun, pauseFor } from './draft';
import { type PauseReason, PENDING } from '../../model/run';
import { type Contact, isLow, isOnDock, percentOf } from '../../robot/power/powerState';
import { movesBase } from '../interlock';
import { resumerOf } from '../resumePolicy';
import {
  type Ending,
  goesHome,
  goesRound,
  type Phase,
  presentStep,
  type Run,
  type RunState,
} from '../state';

type WhyNotHome = NonNullable<RunState['notHome']>;

/** The run's pause on its dock. Null where the contact says nothing new, as during an outage. */
const PAUSES_ON_DOCK: Record<Contact, PauseReason | null> = {
  charging: 'charging',
  docked: null,
  unknown: null,
  notCharging: 'notCharging',
  cable: 'notCharging',
  away: 'notCharging',
};

export function enter(draft: Draft, kind: 'steps' | 'returning'): void {
  draft.state.phase = kind === 'steps' ? { kind } : { kind, result: PENDING };
}

/** The run has done with its waypoint, and what comes next drives on. */
export function isSettingOut(run: Run): boolean {
  const next = run.plan.mission.steps[run.state.index];
  return next ? next.type === 'waypoint' : goesRound(run);
}

/** Just after an outage or a restart, the last known charge stands in. */
function hasLowBattery({ plan: { home }, state: { chargePercent }, seen }: Draft): boolean {
  const lowPercent = home?.lowPercent ?? 0;
  return isLow(seen.charge, lowPercent) || (chargePercent ?? Infinity) < lowPercent;
}

function needsCharge(draft: Draft): boolean {
  return goesHome(draft) && hasLowBattery(draft) && !draft.state.isLowAccepted;
}

export function isCharged({ plan, state }: Run): boolean {
  return (state.chargePercent ?? 0) >= plan.home!.chargedPercent;
}

export function notePower(draft: Draft): void {
  const { state, seen } = draft;
  const percent = percentOf(seen.charge) ?? state.chargePercent;
  if (percent !== null && state.phase.kind !== 'atHome') {
    state.usedPercent += (state.chargePercent ?? percent) - percent;
  }
  state.chargePercent = percent;
  state.isLowAccepted &&= hasLowBattery(draft);
  const reason = resumerOf(draft) === 'charge' && PAUSES_ON_DOCK[seen.contact];
  if (reason && reason !== state.pause?.reason) pauseFor(draft, reason);
}

function setOutHome({ state }: Draft, phase: Phase): void {
  state.phase = phase;
  state.place = 'away';
}

export function goHomeIfLow(draft: Draft): void {
  if (draft.state.phase.kind === 'steps' && needsCharge(draft) && isSettingOut(draft))
    setOutHome(draft, { kind: 'toCharge', result: PENDING });
}

/** Ends the run: at Home, where it has one. */
export function finish(draft: Draft, ending: Ending): void {
  if (goesHome(draft)) setOutHome(draft, { kind: 'toEnd', result: PENDING, ending });
  else endRun(draft, ending);
}

function waitAtHome(draft: Draft): void {
  const { plan, state, seen } = draft;
  state.phase = { kind: 'atHome' };
  const onDock = PAUSES_ON_DOCK[seen.contact] ?? 'charging';
  pauseFor(draft, plan.home?.dock === 'none' ? 'batteryLow' : onDock);
}

/**
 * At the start, and after any pause, in which the robot may have been put on its dock. One that is
 * low stays there. `mayBeDocked` lets it undock with no evidence of the dock, which does no harm.
 */
export function leaveDock(draft: Draft, mayBeDocked: boolean): void {
  const { state, seen } = draft;
  const { kind } = state.phase;
  const isDocked = isOnDock(seen.contact) || (mayBeDocked && seen.contact === 'unknown');
  if (!isDocked || (kind !== 'steps' && kind !== 'returning')) return;
  if (state.index >= state.results.length && !goesRound(draft)) return;
  if (needsCharge(draft)) state.phase = { kind: 'toCharge', result: PENDING };
  else if (goesHome(draft) || movesBase(presentStep(draft)))
    state.phase = { kind: 'undocking', result: PENDING, next: kind };
}

/**
 * Resume at Home cuts the charging short, but never while the battery is low. After some other
 * pause there, such as a restart, it only takes the charging up again.
 */
export function resumeAtHome(draft: Draft, reason: PauseReason): void {
  const { plan, state, seen } = draft;
  const hasDock = plan.home?.dock !== 'none';
  const mayBeCharging = hasDock && PAUSES_ON_DOCK[seen.contact] !== 'notCharging';
  const isOwed = hasLowBattery(draft) || (reason !== 'charging' && !isCharged(draft));
  if (mayBeCharging && isOwed) return waitAtHome(draft);
  state.isLowAccepted = !hasDock && hasLowBattery(draft);
  enter(draft, 'steps');
}

/** Notes why the robot is not Home, where it was on its way there or nobody is there to see it. */
export function endWhereItStands(draft: Draft, ending: Ending, why: WhyNotHome): void {
  const { plan, state, seen } = draft;
  const isOut = goesHome(draft) && state.phase.kind !== 'atHome' && !isOnDock(seen.contact);
  const isMissed = state.phase.kind === 'toEnd' || (plan.isUnattended && isOut);
  endRun(draft, ending, isMissed ? why : null);
}

/** A round that did not get Home has failed, however its steps went. */
export function failToGetHome(draft: Draft, ending: Ending, why: WhyNotHome): void {
  const notHome = { status: 'failed', code: 'homeNotReached', message: why.message } as const;
  endRun(draft, ending.code ? ending : notHome, why);
}

/** The run's own step has succeeded. */
export function passOwnStep(draft: Draft): void {
  const { state } = draft;
  const { phase } = state;
  if (phase.kind === 'toEnd') return endRun(draft, phase.ending);
  if (phase.kind === 'toCharge') return waitAtHome(draft);
  if (phase.kind === 'returning') state.place = 'atWaypoint';
  enter(draft, phase.kind === 'undocking' ? phase.next : 'steps');
}

/** The run's own step has failed, and has no retries left. */
export function failOwnStep(
  draft: Draft,
  phase: Extract<Phase, { result: unknown }>,
  why: WhyNotHome,
): void {
  if (phase.kind === 'toEnd') return failToGetHome(draft, phase.ending, why);
  // Docking has already been tried again, and someone may move a robot that does not charge.
  if (phase.kind === 'toCharge' && draft.seen.contact === 'notCharging') return waitAtHome(draft);
  draft.state.phase = { ...phase, result: PENDING };
  pauseFor(draft, phase.kind === 'returning' ? 'returnFailed' : 'homeFailed', why.message);
}

/** The operator has skipped the run's own step, or the wait for a charge. */
export function skipOwnStep(draft: Draft): void {
  const { state } = draft;
  const { phase } = state;
  if (phase.kind === 'toEnd')
    return endRun(draft, phase.ending, { code: 'skippedByOperator', message: '' });
  if (phase.kind === 'undocking') return enter(draft, phase.next);
  if (phase.kind === 'returning') state.place = 'away';
  else state.isLowAccepted = hasLowBattery(draft);
  if (phase.kind === 'atHome') pauseFor(draft, 'operator');
  enter(draft, 'steps');
}
