import { shallow } from 'zustand/vanilla/shallow';

import { NAV2_BUSY } from './goalMachine';
import type { GoalState, Motion, Mover, NavGoal, Takeover } from './motion';
import type { Slots } from './slots';
import { isOwn, type TrackedGoal } from './trackedGoal';
import { distanceM } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import type { Localization } from '../localization/localization';
import { untilSettled } from '../localization/settling';
import type { Outcome } from '../outcome';
import type { PartContext } from '../partContext';

const UNANSWERED_MS = 10_000;
const UNANSWERED =
  'Nothing has answered. Nav2 may be off, or rosbridge older than 2.0, which drops goals';
const SETTLING = { stillMs: 500, timeoutMs: 5000 };
/** Another console's word of a takeover and the end of our goal arrive this close, in either order. */
const SAME_EVENT_MS = 2000;
const ENDED_BY: Record<Takeover, string> = {
  stop: 'Stop was pressed on another console',
  stick: "Another console's joystick took over",
  goal: "Another console's goal took its place",
};

/** Our latest navigation, with what is learned of it beyond its outcome. */
interface OwnGoal {
  tracked: TrackedGoal;
  missM: number | null;
  hasMoved: boolean;
  lastActiveAt: number;
  endedBy?: string;
}

export interface ShownGoal extends Pick<Motion, 'goal' | 'cancelGoal' | 'dismissGoal'> {
  /** `at` is the wall time at which that console took over. */
  noteOtherConsole(takeover: Takeover, at: number): void;
}

function ending(
  { facts, state: { cancel } }: TrackedGoal,
  outcome: Outcome,
  endedBy: string | undefined,
): Pick<NavGoal, 'state' | 'message'> {
  const { kind } = outcome;
  switch (kind) {
    case 'succeeded':
      return { state: kind, message: '' };
    case 'replaced':
      return { state: kind, message: endedBy ?? 'Another goal took its place' };
    case 'canceled': {
      const isByOthers = !cancel && facts.owner !== 'external';
      return { state: kind, message: endedBy ?? (isByOthers ? 'Another client canceled it' : '') };
    }
    case 'failed':
      return {
        state: outcome.code === 'rejected' ? 'rejected' : 'aborted',
        message: outcome.message,
      };
    default:
      return { state: kind === 'notSent' ? 'rejected' : kind, message: outcome.message };
  }
}

/** What the goal of another client has to do with the end of ours. Empty where it has nothing. */
function displacement(ours: Outcome | null | undefined): string {
  if (ours === NAV2_BUSY) return 'Yours was refused: Nav2 is busy with this one';
  return ours?.kind === 'replaced' ? 'Yours was replaced' : '';
}

/** The goal that the operator sees: our latest navigation, or the outermost of others' goals. */
export function showGoal(
  { clock, closed }: PartContext,
  slots: Slots,
  { localization, mover }: { localization: Localization; mover: Live<Mover> },
): ShownGoal {
  const goal = createLive<NavGoal | null>(null);
  const seen = new WeakSet<TrackedGoal>();
  let own: OwnGoal | null = null;
  let external: TrackedGoal | null = null;
  let measuring: AbortController | null = null;

  /** A goal that was given up on is under way again while it is listed as live. */
  function isOver(tracked: TrackedGoal): boolean {
    return tracked.state.phase === 'ended' || !slots.isActive(tracked);
  }

  function pick(): TrackedGoal | null {
    const ours = own?.tracked;
    if (ours && !isOver(ours)) return ours;
    return external && !isOver(external) ? external : (ours ?? external);
  }

  function stateUnderWay(tracked: TrackedGoal): GoalState {
    const { cancel, start } = tracked.state;
    if (cancel || slots.slotOf(tracked.action).isListedAsCanceling(tracked)) return 'canceling';
    return start === 'unseen' ? 'sending' : 'navigating';
  }

  function messageUnderWay(tracked: TrackedGoal): string {
    if (!isOwn(tracked)) return displacement(own?.tracked.state.outcome);
    const { phase, sentAtMs, lastLiveId, reportedAtMs } = tracked.state;
    const isOld = phase === 'requested' && clock.uptimeMs() - sentAtMs >= UNANSWERED_MS;
    return isOld && !lastLiveId && reportedAtMs === null && !own?.hasMoved ? UNANSWERED : '';
  }

  function describe(tracked: TrackedGoal): NavGoal {
    const { owner, pose, label } = tracked.facts;
    const { distanceRemainingM = null, recoveries = 0 } = tracked.progress ?? {};
    const { missM = null, endedBy } = own?.tracked === tracked ? own : {};
    const named = owner === 'external' ? `Another client's goal, on ${label}` : label;
    const shown = { owner, pose, label: named, recoveries, missM };
    if (isOver(tracked)) {
      const end = ending(tracked, tracked.state.outcome!, endedBy);
      return { ...shown, ...end, distanceRemainingM: null };
    }
    const message = messageUnderWay(tracked);
    return { ...shown, state: stateUnderWay(tracked), message, distanceRemainingM };
  }

  /** Nav2 can report success from afar. A pose topic alone is too slow to overrule it. */
  async function measureMiss(shown: OwnGoal): Promise<void> {
    const { outcome, facts } = shown.tracked;
    if (facts.owner !== 'operator' || (await outcome).kind !== 'succeeded') return;
    const { signal } = (measuring = new AbortController());
    const settling = await untilSettled(localization, clock, { ...SETTLING, signal });
    if (settling.kind !== 'settled' || settling.estimate?.source !== 'tf' || !facts.pose) return;
    shown.missM = distanceM(settling.estimate.pose, facts.pose);
    refresh();
  }

  function welcome(tracked: TrackedGoal): void {
    seen.add(tracked);
    if (!isOwn(tracked)) {
      // Our ended goal is kept behind the one goal that may have ended it.
      if (own && isOver(own.tracked) && (external || !displacement(own.tracked.state.outcome)))
        own = null;
      external = tracked;
    } else if (tracked.action === slots.navigator.client.action) {
      own = { tracked, missM: null, hasMoved: false, lastActiveAt: clock.now() };
      if (external && isOver(external)) external = null;
      void measureMiss(own);
    }
  }

  function refresh(): void {
    slots.goals.filter((each) => !seen.has(each) && !each.parent).forEach(welcome);
    if (own && !isOver(own.tracked)) own.lastActiveAt = clock.now();
    const tracked = pick();
    const next = tracked && describe(tracked);
    if (!shallow(next, goal.getState())) goal.set(next);
  }

  slots.on('change', refresh);
  localization.estimate.subscribe((now, before) => {
    if (own && now.kind === 'localized' && before.kind === 'localized') own.hasMoved = true;
  });
  mover.subscribe((now) => void (['nobody', 'unknown'].includes(now) || measuring?.abort()));
  closed.addEventListener('abort', () => measuring?.abort());

  return {
    goal,
    cancelGoal() {
      const tracked = pick();
      if (tracked) slots.cancel(tracked);
    },
    dismissGoal() {
      if (own && isOver(own.tracked)) own = null;
      if (external && isOver(external)) external = null;
      refresh();
    },
    noteOtherConsole(takeover, at) {
      if (!own || at < own.tracked.askedAt || at - own.lastActiveAt > SAME_EVENT_MS) return;
      own.endedBy ??= ENDED_BY[takeover];
      refresh();
    },
  };
}
