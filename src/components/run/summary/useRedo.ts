import { firstFew } from '@/lib/base/text';
import type { RunPlan } from '@/lib/model/run';
import { readRedo } from '@/lib/session/runAgain';
import { useRedoPlan } from '@/store/runRecords';
import { useSession } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { CANCEL, choose, MAIN } from '../../ui/overlays/confirm';
import { startRun } from '../startRun';

/** Undefined where the redo is called off. */
function askToRepeat(titles: readonly string[]): Promise<boolean | undefined> {
  return choose({
    title: `Send ${firstFew(titles)} again?`,
    message:
      'The run has sent this before, at a waypoint that it now goes back to. The robot would carry it out a second time.',
    answers: [
      CANCEL,
      { label: 'Redo without', testID: 'redo-without', value: false },
      { ...MAIN, label: 'Send again', value: true },
    ],
  });
}

/** Redoes what a lap is missing. Undefined where that is nothing. */
export function useRedo(plan: RunPlan, lap: number): (() => unknown) | undefined {
  const session = useSession();
  const missing = useRedoPlan(plan.id, lap);

  async function redo(repeats: readonly string[]): Promise<void> {
    const repeatsCommands = repeats.length > 0 && (await askToRepeat(repeats));
    if (repeatsCommands === undefined) return;
    const { request } = await readRedo(session.storage, { runId: plan.id, lap, repeatsCommands });
    if (request) await startRun(session, async () => request);
    else showToast({ text: 'Nothing else is missing.', tone: 'warning' });
  }

  if (!missing?.request) return undefined;
  return () => attempt('redo the run', () => redo(missing.repeats));
}
