/* When a run leaves the dock or goes Home, and what follows once it has. */
import { type Draft, endRun, pauseFor } from './draft';
import { type DockSign, HOME_LEGS, legsHome } from '../homeLegs';
import { homeInUse } from '../plan';
import { type Ending, goesRound, type Run, type Trip } from '../state';

function tripOf(purpose: Trip['purpose'], legs: number[], ending: Ending | null = null): Trip {
  return { purpose, legs, ending, attemptNumber: 1, isDockedByRun: false, isWaiting: false };
}

/** A test of one step stays where it ends. */
export function goesHome({ plan }: Run): boolean {
  return homeInUse(plan) !== null && plan.scope.kind !== 'oneStep';
}

function setOutHome({ plan, state }: Draft, purpose: Trip['purpose'], ending?: Ending): void {
  state.trip = plan.home && tripOf(purpose, legsHome(plan.home), ending);
  state.place = 'away';
}

/** The run has done with its waypoint, and what comes next drives on. */
export function isSettingOut(run: Run): boolean {
  const next = run.plan.mission.steps[run.state.index];
  return next ? next.type === 'waypoint' : goesRound(run);
}

/** The step that a trip's legs go before. The way Home at the end comes after all of them. */
export function tripPlace({ state }: Run): number {
  return state.trip?.ending ? state.results.length : state.index;
}

function isLow({ plan: { home }, state: { chargePercent } }: Run): boolean {
  return home !== null && chargePercent !== null && chargePercent < home.lowPercent;
}

export function noteCharge(draft: Draft, percent: number): void {
  const { state } = draft;
  if (!state.trip?.isWaiting) {
    state.usedPercent += (state.chargePercent ?? percent) - percent;
  }
  state.chargePercent = percent;
  if (!isLow(draft)) state.isLowAccepted = false;
}

export function leaveDockAtStart(draft: Draft, dock: DockSign): void {
  if (dock === 'off' || !(goesHome(draft) || isSettingOut(draft))) return;
  draft.state.trip = tripOf('leave', [HOME_LEGS.undock]);
}

/** The robot may have been put on its dock during any pause. */
export function leaveDockOnResume(draft: Draft, dock: DockSign): void {
  const { state } = draft;
  const wasWaiting = state.trip?.isWaiting ?? false;
  if (wasWaiting) dropTrip(draft);
  const isDocked = dock === 'on' || (dock === 'maybe' && wasWaiting);
  const drives = isSettingOut(draft) || state.place === 'returning';
  if (isDocked && drives && !state.trip) state.trip = tripOf('leave', [HOME_LEGS.undock]);
}

/** Ends the run: at Home, where it has one. */
export function finish(draft: Draft, ending: Ending): void {
  if (goesHome(draft)) setOutHome(draft, 'end', ending);
  else endRun(draft, ending.status, ending.code, ending.message);
}

export function goHomeIfLow(draft: Draft): void {
  const isDue = isLow(draft) && !draft.state.isLowAccepted && isSettingOut(draft);
  if (isDue && goesHome(draft)) setOutHome(draft, 'charge');
}

/** What it was for is done, or no longer wanted. */
export function dropTrip(draft: Draft): void {
  const { state } = draft;
  const { purpose, ending } = state.trip ?? {};
  state.trip = null;
  if (purpose === 'charge') state.isLowAccepted = isLow(draft);
  if (ending) endRun(draft, ending.status, ending.code, ending.message);
}

/** Anywhere but on a dock of the run's own docking, someone may have plugged in a cable. */
export function endTrip(draft: Draft, trip: Trip): void {
  if (trip.purpose !== 'charge') return dropTrip(draft);
  draft.state.trip = { ...trip, isWaiting: true };
  draft.state.wasTakenOver = false;
  pauseFor(draft, trip.isDockedByRun ? 'charging' : 'batteryLow');
}

export function passLeg({ state }: Draft, trip: Trip, wasSpared: boolean): void {
  const [leg, ...legs] = trip.legs;
  const isDockedByRun = leg === HOME_LEGS.dock && !wasSpared;
  state.trip = { ...trip, legs, attemptNumber: 1, isDockedByRun };
}

/** A round that did not get Home has failed, however its steps went. */
export function endShortOfHome(draft: Draft, { code, message }: Ending, why: string): void {
  if (code) endRun(draft, 'failed', code, `${message}. It did not get home: ${why}`);
  else endRun(draft, 'failed', 'homeNotReached', why);
}

export function failLeg(draft: Draft, trip: Trip, retries: number, message: string): void {
  const mayRetry = trip.attemptNumber <= retries;
  draft.state.trip = { ...trip, attemptNumber: mayRetry ? trip.attemptNumber + 1 : 1 };
  if (mayRetry) return;
  if (trip.ending) endShortOfHome(draft, trip.ending, message);
  else pauseFor(draft, 'homeFailed', message);
}
