import type { NavGoal } from './motion/motion';

export function isUnderWay(goal: NavGoal | null): boolean {
  return goal?.state === 'sending' || goal?.state === 'navigating' || goal?.state === 'canceling';
}

/** Whether this change of the shown goal is the start of one, ours or another client's. */
export function hasBegun(next: NavGoal | null, before: NavGoal | null): boolean {
  if (next?.state === 'sending') return before?.state !== 'sending';
  return isUnderWay(next) && !isUnderWay(before);
}
