import { endAttempt } from './attempts';
import { abort, settleDoubt, skip } from './choices';
import { proceed } from './cursor';
import type { Draft, RunEffect } from './draft';
import {
  canResume,
  carryOnIfAllowed,
  leaveScreen,
  loseLink,
  pause,
  restart,
  resume,
} from './holds';
import { isAtPose } from './place';
import type { RunEvent } from '../events';
import { type RunPlan, stepAt, waypointOf } from '../plan';
import { isUnfinished, type RunState } from '../state';

export interface Transition {
  state: RunState;
  effects: readonly RunEffect[];
}

function isRelevant(state: RunState, event: RunEvent): boolean {
  switch (event.type) {
    case 'goalIdentified':
    case 'attemptEnded':
      return event.serial === state.attempt?.serial;
    case 'timedOut':
      return event.serial === state.attempt?.serial && state.status === 'running';
    case 'paused':
      return event.reason !== state.pause?.reason;
    case 'resumed':
      return canResume(state);
    case 'skipped':
      return state.index < state.results.length;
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
      return proceed(draft);
    }
    case 'goalIdentified':
      state.attempt = attempt && { ...attempt, goalId: event.goalId };
      return;
    case 'attemptEnded':
      if (attempt) endAttempt(draft, attempt, event.outcome, event.pose);
      return;
    case 'timedOut': {
      if (!attempt) return;
      const message = `Timed out after ${stepAt(plan, attempt.index).timeoutSec} s`;
      draft.effects.push({ type: 'cancel' });
      return endAttempt(draft, attempt, { kind: 'failed', code: 'timeout', message }, event.pose);
    }
    case 'paused':
      return pause(draft, event.reason);
    case 'resumed':
      return resume(draft, event.offWaypoint);
    case 'skipped':
      return skip(draft);
    case 'doubtSettled':
      return settleDoubt(draft, event.choice);
    case 'carryOnSet':
      state.carriesOn = event.isOn;
      return carryOnIfAllowed(draft);
    case 'linkLost':
      return loseLink(draft, event.pose);
    case 'linkRestored':
      state.isLinkUp = true;
      state.watchedSince = event.at;
      return carryOnIfAllowed(draft);
    case 'leftScreen':
      return leaveScreen(draft);
    case 'returnedToScreen':
      state.isOnScreen = true;
      state.watchedSince = event.at;
      return;
    case 'restarted':
      return restart(draft);
    case 'aborted':
      return abort(draft, event.by);
  }
}

/** All the rules of a run. An event that changes nothing gives back the very same state. */
export function advance(plan: RunPlan, before: RunState, event: RunEvent): Transition {
  if (!isUnfinished(before.status) || !isRelevant(before, event)) {
    return { state: before, effects: [] };
  }
  const draft: Draft = { plan, at: event.at, state: { ...before }, effects: [] };
  if (before.status === 'running' && before.attempt && event.type !== 'restarted') {
    const since = Math.max(before.lastEventAt, before.attempt.startedAt);
    const spentMs = before.spentMs + Math.max(0, event.at - since);
    // The timeout would have come first, so more than that means that the clock was set forward.
    const isPossible = spentMs <= stepAt(plan, before.attempt.index).timeoutSec * 1000;
    if (isPossible) draft.state.spentMs = spentMs;
  }
  apply(draft, event);
  draft.state.lastEventAt = event.at;
  return { state: draft.state, effects: draft.effects };
}
