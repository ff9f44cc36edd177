import { aloneStep, endIfLongAway, goOnAlone } from './alone';
import { endAttempt } from './attempts';
import { abort, canSkip, settleDoubt, skip } from './choices';
import { proceed } from './cursor';
import { addEntry, type Draft, logAllResults } from './draft';
import {
  canResume,
  carryOnIfAllowed,
  leaveScreen,
  loseLink,
  openSince,
  pause,
  restart,
  resume,
  yieldToOther,
} from './holds';
import { isAtPose } from './place';
import { leaveDockAtStart, noteCharge } from './trips';
import type { RunPlan, TimelineEntry } from '../../model/run';
import type { RunEvent } from '../events';
import { stepAt, waypointOf } from '../plan';
import { isUnfinished, type RunState } from '../state';

export const OUTAGE_POINTS_KEPT = 20;

export type Transition = Pick<Draft, 'state' | 'effects' | 'log'>;

function isRelevant(plan: RunPlan, state: RunState, event: RunEvent): boolean {
  switch (event.type) {
    case 'attemptEnded':
      return event.serial === state.attempt?.serial;
    case 'timedOut':
      return event.serial === state.attempt?.serial && state.status === 'running';
    case 'paused':
      return event.reason !== state.pause?.reason;
    case 'resumed':
      return canResume(state);
    case 'leftAlone':
      return aloneStep({ plan, state }) !== null && canResume({ ...state, isInDoubt: false });
    case 'chargeRead':
      return event.percent !== state.chargePercent;
    case 'skipped':
      return canSkip(state);
    case 'doubtSettled':
      return state.isInDoubt;
    case 'carryOnSet':
      return event.isOn !== state.carriesOn;
    case 'linkLost':
    case 'linkRestored':
      return state.isLinkUp === (event.type === 'linkLost');
    case 'leftScreen':
    case 'returnedToScreen':
      return state.isOnScreen === (event.type === 'leftScreen');
    case 'otherDriverSeen':
    case 'started':
    case 'restarted':
    case 'aborted':
      return true;
  }
}

function apply(draft: Draft, event: RunEvent): void {
  const { plan, state } = draft;
  const { attempt } = state;
  switch (event.type) {
    case 'started': {
      const waypoint = waypointOf(plan, state.index);
      if (waypoint && isAtPose(event.pose, waypoint.taughtPose)) state.place = 'atWaypoint';
      state.restPose = event.pose;
      logAllResults(draft);
      const span = { startedAt: event.at, endedAt: null };
      if (state.pass > 1) addEntry(draft, { ...span, kind: 'redo', deleted: [...event.deleted] });
      leaveDockAtStart(draft, event.dock);
      return proceed(draft);
    }
    case 'attemptEnded':
      if (attempt) endAttempt(draft, attempt, event.outcome, event);
      return;
    case 'timedOut': {
      if (!attempt) return;
      const message = `Timed out after ${stepAt(plan, attempt.index).timeoutSec} s`;
      draft.effects.push({ type: 'cancel' });
      return endAttempt(draft, attempt, { kind: 'failed', code: 'timeout', message }, event);
    }
    case 'paused':
      return pause(draft, event.reason);
    case 'resumed':
      if (state.pause?.reason === 'otherMap') state.isOtherMapAccepted = true;
      return resume(draft, event.choice, event.dock);
    case 'leftAlone':
      return goOnAlone(draft, event.hasLeftWaypoint, event.dock);
    case 'chargeRead':
      return noteCharge(draft, event.percent);
    case 'otherDriverSeen':
      return yieldToOther(draft);
    case 'skipped':
      return skip(draft);
    case 'doubtSettled':
      return settleDoubt(draft, event.choice);
    case 'carryOnSet':
      state.carriesOn = event.isOn;
      return carryOnIfAllowed(draft);
    case 'linkLost':
      return loseLink(draft);
    case 'linkRestored':
      state.isLinkUp = true;
      state.watchedSince = event.at;
      return carryOnIfAllowed(draft);
    case 'leftScreen':
      return leaveScreen(draft);
    case 'returnedToScreen':
      state.isOnScreen = true;
      state.watchedSince = event.at;
      return endIfLongAway(draft, openSince(state, 'offScreen', event.at));
    case 'restarted':
      restart(draft, event.closedAt);
      return endIfLongAway(draft, openSince(state, 'offScreen', event.closedAt));
    case 'aborted':
      return abort(draft, event.cause);
  }
}

/** Opens and closes the timeline's pauses, outages and spells off the screen. */
function trackGaps(draft: Draft, event: RunEvent): void {
  const { state, at, log } = draft;
  const isGoing = isUnfinished(state.status);
  const lasts: Partial<Record<TimelineEntry['kind'], boolean>> = {
    outage: isGoing && !state.isLinkUp,
    offScreen: isGoing && !state.isOnScreen,
    pause: state.pause !== null,
  };
  for (const entry of state.openEntries) {
    if (!lasts[entry.kind]) log.timeline.push({ ...entry, endedAt: at });
  }
  const open = state.openEntries.filter(({ kind }) => lasts[kind]);
  const span = { startedAt: at, endedAt: null };
  if (event.type === 'linkLost') {
    const place = event.pose && { x: event.pose.x, y: event.pose.y };
    open.push(addEntry(draft, { ...span, kind: 'outage', place }));
    if (place) state.outagePoints = [...state.outagePoints, place].slice(-OUTAGE_POINTS_KEPT);
  }
  if (event.type === 'leftScreen') open.push(addEntry(draft, { ...span, kind: 'offScreen' }));
  if (state.pause && !open.some(({ kind }) => kind === 'pause')) {
    open.push(addEntry(draft, { ...span, kind: 'pause', reason: state.pause.reason }));
  }
  state.openEntries = open;
}

/** All the rules of a run. Null for an event that changes nothing. */
export function advance(plan: RunPlan, before: RunState, event: RunEvent): Transition | null {
  if (!isUnfinished(before.status) || !isRelevant(plan, before, event)) return null;
  const log = { results: [], timeline: [], times: [] };
  const draft: Draft = { plan, at: event.at, state: { ...before }, effects: [], log };
  if (before.status === 'running' && before.attempt) {
    const since = Math.max(before.lastEventAt, before.attempt.startedAt);
    const until = event.type === 'restarted' ? event.closedAt : event.at;
    draft.state.spentMs += Math.max(0, until - since);
  }
  apply(draft, event);
  trackGaps(draft, event);
  draft.state.lastEventAt = event.at;
  return draft;
}
