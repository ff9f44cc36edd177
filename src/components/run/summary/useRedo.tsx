import { firstFew } from '@/lib/base/text';
import type { RunPlan } from '@/lib/model/run';
import { readRedo } from '@/lib/session/runAgain';
import { showOverlay } from '@/store/overlays';
import { useRedoPlan } from '@/store/runRecords';
import { useSession } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Dialog } from '../../ui/overlays/Dialog';
import { useStartRun } from '../useStartRun';

/** Undefined where the redo is called off. */
function askToRepeat(titles: readonly string[]): Promise<boolean | undefined> {
  return showOverlay<boolean>((close) => (
    <Dialog
      title={`Send ${firstFew(titles)} again?`}
      isWide
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />
          <Button label="Redo without" testID="redo-without" onPress={() => close(false)} />
          <Button
            label="Send again"
            variant="primary"
            testID="dialog-confirm"
            onPress={() => close(true)}
          />
        </>
      }
    >
      <Text tone="second">
        The run has sent this before, at a waypoint that it now goes back to. The robot would carry
        it out a second time.
      </Text>
    </Dialog>
  ));
}

/** Redoes what a lap is missing. Undefined where that is nothing. */
export function useRedo(plan: RunPlan, lap: number): (() => unknown) | undefined {
  const { storage } = useSession();
  const startRun = useStartRun();
  const missing = useRedoPlan(plan.id, lap);

  async function redo(repeats: readonly string[]): Promise<void> {
    const repeatsCommands = repeats.length > 0 && (await askToRepeat(repeats));
    if (repeatsCommands === undefined) return;
    const { request } = await readRedo(storage, { runId: plan.id, lap, repeatsCommands });
    if (request) startRun(async () => request);
    else showToast({ text: 'Nothing else is missing.', tone: 'warning' });
  }

  if (!missing?.request) return undefined;
  return () => attempt('redo the run', () => redo(missing.repeats));
}
