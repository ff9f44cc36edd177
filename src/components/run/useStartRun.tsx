import { systemClock } from '@/lib/base/time/clock';
import { checkRun, type ReadRequest, unfinishedRun } from '@/lib/session/startRun';
import { showOverlay } from '@/store/overlays';
import { type Session, useSession } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { PreflightDialog } from './PreflightDialog';
import { openRun } from './openRun';

/** A quicker preflight needs no word. */
const QUIET_MS = 1200;

let isStarting = false;

async function startRun(session: Session, read: ReadRequest): Promise<void> {
  let missionName = '';
  const cancelNote = systemClock.after(QUIET_MS, () => showToast({ text: 'Checking the route…' }));
  const checked = await checkRun(session, async () => {
    const request = await read();
    missionName = request?.mission.name ?? '';
    return request;
  }).finally(cancelNote);
  if (checked.kind === 'refused') {
    const other = unfinishedRun(session);
    const link = other ? { label: 'Show', onPress: () => openRun(other.plan.id) } : undefined;
    return showToast({ text: checked.message, tone: 'warning', link });
  }
  const isWanted =
    checked.questions.length === 0 ||
    (await showOverlay<boolean>((close) => (
      <PreflightDialog missionName={missionName} notices={checked.questions} close={close} />
    )));
  if (!isWanted) return;
  const result = await checked.proceed();
  if (result.kind === 'started') openRun(result.runId);
  else showToast({ text: result.message, tone: 'warning' });
}

/** Starts a run behind its preflight, and opens the run screen. */
export function useStartRun(): (read: ReadRequest) => void {
  const session = useSession();
  return (read) => startOnce(session, read);
}

/** The preflight takes a moment, in which a second tap must not queue a second run. */
function startOnce(session: Session, read: ReadRequest): void {
  if (isStarting) return;
  isStarting = true;
  void attempt('start the run', () => startRun(session, read)).then(() => (isStarting = false));
}
