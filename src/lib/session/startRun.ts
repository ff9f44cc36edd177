import { type Checked, ready, refused } from './checked';
import { homeFor } from './home';
import type { Session } from './session';
import type { RunRequest } from '../mission/plan';
import type { PreflightNotice } from '../mission/preflight/checks';
import { runPreflight } from '../mission/preflight/preflight';
import { withCallOffs } from '../mission/runner/callOff';
import type { LiveRun, StartResult } from '../mission/runner/runner';
import { isUnfinished } from '../mission/state';

/** Reading a mission takes a moment too, so it is handed over as work to do. Null where it is gone. */
export type ReadRequest = () => Promise<RunRequest | null>;

export type CheckedRun = Checked<StartResult, PreflightNotice>;

export function unfinishedRun({ runner }: Session): LiveRun | null {
  const run = runner.run.getState();
  return run && isUnfinished(run.state.status) ? run : null;
}

/** Its questions are the preflight's notices, which are asked together. */
export async function checkRun(session: Session, read: ReadRequest): Promise<CheckedRun> {
  const { robot, runner } = session;
  const other = unfinishedRun(session);
  if (other) return refused(`${other.plan.mission.name} is not finished. One run goes at a time.`);
  return withCallOffs(robot, async (callOffs) => {
    const asked = await read();
    if (!asked) return refused('This mission has been deleted.');
    const request = { ...asked, home: await homeFor(session, asked.mission) };
    const notices = await runPreflight(session, request);
    if (callOffs[0]) return refused('The run was called off before it began.');
    return ready(notices, () => runner.start(request));
  });
}
