import { endAttempt } from './attempts';
import { abort, resumeByHand, setCarryOn, settleDoubt, skip } from './choices';
import { proceed } from './cursor';
import { addEntry, type Draft, logAllResults } from './draft';
import { leaveDock, notePower } from './home';
import { endIfLongAway, moveByItself, movesDue } from './ownMoves';
import { canResume, openSince, pause, pauseForOutage, restart, yieldToOtherDriver } from './pauses';
import { isAtPose, waypointLeft } from './place';
import type { Point } from '../../base/geometry/pose';
import type { PauseReason, RunPlan, TimelineEntry } from '../../model/run';
import type { RunEvent } from '../events';
import { waypointOf } from '../plan';
import { hasConsentLapsed, POLICY_LIMITS } from '../resumePolicy';
import {
  hasPresentStep,
  isHomeward,
  isUnfinished,
  presentStep,
  type Run,
  type RunState,
} from '../state';

export const OUTAGE_POINTS_KEPT = 20;

export type Transition = Pick<Draft, 'state' | 'effects' | 'log'>;

type Gap =
  | { kind: 'outage'; place: Point | null }
  | { kind: 'offScreen' }
  | { kind: 'pause'; reason: PauseReason };

interface Rule<Event> {
  /** False where the event changes nothing, as when it comes late or twice. */
  applies?(run: Run, event: Event): boolean;
  apply(draft: Draft, event: Event): void;
}

function start(draft: Draft, deleted: readonly string[]): void {
  const { plan, state, at, seen } = draft;
  const pose = seen.estimate?.pose ?? null;
  const waypoint = waypointOf(plan, state.index);
  if (waypoint && isAtPose(pose, waypoint.taughtPose)) state.place = 'atWaypoint';
  state.restPose = pose;
  state.consentEndsAt = plan.isUnattended ? null : at + POLICY_LIMITS.consentByHandMs;
  logAllResults(draft);
  if (state.pass > 1)
    addEntry(draft, { kind: 'redo', deleted: [...deleted], startedAt: at, endedAt: null });
  notePower(draft);
  leaveDock(draft, true);
  proceed(draft);
}

function timeOut(draft: Draft): void {
  const message = `Timed out after ${presentStep(draft).timeoutSec} s`;
  draft.effects.push({ type: 'cancel' });
  endAttempt(draft, draft.state.attempt!, { kind: 'failed', code: 'timeout', message });
}

function openGap(draft: Draft, gap: Gap): void {
  const entry = addEntry(draft, { ...gap, startedAt: draft.at, endedAt: null });
  draft.state.openEntries = [...draft.state.openEntries, entry];
}

function changeWatch(draft: Draft, place: Point | null): void {
  const { state, seen, at } = draft;
  const { isLinkUp, isOnScreen } = state;
  state.isLinkUp = seen.isConnected;
  state.isOnScreen = seen.isOnScreen;
  state.watchedSince = at;
  if (isLinkUp && !seen.isConnected) {
    openGap(draft, { kind: 'outage', place });
    if (place) state.outagePoints = [...state.outagePoints, place].slice(-OUTAGE_POINTS_KEPT);
    pauseForOutage(draft, 'linkLost');
  }
  if (isOnScreen && !seen.isOnScreen) {
    openGap(draft, { kind: 'offScreen' });
    pauseForOutage(draft, 'leftScreen');
  }
  endIfLongAway(draft, openSince(state, 'offScreen', at), 'nobodyToAsk');
}

const RULES: { [Type in RunEvent['type']]: Rule<Extract<RunEvent, { type: Type }>> } = {
  started: { apply: (draft, { deleted }) => start(draft, deleted) },
  attemptEnded: {
    applies: ({ state }, { serial }) => serial === state.attempt?.serial,
    apply: (draft, { outcome }) => endAttempt(draft, draft.state.attempt!, outcome),
  },
  timedOut: {
    applies: ({ state }, { serial }) => serial === state.attempt?.serial && !state.pause,
    apply: timeOut,
  },
  paused: {
    // A full disk must not keep the robot from getting home.
    applies: ({ state }, { reason }) =>
      reason !== state.pause?.reason && !(reason === 'storage' && isHomeward(state)),
    apply: (draft, { reason }) => pause(draft, reason),
  },
  resumed: {
    applies: (run, { choice, seen }) =>
      canResume(run.state) && (choice !== null || !waypointLeft(run, seen)),
    apply: (draft, { choice, consent }) => resumeByHand(draft, choice, consent),
  },
  movedByItself: {
    applies: (run, event) => movesDue(run, event).includes(event.move),
    apply: (draft, { move }) => moveByItself(draft, move),
  },
  consentWithdrawn: {
    applies: ({ state }) => state.consentEndsAt === null,
    apply: ({ state, at }) => (state.consentEndsAt = at),
  },
  powerChanged: { apply: notePower },
  otherDriverSeen: { apply: yieldToOtherDriver },
  skipped: { applies: ({ state }) => hasPresentStep(state), apply: skip },
  doubtSettled: {
    applies: ({ state }) => state.doubt === 'mayHaveRun',
    apply: (draft, { choice }) => settleDoubt(draft, choice),
  },
  carryOnSet: {
    applies: ({ state }, { isOn }) => isOn !== state.carriesOn,
    apply: (draft, { isOn }) => setCarryOn(draft, isOn),
  },
  watchChanged: {
    applies: ({ state }, { seen }) =>
      state.isLinkUp !== seen.isConnected || state.isOnScreen !== seen.isOnScreen,
    apply: (draft, { place }) => changeWatch(draft, place),
  },
  restarted: {
    apply(draft, { closedAt }) {
      restart(draft, closedAt);
      endIfLongAway(draft, openSince(draft.state, 'offScreen', closedAt), 'killed');
    },
  },
  aborted: {
    // A Stop that is heard late bears only on a run that was begun before it was pressed.
    applies: ({ state }, { at, ageMs = 0 }) => state.passStartedAt <= at - ageMs,
    apply: (draft, { cause, at, endedAt = at, detail }) =>
      abort({ ...draft, at: endedAt }, cause, detail),
  },
};

/** Closes the timeline's pauses, outages and spells off the screen that are over, and opens a pause. */
function trackGaps(draft: Draft): void {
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
  state.openEntries = state.openEntries.filter(({ kind }) => lasts[kind]);
  if (state.pause && !state.openEntries.some(({ kind }) => kind === 'pause'))
    openGap(draft, { kind: 'pause', reason: state.pause.reason });
}

/** What time alone does: the attempt uses up its timeout, and consent lapses. */
function passTime({ state, seen }: Draft, event: RunEvent): void {
  if (state.attempt && !state.pause) {
    const since = Math.max(state.lastEventAt, state.attempt.startedAt);
    const until = event.type === 'restarted' ? event.closedAt : event.at;
    state.spentMs += Math.max(0, until - since);
  }
  const { codes, mapId } = state.consent;
  const hasLapsed = hasConsentLapsed(state, event.at);
  state.consent = { codes: hasLapsed ? [] : codes, mapId: mapId ?? seen.map.id };
}

/** All the rules of a run. Null for an event that changes nothing. */
export function advance(plan: RunPlan, before: RunState, event: RunEvent): Transition | null {
  const rule: Rule<RunEvent> = RULES[event.type];
  if (!isUnfinished(before.status) || rule.applies?.({ plan, state: before }, event) === false)
    return null;
  const { at, seen } = event;
  const log = { results: [], timeline: [], times: [] };
  const draft: Draft = { plan, at, seen, state: { ...before }, effects: [], log };
  passTime(draft, event);
  rule.apply(draft, event);
  trackGaps(draft);
  draft.state.lastEventAt = draft.state.endedAt ?? at;
  return draft;
}
