import type { RunRequest } from '@/lib/mission/plan';
import type { PreflightNotice } from '@/lib/mission/preflight/checks';
import { runPreflight } from '@/lib/mission/preflight/preflight';
import { isUnfinished } from '@/lib/mission/state';
import { showOverlay } from '@/store/overlays';
import { type Session, useSession } from '@/store/session';
import { storage } from '@/store/stored';
import { attempt, showToast } from '@/store/toasts';

import { PreflightDialog } from './PreflightDialog';
import { openRun } from './openRun';

let isStarting = false;

/** Null where the operator pressed Stop or took the robot over while it was being asked. */
async function check({ robot }: Session, request: RunRequest): Promise<PreflightNotice[] | null> {
  let isCalledOff = false;
  const stopListening = robot.motion.onTakeover(() => (isCalledOff = true));
  const notices = await runPreflight(robot, storage(), request).finally(stopListening);
  return isCalledOff ? null : notices;
}

async function startRun(session: Session, request: RunRequest): Promise<void> {
  const current = session.runner.run.getState();
  if (current && isUnfinished(current.state.status)) {
    const text = `${current.plan.mission.name} is not finished. One run goes at a time.`;
    const link = { label: 'Show', onPress: () => openRun(current.plan.id) };
    return showToast({ text, tone: 'warning', link });
  }
  const notices = await check(session, request);
  if (!notices) return;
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
export function useStartRun(): (request: RunRequest) => void {
  const session = useSession();
  return (request) => startOnce(session, request);
}

/** The preflight can take a second, in which a second tap must not queue a second run. */
function startOnce(session: Session, request: RunRequest): void {
  if (isStarting) return;
  isStarting = true;
  void attempt('start the run', () => startRun(session, request)).then(() => (isStarting = false));
}
