import { shallow } from 'zustand/vanilla/shallow';

import type { TrackedGoal } from './actionClient';
import type { ActionClients } from './actionClients';
import type { GoalState, Motion, Mover, NavGoal } from './motion';
import { distanceM } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import { GOAL_STATUS } from '../../ros/actions';
import type { Localization } from '../localization/localization';
import { untilSettled } from '../localization/settling';
import type { Outcome } from '../outcome';
import type { PartContext } from '../robot';

const UNANSWERED_MS = 10_000;
const UNANSWERED =
  'Nothing has answered. Nav2 may be off, or rosbridge older than 2.0, which drops goals';
const SETTLING = { stillMs: 500, timeoutMs: 5000 };

function ending(outcome: Outcome): Pick<NavGoal, 'state' | 'message'> {
  const { kind } = outcome;
  if (kind === 'replaced') return { state: kind, message: 'Another goal took its place' };
  if (kind === 'succeeded' || kind === 'canceled') return { state: kind, message: '' };
  const isAborted = kind === 'failed' && outcome.code !== 'rejected';
  const state = kind === 'unknown' ? kind : isAborted ? 'aborted' : 'rejected';
  return { state, message: outcome.message };
}

/** A goal that was given up on is under way again once it is heard of. */
function endOf({ state: { phase, outcome } }: TrackedGoal): Outcome | null {
  return phase === 'sent' || phase === 'running' ? null : outcome;
}

function stateUnderWay({ state: { phase, cancel, list, id } }: TrackedGoal): GoalState {
  if (cancel || list?.get(id!) === GOAL_STATUS.canceling) return 'canceling';
  return phase === 'queued' || phase === 'sent' ? 'sending' : 'navigating';
}

/** The goal that the operator sees: our latest navigation, or the outermost of others' goals. */
export function showGoal(
  { clock, closed }: PartContext,
  clients: ActionClients,
  { localization, mover }: { localization: Localization; mover: Live<Mover> },
): Pick<Motion, 'goal' | 'cancelGoal' | 'dismissGoal'> {
  const goal = createLive<NavGoal | null>(null);
  let own: { tracked: TrackedGoal; missM: number | null; hasMoved: boolean } | null = null;
  let external: TrackedGoal | null = null;
  let measuring: AbortController | null = null;
  const seen = new WeakSet<TrackedGoal>();

  function pick(): TrackedGoal | null {
    const ours = own?.tracked ?? null;
    return external && !endOf(external) && (!ours || endOf(ours)) ? external : (ours ?? external);
  }

  function messageUnderWay(tracked: TrackedGoal): string {
    const { id, isReporting, isExternal } = tracked.state;
    const ours = own && endOf(own.tracked);
    if (isExternal) return ours?.kind === 'replaced' ? 'Yours was replaced' : '';
    const isOld = clock.uptimeMs() - tracked.atMs >= UNANSWERED_MS;
    return isOld && id === null && !isReporting && !own?.hasMoved ? UNANSWERED : '';
  }

  function describe(tracked: TrackedGoal): NavGoal {
    const { owner, pose, label } = tracked.facts;
    const outcome = endOf(tracked);
    return {
      owner,
      pose,
      label: owner === 'external' ? `Another client's goal, on ${label}` : label,
      distanceRemainingM: outcome ? null : (tracked.progress?.distanceRemainingM ?? null),
      recoveries: tracked.progress?.recoveries ?? 0,
      missM: own?.tracked === tracked ? own.missM : null,
      ...(outcome
        ? ending(outcome)
        : { state: stateUnderWay(tracked), message: messageUnderWay(tracked) }),
    };
  }

  /** Nav2 can report success from afar. A pose topic alone is too slow to overrule it. */
  async function measureMiss(shown: NonNullable<typeof own>): Promise<void> {
    const { outcome, facts } = shown.tracked;
    if (facts.owner !== 'operator' || (await outcome).kind !== 'succeeded') return;
    const { signal } = (measuring = new AbortController());
    const settling = await untilSettled(localization, clock, { ...SETTLING, signal });
    if (settling.kind !== 'settled' || settling.estimate?.source !== 'tf' || !facts.pose) return;
    shown.missM = distanceM(settling.estimate.pose, facts.pose);
    refresh();
  }

  function refresh(): void {
    for (const tracked of clients.goals.filter((each) => !seen.has(each) && !each.parent)) {
      const { owner, pose } = tracked.facts;
      seen.add(tracked);
      if (owner === 'external') {
        // Ours stays behind the one goal that may have replaced it.
        const ours = own && endOf(own.tracked);
        if (ours && (external || ours.kind !== 'replaced')) own = null;
        external = tracked;
      } else if (pose || tracked.client === clients.navigator) {
        own = { tracked, missM: null, hasMoved: false };
        if (external && endOf(external)) external = null;
        void measureMiss(own);
      }
    }
    const tracked = pick();
    const next = tracked && describe(tracked);
    if (!shallow(next, goal.getState())) goal.set(next);
  }

  clients.on('change', refresh);
  localization.estimate.subscribe((now, before) => {
    if (own && now.kind === 'localized' && before.kind === 'localized') own.hasMoved = true;
  });
  mover.subscribe((now) => void (now === 'nobody' || now === 'unknown' || measuring?.abort()));
  closed.addEventListener('abort', () => measuring?.abort());

  return {
    goal,
    cancelGoal() {
      const tracked = pick();
      tracked?.client.cancel(tracked);
    },
    dismissGoal() {
      if (own && endOf(own.tracked)) own = null;
      if (external && endOf(external)) external = null;
      refresh();
    },
  };
}
