import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { firstFew } from '@/lib/base/text';
import type { RunPlan } from '@/lib/model/run';
import { readRedo, readRunAgain } from '@/lib/session/runAgain';
import { showOverlay } from '@/store/overlays';
import { useRedoPlan } from '@/store/runRecords';
import { useIsConnected, useSession } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';
import { useBreakpoints } from '@/theme';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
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

export function AgainButtons({ plan, lap }: { plan: RunPlan; lap: number }): ReactNode {
  const { storage } = useSession();
  const { isNarrow } = useBreakpoints();
  const startRun = useStartRun();
  const isConnected = useIsConnected();
  const missing = useRedoPlan(plan.id, lap);
  const canRedo = isConnected && missing?.request;
  const isTest = plan.scope.kind === 'oneStep';
  const again = isTest ? 'Test again' : 'Run again';

  async function redo(repeats: readonly string[]): Promise<void> {
    const repeatsCommands = repeats.length > 0 && (await askToRepeat(repeats));
    if (repeatsCommands === undefined) return;
    const { request } = await readRedo(storage, { runId: plan.id, lap, repeatsCommands });
    if (request) startRun(async () => request);
    else showToast({ text: 'Nothing else is missing.', tone: 'warning' });
  }

  return (
    <Row>
      {canRedo && (
        <Button
          label={isNarrow ? 'Redo' : 'Redo missing'}
          aria-label="Redo what is missing"
          icon={isNarrow ? undefined : RotateCcw}
          variant="primary"
          testID="run-missed-again"
          onPress={() => attempt('redo the run', () => redo(missing.repeats))}
        />
      )}
      <Button
        label={isConnected ? again : 'Connect to run again'}
        icon={Play}
        hidesLabel={canRedo || !isConnected ? 'always' : 'whenNarrow'}
        testID="run-again"
        disabled={!isConnected}
        onPress={() =>
          startRun(() => readRunAgain(storage, plan, isTest ? plan.scope : { kind: 'whole' }))
        }
      />
    </Row>
  );
}
