/* A run with nobody to ask: whatever would be a question refuses the start, or ends the run. */
import { wholeRun } from './missions';
import type { Session } from './session';
import { checkRun, unfinishedRun } from './startRun';
import type { Unsubscribe } from '../base/time/clock';
import { attentionFor } from '../mission/progress/attention';
import type { StartResult } from '../mission/runner/runner';

const LONGEST_PAUSE_MS = 3 * 60_000;

export interface UnattendedStart {
  missionId: string;
  /** The titles of the preflight's warnings that someone has read and agreed to. */
  accepted: readonly string[];
  signal?: AbortSignal;
}

function endWhenStuck(session: Session): void {
  const { runner, storage } = session;
  const giveUp = (): void => runner.abort('nobodyToAsk');
  let cancelWait: Unsubscribe | null = null;
  const stopWatching = runner.run.subscribe((run, before) => {
    if (run?.state.status === 'paused')
      cancelWait ??= storage.clock.after(LONGEST_PAUSE_MS, giveUp);
    else {
      cancelWait?.();
      cancelWait = null;
    }
    if (!unfinishedRun(session)) stopWatching();
    else if (attentionFor(before, run) === 'trouble') giveUp();
  });
}

export async function startUnattended(
  session: Session,
  { missionId, accepted, signal }: UnattendedStart,
): Promise<StartResult> {
  const checked = await checkRun(session, async () => {
    const request = await wholeRun(session, missionId);
    return request && { ...request, mission: { ...request.mission, carryOnAfterLinkLoss: true } };
  });
  if (checked.kind === 'refused') return checked;
  const news = checked.questions.filter(
    ({ kind, title }) => kind === 'warning' && !accepted.includes(title),
  );
  const reasons = [
    signal?.aborted && 'It was called off before it began.',
    session.busy.getState() && 'The robot is not at rest. Someone else may be driving.',
    ...news.map(({ title, hint }) => `“${title}”. ${hint}`),
  ].filter(Boolean);
  if (reasons.length > 0) return { kind: 'refused', message: reasons.join(' ') };
  const result = await checked.proceed();
  if (result.kind === 'started') endWhenStuck(session);
  return result;
}
