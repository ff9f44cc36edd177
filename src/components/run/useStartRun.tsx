import type { RunRequest } from '@/lib/mission/plan';
import type { PreflightNotice } from '@/lib/mission/preflight/checks';
import { runPreflight } from '@/lib/mission/preflight/preflight';
import { onCallOff } from '@/lib/mission/runner/callOff';
import { isUnfinished } from '@/lib/mission/state';
import { showOverlay } from '@/store/overlays';
import { type Session, useSession } from '@/store/session';
import { storage } from '@/store/stored';
import { attempt, showToast } from '@/store/toasts';

import { PreflightDialog } from './PreflightDialog';
import { openRun } from './openRun';

let isStarting = false;

/** Reading a mission takes a moment too, so it is handed over as work to do. Null where it is gone. */
type ReadRequest = () => Promise<RunRequest | null>;

/** Null where Stop, a takeover or leaving the screen came while it was read or checked. */
async function check(
  { robot }: Session,
  read: ReadRequest,
): Promise<{ request: RunRequest; notices: PreflightNotice[] } | null> {
  let isCalledOff = false;
  const stopListening = onCallOff(robot, () => (isCalledOff = true));
  try {
    const request = await read();
    if (!request) return null;
    const notices = await runPreflight(robot, storage(), request);
    return isCalledOff ? null : { request, notices };
  } finally {
    stopListening();
  }
}

async function startRun(session: Session, read: ReadRequest): Promise<void> {
  const current = session.runner.run.getState();
  if (current && isUnfinished(current.state.status)) {
    const text = `${current.plan.mission.name} is not finished. One run goes at a time.`;
    const link = { label: 'Show', onPress: () => openRun(current.plan.id) };
    return showToast({ text, tone: 'warning', link });
  }
  const checked = await check(session, read);
  if (!checked) return;
  const { request, notices } = checked;
  const isWanted =
    notices.length === 0 ||
    (await showOverlay<boolean>((close) => (
      <PreflightDialog missionName={request.mission.name} notices={notices} close={close} />
    )));
  if (!isWanted) return;
  const result = await session.runner.start(request);
  if (result.kind === 'started') openRun(result.runId);
  else showToast({ text: result.message, tone: 'warning' });
}

/** Starts a run behind its preflight, and opens the run screen. */
export function useStartRun(): (read: ReadRequest) => void {
  const session = useSession();
  return (read) => startOnce(session, read);
}

/** The preflight can take a second, in which a second tap must not queue a second run. */
function startOnce(session: Session, read: ReadRequest): void {
  if (isStarting) return;
  isStarting = true;
  void attempt('start the run', () => startRun(session, read)).then(() => (isStarting = false));
}
