import type { PauseReason } from '../../model/run';
import { hasGaps } from '../../model/runSummary';
import { summaryOf } from '../history/totals';
import type { Run } from '../state';

/** `done` is a run with nothing missed. `trouble` is any other end, or a run that needs help. */
export type Attention = 'done' | 'trouble';

/** The operator has caused these, has only just opened the app, or is not needed. */
const ALREADY_NOTICED: readonly PauseReason[] = [
  'operator',
  'stick',
  'goal',
  'robotClosed',
  'restarted',
  'leftScreen',
  'charging',
];

function needsOperator({ state }: Run): boolean {
  const { pause, carriesOn, isInDoubt } = state;
  if (!pause || ALREADY_NOTICED.includes(pause.reason)) return false;
  return isInDoubt || !(pause.reason === 'linkLost' && carriesOn);
}

function awaitsPerson({ plan, state: { attempt } }: Run): boolean {
  const step = attempt && plan.mission.steps[attempt.index];
  return step?.type === 'wait' && step.until === 'person';
}

/** Whether this change is worth a sound and a buzz. */
export function attentionFor(before: Run | null, after: Run | null): Attention | null {
  if (!after) return null;
  const earlier = before?.plan === after.plan ? before : null;
  if (needsOperator(after)) return earlier && needsOperator(earlier) ? null : 'trouble';
  if (awaitsPerson(after) && after.state.attempt?.serial !== earlier?.state.attempt?.serial)
    return 'trouble';
  if (earlier?.state.status === after.state.status) return null;
  if (after.state.status === 'succeeded') return hasGaps(summaryOf(after)) ? 'trouble' : 'done';
  return after.state.status === 'failed' ? 'trouble' : null;
}
