import { type Checked, ready, refused } from './checked';
import { homeFor } from './home';
import type { LocalSession } from './localSession';
import type { RunRequest } from '../mission/plan';
import { noticeWords, refusalWords } from '../mission/preflight/noticeWords';
import { runPreflight } from '../mission/preflight/preflight';
import { isAcceptable, type Notice } from '../mission/preflight/warnings';
import type { LiveRun } from '../mission/runner/liveRun';
import { withPreemptions } from '../mission/runner/preemption';
import type { StartResult } from '../mission/runner/runner';
import { isUnfinished } from '../mission/state';

/** Reading a mission takes a moment too, so it is handed over as work to do. Null where it is gone. */
export type ReadRequest = () => Promise<RunRequest | null>;

export interface PreflightNotice {
  code: Notice['code'] | 'runnerSilent';
  /** A warning can be overruled, and a note only needs reading. */
  kind: 'warning' | 'note';
  title: string;
  hint: string;
}

export type CheckedRun = Checked<StartResult, PreflightNotice>;

export const CALLED_OFF = refused('The run was called off before it began.');

export function unfinishedRun({ runner }: LocalSession): LiveRun | null {
  const run = runner.run.getState();
  return run && isUnfinished(run.state.status) ? run : null;
}

function worded(notice: Notice): PreflightNotice {
  const kind = isAcceptable(notice) ? 'warning' : 'note';
  return { code: notice.code, kind, ...noticeWords(notice) };
}

/** Its questions are the preflight's notices, which are asked together. */
export async function checkRun(session: LocalSession, read: ReadRequest): Promise<CheckedRun> {
  const { robot, runner } = session;
  const other = unfinishedRun(session);
  if (other) return refused(`${other.plan.mission.name} is not finished. One run goes at a time.`);
  return withPreemptions(robot, async (preemptions) => {
    const [asked] = await Promise.all([read(), robot.doze.wake()]);
    if (!asked) return refused('This mission has been deleted.');
    const request = { ...asked, home: await homeFor(session, asked.mission) };
    const { notices, refusals, consent } = await runPreflight(session, request);
    if (preemptions[0]) return CALLED_OFF;
    if (refusals.length > 0) return refused(refusalWords(refusals));
    return ready(notices.map(worded), () => runner.start({ ...request, consent }));
  });
}
