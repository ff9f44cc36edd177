import { hasGaps } from '../../model/runSummary';
import { summaryOf } from '../history/totals';
import { RESUME_POLICIES, resumerOf } from '../resumePolicy';
import { presentStep, type Run } from '../state';

/** `done` is a run with nothing missed. `trouble` is any other end, or a run that needs help. */
export type Attention = 'done' | 'trouble';

function needsOperator(run: Run): boolean {
  const { pause } = run.state;
  return pause !== null && RESUME_POLICIES[pause.reason].alerts && resumerOf(run) !== 'link';
}

function awaitsPerson(run: Run): boolean {
  const step = run.state.attempt && presentStep(run);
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
  return attentionAtEnd(after);
}

/** An abort is a person's own doing, unless the run was given up with nobody there. */
function attentionAtEnd(run: Run): Attention | null {
  const { status, endCode, notHome } = run.state;
  if (status === 'succeeded') return hasGaps(summaryOf(run)) || notHome ? 'trouble' : 'done';
  return status === 'failed' || endCode === 'nobodyToAsk' ? 'trouble' : null;
}
