/* Our goals as they are kept through a restart of the app. */
import { isUnderWay, QUEUED } from './goalMachine';
import type { StoredGoal } from './pendingMotion';
import type { Slots } from './slots';
import type { Clock } from '../../base/time/clock';

/** After this long, a goal that is found running is far more likely another client's. */
const CLAIM_MS = 3_600_000;

/** A bridge that sends nothing but results offers no way to find a goal again, so none is kept. */
export function goalsToStore(slots: Slots, hasPendingStop: boolean): StoredGoal[] {
  return slots.goals.flatMap(({ action: { name, type }, facts, state, askedAt }) => {
    const { owner, pose, label } = facts;
    const { hasEverListed } = slots.slotOf({ name, type }).client;
    if (owner === 'external' || !hasEverListed || !isUnderWay(state)) return [];
    // A cancel that is for a pending Stop is stored as that Stop, which the user may yet drop.
    const isCanceling = state.cancel !== null && !(hasPendingStop && state.cancel.cause === 'stop');
    const hasStarted = state.start !== 'unseen';
    return { action: name, type, owner, pose, label, isCanceling, hasStarted, askedAt };
  });
}

/** A restart is an outage like any other, in which the goal's socket was lost. */
export function restoreGoals(slots: Slots, clock: Clock, stored: readonly StoredGoal[]): void {
  for (const { action, type, isCanceling, hasStarted, askedAt, ...facts } of stored) {
    const ageMs = Math.abs(clock.now() - askedAt);
    if (ageMs > CLAIM_MS) continue;
    const slot = slots.slotOf({ name: action, type });
    const start = hasStarted ? 'likely' : 'unseen';
    const sentAtMs = clock.uptimeMs() - ageMs;
    slot.client.hasEverListed = true;
    const goal = slot.add(facts, { ...QUEUED, phase: 'orphaned', start, sentAtMs }, askedAt);
    if (isCanceling || !hasStarted) slot.cancel(goal, 'caller');
  }
  slots.noteChange();
}
