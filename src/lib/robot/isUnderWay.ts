import type { NavGoal } from './motion/motion';

export function isUnderWay(goal: NavGoal | null): boolean {
  return goal?.state === 'sending' || goal?.state === 'navigating' || goal?.state === 'canceling';
}
